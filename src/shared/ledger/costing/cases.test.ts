import { recordsOf, send } from '../../../../test/exports';
import { link, Shop } from '../../../../test/shop';
import { Refusal } from '../../utils/refusal';
import { itemsOfDeal } from '../changes/dealCards';
import { changeStock } from '../changes/stock/stockChanges';

let a: Shop, b: Shop;
beforeEach(() => {
  [a, b] = [new Shop('a'), new Shop('b')];
});

const priced = (...prices) => prices.map(sellCents => ({ sellCents }));
const lots = items => items.map(item => a.item(item).lotCents);
const sellOne = (shop: Shop, item, cents = 15000) => shop.sell(cents, { links: [link(item)] });
const later = (shop: Shop, hour = 15) => shop.on(shop.today, `${hour}:00`);

function lot(paidCents: number, rows) {
  const deal = a.buyIn(paidCents);
  return { deal, items: a.stock(deal, rows) };
}

/** Swaps exports, and holds both phones to the answer. */
async function afterSwap(check: (shop: Shop) => void) {
  await send(a, b);
  await send(b, a);
  expect(recordsOf(a.ledger)).toEqual(recordsOf(b.ledger));
  [a, b].forEach(check);
}

describe('two phones', () => {
  test('24: a fixed sale outlives a later correction of its buy-in', async () => {
    const { deal, items } = lot(10000, [{}]);
    const sale = sellOne(a, items[0], 1500);
    await send(a, b);
    later(b, 13).edit(sale, { amountCents: 15000 });
    later(a).edit(deal, { amountCents: 9000 });
    await afterSwap(shop =>
      expect(shop.totals()).toMatchObject({ revenueCents: 15000, grossCents: 6000 }),
    );
  });

  test('25: a deleted sale stays deleted when its deal or its buy price is corrected', async () => {
    const { deal, items } = lot(10000, [{}]);
    const byHand = a.addItem();
    const sales = [sellOne(a, items[0]), sellOne(a, byHand)];
    await send(a, b);
    sales.forEach(sale => later(b, 13).remove(sale));
    later(a).edit(deal, { amountCents: 9000 });
    a.editItem(byHand, { buyCents: 700, correctPast: true });
    await afterSwap(shop =>
      expect(shop.totals()).toMatchObject({ counts: { sale: 0 }, grossCents: 0 }),
    );
  });

  test('26: a sale takes the cost that the other phone corrected', async () => {
    const { deal, items } = lot(10000, [{}]);
    await send(a, b);
    a.edit(deal, { amountCents: 6000 });
    sellOne(later(b), items[0]);
    await afterSwap(shop => expect(shop.totals().grossCents).toBe(9000));
  });

  test('27: a corrected cost and a later sell price both stand', async () => {
    const { deal, items } = lot(10000, priced(15000));
    await send(a, b);
    a.edit(deal, { amountCents: 6000 });
    later(b).editItem(items[0], { sellCents: 12000 });
    await afterSwap(shop =>
      expect(shop.stockOf(items[0])).toMatchObject({ buyCents: 6000, item: { sellCents: 12000 } }),
    );
  });

  test('28: each sells one of a $10.01 lot of two', async () => {
    const { items } = lot(1001, [{ quantity: 2 }]);
    await send(a, b);
    [a, b].forEach(shop => sellOne(shop, items[0]));
    await afterSwap(shop => expect(shop.totals().soldCostCents).toBe(1001));
  });

  test('29: a restock outlives a later note', async () => {
    const item = a.addItem({ left: 2 });
    await send(a, b);
    a.buyMore(item, { quantity: '8', buy: '10' });
    later(b).editItem(item, { notes: 'Top shelf' });
    await afterSwap(shop =>
      expect(shop.stockOf(item)).toMatchObject({ left: 10, item: { notes: 'Top shelf' } }),
    );
  });

  test('30: a recount does not take off unsynced sales twice', async () => {
    const item = a.addItem({ left: 10 });
    await send(a, b);
    later(b, 13).sell(7500, { links: [link(item, 3)] });
    later(a).editItem(item, { left: 7, reason: 'recount' });
    await afterSwap(shop => expect(shop.stockOf(item)).toMatchObject({ left: 7, acquired: 10 }));
  });

  test('31: a buy-in stocked on both is stocked once', async () => {
    const deal = a.buyIn(10000);
    await send(a, b);
    const [x] = a.stock(
      deal,
      ['X', 'Y'].map(name => ({ name, sellCents: 10000 })),
    );
    const [y] = later(b).stock(
      deal,
      ['y', 'X '].map(name => ({ name, sellCents: 10000 })),
    );
    sellOne(a, x);
    sellOne(b, y);
    await afterSwap(shop => {
      expect(itemsOfDeal(shop.ledger, deal).map(item => shop.stockOf(item).left)).toEqual([0, 0]);
      expect(shop.totals()).toMatchObject({ soldCostCents: 10000, untrackedCents: 0 });
    });
  });

  describe('that both sold the only copy of a $100 lot', () => {
    let item, first, second;
    beforeEach(async () => {
      [item] = lot(10000, [{}]).items;
      await send(a, b);
      [first, second] = [sellOne(a, item), sellOne(later(b, 13), item)];
      await afterSwap(shop => expect(shop.stockOf(item).oversold).toBe(1));
    });
    const costs = (shop: Shop) => [first, second].map(sale => shop.record(sale).costBasisCents);

    test('32: a recount of none ends the oversell', async () => {
      a.apply(changeStock(a.ledger, item, { id: a.newId(), kind: 'recount', units: 0 }, a.moment));
      await afterSwap(shop =>
        expect([shop.stockOf(item).oversold, costs(shop)]).toEqual([0, [5000, 5000]]),
      );
    });

    test.each([0, 1])('refunding sale %i leaves the whole cost on the other', which => {
      later(a).refund([first, second][which]);
      expect(a.stockOf(item)).toMatchObject({ left: 0, oversold: 0 });
      expect(a.totals()).toMatchObject({ grossCents: 5000, untrackedCents: 0 });
    });
  });

  test('two trades that each give away the other’s card still settle', async () => {
    const trades = [a.trade(-3000), a.trade(-5000)];
    const [[one], [two]] = trades.map(trade => a.stock(trade, [{ quantity: 2 }]));
    await send(a, b);
    a.edit(trades[0], { links: [link(two)] });
    b.edit(trades[1], { links: [link(one)] });
    await afterSwap(shop => {
      expect(shop.stockOf(one).leftCents + shop.stockOf(two).leftCents).toBe(8000);
      expect(shop.totals().untrackedCents).toBe(0);
    });
  });

  test('a sale on a slow clock comes off a recount that its phone has seen', async () => {
    const item = a.addItem({ left: 10 });
    later(a).editItem(item, { left: 7, reason: 'recount' });
    await send(a, b);
    sellOne(b, item);
    await afterSwap(shop => expect(shop.stockOf(item).left).toBe(6));
  });

  test('a recount holds though a fast clock has dated a sale tomorrow', async () => {
    const item = a.addItem({ left: 10 });
    await send(a, b);
    sellOne(b.on('2027-01-07'), item);
    await send(b, a);
    a.editItem(item, { left: 5, reason: 'recount' });
    sellOne(a, item);
    await afterSwap(shop => expect(shop.stockOf(item).left).toBe(4));

    b.editItem(item, { left: 2, reason: 'recount' });
    await send(b, a);
    expect(() => a.editItem(item, { left: 3 })).toThrow('dated 2027-01-07, so a clock is wrong');
  });
});

