import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Choices } from '../../../../design-system/components/Choices';
import { Icon } from '../../../../design-system/components/Icon';
import { keepsFocus } from '../../../../design-system/keys';
import { flow } from '../../../../design-system/layout';
import { mainMethods, methodLabels, type Method } from '../../../../shared/ledger/model/records';
import { useEntry, useSteps } from '../sheetStore';
import { MethodChip } from './MethodChip';
import { MorePayments } from './MorePayments';

const methodChoices = mainMethods.map(value => ({ value, label: methodLabels[value] }));

/** The four chips, and one more control for the other methods and a split. */
export function PaymentRow({ onChosen }: { onChosen: () => void }) {
  const steps = useSteps();
  const chosen = useEntry(({ method, parts }) => (parts.length > 0 ? 'split' : method));
  const [choosing, setChoosing] = useState(false);

  const onChip = mainMethods.some(main => main === chosen);
  const other = onChip ? null : chosen === 'split' ? 'Split' : methodLabels[chosen];
  return (
    <>
      <View {...keepsFocus} style={styles.row}>
        <View style={flow.fill}>
          <Choices<Method | 'split'>
            label="Payment method"
            choices={methodChoices}
            value={chosen}
            onChange={value => {
              steps.payBy(value as Method);
              onChosen();
            }}
          />
        </View>
        <MethodChip
          label={other ? `${other}, more ways to pay` : 'More ways to pay'}
          text={other}
          chosen={!onChip}
          onPress={() => setChoosing(true)}
          style={styles.more}
        >
          {onChip && <Icon glyph={Ellipsis} />}
        </MethodChip>
      </View>
      {choosing && <MorePayments onClose={() => setChoosing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { ...flow.row, alignItems: 'flex-start' },
  more: { width: 48, paddingHorizontal: 0 },
});
