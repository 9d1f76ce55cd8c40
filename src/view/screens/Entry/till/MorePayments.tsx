import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../../../design-system/components/Button';
import { Choices } from '../../../../design-system/components/Choices';
import { Field, FieldMessage } from '../../../../design-system/components/Field';
import { Overlay } from '../../../../design-system/components/Overlay';
import { Sheet } from '../../../../design-system/components/Sheet';
import { flow, useLayout } from '../../../../design-system/layout';
import { useMoney } from '../../../../hooks/useLedger';
import {
  mainMethods,
  methodLabels,
  methods,
  type Method,
} from '../../../../shared/ledger/model/records';
import { CurrencySymbol } from '../../../elements/forms/FormFields';
import { maxLengths } from '../../../elements/forms/formRules';
import { dueCents, type EntryForm } from '../entryForm';
import { newSplit, paymentsIn, splitProblem, toggled, withAmount } from '../split';
import { MethodChip } from './MethodChip';

const TITLE = 'More ways to pay';

const choices = [
  ...methods.slice(mainMethods.length).map(value => ({ value, label: methodLabels[value] })),
  { value: 'split', label: 'Split' } as const,
];

type Props = EntryForm & { onClose: () => void };

function SplitSheet({ form, change, onClose }: Props) {
  const money = useMoney();
  const { cramped } = useLayout();
  const parts = useWatch({ control: form.control, name: 'parts' });
  const total = dueCents(form.getValues(), money);
  const payments = paymentsIn(parts, total, money);
  const typed = total > 0 && parts.every(part => part.amount !== '');

  return (
    <Sheet
      title={total > 0 ? `Split ${money.show(total)}` : 'Split'}
      onClose={onClose}
      footer={<Button label="Use this split" onPress={onClose} />}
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
              onPress={() => change({ parts: toggled(parts, method) })}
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
              onChangeText={text => change({ parts: withAmount(parts, method, text) })}
              onSubmitEditing={onClose}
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
      <FieldMessage error={typed ? splitProblem(parts, total, money) : undefined} />
    </Sheet>
  );
}

/** The methods that have no chip, and the parts of a split. */
export function MorePayments({ form, change, onClose }: Props) {
  const [splitting, setSplitting] = useState(() => form.getValues('parts').length > 0);
  const method = form.getValues('method');

  function choose(value: Method | 'split') {
    if (value === 'split') {
      change({ parts: newSplit(method) });
      return setSplitting(true);
    }
    change({ method: value });
    onClose();
  }

  function close() {
    const [only, ...others] = form.getValues('parts');
    if (only && others.length === 0) change({ parts: [], method: only.method });
    onClose();
  }

  return (
    <Overlay label={TITLE} onClose={close}>
      {splitting ? (
        <SplitSheet form={form} change={change} onClose={close} />
      ) : (
        <Sheet title={TITLE} onClose={close}>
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
