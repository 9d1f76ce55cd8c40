import groupBy from 'lodash-es/groupBy';
import sumBy from 'lodash-es/sumBy';
import { inSlices, type Steps } from '../../utils/steps';
import { magnitudeOfValue } from '../model/describe';
import { withRecords, type Ledger } from '../model/ledger';
import { isDated, lists } from '../model/lists';
import { allRecords, storedVersion } from '../model/lookup';
import { isLive, type InventoryItem, type StoredRecord } from '../model/records';
import { clashesBetween, type Clashes } from './clashes';
import { InvalidExport } from './exportFile';
import { supersedes } from './versions';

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
  /** The records to store, in an order that leaves a sane ledger wherever it stops. */
  changes: StoredRecord[];
  /** Sales and trades that will be here, and that an item's stored `sold` mark is waiting for. */
  awaited: Set<string>;
  /** Of those added, how many are already deleted. */
  addedDeleted: number;
  /** Of those updated, how many this deletes. */
  deleting: number;
  /** Those updated, deletions first. */
  overwrites: Overwrite[];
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

/** Sales and deals, then the items that they explain, then photos. Each day's stay together. */
function inWritingOrder(changes: StoredRecord[]): StoredRecord[] {
  const groups = groupBy(changes, stored =>
    isDated(stored) ? `${stored[0] === 'photos' ? 3 : 1} ${stored[1].dayKey}` : '2',
  );
  return Object.keys(groups)
    .sort()
    .flatMap(key => groups[key] ?? []);
}

/** Works out what importing these records would do, and changes nothing. */
export function* planMerge(
  ledger: Ledger,
  incoming: readonly StoredRecord[],
  now: number,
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
  const deletions: Overwrite[] = [];
  const edits: Overwrite[] = [];
  let addedDeleted = 0;
  const mostInAll = Math.max(MOST_IN_ALL, magnitude);
  yield* inSlices([...newest.values()], [0.4, 0.6], slice => {
    for (const stored of slice) {
      const [list, record] = stored;
      const was = existing.get(record.id);
      if (was && !supersedes(ledger, stored, was)) continue;
      magnitude += magnitudeOf(stored) - (was ? magnitudeOf(was) : 0);
      const strayId =
        list === 'inventory' && record.soldOrderId !== null && record.status !== 'sold';
      const derived = list === 'inventory' && (strayId || saleIsHere(record));
      const winner = derived ? unmarked(record) : onDayOf(was, stored);
      winners.push(winner);
      if (was) (isLive(was[1]) && !isLive(record) ? deletions : edits).push({ was, now: winner });
      else if (!isLive(record)) addedDeleted += 1;
    }
  });
  if (magnitude > mostInAll) {
    throw new InvalidExport('Its amounts add up to more than the app can count exactly');
  }

  const changes = inWritingOrder(winners);
  let after = ledger;
  yield* inSlices(changes, [0.6, 0.9], slice => {
    after = withRecords(after, slice);
  });
  const waiting = ledger.items.values().filter(saleIsHere);
  const overwrites = [...deletions, ...edits];
  const latest = new Date(now + CLOCK_SLACK_MS).toISOString();
  return {
    added: changes.length - overwrites.length,
    updated: overwrites.length,
    skipped: incoming.length - changes.length,
    deleting: deletions.length,
    ...{ addedDeleted, changes, overwrites, after },
    fromTheFuture: changes.filter(([, record]) => record.updatedAt > latest),
    awaited: new Set(waiting.flatMap(item => item.soldOrderId ?? [])),
    ...(yield* clashesBetween(ledger, after, [0.9, 1])),
  };
}

/** The planned changes that are still due, since the seller may have edited a record meanwhile. */
export function stillDue(ledger: Ledger, planned: readonly StoredRecord[]) {
  let added = 0;
  const records = planned.filter(stored => {
    const mine = storedVersion(ledger, stored);
    if (!mine) added += 1;
    return !mine || supersedes(ledger, stored, mine);
  });
  return { records, added };
}

/** Drops the `sold` marks whose sales have arrived. It is no edit, so the stamps stay. */
export function clearMarks(ledger: Ledger, { awaited }: MergePlan): StoredRecord[] {
  return ledger.items
    .values()
    .filter(item => item.soldOrderId !== null && awaited.has(item.soldOrderId))
    .map(unmarked);
}
