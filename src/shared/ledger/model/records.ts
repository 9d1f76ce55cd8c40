import type { InferOutput } from 'valibot';
import type { DayKey } from '../../utils/dates/days';
import type { ListName, RecordIn } from './lists';
import { stamped } from './schemas/common';
import { linkedLine, payment, theirLine, unlistedLine } from './schemas/trading';

/** The methods that have a chip of their own. */
export const mainMethods = ['cash', 'venmo', 'zelle', 'paypal'] as const;
export const methods = [...mainMethods, 'card', 'cashapp', 'other'] as const;
export type Method = (typeof methods)[number];
export const methodLabels: Record<Method, string> = {
  cash: 'Cash',
  venmo: 'Venmo',
  zelle: 'Zelle',
  paypal: 'PayPal',
  card: 'Card',
  cashapp: 'Cash App',
  other: 'Other',
};

export const conditions = ['NM', 'LP', 'MP', 'HP'] as const;
export type Condition = (typeof conditions)[number];

export const kinds = ['sale', 'buyin', 'tradein'] as const;
export type Kind = (typeof kinds)[number];
export const kindLabels: Record<Kind, string> = {
  sale: 'Sale',
  buyin: 'Buy-in',
  tradein: 'Trade-in',
};

export type Stamped = InferOutput<typeof stamped>;
export type LinkedLine = InferOutput<typeof linkedLine>;
export type UnlistedLine = InferOutput<typeof unlistedLine>;
export type TheirLine = InferOutput<typeof theirLine>;
export type Payment = InferOutput<typeof payment>;
export type Order = RecordIn<'orders'>;
export type Deal = RecordIn<'deals'>;
export type InventoryItem = RecordIn<'inventory'>;
export type StockChange = RecordIn<'stockChanges'>;
export type CardCost = Extract<StockChange, { kind: 'cost' }>;
export type Refund = RecordIn<'refunds'>;
export type Photo = RecordIn<'photos'>;
export type DailyCost = RecordIn<'dailyCosts'>;
export type CashCount = RecordIn<'cashCounts'>;
export type CashMove = RecordIn<'cashMoves'>;
export type Payout = RecordIn<'payouts'>;
export type Show = RecordIn<'shows'>;
export type SellPrice = RecordIn<'prices'>;
export type Estimate = RecordIn<'estimates'>;
export type ShopSetting = RecordIn<'shopSettings'>;

/** A sale, buy-in or trade-in. */
export type Transaction = Order | Deal;

/** Whatever moves an item's units or its cost. */
export type StockEvent = Transaction | Refund | StockChange;

/** Where a record that belongs to a day is found. */
export interface TransactionRef {
  id: string;
  dayKey: DayKey;
}

/** A whole record under the name of its list in an export. Every change is a list of these. */
export type StoredRecord = { [List in ListName]: [List, RecordIn<List>] }[ListName];

export function asStored(record: StockEvent): StoredRecord {
  switch (record.kind) {
    case 'sale':
      return ['orders', record];
    case 'buyin':
    case 'tradein':
      return ['deals', record];
    case 'refund':
      return ['refunds', record];
    case 'bought':
    case 'paid':
    case 'cost':
    case 'lost':
    case 'recount':
    case 'price':
      return ['stockChanges', record];
  }
}

export function isLive(record: Stamped): boolean {
  return record.deletedAt === null;
}

export function isDeal(record: StockEvent): record is Deal {
  return record.kind === 'buyin' || record.kind === 'tradein';
}

export function methodOf(record: Transaction | Refund): Method {
  return record.method ?? 'cash';
}
