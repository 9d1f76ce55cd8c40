import fc from 'fast-check';
import sumBy from 'lodash-es/sumBy';
import { link, Shop } from '../../../../test/shop';
import { pin, tidy, Till } from '../../../../test/till';
import { costAtRate } from '../changes/estimates';
import { findTransaction } from '../model/lookup';
import {
  copiesToLink,
  likelyStock,
  salesNeedingCost,
  uncostedLines,
  uncostedTradeOf,
} from '../reports/stock/needsCost';

let shop: Shop;
beforeEach(() => {
  shop = new Shop();
});

const waiting = () => salesNeedingCost(shop.ledger, '2027-01-01', '2027-01-31').sales;
const now = sale => findTransaction(shop.ledger, sale);
const firstLine = sale => uncostedLines(shop.ledger, now(sale))[0];
const linkTo = (sale, item) => tidy(shop, sale, 'link', firstLine(sale).id, item);
const give = (sales, rate) => shop.estimate(rate, sales);

test('linking a card gives an exact cost, and leaves the rest of the sale as it was rung', () => {
  const card = shop.addItem();
  const payments = [
    { method: 'cash', cents: 1500 },
    { method: 'venmo', cents: 1000 },
  ] as const;
  const sale = shop.sell(2500, { payments: [...payments], notes: 'Rush', cardNames: ['zard'] });
  expect(waiting()).toEqual([sale]);
  linkTo(sale, card);
  const { createdAt } = sale;
  expect(now(sale)).toMatchObject({ costBasisCents: 1000, cardNames: ['Charizard'], cardCount: 1 });
  expect(now(sale)).toMatchObject({ totalCents: 2500, payments, notes: 'Rush', createdAt });
  expect([waiting(), shop.stockOf(card).left]).toEqual([[], 0]);
});

test('a sale waits until each of its lines has a cost', () => {
  const sale = shop.sell(4000, { cardCount: 2, cardNames: ['zard'] });
  linkTo(sale, shop.addItem());
  expect([waiting().length, uncostedLines(shop.ledger, now(sale))]).toMatchObject([
    1,
    [{ units: 1, shareCents: 1500 }],
  ]);
  tidy(shop, sale, 'editLine', 'mine', firstLine(sale).id, { cost: '0' });
  expect([waiting(), shop.profit(sale)]).toEqual([[], 3000]);
});

test('chips offer the typed name, the sticker, the price per card and the pinned', () => {
  const [named, sticker, each, box] = [
    shop.addItem({ name: 'Mr. Mime', sellCents: 700 }),
    shop.addItem({ name: 'Lugia', sellCents: 1200 }),
    shop.addItem({ name: 'Pack', sellCents: 400, left: 9 }),
    shop.addItem({ name: 'Dollar box', sellCents: 100, left: 2 }),
  ];
  shop.addItem({ name: 'Unrelated', sellCents: 5000 });
  pin(shop, box);
  const offers = sale =>
    likelyStock(shop.ledger, firstLine(sale)).map(stock => [
      stock.item,
      copiesToLink(shop.ledger, firstLine(sale), stock),
    ]);
  expect(offers(shop.sell(1200, { cardCount: 3 }))).toEqual([
    [sticker, 1],
    [each, 3],
    [box, 2],
  ]);
  expect(offers(shop.sell(1200, { cardNames: ['mr mime'] }))).toEqual([
    [named, 1],
    [sticker, 1],
    [box, 1],
  ]);
});

test('a linked line of an older format is estimated at the sticker that its card has then', () => {
  const card = shop.addItem({ sellCents: 4500 });
  const sale = shop.sell(6500, { cardCount: 2, links: [link(card)] });
  shop.merge([['orders', { ...sale, lines: [{ ...sale.lines[0], valueCents: undefined }] }]]);
  give([sale], 60);
  shop.reprice(10);
  expect(now(sale).costBasisCents).toBe(1000 + 1200);
});

test('a percentage costs only the part of the price that no linked card accounts for', () => {
  const blank = shop.sell(1001);
  const partly = shop.sell(4500, { cardCount: 2, links: [link(shop.addItem())] });
  const known = shop.sell(900, { otherCostCents: 0 });
  const deleted = shop.sell(700);
  shop.remove(deleted);
  give([blank, partly, known, deleted], 62.5);
  expect([blank, partly, known].map(sale => now(sale)?.costBasisCents)).toEqual([626, 2250, 0]);
  expect([waiting(), now(known)]).toEqual([[], known]);
  shop.undo();
  expect(waiting()).toHaveLength(2);
});

test('the other phone gets the same profit, and a cost given there meanwhile is kept', () => {
  const [first, second] = [shop.sell(1000), shop.sell(2000)];
  const other = new Shop('device-b');
  other.merge(shop.entries);
  other.now += 60_000;
  other.edit(first, { otherCostCents: 100 });
  shop.merge(other.entries);
  other.merge(give([first, second], 50));
  expect([shop.totals().grossCents, other.totals().grossCents]).toEqual([1900, 1900]);
});

test('the cost that is shown beforehand is the cost that profit loses', () => {
  const sales = fc.array(fc.integer({ min: 1, max: 99_999 }), { minLength: 1, maxLength: 12 });
  fc.assert(
    fc.property(sales, fc.integer({ min: 10, max: 1000 }), (prices, tenths) => {
      shop = new Shop();
      prices.forEach(price => shop.sell(price));
      const shown = sumBy(waiting(), sale => costAtRate(shop.ledger, sale, tenths / 10) ?? 0);
      give(waiting(), tenths / 10);
      expect(shop.totals()).toMatchObject({ soldCostCents: shown, unknownRevenueCents: 0 });
    }),
    { seed: 12, numRuns: 40 },
  );
});

test('a card from a trade of unknown cost waits for that trade, and for no buy price', () => {
  const trade = new Till(shop, 'tradein').keys('100+').step('light', 'mine').keys('100+').done();
  const [card] = shop.ledger.dealItems.get(trade.id);
  const sale = new Till(shop).step('pick', card).done();
  expect(uncostedTradeOf(shop.ledger, firstLine(sale).itemId).id).toBe(trade.id);
  expect(uncostedTradeOf(shop.ledger, shop.addItem().id)).toBeUndefined();
  new Till(shop, trade).step('otherCostTyped', '40').done();
  expect([waiting(), now(sale).costBasisCents]).toEqual([[], 4000]);
});
