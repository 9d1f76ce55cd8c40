import { createHash } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import * as v from 'valibot';
import { foldText, tidyText } from '../../src/shared/utils/text';
import { messageOf } from '../failure';

const MAX_CATALOG_MB = 64;

export interface CardRow {
  name: string;
  game: string;
  setName: string;
}

const catalogSchema = v.object({
  version: v.string(),
  cards: v.pipe(
    v.array(
      v.object({
        id: v.string(),
        name: v.string(),
        game: v.string(),
        setName: v.string(),
        normalized: v.string(),
      }),
    ),
    v.nonEmpty(),
  ),
});

export const digest = (content: string | Buffer) =>
  createHash('sha256').update(content).digest('hex').slice(0, 12);

const tidy = (text: string) => tidyText(text.normalize('NFC').replace(/\p{Cc}/gu, ' '));

function refuseOversized(bytes: number) {
  if (bytes <= MAX_CATALOG_MB * 1024 * 1024) return;
  throw new Error(
    `The catalog is over ${MAX_CATALOG_MB} MB, which the app refuses. Leave out a game or a file.`,
  );
}

/** One card per distinct name, game and set. The same rows, in any order, give the same bytes. */
export function buildCatalog(rows: Iterable<CardRow>) {
  const keys = new Set<string>();
  // Tidied text holds no tab, so a tab can join the fields.
  for (const row of rows) keys.add([row.name, row.game, row.setName].map(tidy).join('\t'));

  const cards = [...keys].sort().map((key, index) => {
    const [name = '', game = '', setName = ''] = key.split('\t');
    return { id: String(index + 1), name, game, setName, normalized: foldText(name) };
  });
  const version = digest(JSON.stringify(cards));
  const body = Buffer.from(JSON.stringify({ version, cards }));
  refuseOversized(body.length);
  return { body, version, count: cards.length };
}

/** Reads a built catalog, refusing one that the app would. */
export async function readCatalog(file: string) {
  try {
    refuseOversized((await stat(file)).size);
    const body = await readFile(file);
    if (!v.is(catalogSchema, JSON.parse(body.toString()))) {
      throw new Error('It is not a catalog. Build one with "npm run catalog".');
    }
    return body;
  } catch (error) {
    throw new Error(`Cannot serve ${file}: ${messageOf(error)}`);
  }
}
