import { indexCards, type CatalogCard } from '../src/shared/utils/search/catalogIndex';
import { searchOf } from '../src/shared/utils/search/catalogSearch';
import type { Steps } from '../src/shared/utils/steps';

function finished<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

export function searchable(cards: CatalogCard[]) {
  const index = finished(indexCards(cards));
  return { index, search: finished(searchOf(index)) };
}

/** A card database of these names, each with its set where one is given. */
export function catalogOf(rows: (string | [name: string, setName: string])[]) {
  const cards = rows.map(row => {
    const [name, setName] = typeof row === 'string' ? [row, ''] : row;
    return { name, setName, game: 'Pokémon' };
  });
  return searchable(cards).search;
}
