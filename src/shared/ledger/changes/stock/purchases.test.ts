import { consign } from '../../../../../test/charges';
import { exportOf, fileWith, importInto, recordsOf, send } from '../../../../../test/exports';
import { link, Shop } from '../../../../../test/shop';
import { addDays } from '../../../utils/dates/days';
import { Refusal } from '../../../utils/refusal';
import { stamp } from '../../model/stamps';
import { listStock, stockTotals } from '../../reports/stock/inventory';
import { lossesIn } from '../../reports/stock/stockHistory';
import { shownBuyCents } from './items';

let a: Shop, b: Shop;
beforeEach(() => {
  [a, b] = [new Shop('a'), new Shop('b')];
});

const at = (shop: Shop, time: string) => shop.on(shop.today, time);
const sell = (shop: Shop, item, units = 1) =>
  shop.sell(15_000 * units, { links: [link(item, units)] });
const lose = (shop: Shop, item, left = 0) => shop.editItem(item, { left, reason: 'lost' });
const costs = (shop: Shop, ...items) => items.map(item => shop.stockOf(item).leftCents);
const rows = (shop: Shop, filter = 'all') =>
  listStock(shop.ledger, { filter, sort: 'name', query: '', today: shop.today });

async function afterSwap(check: (shop: Shop) => void) {
  const plans = [await send(a, b), await send(b, a)];
  expect(recordsOf(a.ledger)).toEqual(recordsOf(b.ledger));
  [a, b].forEach(check);
  return plans;
}

function lotOf140() {
  const deal = a.buyIn(14_000);
  return {
    deal,
    items: a.stock(
      deal,
      [10_000, 6000, 4000].map(sellCents => ({ sellCents })),
    ),
  };
}

describe('Bought more', () => {
  const boxes = () => a.addItem({ buyCents: 10_000, sellCents: 15_000, left: 10 });

  test('57: leaves the cost of the copies held alone', () => {
    const item = boxes();
    a.buyMore(item, { buy: '130' });
    expect(rows(a)).toMatchObject([{ left: 11, leftCents: 113_000 }]);
    for (let copy = 0; copy < 11; copy += 1) sell(a, item);
    expect(a.totals().grossCents).toBe(52_000);
  });

  test('58: a row is as old as its oldest copy', () => {
    const item = a.addItem({ left: 2, acquiredAt: addDays(a.today, -61) });
    sell(a, item);
    a.buyMore(item, { quantity: '3', buy: '10' });
    expect(rows(a, 'stale')).toHaveLength(1);
    const last = sell(a, item);
    expect([rows(a, 'stale'), a.stockOf(item).heldSince]).toEqual([[], a.today]);
    a.refund(last);
    expect(rows(a, 'stale')).toHaveLength(1);
  });

  test('on an earlier day reaches the sales since, and no later buy price replaces its cost', () => {
    const item = a.addItem({ left: 1 });
    const sale = sell(a.on('2027-01-08'), item);
    a.buyMore(item, { buy: '30', dayKey: '2027-01-07' });
    expect([a.record(sale).costBasisCents, ...costs(a, item)]).toEqual([2000, 2000]);
    a.editItem(item, { buyCents: 500 });
    expect(costs(a, item, a.buyMore(item, { buy: '40', dayKey: '2027-01-07' }))).toEqual([
      500, 4000,
    ]);
  });

  test.each([
    ['is from a deal', () => lotOf140().items[0], {}],
    ['has no cost', () => a.addItem({ buyCents: null }), {}],
    ['is consigned', () => consign(a, {}), {}],
    ['is in another condition', () => a.addItem(), { condition: 'LP' }],
  ])('is a new batch, with its own price, where the card %s', (_, made, fields) => {
    const item = a.editItem(made(), { notes: 'Top case', number: '4' });
    const before = a.stockOf(item);
    const batch = a.buyMore(item, { quantity: '2', buy: '8', sell: '12', ...fields });
    expect(a.stockOf(item)).toEqual(before);
    expect(a.stockOf(batch)).toMatchObject({ left: 2, leftCents: 1600, costUnknown: false });
    expect(batch).toMatchObject({ notes: 'Top case', number: '4', sellCents: 1200, ...fields });
    expect([batch.dealId, batch.owner]).toEqual([undefined, undefined]);
  });

  test.each(['NM', 'LP'])(
    'from the cash box moves no profit, and is taken back whole (%s)',
    condition => {
      const item = boxes();
      const figures = () => [
        a.totals().netCashCents,
        a.totals().netCents,
        stockTotals(rows(a)).units,
      ];
      for (const takeBack of [() => a.undo(), () => a.undoInHistory(item)]) {
        a.buyMore(item, { quantity: '2', buy: '130', condition, fromBox: true });
        expect(figures()).toEqual([-26_000, 0, 12]);
        takeBack();
        expect(figures()).toEqual([0, 0, 10]);
      }
      a.removeItem(a.buyMore(item, { buy: '130', condition, fromBox: true }));
      expect(a.totals().netCashCents).toBe(0);
    },
  );

  test('outlasts the other phone’s clearing of the sold-out row', async () => {
    const item = a.addItem();
    sell(a, item);
    await send(a, b);
    at(a, '14:00').buyMore(item, { quantity: '2', buy: '12' });
    at(b, '15:00').removeItem(item);
    await afterSwap(shop => expect(rows(shop)).toMatchObject([{ left: 2, leftCents: 2400 }]));
  });

  test('on two phones adds both purchases, and none makes up for an oversold copy', async () => {
    const item = a.addItem();
    await send(a, b);
    [a, b].forEach(shop => sell(shop, item));
    await afterSwap(shop => expect(shop.stockOf(item).oversold).toBe(1));
    at(a, '14:00').buyMore(item, { quantity: '2', buy: '12' });
    await send(a, b);
    at(a, '15:00').buyMore(item, { buy: '14' });
    at(b, '15:30').buyMore(item, { buy: '16' });
    await afterSwap(shop => expect(shop.stockOf(item)).toMatchObject({ left: 4, leftCents: 5400 }));
  });
});

