import { wayToFit } from './wayToFit';

test.each([
  ['sale', 3, 1, 'To add another, delete 1 order, or subscribe'],
  ['tradein', 10, 1, 'To add another, delete 8 trade-ins, or subscribe'],
  ['item', 4, 3, 'To add these 3, delete 2 inventory cards, or subscribe'],
  ['item', 1, 30, 'There is room for 4 of these 30. Leave out 26, or subscribe'],
  [
    'item',
    7,
    30,
    'There is room for none of these 30. To add even one, delete 3 inventory cards, or subscribe',
  ],
] as const)('%s: %i held and %i wanted', (what, used, wanted, words) => {
  expect(wayToFit(what, used, wanted)).toBe(words);
});
