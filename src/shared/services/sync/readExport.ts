import { checkExport, importFilter, type CheckedExport } from '../../ledger/exchange/exportFile';
import type { Ledger } from '../../ledger/model/ledger';
import { paced, pacer, type OnProgress } from '../pace';
import type { ByteStream } from './byteStream';
import { ListParser } from './listParser';

/** The part of the time that goes on the text. */
const READING = 0.8;

/**
 * Reads and checks a whole file. It holds a piece of the text at a time, and of the records only
 * those that `ledger` lacks, so importing a file again takes next to no memory.
 */
export async function readExport(
  stream: ByteStream,
  ledger: Ledger,
  onProgress: OnProgress,
): Promise<CheckedExport> {
  const parser = new ListParser(name => importFilter(ledger, name));
  const pause = pacer(onProgress);
  let position = 0;
  for (let bytes = await stream.next(); bytes !== null; bytes = await stream.next()) {
    await pause((READING * position) / stream.size);
    parser.feed(bytes);
    position += bytes.length;
  }
  return paced(checkExport(parser.finish()), part => onProgress(READING + part * (1 - READING)));
}
