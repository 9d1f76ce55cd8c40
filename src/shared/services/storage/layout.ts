import type { Currency } from '../../ledger/money';
import type { DayKey, Entry } from '../../ledger/records';

export const STORE_FORMAT = 1;

export const HEADER_FILE = 'header.jsonl';
export const JOURNAL_FILE = 'journal.jsonl';
export const INVENTORY_FILE = 'inventory.jsonl';

export const dayFile = (dayKey: DayKey) => `${dayKey}.jsonl`;
export const isDayFile = (name: string) => /^\d{4}-\d\d-\d\d\.jsonl$/.test(name);

export function fileOf(entry: Entry): string {
  return entry[0] === 'inventory' ? INVENTORY_FILE : dayFile(entry[1].dayKey);
}

export interface Header {
  format: number;
  currency: Currency;
}

export function isHeader(value: unknown): value is Header {
  return typeof (value as Partial<Header> | null | undefined)?.format === 'number';
}

/** The fields without which a stored record would break a total or a list. */
const essentials = new Map<unknown, { numbers: string[]; texts: string[] }>([
  ['orders', { numbers: ['cardCount', 'totalCents', 'costBasisCents'], texts: ['dayKey', 'kind'] }],
  ['deals', { numbers: ['cardCount', 'paidCents', 'tradeDiffCents'], texts: ['dayKey', 'kind'] }],
  ['inventory', { numbers: ['buyCents', 'sellCents', 'quantity'], texts: ['name', 'acquiredAt'] }],
  ['photos', { numbers: [], texts: ['dayKey', 'ownerId', 'fileName'] }],
  ['dailyCosts', { numbers: ['amountCents'], texts: ['dayKey', 'label'] }],
]);

export function isEntry(value: unknown): value is Entry {
  if (!Array.isArray(value)) return false;
  const needs = essentials.get(value[0]);
  const record: Record<string, unknown> | undefined = value[1];
  if (!needs || typeof record?.id !== 'string' || record.deletedAt === undefined) return false;
  return (
    needs.numbers.every(field => Number.isSafeInteger(record[field])) &&
    needs.texts.every(field => typeof record[field] === 'string')
  );
}

export function isChange(value: unknown): value is Entry[] {
  return Array.isArray(value) && value.every(isEntry);
}