describe('a purchase that format 2 saved with a new price', () => {
  async function imported(priceFields = {}, apartMs = 1) {
    const item = a.addItem({ buyCents: 10_000, left: 10 });
    const change = (id: string, time: number, fields) => ({
      ...stamp(id, undefined, { ...a.moment, now: time }),
      dayKey: a.today,
      itemId: item.id,
      ...fields,
    });
    const stockChanges = [
      change('price', a.now, { kind: 'price', buyCents: 13_000, ...priceFields }),
      change('bought', a.now + apartMs, { kind: 'bought', units: 1 }),
    ];
    const file = fileWith({ format: 2, inventory: [item], stockChanges });
    await importInto(b, file);
    expect(await importInto(b, file)).toMatchObject({ added: 0, updated: 0, deletedHere: [] });
    return b.stockOf(item).leftCents;
  }

  test('is a purchase at that price', async () => expect(await imported()).toBe(113_000));
  test('stays a correction where it was one', async () =>
    expect(await imported({ correctsPast: true })).toBe(143_000));
  test('is not one that followed the price later', async () =>
    expect(await imported({}, 4000)).toBe(143_000));
});

describe('Add a cost', () => {
  const grading = { amount: '25', variant: 'PSA 9', sell: '300' };

  test('59: is on top of a card’s share of its deal', () => {
    const { deal, items } = lotOf140();
    a.addCardCost(items[0], grading);
    expect(costs(a, ...items)).toEqual([9500, 4200, 2800]);
    expect(a.item(items[0])).toMatchObject({ variant: 'PSA 9', sellCents: 30_000 });
    a.edit(deal, { amountCents: 15_000 });
    expect(costs(a, ...items)).toEqual([10_000, 4500, 3000]);
    expect(a.totals()).toMatchObject({ netCents: 0, costsCents: 0, untrackedCents: 0 });
  });

  test('for one copy of three makes a row, which follows its deal into a sale and back', () => {
    const deal = a.buyIn(3000);
    const [raw] = a.stock(deal, [{ quantity: 3, sellCents: 2000 }]);
    const slab = a.addCardCost(raw, grading);
    expect(rows(a)).toMatchObject([
      { left: 2, leftCents: 2000, item: { sellCents: 2000 } },
      { left: 1, leftCents: 3500, item: { variant: 'PSA 9', sellCents: 30_000 } },
    ]);
    const sale = sell(a, slab);
    a.edit(deal, { amountCents: 6000 });
    expect([a.record(sale).costBasisCents, a.record(deal).cardCount]).toEqual([4500, 3]);
    a.refund(sale);
    expect(costs(a, raw, slab)).toEqual([4000, 4500]);
    a.remove(a.record(deal));
    expect(stockTotals(rows(a)).units).toBe(0);
  });

  test('outlasts a new buy price, and a cost that was unknown', () => {
    const raw = a.addItem({ buyCents: null, left: 2 });
    const slab = a.addCardCost(raw, grading);
    expect(a.stockOf(slab).costUnknown).toBe(true);
    a.editItem(raw, { buyCents: 7000 });
    expect(a.stockOf(slab)).toMatchObject({ leftCents: 9500, costUnknown: false });
    expect(shownBuyCents(a.stockOf(slab))).toBe(7000);
    a.editItem(slab, { buyCents: 7200 });
    expect(costs(a, raw, slab)).toEqual([7000, 9700]);
  });

  test('is taken back with its cash and its row, or alone once the copy is sold', () => {
    const raw = a.addItem({ left: 3 });
    const takeBacks = [() => a.undo(), slab => a.undoInHistory(slab), slab => a.removeItem(slab)];
    for (const takeBack of takeBacks) {
      const slab = a.addCardCost(raw, { ...grading, fromBox: true });
      expect(a.totals()).toMatchObject({ netCashCents: -2500, netCents: 0 });
      takeBack(slab);
      expect([rows(a), a.totals().netCashCents]).toMatchObject([[{ left: 3, leftCents: 3000 }], 0]);
    }
    const sale = sell(a, a.addCardCost(raw, grading));
    a.undoInHistory(raw);
    expect([a.record(sale).costBasisCents, a.stockOf(raw).left]).toEqual([1000, 2]);
  });

  test('saved twice by one form is added once', () => {
    const raw = a.addItem({ left: 2 });
    [1, 2].forEach(() => a.addCardCost(raw, { ...grading, formId: 'form' }));
    expect(rows(a).map(row => row.leftCents)).toEqual([1000, 3500]);
  });

  test.each([
    [1, '13:00'],
    [1, '15:00'],
    [2, '13:00'],
    [2, '15:00'],
  ])('goes to the sale where the other phone sold all %i at %s', async (left, time) => {
    const raw = a.addItem({ left });
    await send(a, b);
    at(a, '14:00').addCardCost(raw, grading);
    sell(at(b, time), raw, left);
    await afterSwap(shop => {
      expect(shop.totals().soldCostCents).toBe(1000 * left + 2500);
      expect(rows(shop)).toMatchObject([{ left: 0, oversold: 0 }]);
    });
  });

  test('of a card that has sold goes to its sale', () => {
    const item = a.addItem();
    const sale = sell(a, item);
    a.on('2027-01-20').addCardCost(item, { amount: '4' });
    expect(a.record(sale).costBasisCents).toBe(1400);
  });

  test('cannot make a trade give away a card that came from it', () => {
    const trade = a.trade(-1000);
    const slab = a.addCardCost(a.stock(trade, [{ quantity: 2 }])[0], grading);
    expect(() => a.edit(trade, { links: [link(slab)] })).toThrow(Refusal);
  });

  test('rows that a file says came from each other hold nothing', async () => {
    const raw = a.addItem({ left: 2 });
    const slab = a.addCardCost(raw, grading);
    const file = JSON.parse(await exportOf(a.ledger));
    file.inventory.find(item => item.id === raw.id).splitFrom = slab.id;
    file.stockChanges.push({
      ...file.stockChanges[0],
      id: 'back',
      itemId: slab.id,
      toItemId: raw.id,
    });
    await importInto(b, JSON.stringify(file));
    expect(rows(b)).toEqual([]);
  });
});

