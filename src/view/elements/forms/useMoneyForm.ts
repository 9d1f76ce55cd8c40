import { useRoute } from '@react-navigation/native';
import capitalize from 'lodash-es/capitalize';
import { useState } from 'react';
import { useForm, type DefaultValues } from 'react-hook-form';
import * as yup from 'yup';
import { useDraft } from '../../../hooks/useDraft';
import { useMoney } from '../../../hooks/useLedger';
import { useSave } from '../../../hooks/useSave';
import type { MoneyRecord } from '../../../shared/ledger/changes/dayMoney';
import type { Stamped } from '../../../shared/ledger/model/records';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { storeMoney } from '../../../shared/redux/ledger/dayThunks';
import { showToast } from '../../../shared/redux/session/toastSlice';
import { newId } from '../../../shared/services/ids';
import type { DayKey } from '../../../shared/utils/dates/days';
import { typedCents } from '../../../shared/utils/typedText';
import { moneyRule, resolverOf } from './formRules';

export interface MoneyValues {
  id: string;
  /** The version being edited; null for a new record. */
  updatedAt: string | null;
  dayKey: DayKey;
  amount: string;
}

interface Options<Values> {
  noun: string;
  /** The record being edited, if there is one. */
  stored: (Stamped & { amountCents: number }) | undefined;
  /** What the form opens with, besides what every such form has. */
  opening: Omit<Values, keyof MoneyValues> & { dayKey: DayKey; amount?: string };
  rules?: yup.ObjectShape;
  recordOf: (
    values: Values,
    common: { id: string; dayKey: DayKey; amountCents: number },
  ) => MoneyRecord;
}

/** The form of a cost, a cash move or a payout: an amount on a day, with a draft, Done and Undo. */
export function useMoneyForm<Values extends MoneyValues>({
  noun,
  stored,
  opening,
  rules,
  recordOf,
}: Options<Values>) {
  const dispatch = useAppDispatch();
  const money = useMoney();
  const { restored } = (useRoute().params ?? {}) as { restored?: object };
  const [start] = useState(() => ({
    amount: '',
    ...opening,
    id: stored?.id ?? newId(),
    updatedAt: stored?.updatedAt ?? null,
    ...(stored && { amount: money.typed(stored.amountCents) }),
    ...restored,
  }));
  const form = useForm<Values>({
    defaultValues: start as DefaultValues<Values>,
    resolver: resolverOf(() => yup.object({ amount: moneyRule(money), ...rules })),
  });
  const { beforeSave, finish } = useDraft<Values>({
    form,
    noun: stored ? 'change' : noun,
    target: ({ id, dayKey, updatedAt }) => ({ id, dayKey, updatedAt }),
  });
  const { save, saving, failure } = useSave(form);
  const onDone = form.handleSubmit(values =>
    save(async () => {
      const { id, dayKey } = values;
      const amountCents = typedCents(money, values.amount) ?? 0;
      await beforeSave();
      const change = await dispatch(storeMoney(recordOf(values, { id, dayKey, amountCents })));
      dispatch(showToast(`${capitalize(noun)} saved: ${money.show(amountCents)}`, change));
      finish();
    }),
  );
  return { form, finish, footer: { saving, failure, onDone } };
}
