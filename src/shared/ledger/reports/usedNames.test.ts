import { catalogOf } from '../../../../test/catalog';
import { Shop } from '../../../../test/shop';
import { suggestNames } from './usedNames';

const catalog = catalogOf(['Charizard', 'Charmander', 'Dark Charizard']);

test('names that the seller has used are suggested, with or without the card database', () => {
  const shop = new Shop();
  shop.addItem({ name: 'Charity playmat' });
  shop.on('2027-01-02').buyIn(100, { cardNames: ['Gold Charizard slab', 'charmander'] });
  shop.on('2027-01-03').sell(100, { cardNames: ['Charm bracelet', 'Sleeves'] });
  expect(suggestNames(shop.ledger, catalog, 'char')).toEqual([
    ...['Charm bracelet', 'Charmander', 'Charity playmat', 'Charizard'],
    ...['Gold Charizard slab', 'Dark Charizard'],
  ]);
  expect(suggestNames(shop.ledger, null, 'slab gold')).toEqual(['Gold Charizard slab']);
  expect(suggestNames(shop.ledger, null, 's')).toEqual([]);
});

test('a name goes with its record', () => {
  const shop = new Shop();
  const slip = shop.sell(100, { cardNames: ['Charzard'] });
  expect(suggestNames(shop.ledger, catalog, 'charz')).toEqual(['Charzard']);
  shop.remove(slip);
  expect(suggestNames(shop.ledger, catalog, 'charz')).toEqual([]);
});

test('an old name that starts with the text is not crowded out by newer ones that hold it', () => {
  const shop = new Shop();
  shop.on('2026-01-01').sell(100, { cardNames: ['Mew', 'Box topper'] });
  const boxes = Array.from({ length: 12 }, (_, at) => `Deck box ${at}`);
  shop.on('2027-01-03').sell(100, { cardNames: boxes, cardCount: 12 });
  const names = suggestNames(shop.ledger, catalog, 'box');
  expect([names[0], names.length]).toEqual(['Box topper', 8]);
});

test('an old name that is the typed word comes before newer ones that start with it', () => {
  const shop = new Shop();
  shop.on('2026-01-01').sell(100, { cardNames: ['Mew'] });
  const newer = Array.from({ length: 12 }, (_, at) => `Mewtwo ${at}`);
  shop.on('2027-01-03').sell(100, { cardNames: newer, cardCount: 12 });
  expect(suggestNames(shop.ledger, null, 'mew').slice(0, 2)).toEqual(['Mew', 'Mewtwo 11']);
});
