import { byteArrayOf } from '../../utils/bytes';
import { typeOfFile } from './fileTypes';
import type { Transfer, Write } from './transfer.types';

/** A download has long begun by then. */
const KEEP_URL_MS = 60_000;

/** The last download's address, which holds its file in memory. A backup's next part needs the room. */
let lastUrl = '';

/** A blob's bytes, one character each. */
function bytesOfBlob(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsBinaryString(blob);
  });
}

function choose(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  document.body.append(input);
  return new Promise<File | undefined>(resolve => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  }).finally(() => input.remove());
}

async function fileOf(name: string, write: Write): Promise<Blob> {
  const parts: Blob[] = [];
  const add = async (part: BlobPart) => {
    parts.push(new Blob([part]));
  };
  await write(add, bytes => add(byteArrayOf(bytes)));
  const file = new Blob(parts.splice(0), { type: typeOfFile(name) });
  // A blob for which there was no room says so only when it is read.
  await file.slice(-1).arrayBuffer();
  return file;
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
    URL.revokeObjectURL(lastUrl);
    // Only its address holds the file, so that giving that up frees it.
    const href = URL.createObjectURL(await fileOf(name, write));
    lastUrl = href;
    // A page is never told what became of a download.
    return async () => {
      Object.assign(document.createElement('a'), { href, download: name }).click();
      setTimeout(() => URL.revokeObjectURL(href), KEEP_URL_MS);
      return true;
    };
  },

  sweep: async () => {},
};
