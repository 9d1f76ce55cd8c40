import type { Ledger } from '../model/ledger';
import { findTransaction } from '../model/lookup';
import { isLive, type StoredRecord, type Kind } from '../model/records';
import { countItems } from '../reports/inventory';

/** What the free plan counts. */
export type Limited = Kind | 'item';

export const freeLimits: Record<Limited, number> = { sale: 3, item: 5, buyin: 3, tradein: 3 };

/** The Analytics ranges of the free plan, in days up to today. */
export const FREE_ANALYTICS_DAYS = 7;

export function usedSlots(ledger: Ledger, what: Limited): number {
  return what === 'item' ? countItems(ledger) : ledger.liveCounts[what];
}

export function hasFreeSlots(ledger: Ledger, what: Limited, wanted = 1): boolean {
  return usedSlots(ledger, what) + wanted <= freeLimits[what];
}

function slotTakenBy(ledger: Ledger, [list, record]: StoredRecord): Limited | undefined {
  if (!isLive(record)) return undefined;
  if (list === 'photos' || list === 'dailyCosts') return undefined;
  const before =
    list === 'inventory' ? ledger.items.get(record.id) : findTransaction(ledger, record);
  if (before && isLive(before)) return undefined;
  return list === 'inventory' ? 'item' : record.kind;
}

/** The free limit that a change would break. Edits and deletes break none. */
export function limitBrokenBy(
  ledger: Ledger,
  entries: readonly StoredRecord[],
): Limited | undefined {
  const slots = entries.flatMap(entry => slotTakenBy(ledger, entry) ?? []);
  return slots.find(
    what => !hasFreeSlots(ledger, what, slots.filter(slot => slot === what).length),
  );
}
