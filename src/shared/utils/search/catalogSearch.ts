import sortBy from 'lodash-es/sortBy';
import type { CatalogIndex } from './catalogIndex';
import { keyFinder } from './keyFinder';
import { searchFor, tierOf, TIERS_IN_ORDER, type Search } from './search';
import {
  FIELD_END,
  fold,
  KEY_START,
  keyFromSpaced,
  mergedKey,
  searchKey,
  type SearchKey,
} from './searchKey';
import type { Steps } from '../steps';
import { sameName, tidyText } from '../text';

export const MAX_SUGGESTIONS = 8;
const MIN_TYPED = 2;
/** How many of the names that a word starts are tried for a set that the other words name. */
const TRIED_FOR_SET = 16;

/** A key has no apostrophe and splits a kana from its mark, so what was typed is counted. */
export const isEnoughTyped = (typed: string) =>
  [...typed.trim()].length >= MIN_TYPED && fold(typed).folded.trim() !== '';

const lettersOf = (key: SearchKey) => key.letters.trim().split(FIELD_END)[0];

export interface CatalogSearch {
  nameCount: number;
  games: string[];
  /**
   * The names that match, by rank and then the most printed first. Failing those, words may name a
   * set: "charizard base".
   */
  names(typed: string): string[];
  /** The sets of the card with this name that match what is typed, by rank. */
  sets(name: string, typed: string): string[];
}

export function* searchOf(index: CatalogIndex): Steps<CatalogSearch> {
  const names = index.names.split('\n');
  const setIds = index.setIds.split('\n');
  const keys = index.keys.split('\n');
  const find = yield* keyFinder(keys);
  const sets = index.sets.map(name => ({ name, key: searchKey(name) }));

  const keyOf = (line: number) => keyFromSpaced(`${KEY_START} ${keys[line]} `);
  const setsOf = (line: number) =>
    setIds[line]?.split(',').flatMap(id => sets[Number(id)] ?? []) ?? [];

  const startingWith = (letters: string, most: number) =>
    find(searchFor(letters), tierOf('letters', [KEY_START + letters]), most);

  function byName(search: Search): number[] {
    const { words, tiers, rank } = search;
    const lines = new Set<number>();
    let rest = tiers;
    // Most searches match few names, which are quicker to sort than to find tier by tier.
    const inOrder = find(search, tierOf('letters', [words.join('')]), MAX_SUGGESTIONS);
    if (inOrder.length < MAX_SUGGESTIONS) {
      const ranked = inOrder
        .map(line => ({ line, rank: rank(keyOf(line)) }))
        .sort((a, b) => a.rank - b.rank);
      if (words.length === 1) return ranked.map(({ line }) => line);
      for (const found of ranked) if (found.rank < TIERS_IN_ORDER) lines.add(found.line);
      rest = tiers.slice(TIERS_IN_ORDER);
    }
    for (const tier of rest) {
      if (lines.size >= MAX_SUGGESTIONS) break;
      for (const line of find(search, tier, MAX_SUGGESTIONS)) lines.add(line);
    }
    return [...lines];
  }

  function byNameAndSet({ words, matches }: Search): number[] {
    const lines = words
      .filter(word => word.length >= MIN_TYPED)
      .flatMap(word => startingWith(word, TRIED_FOR_SET))
      .filter(line => setsOf(line).some(set => matches(mergedKey([keyOf(line), set.key]))));
    return [...new Set(lines)];
  }

  return {
    nameCount: names.length,
    games: index.games,

    names(typed) {
      if (!isEnoughTyped(typed)) return [];
      const search = searchFor(typed);
      const lines = byName(search);
      const found = lines.length === 0 && search.words.length > 1 ? byNameAndSet(search) : lines;
      return found.slice(0, MAX_SUGGESTIONS).flatMap(line => names[line] ?? []);
    },

    sets(name, typed) {
      const letters = lettersOf(searchKey(name));
      if (!letters) return [];
      const alike = startingWith(letters, Infinity).filter(
        line => lettersOf(keyOf(line)) === letters,
      );
      const closest = [
        alike.filter(line => names[line] === tidyText(name)),
        alike.filter(line => sameName(names[line] ?? '', name)),
        alike,
      ].find(lines => lines.length > 0);
      const { matches, rank } = searchFor(typed);
      const found = [...new Set(closest?.flatMap(setsOf))].filter(
        set => set.name !== '' && matches(set.key),
      );
      return sortBy(found, [set => rank(set.key), set => set.key.spaced])
        .slice(0, MAX_SUGGESTIONS)
        .map(set => set.name);
    },
  };
}
