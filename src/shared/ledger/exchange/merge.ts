import groupBy from 'lodash-es/groupBy';
import orderBy from 'lodash-es/orderBy';
import partition from 'lodash-es/partition';
import sumBy from 'lodash-es/sumBy';
import { inSlices, type Steps } from '../../utils/steps';
import { oldPurchases, wasFolded } from '../changes/stock/oldPurchases';
import { supersedes } from '../costing/versions';
import { magnitudeOfValue } from '../model/describe';
import type { Ledger } from '../model/ledger';
import { editLedger, withRecords } from '../model/ledgerEdit';
import { isDated, lists } from '../model/lists';
import { allRecords, storedVersion } from '../model/lookup';
import { priceOf } from '../model/prices';
import { asStored, isLive, type InventoryItem, type StoredRecord } from '../model/records';
import { clashesBetween, type Clashes } from './clashes';
import { InvalidExport } from './invalidExport';
import { keptFromUndo, wasSavedSince } from './stockList/undoImport';

/** A total may add several of a record's amounts, and must still be an exact integer. */
const MOST_IN_ALL = Number.MAX_SAFE_INTEGER / 4;

/** Two clocks that are both right can still be a little apart. */
const CLOCK_SLACK_MS = 10 * 60_000;

export interface MergeCounts {
  added: number;
  updated: number;
  skipped: number;
}

/** A record on this device, and the version that takes its place. */
export interface Overwrite {
  was: StoredRecord;
  now: StoredRecord;
}

export interface MergePlan extends MergeCounts, Clashes {
  /** The records to store. */
  changes: StoredRecord[];
  /** Deleted here since the file had them. They stay deleted, unless the seller brings them back. */
  deletedHere: StoredRecord[];
  /** Of those added, how many are already deleted. */
  addedDeleted: number;
  /** Of those updated, how many this deletes. */
  deleting: number;
  /** Those updated, deletions first. */
  overwrites: Overwrite[];
  /** Deleted here, and edited later on the other device. */
  comingBack: StoredRecord[];
  /** Cards that stay though their list's import was undone, as one device has sold or counted them. */
  keptCards: InventoryItem[];
  /** Those added or updated whose stamps are still to come, as a wrong clock makes them. */
  fromTheFuture: StoredRecord[];
  /** The ledger with the file's records in it, for their names. Its costs are not worked out. */
  after: Ledger;
}

const unmarked = (item: InventoryItem): StoredRecord => [
  'inventory',
  { ...item, status: 'in_stock', soldOrderId: null },
];

/** No less than a record can add to any total. */
function magnitudeOf([list, record]: StoredRecord): number {
  const magnitude = magnitudeOfValue(lists[list].schema.about, record);
  // An item's prices are those of one copy.
  if (list !== 'inventory') return magnitude;
  return magnitude + (record.buyCents + record.sellCents) * record.quantity;
}

function refuseSharedId(stored: StoredRecord, other: StoredRecord | undefined): void {
  if (!other || other[0] === stored[0]) return;
  const [first, second] = [other, stored].map(([list]) => lists[list].label.toLowerCase());
  throw new InvalidExport(`Two records (${first} and ${second}) have the id “${stored[1].id}”`);
}

/** A record stays on the day where this device has it. */
function onDayOf(existing: StoredRecord | undefined, stored: StoredRecord): StoredRecord {
  if (!existing || !isDated(existing) || !isDated(stored)) return stored;
  const { dayKey } = existing[1];
  return dayKey === stored[1].dayKey
    ? stored
    : ([stored[0], { ...stored[1], dayKey }] as StoredRecord);
}

/** Each file's records stay together, so that it is appended to few times. */
const inWritingOrder = (changes: StoredRecord[]) =>
  Object.values(
    groupBy(changes, stored => (isDated(stored) ? stored[1].dayKey : stored[0])),
  ).flat();

/** What of a file's record is newer than the version stored. A card and its price count apart. */
export function newerParts(ledger: Ledger, incoming: StoredRecord, stored: StoredRecord) {
  const parts = supersedes(ledger, incoming, stored) ? [incoming] : [];
  if (incoming[0] !== 'inventory' || stored[0] !== 'inventory') return parts;
  const price: StoredRecord = ['prices', priceOf(incoming[1])];
  return supersedes(ledger, price, ['prices', priceOf(stored[1])]) ? [...parts, price] : parts;
}