describe('one phone', () => {
  const threeCards = priced(10000, 6000, 4000);

  test('33: a copy bought later is no part of the deal', () => {
    const { deal, items } = lot(14000, threeCards);
    sellOne(a, items[0]);
    const batch = a.buyMore(items[0], { buy: '80' });
    a.edit(deal, { amountCents: 15000 });
    expect(lots(items)).toEqual([7500, 4500, 3000]);

    expect(a.stockOf(batch)).toMatchObject({ left: 1, leftCents: 8000 });
  });

  test('34: a correction reaches sales and losses', () => {
    const { deal, items } = lot(4000, [{ quantity: 4 }]);
    a.sell(9000, { links: [link(items[0], 3)] });
    a.editItem(items[0], { left: 0, reason: 'lost' });
    a.edit(deal, { amountCents: 8000 });
    expect(a.totals()).toMatchObject({ soldCostCents: 6000, lossCents: 2000, netCents: 1000 });
  });

  test('35: a recounted lot is spread over its true count', () => {
    const [item] = lot(4000, [{ quantity: 4 }]).items;
    const sales = [sellOne(a, item), sellOne(a, item)];
    a.editItem(item, { left: 1, reason: 'recount' });
    expect(sales.map(sale => a.record(sale).costBasisCents)).toEqual([1333, 1334]);
    expect(a.stockOf(item)).toMatchObject({ acquired: 3, left: 1, buyCents: 1333 });
  });

  test('36: a fixed cost is kept as typed through a correction that it does not fit', () => {
    const { deal, items } = lot(14000, [
      { sellCents: 10000, fixedCents: 5000 },
      ...priced(6000, 4000),
    ]);
    a.edit(deal, { amountCents: 1500 });
    expect(lots(items)).toEqual([1500, 0, 0]);
    a.edit(deal, { amountCents: 15000 });
    expect(lots(items)).toEqual([5000, 6000, 4000]);
  });

  test('37: a buy price typed later fixes that card’s share', () => {
    const { items } = lot(10000, priced(500, 500));
    a.editItem(items[0], { buyCents: 9000 });
    expect(lots(items)).toEqual([9000, 1000]);
    expect(() => a.editItem(items[1], { buyCents: 1001 })).toThrow('more than the deal cost');
  });

  test('38: a forgotten card joins its deal', () => {
    const { deal, items } = lot(14000, threeCards);
    const joined = a.stock(deal, [{ name: 'Forgotten', sellCents: 8000 }]);
    expect(lots([...items, ...joined])).toEqual([5000, 3000, 2000, 4000]);
  });

  test('39: a stolen card is a loss, on the day of the theft', () => {
    const item = a.addItem({ buyCents: 13000 });
    a.on('2027-01-08').removeItem(item, true);
    expect(a.totals('2027-01-08', '2027-01-08')).toMatchObject({
      netCents: -13000,
      revenueCents: 0,
      grossCents: 0,
    });
    a.undo();
    expect([a.totals().netCents, a.stockOf(item).left]).toEqual([0, 1]);
  });

  test('a deal’s card deleted as a mistake hands its cost to the others', () => {
    const { items } = lot(14000, threeCards);
    a.removeItem(items[0]);
    expect(lots(items)).toEqual([0, 8400, 5600]);
  });

  test('deleting a card whose deal is deleted leaves its sale’s cost alone', () => {
    const { deal, items } = lot(3000, [{ quantity: 3 }]);
    const sale = sellOne(a, items[0]);
    a.remove(deal);
    a.removeItem(items[0]);
    expect(a.record(sale).costBasisCents).toBe(1000);
  });

  test('a card of unknown cost says so until it is given one', () => {
    const item = a.addItem({ buyCents: null, left: 2 });
    sellOne(a, item, 2500);
    expect([a.stockOf(item).costUnknown, a.totals().unknownRevenueCents]).toEqual([true, 2500]);
    a.editItem(item, { buyCents: 900 });
    expect(a.totals()).toMatchObject({ unknownRevenueCents: 0, grossCents: 1600 });
  });
});

