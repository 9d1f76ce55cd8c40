import { useCallback, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useMoney } from '../../../hooks/useLedger';
import type { StackRoutes } from '../../../navigation/routes';
import { useAppStore } from '../../../shared/redux/hooks';
import { selectLedger } from '../../../shared/redux/ledger/selectors';
import { resolverOf } from '../../elements/forms/formRules';
import {
  entrySchema,
  followCards,
  startingValues,
  type EntryForm,
  type EntryValues,
} from './entryForm';

const checked = ['amount', 'count', 'links', 'givenText', 'otherCost'] as const;

export function useEntryForm(params: StackRoutes['Entry']): EntryForm {
  const money = useMoney();
  const store = useAppStore();
  const [options] = useState(() => ({
    defaultValues: startingValues(selectLedger(store.getState()), params, money),
    resolver: resolverOf<EntryValues>(() => entrySchema(money)),
  }));
  const form = useForm<EntryValues>(options);
  const change = useCallback(
    (patch: Partial<EntryValues>) => {
      const before = form.getValues();
      const after = followCards({ ...before, ...patch }, money);
      for (const name of Object.keys(after) as (keyof EntryValues)[]) {
        if (after[name] !== before[name]) form.setValue(name, after[name]);
      }
      // An error that Done has shown clears as soon as the field is right.
      if (checked.some(name => form.getFieldState(name).invalid)) form.trigger();
    },
    [form, money],
  );
  return { form, change };
}
