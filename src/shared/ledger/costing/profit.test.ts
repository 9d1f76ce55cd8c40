import { link, Shop } from '../../../../test/shop';
import { addDays } from '../../utils/dates/days';
import { Refusal } from '../../utils/refusal';
import { rankCards } from '../reports/ranking';
import { suggestStock } from '../reports/stock/inventory';
import { unknownCostNote } from '../reports/totals';
import { certaintyOf, tradeGainOf } from './profit';
import { asExported } from './stock/stock';

let shop: Shop;
beforeEach(() => {
  shop = new Shop();
});

const status = item => asExported(shop.ledger, shop.item(item));
const note = () => unknownCostNote(shop.totals(), cents => `$${cents / 100}`);

describe('selling some of four copies', () => {
  let item, first;
  beforeEach(() => {
    item = shop.addItem({ buyCents: 1000, sellCents: 2500, left: 4 });
    first = shop.sell(2500, { links: [link(item)] });
  });

  test('one sold leaves three in stock, and the item is not rewritten', () => {
    expect(shop.profit(first)).toBe(1500);
    expect(first).toMatchObject({ inventoryItemIds: [item.id], costBasisCents: 1000 });
    expect(shop.stockOf(item)).toMatchObject({ left: 3, potentialCents: 4500 });
    expect(status(item)).toMatchObject({ status: 'in_stock', soldOrderId: null });
    expect(shop.item(item)).toBe(item);
  });

  test('the item is sold by the order that takes the last', () => {
    const second = shop.sell(7000, { links: [link(item, 3)] });
    expect(shop.profit(second)).toBe(4000);
    expect(status(item)).toMatchObject({ status: 'sold', soldOrderId: second.id, quantity: 4 });
  });

  test('deleting the first sale returns its copy', () => {
    shop.sell(7000, { links: [link(item, 3)] });
    shop.remove(first);
    expect(shop.stockOf(item).left).toBe(1);
    expect(status(item)).toMatchObject({ status: 'in_stock', soldOrderId: null });
    expect(shop.totals()).toMatchObject({ revenueCents: 7000, grossCents: 4000, cardsSold: 3 });
  });

  test('more than are left cannot be linked, in one link or several', () => {
    const tooMany = new Refusal('Only 3 of Charizard left in stock');
    expect(() => shop.sell(100, { links: [link(item, 4)] })).toThrow(tooMany);
    expect(() => shop.sell(100, { links: [link(item, 2), link(item, 2)] })).toThrow(tooMany);
    expect(() => shop.edit(first, { links: [link(item, 5)] })).toThrow('Only 4 of Charizard');
    shop.edit(first, { links: [link(item, 4)] });
    expect(() => shop.trade(0, { links: [link(item)] })).toThrow('Charizard is no longer in stock');
  });

  test('a link of no units links nothing', () => {
    const sale = shop.sell(100, { links: [link(item, 0)] });
    expect([sale.inventoryItemIds, certaintyOf(sale)]).toEqual([[], 'unknown']);
  });

  test('an export counts the units sold in the quantity', () => {
    expect(shop.editItem(item, { notes: 'top loader' }).quantity).toBe(4);
    shop.editItem(item, { left: 5 });
    expect(status(item).quantity).toBe(6);
    expect(shop.stockOf(item).left).toBe(5);
  });

  test('saving the same sheet again makes no second sale', () => {
    const input = shop.input('sale', 7000, { links: [link(item, 3)] });
    shop.save(input);
    shop.save(input);
    expect(shop.totals()).toMatchObject({ counts: { sale: 2 }, grossCents: 5500 });
    expect(shop.stockOf(item)).toMatchObject({ left: 0, oversold: 0 });
  });
});

test('two batches of one name keep their own costs, and the older is offered first', () => {
  const newer = shop.addItem({ buyCents: 2000, left: 5, acquiredAt: '2027-01-02' });
  const older = shop.addItem({ buyCents: 1500, left: 5, acquiredAt: '2026-12-01' });
  const offered = () => suggestStock(shop.ledger, 'char', 8).map(stock => stock.item.id);
  expect(offered()).toEqual([older.id, newer.id]);
  for (let sold = 0; sold < 10; sold += 1) shop.sell(3000, { links: [link({ id: offered()[0] })] });
  expect(shop.totals().grossCents).toBe(12500);
  expect(offered()).toEqual([]);
});