/** Whether the seller has deleted a record that a file still has. An unpinned card is no loss. */
export const wasDeletedSince = (incoming: StoredRecord, stored: StoredRecord) =>
  isLive(incoming[1]) && !isLive(stored[1]) && stored[0] !== 'shopSettings' && !wasFolded(stored);

/** A card that is pinned again, or a list that is imported again, was meant to. */
const comesBack = ({ was, now }: Overwrite) => wasDeletedSince(now, was) && wasSavedSince(now[1]);

/** Works out what importing these records would do, and changes nothing. */
export function* planMerge(
  ledger: Ledger,
  incoming: readonly StoredRecord[],
  time: number,
): Steps<MergePlan> {
  const existing = new Map<string, StoredRecord>();
  let magnitude = 0;
  yield* inSlices(allRecords(ledger), [0, 0.2], slice => {
    for (const stored of slice) existing.set(stored[1].id, stored);
    magnitude += sumBy(slice, magnitudeOf);
  });

  const newest = new Map<string, StoredRecord>();
  yield* inSlices(incoming, [0.2, 0.4], slice => {
    for (const stored of slice) {
      const twin = newest.get(stored[1].id);
      refuseSharedId(stored, twin ?? existing.get(stored[1].id));
      if (!twin || supersedes(ledger, stored, twin)) newest.set(stored[1].id, stored);
    }
  });

  /** Stock is worked out from the sale that an item names, so a mark is kept only without it. */
  function saleIsHere({ soldOrderId }: InventoryItem): boolean {
    const list = soldOrderId && (existing.get(soldOrderId) ?? newest.get(soldOrderId))?.[0];
    return list === 'orders' || list === 'deals';
  }

  const winners: StoredRecord[] = [];
  const replaced: StoredRecord[] = [];
  const deletedHere: StoredRecord[] = [];
  let [added, addedDeleted] = [0, 0];
  const mostInAll = Math.max(MOST_IN_ALL, magnitude);
  function asStoredHere(stored: StoredRecord, was: StoredRecord | undefined): StoredRecord {
    const [list, record] = stored;
    if (list !== 'inventory') return onDayOf(was, stored);
    const strayId = record.soldOrderId !== null && record.status !== 'sold';
    return strayId || saleIsHere(record) ? unmarked(record) : stored;
  }
  yield* inSlices([...newest.values()], [0.4, 0.6], slice => {
    for (const stored of slice) {
      const was = existing.get(stored[1].id);
      const parts = was ? newerParts(ledger, stored, was) : [stored];
      const loses = parts[0] !== stored;
      if (was && loses && wasDeletedSince(stored, was)) deletedHere.push(was);
      if (parts.length === 0) continue;
      magnitude += magnitudeOf(stored) - (was ? magnitudeOf(was) : 0);
      for (const part of parts) winners.push(asStoredHere(part, was));
      if (was) replaced.push(was);
      else added += 1;
      if (!was && !isLive(stored[1])) addedDeleted += 1;
    }
  });
  if (magnitude > mostInAll) {
    throw new InvalidExport('Its amounts add up to more than the app can count exactly');
  }

  // Dropping the mark of a card whose sale has arrived is no edit, so its stamps stay.
  const marked = ledger.items.values().filter(saleIsHere);
  const changes = [...marked.map(unmarked), ...inWritingOrder(winners)];
  const edit = editLedger(ledger);
  yield* inSlices(changes, [0.6, 0.9], edit.put);
  const merged = edit.done();
  const arrived = winners.flatMap(([list, record]) => (list === 'stockChanges' ? record : []));
  const kept = keptFromUndo(ledger, merged);
  const mended = [...oldPurchases(merged, arrived).map(asStored), ...kept.records];
  const after = withRecords(merged, mended);
  const [deletions, edits] = partition(
    replaced.map(was => ({ was, now: storedVersion(after, was) ?? was })),
    ({ was, now }) => isLive(was[1]) && !isLive(now[1]),
  );
  const latest = new Date(time + CLOCK_SLACK_MS).toISOString();
  return {
    added,
    updated: replaced.length,
    skipped: incoming.length - added - replaced.length,
    deleting: deletions.length,
    addedDeleted,
    deletedHere: orderBy(deletedHere, ([, record]) => record.deletedAt, 'desc'),
    changes: changes.concat(mended),
    overwrites: [...deletions, ...edits],
    after,
    comingBack: edits.filter(comesBack).map(({ now }) => now),
    keptCards: kept.used,
    fromTheFuture: winners.filter(([, record]) => record.updatedAt > latest),
    ...(yield* clashesBetween(ledger, after, id => newest.has(id), [0.9, 1])),
  };
}
