import { sameJson } from '../../utils/json';
import { compareText } from '../../utils/text';
import { typedPartOf } from '../model/describe';
import type { Ledger } from '../model/ledger';
import { typedCardsOf } from '../model/lines';
import { lists } from '../model/lists';
import { noPrice } from '../model/prices';
import { isLive, type StoredRecord } from '../model/records';
import { savedCostOf } from './lineCosts';
import { fixedWhenStocked } from './spread';

/** Fields go in order of name, and a flag that is off is the same as none. */
function tidied(_: string, value: unknown) {
  if (value === false) return undefined;
  return typeof value === 'object' && value && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => compareText(a, b)))
    : value;
}

/** What was typed, that a record keeps in a cache for as long as the two are the same. */
function typedInCaches(ledger: Ledger, [list, record]: StoredRecord) {
  if (list === 'inventory') return record.dealId && fixedWhenStocked(record);
  if (list !== 'orders' && list !== 'deals') return undefined;
  const saved = record.lines?.map(
    line => !ledger.items.get(line.itemId)?.dealId && savedCostOf(line),
  );
  return [saved, list === 'deals' && typedCardsOf(record)];
}

/** A record less its caches and its day, which may differ between devices for one version. */
function typedFacts(ledger: Ledger, stored: StoredRecord): string {
  const [list, record] = stored;
  const facts = { ...record, dayKey: undefined, ...(list === 'inventory' && noPrice) };
  // Once it is deleted, only an item is worked out again.
  const frozen = !isLive(record) && list !== 'inventory';
  const typedPart = frozen ? facts : typedPartOf(lists[list].schema.about, facts);
  return JSON.stringify([typedPart, typedInCaches(ledger, stored)], tidied);
}

/** Whether a version replaces the held one. Of two with one stamp, every device picks the same. */
export function supersedes(ledger: Ledger, incoming: StoredRecord, current: StoredRecord): boolean {
  const [theirs, ours] = [incoming[1], current[1]];
  // Times are stored in UTC, so they compare as text.
  if (theirs.updatedAt !== ours.updatedAt) return theirs.updatedAt > ours.updatedAt;
  if (sameJson(theirs, ours)) return false;
  return typedFacts(ledger, incoming) > typedFacts(ledger, current);
}

/** Whether saving a record would change anything but its stamps. */
export function changesAnything(ledger: Ledger, now: StoredRecord, was: StoredRecord): boolean {
  const [saved, stored] = [now[1], was[1]];
  if (isLive(saved) !== isLive(stored)) return true;
  // The mark is otherwise worked out, but only the seller can take an imported one off.
  if ('status' in saved && 'status' in stored && saved.status !== stored.status) return true;
  const { createdAt, updatedAt, deletedAt, deviceId } = stored;
  const unstamped = [now[0], { ...saved, createdAt, updatedAt, deletedAt, deviceId }];
  return typedFacts(ledger, unstamped as StoredRecord) !== typedFacts(ledger, was);
}
