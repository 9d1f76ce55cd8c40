import { priceSlices, reversed } from '../../changes/prices';
import { slicesOf } from '../../changes/slices';
import { eventsOf } from '../../costing/stockMoves';
import type { Ledger } from '../../model/ledger';
import { isLive, type InventoryItem, type StoredRecord } from '../../model/records';
import { tombstone } from '../../model/stamps';
import { changeId, type ImportReceipt } from './importing';
import { instant, justAfter, withListPrice } from './importStamps';

/**
 * Takes an import back, but for its cards that have since been sold or counted. A tombstone is
 * only just newer than its item, so that an edit on another phone outlives it.
 */
export function planUndo(ledger: Ledger, receipt: ImportReceipt) {
  const items = ledger.items.values().filter(item => item.batchId === receipt.id && isLive(item));
  const unused = (now: Ledger, item: InventoryItem) => !now.itemEvents.get(item.id);
  const changesOf = (kind: 'recount' | 'price', itemIds: string[]) =>
    slicesOf(itemIds, (now, itemId, moment) => {
      const id = changeId(receipt.id, itemId, kind);
      const change = eventsOf(now, itemId).find(event => event.id === id);
      return change && 'itemId' in change ? [['stockChanges', tombstone(change, moment)]] : [];
    });
  const slices = [
    ...changesOf('price', receipt.costed),
    ...changesOf('recount', receipt.recounted),
    ...priceSlices(receipt.prices.map(reversed), withListPrice),
    ...slicesOf(items, (now, { id }, moment): StoredRecord[] => {
      const item = now.items.get(id);
      if (!item || !isLive(item) || !unused(now, item)) return [];
      const updatedAt = justAfter(item.updatedAt);
      return [['inventory', { ...item, updatedAt, deletedAt: instant(moment.now), undone: true }]];
    }),
  ];
  return { slices, kept: items.filter(item => !unused(ledger, item)).length };
}
