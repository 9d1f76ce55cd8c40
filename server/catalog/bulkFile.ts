import { JSONParser, TokenizerError, TokenParserError } from '@streamparser/json';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { hasCode, messageOf } from '../failure';
import type { CardRow } from './catalog';
import { formatOf, unknownFormat, type Format, type Place } from './formats';

/** JSON or JSON Lines, either of them perhaps gzipped, as Scryfall's downloads are. */
export const BULK_FILE_NAME = /^[^.].*\.jsonl?(\.gz)?$/i;

const CUT_OFF = 'It is empty or cut off.';

type OnEntry = (entry: unknown, place: Place, position: string) => void;

function chunksOf(file: string): AsyncIterable<Buffer> {
  const bytes = createReadStream(file);
  // A failure of either stream reaches whoever reads the last one.
  return /\.gz$/i.test(file) ? pipeline(bytes, createGunzip(), () => {}) : bytes;
}

async function readJsonLines(file: string, onEntry: OnEntry) {
  const parser = new JSONParser({ paths: ['$'], separator: '' });
  let count = 0;
  parser.onValue = ({ value }) => onEntry(value, 'list', `${++count}`);
  for await (const chunk of chunksOf(file)) parser.write(chunk);
  try {
    parser.end();
  } catch {
    throw new Error(CUT_OFF);
  }
  if (count === 0) throw new Error(CUT_OFF);
}

async function readJson(file: string, onEntry: OnEntry) {
  const parser = new JSONParser({ paths: ['$.*', '$.data.*'] });
  const fields: Record<string, unknown> = {};
  parser.onValue = ({ key, value, parent, stack }) => {
    if (key === undefined) return;
    const inData = stack.length > 1;
    if (typeof key === 'number') onEntry(value, inData ? 'dataList' : 'list', `${key + 1}`);
    else if (inData) onEntry(value, 'dataMap', key);
    else fields[key] = value;
    // The parser would keep every entry, hundreds of MB in all, to report their parent whole.
    if (parent) Reflect.deleteProperty(parent, key);
  };
  for await (const chunk of chunksOf(file)) parser.write(chunk);
  if (!parser.isEnded) throw new Error(CUT_OFF);
  if ('cards' in fields) onEntry(fields, 'whole', '');
}

function causeOf(error: unknown) {
  if (error instanceof TokenizerError || error instanceof TokenParserError) {
    return `It is not valid JSON: ${error.message}`;
  }
  if (hasCode(error, 'Z_BUF_ERROR')) return CUT_OFF;
  if (hasCode(error, 'Z_DATA_ERROR')) return 'Its name ends in .gz, but it is not sound gzip.';
  return hasCode(error, 'ERR_ENCODING_INVALID_ENCODED_DATA')
    ? 'It is not UTF-8 text. Save it as UTF-8.'
    : messageOf(error);
}

/** Streams a file in any known format, telling which from its first entry. */
export async function readBulkFile(file: string): Promise<CardRow[]> {
  const parts: CardRow[][] = [];
  const read = /\.jsonl(\.gz)?$/i.test(file) ? readJsonLines : readJson;
  let format: Format | undefined;
  try {
    await read(file, (entry, place, position) => {
      format ??= formatOf(entry, place);
      parts.push(format.rows(entry, position));
    });
    if (!format) throw unknownFormat();
    return parts.flat();
  } catch (error) {
    throw new Error(`Cannot read ${file}. ${causeOf(error)}`);
  }
}
