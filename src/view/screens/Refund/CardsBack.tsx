import type { Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FieldMessage } from '../../../design-system/components/Field';
import { Stepper } from '../../../design-system/components/Stepper';
import { Tick } from '../../../design-system/components/Tick';
import { Txt } from '../../../design-system/components/Txt';
import { flow, useLayout } from '../../../design-system/layout';
import { useMoney } from '../../../hooks/useLedger';
import type { Returnable } from '../../../shared/ledger/changes/refunds';
import type { RefundValues } from '../../../shared/ledger/entry/refundForm';
import { share } from '../../../shared/utils/money';
import { stepped } from '../../../shared/utils/typedText';
import { useBoundText } from '../../elements/forms/FormFields';
import { maxLengths } from '../../elements/forms/formRules';

interface Props {
  control: Control<RefundValues>;
  line: Returnable;
  /** It is all that the sale has. */
  alone: boolean;
  at: number;
}

/** Whether a line comes back, and how many of its copies do. */
export function CardsBack({ control, line, alone, at }: Props) {
  const { error, ...input } = useBoundText({ control, name: `back.${at}` });
  const { cramped } = useLayout();
  const { left } = line;
  const price = useMoney().show(share(line.shareCents, 1, line.units));
  const name = line.name ?? `${alone ? 'Card' : 'Unlisted card'}${left > 1 ? 's' : ''}`;
  return (
    <View style={flow.tight}>
      <View style={cramped ? flow.tight : flow.row}>
        <Tick
          label={`${name} comes back`}
          ticked={input.value !== '0'}
          onChange={on => input.onChangeText(on ? String(left) : '0')}
          style={!cramped && flow.fill}
        >
          <View style={flow.fill}>
            <Txt type="title">{name}</Txt>
            <Txt type="small" shade="inkSoft">
              {left > 1 ? `Up to ${left}, sold at ${price} each` : `Sold at ${price}`}
            </Txt>
          </View>
        </Tick>
        {left > 1 && (
          <View style={!cramped && styles.count}>
            <Stepper
              {...input}
              label={`${name} coming back`}
              invalid={error !== undefined}
              maxLength={maxLengths.count}
              stepLabels={[`One fewer: ${name}`, `One more: ${name}`]}
              onStep={by =>
                input.onChangeText(String(Math.min(left, Number(stepped(input.value, by, 0)))))
              }
            />
          </View>
        )}
      </View>
      <FieldMessage error={error} />
    </View>
  );
}

const styles = StyleSheet.create({ count: { width: 148 } });
