import chunk from 'lodash-es/chunk';
import { asExported } from '../../ledger/costing/stock/stock';
import type { ExportHead } from '../../ledger/exchange/exportFile';
import { exportFormatOf } from '../../ledger/model/formats';
import type { Ledger } from '../../ledger/model/ledger';
import { tabledLists, lists } from '../../ledger/model/lists';
import { allRecords } from '../../ledger/model/lookup';
import { Refusal } from '../../utils/refusal';
import { pacer, type OnProgress } from '../pace';
import { asciiJson, lineOf } from '../storage/lines';
import { isOver, limits } from './sizeLimit';
import type { Append } from './transfer.types';

const RECORDS_PER_WRITE = 500;

/** Writes the whole ledger, one record to a line, and refuses to write more than can be imported. */
export async function writeExport(
  ledger: Ledger,
  head: ExportHead & { held?: object[] },
  appendToFile: Append,
  onProgress: OnProgress,
): Promise<void> {
  const entries = allRecords(ledger);
  const pause = pacer(onProgress);
  const format = exportFormatOf(entries);
  let written = 0;
  let bytes = 0;
  function append(text: string) {
    bytes += text.length;
    if (!isOver('export', bytes)) return appendToFile(text);
    throw new Refusal(`These records come to over ${limits.export} MB, the most that a file holds`);
  }
  await append(asciiJson({ format, ...head }).slice(0, -1));
  for (const name of tabledLists.filter(list => lists[list].format <= format)) {
    await append(`,\n"${name}":[`);
    const members = entries.filter(entry => entry[0] === name);
    let separator = '';
    for (const slice of chunk(members, RECORDS_PER_WRITE)) {
      await pause(written / entries.length);
      const lines = slice.map(([list, record]) =>
        lineOf(list === 'inventory' ? asExported(ledger, record) : record),
      );
      await append(separator + lines.join(','));
      separator = ',';
      written += slice.length;
    }
    await append('\n]');
  }
  await append('}\n');
}
