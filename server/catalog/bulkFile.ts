import { JSONParser, TokenizerError, TokenParserError } from '@streamparser/json';
import { createReadStream } from 'node:fs';
import * as v from 'valibot';
import { hasCode, messageOf } from '../failure';
import type { CardRow } from './catalog';

const label = v.pipe(v.string(), v.trim(), v.nonEmpty('is blank'));
const namedCards = v.array(v.object({ name: label }));

const plainRow = v.object({ name: label, game: label, setName: v.string() });
const mtgjsonSet = v.object({
  name: label,
  isOnlineOnly: v.optional(v.boolean()),
  cards: namedCards,
});
const tcgdexSet = v.object({ name: label, serie: v.object({ id: v.string() }), cards: namedCards });
const ygoprodeckCard = v.object({
  name: label,
  card_sets: v.nullish(v.array(v.object({ set_name: label }))),
});

/** TCGdex's series for Pokémon TCG Pocket, which has no printed cards. */
const DIGITAL_SERIES = 'tcgp';

function check<Schema extends v.GenericSchema>(schema: Schema, value: unknown, where: string) {
  const result = v.safeParse(schema, value, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  const field = v.getDotPath(issue) ?? 'it';
  if (issue.input === undefined) throw new Error(`${where}: ${field} is missing.`);
  const fault =
    issue.kind === 'schema' ? `is ${issue.received}, not ${issue.expected}` : issue.message;
  throw new Error(`${where}: ${field} ${fault}.`);
}

const rowsOfSet = (game: string, set: { name: string; cards: { name: string }[] }) =>
  set.cards.map(({ name }) => ({ name, game, setName: set.name }));

function mtgjsonRows(value: unknown, code: string) {
  const set = check(mtgjsonSet, value, `MTGJSON set ${code}`);
  return set.isOnlineOnly ? [] : rowsOfSet('Magic: The Gathering', set);
}

function tcgdexRows(value: unknown) {
  const set = check(tcgdexSet, value, 'TCGdex set');
  return set.serie.id === DIGITAL_SERIES ? [] : rowsOfSet('Pokémon', set);
}

function ygoprodeckRows(value: unknown, index: number) {
  const { name, card_sets: sets } = check(ygoprodeckCard, value, `YGOPRODeck card ${index + 1}`);
  const setNames = sets?.length ? sets.map(set => set.set_name) : [''];
  return setNames.map(setName => ({ name, game: 'Yu-Gi-Oh!', setName }));
}

/** Streams the values at the given JSON paths. */
async function streamJson(file: string, paths: string[], onValue: JSONParser['onValue']) {
  const parser = new JSONParser({ paths });
  parser.onValue = onValue;
  for await (const chunk of createReadStream(file)) parser.write(chunk);
  if (!parser.isEnded) throw new Error('It is empty or cut off.');
}

function causeOf(error: unknown) {
  if (error instanceof TokenizerError || error instanceof TokenParserError) {
    return `It is not valid JSON: ${error.message}`;
  }
  return hasCode(error, 'ERR_ENCODING_INVALID_ENCODED_DATA')
    ? 'It is not UTF-8 text. Save it as UTF-8.'
    : messageOf(error);
}

/** Reads an MTGJSON, TCGdex, YGOPRODeck or plain file, telling which by its shape. */
export async function readBulkFile(file: string): Promise<CardRow[]> {
  const parts: CardRow[][] = [];
  const fields: Record<string, unknown> = {};
  try {
    await streamJson(file, ['$.*', '$.data.*'], ({ key, value, parent, stack }) => {
      if (key === undefined) return;
      if (stack.length > 1) {
        parts.push(typeof key === 'number' ? ygoprodeckRows(value, key) : mtgjsonRows(value, key));
        // The parser would keep this set, hundreds of MB in all, to report `data` whole.
        if (parent) Reflect.deleteProperty(parent, key);
      } else if (typeof key === 'number') {
        parts.push([check(plainRow, value, `Row ${key + 1}`)]);
      } else {
        fields[key] = value;
      }
    });
    if ('cards' in fields) parts.push(tcgdexRows(fields));
    if (!parts.length) throw new Error('It holds no cards in a known format.');
    return parts.flat();
  } catch (error) {
    throw new Error(`Cannot read ${file}. ${causeOf(error)}`);
  }
}
