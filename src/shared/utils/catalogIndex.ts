import sortedIndex from 'lodash-es/sortedIndex';
import { inSlices, type Steps } from './steps';
import { compareText, foldText, tidyText } from './text';

const MIN_TYPED = 2;
const MAX_SUGGESTIONS = 8;
const SORTING_STARTS = 0.7;
const CONTROLS = /[^ -~\u00a0-\uffff]/g;

export interface CatalogCard {
  name: string;
  game: string;
  setName: string;
}

/**
 * The catalog, ready to search. `keys`, `names` and `setIds` have one line for each distinct name,
 * in the order of `keys`. They are single strings because those load far faster than arrays.
 */
export interface CatalogIndex {
  /** The names, folded. Spellings such as "Mew ex" and "Mew EX" share a key. */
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
      spelling = { key: foldText(name), name, setIds: new Set() };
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

  const columns: Record<'keys' | 'names' | 'setIds', string[]> = {
    keys: [],
    names: [],
    setIds: [],
  };
  for (const initial of [...byInitial.keys()].sort()) {
    const group = byInitial.get(initial) ?? [];
    group.sort((a, b) => compareText(a.key, b.key) || compareText(a.name, b.name));
    for (const spelling of group) {
      columns.keys.push(spelling.key);
      columns.names.push(spelling.name);
      columns.setIds.push([...spelling.setIds].join());
    }
    yield SORTING_STARTS + ((1 - SORTING_STARTS) * columns.keys.length) / spellings.size;
  }
  return {
    keys: columns.keys.join('\n'),
    names: columns.names.join('\n'),
    setIds: columns.setIds.join('\n'),
    sets: [...setIds.keys()].map(oneLine),
    games: [...games].map(oneLine).filter(Boolean).sort(),
  };
}

export interface CatalogSearch {
  nameCount: number;
  games: string[];
  /** Names that start with the typed text, then names that hold it. */
  names(typed: string): string[];
  /** The sets of the card with this name, in the same order. */
  sets(name: string, typed: string): string[];
}

export function searchOf(index: CatalogIndex): CatalogSearch {
  const keys = index.keys.split('\n');
  const names = index.names.split('\n');
  const setIds = index.setIds.split('\n');

  /** The lines whose keys fit, from where `start` belongs in the order. */
  function linesFrom(start: string, fits: (key: string) => boolean): number[] {
    const lines: number[] = [];
    for (let line = sortedIndex(keys, start); lines.length < MAX_SUGGESTIONS; line += 1) {
      const key = keys[line];
      if (key === undefined || !fits(key)) break;
      lines.push(line);
    }
    return lines;
  }
  const linesOf = (key: string) => linesFrom(key, other => other === key);

  return {
    nameCount: names.length,
    games: index.games,

    names(typed) {
      const wanted = foldText(typed);
      // Folding drops an apostrophe and splits a kana from its mark, so count what was typed.
      if (!wanted || [...typed.trim()].length < MIN_TYPED) return [];
      const lines = new Set(linesFrom(wanted, key => key.startsWith(wanted)));
      for (let from = 0; lines.size < MAX_SUGGESTIONS;) {
        const at = index.keys.indexOf(wanted, from);
        if (at < 0) break;
        const end = index.keys.indexOf('\n', at);
        from = end < 0 ? index.keys.length : end;
        const key = index.keys.slice(index.keys.lastIndexOf('\n', at) + 1, from);
        for (const line of linesOf(key)) lines.add(line);
      }
      return [...lines].slice(0, MAX_SUGGESTIONS).flatMap(line => names[line] ?? []);
    },

    sets(name, typed) {
      const alike = linesOf(foldText(name));
      const exact = alike.filter(line => names[line] === tidyText(name));
      const ids = (exact.length > 0 ? exact : alike).flatMap(
        line => setIds[line]?.split(',') ?? [],
      );
      const wanted = foldText(typed);
      return [...new Set(ids.flatMap(id => index.sets[Number(id)] || []))]
        .map(set => ({ set, key: foldText(set) }))
        .filter(({ key }) => key.includes(wanted))
        .sort(
          (a, b) =>
            Number(b.key.startsWith(wanted)) - Number(a.key.startsWith(wanted)) ||
            compareText(a.key, b.key),
        )
        .slice(0, MAX_SUGGESTIONS)
        .map(({ set }) => set);
    },
  };
}
