import type { InventoryItem, Stamped } from '../../model/records';
import { revised, type Moment } from '../../model/stamps';

// Two phones that import one list make the same items, and the merge keeps the newer copy whole.
// So what a list writes is stamped years in the past, where any edit or delete beats it.

export const instant = (time: number) => new Date(time).toISOString();
export const justAfter = (time: string) => instant(Date.parse(time) + 1);

const MIRRORS = { costed: Date.UTC(2020, 0), uncosted: Date.UTC(2010, 0) };

/**
 * The later an import, the further its stamp lies before a mirror date. So a copy with a cost wins,
 * and then the earlier import, whose count the sales were made from.
 */
function mirrored(time: number, costed: boolean): number {
  const mirror = costed ? MIRRORS.costed : MIRRORS.uncosted;
  return mirror - Math.abs(time - mirror) / 2;
}

export const newItemStamp = (now: number, costed: boolean) => instant(mirrored(now, costed));

/** The stamp, or the first that replaces the version held. */
export const replacing = (held: InventoryItem | undefined, stamp: string) =>
  held && held.updatedAt >= stamp ? justAfter(held.updatedAt) : stamp;

/** A list's new price. On an item that no seller has edited, it moves the stamp on by 1 ms a minute. */
export function withListPrice(item: InventoryItem, sellCents: number, moment: Moment) {
  if (item.updatedAt >= item.createdAt) return revised(item, { sellCents }, moment);
  const created = Date.parse(item.createdAt);
  const stamp = instant(mirrored(created, !item.costUnknown) + (moment.now - created) / 60_000);
  const stamps = { updatedAt: replacing(item, stamp), repricedAt: instant(moment.now) };
  return { ...item, sellCents, deviceId: moment.deviceId, ...stamps };
}

/** When this version of a record was made. That is its stamp, unless a list made it. */
export function writtenAt(record: Stamped & { repricedAt?: string }): string {
  const { createdAt, updatedAt, repricedAt = createdAt } = record;
  return updatedAt >= createdAt ? updatedAt : repricedAt;
}
