import type { CatalogIndex } from './catalogIndex';
import { LINE_START, lineFinder } from './lineFinder';
import { searchFor, searchKey } from './search';
import type { Steps } from '../steps';
import { compareText, sameName, tidyText } from '../text';

export const MAX_SUGGESTIONS = 8;
const MIN_TYPED = 2;
/** How many of the names that a word starts are tried for a set that the other words name. */
const TRIED_FOR_SET = 16;

/** A key has no apostrophe and splits a kana from its mark, so what was typed is counted. */
export const isEnoughTyped = (typed: string) =>
  [...typed.trim()].length >= MIN_TYPED && searchFor(typed).words.length > 0;

export interface CatalogSearch {
  nameCount: number;
  games: string[];
  /**
   * Names that start with the typed text, then names that hold it, then names that hold its words,
   * each kind with the most printed first. Failing those, words may name a set: "charizard base".
   */
  names(typed: string): string[];
  /** The sets of the card with this name: those that start with the typed text, then the rest. */
  sets(name: string, typed: string): string[];
}

export function* searchOf(index: CatalogIndex): Steps<CatalogSearch> {
  const keys = index.keys.split('\n');
  const names = index.names.split('\n');
  const setIds = index.setIds.split('\n');
  const find = yield* lineFinder(keys);
  const sets = index.sets.map(name => ({ name, key: searchKey(name) }));

  const setsOf = (line: number) =>
    setIds[line]?.split(',').flatMap(id => sets[Number(id)] ?? []) ?? [];

  function byNameAndSet(typed: string): number[] {
    const { words, matches } = searchFor(typed);
    return words
      .filter(word => word.length >= MIN_TYPED)
      .flatMap(word => find([LINE_START + word], TRIED_FOR_SET))
      .filter(line => setsOf(line).some(set => matches(`${keys[line]} ${set.key}`)));
  }

  return {
    nameCount: names.length,
    games: index.games,

    names(typed) {
      if (!isEnoughTyped(typed)) return [];
      const { words, whole } = searchFor(typed);
      const lines = new Set<number>();
      for (const wanted of [[LINE_START + whole], [whole], ...(words.length > 1 ? [words] : [])]) {
        if (lines.size >= MAX_SUGGESTIONS) break;
        for (const line of find(wanted, MAX_SUGGESTIONS)) lines.add(line);
      }
      const found = lines.size === 0 && words.length > 1 ? new Set(byNameAndSet(typed)) : lines;
      return [...found].slice(0, MAX_SUGGESTIONS).flatMap(line => names[line] ?? []);
    },

    sets(name, typed) {
      const key = searchKey(name);
      if (!key) return [];
      const [letters] = key.split(' ');
      const alike = find([LINE_START + letters], Infinity).filter(
        line => keys[line]?.split(' ')[0] === letters,
      );
      const closest = [
        alike.filter(line => names[line] === tidyText(name)),
        alike.filter(line => sameName(names[line] ?? '', name)),
        alike,
      ].find(lines => lines.length > 0);
      const { matches, starts } = searchFor(typed);
      return [...new Set(closest?.flatMap(setsOf))]
        .filter(set => set.name !== '' && matches(set.key))
        .sort((a, b) => Number(starts(b.key)) - Number(starts(a.key)) || compareText(a.key, b.key))
        .slice(0, MAX_SUGGESTIONS)
        .map(set => set.name);
    },
  };
}
