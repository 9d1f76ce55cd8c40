import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Choices } from '../../../design-system/components/Choices';
import { Field, Labelled, type FieldProps } from '../../../design-system/components/Field';
import { Stepper } from '../../../design-system/components/Stepper';
import { Txt } from '../../../design-system/components/Txt';
import { space } from '../../../design-system/tokens/space';
import { useMoney } from '../../../hooks/useLedger';
import { conditions, methodLabels, methods } from '../../../shared/ledger/model/records';
import { stepped } from '../../../shared/utils/typedText';
import { CardNameField } from './CardNameField';
import { maxLengths } from './formRules';

interface Bound<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

/** The props that tie a text box to a form's field. */
export function useBoundText<Values extends FieldValues>({ control, name }: Bound<Values>) {
  const { field, fieldState } = useController({ control, name });
  return {
    ref: field.ref,
    value: String(field.value),
    onChangeText: field.onChange as (text: string) => void,
    onBlur: field.onBlur,
    error: fieldState.error?.message,
  };
}

type Props<Values extends FieldValues> = Bound<Values> & FieldProps;

export function TextField<Values extends FieldValues>({ control, name, ...field }: Props<Values>) {
  return <Field maxLength={maxLengths.name} {...field} {...useBoundText({ control, name })} />;
}

export function NotesField<Values extends FieldValues>(props: Bound<Values> & Partial<FieldProps>) {
  return <TextField label="Notes" multiline maxLength={maxLengths.notes} {...props} />;
}

export function NameField<Values extends FieldValues>(props: Bound<Values> & Partial<FieldProps>) {
  const { control, name, ...field } = props;
  const bound = useBoundText({ control, name });
  return <CardNameField label="Name" {...field} {...bound} onPickName={bound.onChangeText} />;
}

export function CurrencySymbol() {
  return (
    <Txt aria-hidden type="title" shade="inkSoft" maxScale={1.3}>
      {useMoney().symbol}
    </Txt>
  );
}

export function AmountField(props: FieldProps) {
  return (
    <Field
      inputMode="decimal"
      maxLength={maxLengths.amount}
      before={<CurrencySymbol />}
      {...props}
    />
  );
}

export function MoneyField<Values extends FieldValues>({ control, name, ...field }: Props<Values>) {
  return <AmountField {...field} {...useBoundText({ control, name })} />;
}

export function QuantityField<Values extends FieldValues>(
  props: Bound<Values> & { least?: number; hint?: string },
) {
  const { error, ...input } = useBoundText(props);
  return (
    <Labelled label="Quantity" error={error} hint={props.hint}>
      <Stepper
        {...input}
        label="Quantity"
        invalid={error !== undefined}
        maxLength={maxLengths.count}
        stepLabels={['One fewer', 'One more']}
        onStep={by => input.onChangeText(stepped(input.value, by, props.least))}
      />
    </Labelled>
  );
}

export const methodChoices = methods.map(value => ({ value, label: methodLabels[value] }));

export const conditionChoices = conditions.map(value => ({ value, label: value }));

export function ConditionChoices<Values extends FieldValues>(props: Bound<Values>) {
  const { value, onChangeText } = useBoundText(props);
  return (
    <Choices<string>
      label="Condition"
      choices={conditionChoices}
      value={value}
      onChange={onChangeText}
    />
  );
}

export function PercentField(props: FieldProps) {
  const sign = (
    <Txt aria-hidden type="title" shade="inkSoft" maxScale={1.3} style={styles.percent}>
      %
    </Txt>
  );
  return <Field inputMode="decimal" maxLength={maxLengths.percent} after={sign} {...props} />;
}

const styles = StyleSheet.create({ percent: { paddingRight: space.md } });
