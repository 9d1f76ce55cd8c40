import { useEffect, useEffectEvent } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import * as yup from 'yup';
import { Button } from '../../../design-system/components/Button';
import { Overlay } from '../../../design-system/components/Overlay';
import { Sheet } from '../../../design-system/components/Sheet';
import { flow } from '../../../design-system/layout';
import { useMoney } from '../../../hooks/useLedger';
import { countProblem, typedCount } from '../../../shared/utils/typedText';
import { ConditionChoices, MoneyField, QuantityField } from '../../elements/forms/FormFields';
import { optionalMoneyRule, resolverOf, textRule } from '../../elements/forms/formRules';
import { SetField } from '../ItemForm/SetField';
import type { CardRow } from './cardRows';

interface Props {
  row: CardRow;
  onChange: (row: CardRow) => void;
  onRemove: () => void;
  onClose: () => void;
}

/** The rest of a row. Each change goes straight into the list, so closing loses nothing. */
export function RowDetails({ row, onChange, onRemove, onClose }: Props) {
  const money = useMoney();
  const form = useForm<CardRow>({
    defaultValues: row,
    resolver: resolverOf(() =>
      yup.object({
        quantity: textRule(text => countProblem(text)),
        cost: optionalMoneyRule(money),
      }),
    ),
  });
  const { control } = form;
  const report = useEffectEvent(() => onChange(form.getValues()));
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: () => report() }),
    [form],
  );

  const copies = typedCount(useWatch({ control, name: 'quantity' })) ?? 1;
  const title = row.name.trim() || 'This card';
  const footer = (
    <View style={flow.wrap}>
      <Button
        label="Remove row"
        variant="caution"
        onPress={() => {
          onRemove();
          onClose();
        }}
      />
      <Button label="Back to the list" onPress={form.handleSubmit(onClose)} style={flow.grow} />
    </View>
  );
  return (
    <Overlay label={title} onClose={onClose}>
      <Sheet title={title} onClose={onClose} footer={footer}>
        <QuantityField control={control} name="quantity" />
        <ConditionChoices control={control} name="condition" />
        <SetField control={control} />
        <MoneyField
          control={control}
          name="cost"
          label="Fixed cost"
          placeholder="Its share, by value"
          hint={`${copies > 1 ? `For all ${copies} copies together. ` : ''}The other rows share the rest`}
        />
      </Sheet>
    </Overlay>
  );
}
