import type { Page } from '@playwright/test';
import type { StoredRecord } from '../../src/shared/ledger/model/records';
import type { Settings } from '../../src/shared/services/settings';
import { ledgerFiles } from '../../test/ledgerFiles';

export interface Seed {
  /** Premium, unless this is false. */
  premium?: boolean;
  entries?: StoredRecord[];
  /** Ledger files by name, as they would be on disk. */
  files?: Record<string, string>;
  settings?: Partial<Settings>;
  /** Another server than the configured one. */
  origin?: string;
}

/** Fills a browser's storage as earlier use would have, with first-launch setup skipped. */
export async function seedStorage(page: Page, seed: Seed = {}) {
  const { premium = true, entries, origin = '' } = seed;
  const settings = { setupDone: true, premiumActive: premium, ...seed.settings };
  const files = { ...(entries && ledgerFiles(entries)), ...seed.files };
  await page.goto(`${origin}/privacy.html`);
  await page.evaluate(
    async ([databases, subscribed]) => {
      if (subscribed) localStorage.setItem('demo-store-subscribed', 'true');
      for (const [name, stores] of JSON.parse(databases) as [
        string,
        Record<string, [IDBValidKey, unknown][]>,
      ][]) {
        await new Promise((resolve, reject) => {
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
        });
      }
    },
    [
      JSON.stringify([
        ['card-shop-point', { entries: [['settings', JSON.stringify(settings)]] }],
        [
          'card-shop-point/ledger',
          {
            chunks: Object.entries(files).map(([name, text]) => [[name, 0], text]),
            lengths: Object.entries(files).map(([name, text]) => [name, text.length]),
          },
        ],
      ]),
      premium,
    ] as const,
  );
}
