import {
  exportOf,
  fileWith,
  importInto,
  plain,
  planOf,
  recordsOf,
  send,
} from '../../../../test/exports';
import { link, Shop } from '../../../../test/shop';
import { listStock } from '../reports/stock/inventory';

const LATER = '2027-01-06T18:00:00.000Z';
const twoShops = () => [new Shop('a'), new Shop('b')];

describe('the merge rule', () => {
  test('adds what is absent, takes what is newer and skips the rest', async () => {
    const [a, b] = twoShops();
    const [kept, edited, deleted] = [a.sell(100), a.sell(200), a.sell(300)];
    expect(await send(a, b)).toMatchObject({ added: 3, updated: 0, skipped: 0 });
    expect(await send(a, b)).toMatchObject({ added: 0, updated: 0, skipped: 3 });

    a.edit(edited, { amountCents: 250 });
    a.remove(deleted);
    b.edit(kept, { amountCents: 150 });
    a.remove(a.sell(400));
    const counts = { added: 1, addedDeleted: 1, updated: 2, deleting: 1, skipped: 1 };
    expect(await send(a, b)).toMatchObject(counts);
    expect(b.totals().revenueCents).toBe(400);
  });

  test('lists what it overwrites, deletions first, and stamps from the future', async () => {
    const [a, b] = twoShops();
    const [edited, deleted] = [a.sell(200), a.sell(300)];
    expect((await send(a, b)).fromTheFuture).toEqual([]);
    a.edit(edited, { amountCents: 250 });
    a.on('2027-01-06', '14:00').remove(deleted);
    const plan = await send(a, b);
    expect(plan.overwrites).toMatchObject([
      { was: ['orders', { id: deleted.id }], now: ['orders', { deletedAt: expect.any(String) }] },
      { was: ['orders', { totalCents: 200 }], now: ['orders', { totalCents: 250 }] },
    ]);
    expect(plan.fromTheFuture).toMatchObject([['orders', { id: deleted.id }]]);
  });

  test('two versions with one stamp end the same on both devices', async () => {
    const [a, b] = twoShops();
    const sale = a.sell(100);
    await send(a, b);
    const [first, second] = [a, b].map((shop, at) =>
      shop.on('2027-01-06', '13:00').edit(sale, { amountCents: 200 + at }),
    );
    expect(first.updatedAt).toBe(second.updatedAt);
    const [fromA, fromB] = await Promise.all([a, b].map(shop => exportOf(shop.ledger)));
    const plans = [await importInto(a, fromB), await importInto(b, fromA)];
    expect(plans.map(plan => plan.updated).sort()).toEqual([0, 1]);
    expect(recordsOf(a.ledger)).toEqual(recordsOf(b.ledger));
  });

  test('compares times as instants', async () => {
    const shop = new Shop();
    const at = (updatedAt: string) => fileWith({ orders: [{ ...plain.order, updatedAt }] });
    await importInto(shop, at('2027-01-06T17:00:00Z'));
    expect(await planOf(shop.ledger, at('2027-01-06T18:30:00+02:00'))).toMatchObject({
      skipped: 1,
    });
    expect(await planOf(shop.ledger, at('2027-01-06T12:00:00-05:00'))).toMatchObject({
      skipped: 1,
    });
    expect(await planOf(shop.ledger, at('2027-01-06T12:00:01-05:00'))).toMatchObject({
      updated: 1,
    });
  });

  test('keeps the newer of an id that is in the file twice, in either order', async () => {
    const twins = [plain.order, { ...plain.order, totalCents: 7, updatedAt: LATER }];
    for (const orders of [twins, [...twins].reverse()]) {
      const shop = new Shop();
      expect(await importInto(shop, fileWith({ orders }))).toMatchObject({ added: 1, skipped: 1 });
      expect(shop.totals().revenueCents).toBe(7);
    }
  });

  test('leaves a record on the day where this device has it', async () => {
    const shop = new Shop();
    await importInto(shop, fileWith({ orders: [plain.order], dailyCosts: [plain.cost] }));
    const moved = { dayKey: '2027-01-07', updatedAt: LATER };
    const orders = [{ ...plain.order, ...moved, totalCents: 7 }];
    await importInto(shop, fileWith({ orders, dailyCosts: [{ ...plain.cost, ...moved }] }));
    expect(shop.ledger.dayKeys).toEqual(['2027-01-06']);
    expect(shop.totals()).toMatchObject({ revenueCents: 7, costsCents: 500 });
  });

  test('does not undo an edit made after the summary', async () => {
    const [a, b] = twoShops();
    const order = a.sell(100);
    await send(a, b);
    a.edit(order, { amountCents: 200 });
    const plan = await planOf(b.ledger, await exportOf(a.ledger));
    b.on(b.today, '13:00').edit(order, { amountCents: 300 });
    expect(plan.updated).toBe(1);
    b.merge(plan.changes);
    expect(b.record(order).totalCents).toBe(300);
  });

  test('refuses one id on two kinds of record, in the file or across the two', async () => {
    const shop = new Shop();
    const deals = [{ ...plain.deal, id: 'order-1' }];
    const cause = 'Two records (order and deal) have the id “order-1”';
    await expect(importInto(shop, fileWith({ orders: [plain.order], deals }))).rejects.toThrow(
      cause,
    );
    await importInto(shop, fileWith({ orders: [plain.order] }));
    await expect(importInto(shop, fileWith({ deals }))).rejects.toThrow(cause);
  });

  test('refuses amounts whose total could not be counted exactly, even over two files', async () => {
    const shop = new Shop();
    const huge = (id: string) =>
      fileWith({ orders: [{ ...plain.order, id, costBasisCents: 2e15 }] });
    await importInto(shop, huge('first'));
    await expect(importInto(shop, huge('second'))).rejects.toThrow('more than the app can count');
  });

  test('unknown fields survive an import, an edit and an export', async () => {
    const shop = new Shop();
    const own = { grade: { by: 'PSA', marks: [9.5, null] } };
    const orders = [{ ...plain.order, ...own }];
    await importInto(shop, fileWith({ orders, inventory: [{ ...plain.item, ...own }] }));
    shop.edit(plain.order, { notes: 'Edited' });
    shop.editItem(plain.item, { sellCents: 1 });
    expect(JSON.parse(await exportOf(shop.ledger))).toMatchObject({
      orders: [{ ...own, notes: 'Edited' }],
      inventory: [{ ...own, sellCents: 1 }],
    });
  });
});