describe('a loss', () => {
  async function onlyCopy() {
    const item = a.addItem({ buyCents: 13_000 });
    await send(a, b);
    return item;
  }

  test('66: on both phones counts once, and one Undo brings the card back', async () => {
    const item = await onlyCopy();
    lose(a, item);
    at(b, '15:00').removeItem(item, true);
    const plans = await afterSwap(shop =>
      expect(shop.totals()).toMatchObject({ netCents: -13_000, cardsLost: 1 }),
    );
    expect(plans.map(plan => plan.notLost.length)).toEqual([1, 1]);
    at(a, '16:00').undoInHistory(item, 1);
    await afterSwap(shop =>
      expect([rows(shop), shop.totals().netCents]).toMatchObject([[{ left: 1 }], 0]),
    );
  });

  test.each(['13:00', '15:00'])(
    'gives way to the other phone’s sale at %s, and the import says so',
    async time => {
      const item = await onlyCopy();
      lose(at(a, '14:00'), item);
      sell(at(b, time), item);
      const plans = await afterSwap(shop =>
        expect(shop.totals()).toMatchObject({ netCents: 2000, cardsLost: 0 }),
      );
      expect(plans).toMatchObject([1, 2].map(() => ({ notLost: [{ sold: 1 }], oversold: [] })));
    },
  );

  test('of a deleted card is listed, and its Undo brings back those copies alone', () => {
    const item = a.addItem({ left: 5 });
    lose(a, item, 3);
    a.removeItem(item);
    expect(lossesIn(a.ledger, a.today, a.today)).toMatchObject([{ units: 2, costCents: 2000 }]);
    a.undoInHistory(item);
    expect([rows(a), a.totals().lossCents]).toMatchObject([[{ left: 2, leftCents: 2000 }], 0]);
  });
});

