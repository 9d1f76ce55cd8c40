import { stockListOf, type StockList } from '../../ledger/exchange/stockList/reading/stockList';
import { TableReader } from '../../ledger/exchange/stockList/reading/table';
import { Refusal } from '../../utils/refusal';
import { textOfUtf8 } from '../../utils/utf8';
import { pacer, type OnProgress } from '../pace';
import { streamOf } from './byteStream';
import { MEGABYTE } from './sizeLimit';
import type { PickedFile } from './transfer.types';

const MAX_LIST_MB = 64;
const SAVE_AS_CSV = 'Open it in your spreadsheet app and save it as “CSV UTF-8”';

/** Files that sellers choose by mistake, by their first bytes. */
const otherFiles: [RegExp, string][] = [
  [/^(?:PK|\xd0\xcf)[^ -~]/, `This is a workbook or an archive, not a CSV file. ${SAVE_AS_CSV}`],
  [
    /^\W{0,3}\s*\{\s*"/,
    'This is a JSON file, not a list of cards. An export goes in under More, Sync',
  ],
  [/^\W{0,3}\s*\[\s*[{[]/, 'This is a JSON file, not a table of cards. Export the list as CSV'],
  [
    /^\W{0,3}\s*<[?!a-z]|^\{\\rtf/i,
    `This is a web page or a document, not a CSV file. ${SAVE_AS_CSV}`,
  ],
  [/^(?:%PDF|\x89PNG|\xff\xd8)/, 'This is a document or a picture, not a CSV file'],
];

function decoded(bytes: string): string {
  try {
    return textOfUtf8(bytes);
  } catch {
    throw new Refusal(`This file is not UTF-8 text, so its names could be garbled. ${SAVE_AS_CSV}`);
  }
}

/** Where the last whole line ends. A final CR may be half of a line end. */
const endOfLines = (bytes: string) =>
  Math.max(bytes.lastIndexOf('\n'), bytes.lastIndexOf('\r', bytes.length - 2)) + 1;

/** Reads a CSV file a piece at a time, and recognises its columns. */
export async function readStockList(file: PickedFile, onProgress: OnProgress): Promise<StockList> {
  if (file.size > MAX_LIST_MB * MEGABYTE) {
    throw new Refusal(`This file is over ${MAX_LIST_MB} MB. Split it, and import each part`);
  }
  const reader = new TableReader();
  const pause = pacer(onProgress);
  let rest = '';
  let position = 0;
  const stream = streamOf(file);
  for (let piece = await stream.next(); piece !== null; piece = await stream.next()) {
    await pause(position / file.size);
    const other = position === 0 && otherFiles.find(([start]) => start.test(piece));
    if (other) throw new Refusal(other[1]);
    position += piece.length;
    const bytes = rest + piece;
    const end = position < file.size ? endOfLines(bytes) : 0;
    if (end > 0) reader.feed(decoded(bytes.slice(0, end)), false);
    rest = bytes.slice(end);
    if (rest.length > MEGABYTE) throw new Refusal('This is not a CSV file: it has no rows');
  }
  reader.feed(decoded(rest), true);
  return stockListOf(reader.finish());
}
