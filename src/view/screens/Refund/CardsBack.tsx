import type { Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FieldMessage } from '../../../design-system/components/Field';
import { Stepper } from '../../../design-system/components/Stepper';
import { Toggle } from '../../../design-system/components/Toggle';
import { Txt } from '../../../design-system/components/Txt';
import { flow, useLayout } from '../../../design-system/layout';
import { stepped } from '../../../shared/utils/typedText';
import { useBoundText } from '../../elements/forms/FormFields';
import { maxLengths } from '../../elements/forms/formRules';
import type { RefundValues, Returnable } from './refundForm';

interface Props {
  control: Control<RefundValues>;
  card: Returnable;
  at: number;
}

/** Whether a card comes back, or how many of its copies do. */
export function CardsBack({ control, card: { name, units }, at }: Props) {
  const { error, ...input } = useBoundText({ control, name: `back.${at}` });
  const { cramped } = useLayout();
  if (units === 1) {
    return (
      <Toggle
        label={`${name} comes back`}
        value={input.value === '1'}
        onChange={on => input.onChangeText(on ? '1' : '0')}
      />
    );
  }
  return (
    <View style={flow.tight}>
      <View style={cramped ? flow.tight : flow.row}>
        <View style={!cramped && flow.fill}>
          <Txt type="title">{name} coming back</Txt>
          <Txt type="small" shade="inkSoft">
            Up to {units}
          </Txt>
        </View>
        <View style={!cramped && styles.count}>
          <Stepper
            {...input}
            label={`${name} coming back`}
            invalid={error !== undefined}
            maxLength={maxLengths.count}
            stepLabels={[`One fewer: ${name}`, `One more: ${name}`]}
            onStep={by =>
              input.onChangeText(String(Math.min(units, Number(stepped(input.value, by, 0)))))
            }
          />
        </View>
      </View>
      <FieldMessage error={error} />
    </View>
  );
}

const styles = StyleSheet.create({ count: { width: 148 } });
