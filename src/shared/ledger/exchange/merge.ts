import groupBy from 'lodash-es/groupBy';
import sumBy from 'lodash-es/sumBy';
import { inSlices, type Steps } from '../../utils/steps';
import { itemsOfDeal } from '../changes/items';
import { cashFlowOf } from '../costing/profit';
import { stockOf, type Stock } from '../costing/stock';
import { withRecords, type Ledger } from '../model/ledger';
import { findTransaction } from '../model/lookup';
import {
  isLive,
  type Deal,
  type StoredRecord,
  type InventoryItem,
  type Stamped,
} from '../model/records';
import { allRecords, InvalidExport, recordLabels } from './exportFile';

/** A total may add several of a record's amounts, and must still be an exact integer. */
const MOST_IN_ALL = Number.MAX_SAFE_INTEGER / 4;

export interface MergeCounts {
  added: number;
  updated: number;
  skipped: number;
}

export interface MergePlan extends MergeCounts {
  /** The records to store, in an order that leaves a sane ledger wherever it stops. */
  changes: StoredRecord[];
  /** Sales and trades that will be here, and that an item's stored `sold` mark is waiting for. */
  awaited: Set<string>;
  /** Of those added, how many are already deleted. */
  addedDeleted: number;
  /** Of those updated, how many this deletes. */
  deleting: number;
  /** Items that this leaves more oversold than they were. */
  oversold: Stock[];
  /** Deals that turn out to have been added to inventory on two devices. */
  addedTwice: Deal[];
}

const isNewer = (a: Stamped, b: Stamped) => Date.parse(a.updatedAt) > Date.parse(b.updatedAt);

const unmarked = (item: InventoryItem): StoredRecord => [
  'inventory',
  { ...item, status: 'in_stock', soldOrderId: null },
];

/** No less than a record can add to any total. */
function magnitudeOf([list, record]: StoredRecord): number {
  if (list === 'photos') return 0;
  if (list === 'dailyCosts') return record.amountCents;
  if (list === 'inventory') {
    const perUnit = 1 + record.buyCents + record.sellCents;
    return perUnit * Math.max(1, record.quantity) + (record.lotCents ?? 0);
  }
  return (
    Math.abs(cashFlowOf(record)) +
    (record.kind === 'sale' ? record.costBasisCents : 0) +
    (record.otherCostCents ?? 0) +
    sumBy(record.lines, line => line.costCents + line.units)
  );
}

function refuseSharedId(entry: StoredRecord, other: StoredRecord | undefined): void {
  if (!other || other[0] === entry[0]) return;
  const [first, second] = [other, entry].map(([list]) => recordLabels[list].toLowerCase());
  throw new InvalidExport(`Two records (${first} and ${second}) have the id “${entry[1].id}”`);
}

/** A record stays on the day where this device has it. */
function onDayOf(held: StoredRecord | undefined, entry: StoredRecord): StoredRecord {
  if (!held || held[0] === 'inventory' || entry[0] === 'inventory') return entry;
  const { dayKey } = held[1];
  return dayKey === entry[1].dayKey ? entry : ([entry[0], { ...entry[1], dayKey }] as StoredRecord);
}

/** Sales and deals, then the items that they explain, then photos. Each day's stay together. */
function inWritingOrder(changes: StoredRecord[]): StoredRecord[] {
  const groups = groupBy(changes, ([list, record]) =>
    list === 'inventory' ? '2' : `${list === 'photos' ? 3 : 1} ${record.dayKey}`,
  );
  return Object.keys(groups)
    .sort()
    .flatMap(key => groups[key] ?? []);
}

function conflictsBetween(before: Ledger, after: Ledger) {
  const wasOversold = ({ item }: Stock) => {
    const old = before.items.get(item.id);
    return old ? stockOf(before, old).oversold : 0;
  };
  const twiceIn = (ledger: Ledger, deal: Deal) => itemsOfDeal(ledger, deal).addedTwice;
  return {
    oversold: after.items
      .values()
      .map(item => stockOf(after, item))
      .filter(stock => stock.listed && stock.oversold > 0 && stock.oversold > wasOversold(stock)),
    addedTwice: after.deals
      .values()
      .filter(deal => isLive(deal) && twiceIn(after, deal) && !twiceIn(before, deal)),
  };
}