describe('unknown cost', () => {
  test('an unlinked sale is all profit, and the total says so', () => {
    shop.sell(2500, { links: [link(shop.addItem())] });
    expect(note()).toBeNull();
    const sale = shop.sell(4500);
    expect([shop.profit(sale), certaintyOf(sale)]).toEqual([4500, 'unknown']);
    expect(note()).toBe('Includes $45 of sales with cost unknown');
  });

  test('one of three linked is partly unknown until an other cost is typed', () => {
    const sale = shop.sell(6000, { cardCount: 3, links: [link(shop.addItem())] });
    expect([shop.profit(sale), certaintyOf(sale)]).toEqual([5000, 'partly']);
    expect(shop.totals().unknownRevenueCents).toBe(6000);
    const edited = shop.edit(sale, { otherCostCents: 3000 });
    expect([shop.profit(edited), certaintyOf(edited), note()]).toEqual([2000, 'known', null]);
  });

  test('a cost of zero that was entered is known', () => {
    expect(certaintyOf(shop.sell(500, { otherCostCents: 0 }))).toBe('known');
    const gift = shop.addItem({ buyCents: 0 });
    expect(certaintyOf(shop.sell(500, { links: [link(gift)] }))).toBe('known');
  });

  test('clearing the other cost makes it unknown again', () => {
    const sale = shop.edit(shop.sell(500, { otherCostCents: 200 }), { otherCostCents: undefined });
    expect([shop.profit(sale), certaintyOf(sale)]).toEqual([500, 'unknown']);
  });

  test('a trade with nothing linked passes it to its gain, its cards and their sales', () => {
    const trade = shop.trade(2000);
    const [card] = shop.stock(trade, [{}]);
    const sale = shop.sell(7000, { links: [link(card)] });
    expect([certaintyOf(trade), card.costUnknown]).toEqual(['unknown', true]);
    expect(certaintyOf(sale)).toBe('unknown');
    expect(shop.totals()).toMatchObject({ tradeGainCents: 2000, unknownGainCents: 2000 });

    shop.edit(trade, { otherCostCents: 5000 });
    expect([shop.profit(sale), certaintyOf(shop.record(sale))]).toEqual([4000, 'known']);
    expect(tradeGainOf(shop.record(trade))).toBe(0);
  });
});

describe('a past sale', () => {
  let item, sale;
  beforeEach(() => {
    item = shop.addItem({ buyCents: 1500, left: 3 });
    sale = shop.sell(4000, { links: [link(item)] });
  });

  test.each([
    [false, 2500],
    [true, 2000],
  ])('after a new buy price, with correctPast %s, made %i', (correctPast, profit) => {
    shop.editItem(item, { buyCents: 2000, correctPast });
    expect(shop.profit(sale)).toBe(profit);
    expect(shop.stockOf(item).leftCents).toBe(4000);
    expect(shop.profit(shop.sell(4000, { links: [link(item)] }))).toBe(2000);
  });

  test('keeps its profit through a note, a new price and the deletion of its item', () => {
    shop.editItem(item, { buyCents: 2000, sellCents: 9900 });
    shop.edit(sale, { notes: 'regular' });
    expect(shop.profit(sale)).toBe(2500);
    shop.removeItem(item);
    shop.edit(sale, { notes: 'regular, pays cash' });
    expect(shop.totals().grossCents).toBe(2500);
  });

  test('linked to another item returns the first and takes the second’s cost', () => {
    const other = shop.addItem({ name: 'Mew', buyCents: 700 });
    expect(shop.edit(sale, { links: [link(other)] }).costBasisCents).toBe(700);
    expect([shop.stockOf(item).left, shop.stockOf(other).left]).toEqual([3, 0]);
  });

  test('given one more unit costs what two did then', () => {
    shop.editItem(item, { buyCents: 2000 });
    expect(shop.edit(sale, { links: [link(item, 2)] }).costBasisCents).toBe(3000);
  });

  test('stays on its day when it is edited later', () => {
    const edited = shop.on('2027-02-01').edit(sale, { amountCents: 4200 });
    expect(edited).toMatchObject({ dayKey: '2027-01-06', createdAt: sale.createdAt });
    expect(shop.totals('2027-01-06', '2027-01-06').grossCents).toBe(2700);
  });
});

