import fc from 'fast-check';
import sumBy from 'lodash-es/sumBy';
import { applyAsTyped, importList } from '../../../../../test/listImports';
import { card, list, sellOne, shelf, stock, sync } from '../../../../../test/shelves';
import { link, Shop } from '../../../../../test/shop';
import { dollars } from '../../../../../test/till';
import { certaintyOf } from '../../costing/profit';
import { rankCards } from '../../reports/ranking';
import { stockTotals } from '../../reports/stock/inventory';
import { noRepricing } from '../../stockForms/priceForm';
import { cardsOfImport, planUndo } from './undoImport';

let a: Shop, b: Shop;
beforeEach(() => {
  a = new Shop('a');
  b = new Shop('b').on('2027-01-06', '15:00');
});

describe('cost', () => {
  const uncosted = list('Abra,3,1', 'Mew,1,7', 'Onix,1,,', 'Zubat,2,5,2');

  test('that is missing is unknown, in potential profit and in a sale', () => {
    importList(a, uncosted);
    expect(stockTotals(stock(a))).toEqual({
      units: 7,
      uncostedUnits: 5,
      leftOutUnits: 5,
      costCents: 400,
      potentialCents: 600,
    });
    expect(certaintyOf(sellOne(a, 'mew'))).toBe('unknown');
    expect(a.profit(sellOne(a, 'zubat'))).toBe(300);
  });

  test.each([
    [{ costBy: 'percent', percent: '62.5' }, 188, 438],
    [{ costBy: 'total', total: '10.01' }, 300, 701],
  ])('by %j leaves the list’s own, and a card with no price unknown', (values, abra, mew) => {
    importList(a, uncosted, values);
    expect(shelf(a)).toEqual([
      `Abra: 3 at 100 for ${abra}`,
      `Mew: 1 at 700 for ${mew}`,
      'Onix: 1 at 0 for ?',
      'Zubat: 2 at 500 for 400',
    ]);
  });

  test('of a total paid is used up to the cent by selling everything', () => {
    const row = fc.tuple(fc.integer({ min: 1, max: 4 }), fc.integer({ min: 1, max: 99 }));
    const given = [
      fc.array(row, { minLength: 1, maxLength: 6 }),
      fc.nat(50_000),
      fc.boolean(),
      fc.constantFrom({}, { intent: 'purchase' }, { intent: 'purchase', buyIn: true }),
    ] as const;
    fc.assert(
      fc.property(...given, (rows, cents, priced, values) => {
        const shop = new Shop();
        const lines = rows.map(([copies, price], at) => `C${at},${copies},${priced ? price : ''}`);
        importList(shop, list(...lines), {
          costBy: 'total',
          total: dollars.typed(cents),
          ...values,
        });
        const sales = stock(shop).flatMap(({ item, left }) =>
          Array.from({ length: left }, () => shop.sell(0, { links: [link(item)] })),
        );
        expect(sumBy(sales, 'costBasisCents')).toBe(cents);
      }),
      { seed: 14, numRuns: 40 },
    );
  });

  test('is filled in by a later list, for past sales too, and is never wiped or changed', () => {
    importList(a, list('Abra,2,5', 'Mew,1,9,4', 'Onix,1,9,4', 'Zubat,1,10'));
    const sale = sellOne(a, 'abra');
    const half = { costBy: 'percent', percent: '50' } as const;
    importList(a, list('Abra,2,5,2', 'Mew,1,9', 'Onix,1,9,8', 'Zubat,1,10'), half);
    expect(shelf(a).map(row => row.split('for ')[1])).toEqual(['200', '400', '400', '500']);
    expect([a.profit(sale), certaintyOf(a.record(sale))]).toEqual([300, 'known']);
  });

  test('can be a total paid on a later import, for sold copies too', () => {
    const lot = list('Abra,3,1', 'Mew,1,7');
    importList(a, lot);
    const sale = sellOne(a, 'abra');
    applyAsTyped(a, lot, { costBy: 'total', total: '10.01' });
    expect([a.record(sale).costBasisCents, ...shelf(a)]).toEqual([
      100,
      'Abra: 2 at 100 for 200',
      'Mew: 1 at 700 for 701',
    ]);
  });

  test('stands in for a missing price, but never over a price that is set', () => {
    importList(a, list('Mew,1,,4'));
    expect(shelf(a)).toEqual(['Mew: 1 at 400 for 400']);
    a.editItem(card(a, 'mew'), { sellCents: 900 });
    expect(importList(a, list('Mew,1,,4')).stored).toEqual([]);
  });
});

