import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Choices } from '../../../../design-system/components/Choices';
import { keepsFocus } from '../../../../design-system/keys';
import { mainMethods, methodLabels } from '../../../../shared/ledger/model/records';
import type { EntryForm } from '../entryForm';

const methodChoices = mainMethods.map(value => ({ value, label: methodLabels[value] }));

export function PaymentRow({ form, change, onChosen }: EntryForm & { onChosen: () => void }) {
  const method = useWatch({ control: form.control, name: 'method' });
  return (
    <View {...keepsFocus}>
      <Choices
        label="Payment method"
        choices={methodChoices}
        value={method}
        onChange={value => {
          change({ method: value });
          onChosen();
        }}
      />
    </View>
  );
}
