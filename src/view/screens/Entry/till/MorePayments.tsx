import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../../design-system/components/Button';
import { Choices } from '../../../../design-system/components/Choices';
import { Field, FieldMessage } from '../../../../design-system/components/Field';
import { Overlay } from '../../../../design-system/components/Overlay';
import { Sheet } from '../../../../design-system/components/Sheet';
import { flow, useLayout } from '../../../../design-system/layout';
import { useMoney } from '../../../../hooks/useLedger';
import { settled } from '../../../../shared/ledger/entry/amounts';
import {
  newSplit,
  paymentsIn,
  splitProblem,
  toggled,
  usedParts,
  withAmount,
} from '../../../../shared/ledger/entry/split';
import { dueOf } from '../../../../shared/ledger/entry/tax';
import {
  mainMethods,
  methodLabels,
  methods,
  type Method,
} from '../../../../shared/ledger/model/records';
import { bounds } from '../../../../shared/utils/bounds';
import { CurrencySymbol } from '../../../elements/forms/FormFields';
import { maxLengths } from '../../../elements/forms/formRules';
import { useSheet } from '../sheetStore';
import { MethodChip } from './MethodChip';

const TITLE = 'More ways to pay';

const choices = [
  ...methods.slice(mainMethods.length).map(value => ({ value, label: methodLabels[value] })),
  { value: 'split', label: 'Split' } as const,
];

interface Props {
  onClose: () => void;
}

/** Nothing reaches the sheet until the split is used, so closing this cancels it. */
function SplitSheet({ onClose }: Props) {
  const sheet = useSheet();
  const money = useMoney();
  const { cramped } = useLayout();
  const entry = settled(sheet.getValues(), money);
  const [parts, setParts] = useState(entry.parts.length > 0 ? entry.parts : newSplit(entry.method));
  const [tried, setTried] = useState(false);
  const total = Math.abs(dueOf(entry, money) ?? 0);
  const payments = paymentsIn(parts, total, money);
  const used = usedParts(parts);
  // With no total yet, only the parts themselves can be wrong. Done checks the rest.
  const problem = splitProblem(used, total || bounds.maxCents * methods.length, money);
  const typed = used.every(part => part.amount !== '');

  function accept() {
    if (problem && used.length > 1) return setTried(true);
    sheet.steps.split(used);
    onClose();
  }

  return (
    <Sheet
      title={total > 0 ? `Split ${money.show(total)}` : 'Split'}
      onClose={onClose}
      footer={<Button label="Use this split" onPress={accept} />}
    >
      <View role="group" aria-label="Methods in the split" style={flow.wrap}>
        {methods.map(method => {
          const chosen = parts.some(part => part.method === method);
          return (
            <MethodChip
              key={method}
              role="checkbox"
              aria-checked={chosen}
              label={methodLabels[method]}
              text={methodLabels[method]}
              chosen={chosen}
              onPress={() => setParts(toggled(parts, method))}
            />
          );
        })}
      </View>
      <View style={parts.length > 2 || cramped ? flow.stack : flow.columns}>
        {parts.map(({ method, amount }, at) => (
          <View key={method} style={parts.length <= 2 && !cramped && flow.fill}>
            <Field
              label={methodLabels[method]}
              value={amount ?? money.typed(payments[at]?.cents ?? 0)}
              onChangeText={text => setParts(withAmount(parts, method, text))}
              onSubmitEditing={accept}
              hint={amount === null ? 'The rest' : undefined}
              autoFocus={at === 0}
              selectTextOnFocus
              type="amount"
              inputMode="decimal"
              maxLength={maxLengths.amount}
              before={<CurrencySymbol />}
            />
          </View>
        ))}
      </View>
      <FieldMessage error={typed || tried ? problem : undefined} />
    </Sheet>
  );
}

/** The methods that have no chip, and the parts of a split. */
export function MorePayments({ onClose }: Props) {
  const { steps, getValues } = useSheet();
  const [splitting, setSplitting] = useState(false);
  const { method, parts } = getValues();

  function choose(value: Method | 'split') {
    if (value === 'split') return setSplitting(true);
    steps.payBy(value);
    onClose();
  }

  return (
    <Overlay label={TITLE} onClose={onClose}>
      {splitting || parts.length > 0 ? (
        <SplitSheet onClose={onClose} />
      ) : (
        <Sheet title={TITLE} onClose={onClose}>
          <Choices<Method | 'split'>
            label={TITLE}
            choices={choices}
            value={method}
            onChange={choose}
          />
        </Sheet>
      )}
    </Overlay>
  );
}
