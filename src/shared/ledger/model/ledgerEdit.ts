import type { DayKey } from '../../utils/dates/days';
import { TableEdit } from '../../utils/table';
import { ItemEventsEdit } from './itemEvents';
import type { Day, Ledger } from './ledger';
import { datedLists, isDated, lists, type DatedRecord, type StoredIn } from './lists';
import { joinedVersions, priceOf, withPrice } from './prices';
import {
  isLive,
  type InventoryItem,
  type Stamped,
  type StoredRecord,
  type Transaction,
} from './records';

const emptyDay = Object.fromEntries(datedLists.map(list => [lists[list].table, new Map()]));

/** A day with no records. */
export const blankDay = (dayKey: DayKey) => ({ ...emptyDay, dayKey }) as Day;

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

/** A run of changes to a ledger, which copies each part once however many records are put in. */
export interface LedgerEdit {
  /** Each record replaces its stored version, unless that is newer. */
  put(records: readonly StoredRecord[]): void;
  /** The changed ledger. Nothing may be put in after this. */
  done(): Ledger;
}

/** `onEdited` hears of each version of a sale or deal that a later one replaces. */
export function editLedger(ledger: Ledger, onEdited?: (earlier: Transaction) => void): LedgerEdit {
  const days = ledger.days.edit();
  const items = ledger.items.edit();
  const undated = { shows: ledger.shows.edit(), settings: ledger.settings.edit() };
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
        return current ? { ...current } : blankDay(dayKey);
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
      if (old && old.updatedAt !== record.updatedAt) onEdited?.(old);
      if (old && isLive(old)) liveCounts[old.kind] -= 1;
      if (isLive(record)) liveCounts[record.kind] += 1;
      if (list === 'deals') deals.set(record.id, record);
      itemEvents.replace(old, record);
    } else if (list === 'refunds') {
      regroup(orderRefunds, versions(record), refund => isLive(refund) && refund.orderId);
      itemEvents.replace(...versions(record));
    } else if (list === 'stockChanges') {
      itemEvents.replace(...versions(record));
    } else if (list === 'photos') {
      regroup(ownerPhotos, versions(record), photo => isLive(photo) && photo.ownerId);
    }
  }

  function replaceItem(current: InventoryItem | undefined, item: InventoryItem) {
    if (item === current) return;
    items.set(item.id, item);
    regroup(dealItems, [current, item], each => each.dealId);
  }

  // Times are stored in UTC, so they compare as text.
  function putOne(stored: StoredRecord) {
    if (stored[0] === 'inventory') {
      const current = items.get(stored[1].id);
      return replaceItem(current, current ? joinedVersions(current, stored[1]) : stored[1]);
    }
    if (stored[0] === 'prices') {
      const item = items.get(stored[1].itemId);
      if (!item || priceOf(item).updatedAt > stored[1].updatedAt) return;
      return replaceItem(item, withPrice(item, stored[1]));
    }
    const record = stored[1];
    const table: Pick<TableEdit<Stamped>, 'get' | 'set'> = isDated(stored)
      ? tableOnDay(stored)
      : undated[lists[stored[0]].table];
    const current = table.get(record.id);
    if (current && (current === record || current.updatedAt > record.updatedAt)) return;
    table.set(record.id, record);
    index(stored, current);
  }

  return {
    put: records => records.forEach(putOne),
    done: () => ({
      days: days.done(),
      dayKeys: newDays.length > 0 ? [...newDays, ...ledger.dayKeys].sort() : ledger.dayKeys,
      items: items.done(),
      shows: undated.shows.done(),
      settings: undated.settings.done(),
      deals: deals.done(),
      itemEvents: itemEvents.done(),
      dealItems: dealItems.done(),
      orderRefunds: orderRefunds.done(),
      ownerPhotos: ownerPhotos.done(),
      liveCounts,
    }),
  };
}

/** The ledger with these records put in. */
export function withRecords(ledger: Ledger, records: readonly StoredRecord[]): Ledger {
  const edit = editLedger(ledger);
  edit.put(records);
  return edit.done();
}