describe('importing again', () => {
  const first = list('Abra,3,5,2', 'Mew,1,9,4', 'Mew,2,9,3');

  test('stores nothing, however the rows are ordered, spelled or renamed here', () => {
    importList(a, first);
    a.editItem(card(a, 'abra'), { name: 'Abra (shadowless)', condition: 'LP' });
    const again = importList(a, list('MEW,2,9,3', 'abra,3,5,2', 'Méw,1,9,4'), { recount: true });
    expect([again.stored, again.outcome.heldCopies]).toEqual([[], 6]);
  });

  test('knows a card that was added by hand, and tells printings apart', () => {
    a.addItem({ name: 'Mew', setName: 'Promo', number: '008', variant: 'Japanese, Foil' });
    const rows = 'Name,Set,Card number,Foil,Language\nMew,promo,8,yes,ja\nMew,Promo,8,no,ja';
    importList(a, rows);
    expect(
      stock(a, 'mew 8 japanese')
        .map(row => row.item.variant)
        .sort(),
    ).toEqual(['Japanese', 'Japanese, Foil']);
  });

  test('updates prices unless told not to, and counts only when told to', () => {
    importList(a, first);
    const later = list('Abra,5,6,2', 'Mew,1,9,4', 'Onix,1,1,1');
    importList(a, later, { updatePrices: false });
    expect(shelf(a)[0]).toBe('Abra: 3 at 500 for 600');
    importList(a, later);
    expect(shelf(a)[0]).toBe('Abra: 3 at 600 for 600');
    const { stored } = importList(a, later, { recount: true });
    expect(new Set(stored.map(([, record]) => record.kind))).toEqual(new Set(['recount']));
    expect([shelf(a)[0], sumBy(stock(a, 'mew'), 'left')]).toEqual(['Abra: 5 at 600 for 1000', 1]);
  });

  test.each([
    [0, 0],
    [1, 1],
    [2, 2],
    [3, 2],
    [5, 4],
  ])('with 3 imported and 1 sold, a list of %i leaves %i', (listed, left) => {
    importList(a, list('Abra,3,5,2'));
    sellOne(a, 'abra');
    importList(a, list(`Abra,${listed},5,2`), { recount: true });
    expect(stock(a)[0].left).toBe(left);
    expect(importList(a, list(`Abra,${listed},5,2`), { recount: true }).stored).toEqual([]);
  });

  test('leaves the price of a card that has since been graded', () => {
    importList(a, list('Mew,1,9,4'));
    a.addCardCost(card(a, 'mew'), { amount: '25', variant: 'PSA 10', sell: '300' });
    expect(importList(a, list('Mew,1,10,4'), { recount: true }).stored).toEqual([]);
  });

  test('with the same rounding changes no sticker, and costs go by the list’s own prices', () => {
    const values = {
      prices: { ...noRepricing, stepCents: 100, minimum: '2' },
      costBy: 'percent',
      percent: '50',
    };
    importList(a, list('Abra,1,0.30', 'Mew,1,9.40'), values);
    expect(shelf(a)).toEqual(['Abra: 1 at 200 for 15', 'Mew: 1 at 900 for 470']);
    expect(importList(a, list('Abra,1,0.45', 'Mew,1,8.60'), values).stored).toEqual([]);
  });

  test('brings back no card that was sold out or deleted', () => {
    importList(a, list('Abra,1,5,2', 'Mew,1,9,4'));
    sellOne(a, 'abra');
    a.removeItem(card(a, 'mew'));
    const { stored, outcome } = importList(a, list('Abra,1,5,2', 'Mew,1,9,4'), { recount: true });
    expect([stored, outcome.notApplied]).toEqual([[], [expect.stringMatching(/^Mew: deleted/)]]);
  });
});

