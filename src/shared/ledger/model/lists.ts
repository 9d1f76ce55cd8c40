import type { InferOutput } from 'valibot';
import type { Field } from './fields';
import type { Kind, StoredRecord } from './records';
import { cashCount, cashMove, dailyCost, payout, photo, show } from './schemas/day';
import { shopSetting } from './schemas/shopSettings';
import { item, sellPrice, stockChange } from './schemas/stock';
import { deal, estimate, order, refund } from './schemas/trading';

/** What the free plan counts. */
export type Limited = Kind | 'item';

interface Described {
  schema: Field<unknown>;
  label: string;
  /** The first format that has it. */
  format: number;
  /** Where the ledger in memory keeps it, on its day or by itself. Absent for a part of another record. */
  table?: string;
  /** Absent for a list whose records go in the file of their day. */
  file?: string;
  /** How many the free plan holds, of each kind. */
  free?: Partial<Record<Limited, number>>;
}

/** Every list of records, in the order of an export. */
export const lists = {
  orders: {
    schema: order,
    label: 'Order',
    format: 1,
    table: 'transactions',
    free: { sale: 3 },
  },
  deals: {
    schema: deal,
    label: 'Deal',
    format: 1,
    table: 'transactions',
    free: { buyin: 3, tradein: 3 },
  },
  inventory: {
    schema: item,
    label: 'Inventory item',
    format: 1,
    table: 'items',
    file: 'inventory.jsonl',
    free: { item: 5 },
  },
  photos: { schema: photo, label: 'Photo', format: 1, table: 'photos' },
  dailyCosts: { schema: dailyCost, label: 'Daily cost', format: 1, table: 'costs' },
  stockChanges: {
    schema: stockChange,
    label: 'Stock change',
    format: 2,
    table: 'stockChanges',
  },
  refunds: { schema: refund, label: 'Refund', format: 2, table: 'refunds' },
  cashCounts: { schema: cashCount, label: 'Cash count', format: 2, table: 'cashCounts' },
  shows: { schema: show, label: 'Show', format: 2, table: 'shows', file: 'shows.jsonl' },
  estimates: { schema: estimate, label: 'Estimate', format: 3, table: 'estimates' },
  cashMoves: { schema: cashMove, label: 'Cash move', format: 3, table: 'cashMoves' },
  payouts: { schema: payout, label: 'Payout', format: 3, table: 'payouts' },
  shopSettings: {
    schema: shopSetting,
    label: 'Shop setting',
    format: 3,
    table: 'settings',
    file: 'settings.jsonl',
  },
  prices: { schema: sellPrice, label: 'Sell price', format: 1, file: 'inventory.jsonl' },
} as const satisfies Record<string, Described>;

type Lists = typeof lists;
export type ListName = keyof Lists;
export type RecordIn<List extends ListName> = InferOutput<Lists[List]['schema']>;

type ListsWith<Part> = { [List in ListName]: Lists[List] extends Part ? List : never }[ListName];

/** The lists that have a table in the ledger, and a place in an export. */
export type TabledList = ListsWith<{ table: string }>;
export type UndatedList = ListsWith<{ table: string; file: string }>;
export type DatedList = Exclude<TabledList, UndatedList>;

const listNames = Object.keys(lists) as ListName[];
export const tabledLists = listNames.filter(list => 'table' in lists[list]) as TabledList[];
export const datedLists = tabledLists.filter(list => !('file' in lists[list])) as DatedList[];
export const undatedLists = tabledLists.filter(list => 'file' in lists[list]) as UndatedList[];

export type DatedRecord = Extract<StoredRecord, [DatedList, unknown]>;

export function isDated(stored: StoredRecord): stored is DatedRecord {
  return !('file' in lists[stored[0]]);
}

/** The name under which the ledger holds a list. */
export type TableOf<List extends TabledList> = Lists[List]['table'];
/** The records that the ledger holds under a name. */
export type StoredIn<Name> = RecordIn<ListsWith<{ table: Name }>>;

/** Whether a value is a record in just the form that the app stores. */
export function isStoredRecord(value: unknown): value is StoredRecord {
  if (!Array.isArray(value) || !listNames.includes(value[0])) return false;
  return lists[value[0] as ListName].schema.isValid(value[1]);
}
