import fc from 'fast-check';
import { importList } from '../../../../../test/listImports';
import { stock } from '../../../../../test/shelves';
import { link, Shop } from '../../../../../test/shop';

let shop: Shop;
beforeEach(() => {
  shop = new Shop();
});

const mews = (...rows: string[]) =>
  ['Name,Notes,Qty,Sell price,Buy price', ...rows.map(row => `Mew,${row}`)].join('\n');
/** "notes, left, price, cost" of each batch, in dollars. */
const batches = (of = shop) =>
  stock(of)
    .map(({ item, left, buyCents }) =>
      [item.notes, left, item.sellCents / 100, buyCents / 100].join(),
    )
    .sort();
const batch = (notes: string) => stock(shop).find(row => row.item.notes === notes).item;
const again = (...rows: string[]) => importList(shop, mews(...rows), { recount: true });

test('61: batches are found by their notes, in any order', () => {
  importList(shop, mews('plain,1,40,', 'signed,1,200,'));
  importList(shop, mews('signed,1,220,', 'plain,1,45,'));
  expect(batches()).toEqual(['plain,1,45,0', 'signed,1,220,0']);
});

test.each([
  ['their costs', [',2,40,20', ',3,40,30'], [',1,35,30', ',4,50,20'], [',1,35,30', ',4,50,20']],
  ['their prices alone', [',1,40,', ',3,45,'], [',2,50,', ',1,45,'], [',1,45,0', ',2,50,0']],
  [
    'what is left, when a note has changed',
    ['a,1,40,', 'b,1,200,'],
    ['c,2,220,', 'a,1,45,'],
    ['a,1,45,0', 'b,2,220,0'],
  ],
  [
    'their notes, when one is gone',
    ['a,1,40,', 'b,1,200,'],
    ['a,1,45,'],
    ['a,1,45,0', 'b,0,200,0'],
  ],
  [
    'their notes, when one is new',
    ['a,1,40,20'],
    ['b,2,90,50', 'a,1,45,20'],
    ['a,1,45,20', 'b,2,90,50'],
  ],
  [
    'nothing, when one row counts them all',
    [',1,40,20', ',2,42,30'],
    [',3,50,'],
    [',1,50,20', ',2,50,30'],
  ],
  ['nothing, when two rows count one', [',3,40,20'], [',2,40,20', 'case,1,40,20'], [',3,40,20']],
])('prices and counts go to batches that are told apart by %s', (_, first, later, expected) => {
  importList(shop, mews(...first));
  again(...later);
  expect(batches()).toEqual(expected);
  expect(again(...later).stored).toEqual([]);
});

test('a price that could be either batch’s is named, and not applied', () => {
  importList(shop, mews(',1,40,', ',1,200,'));
  const { stored, outcome } = importList(shop, mews(',1,45,'));
  expect([stored, outcome.notApplied]).toEqual([[], [expect.stringContaining('which batch')]]);
});

test('a batch that was sold or deleted stays so, and gives its count to no other', () => {
  const rows = ['a,2,10,1', 'b,2,20,2', 'c,2,30,3'];
  importList(shop, mews(...rows));
  shop.sell(1000, { links: [link(batch('a'), 2)] });
  shop.removeItem(batch('b'));
  expect(again(...rows).stored).toEqual([]);
});

test('any order of a list’s rows gives the same batches, on this phone and another', () => {
  const row = fc.tuple(
    fc.constantFrom('', 'a', 'b'),
    fc.integer({ min: 1, max: 3 }),
    fc.constantFrom('', '11', '12', '13'),
    fc.constantFrom('', '1', '2'),
  );
  const lists = fc
    .array(row.map(String), { minLength: 1, maxLength: 7 })
    .chain(rows =>
      fc.tuple(fc.constant(rows), fc.shuffledSubarray(rows, { minLength: rows.length })),
    );
  fc.assert(
    fc.property(lists, ([rows, shuffled]) => {
      const [a, b] = [new Shop('a'), new Shop('b')];
      importList(a, mews(...rows));
      importList(b, mews(...shuffled));
      const byId = (of: Shop) =>
        stock(of).map(({ item, left }) => [
          item.id,
          left,
          item.notes,
          item.sellCents,
          item.buyCents,
        ]);
      expect(byId(b)).toEqual(byId(a));
      expect(importList(a, mews(...shuffled), { recount: true }).stored).toEqual([]);
    }),
    { seed: 61, numRuns: 150 },
  );
});
