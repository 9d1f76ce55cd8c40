import sortBy from 'lodash-es/sortBy';
import uniqBy from 'lodash-es/uniqBy';
import {
  isEnoughTyped,
  MAX_SUGGESTIONS,
  type CatalogSearch,
} from '../../utils/search/catalogSearch';
import { perObject } from '../../utils/memo';
import { searchFor, type Search } from '../../utils/search/search';
import { keyList, nameKey } from '../../utils/search/searchKey';
import { inSlices, type Steps } from '../../utils/steps';
import { foldText, sameName } from '../../utils/text';
import type { Day, Ledger } from '../model/ledger';
import { transactionsOf } from '../model/lookup';
import { isLive } from '../model/records';

/** Distinct names, and their keys. */
function listOf(all: string[]) {
  const names = [...new Set(all)];
  return { names, keys: keyList(names.map(name => nameKey(name))) };
}

const namesOn = perObject((day: Day) =>
  listOf(
    transactionsOf(day)
      .flatMap(record => record.cardNames)
      .reverse(),
  ),
);

const namesIn = perObject((items: Ledger['items']) =>
  listOf(
    items
      .values()
      .filter(isLive)
      .map(item => item.name),
  ),
);

const newestFirst = ({ dayKeys, days }: Ledger) =>
  dayKeys.flatMap(dayKey => days.get(dayKey) ?? []).reverse();

/** Works out the names' keys, so that no keystroke has to. */
export function* prepareUsedNames(ledger: Ledger): Steps<void> {
  yield* inSlices(ledger.items.values(), [0, 0.5], items =>
    items.forEach(({ name }) => nameKey(name)),
  );
  for (const day of newestFirst(ledger)) {
    namesOn(day);
    yield 0.5;
  }
}

/** The best of the names on live records that match: by rank, then the latest first. */
function usedNames(ledger: Ledger, { placesIn, rank }: Search): string[] {
  let best: { name: string; rank: number }[] = [];
  const seen = new Set<string>();
  function consider({ names, keys }: ReturnType<typeof listOf>) {
    const toBeat = best[MAX_SUGGESTIONS - 1]?.rank;
    if (toBeat !== undefined && rank(keys, toBeat) === toBeat) return;
    for (const place of placesIn(keys)) {
      const name = names[place] ?? '';
      if (seen.has(name)) continue;
      seen.add(name);
      const found = { name, rank: rank(nameKey(name)) };
      if (found.rank >= (best[MAX_SUGGESTIONS - 1]?.rank ?? Infinity)) continue;
      best = sortBy([...best, found], 'rank').slice(0, MAX_SUGGESTIONS);
    }
  }
  for (const day of newestFirst(ledger)) consider(namesOn(day));
  consider(namesIn(ledger.items));
  return best.map(({ name }) => name);
}

/**
 * Up to 8 names, by rank. Among equals the seller's own come first, in the card database's spelling
 * where it has them.
 */
export function suggestNames(
  ledger: Ledger,
  catalog: CatalogSearch | null,
  typed: string,
): string[] {
  if (!isEnoughTyped(typed)) return [];
  const search = searchFor(typed);
  const known = catalog?.names(typed) ?? [];
  const used = uniqBy(usedNames(ledger, search), foldText).map(name =>
    known.includes(name) ? name : (known.find(other => sameName(other, name)) ?? name),
  );
  const names = [...new Set([...used, ...known])];
  return sortBy(names, name => search.rank(nameKey(name))).slice(0, MAX_SUGGESTIONS);
}
