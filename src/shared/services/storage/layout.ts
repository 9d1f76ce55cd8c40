import { NEWEST_FORMAT } from '../../ledger/model/formats';
import { isDated, isStoredRecord, lists, undatedLists } from '../../ledger/model/lists';
import type { StoredRecord } from '../../ledger/model/records';
import type { DayKey } from '../../utils/days';
import type { Currency } from '../../utils/money';

export const HEADER_FILE = 'header.jsonl';
export const JOURNAL_FILE = 'journal.jsonl';
/** The files of the lists that belong to no day. */
export const UNDATED_FILES: string[] = undatedLists.map(list => lists[list].file);

export const dayFile = (dayKey: DayKey) => `${dayKey}.jsonl`;
export const isDayFile = (name: string) => /^\d{4}-\d\d-\d\d\.jsonl$/.test(name);

export function fileOf(stored: StoredRecord): string {
  return isDated(stored) ? dayFile(stored[1].dayKey) : lists[stored[0]].file;
}

export interface Header {
  /** The oldest format that can say all that the files have ever held. */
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
