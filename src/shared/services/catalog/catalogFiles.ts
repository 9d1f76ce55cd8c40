import once from 'lodash-es/once';
import { reindex } from '../../utils/search/catalogIndex';
import { paced } from '../pace';
import { createQueue } from '../queue';
import { openFolder } from '../storage/folder';
import { lineOf, readLines } from '../storage/lines';
import type { Catalog } from './build';

/** Raise it when the keys or their order change: an older file is then indexed again. */
const FORMAT = 3;

type StoredCatalog = Catalog & { format: number };

const folder = once(() => openFolder('catalog', { backedUp: false }));
const enqueue = createQueue();

const isKnown = (value: unknown): value is StoredCatalog =>
  ((value as Partial<StoredCatalog> | null | undefined)?.format ?? Infinity) <= FORMAT;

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

/** Older files go only once the new one is whole, so a failure at any point leaves a good one. */
async function write(catalog: Catalog) {
  const older = await newestFirst();
  const fresh = (older[0] ?? 0) + 1;
  try {
    await folder().append(`${fresh}.json`, lineOf({ format: FORMAT, ...catalog }));
  } catch (error) {
    await discard(fresh);
    throw error;
  }
  await Promise.all(older.map(discard));
}

export const writeCatalog = (catalog: Catalog) => enqueue(() => write(catalog));

async function upgrade({ version, index }: Catalog): Promise<Catalog> {
  const catalog = { version, index: await paced(reindex(index)) };
  // On a full disk the old file stays, and is indexed again at the next launch.
  await write(catalog).catch(() => undefined);
  return catalog;
}

/** The newest catalog that was written whole, if any. Rejects when storage cannot be read. */
export const readCatalog = () =>
  enqueue<Catalog | null>(async () => {
    for (const number of await newestFirst()) {
      const [stored] = readLines(await folder().read(`${number}.json`), isKnown).values;
      if (stored) return stored.format === FORMAT ? stored : upgrade(stored);
    }
    return null;
  });
