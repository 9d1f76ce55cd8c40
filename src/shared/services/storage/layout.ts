import { NEWEST_FORMAT } from '../../ledger/model/formats';
import type { Ledger } from '../../ledger/model/ledger';
import { isDated, isStoredRecord, lists, undatedLists } from '../../ledger/model/lists';
import { recordsOn, undatedRecords } from '../../ledger/model/lookup';
import type { StoredRecord } from '../../ledger/model/records';
import type { DayKey } from '../../utils/dates/days';
import type { Currency } from '../../utils/money';

export const HEADER_FILE = 'header.jsonl';
export const JOURNAL_FILE = 'journal.jsonl';
export const BATCH_FILE = 'batch.jsonl';
export const INVENTORY_FILE = lists.inventory.file;

/** The other lists that belong to no day. They are small, and every launch reads them first. */
export const SMALL_FILES: string[] = undatedLists
  .map(list => lists[list].file)
  .filter(name => name !== INVENTORY_FILE);

export const dayFile = (dayKey: DayKey) => `${dayKey}.jsonl`;
export const isDayFile = (name: string) => /^\d{4}-\d\d-\d\d\.jsonl$/.test(name);

/** The name under which a file's live records are kept when it is compacted for the nth time. */
export const snapshotName = (name: string, nth: number) => name.replace(/jsonl$/, `${nth}.jsonl`);

/** The file that a name belongs to, and which of its snapshots it is, if it is one. */
export function parseName(found: string): { name: string; nth?: number } {
  const [, stem, nth] = /^(.+)\.(\d+)\.jsonl$/.exec(found) ?? [];
  return stem ? { name: `${stem}.jsonl`, nth: Number(nth) } : { name: found };
}

/** The records that belong in the inventory's file or a day's, deleted ones included. */
export function recordsFor(ledger: Ledger, name: string): StoredRecord[] {
  if (name === INVENTORY_FILE) return undatedRecords(ledger, ['inventory']);
  const day = ledger.days.get(name.replace('.jsonl', ''));
  return day ? recordsOn(day) : [];
}

export function fileOf(stored: StoredRecord): string {
  return isDated(stored) ? dayFile(stored[1].dayKey) : lists[stored[0]].file;
}

export interface Header {
  /** The newest format that has written to the files. */
  format: number;
  currency: Currency;
}

/** Of a newer format, only the number can be checked. */
export function isHeader(value: unknown): value is Header {
  const { format = 0, currency } = (value ?? {}) as Partial<Header>;
  if (format > NEWEST_FORMAT) return true;
  return format >= 1 && typeof currency?.code === 'string' && Number.isInteger(currency.digits);
}

export function isChange(value: unknown): value is StoredRecord[] {
  return Array.isArray(value) && value.every(isStoredRecord);
}
