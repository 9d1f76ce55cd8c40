import { compareText } from '../../utils/text';
import { savedCostOf } from '../costing/lines';
import { fixedWhenStocked } from '../costing/spread';
import { typedPartOf } from '../model/describe';
import type { Ledger } from '../model/ledger';
import { lists } from '../model/lists';
import { isLive, type StoredRecord } from '../model/records';

type Fields = Record<string, unknown>;

/** Equal as JSON would have them, in any order of fields. */
function sameJson(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (typeof a !== 'object' || typeof b !== 'object' || !a || !b) return false;
  const [first, second] = [a as Fields, b as Fields];
  for (const name in first) if (!sameJson(first[name], second[name])) return false;
  for (const name in second) {
    if (first[name] === undefined && second[name] !== undefined) return false;
  }
  return true;
}

const inOrder = (_: string, value: unknown) =>
  typeof value === 'object' && value && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => compareText(a, b)))
    : value;

/** The typed costs that a record keeps in a cache for as long as the two are the same. */
function typedCosts(ledger: Ledger, [list, record]: StoredRecord) {
  if (list === 'inventory') return record.dealId && fixedWhenStocked(record);
  if (list !== 'orders' && list !== 'deals') return undefined;
  return record.lines?.map(line => !ledger.items.get(line.itemId)?.dealId && savedCostOf(line));
}

/** A record less its caches and its day, which may differ between devices for one version. */
function typedFacts(ledger: Ledger, stored: StoredRecord): string {
  const [list, record] = stored;
  const facts = { ...record, dayKey: undefined };
  // Once it is deleted, only an item is worked out again.
  const frozen = !isLive(record) && list !== 'inventory';
  const typedPart = frozen ? facts : typedPartOf(lists[list].schema.about, facts);
  return JSON.stringify([typedPart, typedCosts(ledger, stored)], inOrder);
}

/** Whether a version replaces the held one. Of two with one stamp, every device picks the same. */
export function supersedes(ledger: Ledger, incoming: StoredRecord, current: StoredRecord): boolean {
  const [theirs, ours] = [incoming[1], current[1]];
  // Times are stored in UTC, so they compare as text.
  if (theirs.updatedAt !== ours.updatedAt) return theirs.updatedAt > ours.updatedAt;
  if (sameJson(theirs, ours)) return false;
  return typedFacts(ledger, incoming) > typedFacts(ledger, current);
}
