import { bstr as crcOf } from 'crc-32';
import { Zip, type ZipInputFile } from 'fflate';
import clamp from 'lodash-es/clamp';
import { byteStringOf } from '../../utils/bytes';
import type { AppendBytes } from '../sync/transfer.types';

/** Summed at a time, so that a large picture does not hold up the screen. */
const SLICE = 128 * 1024;
/** fflate refuses any other date, and a phone's clock can be wrong. */
const [EARLIEST, LATEST] = [Date.UTC(1980, 1), Date.UTC(2099, 1)];

/**
 * Writes a zip an entry at a time, uncompressed: pictures do not shrink, and compressing in
 * JavaScript is slow on a phone. `rest` is awaited between slices of work.
 */
export function zipWriter(appendBytes: AppendBytes, rest: () => Promise<void>) {
  // Turning bytes into an array and back costs Hermes more than all the rest. So fflate makes only
  // what goes around the contents, and is handed blanks of their length.
  let framing = '';
  const blank = new Uint8Array(SLICE);
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    if (chunk.buffer !== blank.buffer) framing += byteStringOf(chunk);
  });

  async function flush() {
    const due = framing;
    framing = '';
    if (due) await appendBytes(due);
  }

  return {
    async add(name: string, write: (append: AppendBytes) => Promise<void>) {
      const mtime = clamp(Date.now(), EARLIEST, LATEST);
      const entry: ZipInputFile = { filename: name, mtime, compression: 0, size: 0, crc: 0 };
      zip.add(entry);
      await write(async bytes => {
        for (let at = 0; at < bytes.length; at += SLICE) {
          await rest();
          const slice = bytes.slice(at, at + SLICE);
          entry.crc = crcOf(slice, entry.crc);
          entry.size += slice.length;
          entry.ondata?.(null, blank.subarray(0, slice.length), false);
        }
        await flush();
        await appendBytes(bytes);
      });
      entry.ondata?.(null, blank.subarray(0, 0), true);
    },

    finish() {
      zip.end();
      return flush();
    },
  };
}
