import { openFolder } from '../storage/folder';
import { lineOf, readLines } from '../storage/lines';
import once from 'lodash-es/once';

const FILE = 'pictures.jsonl';

const folder = once(() => openFolder('backups'));
const isNames = (value: unknown): value is string[] => Array.isArray(value);

/** The pictures that are known to be in a backup. Any doubt counts as not. */
export async function backedUpPictures(): Promise<Set<string>> {
  const text = await folder()
    .read(FILE)
    .catch(() => null);
  return new Set(readLines(text, isNames).values.flat());
}

/** If this fails, the pictures only go on being counted as in no backup. */
export async function markBackedUp(fileNames: string[]): Promise<void> {
  const known = await backedUpPictures();
  const added = fileNames.filter(name => !known.has(name));
  if (added.length === 0) return;
  await folder()
    .append(FILE, lineOf(added))
    .catch(() => undefined);
}
