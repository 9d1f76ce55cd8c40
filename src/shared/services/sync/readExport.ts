import { checkExport, type CheckedExport } from '../../ledger/exchange/exportFile';
import { paced, pacer, type Report } from '../pace';
import { ListParser } from './listParser';
import { refuseOversized } from './sizeLimit';
import type { PickedFile } from './transfer.types';

const READ_BYTES = 256 * 1024;

/** Reads and checks a whole file, never holding more than a piece of its text. */
export async function readExport(file: PickedFile, report: Report): Promise<CheckedExport> {
  refuseOversized(file.size);
  const parser = new ListParser();
  const pause = pacer(report);
  for (let position = 0; position < file.size;) {
    await pause(position / file.size / 2);
    const bytes = await file.read(position, Math.min(READ_BYTES, file.size - position));
    if (bytes === '') break;
    parser.feed(bytes);
    position += bytes.length;
  }
  return paced(checkExport(parser.finish()), fraction => report((1 + fraction) / 2));
}
