import { memo, useContext, useEffect } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Choices } from '../../../../design-system/components/Choices';
import { FieldMessage, Input, Labelled } from '../../../../design-system/components/Field';
import { Keypad } from '../../../../design-system/components/Keypad';
import { Stepper } from '../../../../design-system/components/Stepper';
import { keepsFocus } from '../../../../design-system/keys';
import { flow, useLayout } from '../../../../design-system/layout';
import { sizes } from '../../../../design-system/tokens/space';
import { useMoney } from '../../../../hooks/useLedger';
import type { Kind } from '../../../../shared/ledger/model/records';
import { directionLabels, type Direction } from '../../../../shared/ledger/reports/recordText';
import type { DayKey } from '../../../../shared/utils/days';
import { stepped } from '../../../../shared/utils/typedText';
import { CurrencySymbol } from '../../../elements/forms/FormFields';
import { maxLengths } from '../../../elements/forms/formRules';
import { kindLooks } from '../../../elements/records/kindLooks';
import { OfferRow } from '../../DealCards/OfferRow';
import { isEven, type EntryForm, type Slot } from '../entryForm';
import { InFront } from '../inFront';
import { PaymentRow } from './PaymentRow';
import { PriceChips } from './PriceChips';
import type { Till } from './useTill';

const directionChoices = Object.entries(directionLabels).map(([value, label]) => ({
  value: value as Direction,
  label,
}));

const currency = <CurrencySymbol />;

interface Props extends EntryForm {
  till: Till;
  kind: Kind;
  dayKey: DayKey;
  onDone: () => void;
}

/** The props of a field that the keypad types into. */
function useTypable({ form: { control }, till, onDone }: Props, slot: Slot) {
  const [value, active] = useWatch({ control, name: [slot, 'slot'], exact: true });
  const { errors } = useFormState({ control, name: slot, exact: true });
  return {
    ref: till.refs[slot],
    value,
    inputMode: 'none' as const,
    active: active === slot,
    invalid: errors[slot] !== undefined,
    maxLength: maxLengths[slot],
    selectTextOnFocus: !till.isTyping(slot),
    onFocus: () => till.onFocus(slot),
    onChangeText: (text: string) => till.type(slot, text),
    onSubmitEditing: onDone,
    blurOnSubmit: false,
  };
}

function AmountInput(props: Props) {
  const { form, kind } = props;
  const input = useTypable(props, 'amount');
  const direction = useWatch({ control: form.control, name: 'direction' });
  return (
    <Input
      {...input}
      label={kindLooks[kind].amount}
      type={input.value.length > 7 ? 'amount' : 'figure'}
      placeholder={isEven({ kind, direction }) ? 'Even' : undefined}
      before={currency}
    />
  );
}

function CountInput(props: Props) {
  const input = useTypable(props, 'count');
  return (
    <Stepper
      {...input}
      label="Card count"
      stepLabels={['One card fewer', 'One card more']}
      onStep={by => props.change({ count: stepped(input.value, by) })}
    />
  );
}

export function WhoPaid({ form, till }: Pick<Props, 'form' | 'till'>) {
  return (
    <View {...keepsFocus}>
      <Choices
        label="Who paid the difference"
        choices={directionChoices}
        value={useWatch({ control: form.control, name: 'direction' })}
        onChange={till.onDirection}
      />
    </View>
  );
}

/** The row under the two fields. Their errors take it over, so that the keypad stays where it is. */
function UnderFields({ form, change, kind, dayKey }: Props) {
  const { amount, count, parts } = useFormState({
    control: form.control,
    name: ['amount', 'count', 'parts'],
  }).errors;
  const errors = (amount ?? count ?? parts) && (
    <>
      <FieldMessage error={amount?.message} />
      <FieldMessage error={count?.message} />
      <FieldMessage error={parts?.message} />
    </>
  );
  return (
    <View style={styles.under}>
      {kind === 'sale' ? (
        (errors ?? <PriceChips form={form} change={change} dayKey={dayKey} />)
      ) : (
        <OfferRow form={form} change={change} errors={errors} />
      )}
    </View>
  );
}

function FocusInFront({ till }: Pick<Props, 'till'>) {
  const inFront = useContext(InFront);
  useEffect(() => {
    if (inFront) till.focus();
  }, [inFront, till]);
  return null;
}

/** The amount, the count and the method. Each part watches only what it shows. */
export function TillFields(props: Props) {
  const { form, change, till, kind } = props;
  const { cramped } = useLayout();
  return (
    <View style={styles.register}>
      {kind === 'tradein' && <WhoPaid {...props} />}
      <View style={cramped ? flow.tight : styles.fields}>
        <View style={!cramped && flow.fill}>
          <Labelled label={kindLooks[kind].amount}>
            <AmountInput {...props} />
          </Labelled>
        </View>
        <View style={!cramped && styles.count}>
          <Labelled label="Card count">
            <CountInput {...props} />
          </Labelled>
        </View>
      </View>
      <UnderFields {...props} />
      <PaymentRow form={form} change={change} onChosen={till.askForAmount} />
      <FocusInFront till={till} />
    </View>
  );
}

export const TillKeys = memo(function Keys({ till, keyHeight }: { till: Till; keyHeight: number }) {
  const { digits, decimalMark } = useMoney();
  return (
    <View {...keepsFocus}>
      <Keypad
        decimalMark={digits > 0 ? decimalMark : null}
        keyHeight={keyHeight}
        onKey={till.onKey}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  register: flow.tight,
  fields: { ...flow.columns, gap: 10 },
  count: { width: 144 },
  under: { minHeight: sizes.target, justifyContent: 'center' },
});
