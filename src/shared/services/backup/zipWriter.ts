import { Zip, ZipPassThrough } from 'fflate';
import clamp from 'lodash-es/clamp';
import { byteArrayOf, byteStringOf } from '../../utils/bytes';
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
  /** What fflate puts around the contents. They go to the file as they came, not converted back. */
  let framing = '';
  let content: Uint8Array | undefined;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    if (chunk !== content) framing += byteStringOf(chunk);
  });

  async function flush() {
    const due = framing;
    framing = '';
    if (due) await appendBytes(due);
  }

  return {
    async add(name: string, write: (append: AppendBytes) => Promise<void>) {
      const entry = new ZipPassThrough(name);
      entry.mtime = clamp(Date.now(), EARLIEST, LATEST);
      zip.add(entry);
      await write(async (bytes, stored) => {
        for (let at = 0; at < bytes.length; at += SLICE) {
          await rest();
          content = byteArrayOf(bytes.slice(at, at + SLICE));
          entry.push(content);
        }
        await flush();
        await appendBytes(bytes, stored);
      });
      entry.push(new Uint8Array(0), true);
    },

    finish() {
      zip.end();
      return flush();
    },
  };
}
