import fc from 'fast-check';
import { link, Shop } from '../../../../test/shop';
import { Refusal } from '../../utils/refusal';
import { listStock } from '../reports/stock/inventory';
import { certaintyOf } from './profit';

let shop: Shop;
beforeEach(() => {
  shop = new Shop();
});

const lots = items => items.map(item => shop.item(item).lotCents);
const priced = (...prices) => prices.map(sellCents => ({ sellCents }));
const listed = () =>
  listStock(shop.ledger, { filter: 'all', sort: 'name', query: '', today: shop.today });

describe('a buy-in', () => {
  test('is spread by sell price', () => {
    const deal = shop.buyIn(14000);
    const items = shop.stock(deal, priced(10000, 6000, 4000));
    expect(items.map(item => item.buyCents)).toEqual([7000, 4200, 2800]);
    expect(items[0]).toMatchObject({ dealId: deal.id, acquiredAt: deal.dayKey });
    expect(shop.totals()).toMatchObject({ untrackedCents: 0, grossCents: 0, paidCents: 14000 });
  });

  test('weighs a row by its quantity', () => {
    const rows = [{ sellCents: 100, quantity: 3 }, { sellCents: 100 }];
    expect(lots(shop.stock(shop.buyIn(1000), rows))).toEqual([750, 250]);
    expect(lots(shop.stock(shop.buyIn(1000), [{ quantity: 4 }, {}]))).toEqual([800, 200]);
  });

  test('gives a fixed row its cost and spreads the rest', () => {
    const rows = [{ fixedCents: 4000 }, ...priced(6000, 4000)];
    expect(lots(shop.stock(shop.buyIn(14000), rows))).toEqual([4000, 6000, 4000]);
  });

  test('refuses costs past the total, and gives none to a card priced at nothing', () => {
    const deal = shop.buyIn(1000);
    expect(() => shop.stock(deal, [{ fixedCents: 1001 }])).toThrow('more than the deal cost');
    expect(lots(shop.stock(deal, priced(500, 0)))).toEqual([1000, 0]);
  });

  test('not added to inventory is spent on untracked stock', () => {
    const deal = shop.buyIn(14000);
    expect(shop.totals()).toMatchObject({ grossCents: 0, netCents: 0, untrackedCents: 14000 });
    shop.stock(deal, [{ fixedCents: 9000 }]);
    expect(shop.totals().untrackedCents).toBe(5000);
  });

  test('takes a second card of one name as its own', () => {
    const deal = shop.buyIn(1000);
    const [item] = shop.stock(deal, [{}]);

    expect(lots([item, ...shop.stock(deal, [{}, { name: 'Card 1' }])])).toEqual([334, 333, 333]);
  });

  test('whose items were deleted can be added again, and shares its cost with what had sold', () => {
    const deal = shop.buyIn(3000);
    const [item] = shop.stock(deal, [{ quantity: 3 }]);
    shop.sell(2500, { links: [link(item)] });
    shop.removeItem(item);
    expect(lots(shop.stock(deal, [{ quantity: 2 }]))).toEqual([2000]);
  });
});

test.each([
  [3, 1000],
  [500, 1200],
])('%i cards for %i cents cost exactly that, however they are sold', (quantity, paid) => {
  const steps = fc.array(fc.record({ undo: fc.boolean(), size: fc.nat() }), { maxLength: 20 });
  const property = fc.property(steps, portions => {
    shop = new Shop();
    const [item] = shop.stock(shop.buyIn(paid), [{ quantity }]);
    const sales = [];
    const left = () => shop.stockOf(item).left;
    const sell = units => sales.push(shop.sell(0, { links: [link(item, units)] }));
    for (const { undo, size } of portions) {
      if (undo && sales.length > 0) shop.remove(sales.splice(size % sales.length, 1)[0]);
      else if (left() > 0) sell(1 + (size % left()));
    }
    if (left() > 0) sell(left());
    expect(shop.totals().grossCents).toBe(-paid);
    expect(sales.filter(sale => sale.costBasisCents < 0)).toEqual([]);
  });
  fc.assert(property, { seed: 11 });
});

describe('trading away a card that cost $60', () => {
  test.each([
    { difference: 3000, cost: 3000, gain: 0 },
    { difference: 8000, cost: 0, gain: 2000 },
    { difference: -1500, cost: 7500, gain: 0 },
    { difference: 0, cost: 6000, gain: 0 },
  ])('with a difference of $difference, the new card costs $cost', ({ difference, cost, gain }) => {
    const given = shop.addItem({ buyCents: 6000 });
    const [got] = shop.stock(shop.trade(difference, { links: [link(given)] }), [{}]);
    expect([shop.stockOf(given).left, got.buyCents]).toEqual([0, cost]);
    expect(shop.totals()).toMatchObject({ revenueCents: 0, netCents: gain, tradeGainCents: gain });

    const sale = shop.sell(7000, { links: [link(got)] });
    expect([shop.profit(sale), certaintyOf(sale)]).toEqual([7000 - cost, 'known']);
    expect(shop.totals().netCents).toBe(1000 + difference);
  });

  test('a trade cannot give away a card that came from it', () => {
    const first = shop.trade(0, { links: [link(shop.addItem())] });
    const [got] = shop.stock(first, [{ quantity: 2 }]);
    const [next] = shop.stock(shop.trade(0, { links: [link(got)] }), [{}]);
    expect(() => shop.edit(first, { links: [link(got)] })).toThrow(Refusal);
    expect(() => shop.edit(first, { links: [link(next)] })).toThrow(Refusal);
  });
});

