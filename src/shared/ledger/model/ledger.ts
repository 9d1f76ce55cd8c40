import type { DayKey } from '../../utils/days';
import { Table, type TableEdit } from '../../utils/table';
import {
  datedLists,
  isDated,
  lists,
  type DatedList,
  type DatedRecord,
  type StoredIn,
  type TableOf,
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
import { ItemEventsEdit, type ItemEvents } from './itemEvents';

/** One day's records by id, deleted ones included. */
export type Day = { dayKey: DayKey } & {
  [Name in TableOf<DatedList>]: ReadonlyMap<string, StoredIn<Name>>;
};

type Undated = { [Name in TableOf<UndatedList>]: Table<StoredIn<Name>> };

/** Every record, with the indexes that keep a change independent of how many there are. */
export interface Ledger extends Undated {
  days: Table<Day>;
  /** Oldest first. */
  dayKeys: readonly DayKey[];
  deals: Table<Deal>;
  /** By item id: the live records that move its units or its cost. */
  itemEvents: Table<ItemEvents | null>;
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
  itemEvents: new Table(),
  dealItems: new Table(),
  orderRefunds: new Table(),
  ownerPhotos: new Table(),
  liveCounts: { sale: 0, buyin: 0, tradein: 0 },
};

const emptyDay = Object.fromEntries(datedLists.map(list => [lists[list].table, new Map()]));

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
  const itemEvents = new ItemEventsEdit(ledger.itemEvents);
  const dealItems = ledger.dealItems.edit();
  const orderRefunds = ledger.orderRefunds.edit();
  const ownerPhotos = ledger.ownerPhotos.edit();
  const liveCounts = { ...ledger.liveCounts };
  const newDays: DayKey[] = [];
  const copies = new Set<unknown>();
  let day: Day | undefined;

  function tableOnDay([list, { dayKey }]: DatedRecord): Map<string, Stamped> {
    if (day?.dayKey !== dayKey) {
      day = days.own(dayKey, current => {
        if (!current) newDays.push(dayKey);
        return { ...(current ?? emptyDay), dayKey } as Day;
      });
    }
    const { table } = lists[list];
    if (!copies.has(day[table])) {
      Object.assign(day, { [table]: new Map<string, Stamped>(day[table]) });
      copies.add(day[table]);
    }
    return day[table] as Map<string, StoredIn<typeof table>>;
  }

  function index([list, record]: StoredRecord, current: Stamped | undefined) {
    const versions = <T>(now: T): [T | undefined, T] => [current as T | undefined, now];
    if (list === 'orders' || list === 'deals') {
      const [old] = versions(record);
      if (old && isLive(old)) liveCounts[old.kind] -= 1;
      if (isLive(record)) liveCounts[record.kind] += 1;
      if (list === 'deals') deals.set(record.id, record);
      itemEvents.replace(old, record);
    } else if (list === 'refunds') {
      regroup(orderRefunds, versions(record), refund => isLive(refund) && refund.orderId);
      itemEvents.replace(...versions(record));
    } else if (list === 'stockChanges') {
      itemEvents.replace(...versions(record));
    } else if (list === 'inventory') {
      regroup(dealItems, versions(record), item => item.dealId);
    } else if (list === 'photos') {
      regroup(ownerPhotos, versions(record), photo => isLive(photo) && photo.ownerId);
    }
  }

  for (const stored of records) {
    const record = stored[1];
    const table: Pick<TableEdit<Stamped>, 'get' | 'set'> = isDated(stored)
      ? tableOnDay(stored)
      : undated[lists[stored[0]].table];
    const current = table.get(record.id);
    // Times are stored in UTC, so they compare as text.
    if (current && (current === record || current.updatedAt > record.updatedAt)) continue;
    table.set(record.id, record);
    index(stored, current);
  }

  return {
    days: days.done(),
    dayKeys: newDays.length > 0 ? [...newDays, ...ledger.dayKeys].sort() : ledger.dayKeys,
    items: undated.items.done(),
    shows: undated.shows.done(),
    deals: deals.done(),
    itemEvents: itemEvents.done(),
    dealItems: dealItems.done(),
    orderRefunds: orderRefunds.done(),
    ownerPhotos: ownerPhotos.done(),
    liveCounts,
  };
}
