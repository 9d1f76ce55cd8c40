import ListPlus from 'lucide-react-native/icons/list-plus';
import { useContext, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../design-system/components/Button';
import { Choices } from '../../../../design-system/components/Choices';
import { FieldMessage, Input, Labelled } from '../../../../design-system/components/Field';
import { Keypad } from '../../../../design-system/components/Keypad';
import { Stepper } from '../../../../design-system/components/Stepper';
import { Txt } from '../../../../design-system/components/Txt';
import { inBrowser } from '../../../../design-system/inBrowser';
import { keepsFocus } from '../../../../design-system/keys';
import { flow, useLayout } from '../../../../design-system/layout';
import { sizes } from '../../../../design-system/tokens/space';
import { useMoney } from '../../../../hooks/useLedger';
import { amountText, isEven, keysTotal, payerOf } from '../../../../shared/ledger/entry/amounts';
import { countOf } from '../../../../shared/ledger/entry/formLines';
import { directionLabels, type Direction } from '../../../../shared/ledger/reports/recordText';
import { CurrencySymbol } from '../../../elements/forms/FormFields';
import { maxLengths } from '../../../elements/forms/formRules';
import { kindLooks } from '../../../elements/records/kindLooks';
import { InFront } from '../inFront';
import { useEntry, useProblem, useSteps } from '../sheetStore';
import { PriceChips } from './PriceChips';
import type { TillControls, TillField } from './useTill';

const directionChoices = Object.entries(directionLabels).map(([value, label]) => ({
  value: value as Direction,
  label,
}));

const currency = <CurrencySymbol />;

interface Props {
  till: TillControls;
  onDone: () => void;
}

/** The props of a field that the keypad types into. */
function useTypable({ till, onDone }: Props, field: TillField) {
  const steps = useSteps();
  const tap = () => steps.aimAt(field);
  return {
    ref: till.refs[field],
    inputMode: 'none' as const,
    invalid: useProblem(problems => problems[field] !== undefined),
    onPress: tap,
    ...inBrowser({ onClick: tap }),
    onFocus: () => till.onFocus(field),
    onSubmitEditing: onDone,
    submitBehavior: 'submit' as const,
  };
}

function AmountInput(props: Props) {
  const steps = useSteps();
  const value = useEntry(amountText);
  const { textScale } = useLayout();
  return (
    <Input
      {...useTypable(props, 'total')}
      label={useEntry(entry => kindLooks[entry.kind].amount)}
      value={value}
      onChangeText={steps.amountTyped}
      active={useEntry(
        entry => entry.keysTo === 'total' || (entry.keysTo === 'amount' && !entry.unfolded),
      )}
      selectTextOnFocus={useEntry(entry => entry.keyed === null)}
      maxLength={maxLengths.amount}
      type={value.length * Math.min(textScale, 1.3) > 7 ? 'amount' : 'figure'}
      placeholder={useEntry(entry => (isEven(entry) ? 'Even' : undefined))}
      before={currency}
    />
  );
}

function CountInput(props: Props) {
  const steps = useSteps();
  return (
    <Stepper
      {...useTypable(props, 'count')}
      label="Card count"
      value={useEntry((entry, money) => entry.count ?? String(countOf(entry, money)))}
      onChangeText={steps.countTyped}
      active={useEntry(entry => entry.keysTo === 'count')}
      selectTextOnFocus={useEntry(entry => entry.count === null)}
      maxLength={maxLengths.count}
      stepLabels={['One card fewer', 'One card more']}
      onStep={steps.stepCount}
    />
  );
}

function WhoPaid() {
  return (
    <View {...keepsFocus}>
      <Choices
        label="Who paid the difference"
        choices={directionChoices}
        value={useEntry(payerOf)}
        onChange={useSteps().whoPaid}
      />
    </View>
  );
}

/** Above the amount: what the digits in it are, where that is not the total. */
function AmountLabel() {
  const label = useEntry((entry, money) =>
    entry.kind === 'sale' && entry.keyed && !keysTotal(entry, money)
      ? 'Next amount'
      : kindLooks[entry.kind].amount,
  );
  return (
    <Txt type="label" shade="inkSoft">
      {label}
    </Txt>
  );
}

const useTillError = () => useProblem(({ total, count, parts }) => total ?? count ?? parts);

export function TillErrors() {
  return <FieldMessage error={useTillError()} />;
}

/** The row under the two fields. Their errors take it over, so that the keypad stays where it is. */
export function UnderFields({ roomy }: { roomy?: boolean }) {
  const steps = useSteps();
  const error = useTillError();
  const selling = useEntry(entry => entry.kind === 'sale');
  const message = !!error && (
    <View style={styles.under}>
      <FieldMessage error={error} />
    </View>
  );
  if (selling) return <PriceChips stacked={roomy} instead={message} />;
  return (
    <View style={flow.row}>
      {message && <View style={flow.fill}>{message}</View>}
      <Button
        label="Price the cards"
        glyph={ListPlus}
        variant="text"
        size="small"
        style={flow.fill}
        onPress={() => steps.unfold(true)}
      />
    </View>
  );
}

function FocusInFront({ till }: Pick<Props, 'till'>) {
  const inFront = useContext(InFront);
  const unfolded = useEntry(entry => entry.unfolded);
  useEffect(() => {
    if (inFront) till.focus();
  }, [inFront, till, unfolded]);
  return null;
}

/** The amount and the count. Each part watches only what it shows. */
export function TillFields(props: Props) {
  const { cramped } = useLayout();
  return (
    <>
      {useEntry(entry => entry.kind === 'tradein') && <WhoPaid />}
      <View style={cramped ? flow.tight : styles.fields}>
        <View style={[flow.tight, !cramped && flow.fill]}>
          <AmountLabel />
          <AmountInput {...props} />
        </View>
        <View style={!cramped && styles.count}>
          <Labelled label="Card count">
            <CountInput {...props} />
          </Labelled>
        </View>
      </View>
      <FocusInFront till={props.till} />
    </>
  );
}

export function TillKeys({ till, keyHeight }: { till: TillControls; keyHeight: number }) {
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
}

const styles = StyleSheet.create({
  fields: { ...flow.columns, gap: 10 },
  count: { width: 144 },
  under: { minHeight: sizes.target, justifyContent: 'center' },
});
