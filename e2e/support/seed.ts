import type { Page } from '@playwright/test';
import chunk from 'lodash-es/chunk';
import type { StoredRecord } from '../../src/shared/ledger/model/records';
import type { Settings } from '../../src/shared/services/settings';
import { ledgerFiles } from '../../test/ledgerFiles';
import { watchDisk } from './disk';

export interface Seed {
  /** Premium, unless this is false. */
  premium?: boolean;
  entries?: StoredRecord[];
  /** Ledger files by name, as they would be on disk. */
  files?: Record<string, string>;
  settings?: Partial<Settings>;
  /** Other stored values by key, such as `held`. */
  values?: Record<string, string>;
  /** Another server than the configured one. */
  origin?: string;
}

/** Chromium closes on a message of 100 MB, which the largest ledgers would make. */
const FILES_PER_MESSAGE = 200;

type Stores = Record<string, [IDBValidKey, unknown][]>;

function put(page: Page, database: string, given: Stores) {
  return page.evaluate(
    ([name, json]) =>
      new Promise((resolve, reject) => {
        const stores: Stores = JSON.parse(json);
        const opening = indexedDB.open(name, 1);
        opening.onerror = reject;
        opening.onupgradeneeded = () => {
          for (const store of Object.keys(stores)) opening.result.createObjectStore(store);
        };
        opening.onsuccess = () => {
          const tx = opening.result.transaction(Object.keys(stores), 'readwrite');
          for (const [store, rows] of Object.entries(stores)) {
            for (const [key, value] of rows) tx.objectStore(store).put(value, key);
          }
          tx.oncomplete = resolve;
          tx.onabort = reject;
          opening.result.close();
        };
      }),
    [database, JSON.stringify(given)] as const,
  );
}

/** Fills a browser's storage as earlier use would have, with first-launch setup skipped. */
export async function seedStorage(page: Page, seed: Seed = {}) {
  const { premium = true, entries, origin = '' } = seed;
  const settings = { setupDone: true, premiumActive: premium, ...seed.settings };
  const files = Object.entries({ ...(entries && ledgerFiles(entries)), ...seed.files });
  await watchDisk(page);
  await page.goto(`${origin}/privacy.html`);
  if (premium) await page.evaluate(() => localStorage.setItem('demo-store-subscribed', 'true'));
  const values = { settings: JSON.stringify(settings), ...seed.values };
  await put(page, 'card-shop-point', { entries: Object.entries(values) });
  for (const some of chunk(files, FILES_PER_MESSAGE)) {
    await put(page, 'card-shop-point/ledger', {
      chunks: some.map(([name, text]) => [[name, 0], text]),
      lengths: some.map(([name, text]) => [name, text.length]),
    });
  }
}
