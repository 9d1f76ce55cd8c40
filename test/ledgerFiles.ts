import groupBy from 'lodash-es/groupBy';
import mapValues from 'lodash-es/mapValues';
import { NEWEST_FORMAT } from '../src/shared/ledger/model/formats';
import type { StoredRecord } from '../src/shared/ledger/model/records';
import { fileOf, HEADER_FILE } from '../src/shared/services/storage/layout';
import { lineOf } from '../src/shared/services/storage/lines';

/** The files that a shop in dollars keeps these records in, by name. */
export function ledgerFiles(
  entries: StoredRecord[],
  format: number = NEWEST_FORMAT,
): Record<string, string> {
  const header = { format, currency: { code: 'USD', digits: 2 } };
  return {
    [HEADER_FILE]: lineOf(header),
    ...mapValues(groupBy(entries, fileOf), filed => filed.map(lineOf).join('')),
  };
}