describe('two phones that import one list, work apart and sync', () => {
  const both = list('Abra,3,5,2', 'Mew,1,9,4', 'Onix,2,3,1');

  test('have each card once, less what either sold, with the first one’s edits and deletes', () => {
    importList(a, both);
    sellOne(a, 'abra');
    a.editItem(card(a, 'abra'), { sellCents: 700 });
    a.removeItem(card(a, 'mew'));
    importList(b, both);
    sellOne(b, 'abra');
    sync(a, b);
    expect(shelf(a)).toEqual(['Abra: 1 at 700 for 200', 'Onix: 2 at 300 for 200']);
    expect(importList(b, list('Abra,3,7,2', 'Mew,1,9,4'), { recount: true }).stored).toEqual([]);
  });

  test('do not take a sale off twice when the later list already knows of it', () => {
    importList(a, both);
    sellOne(a, 'abra');
    importList(b, list('Abra,2,5,2'));
    sync(a, b);
    expect(shelf(b)[0]).toBe('Abra: 2 at 500 for 400');
  });

  test.each(['a', 'b'])('keep the cost that %s gave, also for the other’s sale', costed => {
    const [told, untold] = costed === 'a' ? [a, b] : [b, a];
    importList(told, list('Abra,3,5'), { costBy: 'percent', percent: '60' });
    importList(untold, list('Abra,3,5'));
    const sale = sellOne(untold, 'abra');
    sync(a, b);
    expect(shelf(a)).toEqual(['Abra: 2 at 500 for 600']);
    expect([a.profit(sale), b.profit(sale), certaintyOf(a.record(sale))]).toEqual([
      200,
      200,
      'known',
    ]);
  });

  test('take the later list’s prices, which undo no edit, delete or cost of the other', () => {
    importList(a, both);
    sync(a, b);
    importList(a, list('Abra,3,6,2', 'Zubat,1,1,1'));
    a.editItem(card(a, 'onix'), { name: 'Onix (holo)' });
    a.removeItem(card(a, 'mew'));
    importList(b, list('Zubat,1,1'));
    importList(b, list('Abra,3,7,2', 'Mew,1,8,4', 'Onix,2,4,1', 'Zubat,1,2'));
    sync(a, b);
    expect(shelf(a)).toEqual([
      'Abra: 3 at 700 for 600',
      'Onix (holo): 2 at 400 for 200',
      'Zubat: 1 at 200 for 100',
    ]);
  });

  test('bring back no sale by both applying a changed count', () => {
    importList(a, both);
    sync(a, b);
    importList(a, list('Abra,6,5,2'), { recount: true });
    sellOne(a, 'abra');
    importList(b, list('Abra,6,5,2'), { recount: true });
    sync(a, b);
    expect(shelf(a)[0]).toBe('Abra: 5 at 500 for 1000');
  });

  test('end the same in any order of imports, sales and syncs', () => {
    const step = fc.tuple(fc.boolean(), fc.constantFrom('import', 'abra', 'onix', 'sync'));
    fc.assert(
      fc.property(fc.array(step, { maxLength: 12 }), steps => {
        const shops = [new Shop('a'), new Shop('b').on('2027-01-06', '12:01')] as const;
        const sold = { abra: 0, onix: 0 };
        importList(shops[0], list('Abra,20,5,2', 'Onix,20,3,1'));
        for (const [second, action] of steps) {
          const shop = shops[second ? 1 : 0];
          if (action === 'sync') sync(...shops);
          else if (action === 'import') {
            importList(shop, list('Abra,20,5,2', 'Onix,20,3,1'), { recount: true });
          } else if (stock(shop).length > 0) {
            sellOne(shop, action);
            sold[action] += 1;
          }
        }
        sync(...shops);
        expect(stock(shops[1]).map(row => row.left)).toEqual([20 - sold.abra, 20 - sold.onix]);
        expect(shops[1].totals().soldCostCents).toBe(200 * sold.abra + 100 * sold.onix);
      }),
      { seed: 14, numRuns: 40 },
    );
  });
});

