import { searchKey } from './searchKey';
import { inSlices, type Steps } from '../steps';
import { compareText, tidyText } from '../text';

const SORTING_STARTS = 0.7;
const CONTROLS = /[^ -~\u00a0-\uffff]/g;

export interface CatalogCard {
  name: string;
  game: string;
  setName: string;
}

/**
 * The catalog as it is stored. `keys`, `names` and `setIds` have one line for each distinct name,
 * the most printed first. They are single strings because those load far faster than arrays.
 */
export interface CatalogIndex {
  /** The names' spaced search keys, trimmed. Spellings such as "Mew ex" and "Mew EX" share one. */
  keys: string;
  names: string;
  /** Places in `sets`, with commas between. */
  setIds: string;
  sets: string[];
  games: string[];
}

const oneLine = (text: string) => tidyText(text.replace(CONTROLS, ' '));

interface Spelling {
  key: string;
  name: string;
  setIds: Set<number>;
}

export function* indexCards(cards: readonly CatalogCard[]): Steps<CatalogIndex> {
  const spellings = new Map<string, Spelling>();
  // One sort of every name would hold the screen, so each initial is sorted by itself.
  const byInitial = new Map<string, Spelling[]>();
  const setIds = new Map<string, number>();
  const games = new Set<string>();
  function add(card: CatalogCard) {
    const name = oneLine(card.name).replace(/[‘’]/g, "'");
    let spelling = spellings.get(name);
    if (!spelling) {
      spelling = { key: searchKey(name).spaced.trim(), name, setIds: new Set() };
      if (!spelling.key) return;
      spellings.set(name, spelling);
      const group = byInitial.get(spelling.key.charAt(0)) ?? [];
      byInitial.set(spelling.key.charAt(0), group);
      group.push(spelling);
    }
    const setId = setIds.get(card.setName) ?? setIds.size;
    setIds.set(card.setName, setId);
    spelling.setIds.add(setId);
    games.add(card.game);
  }
  yield* inSlices(cards, [0, SORTING_STARTS], slice => slice.forEach(add));

  const byPrintings: Spelling[][] = [];
  let sorted = 0;
  for (const initial of [...byInitial.keys()].sort()) {
    const group = byInitial.get(initial) ?? [];
    group.sort((a, b) => compareText(a.key, b.key) || compareText(a.name, b.name));
    for (const spelling of group) (byPrintings[spelling.setIds.size] ??= []).push(spelling);
    sorted += group.length;
    yield SORTING_STARTS + ((1 - SORTING_STARTS) * sorted) / spellings.size;
  }
  const lines = byPrintings.reverse().flat();
  return {
    keys: lines.map(line => line.key).join('\n'),
    names: lines.map(line => line.name).join('\n'),
    setIds: lines.map(line => [...line.setIds].join()).join('\n'),
    sets: [...setIds.keys()].map(oneLine),
    games: [...games].map(oneLine).filter(Boolean).sort(),
  };
}

/** Builds an index again from its own names and sets, whatever its keys and order were. */
export function* reindex(index: CatalogIndex): Steps<CatalogIndex> {
  const setIds = index.setIds.split('\n');
  const cards: CatalogCard[] = [];
  yield* inSlices(index.names.split('\n'), [0, 0], (names, start) =>
    names.forEach((name, at) => {
      for (const id of setIds[start + at]?.split(',') ?? []) {
        cards.push({ name, game: '', setName: index.sets[Number(id)] ?? '' });
      }
    }),
  );
  return { ...(yield* indexCards(cards)), games: index.games };
}
