import sortedIndex from 'lodash-es/sortedIndex';
import sortedLastIndex from 'lodash-es/sortedLastIndex';
import type { DayKey } from '../../utils/days';
import { perObject } from '../../utils/memo';
import { compareText } from '../../utils/text';
import type { Day, Ledger } from './ledger';
import { isLive, type Stamped, type Transaction, type TransactionRef } from './records';

/** The live records, oldest first, in the same order on every device. */
export function inTimeOrder<T extends Stamped>(records: Iterable<T>): T[] {
  // Times are stored in UTC, so they sort as text.
  return Array.from(records)
    .filter(isLive)
    .sort((a, b) => compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id));
}

/** A day's live sales and deals, oldest first. */
export const transactionsOf = perObject((day: Day) => inTimeOrder(day.transactions.values()));

/** A transaction, deleted or not. */
export function findTransaction(ledger: Ledger, ref: TransactionRef): Transaction | undefined {
  return ledger.days.get(ref.dayKey)?.transactions.get(ref.id);
}

/** The days that hold anything from `from` to `to`, both included, oldest first. */
export function daysIn(ledger: Ledger, from: DayKey, to: DayKey): Day[] {
  const { dayKeys, days } = ledger;
  return dayKeys
    .slice(sortedIndex(dayKeys, from), sortedLastIndex(dayKeys, to))
    .flatMap(dayKey => days.get(dayKey) ?? []);
}
