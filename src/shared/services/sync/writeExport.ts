import chunk from 'lodash-es/chunk';
import { withStatus } from '../../ledger/costing/stock';
import { allRecords, listNames, type ExportHead } from '../../ledger/exchange/exportFile';
import type { Ledger } from '../../ledger/model/ledger';
import { EXPORT_FORMAT } from '../../ledger/model/schemas';
import { pacer, type Report } from '../pace';
import { asciiJson, lineOf } from '../storage/lines';
import type { Append } from './transfer.types';

const RECORDS_PER_WRITE = 500;

/** Writes the whole ledger, one record to a line, and resolves with the number of records. */
export async function writeExport(
  ledger: Ledger,
  head: ExportHead,
  append: Append,
  report: Report,
): Promise<number> {
  const entries = allRecords(ledger);
  const pause = pacer(report);
  let written = 0;
  await append(asciiJson({ format: EXPORT_FORMAT, ...head }).slice(0, -1));
  for (const name of listNames) {
    await append(`,\n"${name}":[`);
    const members = entries.filter(entry => entry[0] === name);
    let separator = '';
    for (const slice of chunk(members, RECORDS_PER_WRITE)) {
      await pause(written / entries.length);
      const lines = slice.map(([list, record]) =>
        lineOf(list === 'inventory' ? withStatus(ledger, record) : record),
      );
      await append(separator + lines.join(','));
      separator = ',';
      written += slice.length;
    }
    await append('\n]');
  }
  await append('}\n');
  return written;
}