describe('deleting a deal', () => {
  test('takes its unsold units out of stock, and a sale keeps its profit', () => {
    const deal = shop.buyIn(3000);
    const [item, unsold] = shop.stock(deal, [{ quantity: 3 }, { fixedCents: 0 }]);
    const sale = shop.sell(2500, { links: [link(item)] });
    expect(shop.remove(deal)).toHaveLength(1);
    expect([shop.stockOf(item).left, shop.stockOf(unsold).left]).toEqual([0, 0]);
    expect(listed().map(stock => stock.item)).toEqual([item]);
    expect(shop.edit(sale, { notes: 'kept' }).costBasisCents).toBe(1000);
    expect(shop.totals()).toMatchObject({ grossCents: 1500, paidCents: 0, untrackedCents: 0 });
    expect(() => shop.editItem(item, { left: 2 })).toThrow(Refusal);
    expect(() => shop.stock(deal, [{}])).toThrow('deleted');
  });

  test('returns the cards that a trade gave', () => {
    const given = shop.addItem();
    const trade = shop.trade(0, { links: [link(given)] });
    const [got] = shop.stock(trade, [{}]);
    shop.remove(trade);
    expect([shop.stockOf(given).left, shop.stockOf(got).left]).toEqual([1, 0]);
  });
});

describe('three bought for $30, one sold', () => {
  let deal, item, sale;
  beforeEach(() => {
    deal = shop.buyIn(3000);
    [item] = shop.stock(deal, [{ quantity: 3 }]);
    sale = shop.sell(2500, { links: [link(item)] });
  });

  test('correcting the amount to $60 makes each cost $20, the sold one too', () => {
    shop.edit(deal, { amountCents: 6000 });
    expect([shop.item(item).buyCents, shop.profit(sale)]).toEqual([2000, 500]);
    expect(shop.stockOf(item).leftCents).toBe(4000);
    expect(shop.record(sale).updatedAt).toBe(sale.updatedAt);
  });

  test('the correction follows a traded unit to the next sale, in one change', () => {
    const [got] = shop.stock(shop.trade(400, { links: [link(item)] }), [{}]);
    const later = shop.sell(5000, { links: [link(got)] });
    const before = shop.changes.length;
    shop.edit(deal, { amountCents: 6000 });
    expect([shop.item(got).buyCents, shop.profit(later)]).toEqual([1600, 3400]);
    expect(shop.changes).toHaveLength(before + 1);
  });

  test('the correction reaches a sale of a deleted item, which stays deleted', () => {
    shop.removeItem(item);
    shop.edit(deal, { amountCents: 6000 });
    expect([shop.profit(sale), shop.totals().untrackedCents, listed()]).toEqual([-3500, 0, []]);
  });

  test('editing the deal’s note or the sell price moves no cost', () => {
    shop.editItem(item, { sellCents: 9900 });
    shop.edit(deal, { notes: 'binder' });
    expect(shop.changes.at(-1)).toHaveLength(1);
    expect([shop.profit(sale), shop.stockOf(item).leftCents]).toEqual([1500, 2000]);
  });

  test('a lower buy price holds for the sold copy too, and leaves the rest untracked', () => {
    shop.editItem(item, { buyCents: 800 });
    expect([shop.profit(sale), shop.stockOf(item).leftCents]).toEqual([1700, 1600]);
    expect(shop.totals().untrackedCents).toBe(600);
  });

  test('a recount spreads the cost over the true count', () => {
    shop.editItem(item, { left: 4 });
    expect([shop.profit(sale), shop.stockOf(item).leftCents]).toEqual([1900, 2400]);
  });

  test('a count of zero typed by mistake, then put back, loses no cost', () => {
    shop.editItem(item, { left: 0 });
    expect(shop.profit(sale)).toBe(-500);
    shop.editItem(item, { left: 2 });
    expect([shop.stockOf(item).leftCents, shop.totals().untrackedCents]).toEqual([2000, 0]);
  });
});

test('a deal never costs its sales more than its corrected amount, after a second list too', () => {
  const deal = shop.buyIn(3000);
  const [item] = shop.stock(deal, [{ quantity: 3 }]);
  const sale = shop.sell(5000, { links: [link(item, 2)] });
  shop.removeItem(item);
  const again = shop.stock(deal, [{}]);
  shop.edit(deal, { amountCents: 300 });
  expect([shop.profit(sale), lots(again), shop.totals().untrackedCents]).toEqual([4800, [100], 0]);
});

test('a corrected amount leaves a fixed cost alone while it fits', () => {
  const deal = shop.buyIn(10000);
  const items = shop.stock(deal, [{ fixedCents: 4000 }, ...priced(300, 100)]);
  shop.edit(deal, { amountCents: 12000 });
  expect(lots(items)).toEqual([4000, 6000, 2000]);
  shop.edit(deal, { amountCents: 3000 });
  expect(lots(items)).toEqual([3000, 0, 0]);
});
