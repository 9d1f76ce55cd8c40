import type { Page } from '@playwright/test';

/** `SLOW_DISK_MS=150` makes every write take that long, which shows up a test that races one. */
const SLOW_DISK_MS = Number(process.env.SLOW_DISK_MS ?? 0);

declare global {
  interface Window {
    disk: { open: number; slowMs: number };
  }
}

/** Counts the page's open transactions, from its next load on. */
export function watchDisk(page: Page) {
  return page.addInitScript(slowMs => {
    if (window.disk) return;
    const disk = { open: 0, slowMs };
    window.disk = disk;
    const { transaction } = IDBDatabase.prototype;
    IDBDatabase.prototype.transaction = function (stores, mode, options) {
      if (disk.slowMs > 0 && mode === 'readwrite') {
        // One that is kept busy goes first, and the write waits for it.
        const first = transaction.call(this, stores, mode);
        const store = first.objectStore(first.objectStoreNames[0] ?? '');
        store.count('').onsuccess = ({ timeStamp: began }) => {
          store.count('').onsuccess = function again({ timeStamp }) {
            if (timeStamp - began < disk.slowMs) store.count('').onsuccess = again;
          };
        };
      }
      const made = transaction.call(this, stores, mode, options);
      disk.open += 1;
      for (const end of ['complete', 'abort']) made.addEventListener(end, () => (disk.open -= 1));
      return made;
    };
  }, SLOW_DISK_MS);
}

/** Waits until what the app has begun to read or store is done, and drawn. */
export function diskIdle(page: Page) {
  return page.evaluate(async () => {
    for (let idle = 0; idle < 2; idle = window.disk.open > 0 ? 0 : idle + 1) {
      await new Promise(requestAnimationFrame);
    }
  });
}

/** Reloads once the last change is on disk. A test of what a kill can lose reloads at once. */
export async function restart(page: Page) {
  await diskIdle(page);
  await page.reload();
}
