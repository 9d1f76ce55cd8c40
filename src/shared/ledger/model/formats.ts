import { formatOfValue } from './describe';
import { lists } from './lists';
import type { StoredRecord } from './records';

/** The newest format that this version reads. */
export const NEWEST_FORMAT = 2;

/** The oldest format that can say all that a record says. */
function formatOf([list, record]: StoredRecord): number {
  const { format, schema } = lists[list];
  return Math.max(format, formatOfValue(schema.about, record));
}

export function formatOfAll(records: readonly StoredRecord[]): number {
  return records.reduce((format, stored) => Math.max(format, formatOf(stored)), 1);
}
