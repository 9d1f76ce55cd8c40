import sortedIndex from 'lodash-es/sortedIndex';
import sortedLastIndex from 'lodash-es/sortedLastIndex';
import type { DayKey } from '../../utils/dates/days';
import { derivedId } from '../../utils/derivedId';
import { perObject } from '../../utils/memo';
import { compareText } from '../../utils/text';
import type { Day, Ledger } from './ledger';
import { datedLists, isDated, lists, undatedLists } from './lists';
import { priceOf } from './prices';
import {
  isDeal,
  isLive,
  type Estimate,
  type Order,
  type Refund,
  type Stamped,
  type StoredRecord,
  type Transaction,
  type TransactionRef,
} from './records';

// Times are stored in UTC, so they sort as text.
const byTimeMade = (a: Stamped, b: Stamped) =>
  compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id);

/** The live records, oldest first, in the same order on every device. */
export function inTimeOrder<T extends Stamped>(records: Iterable<T>): T[] {
  return Array.from(records).filter(isLive).sort(byTimeMade);
}

/** Records of any lists, oldest first. */
export const inOrderMade = (records: readonly StoredRecord[]) =>
  [...records].sort(([, a], [, b]) => byTimeMade(a, b));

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

export const saleRefOf = (refund: Refund): TransactionRef => ({
  id: refund.orderId,
  dayKey: refund.orderDayKey,
});

/** The sale that a refund is of, deleted or not. */
export function saleOf(ledger: Ledger, refund: Refund): Order | undefined {
  const record = findTransaction(ledger, saleRefOf(refund));
  return record?.kind === 'sale' ? record : undefined;
}

/** The live payouts of every day. */
export const payoutsIn = (ledger: Ledger) =>
  ledger.days
    .values()
    .flatMap(day => (day.payouts.size > 0 ? [...day.payouts.values()].filter(isLive) : []));

/** A sale's live refunds, oldest first. */
export function refundsOf(ledger: Ledger, orderId: string): Refund[] {
  return inTimeOrder(ledger.orderRefunds.get(orderId) ?? []);
}

/** The version of a record that the ledger holds, deleted or not. */
export function storedVersion<T extends StoredRecord>(ledger: Ledger, stored: T): T | undefined {
  const either: StoredRecord = stored;
  if (either[0] === 'prices') {
    const item = ledger.items.get(either[1].itemId);
    return item && (['prices', priceOf(item)] as T);
  }
  const table = isDated(either)
    ? ledger.days.get(either[1].dayKey)?.[lists[either[0]].table]
    : ledger[lists[either[0]].table];
  const record = table?.get(stored[1].id);
  return record && ([stored[0], record] as T);
}

/** A day's records, deleted ones included. */
export function recordsOn(day: Day, into: StoredRecord[] = []): StoredRecord[] {
  day.transactions.forEach(record =>
    into.push(isDeal(record) ? ['deals', record] : ['orders', record]),
  );
  for (const list of datedLists) {
    const { table } = lists[list];
    if (table === 'transactions') continue;
    day[table].forEach(record => into.push([list, record] as StoredRecord));
  }
  return into;
}

/** The records of these lists, which belong to no day, deleted ones included. */
export function undatedRecords(ledger: Ledger, of = undatedLists): StoredRecord[] {
  return of.flatMap(list =>
    ledger[lists[list].table].values().map(record => [list, record] as StoredRecord),
  );
}

/** Every record, deleted ones included, oldest day first. */
export function allRecords(ledger: Ledger): StoredRecord[] {
  const dated: StoredRecord[] = [];
  for (const day of daysIn(ledger, '', '9999-12-31')) recordsOn(day, dated);
  return dated.concat(undatedRecords(ledger));
}

/** The live estimate of a sale. */
export function estimateOf(ledger: Ledger, sale: TransactionRef): Estimate | undefined {
  const estimates = ledger.days.get(sale.dayKey)?.estimates;
  const found = estimates?.size ? estimates.get(estimateIdOf(sale.id)) : undefined;
  return found && isLive(found) ? found : undefined;
}

/** A sale has one estimate, with the same id on every device. */
export const estimateIdOf = (orderId: string) => derivedId('estimate', orderId);

/** The sales of these days that have a refund, on whatever day, deleted sales included. */
export const refundedSales = (ledger: Ledger, from: DayKey = '', to: DayKey = '9999-12-31') =>
  ledger.orderRefunds.values().flatMap(([refund]) => {
    const within = refund && refund.orderDayKey >= from && refund.orderDayKey <= to;
    return (within && saleOf(ledger, refund)) || [];
  });
