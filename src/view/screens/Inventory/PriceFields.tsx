import { View } from 'react-native';
import { Choices } from '../../../design-system/components/Choices';
import { Field, Labelled } from '../../../design-system/components/Field';
import { flow } from '../../../design-system/layout';
import { useMoney } from '../../../hooks/useLedger';
import {
  priceRuleOf,
  roundingSteps,
  type PriceValues,
} from '../../../shared/ledger/stockForms/priceForm';
import { AmountField } from '../../elements/forms/FormFields';
import { maxLengths } from '../../elements/forms/formRules';

const directions = [
  { value: 'raise', label: 'Raise' },
  { value: 'lower', label: 'Lower' },
] as const;

interface Props {
  values: PriceValues;
  onChange: (values: PriceValues) => void;
  autoFocus?: boolean;
}

/** A percentage, a rounding and a minimum, each of which may be left out. */
export function PriceFields({ values, onChange, autoFocus }: Props) {
  const money = useMoney();
  const { problems } = priceRuleOf(values, money);
  const steps = roundingSteps(money).map(cents => ({
    value: `${cents}`,
    label: money.show(cents),
  }));
  return (
    <>
      <Choices
        label="Direction"
        choices={directions}
        value={values.direction}
        onChange={direction => onChange({ ...values, direction })}
      />
      <View style={flow.columns}>
        <View style={flow.fill}>
          <Field
            label="Percent"
            autoFocus={autoFocus}
            inputMode="decimal"
            placeholder="None"
            maxLength={maxLengths.amount}
            value={values.percent}
            error={problems.percent}
            onChangeText={percent => onChange({ ...values, percent })}
          />
        </View>
        <View style={flow.fill}>
          <AmountField
            label="Minimum"
            placeholder="None"
            value={values.minimum}
            error={problems.minimum}
            onChangeText={minimum => onChange({ ...values, minimum })}
          />
        </View>
      </View>
      <Labelled label="Round to the nearest">
        <Choices
          label="Round to the nearest"
          choices={[{ value: '1', label: 'Exact' }, ...steps]}
          value={`${values.stepCents}`}
          onChange={step => onChange({ ...values, stepCents: Number(step) })}
        />
      </Labelled>
    </>
  );
}
