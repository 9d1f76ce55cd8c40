import { applyAsTyped, importList, previewOf } from '../../../../../test/listImports';
import { card, list, sellOne, shelf, stock, sync } from '../../../../../test/shelves';
import { Shop } from '../../../../../test/shop';
import { stockTotals } from '../../reports/stock/inventory';
import { planUndo } from './undoImport';

let a: Shop, b: Shop;
beforeEach(() => {
  a = new Shop('a');
  b = new Shop('b').on('2027-01-06', '15:00');
});

const lot = list('Charizard,1,100', 'Pidgey,1,1');
const bought = { intent: 'purchase', costBy: 'total', total: '60' } as const;
const asBuyIn = { ...bought, buyIn: true };
const lotShelf = ['Charizard: 1 at 10000 for 5941', 'Pidgey: 1 at 100 for 59'];

describe('with one of its cards held', () => {
  beforeEach(() => a.addItem({ acquiredAt: '2027-01-01' }));

  test('a list waits to be told what it is', () => {
    expect(() => applyAsTyped(a, lot)).toThrow('Say what this list is');
    expect(() => applyAsTyped(a, lot, { costBy: 'total', total: '60' })).toThrow(
      'Say what this list is',
    );
  });

  test.each([bought, asBuyIn])('60: new cards are added beside it (%j)', values => {
    applyAsTyped(a, lot, values);
    expect(shelf(a)).toEqual(['Charizard: 1 at 2500 for 1000', ...lotShelf]);
    expect(a.totals().netCashCents).toBe(values === asBuyIn ? -6000 : 0);
  });
});

test('the same list is not bought twice, unless the seller says so', () => {
  applyAsTyped(a, lot, asBuyIn);
  expect(applyAsTyped(a, lot, asBuyIn).stored).toEqual([]);
  applyAsTyped(a, lot, { ...asBuyIn, again: true });
  expect([stockTotals(stock(a)).units, a.totals().paidCents]).toEqual([4, 12_000]);
});

test('a card that was bought by list is found by a later update, whatever it is called here', () => {
  applyAsTyped(a, lot, bought);
  a.editItem(card(a, 'pidgey'), { name: 'Bird' });
  importList(a, list('Pidgey,1,2'));
  expect(shelf(a)).toEqual(['Bird: 1 at 200 for 59', lotShelf[0]]);
});

test('a total replaces the list’s costs where it has them all, and is beside them otherwise', () => {
  applyAsTyped(a, list('Abra,1,10,9', 'Mew,1,30,28'), asBuyIn);
  expect(shelf(a)).toEqual(['Abra: 1 at 1000 for 1500', 'Mew: 1 at 3000 for 4500']);
  applyAsTyped(b, list('Abra,1,10,9', 'Mew,1,30'), asBuyIn);
  expect([b.totals().paidCents, ...shelf(b)]).toEqual([
    6900,
    'Abra: 1 at 1000 for 900',
    'Mew: 1 at 3000 for 6000',
  ]);
});

describe('a list’s buy-in', () => {
  test('is a deal like any other, on its own day', () => {
    applyAsTyped(a, lot, { ...asBuyIn, method: 'venmo', dayKey: '2027-01-02' });
    const [deal] = a.ledger.deals.values();
    expect(a.totals('2027-01-02', '2027-01-02')).toMatchObject({
      paidCents: 6000,
      cardsIn: 2,
      netCashCents: 0,
      untrackedCents: 0,
    });
    expect([...deal.cardNames].sort()).toEqual(['Charizard', 'Pidgey']);
    a.edit(deal, { amountCents: 10_100 });
    expect(stock(a).map(row => row.leftCents)).toEqual([10_000, 100]);
  });

  test('shares its cost equally while a card has no price', () => {
    applyAsTyped(a, list('Abra,2,10', 'Mew,1,'), asBuyIn);
    expect(shelf(a)).toEqual(['Abra: 2 at 1000 for 4000', 'Mew: 1 at 0 for 2000']);
  });

  test('is undone with its cards, can be imported again, and stays whole once one has sold', () => {
    const first = applyAsTyped(a, lot, asBuyIn);
    a.bulk(planUndo(a.ledger, first.receipt).change);
    expect([stock(a), a.totals().paidCents]).toEqual([[], 0]);
    const { receipt } = applyAsTyped(a.on('2027-01-07'), lot, asBuyIn);
    expect([shelf(a), a.totals('2027-01-07').paidCents, a.totals().paidCents]).toEqual([
      lotShelf,
      6000,
      6000,
    ]);
    sellOne(a, 'pidgey');
    expect(a.bulk(planUndo(a.ledger, receipt, true).change)).toEqual([]);
  });
});

describe('two phones', () => {
  test.each([
    [bought, bought, 0],
    [asBuyIn, asBuyIn, 6000],
    [bought, asBuyIn, 6000],
  ])('that import the same purchase make one set (%j, %j)', (onA, onB, paidCents) => {
    applyAsTyped(a, lot, onA);
    const sale = sellOne(a, 'pidgey');
    applyAsTyped(b, lot, onB);
    sync(a, b);
    expect(shelf(a)).toEqual([lotShelf[0], 'Pidgey: 0 at 100 for 0']);
    for (const shop of [a, b]) {
      expect(shop.totals()).toMatchObject({ paidCents, untrackedCents: 0, soldCostCents: 59 });
      expect(shop.profit(sale)).toBe(441);
    }
  });

  test.each([
    ['are said to be', { intent: 'purchase' }, false],
    ['have a total paid', { costBy: 'total', total: '60' }, false],
    ['follow the shop’s first list', {}, true],
  ])('keep two lists that share a card apart, where they %s purchases', (_, values, stocked) => {
    if (stocked) importList(a, list('Onix,1,2'));
    sync(a, b);
    applyAsTyped(a, lot, values);
    applyAsTyped(b, list('Charizard,1,100', 'Rattata,1,1'), values);
    sync(a, b);
    expect(stock(a, 'charizard')).toHaveLength(2);
  });
});

test('a list says how many unnamed cards it may hold again', () => {
  a.stock(a.buyIn(1000), [{ name: undefined, quantity: 2 }, { name: 'Mew' }]);
  expect(previewOf(a, lot).match.unnamedCopies).toBe(2);
});
