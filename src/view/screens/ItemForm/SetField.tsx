import { useState } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { Field } from '../../../design-system/components/Field';
import { flow } from '../../../design-system/layout';
import { useCatalogSets } from '../../../hooks/useCatalog';
import { useBoundText } from '../../elements/forms/FormFields';
import { maxLengths } from '../../elements/forms/formRules';
import { SuggestionList, TextSuggestion } from '../../elements/forms/Suggestion';
import type { ItemValues } from './itemForm';

/** The set, with the sets that the named card was printed in as suggestions. */
export function SetField({ control }: { control: Control<ItemValues> }) {
  const field = useBoundText({ control, name: 'setName' });
  const name = useWatch({ control, name: 'name' });
  const [choosing, setChoosing] = useState(false);
  const sets = useCatalogSets(choosing ? name : '', field.value);
  return (
    <View style={flow.tight}>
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
