import { blobOfBytes, bytesOfBlob } from './blobs.web';
import { typeOfFile } from './fileTypes';
import type { Transfer } from './transfer.types';

/** A download has long begun by then. */
const KEEP_URL_MS = 60_000;

function choose(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  document.body.append(input);
  return new Promise<File | undefined>(resolve => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  }).finally(() => input.remove());
}

export const transfer: Transfer = {
  hasShareSheet: false,

  async pick() {
    const file = await choose();
    if (!file) return null;
    return {
      size: file.size,
      read: (position, length) => bytesOfBlob(file.slice(position, position + length)),
      close: async () => {},
    };
  },

  async make(name, write) {
    const parts: Blob[] = [];
    const add = async (part: Blob) => {
      parts.push(part);
    };
    await write(
      text => add(new Blob([text])),
      (bytes, stored) => add(stored ?? blobOfBytes(bytes)),
    );
    const file = new Blob(parts, { type: typeOfFile(name) });
    // A blob for which there was no room says so only when it is read.
    await file.slice(-1).arrayBuffer();
    // A page is never told what became of a download.
    return async () => {
      const href = URL.createObjectURL(file);
      Object.assign(document.createElement('a'), { href, download: name }).click();
      setTimeout(() => URL.revokeObjectURL(href), KEEP_URL_MS);
      return true;
    };
  },

  sweep: async () => {},
};
