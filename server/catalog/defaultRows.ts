import { cards } from '@flesh-and-blood/cards';
import pokemon from 'pokemon';
import type { CardRow } from './catalog';

/** Real names that need no network. The Pokémon package lists species, so those have no set. */
export const defaultRows = (): CardRow[] => [
  ...pokemon.all().map(name => ({ name, game: 'Pokémon', setName: '' })),
  ...cards.flatMap(({ name, sets }) =>
    (sets.length ? sets : ['']).map(setName => ({ name, game: 'Flesh and Blood', setName })),
  ),
];
