import fc from 'fast-check';
import sumBy from 'lodash-es/sumBy';
import { link, Shop } from '../../../../test/shop';
import { findTransaction } from '../model/lookup';
import { copiesToLink, likelyStock, salesNeedingCost } from '../reports/needsCost';
import { costAtRate } from './estimates';
import { linkCopies, unlinkCard } from './missingCosts';

let shop: Shop;
beforeEach(() => {
  shop = new Shop();
});

const waiting = () => salesNeedingCost(shop.ledger, '2027-01-01', '2027-01-31').sales;
const now = sale => findTransaction(shop.ledger, sale);
const linkTo = (sale, item, units = 1) =>
  shop.apply(linkCopies(shop.ledger, sale, link(item, units), shop.moment));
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
  expect(() => linkTo(sale, shop.addItem())).toThrow('has a cost already');
});

test('a sale waits until all its cards have a cost, and a card can be taken off again', () => {
  const card = shop.addItem();
  const sale = shop.sell(4000, { cardCount: 2, cardNames: ['Mew'] });
  linkTo(sale, card);
  expect(waiting().map(each => each.cardNames)).toEqual([['Mew', 'Charizard']]);
  shop.apply(unlinkCard(shop.ledger, sale, card.id, shop.moment));
  expect([now(sale)?.cardNames, shop.stockOf(card).left]).toEqual([['Mew'], 1]);
});

test('chips offer the typed name, the sticker, the price per card and the pinned', () => {
  const [named, sticker, each, box] = [
    shop.addItem({ name: 'Mr. Mime', sellCents: 700 }),
    shop.addItem({ name: 'Lugia', sellCents: 1200 }),
    shop.addItem({ name: 'Pack', sellCents: 400, left: 9 }),
    shop.addItem({ name: 'Dollar box', sellCents: 100, left: 2 }),
  ];
  shop.addItem({ name: 'Unrelated', sellCents: 5000 });
  const sale = shop.sell(1200, { cardCount: 3, cardNames: ['mr mime'] });
  const likely = likelyStock(shop.ledger, sale, [box.id]);
  expect(likely.map(stock => stock.item.id)).toEqual(
    [named, sticker, each, box].map(item => item.id),
  );
  expect(
    likely.map(stock => copiesToLink(shop.ledger, sale, stock, stock.item.id === box.id)),
  ).toEqual([1, 1, 3, 2]);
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
