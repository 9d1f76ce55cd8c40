import type { Page } from '@playwright/test';

/** Makes every write to the browser's storage fail as on a full disk, or work again. */
export async function failWrites(page: Page, fail: boolean) {
  await page.evaluate(full => {
    const store = IDBObjectStore.prototype;
    store.realPut ??= store.put;
    store.put = full
      ? () => {
          throw new DOMException('The disk is full', 'QuotaExceededError');
        }
      : store.realPut;
  }, fail);
}

/** From the next load on, one ledger file cannot be read while `window.unreadable` names it. */
export async function failReads(page: Page, name: string) {
  await page.addInitScript(file => {
    window.unreadable = file;
    const { getAll } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.getAll = function (range) {
      if (range?.lower?.[0] === window.unreadable) throw new DOMException('I/O', 'UnknownError');
      return getAll.call(this, range);
    };
  }, name);
}

/** Reads the stored draft, after replacing it if one is given. */
export function storedDraft(page: Page, replacement?: string | null) {
  return page.evaluate(
    text =>
      new Promise<string | null>(resolve => {
        const opening = indexedDB.open('card-shop-point');
        opening.onsuccess = () => {
          const tx = opening.result.transaction('entries', 'readwrite');
          if (text) tx.objectStore('entries').put(text, 'draft');
          const found = tx.objectStore('entries').get('draft');
          tx.oncomplete = () => resolve(found.result ?? null);
          opening.result.close();
        };
      }),
    replacement,
  );
}
