import { bstr as crcOf } from 'crc-32';
import { Inflate } from 'fflate';
import { InvalidExport } from '../../ledger/exchange/invalidExport';
import { byteArrayOf, byteStringOf, littleEndian } from '../../utils/bytes';
import { streamOf, wholeOf, type ByteStream } from '../sync/byteStream';
import { MEGABYTE } from '../sync/sizeLimit';
import type { ByteSource } from '../sync/transfer.types';

// Entries are found through the directory at the end of the file. fflate's streaming reader looks
// for the next signature instead, and among gigabytes of pictures some bytes are bound to match.

const [LOCAL, CENTRAL, END] = ['PK\x03\x04', 'PK\x01\x02', 'PK\x05\x06'];
const [LOCAL_SIZE, CENTRAL_SIZE, END_SIZE] = [30, 46, 22];
const LONGEST_COMMENT = 0xffff;
const MAX_DIRECTORY = 16 * MEGABYTE;
const [STORED, DEFLATED] = [0, 8];
/** Deflate can swell a thousandfold, so little is inflated before its size is checked again. */
const INFLATE_BYTES = 8 * 1024;

const CUT_OFF = 'It stops part-way, so it is damaged or was not copied whole';
const DAMAGED = 'Its contents are damaged';

export interface ZipEntry {
  /** As the file gives it, one character a byte. It is only ever compared, never opened. */
  name: string;
  size: number;
  packedSize: number;
  method: number;
  crc: number;
  offset: number;
}

export const isZip = (firstBytes: string) =>
  [LOCAL, END].some(signature => firstBytes.startsWith(signature));

export async function listZip(file: ByteSource): Promise<ZipEntry[]> {
  const tailFrom = Math.max(0, file.size - END_SIZE - LONGEST_COMMENT);
  const tail = await wholeOf(streamOf(file, tailFrom));
  const endAt = tail.length < END_SIZE ? -1 : tail.lastIndexOf(END, tail.length - END_SIZE);
  const commentEnd = endAt + END_SIZE + littleEndian(tail, endAt + 20, 2);
  if (endAt < 0 || commentEnd > tail.length) throw new InvalidExport(CUT_OFF);
  const [size, from] = [littleEndian(tail, endAt + 12, 4), littleEndian(tail, endAt + 16, 4)];
  const count = littleEndian(tail, endAt + 10, 2);
  if (size > MAX_DIRECTORY || count === 0xffff || from === 0xffffffff) {
    throw new InvalidExport('It is a larger kind of zip than a backup ever is');
  }
  if (from + size > tailFrom + endAt) throw new InvalidExport(CUT_OFF);

  const directory = await wholeOf(streamOf(file, from, size));
  let at = 0;
  const field = (offset: number, bytes: number) => littleEndian(directory, at + offset, bytes);
  return Array.from({ length: count }, () => {
    if (!directory.startsWith(CENTRAL, at)) throw new InvalidExport(DAMAGED);
    if (field(8, 1) % 2 === 1) throw new InvalidExport('It is locked with a password');
    const nameEnd = at + CENTRAL_SIZE + field(28, 2);
    const entry: ZipEntry = {
      name: directory.slice(at + CENTRAL_SIZE, nameEnd),
      method: field(10, 2),
      crc: field(16, 4),
      packedSize: field(20, 4),
      size: field(24, 4),
      offset: field(42, 4),
    };
    if (entry.method !== STORED && entry.method !== DEFLATED) {
      throw new InvalidExport('It was zipped again, in a way that the app cannot unpack');
    }
    if (entry.offset + entry.packedSize > from) throw new InvalidExport(DAMAGED);
    at = nameEnd + field(30, 2) + field(32, 2);
    return entry;
  });
}

function inflated(packed: ByteStream): ByteStream['next'] {
  let [input, output] = ['', ''];
  const inflate = new Inflate(chunk => (output += byteStringOf(chunk)));
  return async () => {
    input ||= (await packed.next()) ?? '';
    if (input === '') return null;
    output = '';
    try {
      inflate.push(byteArrayOf(input.slice(0, INFLATE_BYTES)));
    } catch {
      throw new InvalidExport(DAMAGED);
    }
    input = input.slice(INFLATE_BYTES);
    return output;
  };
}

/** An entry's bytes. It rejects once they pass the size stated, or end with another checksum. */
export async function openEntry(file: ByteSource, entry: ZipEntry): Promise<ByteStream> {
  const header = await wholeOf(streamOf(file, entry.offset, LOCAL_SIZE));
  if (!header.startsWith(LOCAL)) throw new InvalidExport(DAMAGED);
  const skipped = LOCAL_SIZE + littleEndian(header, 26, 2) + littleEndian(header, 28, 2);
  const packed = streamOf(file, entry.offset + skipped, entry.packedSize);
  const read = entry.method === DEFLATED ? inflated(packed) : packed.next;
  let [size, crc] = [0, 0];
  return {
    size: entry.size,
    async next() {
      const bytes = await read();
      size += bytes?.length ?? 0;
      // The library's sum is a signed number.
      const sound =
        bytes === null
          ? size === entry.size && (crc + 2 ** 32) % 2 ** 32 === entry.crc
          : size <= entry.size;
      if (!sound) throw new InvalidExport(DAMAGED);
      crc = crcOf(bytes ?? '', crc);
      return bytes;
    },
  };
}