test('Undo takes back cards, prices, counts and costs, keeps what was sold, and can be imported over', () => {
  importList(a, list('Abra,3,5', 'Mew,1,9,4'));
  const before = shelf(a);
  const later = list('Abra,4,6,2', 'Mew,1,8,4', 'Onix,2,3,1', 'Zubat,2,1,1');
  const { receipt } = importList(a, later, { recount: true });
  sellOne(a, 'zubat');
  const after = shelf(a);
  sync(a, b);
  const { change, kept } = planUndo(a.ledger, receipt);
  a.bulk(change);
  sync(a, b);
  expect([shelf(b), kept]).toEqual([[...before, 'Zubat: 1 at 100 for 100'], 1]);
  importList(b, later, { recount: true });
  sync(a, b);
  expect(shelf(a)).toEqual(after);
});

test.each([
  ['an update', {}, ['Mew: 2 at 5000 for 4000'], 0],
  [
    'a buy-in',
    { intent: 'purchase', costBy: 'total', total: '100', buyIn: true },
    ['Lugia: 1 at 10000 for 4000', 'Mew: 2 at 5000 for 4000'],
    10_000,
  ],
])('Undo of %s keeps what the other phone had sold from', (_, values, left, paidCents) => {
  const rows = paidCents
    ? list('Mew,3,50,', 'Lugia,1,100,')
    : list('Mew,3,50,20', 'Lugia,1,100,60');
  const { receipt } = applyAsTyped(a, rows, values);
  sync(a, b);
  sellOne(b, 'mew', 5000);
  a.bulk(planUndo(a.ledger, receipt).change);
  sync(a, b);
  const settled = a.entries;
  sync(a, b);
  expect([shelf(a), a.entries]).toEqual([left, settled]);
  for (const shop of [a, b]) expect(shop.totals()).toMatchObject({ grossCents: 3000, paidCents });
  a.removeItem(card(a, 'mew'));
  sync(a, b);
  expect(stock(b, 'mew')).toEqual([]);
});

test('Undo keeps a card that has been edited or repriced, unless told not to', () => {
  const { receipt } = importList(a, list('Abra,3,5', 'Mew,1,9', 'Onix,1,2'));
  a.editItem(card(a, 'abra'), { notes: 'Top case' });
  a.editItem(card(a, 'mew'), { sellCents: 1000 });
  a.bulk(planUndo(a.ledger, receipt).change);
  expect(stock(a).map(row => row.item.name)).toEqual(['Abra', 'Mew']);
  a.bulk(planUndo(a.ledger, receipt, true).change);
  expect(stock(a)).toEqual([]);
});

test.each(['update', 'purchase'])(
  'a total paid is spent once, when an undone %s is imported again',
  intent => {
    const [lot, values] = [
      list('Abra,1,10', 'Mew,1,20', 'Onix,1,30'),
      { intent, costBy: 'total', total: '30' },
    ];
    const { receipt } = applyAsTyped(a, lot, values);
    const sale = sellOne(a, 'onix');
    a.bulk(planUndo(a.ledger, receipt).change);
    applyAsTyped(a, lot, values);
    expect([a.record(sale).costBasisCents, ...stock(a).map(row => row.leftCents)]).toEqual([
      1500, 500, 1000, 0,
    ]);
  },
);

test('Undo knows the cards that a sync has left with the other phone’s import', () => {
  const both = list('Abra,3,1', 'Mew,1,7');
  const [first, second] = [a, b].map(shop => applyAsTyped(shop, both).receipt);
  expect(cardsOfImport(b.ledger, second).sharedCopies).toBe(0);
  sync(a, b);
  expect(cardsOfImport(a.ledger, first)).toMatchObject({ sharedCopies: 0, untouched: [{}, {}] });
  expect(cardsOfImport(b.ledger, second)).toMatchObject({ sharedCopies: 4, untouched: [] });
});

test('a list that awaits an answer is refused', () => {
  expect(() => importList(a, 'Name,Price,Kupno\nMew,9,4.50')).toThrow('Say what “Kupno” holds');
});

test('renaming a card does not split its ranking', () => {
  importList(a, list('Abra,3,5,2'));
  sellOne(a, 'abra');
  a.editItem(card(a, 'abra'), { name: 'Abra (promo)' });
  sellOne(a, 'abra');
  expect(rankCards(a.ledger, a.today, a.today)).toMatchObject([
    { name: 'Abra (promo)', profitCents: 600 },
  ]);
});
