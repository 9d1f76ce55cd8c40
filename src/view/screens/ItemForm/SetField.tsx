import { useState } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { Field } from '../../../design-system/components/Field';
import { flow } from '../../../design-system/layout';
import { useFocusWithin } from '../../../design-system/touch/useFocusWithin';
import { useCatalogSets } from '../../../hooks/useCatalog';
import { useBoundText } from '../../elements/forms/FormFields';
import { maxLengths } from '../../elements/forms/formRules';
import { SuggestionList, TextSuggestion } from '../../elements/forms/Suggestion';

type Printing = Record<'name' | 'setName', string>;

/** The set, with the sets that the named card was printed in as suggestions. */
export function SetField<Values extends Printing>(props: { control: Control<Values> }) {
  // A control cannot be narrowed to some of its fields.
  const control = props.control as unknown as Control<Printing>;
  const field = useBoundText({ control, name: 'setName' });
  const name = useWatch({ control, name: 'name' });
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