describe('stock across devices', () => {
  test('case 18: each sells one of four and one reprices, so two are left at the new price', async () => {
    const [a, b] = twoShops();
    const item = a.addItem({ left: 4 });
    await send(a, b);
    a.sell(2500, { links: [link(item)] });
    b.sell(2500, { links: [link(item)] });
    b.editItem(item, { sellCents: 3000 });
    await send(a, b);
    expect((await send(b, a)).oversold).toEqual([]);
    for (const shop of [a, b]) {
      expect(shop.stockOf(item)).toMatchObject({ left: 2, item: { sellCents: 3000 } });
    }
  });

  test('case 19: both sell the only copy, and both sales stay, oversold by 1', async () => {
    const [a, b] = twoShops();
    const item = a.addItem();
    await send(a, b);
    a.sell(2500, { links: [link(item)] });
    b.sell(2000, { links: [link(item)] });
    for (const [from, to] of [
      [a, b],
      [b, a],
    ]) {
      expect((await send(from, to)).oversold).toMatchObject([
        { item: { id: item.id }, oversold: 1 },
      ]);
      expect(to.stockOf(item)).toMatchObject({ left: 0, oversold: 1 });
      expect(to.totals().revenueCents).toBe(4500);
    }
    expect((await send(a, b)).oversold).toEqual([]);
  });

  test('case 20: a delete on a clock ten minutes slow wins', async () => {
    const [a, b] = twoShops();
    const order = a.on('2027-01-06', '12:00').sell(4500);
    await send(a, b);
    b.on('2027-01-06', '11:55').remove(order);
    expect(await send(a, b)).toMatchObject({ skipped: 1 });
    expect(await send(b, a)).toMatchObject({ updated: 1 });
    expect(a.totals().counts.sale).toBe(0);
  });

  test('the summary names a sale from a deal that was deleted, once', async () => {
    const [a, b] = twoShops();
    const deal = a.buyIn(1000);
    const [item] = a.stock(deal, [{}]);
    await send(a, b);
    a.remove(deal);
    const sale = b.sell(2500, { links: [link(item)] });
    expect((await send(a, b)).fromDeletedDeals).toMatchObject([{ id: sale.id }]);
    expect((await send(b, a)).fromDeletedDeals).toMatchObject([{ id: sale.id }]);
    expect([(await send(a, b)).fromDeletedDeals, a.profit(sale)]).toEqual([[], 1500]);
  });

  test('an item exported as sold comes back when its sale is deleted', async () => {
    const [a, b] = twoShops();
    const item = a.addItem();
    const order = a.sell(2500, { links: [link(item)] });
    const { inventory } = JSON.parse(await exportOf(a.ledger));
    expect(inventory).toMatchObject([{ status: 'sold', soldOrderId: order.id }]);
    await send(a, b);
    expect(b.stockOf(item).left).toBe(0);
    a.remove(order);
    await send(a, b);
    expect(b.stockOf(item).left).toBe(1);
  });

  test('an item stays sold until its sale arrives', async () => {
    const shop = new Shop();
    await importInto(shop, fileWith({ inventory: [plain.item] }));
    expect(shop.stockOf(plain.item).left).toBe(0);

    const sale = fileWith({ orders: [{ ...plain.order, deletedAt: LATER }] });
    await importInto(shop, sale, 1);
    expect(await importInto(shop, sale)).toMatchObject({ added: 0, skipped: 1 });
    expect(shop.item(plain.item)).toMatchObject({
      ...plain.item,
      status: 'in_stock',
      soldOrderId: null,
    });
    expect(shop.stockOf(plain.item).left).toBe(1);
  });

  test('an import cut short never shows sold stock as there to sell', async () => {
    const a = new Shop('a');
    const item = a.addItem();
    a.sell(2500, { links: [link(item)] });
    const deal = a.buyIn(1000);
    a.stock(deal, [{}]);
    a.remove(deal);
    for (let stored = 0; stored <= 4; stored += 1) {
      const b = new Shop('b');
      await importInto(b, await exportOf(a.ledger), stored);
      expect(
        listStock(b.ledger, { filter: 'inStock', sort: 'age', query: '', today: b.today }),
      ).toEqual([]);
    }
  });
});
