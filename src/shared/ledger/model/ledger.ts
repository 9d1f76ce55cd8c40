import type { DayKey } from '../../utils/days';
import { Table, type TableEdit } from '../../utils/table';
import {
  datedLists,
  isDated,
  lists,
  type DatedList,
  type DatedRecord,
  type HeldIn,
  type HomeOf,
  type UndatedList,
} from './lists';
import {
  isLive,
  type Deal,
  type InventoryItem,
  type Kind,
  type Photo,
  type Refund,
  type Stamped,
  type StoredRecord,
} from './records';
import { TrailsEdit, type Trail } from './trails';

/** One day's records by id, deleted ones included. */
export type Day = { dayKey: DayKey } & {
  [Home in HomeOf<DatedList>]: ReadonlyMap<string, HeldIn<Home>>;
};

type Undated = { [Home in HomeOf<UndatedList>]: Table<HeldIn<Home>> };

/** Every record, with the indexes that keep a change independent of how many there are. */
export interface Ledger extends Undated {
  days: Table<Day>;
  /** Oldest first. */
  dayKeys: readonly DayKey[];
  deals: Table<Deal>;
  /** By item id: the live records that move its units or its cost. */
  trails: Table<Trail | null>;
  /** By deal id: the items added from it, deleted ones included. */
  dealItems: Table<InventoryItem[]>;
  /** By order id: its live refunds. */
  orderRefunds: Table<Refund[]>;
  /** By owner id: its live photos. */
  ownerPhotos: Table<Photo[]>;
  liveCounts: Record<Kind, number>;
}

export const emptyLedger: Ledger = {
  days: new Table(),
  dayKeys: [],
  items: new Table(),
  shows: new Table(),
  deals: new Table(),
  trails: new Table(),
  dealItems: new Table(),
  orderRefunds: new Table(),
  ownerPhotos: new Table(),
  liveCounts: { sale: 0, buyin: 0, tradein: 0 },
};

const emptyDay = Object.fromEntries(datedLists.map(list => [lists[list].home, new Map()]));

const copyList = <T>(list: T[] | undefined) => (list ? list.slice() : []);

/** Moves a record from the group of its old version to its own. No key means no group. */
function regroup<T>(
  groups: TableEdit<T[]>,
  [old, record]: [T | undefined, T],
  keyOf: (member: T) => string | false | undefined,
): void {
  const [from, to] = [old && keyOf(old), keyOf(record)];
  if (old && from) {
    const group = groups.own(from, copyList);
    group.splice(group.indexOf(old), 1);
  }
  if (to) groups.own(to, copyList).push(record);
}

/** The ledger with these records put in. Each replaces its held version, unless that is newer. */
export function withRecords(ledger: Ledger, records: readonly StoredRecord[]): Ledger {
  const days = ledger.days.edit();
  const undated = { items: ledger.items.edit(), shows: ledger.shows.edit() };
  const deals = ledger.deals.edit();
  const trails = new TrailsEdit(ledger.trails);
  const dealItems = ledger.dealItems.edit();
  const orderRefunds = ledger.orderRefunds.edit();
  const ownerPhotos = ledger.ownerPhotos.edit();
  const liveCounts = { ...ledger.liveCounts };
  const newDays: DayKey[] = [];
  const copies = new Set<unknown>();
  let day: Day | undefined;

  function homeOnDay([list, { dayKey }]: DatedRecord): Map<string, Stamped> {
    if (day?.dayKey !== dayKey) {
      day = days.own(dayKey, held => {
        if (!held) newDays.push(dayKey);
        return { ...(held ?? emptyDay), dayKey } as Day;
      });
    }
    const { home } = lists[list];
    if (!copies.has(day[home])) {
      Object.assign(day, { [home]: new Map<string, Stamped>(day[home]) });
      copies.add(day[home]);
    }
    return day[home] as Map<string, HeldIn<typeof home>>;
  }

  function index([list, record]: StoredRecord, held: Stamped | undefined) {
    const versions = <T>(now: T): [T | undefined, T] => [held as T | undefined, now];
    if (list === 'orders' || list === 'deals') {
      const [old] = versions(record);
      if (old && isLive(old)) liveCounts[old.kind] -= 1;
      if (isLive(record)) liveCounts[record.kind] += 1;
      if (list === 'deals') deals.set(record.id, record);
      trails.replace(old, record);
    } else if (list === 'refunds') {
      regroup(orderRefunds, versions(record), refund => isLive(refund) && refund.orderId);
      trails.replace(...versions(record));
    } else if (list === 'stockChanges') {
      trails.replace(...versions(record));
    } else if (list === 'inventory') {
      regroup(dealItems, versions(record), item => item.dealId);
    } else if (list === 'photos') {
      regroup(ownerPhotos, versions(record), photo => isLive(photo) && photo.ownerId);
    }
  }

  for (const stored of records) {
    const record = stored[1];
    const home: Pick<TableEdit<Stamped>, 'get' | 'set'> = isDated(stored)
      ? homeOnDay(stored)
      : undated[lists[stored[0]].home];
    const held = home.get(record.id);
    // Times are stored in UTC, so they compare as text.
    if (held && (held === record || held.updatedAt > record.updatedAt)) continue;
    home.set(record.id, record);
    index(stored, held);
  }

  return {
    days: days.done(),
    dayKeys: newDays.length > 0 ? [...newDays, ...ledger.dayKeys].sort() : ledger.dayKeys,
    items: undated.items.done(),
    shows: undated.shows.done(),
    deals: deals.done(),
    trails: trails.done(),
    dealItems: dealItems.done(),
    orderRefunds: orderRefunds.done(),
    ownerPhotos: ownerPhotos.done(),
    liveCounts,
  };
}
