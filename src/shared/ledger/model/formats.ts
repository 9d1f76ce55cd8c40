import { formatOfValue } from './describe';
import { lists } from './lists';
import type { StoredRecord } from './records';

/** The newest format that this version reads. */
export const NEWEST_FORMAT = 3;

/** The oldest format that can say all that a record says. */
function formatOf([list, record]: StoredRecord): number {
  const { format, schema } = lists[list];
  return Math.max(format, formatOfValue(schema.about, record));
}

/** The spec's format while nothing is lost in it, and otherwise the newest. */
export function exportFormatOf(records: readonly StoredRecord[]): number {
  return records.some(stored => formatOf(stored) > 1) ? NEWEST_FORMAT : 1;
}