test('a forgotten record goes on a past day, never a future one', () => {
  const sale = shop.sell(900, { dayKey: '2027-01-02', addedLater: true });
  expect(shop.edit(sale, { notes: 'expo' }).addedLater).toBe(true);
  expect(shop.totals('2027-01-02', '2027-01-02').revenueCents).toBe(900);
  expect(shop.totals(shop.today, shop.today).revenueCents).toBe(0);
  expect(() => shop.sell(900, { dayKey: '2027-01-07', addedLater: true })).toThrow(Refusal);
});

describe('totals', () => {
  test('daily costs come off gross profit, and margin is net over revenue', () => {
    shop.addCost(500);
    expect(shop.totals()).toMatchObject({ netCents: -500, margin: null });
    shop.sell(4000, { links: [link(shop.addItem({ buyCents: 1500 }))] });
    expect(shop.totals()).toMatchObject({ grossCents: 2500, netCents: 2000, margin: 50 });
  });

  test('net cash counts only cash, in and out', () => {
    shop.sell(30000);
    shop.sell(20000);
    shop.buyIn(14000);
    shop.trade(3000);
    shop.sell(999, { method: 'paypal' });
    shop.buyIn(777, { method: 'venmo' });
    expect(shop.totals()).toMatchObject({
      netCashCents: 39000,
      revenueCents: 50999,
      byMethod: { cash: { sales: 2, revenueCents: 50000 }, paypal: { sales: 1 } },
    });
  });

  test('a range includes both its ends and nothing outside', () => {
    [1, 2, 3, 4].forEach(day => shop.on(`2027-01-0${day}`).sell(10 ** day));
    expect(shop.totals('2027-01-02', '2027-01-03').revenueCents).toBe(1100);
    expect(shop.totals('2027-01-05', '2027-01-09').revenueCents).toBe(0);
  });
});

describe('ranking', () => {
  const ranked = () =>
    rankCards(shop.ledger, shop.today, shop.today).map(row => [row.name, row.profitCents]);

  test('a gain and a loss both split to the cent', () => {
    shop.sell(100, { cardNames: ['A', 'B', 'C'] });
    shop.sell(0, { cardNames: ['X', 'Y', 'Z'], otherCostCents: 100 });
    expect(ranked().flat()).toEqual(['A', 34, 'B', 33, 'C', 33, 'Y', -33, 'Z', -33, 'X', -34]);
  });

  test('a card that came back keeps none of its sale’s profit', () => {
    const kept = shop.addItem({ name: 'Kept', buyCents: 1000, sellCents: 15_000 });
    const back = shop.addItem({ name: 'Back', buyCents: 5000, sellCents: 6000 });
    const sale = shop.sell(21_000, { links: [link(kept), link(back)] });
    expect(ranked().flat()).toEqual(['Back', 7500, 'Kept', 7500]);
    shop.refund(sale, { amountCents: 6000, links: [link(back)] });
    expect(ranked().flat()).toEqual(['Kept', 14_000, 'Back', 0]);
    shop.refund(sale, { amountCents: 500, links: [] });
    expect(ranked().flat()).toEqual(['Kept', 13_500, 'Back', 0]);
    shop.refund(sale);
    expect(ranked().flat()).toEqual(['Back', 0, 'Kept', 0]);
  });

  test('a refund on a later day credits no card on that day', () => {
    const kept = shop.addItem({ name: 'Kept', buyCents: 1000, sellCents: 10_000 });
    const back = shop.addItem({ name: 'Back', buyCents: 1000, sellCents: 2000 });
    const sale = shop.sell(12_000, { links: [link(kept), link(back)] });
    shop.on(addDays(sale.dayKey, 1)).refund(sale, { amountCents: 2000, links: [link(back)] });
    expect(ranked().flat()).toEqual(['Back', -1000]);
    shop.on(sale.dayKey);
    expect(ranked().flat()).toEqual(['Kept', 9000, 'Back', 1000]);
  });

  test('spellings are one row, unnamed sales another, and deals none', () => {
    shop.sell(500, { cardNames: ['charizard'] });
    shop.sell(700, { cardNames: ['Charizard'] });
    shop.sell(200);
    shop.sell(100);
    shop.buyIn(5000, { cardNames: ['Mew'] });
    shop.remove(shop.sell(9000, { cardNames: ['Lugia'] }));
    expect(ranked().flat()).toEqual(['Charizard', 1200, '', 300]);
  });
});
