import { useCallback, useState } from 'react';
import { useForm } from 'react-hook-form';
import { linkableUnits } from '../../../shared/ledger/changes/transactions';
import type { TransactionRef } from '../../../shared/ledger/model/records';
import { useAppStore } from '../../../shared/redux/hooks';
import {
  selectHistoryReady,
  selectLedger,
  selectMoney,
} from '../../../shared/redux/ledger/selectors';
import type { EntryRequest } from '../../../shared/redux/session/sessionSlice';
import type { AppState } from '../../../shared/redux/store';
import type { DayKey } from '../../../shared/utils/days';
import { resolverOf } from '../../elements/forms/formRules';
import { entrySchema, newValues, savedValues, type EntryForm, type EntryValues } from './entryForm';
import { afterChange, type Surroundings } from './followCards';

const checked = ['amount', 'count', 'parts', 'links', 'givenText', 'otherCost'] as const;

function surroundings(state: AppState, record: TransactionRef): Surroundings {
  return {
    money: selectMoney(state),
    most: itemId =>
      selectHistoryReady(state) ? linkableUnits(selectLedger(state), record, itemId) : 0,
    addToInventory: state.settings.addToInventory,
  };
}

function startingValues(state: AppState, request: EntryRequest, dayKey: DayKey): EntryValues {
  const ledger = selectLedger(state);
  const saved = savedValues(ledger, request, selectMoney(state));
  if (saved) return saved;
  const blank = newValues(ledger, request);
  return afterChange(blank, { kind: request.kind }, surroundings(state, { id: blank.id, dayKey }));
}

export function useEntryForm(request: EntryRequest, day: DayKey): EntryForm {
  const store = useAppStore();
  // Only a stored record is looked for by its day, so midnight must not interrupt the typing.
  const [dayKey] = useState(day);
  const [options] = useState(() => ({
    defaultValues: startingValues(store.getState(), request, dayKey),
    resolver: resolverOf<EntryValues>(() => entrySchema(selectMoney(store.getState()))),
  }));
  const form = useForm<EntryValues>(options);
  const change = useCallback(
    (patch: Partial<EntryValues>) => {
      const before = { ...form.getValues() };
      const around = surroundings(store.getState(), { id: before.id, dayKey });
      const after = afterChange(before, patch, around);
      for (const name of Object.keys(after) as (keyof EntryValues)[]) {
        if (after[name] !== before[name]) form.setValue(name, after[name]);
      }
      // An error that Done has shown clears as soon as the field is right.
      if (checked.some(name => form.getFieldState(name).invalid)) form.trigger();
    },
    [dayKey, form, store],
  );
  return { form, change };
}
