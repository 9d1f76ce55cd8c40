import { createContext, useContext, useState, useSyncExternalStore } from 'react';
import { useMoney } from '../../../hooks/useLedger';
import { asIfDone, isReady, problemsOf, type Problems } from '../../../shared/ledger/entry/saving';
import {
  entryOfRecord,
  newEntry,
  onDay,
  type Entry,
  type EntryContext,
} from '../../../shared/ledger/entry/state';
import {
  reduceEntry,
  stepNames,
  type StepArguments,
  type StepName,
} from '../../../shared/ledger/entry/steps';
import { withDaysTax } from '../../../shared/ledger/entry/tax';
import { findTransaction } from '../../../shared/ledger/model/lookup';
import { useAppSelector, useAppStore } from '../../../shared/redux/hooks';
import { selectEntryContext } from '../../../shared/redux/ledger/entryContext';
import { selectLedger } from '../../../shared/redux/ledger/selectors';
import type { EntryRequest } from '../../../shared/redux/session/sessionSlice';
import type { AppState } from '../../../shared/redux/store';
import { newId } from '../../../shared/services/ids';
import type { DayKey } from '../../../shared/utils/dates/days';
import { perObject } from '../../../shared/utils/memo';
import type { MoneyText } from '../../../shared/utils/moneyText';

type Steps = { [Name in StepName]: (...rest: StepArguments<Name>) => void };

/** One sheet's state, outside React, so that each part redraws only for what it shows. */
function createSheet(opened: Entry, contextNow: () => EntryContext) {
  let entry = opened;
  const listeners = new Set<() => void>();
  function take<Name extends StepName>(name: Name, ...rest: StepArguments<Name>) {
    entry = reduceEntry(entry, contextNow(), name, ...rest);
    for (const listener of listeners) listener();
  }
  /** What Done is to save. The sheet is redrawn only if it has a question or a problem instead. */
  function forDone(): Entry | undefined {
    const context = contextNow();
    const done = reduceEntry(entry, context, 'done');
    if (isReady(done, context.money)) return done;
    take('done');
  }
  function onChange(listener: () => void) {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  }
  return {
    steps: Object.fromEntries(
      stepNames.map(name => [name, (...rest: StepArguments<StepName>) => take(name, ...rest)]),
    ) as Steps,
    contextNow,
    forDone,
    onChange,
    getValues: () => entry,
    subscribe: ({ callback }: { callback: () => void }) => onChange(callback),
  };
}

export type SheetStore = ReturnType<typeof createSheet> & { fixedDay: DayKey | undefined };

function openedEntry(state: AppState, request: EntryRequest): Entry {
  const context = selectEntryContext(state);
  const ledger = selectLedger(state);
  const record = request.edit && findTransaction(ledger, request.edit);
  const item = ledger.items.get(request.itemId ?? '');
  let entry = record
    ? entryOfRecord(ledger, record, newId(), context.money)
    : newEntry(request.kind, newId());
  if (request.stock) entry = reduceEntry(entry, context, 'setStocking', true);
  if (item) entry = reduceEntry(entry, context, 'pick', item);
  if (request.restored) entry = reduceEntry({ ...entry, ...request.restored }, context, 'resume');
  return withDaysTax(entry, onDay(context, request.forDay));
}

export function useNewSheet(request: EntryRequest): SheetStore {
  const store = useAppStore();
  const [sheet] = useState(() => {
    const fixedDay = request.edit?.dayKey ?? request.forDay;
    const contextNow = () => onDay(selectEntryContext(store.getState()), fixedDay);
    return { ...createSheet(openedEntry(store.getState(), request), contextNow), fixedDay };
  });
  return sheet;
}

export const SheetContext = createContext<SheetStore | null>(null);

export function useSheet(): SheetStore {
  const sheet = useContext(SheetContext);
  if (!sheet) throw new Error('This belongs inside the entry sheet');
  return sheet;
}

export const useSteps = () => useSheet().steps;

/** A part of the sheet. `select` must give the same value for the same sheet. */
export function useEntry<T>(select: (entry: Entry, money: MoneyText) => T): T {
  const sheet = useSheet();
  const money = useMoney();
  return useSyncExternalStore(sheet.onChange, () => select(sheet.getValues(), money));
}

export function useEntryContext(): EntryContext {
  const { fixedDay } = useSheet();
  const context = useAppSelector(selectEntryContext);
  return onDay(context, fixedDay);
}

const problemsIn = perObject((money: MoneyText) =>
  perObject((entry: Entry) => problemsOf(entry, money)),
);

/** What is wrong with a part of the sheet, once Done has been tapped. */
export const useProblem = <T>(select: (problems: Problems) => T) =>
  useEntry((entry, money) =>
    entry.checked ? select(problemsIn(money)(asIfDone(entry, money))) : undefined,
  );
