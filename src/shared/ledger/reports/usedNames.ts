import memoize from 'lodash-es/memoize';
import partition from 'lodash-es/partition';
import uniqBy from 'lodash-es/uniqBy';
import {
  isEnoughTyped,
  MAX_SUGGESTIONS,
  type CatalogSearch,
} from '../../utils/search/catalogSearch';
import { perObject } from '../../utils/memo';
import { searchFor, searchKey } from '../../utils/search/search';
import { inSlices, type Steps } from '../../utils/steps';
import { foldText, sameName } from '../../utils/text';
import type { Day, Ledger } from '../model/ledger';
import { transactionsOf } from '../model/lookup';
import { isLive } from '../model/records';

const keyOf = memoize((name: string) => searchKey(name));

/** Distinct names, with their keys as one text that rules most lists out at a glance. */
function listOf(all: string[]) {
  const names = [...new Set(all)];
  const keys = names.map(name => keyOf(name));
  return { names, keys, text: keys.join('\n') };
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
    items.forEach(({ name }) => keyOf(name)),
  );
  for (const day of newestFirst(ledger)) {
    namesOn(day);
    yield 0.5;
  }
}

/** The names on live records that match: those that start with the typed text, the latest first. */
function usedNames(ledger: Ledger, typed: string): string[] {
  const { matches, starts, whole } = searchFor(typed);
  const starting = new Set<string>();
  const holding = new Set<string>();
  const lists = [
    ...newestFirst(ledger).map(day => () => namesOn(day)),
    () => namesIn(ledger.items),
  ];
  for (const list of lists) {
    if (starting.size >= MAX_SUGGESTIONS) break;
    const { names, keys, text } = list();
    const full = holding.size >= MAX_SUGGESTIONS;
    if (full ? !starts(text) && !text.includes(`\n${whole}`) : !matches(text)) continue;
    keys.forEach((key, at) => {
      const found = starts(key) ? starting : holding;
      if (found.size < MAX_SUGGESTIONS && matches(key)) found.add(names[at] ?? '');
    });
  }
  return [...starting, ...holding];
}

/**
 * Up to 8 names: those that start with the typed text, then the rest. In each part the seller's own
 * come first, in the card database's spelling where it has them.
 */
export function suggestNames(
  ledger: Ledger,
  catalog: CatalogSearch | null,
  typed: string,
): string[] {
  if (!isEnoughTyped(typed)) return [];
  const known = catalog?.names(typed) ?? [];
  const used = uniqBy(usedNames(ledger, typed), foldText).map(name =>
    known.includes(name) ? name : (known.find(other => sameName(other, name)) ?? name),
  );
  const { starts } = searchFor(typed);
  return partition([...new Set([...used, ...known])], name => starts(searchKey(name)))
    .flat()
    .slice(0, MAX_SUGGESTIONS);
}
