import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import * as yup from 'yup';
import { Button } from '../../../design-system/components/Button';
import { Sheet } from '../../../design-system/components/Sheet';
import { Toggle } from '../../../design-system/components/Toggle';
import { Txt } from '../../../design-system/components/Txt';
import { useDraft } from '../../../hooks/useDraft';
import { useDates, useLedger, useMoney } from '../../../hooks/useLedger';
import { useSave } from '../../../hooks/useSave';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { storeCost } from '../../../shared/redux/ledger/recordThunks';
import { newId } from '../../../shared/services/ids';
import { tidyText } from '../../../shared/utils/text';
import { typedCents } from '../../../shared/utils/typedText';
import { MoneyField, TextField } from '../../elements/forms/FormFields';
import { moneyRule, nameRule, resolverOf } from '../../elements/forms/formRules';
import { SaveFooter } from '../../elements/forms/SaveFooter';
import { useDeleteCost } from './useDeleteCost';

interface CostValues {
  id: string;
  /** The version being edited; null for a new cost. */
  updatedAt: string | null;
  label: string;
  amount: string;
  fromBox: boolean;
}

export function CostSheet({ navigation, route }: ScreenProps<'CostForm'>) {
  const { dayKey } = route.params;
  const dispatch = useAppDispatch();
  const money = useMoney();
  const dates = useDates();
  const ledger = useLedger();
  const remove = useDeleteCost();
  const [start] = useState((): CostValues => {
    const id = route.params.id ?? newId();
    const stored = ledger.days.get(dayKey)?.costs.get(id);
    const amount = stored ? money.typed(stored.amountCents) : '';
    const values = { id, updatedAt: stored?.updatedAt ?? null, label: stored?.label ?? '', amount };
    const fromBox = (stored ?? route.params).fromBox ?? false;
    return { ...values, fromBox, ...route.params.restored };
  });
  const { id, updatedAt } = start;
  const cost = updatedAt ? ledger.days.get(dayKey)?.costs.get(id) : undefined;
  const form = useForm<CostValues>({
    defaultValues: start,
    resolver: resolverOf(() =>
      yup.object({ label: nameRule('Enter what the cost was for'), amount: moneyRule(money) }),
    ),
  });
  const noun = cost ? 'change' : 'cost';
  const { finish } = useDraft<CostValues>({
    form,
    noun,
    target: () => ({ id, dayKey, updatedAt }),
  });
  const { save, saving, failure } = useSave(form);
  const { field: box } = useController({ control: form.control, name: 'fromBox' });

  const submit = form.handleSubmit(({ label, amount, fromBox }) =>
    save(async () => {
      const amountCents = typedCents(money, amount) ?? 0;
      await dispatch(
        storeCost({
          id,
          dayKey,
          label: tidyText(label),
          amountCents,
          fromBox: fromBox || undefined,
        }),
      );
      finish();
    }),
  );

  return (
    <Sheet
      title={cost ? 'Edit cost' : 'Add cost'}
      onClose={navigation.goBack}
      footer={<SaveFooter saving={saving} failure={failure} onDone={submit} />}
    >
      <Txt shade="inkSoft">{dates.withWeekday(dayKey)}</Txt>
      <TextField
        control={form.control}
        name="label"
        label="Label"
        placeholder="Table fee"
        autoFocus={!cost}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('amount')}
      />
      <MoneyField
        control={form.control}
        name="amount"
        label="Amount"
        onSubmitEditing={() => submit()}
      />
      <Toggle label="Paid from the cash box" value={box.value} onChange={box.onChange} />
      {cost && (
        <Button
          label="Delete"
          variant="caution"
          onPress={async () => (await remove(cost)) && finish()}
        />
      )}
    </Sheet>
  );
}
