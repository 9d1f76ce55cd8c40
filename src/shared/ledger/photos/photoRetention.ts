import once from 'lodash-es/once';
import type { Ledger } from '../model/ledger';
import { linkedLinesOf } from '../model/lines';
import type { InventoryItem, Photo, Stamped } from '../model/records';
import { fileNameOf, isShown, ownerOf } from './photos';

const KEEP_MS = 30 * 86_400_000;

/** Never, for a live record. A slow clock does not put a deletion before the record's last stamp. */
const deletedAt = (record?: Stamped) =>
  Math.max(Date.parse(record?.deletedAt ?? ''), Date.parse(record?.updatedAt ?? '')) || Infinity;

/** By item id: when the last deleted sale or trade that held it was deleted. */
function releaseTimes(ledger: Ledger): Map<string, number> {
  const times = new Map<string, number>();
  for (const day of ledger.days.values()) {
    day.transactions.forEach(record => {
      if (record.deletedAt === null) return;
      for (const { itemId } of linkedLinesOf(ledger, record)) {
        times.set(itemId, Math.max(times.get(itemId) ?? 0, deletedAt(record)));
      }
    });
  }
  return times;
}

/** By file name: when its photo, or that photo's record, was deleted. Never, while one is live. */
function hiddenTimes(ledger: Ledger): Map<string, number> {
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

  const times = new Map<string, number>();
  for (const day of ledger.days.values()) {
    day.photos.forEach(photo => {
      // An import can change a row's `fileName`, which must not cost it its own file.
      for (const name of [photo.fileName, fileNameOf(photo.id)]) {
        times.set(name, Math.max(times.get(name) ?? -Infinity, hiddenAt(photo)));
      }
    });
  }
  return times;
}

/** By file name: when a picture was first found with no row. */
type Strays = Record<string, number>;

/**
 * Which files have had their 30 days. They count from a deletion or, for a picture that no row
 * names, from when it was first found so: a restore may still bring its row.
 */
export function sortOutFiles(ledger: Ledger, names: string[], known: Strays, now: number) {
  const hidden = hiddenTimes(ledger);
  const strays: Strays = {};
  const expired = names.filter(name => {
    const since = hidden.get(name) ?? (strays[name] = known[name] ?? now);
    return now - since >= KEEP_MS;
  });
  return { expired, strays };
}
