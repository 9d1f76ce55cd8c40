import { methods, type StoredRecord, type Method } from '../../ledger/model/records';
import type { DayKey } from '../../utils/days';
import type { Currency } from '../../utils/money';

export const STORE_FORMAT = 1;

export const HEADER_FILE = 'header.jsonl';
export const JOURNAL_FILE = 'journal.jsonl';
export const INVENTORY_FILE = 'inventory.jsonl';

export const dayFile = (dayKey: DayKey) => `${dayKey}.jsonl`;
export const isDayFile = (name: string) => /^\d{4}-\d\d-\d\d\.jsonl$/.test(name);

export function fileOf(entry: StoredRecord): string {
  return entry[0] === 'inventory' ? INVENTORY_FILE : dayFile(entry[1].dayKey);
}

export interface Header {
  format: number;
  currency: Currency;
}

/** Of a newer format, only the number can be checked. */
export function isHeader(value: unknown): value is Header {
  const { format = 0, currency } = (value ?? {}) as Partial<Header>;
  if (format > STORE_FORMAT) return true;
  return format === STORE_FORMAT && isText(currency?.code) && isWhole(currency?.digits);
}

type Fields = Record<string, unknown>;

const isWhole = Number.isSafeInteger;
const isText = (value: unknown) => typeof value === 'string';
const isInstant = (value: unknown) => isText(value) && !isNaN(Date.parse(value));
const isTexts = (value: unknown) => Array.isArray(value) && value.every(isText);
const isMethod = (value: unknown) => methods.includes(value as Method);
const isLine = (line: Fields | null) =>
  isText(line?.itemId) && isText(line?.name) && isWhole(line?.units) && isWhole(line?.costCents);

const isTransaction = (record: Fields) =>
  isText(record.dayKey) &&
  isWhole(record.cardCount) &&
  isTexts(record.cardNames) &&
  isText(record.notes) &&
  isWhole(record.otherCostCents ?? 0) &&
  (record.lines === undefined || (Array.isArray(record.lines) && record.lines.every(isLine)));

/** By list: whether a record has the fields without which it would break a total or a screen. */
const essentials = new Map<unknown, (record: Fields) => boolean>(
  Object.entries({
    orders: (order: Fields) =>
      order.kind === 'sale' &&
      isTransaction(order) &&
      isMethod(order.method) &&
      isWhole(order.totalCents) &&
      isWhole(order.costBasisCents) &&
      isTexts(order.inventoryItemIds),
    deals: (deal: Fields) =>
      (deal.kind === 'buyin' || deal.kind === 'tradein') &&
      isTransaction(deal) &&
      isMethod(deal.method ?? 'cash') &&
      isWhole(deal.paidCents) &&
      isWhole(deal.tradeDiffCents),
    inventory: (item: Fields) =>
      isTexts([item.name, item.acquiredAt]) &&
      [item.buyCents, item.sellCents, item.quantity, item.lotCents ?? 0].every(isWhole),
    photos: (photo: Fields) => isTexts([photo.dayKey, photo.ownerId, photo.fileName]),
    dailyCosts: (cost: Fields) => isTexts([cost.dayKey, cost.label]) && isWhole(cost.amountCents),
  }),
);

export function isStoredRecord(value: unknown): value is StoredRecord {
  if (!Array.isArray(value)) return false;
  const record: Fields = value[1] ?? {};
  return (
    isText(record.id) &&
    isInstant(record.createdAt) &&
    (record.updatedAt === record.createdAt || isInstant(record.updatedAt)) &&
    record.deletedAt !== undefined &&
    essentials.get(value[0])?.(record) === true
  );
}

export function isChange(value: unknown): value is StoredRecord[] {
  return Array.isArray(value) && value.every(isStoredRecord);
}
