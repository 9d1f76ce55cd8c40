import chunk from 'lodash-es/chunk';
import { withRecords, type Ledger } from '../model/ledger';
import { findTransaction, storedVersion } from '../model/lookup';
import { asStored, isLive, type StoredRecord, type Transaction } from '../model/records';
import { itemIdsOf } from '../model/itemEvents';
import { dealsBehind } from './ancestry';
import { afterLatest, holdingOf } from './holding';
import { recost, withCost, type Scope } from './recost';

const IDS_PER_SCOPE = 250;

export interface Settled {
  ledger: Ledger;
  /** The change with its costs worked out, then the other records whose caches it moved. */
  records: StoredRecord[];
  /** The ids of the items whose stock it may have moved. */
  reached: Set<string>;
}

/** A new sale or trade with its costs, where it comes after all else that its cards have met. */
export function costedAsLatest(ledger: Ledger, record: Transaction): Transaction | undefined {
  const awaited = ledger.orderRefunds.get(record.id) ?? ledger.dealItems.get(record.id);
  if (!isLive(record) || awaited || findTransaction(ledger, record)) return undefined;
  let costed = record;
  for (const item of itemIdsOf(record).flatMap(id => ledger.items.get(id) ?? [])) {
    const next = afterLatest(ledger, holdingOf(ledger, item), record);
    if (!next) return undefined;
    costed = withCost(costed, item, next.cost);
  }
  return costed;
}

/** What depends on these records, as the ledger holds them. */
function addScope(
  ledger: Ledger,
  records: readonly StoredRecord[],
  scope: Record<keyof Scope, string[]>,
) {
  for (const stored of records) {
    const [list, record] = storedVersion(ledger, stored) ?? stored;
    if (list === 'inventory') {
      scope.items.push(record.id);
      if (record.dealId !== undefined) scope.deals.push(record.dealId);
    }
    if (list === 'orders') scope.orders.push(record.id);
    if (list === 'refunds') scope.orders.push(record.orderId);
    if (list === 'deals') {
      scope.deals.push(record.id);
      // It may have closed or opened a circle of trades.
      for (const { id } of dealsBehind(ledger, itemIdsOf(record))) scope.deals.push(id);
      for (const { id } of ledger.dealItems.get(record.id) ?? []) scope.items.push(id);
    }
    if (list === 'orders' || list === 'deals' || list === 'refunds' || list === 'stockChanges') {
      for (const id of itemIdsOf(record)) scope.items.push(id);
    }
  }
}

/** A card added by hand to which nothing has happened, as most of a stock list are. */
const standsAlone = (ledger: Ledger, stored: StoredRecord) =>
  stored[0] === 'inventory' &&
  stored[1].dealId === undefined &&
  !ledger.itemEvents.get(stored[1].id);

/** The ledger after a change, with every cost that depends on it worked out again. */
export function settle(before: Ledger, change: readonly StoredRecord[]): Settled {
  const [list, only] = (change.length === 1 && change[0]) || [];
  const latest = (list === 'orders' || list === 'deals') && costedAsLatest(before, only);
  if (latest) {
    const records = [asStored(latest)];
    return { ledger: withRecords(before, records), records, reached: new Set(itemIdsOf(latest)) };
  }
  const changed = withRecords(before, change);
  if (change.every(stored => standsAlone(before, stored))) {
    const reached = new Set(change.map(stored => stored[1].id));
    return { ledger: changed, records: [...change], reached };
  }
  const scope = { items: [], deals: [], orders: [] };
  addScope(before, change, scope);
  addScope(changed, change, scope);
  const { ledger, refreshed, reached } = recost(changed, scope);
  const records = new Map([...change, ...refreshed].map(stored => [stored[1].id, stored]));
  return { ledger, records: [...records.values()], reached };
}

/** The whole ledger as small scopes. Recosting each in turn leaves every cache right. */
export function everyScope(ledger: Ledger): Scope[] {
  const none = { items: [], deals: [], orders: [] };
  // Trades come first, so that any circle is cut before cost goes round it.
  const trades = ledger.deals.values().filter(deal => deal.lines && ledger.dealItems.get(deal.id));
  const byHand = ledger.items.values().filter(item => item.dealId === undefined);
  const lots = ledger.dealItems.values().map(items => items.map(item => item.id));
  const refunded = ledger.orderRefunds.values().flatMap(refunds => refunds[0]?.orderId ?? []);
  const groups: string[][] = [[]];
  for (const ids of [...lots, ...byHand.map(item => [item.id])]) {
    if ((groups.at(-1)?.length ?? 0) >= IDS_PER_SCOPE) groups.push([]);
    groups.at(-1)?.push(...ids);
  }
  return [
    { ...none, deals: trades.map(deal => deal.id) },
    ...groups.map(items => ({ ...none, items })),
    ...chunk(refunded, IDS_PER_SCOPE).map(orders => ({ ...none, orders })),
  ];
}