describe('a $65 sale of a card that cost $40, refunded the next day', () => {
  let item, sale;
  beforeEach(() => {
    item = a.addItem({ buyCents: 4000 });
    sale = sellOne(a, item, 6500);
    a.on('2027-01-07');
  });
  const sunday = () => a.totals('2027-01-07', '2027-01-07');

  test('40: in full, with the card back at the cost that it left with', () => {
    a.editItem(item, { buyCents: 5000 });
    a.refund(sale);
    expect(a.totals('2027-01-06', '2027-01-06').grossCents).toBe(2500);
    expect(sunday()).toMatchObject({ revenueCents: -6500, grossCents: -2500, netCashCents: -6500 });
    expect(a.stockOf(item)).toMatchObject({ left: 1, leftCents: 4000 });
    expect(a.record(sale)).toEqual(sale);
  });

  test('41: in part, with the card kept', () => {
    a.refund(sale, { amountCents: 1000, links: [] });
    expect(sunday()).toMatchObject({ revenueCents: -1000, grossCents: -1000, cardsSold: 0 });
    expect(a.stockOf(item).left).toBe(0);
    expect(() => a.refund(sale, { amountCents: 5501 })).toThrow(Refusal);
    expect(() => a.edit(sale, { amountCents: 900 })).toThrow('has been refunded');
  });

  test('counts for nothing once the sale is deleted', () => {
    a.refund(sale);
    a.remove(sale);
    expect([sunday().revenueCents, a.stockOf(item).left]).toEqual([0, 1]);
  });

  test('on both phones returns one card, and the import says so', async () => {
    await send(a, b);
    [a, b.on('2027-01-07')].forEach(shop => shop.refund(sale));
    expect((await send(b, a)).overRefunded).toMatchObject([{ id: sale.id }]);
    expect([sunday().grossCents, a.stockOf(item).left]).toEqual([-9000, 1]);
  });

  test('a card that was not linked returns its share of the other cost', () => {
    const bundle = a.sell(6000, { cardCount: 3, otherCostCents: 1000 });
    const back = [1, 2].map(otherCards => a.refund(bundle, { amountCents: 0, otherCards }));
    expect(back.map(refund => refund.costBasisCents)).toEqual([333, 667]);
  });
});

test('42: a split sale is one sale, under each of its methods', () => {
  const payments = [
    { method: 'cash', cents: 11500 },
    { method: 'venmo', cents: 11500 },
  ];
  a.sell(23000, { payments });
  const half = { sales: 1, revenueCents: 11500 };
  expect(a.totals()).toMatchObject({ counts: { sale: 1 }, byMethod: { cash: half, venmo: half } });
  expect(() => a.sell(23001, { payments })).toThrow('add up to the total');
});
