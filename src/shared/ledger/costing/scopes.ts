import chunk from 'lodash-es/chunk';
import type { DayKey } from '../../utils/dates/days';
import { allDays, type Span } from '../../utils/dates/monthGrid';
import { itemIdsOf } from '../model/itemEvents';
import type { Day, Ledger } from '../model/ledger';
import { daysIn, saleRefOf, storedVersion } from '../model/lookup';
import type { InventoryItem, StoredRecord, TransactionRef } from '../model/records';
import { isRate } from './rates';
import type { Scope } from './recost';
import { dealsBehind } from './stock/ancestry';

// Which caches a change may have put out of date.

const IDS_PER_SCOPE = 250;
const DAYS_PER_SCOPE = 3;

/** Past this many records, working everything out is quicker than finding what they reach. */
const MOST_TO_FOLLOW = 5000;

const none: Scope = { items: [], deals: [], sales: [], days: [] };

/** The days that a version of a rate, or of a show with a rate of its own, may hold on. */
export function daysUnder([list, record]: StoredRecord): Span | undefined {
  if (list === 'shows') return record.taxRate === undefined ? undefined : record;
  return list === 'shopSettings' && isRate(record)
    ? { from: record.from, to: allDays.to }
    : undefined;
}

/** What depends on these records, as they were before a change and as they are after it. */
export function scopeOf(before: Ledger, after: Ledger, records: readonly StoredRecord[]): Scope {
  const [items, deals, sales]: [string[], string[], TransactionRef[]] = [[], [], []];
  const days = new Set<DayKey>();
  function add(ledger: Ledger, stored: StoredRecord) {
    const version = storedVersion(ledger, stored) ?? stored;
    const [list, record] = version;
    const span = daysUnder(version);
    if (span) for (const day of daysIn(after, span.from, span.to)) days.add(day.dayKey);
    if (list === 'inventory') {
      items.push(record.id);
      if (record.dealId !== undefined) deals.push(record.dealId);
    }
    if (list === 'orders') sales.push(record);
    if (list === 'refunds') sales.push(saleRefOf(record));
    if (list === 'estimates') sales.push({ id: record.orderId, dayKey: record.dayKey });
    if (list === 'deals') {
      deals.push(record.id);
      // It may have closed or opened a circle of trades.
      for (const { id } of dealsBehind(ledger, itemIdsOf(record))) deals.push(id);
      for (const { id } of ledger.dealItems.get(record.id) ?? []) items.push(id);
    }
    if (list === 'orders' || list === 'deals' || list === 'refunds' || list === 'stockChanges') {
      for (const id of itemIdsOf(record)) items.push(id);
    }
  }
  for (const ledger of [before, after]) for (const stored of records) add(ledger, stored);
  return { items, deals, sales, days };
}

/** A card added by hand to which nothing has happened, as most of a stock list are. */
const standsAlone = (ledger: Ledger, item: InventoryItem) =>
  item.dealId === undefined && !ledger.itemEvents.get(item.id);

/** The sales of a day's refunds and estimates, deleted ones included. */
const salesReachedBy = ({ refunds, estimates, dayKey }: Day): TransactionRef[] => [
  ...Array.from(refunds.values(), saleRefOf),
  ...Array.from(estimates.values(), ({ orderId }) => ({ id: orderId, dayKey })),
];

/** The whole ledger as small scopes. Recosting each in turn leaves every cache right. */
export function everyScope(ledger: Ledger): Scope[] {
  // Trades come first, so that any circle is cut before cost goes round it.
  const trades = ledger.deals.values().filter(deal => deal.lines && ledger.dealItems.get(deal.id));
  const byHand = ledger.items
    .values()
    .filter(item => item.dealId === undefined && !standsAlone(ledger, item));
  const lots = ledger.dealItems.values().map(items => items.map(item => item.id));
  const groups: string[][] = [[]];
  for (const ids of [...lots, ...byHand.map(item => [item.id])]) {
    if ((groups.at(-1)?.length ?? 0) >= IDS_PER_SCOPE) groups.push([]);
    groups.at(-1)?.push(...ids);
  }
  const sales = ledger.days.values().flatMap(salesReachedBy);
  return [
    { ...none, deals: trades.map(deal => deal.id) },
    ...chunk(ledger.dayKeys, DAYS_PER_SCOPE).map(days => ({ ...none, days })),
    ...groups.map(items => ({ ...none, items })),
    ...chunk(sales, IDS_PER_SCOPE).map(some => ({ ...none, sales: some })),
  ];
}

/** What a change to many records reaches, as small scopes. */
export function scopesOf(before: Ledger, after: Ledger, records: readonly StoredRecord[]): Scope[] {
  const costed = records.filter(
    ([list, record]) => list !== 'prices' && !(list === 'inventory' && standsAlone(after, record)),
  );
  // A deal or one of its cards may close a circle of trades.
  const ofDeals = costed.some(([list, record]) => list === 'deals' || 'dealId' in record);
  const ofRates = costed.some(
    stored => daysUnder(stored) ?? daysUnder(storedVersion(before, stored) ?? stored),
  );
  if (ofDeals || ofRates || costed.length > MOST_TO_FOLLOW) {
    return everyScope(after);
  }
  return chunk(costed, IDS_PER_SCOPE).map(some => scopeOf(before, after, some));
}
