import once from 'lodash-es/once';
import { createQueue } from '../queue';
import { openFolder } from '../storage/folder';
import { lineOf, readLines } from '../storage/lines';
import type { Catalog } from './build';

/** Raise it when the index or `foldText` changes: an older file then counts as not installed. */
const FORMAT = 1;

const folder = once(() => openFolder('catalog', { backedUp: false }));
const enqueue = createQueue();

const isCurrent = (value: unknown): value is Catalog =>
  (value as { format?: unknown } | null | undefined)?.format === FORMAT;

/** Each download gets the next number, as in `3.json`. */
async function newestFirst(): Promise<number[]> {
  const names = (await folder().list()).filter(name => /^\d+\.json$/.test(name));
  return names.map(name => parseInt(name, 10)).sort((a, b) => b - a);
}

/** What cannot be removed now goes with the next download. */
const discard = (number: number) =>
  folder()
    .remove(`${number}.json`)
    .catch(() => undefined);

/** The newest catalog that was written whole, if any. Rejects when storage cannot be read. */
export const readCatalog = () =>
  enqueue<Catalog | null>(async () => {
    for (const number of await newestFirst()) {
      const [catalog] = readLines(await folder().read(`${number}.json`), isCurrent).values;
      if (catalog) return catalog;
    }
    return null;
  });

/** Older files go only once the new one is whole, so a failure at any point leaves a good one. */
export const writeCatalog = (catalog: Catalog) =>
  enqueue(async () => {
    const older = await newestFirst();
    const fresh = (older[0] ?? 0) + 1;
    try {
      await folder().append(`${fresh}.json`, lineOf({ format: FORMAT, ...catalog }));
    } catch (error) {
      await discard(fresh);
      throw error;
    }
    await Promise.all(older.map(discard));
  });
