import {
  applyAsTyped,
  importList,
  previewOf,
  shareList,
  withCells,
} from '../../../../../test/listImports';
import { card, list, sellOne, shelf, stock, sync } from '../../../../../test/shelves';
import { Shop } from '../../../../../test/shop';
import { ownersOf } from '../../reports/owed';

let a: Shop;
beforeEach(() => {
  a = new Shop('a');
});

const sams = { owner: ' Sam ', ownerRate: '80' };
const owned = (shop: Shop) =>
  stock(shop)
    .map(({ item, left }) => `${item.owner ?? 'My'} ${item.name}: ${left} at ${item.sellCents}`)
    .sort();

test('a consigned list costs nothing, whatever its owner paid, and its sales are owed', () => {
  applyAsTyped(a, list('Lugia,1,200,90', 'Mew,2,40,'), {
    ...sams,
    costBy: 'total',
    total: '60',
    buyIn: true,
  });
  expect(shelf(a)).toEqual(['Lugia: 1 at 20000 for 0', 'Mew: 2 at 4000 for 0']);
  sellOne(a, 'lugia', 18_000);
  expect(a.totals()).toMatchObject({ paidCents: 0, grossCents: 3600 });
  expect(ownersOf(a.ledger)).toMatchObject([{ name: 'Sam', balanceCents: 14_400, held: 2 }]);
});

test('new cards need the owner’s percentage, and an update of prices does not', () => {
  expect(() => applyAsTyped(a, list('Mew,2,40,'), { owner: 'Sam' })).toThrow('owner’s percentage');
  applyAsTyped(a, list('Mew,2,40,'), sams);
  importList(a, list('Mew,2,45,'), { owner: 'Sam' });
  expect(card(a, 'mew')).toMatchObject({ sellCents: 4500, ownerRate: 80 });
});

test.each(['purchase', 'update'] as const)(
  'each owner’s list finds only that owner’s batch of a card (first as %s)',
  intent => {
    const mew = list('Mew,2,40,');
    applyAsTyped(a, mew, { intent });
    applyAsTyped(a, mew, { intent, ...sams });
    applyAsTyped(a, mew, { intent, owner: 'Kim', ownerRate: '70' });
    importList(a, list('Mew,3,45,'), { owner: 'SAM', recount: true });
    importList(a, list('Mew,2,50,20'), { recount: true });
    expect(owned(a)).toEqual(['Kim Mew: 2 at 4000', 'My Mew: 2 at 5000', 'Sam Mew: 3 at 4500']);
  },
);

test('two phones that import an owner’s list make one set', () => {
  const b = new Shop('b').on('2027-01-06', '15:00');
  for (const phone of [a, b, a]) applyAsTyped(phone, list('Mew,2,40,'), sams);
  sync(a, b);
  expect(owned(a)).toEqual(['Sam Mew: 2 at 4000']);
});

test('a list that comes again without its owner is asked about', () => {
  applyAsTyped(a, list('Mew,2,40,'), sams);
  expect(previewOf(a, list('Mew,2,45,')).match.likelyOwner).toBe('Sam');
  expect(() => applyAsTyped(a, list('Mew,2,40,'))).toThrow('Say what this list is');
  expect(previewOf(a, list('Abra,2,45,')).match.likelyOwner).toBeUndefined();
});

test('an update of the seller’s stock that counts a friend’s copies does not add them again', () => {
  applyAsTyped(a, list('Mew,2,40,', 'Lugia,1,200,'), sams);
  a.addItem({ name: 'Mew', sellCents: 4000 });
  const { outcome, stored } = importList(a, list('Mew,3,40,', 'Lugia,1,200,'), { recount: true });
  expect(stored).toEqual([]);
  expect(outcome.notApplied).toEqual([
    'Mew: it may count the copies that you hold for Sam',
    'Lugia: it may count the copies that you hold for Sam',
  ]);
});

test('an update changes no count of a card that is also held for a friend', () => {
  applyAsTyped(a, list('Mew,1,40,'), sams);
  const own = a.addItem({ name: 'Mew', sellCents: 4000, left: 3 });
  importList(a, list('Mew,2,45,'), { recount: true });
  expect(a.stockOf(own)).toMatchObject({ left: 3, item: { sellCents: 4500 } });
});

test('a shared list reprices a consigned card, and gives it no cost', () => {
  applyAsTyped(a, list('Mew,2,40,'), sams);
  const edited = withCells(shareList(a, true), { Mew: { 'Sell price': '45', 'Buy price': '9' } });
  expect(applyAsTyped(a, edited).outcome.notApplied).toEqual([
    'Mew: Buy price. It is consigned, so it costs you nothing',
  ]);
  expect(shelf(a)).toEqual(['Mew: 2 at 4500 for 0']);
});