describe('a card that is deleted on a phone that has not heard of its restock', () => {
  async function restockedOnB(left: number) {
    const item = a.addItem({ buyCents: 1000, left });
    await send(a, b);
    at(b, '13:00').buyMore(item, { quantity: '5', buy: '30' });
    at(a, '14:00');
    return item;
  }

  test('as a mistake leaves the new copies, at what they cost', async () => {
    a.removeItem(await restockedOnB(1));
    await afterSwap(shop => expect(rows(shop)).toMatchObject([{ left: 5, leftCents: 15_000 }]));
  });

  test.each([
    ['an edit', item => a.editItem(item, { sellCents: 9900 }), 12_000, 0],
    ['a loss', item => lose(a, item, 3), 9000, 3000],
    ['a deletion as lost', item => a.removeItem(item, true), 0, 12_000],
    ['a deletion as a mistake', item => a.removeItem(item), 0, 0],
  ])('as a mistake is no part of their cost after %s', async (_, act, leftCents, lossCents) => {
    const item = await restockedOnB(1);
    sell(b, item);
    a.removeItem(item);
    await send(b, a);
    at(a, '15:00');
    act(item);
    await afterSwap(shop => {
      expect(costs(shop, item)).toEqual([leftCents]);
      expect(shop.totals()).toMatchObject({ soldCostCents: 3000, lossCents });
    });
  });

  test('as a loss loses one of six copies that cost $160', async () => {
    a.removeItem(await restockedOnB(1), true);
    await afterSwap(shop => {
      expect(rows(shop)).toMatchObject([{ left: 5, leftCents: 13_333 }]);
      expect(shop.totals().lossCents).toBe(2667);
    });
  });

  test('takes the restocking phone’s sales from the new copies, and not its own', async () => {
    const item = await restockedOnB(3);
    sell(b, item, 2);
    sell(a, item);
    a.removeItem(item);
    await afterSwap(shop => expect(rows(shop)).toMatchObject([{ left: 3 }]));
  });
});

test('a deal’s card that is refunded on one phone and deleted on the other keeps its share', async () => {
  const [item] = a.stock(a.buyIn(3000), [{ quantity: 3 }]);
  const sale = sell(a, item);
  await send(a, b);
  at(b, '13:00').refund(sale);
  sell(at(a, '14:00'), item);
  a.removeItem(item);
  // Two copies were real: the one that came back, and the one that is sold.
  await afterSwap(shop => {
    expect(rows(shop)).toMatchObject([{ left: 1, leftCents: 1500 }]);
    expect(shop.totals().soldCostCents).toBe(1500);
  });
});

test('a copy that comes back to a deleted card can be sold again, whatever clock made the card', async () => {
  const item = b.on('2027-03-01').addItem({ left: 3 });
  await send(b, a);
  const sale = sell(a, item);
  a.removeItem(item);
  a.refund(sale);
  expect(rows(a)).toMatchObject([{ left: 1 }]);
  sell(a, item);
  expect(rows(a)).toEqual([]);
});

test('a card that is now a friend’s cannot get its old cost back by an Undo', () => {
  const item = a.addItem({ buyCents: 6000 });
  a.editItem(item, { owner: 'Sam', ownerRate: 80, buyCents: 0 });
  expect(() => a.undoInHistory(item)).toThrow('It is Sam’s');
});