/** Works out what importing these records would do, and changes nothing. */
export function* planMerge(ledger: Ledger, incoming: readonly StoredRecord[]): Steps<MergePlan> {
  const held = new Map<string, StoredRecord>();
  let magnitude = 0;
  yield* inSlices(allRecords(ledger), [0, 0.2], slice => {
    for (const entry of slice) held.set(entry[1].id, entry);
    magnitude += sumBy(slice, magnitudeOf);
  });

  const newest = new Map<string, StoredRecord>();
  yield* inSlices(incoming, [0.2, 0.4], slice => {
    for (const entry of slice) {
      const twin = newest.get(entry[1].id);
      refuseSharedId(entry, twin ?? held.get(entry[1].id));
      if (!twin || isNewer(entry[1], twin[1])) newest.set(entry[1].id, entry);
    }
  });

  /** Stock is worked out from the sale that an item names, so a mark is kept only without it. */
  function saleIsHere({ soldOrderId }: InventoryItem): boolean {
    const list = soldOrderId && (held.get(soldOrderId) ?? newest.get(soldOrderId))?.[0];
    return list === 'orders' || list === 'deals';
  }

  const counts = { added: 0, updated: 0, addedDeleted: 0, deleting: 0 };
  const winners: StoredRecord[] = [];
  const mostInAll = Math.max(MOST_IN_ALL, magnitude);
  yield* inSlices([...newest.values()], [0.4, 0.6], slice => {
    for (const entry of slice) {
      const [list, record] = entry;
      const mine = held.get(record.id);
      if (mine && !isNewer(record, mine[1])) continue;
      counts[mine ? 'updated' : 'added'] += 1;
      if (!isLive(record) && !mine) counts.addedDeleted += 1;
      if (!isLive(record) && mine && isLive(mine[1])) counts.deleting += 1;
      magnitude += magnitudeOf(entry) - (mine ? magnitudeOf(mine) : 0);
      const derived = list === 'inventory' && (record.status !== 'sold' || saleIsHere(record));
      winners.push(derived ? unmarked(record) : onDayOf(mine, entry));
    }
  });
  if (magnitude > mostInAll) {
    throw new InvalidExport('Its amounts add up to more than the app can count exactly');
  }

  const changes = inWritingOrder(winners);
  let after = ledger;
  yield* inSlices(changes, [0.6, 1], slice => {
    after = withRecords(after, slice);
  });
  const waiting = ledger.items.values().filter(saleIsHere);
  return {
    ...counts,
    skipped: incoming.length - changes.length,
    changes,
    awaited: new Set(waiting.flatMap(item => item.soldOrderId ?? [])),
    ...conflictsBetween(ledger, after),
  };
}

function heldVersion(ledger: Ledger, [list, record]: StoredRecord): Stamped | undefined {
  if (list === 'inventory') return ledger.items.get(record.id);
  if (list === 'orders' || list === 'deals') return findTransaction(ledger, record);
  return ledger.days.get(record.dayKey)?.[list === 'photos' ? 'photos' : 'costs'].get(record.id);
}

/** The planned changes that are still due, since the seller may have edited a record meanwhile. */
export function stillDue(ledger: Ledger, planned: readonly StoredRecord[]) {
  let added = 0;
  const entries = planned.filter(entry => {
    const mine = heldVersion(ledger, entry);
    if (!mine) added += 1;
    return !mine || isNewer(entry[1], mine);
  });
  return { entries, added };
}

/** Drops the `sold` marks whose sales have arrived. It is no edit, so the stamps stay. */
export function clearMarks(ledger: Ledger, { awaited }: MergePlan): StoredRecord[] {
  return ledger.items
    .values()
    .filter(item => item.soldOrderId !== null && awaited.has(item.soldOrderId))
    .map(unmarked);
}
