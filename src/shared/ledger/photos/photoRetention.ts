import once from 'lodash-es/once';
import { linesOf } from '../costing/stock';
import type { Ledger } from '../model/ledger';
import type { InventoryItem, Photo, Stamped } from '../model/records';
import { fileNameOf, isShown, ownerOf } from './photos';

const KEEP_MS = 30 * 86_400_000;

/** Never, for a record that is live or whose date cannot be read. */
const deletedAt = (record?: Stamped) => Date.parse(record?.deletedAt ?? '') || Infinity;

/** By item id: when the last deleted sale or trade that held it was deleted. */
function releaseTimes(ledger: Ledger): Map<string, number> {
  const times = new Map<string, number>();
  for (const day of ledger.days.values()) {
    day.transactions.forEach(record => {
      if (record.deletedAt === null) return;
      for (const { itemId } of linesOf(ledger, record)) {
        times.set(itemId, Math.max(times.get(itemId) ?? 0, deletedAt(record)));
      }
    });
  }
  return times;
}

/**
 * The files that must stay: those of live photos, and of photos that were deleted, or whose record
 * was, less than 30 days ago. Only the whole ledger can tell.
 */
export function filesToKeep(ledger: Ledger, now: number): Set<string> {
  const released = once(() => releaseTimes(ledger));

  /** An item of a deleted deal leaves inventory once no sale holds it either. */
  function unlistedAt(item: InventoryItem): number {
    const deal = ledger.deals.get(item.dealId ?? '');
    return Math.max(deletedAt(deal), released().get(item.id) ?? 0);
  }

  function hiddenAt(photo: Photo): number {
    const owner = ownerOf(ledger, photo);
    if (photo.deletedAt !== null || !owner || isShown(ledger, owner)) return deletedAt(photo);
    return 'kind' in owner || owner.deletedAt !== null ? deletedAt(owner) : unlistedAt(owner);
  }

  const names = new Set<string>();
  for (const day of ledger.days.values()) {
    day.photos.forEach(photo => {
      // An import can change a row's `fileName`, which must not cost it its own file.
      if (now - hiddenAt(photo) < KEEP_MS) names.add(photo.fileName).add(fileNameOf(photo.id));
    });
  }
  return names;
}
