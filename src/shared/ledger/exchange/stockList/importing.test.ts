import fc from 'fast-check';
import sumBy from 'lodash-es/sumBy';
import { books, importList } from '../../../../../test/listImports';
import { link, runSteps, Shop } from '../../../../../test/shop';
import { csvText } from '../../../utils/csv';
import { certaintyOf } from '../../costing/profit';
import { allRecords } from '../../model/lookup';
import { listStock, stockTotals } from '../../reports/inventory';
import { rankCards } from '../../reports/ranking';
import { planMerge } from '../merge';
import { sharedHeader, sharedRow } from './sharing';
import { planUndo } from './undoImport';

function sync(a: Shop, b: Shop) {
  const [fromA, fromB] = [allRecords(a.ledger), allRecords(b.ledger)];
  a.merge(runSteps(planMerge(a.ledger, fromB, a.now)).changes);
  b.merge(runSteps(planMerge(b.ledger, fromA, b.now)).changes);
  expect(shelf(a)).toEqual(shelf(b));
}

const stock = (shop: Shop, query = '') =>
  listStock(shop.ledger, { filter: 'all', sort: 'name', query, today: shop.today });
const card = (shop: Shop, name: string) => stock(shop, name)[0].item;
/** "Mew: 3 at 500 for 600": what is left, its price, and what it cost together. */
const shelf = (shop: Shop) =>
  stock(shop).map(
    ({ item, left, leftCents, costUnknown }) =>
      `${item.name}: ${left} at ${item.sellCents} for ${costUnknown ? '?' : leftCents}`,
  );
const sellOne = (shop: Shop, name: string, cents = 500) =>
  shop.sell(cents, { links: [link(card(shop, name))] });
const list = (...rows: string[]) => ['Name,Qty,Price,Cost', ...rows].join('\n');
const shared = (shop: Shop, rows = stock(shop)) =>
  csvText([sharedHeader, ...rows.map(row => sharedRow(row, 'USD'))], books);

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
      costCents: 400,
      potentialCents: 600,
    });
    expect(certaintyOf(sellOne(a, 'mew'))).toBe('unknown');
    expect(a.profit(sellOne(a, 'zubat'))).toBe(300);
  });

  test.each([
    [{ by: 'percent', rate: 62.5 }, 188, 438],
    [{ by: 'total', cents: 1001 }, 300, 701],
  ])('by %j leaves the list’s own, and a card with no price unknown', (costRule, abra, mew) => {
    importList(a, uncosted, { costRule });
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
    ] as const;
    fc.assert(
      fc.property(...given, (rows, cents, priced) => {
        const shop = new Shop();
        const lines = rows.map(([copies, price], at) => `C${at},${copies},${priced ? price : ''}`);
        importList(shop, list(...lines), { costRule: { by: 'total', cents } });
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
    const costRule = { by: 'percent', rate: 50 } as const;
    importList(a, list('Abra,2,5,2', 'Mew,1,9', 'Onix,1,9,8', 'Zubat,1,10'), { costRule });
    expect(shelf(a).map(row => row.split('for ')[1])).toEqual(['200', '400', '400', '500']);
    expect([a.profit(sale), certaintyOf(a.record(sale))]).toEqual([300, 'known']);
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
    expect([again.stored, again.match.heldCopies]).toEqual([[], 6]);
  });

  test('knows a card that was added by hand, and tells printings apart', () => {
    a.addItem({ name: 'Mew', setName: 'Promo', number: '008', variant: 'Japanese, Foil' });
    const rows = 'Name,Set,Number,Foil,Language\nMew,promo,8,yes,ja\nMew,Promo,8,no,ja';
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

  test('brings back no card that was sold out or deleted', () => {
    importList(a, list('Abra,1,5,2', 'Mew,1,9,4'));
    sellOne(a, 'abra');
    a.removeItem(card(a, 'mew'));
    const { stored, match } = importList(a, list('Abra,1,5,2', 'Mew,1,9,4'), { recount: true });
    expect([stored, match.removed]).toEqual([[], ['Mew']]);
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
    importList(told, list('Abra,3,5'), { costRule: { by: 'percent', rate: 60 } });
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

describe('a shared list', () => {
  const fields = (shop: Shop) =>
    stock(shop).map(({ item, left, leftCents, costUnknown }) => {
      const { id, name, setName, number, variant, condition, sellCents, acquiredAt, notes } = item;
      const details = [id, name, setName, number, variant, condition, sellCents, acquiredAt, notes];
      return [...details, left, leftCents, costUnknown];
    });

  beforeEach(() => {
    const odd = { setName: '=SUM(A1)', variant: 'English', notes: '- "mint",\nsay' };
    a.addItem({ name: '+2 Mace', ...odd, number: '007/100', condition: 'HP', left: 4 });
    a.addItem({ name: 'Flabébé', buyCents: null, sellCents: 0, acquiredAt: '2026-02-03' });
    a.addItem({ name: 'Flabébé', buyCents: 0, acquiredAt: '2026-12-01' });
    a.addItem({ name: 'Total', buyCents: 300, sellCents: 0 });
    a.stock(a.buyIn(1001), [{ name: 'Lot', quantity: 2, sellCents: 900 }]);
    sellOne(a, 'mace');
  });

  test('imports back the same on another phone, and a sync then doubles nothing', () => {
    importList(b, shared(a));
    expect(fields(b)).toEqual(fields(a));
    const before = fields(a);
    sync(a, b);
    expect(fields(b)).toEqual(before);
  });

  test('changes nothing here, even a filtered one, until a cell is edited', () => {
    for (const rows of [stock(a), stock(a, 'flab').slice(1)]) {
      expect(importList(a, shared(a, rows), { recount: true }).stored).toEqual([]);
    }
    const text = shared(a, stock(a, 'lot'));
    a.editItem(card(a, 'lot'), { name: 'Renamed' });
    const copied = text.split('\r\n')[1].replace('Lot', 'New');
    importList(a, text.replace('9.00', '12.00') + copied);
    expect(shelf(a).slice(3, 5)).toEqual(['New: 2 at 900 for 1001', 'Renamed: 2 at 1200 for 1001']);
  });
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
