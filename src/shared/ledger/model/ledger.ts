import type { DayKey } from '../../utils/dates/days';
import { Table } from '../../utils/table';
import type { ItemEvents } from './itemEvents';
import type { DatedList, StoredIn, TableOf, UndatedList } from './lists';
import type { Deal, InventoryItem, Kind, Photo, Refund } from './records';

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
  settings: new Table(),
  deals: new Table(),
  itemEvents: new Table(),
  dealItems: new Table(),
  orderRefunds: new Table(),
  ownerPhotos: new Table(),
  liveCounts: { sale: 0, buyin: 0, tradein: 0 },
};

/** What a change of currency leaves. A deleted record goes too, or its amounts could come back. */
export const startedAfresh = ({ settings }: Ledger): Ledger => ({ ...emptyLedger, settings });
