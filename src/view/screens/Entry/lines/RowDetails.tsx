import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../../design-system/components/Button';
import { Choices } from '../../../../design-system/components/Choices';
import { Labelled } from '../../../../design-system/components/Field';
import { Overlay } from '../../../../design-system/components/Overlay';
import { Sheet } from '../../../../design-system/components/Sheet';
import { Stepper } from '../../../../design-system/components/Stepper';
import { flow } from '../../../../design-system/layout';
import { useMoney } from '../../../../hooks/useLedger';
import { useProfitHidden } from '../../../../hooks/useProfitHidden';
import { settled } from '../../../../shared/ledger/entry/amounts';
import { costsOfTheirs } from '../../../../shared/ledger/entry/outcome';
import type { FormLine } from '../../../../shared/ledger/entry/state';
import {
  countProblem,
  optionalMoneyProblem,
  stepped,
  typedCount,
} from '../../../../shared/utils/typedText';
import { AmountField, conditionChoices } from '../../../elements/forms/FormFields';
import { maxLengths } from '../../../elements/forms/formRules';
import { SetField } from '../../../elements/forms/SetField';
import { useEntry, useEntryContext, useSteps } from '../sheetStore';

/** The rest of a row. Each change goes straight into the list, so closing loses nothing. */
export function RowDetails({ line, onClose }: { line: FormLine; onClose: () => void }) {
  const steps = useSteps();
  const money = useMoney();
  const [quantity, setQuantity] = useState(String(line.units));
  const edit = (changes: Partial<FormLine>) => steps.editLine('theirs', line.id, changes);
  const [entry, context] = [useEntry(settled), useEntryContext()];
  // The note would tell what the seller paid for a trade's cards.
  const spread =
    useProfitHidden() && entry.kind === 'tradein' ? null : costsOfTheirs(entry, context);
  const title = line.name.trim() || 'This card';

  function typeQuantity(text: string) {
    setQuantity(text);
    if (!countProblem(text)) edit({ units: typedCount(text) });
  }

  const footer = (
    <View style={flow.wrap}>
      <Button
        label="Remove row"
        variant="caution"
        onPress={() => {
          onClose();
          steps.removeLine('theirs', line.id);
        }}
      />
      <Button label="Back to the list" onPress={onClose} style={flow.grow} />
    </View>
  );
  return (
    <Overlay label={title} onClose={onClose}>
      <Sheet title={title} onClose={onClose} footer={footer}>
        <Labelled label="Quantity" error={countProblem(quantity)}>
          <Stepper
            label="Quantity"
            value={quantity}
            onChangeText={typeQuantity}
            maxLength={maxLengths.count}
            stepLabels={['One fewer', 'One more']}
            onStep={by => typeQuantity(stepped(quantity, by))}
          />
        </Labelled>
        <Choices
          label="Condition"
          choices={conditionChoices}
          value={line.condition ?? 'NM'}
          onChange={condition => edit({ condition })}
        />
        <SetField
          name={line.name}
          value={line.setName ?? ''}
          onChangeText={setName => edit({ setName })}
        />
        <AmountField
          label="Fixed cost"
          placeholder="Its share, by value"
          value={line.cost}
          onChangeText={cost => edit({ cost })}
          error={optionalMoneyProblem(money, line.cost)}
          warning={line.cost === '' ? undefined : spread?.note}
          hint={`${line.units > 1 ? `For all ${line.units} copies together. ` : ''}The other rows share the rest`}
        />
      </Sheet>
    </Overlay>
  );
}
