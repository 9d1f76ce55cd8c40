import { allOf, changeEach } from '../../changes/bulk';
import { repriced, reversed } from '../../changes/prices';
import { eventsOf } from '../../costing/stockMoves';
import type { Ledger } from '../../model/ledger';
import { isLive, type InventoryItem, type StoredRecord } from '../../model/records';
import { tombstone } from '../../model/stamps';
import { changeId, type ImportReceipt } from './importing';
import { instantOf, justAfter } from './importStamps';

/**
 * Takes an import back, but for its cards that have since been sold or counted. A tombstone is
 * only just newer than its item, so that an edit on another phone outlives it.
 */
export function planUndo(ledger: Ledger, receipt: ImportReceipt) {
  const items = ledger.items.values().filter(item => item.batchId === receipt.id && isLive(item));
  const unused = (now: Ledger, item: InventoryItem) => !now.itemEvents.get(item.id);
  const changesOf = (kind: 'recount' | 'price', itemIds: string[]) =>
    changeEach(itemIds, (now, itemId, moment) => {
      const id = changeId(receipt.id, itemId, kind);
      const made = eventsOf(now, itemId).find(event => event.id === id);
      return made && 'itemId' in made ? [['stockChanges', tombstone(made, moment)]] : [];
    });
  const change = allOf(
    changesOf('price', receipt.costed),
    changesOf('recount', receipt.recounted),
    changeEach(receipt.prices.map(reversed), repriced),
    changeEach(items, (now, { id }, moment): StoredRecord[] => {
      const item = now.items.get(id);
      if (!item || !isLive(item) || !unused(now, item)) return [];
      const updatedAt = justAfter(item.updatedAt);
      return [
        ['inventory', { ...item, updatedAt, deletedAt: instantOf(moment.now), undone: true }],
      ];
    }),
  );
  return { change, kept: items.filter(item => !unused(ledger, item)).length };
}
