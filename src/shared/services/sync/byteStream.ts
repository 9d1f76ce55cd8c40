import type { ByteSource } from './transfer.types';

const READ_BYTES = 256 * 1024;

/** Bytes that come in order, a piece at a time, one character each. */
export interface ByteStream {
  size: number;
  /** Null at the end. */
  next(): Promise<string | null>;
}

/** Part of a file. It ends early if the file does. */
export function streamOf(file: ByteSource, from = 0, size = file.size): ByteStream {
  const end = Math.min(from + size, file.size);
  let position = from;
  return {
    size,
    async next() {
      if (position >= end) return null;
      const bytes = await file.read(position, Math.min(READ_BYTES, end - position));
      position += bytes.length;
      return bytes === '' ? null : bytes;
    },
  };
}

/** All of a stream. `rest` is awaited between its pieces. */
export async function wholeOf(stream: ByteStream, rest?: () => Promise<void>): Promise<string> {
  const pieces: string[] = [];
  for (let piece = await stream.next(); piece !== null; piece = await stream.next()) {
    pieces.push(piece);
    await rest?.();
  }
  return pieces.join('');
}
