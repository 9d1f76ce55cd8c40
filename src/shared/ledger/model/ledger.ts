import type { DayKey } from '../../utils/days';
import { Table } from '../../utils/table';
import {
  isLive,
  type DailyCost,
  type Deal,
  type StoredRecord,
  type InventoryItem,
  type Kind,
  type Photo,
  type Transaction,
} from './records';

/** One day's records by id, deleted ones included. */
export interface Day {
  dayKey: DayKey;
  transactions: Map<string, Transaction>;
  costs: Map<string, DailyCost>;
  photos: Map<string, Photo>;
}

/** Every record, with the indexes that keep a change independent of how many there are. */
export interface Ledger {
  days: Table<Day>;
  /** Oldest first. */
  dayKeys: readonly DayKey[];
  items: Table<InventoryItem>;
  deals: Table<Deal>;
  /** By item id: the live sales and trades that took units of it. */
  takers: Table<Transaction[]>;
  /** By deal id: the items added from it, deleted ones included. */
  dealItems: Table<InventoryItem[]>;
  /** By owner id: its live photos. */
  ownerPhotos: Table<Photo[]>;
  liveCounts: Record<Kind, number>;
}

export const emptyLedger: Ledger = {
  days: new Table(),
  dayKeys: [],
  items: new Table(),
  deals: new Table(),
  takers: new Table(),
  dealItems: new Table(),
  ownerPhotos: new Table(),
  liveCounts: { sale: 0, buyin: 0, tradein: 0 },
};

const copyList = <T>(list: T[] | undefined) => (list ? list.slice() : []);

function drop<T>(list: T[], value: T): void {
  const at = list.indexOf(value);
  if (at >= 0) list.splice(at, 1);
}

function linkedIds(record: Transaction): Iterable<string> {
  const ids =
    record.lines?.map(line => line.itemId) ??
    (record.kind === 'sale' ? record.inventoryItemIds : []);
  return ids.length > 1 ? new Set(ids) : ids;
}

/** The ledger with these records put in, each replacing any earlier version of itself. */
export function withRecords(ledger: Ledger, entries: readonly StoredRecord[]): Ledger {
  const days = ledger.days.edit();
  const items = ledger.items.edit();
  const deals = ledger.deals.edit();
  const takers = ledger.takers.edit();
  const dealItems = ledger.dealItems.edit();
  const ownerPhotos = ledger.ownerPhotos.edit();
  const liveCounts = { ...ledger.liveCounts };
  const newDays: DayKey[] = [];
  let lastDay: Day | undefined;

  function dayOf(dayKey: DayKey): Day {
    if (lastDay?.dayKey === dayKey) return lastDay;
    lastDay = days.own(dayKey, day => {
      if (!day) newDays.push(dayKey);
      return {
        dayKey,
        transactions: new Map(day?.transactions),
        costs: new Map(day?.costs),
        photos: new Map(day?.photos),
      };
    });
    return lastDay;
  }

  function putTransaction(record: Transaction) {
    const { transactions } = dayOf(record.dayKey);
    const old = transactions.get(record.id);
    transactions.set(record.id, record);
    if (record.kind !== 'sale') deals.set(record.id, record);
    if (old && isLive(old)) {
      liveCounts[old.kind] -= 1;
      for (const itemId of linkedIds(old)) drop(takers.own(itemId, copyList), old);
    }
    if (isLive(record)) {
      liveCounts[record.kind] += 1;
      for (const itemId of linkedIds(record)) takers.own(itemId, copyList).push(record);
    }
  }

  function putItem(item: InventoryItem) {
    const old = items.get(item.id);
    items.set(item.id, item);
    if (old?.dealId) drop(dealItems.own(old.dealId, copyList), old);
    if (item.dealId) dealItems.own(item.dealId, copyList).push(item);
  }

  function putPhoto(photo: Photo) {
    const { photos } = dayOf(photo.dayKey);
    const old = photos.get(photo.id);
    photos.set(photo.id, photo);
    if (old) drop(ownerPhotos.own(old.ownerId, copyList), old);
    if (isLive(photo)) ownerPhotos.own(photo.ownerId, copyList).push(photo);
  }

  for (const entry of entries) {
    if (entry[0] === 'inventory') putItem(entry[1]);
    else if (entry[0] === 'photos') putPhoto(entry[1]);
    else if (entry[0] === 'dailyCosts') dayOf(entry[1].dayKey).costs.set(entry[1].id, entry[1]);
    else putTransaction(entry[1]);
  }

  return {
    days: days.done(),
    dayKeys: newDays.length > 0 ? [...newDays, ...ledger.dayKeys].sort() : ledger.dayKeys,
    items: items.done(),
    deals: deals.done(),
    takers: takers.done(),
    dealItems: dealItems.done(),
    ownerPhotos: ownerPhotos.done(),
    liveCounts,
  };
}
