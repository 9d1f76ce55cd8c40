import type { DayKey } from '../../utils/days';

export const methods = ['cash', 'venmo', 'zelle', 'paypal'] as const;
export type Method = (typeof methods)[number];
export const methodLabels: Record<Method, string> = {
  cash: 'Cash',
  venmo: 'Venmo',
  zelle: 'Zelle',
  paypal: 'PayPal',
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

export interface Stamped {
  id: string;
  createdAt: string;
  updatedAt: string;
  deletedAt: string | null;
  deviceId: string;
}

/** Units of one item that a sale or trade took, at the cost they had then. */
export interface Line {
  itemId: string;
  name: string;
  units: number;
  costCents: number;
  costUnknown?: boolean;
}

interface TransactionFields extends Stamped {
  cardCount: number;
  cardNames: string[];
  notes: string;
  dayKey: DayKey;
  lines?: Line[];
  /** The cost of cards that were not in inventory. Zero is a known cost. */
  otherCostCents?: number;
  /** Entered on a later day than `dayKey`. */
  addedLater?: boolean;
}

export interface Order extends TransactionFields {
  kind: 'sale';
  totalCents: number;
  method: Method;
  inventoryItemIds: string[];
  costBasisCents: number;
}

export interface Deal extends TransactionFields {
  kind: 'buyin' | 'tradein';
  paidCents: number;
  /** Positive when the seller received money. */
  tradeDiffCents: number;
  method?: Method;
}

/** A sale, buy-in or trade-in. */
export type Transaction = Order | Deal;

/** Where a transaction is found. */
export interface TransactionRef {
  id: string;
  dayKey: DayKey;
}

export interface InventoryItem extends Stamped {
  name: string;
  setName: string | null;
  condition: Condition;
  buyCents: number;
  sellCents: number;
  /** The number acquired. Units left are worked out by `stockOf`. */
  quantity: number;
  acquiredAt: DayKey;
  /** Stored as `sold` only for an imported item whose sale this ledger does not have. */
  status: 'in_stock' | 'sold';
  soldOrderId: string | null;
  notes: string;
  dealId?: string;
  /** Shared by the items that were added from a deal in one go. */
  batchId?: string;
  /** The exact cost of all the units of an item from a deal. */
  lotCents?: number;
  /** Its weight when the deal's cost is spread. Absent where the seller fixed the cost. */
  lotWeight?: number;
  costUnknown?: boolean;
}

export interface Photo extends Stamped {
  ownerType: 'order' | 'deal' | 'inventory';
  ownerId: string;
  fileName: string;
  width: number;
  height: number;
  dayKey: DayKey;
}

export interface DailyCost extends Stamped {
  dayKey: DayKey;
  label: string;
  amountCents: number;
}

/** A whole record under the name of its list in an export. Every change is a list of these. */
export type StoredRecord =
  | ['orders', Order]
  | ['deals', Deal]
  | ['inventory', InventoryItem]
  | ['photos', Photo]
  | ['dailyCosts', DailyCost];

export function asStored(record: Transaction): StoredRecord {
  return record.kind === 'sale' ? ['orders', record] : ['deals', record];
}

export function isLive(record: Stamped): boolean {
  return record.deletedAt === null;
}

export function methodOf(record: Transaction): Method {
  return record.method ?? 'cash';
}
