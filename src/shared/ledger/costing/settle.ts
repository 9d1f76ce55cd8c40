import { itemIdsOf } from '../model/itemEvents';
import type { Ledger } from '../model/ledger';
import { withRecords } from '../model/ledgerEdit';
import { estimateOf, findTransaction } from '../model/lookup';
import { asStored, isLive, type StoredRecord, type Transaction } from '../model/records';
import { withCharges } from './rates';
import { recost, withCost } from './recost';
import { scopeOf } from './scopes';
import { afterLatest, holdingOf } from './stock/holding';

export interface Settled {
  ledger: Ledger;
  /** The change with its costs worked out, then the other records whose caches it moved. */
  records: StoredRecord[];
  /** The ids of the items whose stock it may have moved. */
  reached: Set<string>;
}

/** A new sale or trade with its costs, where it comes after all else that its cards have met. */
export function costedAsLatest(ledger: Ledger, record: Transaction): Transaction | undefined {
  const awaited =
    ledger.orderRefunds.get(record.id) ??
    ledger.dealItems.get(record.id) ??
    estimateOf(ledger, record);
  if (!isLive(record) || awaited || findTransaction(ledger, record)) return undefined;
  let costed = withCharges(ledger, record);
  for (const item of itemIdsOf(record).flatMap(id => ledger.items.get(id) ?? [])) {
    const next = afterLatest(ledger, holdingOf(ledger, item), record);
    if (!next) return undefined;
    costed = withCost(costed, item, next.cost);
  }
  return costed;
}

/** The ledger after a change, with every cost that depends on it worked out again. */
export function settle(before: Ledger, change: readonly StoredRecord[]): Settled {
  const [list, only] = (change.length === 1 && change[0]) || [];
  const latest = (list === 'orders' || list === 'deals') && costedAsLatest(before, only);
  if (latest) {
    const records = [asStored(latest)];
    return { ledger: withRecords(before, records), records, reached: new Set(itemIdsOf(latest)) };
  }
  const changed = withRecords(before, change);
  const { ledger, refreshed, reached } = recost(changed, scopeOf(before, changed, change));
  const records = new Map([...change, ...refreshed].map(stored => [stored[1].id, stored]));
  return { ledger, records: [...records.values()], reached };
}
