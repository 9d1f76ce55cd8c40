import { perObject } from '../../utils/memo';
import { stockOf } from '../costing/stock/stock';
import type { Ledger } from '../model/ledger';
import { lists, type Limited } from '../model/lists';
import { storedVersion } from '../model/lookup';
import { isLive, type InventoryItem, type StoredRecord } from '../model/records';

export type { Limited };

export const freeLimits: Record<Limited, number> = {
  ...lists.orders.free,
  ...lists.deals.free,
  ...lists.inventory.free,
};

/** The Analytics ranges of the free plan, in days up to today. */
export const FREE_ANALYTICS_DAYS = 7;

/** Bought more and Add a cost are stock changes, even where they make a row. */
const takesSlot = (item: InventoryItem) =>
  item.restockOf === undefined && item.splitFrom === undefined;

const itemSlots = perObject(
  (ledger: Ledger) =>
    ledger.items.values().filter(item => takesSlot(item) && stockOf(ledger, item).listed).length,
);

export function usedSlots(ledger: Ledger, what: Limited): number {
  return what === 'item' ? itemSlots(ledger) : ledger.liveCounts[what];
}

export function hasFreeSlots(ledger: Ledger, what: Limited, wanted = 1): boolean {
  return usedSlots(ledger, what) + wanted <= freeLimits[what];
}

function slotOf([list, record]: StoredRecord): Limited | undefined {
  if (!isLive(record)) return undefined;
  if (list === 'orders' || list === 'deals') return record.kind;
  return list === 'inventory' && takesSlot(record) ? 'item' : undefined;
}

/** The free limit that a change would break, and the slots it wants. Edits and deletes want none. */
export function limitBrokenBy(ledger: Ledger, records: readonly StoredRecord[]) {
  const slots = new Map<Limited, number>();
  for (const stored of records) {
    const [what, current] = [slotOf(stored), storedVersion(ledger, stored)];
    if (what && !(current && isLive(current[1]))) slots.set(what, (slots.get(what) ?? 0) + 1);
  }
  return [...slots]
    .map(([what, wanted]) => ({ what, wanted }))
    .find(({ what, wanted }) => !hasFreeSlots(ledger, what, wanted));
}
