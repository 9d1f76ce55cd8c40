import max from 'lodash-es/max';
import type { InventoryItem } from '../../model/records';

// Two phones that import one list make the same items, and the merge keeps the newer copy whole.
// So what a list writes is stamped years in the past, where any edit or delete beats it.

export const instantOf = (time: number) => new Date(time).toISOString();
export const justAfter = (time: string) => instantOf(Date.parse(time) + 1);

const MIRRORS = { costed: Date.UTC(2020, 0), uncosted: Date.UTC(2010, 0) };

/**
 * The later an import, the further its stamp lies before a mirror date. So a copy with a cost wins,
 * and then the earlier import, whose count the sales were made from.
 */
function mirrored(time: number, costed: boolean): number {
  const mirror = costed ? MIRRORS.costed : MIRRORS.uncosted;
  return mirror - Math.abs(time - mirror) / 2;
}

export const newItemStamp = (now: number, costed: boolean) => instantOf(mirrored(now, costed));

/** The stamp, or the first that replaces both the card and its price as they are stored. */
export function replacing(stored: InventoryItem | undefined, stamp: string): string {
  const latest = stored && max([stored.updatedAt, stored.pricedAt]);
  return latest && latest >= stamp ? justAfter(latest) : stamp;
}
