import { memo, useCallback, useRef, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';
import { Choices } from '../../../design-system/components/Choices';
import { Input, Labelled } from '../../../design-system/components/Field';
import { Keypad } from '../../../design-system/components/Keypad';
import { Stepper } from '../../../design-system/components/Stepper';
import { keepsFocus } from '../../../design-system/keys';
import { flow, useLayout } from '../../../design-system/layout';
import { useMoney } from '../../../hooks/useLedger';
import { methodLabels, methods } from '../../../shared/ledger/model/records';
import { CurrencySymbol } from '../../elements/forms/FormFields';
import { maxLengths, stepped } from '../../elements/forms/formRules';
import { directionLabels, kindLooks, type Direction } from '../../elements/records/transactionText';
import { isEven, type EntryForm } from './entryForm';
import { afterKey } from './keypadText';

type Slot = 'amount' | 'count';

const methodChoices = methods.map(value => ({ value, label: methodLabels[value] }));
const directionChoices = Object.entries(directionLabels).map(([value, label]) => ({
  value: value as Direction,
  label,
}));

/** The height of everything in the fast path but the keypad's four rows. */
const ROOM_BESIDE_KEYS = 440;

const PaymentChoices = memo(function Payment({
  form,
  change,
  onChosen,
}: EntryForm & { onChosen: () => void }) {
  const method = useWatch({ control: form.control, name: 'method' });
  return (
    <Choices
      label="Payment method"
      choices={methodChoices}
      value={method}
      onChange={value => {
        change({ method: value });
        onChosen();
      }}
    />
  );
});

interface Props extends EntryForm {
  /** The amount was being typed when the app last stopped. */
  restored: boolean;
  onDone: () => void;
}

/** The fast path: amount, count, method and the keypad that types into the first two. */
export function Register({ form, change, restored, onDone }: Props) {
  const money = useMoney();
  const { height, cramped } = useLayout();
  const { control } = form;
  const [kind, direction, amount, amountSet, count] = useWatch({
    control,
    name: ['kind', 'direction', 'amount', 'amountSet', 'count'],
  });
  const { errors } = useFormState({ control, name: ['amount', 'count'] });
  const inputs = useRef<Record<Slot, TextInput | null>>({ amount: null, count: null });
  const [slot, setSlot] = useState<Slot>('amount');
  // The first key replaces a value that the seller has not just typed, as on a till.
  const typedInto = useRef<Slot | null>(restored ? 'amount' : null);
  // Typing an amount into an even trade goes back to this.
  const payer = useRef<Direction>(direction === 'paid' ? 'paid' : 'received');

  const type = useCallback(
    (into: Slot, text: string) => {
      typedInto.current = into;
      if (into === 'count') return change({ count: text, countSet: true });
      const values = form.getValues();
      const direct = isEven(values) && { direction: payer.current };
      // An emptied price follows cards linked later, but does not jump back while it is retyped.
      change({ amount: text, amountSet: text !== '' || values.links.length > 0, ...direct });
    },
    [change, form],
  );

  const onKey = useCallback(
    (key: string) => {
      const values = form.getValues();
      const followsCards = slot === 'amount' && !values.amountSet;
      const keeps = key === 'backspace' || (typedInto.current === slot && !followsCards);
      const decimals = slot === 'amount' ? money.digits : 0;
      type(slot, afterKey(keeps ? values[slot] : '', key, decimals));
      if (inputs.current[slot]?.isFocused()) return;
      // Android leaves another field's keyboard up when focus moves to one that has none.
      Keyboard.dismiss();
      inputs.current[slot]?.focus();
    },
    [form, money, slot, type],
  );

  const askForAmount = useCallback(() => {
    if (form.getValues('amount') === '') inputs.current.amount?.focus();
  }, [form]);

  const typable = (into: Slot) => ({
    ref: (input: TextInput | null) => {
      inputs.current[into] = input;
    },
    inputMode: 'none' as const,
    active: slot === into,
    invalid: errors[into] !== undefined,
    maxLength: maxLengths[into],
    onFocus() {
      if (into !== slot) typedInto.current = null;
      setSlot(into);
    },
    onChangeText: (text: string) => type(into, text),
    onSubmitEditing: onDone,
    blurOnSubmit: false,
  });

  const label = kindLooks[kind].amount;
  return (
    <View style={styles.register}>
      {kind === 'tradein' && (
        <View {...keepsFocus}>
          <Choices
            label="Who paid the difference"
            choices={directionChoices}
            value={direction}
            onChange={value => {
              if (value === 'even') {
                return change({ direction: value, amount: '', amountSet: false });
              }
              payer.current = value;
              change({ direction: value });
            }}
          />
        </View>
      )}
      <View style={cramped ? flow.tight : styles.fields}>
        <View style={!cramped && flow.fill}>
          <Labelled label={label} error={errors.amount?.message}>
            <Input
              {...typable('amount')}
              autoFocus
              selectTextOnFocus={!amountSet}
              label={label}
              type={amount.length > 7 ? 'amount' : 'figure'}
              value={amount}
              placeholder={isEven({ kind, direction }) ? 'Even' : undefined}
              before={<CurrencySymbol />}
            />
          </Labelled>
        </View>
        <View style={!cramped && styles.count}>
          <Labelled label="Card count" error={errors.count?.message}>
            <Stepper
              {...typable('count')}
              label="Card count"
              value={count}
              stepLabels={['One card fewer', 'One card more']}
              onStep={by => {
                if (slot === 'count') typedInto.current = null;
                change({ count: stepped(count, by), countSet: true });
              }}
            />
          </Labelled>
        </View>
      </View>
      <View {...keepsFocus} style={styles.register}>
        <PaymentChoices form={form} change={change} onChosen={askForAmount} />
        <Keypad
          decimalMark={money.digits > 0 ? money.decimalMark : null}
          keyHeight={Math.min(62, Math.max(44, Math.floor((height - ROOM_BESIDE_KEYS) / 4)))}
          onKey={onKey}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  register: { gap: 10 },
  fields: { ...flow.columns, gap: 10 },
  count: { width: 144 },
});
