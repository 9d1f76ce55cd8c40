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

function bytesOf(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsBinaryString(blob);
  });
}

export const transfer: Transfer = {
  async pick() {
    const file = await choose();
    if (!file) return null;
    return {
      size: file.size,
      read: (position, length) => bytesOf(file.slice(position, position + length)),
      close: async () => {},
    };
  },

  async send(name, write) {
    const parts: Blob[] = [];
    await write(async text => {
      parts.push(new Blob([text]));
    });
    const href = URL.createObjectURL(new Blob(parts, { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), KEEP_URL_MS);
  },

  sweep: async () => {},
};
