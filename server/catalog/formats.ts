import * as v from 'valibot';
import type { CardRow } from './catalog';

export const KNOWN_FORMATS =
  "Scryfall's bulk card files, MTGJSON's AllPrintings.json, TCGdex set files, " +
  "YGOPRODeck's card list, and lists of { name, game, setName }";

export const unknownFormat = () =>
  new Error(`It holds no cards in a known format. The known formats are ${KNOWN_FORMATS}.`);

const label = v.pipe(v.string(), v.trim(), v.nonEmpty('is blank'));
const namedCards = v.array(v.object({ name: label }));

const plainRow = v.object({ name: label, game: label, setName: v.string() });
const scryfallCard = v.object({
  name: label,
  set_name: label,
  digital: v.optional(v.boolean()),
});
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

const MAGIC = 'Magic: The Gathering';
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

const has = (value: unknown, ...fields: string[]) =>
  typeof value === 'object' && value !== null && fields.some(field => field in value);

/** The file's own list or lines, a list under `data`, a map under `data`, or the whole file. */
export type Place = 'list' | 'dataList' | 'dataMap' | 'whole';

export interface Format {
  places: Place[];
  /** Tells the format from its first entry, by fields that no other format has there. */
  marks(entry: unknown): boolean;
  rows(entry: unknown, position: string): CardRow[];
}

const formats: Format[] = [
  {
    places: ['list', 'dataList'],
    marks: entry => v.is(v.object({ object: v.literal('card') }), entry),
    rows(entry, position) {
      const card = check(scryfallCard, entry, `Scryfall card ${position}`);
      return card.digital ? [] : [{ name: card.name, game: MAGIC, setName: card.set_name }];
    },
  },
  {
    places: ['list'],
    marks: entry => has(entry, 'game', 'setName'),
    rows: (entry, position) => [check(plainRow, entry, `Row ${position}`)],
  },
  {
    places: ['dataMap'],
    marks: entry => has(entry, 'cards'),
    rows(entry, code) {
      const set = check(mtgjsonSet, entry, `MTGJSON set ${code}`);
      return set.isOnlineOnly ? [] : rowsOfSet(MAGIC, set);
    },
  },
  {
    places: ['dataList'],
    marks: entry => has(entry, 'card_sets', 'card_images', 'frameType'),
    rows(entry, position) {
      const { name, card_sets: sets } = check(ygoprodeckCard, entry, `YGOPRODeck card ${position}`);
      const setNames = sets?.length ? sets.map(set => set.set_name) : [''];
      return setNames.map(setName => ({ name, game: 'Yu-Gi-Oh!', setName }));
    },
  },
  {
    places: ['whole'],
    marks: entry => has(entry, 'serie'),
    rows(entry) {
      const set = check(tcgdexSet, entry, 'TCGdex set');
      return set.serie.id === DIGITAL_SERIES ? [] : rowsOfSet('Pokémon', set);
    },
  },
];

export function formatOf(firstEntry: unknown, place: Place): Format {
  const found = formats.find(format => format.places.includes(place) && format.marks(firstEntry));
  if (!found) throw unknownFormat();
  return found;
}
