import { useState } from 'react';
import { View } from 'react-native';
import { Field } from '../../../design-system/components/Field';
import { flow } from '../../../design-system/layout';
import { useFocusWithin } from '../../../design-system/touch/useFocusWithin';
import { useCatalogSets } from '../../../hooks/useCatalog';
import { maxLengths } from './formRules';
import { SuggestionList, TextSuggestion } from './Suggestion';

interface Props {
  /** The card's name. */
  name: string;
  value: string;
  onChangeText: (text: string) => void;
}

/** The set, with the sets that the named card was printed in as suggestions. */
export function SetField({ name, ...field }: Props) {
  const [choosing, setChoosing] = useState(false);
  const [focused, watchFocus] = useFocusWithin();
  const sets = useCatalogSets(focused && choosing ? name : '', field.value);
  return (
    <View style={flow.tight} {...watchFocus}>
      <Field
        {...field}
        label="Set"
        placeholder="Optional"
        maxLength={maxLengths.name}
        onFocus={() => setChoosing(true)}
      />
      {sets.length > 0 && (
        <SuggestionList label="Sets">
          {sets.map(set => (
            <TextSuggestion
              key={set}
              text={set}
              onPick={() => {
                field.onChangeText(set);
                setChoosing(false);
              }}
            />
          ))}
        </SuggestionList>
      )}
    </View>
  );
}
