import { link, Shop } from '../../../../../test/shop';
import { hasFreeSlots, limitBrokenBy } from '../../changes/limits';
import { saveItem } from '../../changes/stock/items';
import { certaintyOf } from '../../costing/profit';
import { upgraded } from '../../model/upgrade';
import { listStock, prepareStock, stockTotals, suggestStock } from './inventory';
import { lastSaleOf } from './stockHistory';

let shop: Shop;
beforeEach(() => {
  shop = new Shop();
});

const rows = (view = {}) =>
  listStock(shop.ledger, { filter: 'all', sort: 'name', query: '', today: shop.today, ...view });
const namesOf = stocks => stocks.map(stock => stock.item.name);

describe('the list', () => {
  beforeEach(() => {
    shop.addItem({ name: 'zapdos', left: 2, acquiredAt: '2026-11-06' });
    shop.addItem({ name: 'Évoli', sellCents: 400, acquiredAt: '2026-11-07' });
    shop.addItem({ name: 'Mew', sellCents: 9000 });
    const sold = shop.addItem({ name: 'Abra', acquiredAt: '2026-01-01' });
    shop.sell(2500, { links: [link(sold)] });
    shop.removeItem(shop.addItem({ name: 'Deleted' }));
  });

  test.each([
    [{ filter: 'all' }, ['Abra', 'Évoli', 'Mew', 'zapdos']],
    [{ filter: 'inStock' }, ['Évoli', 'Mew', 'zapdos']],
    [{ filter: 'sold' }, ['Abra']],
    [{ filter: 'stale' }, ['zapdos']],
    [{ sort: 'age' }, ['Abra', 'zapdos', 'Évoli', 'Mew']],
    [{ sort: 'price' }, ['Mew', 'Abra', 'zapdos', 'Évoli']],
    [{ sort: 'profit' }, ['Mew', 'zapdos', 'Abra', 'Évoli']],
    [{ query: ' EVO' }, ['Évoli']],
    [{ query: 'a', filter: 'inStock' }, ['zapdos']],
  ])('%j', (view, names) => {
    expect(namesOf(rows(view))).toEqual(names);
  });

  test('search looks in the set, number, variant and notes, and an unknown profit sorts last', () => {
    const details = { setName: 'Base Set', number: '4/102', variant: 'PSA 9', notes: 'top case' };
    shop.addItem({ name: 'Charizard', ...details, buyCents: null, sellCents: 99_000 });
    const query = 'case psa 4/102 base';
    expect(namesOf(rows({ query }))).toEqual(['Charizard']);
    expect(namesOf(suggestStock(shop.ledger, query))).toEqual(['Charizard']);
    expect(namesOf(rows({ sort: 'profit' })).at(-1)).toBe('Charizard');
  });

  test('totals count only the units left', () => {
    expect(rows({ query: 'zapdos' })[0].potentialCents).toBe(3000);
    expect(stockTotals(rows())).toEqual({
      units: 4,
      uncostedUnits: 0,
      leftOutUnits: 0,
      costCents: 4000,
      potentialCents: 10400,
    });
  });
});

test('suggestions are in-stock names that start with the text, then names that hold it', () => {
  const names = ['Blaine’s Charizard', 'Charmander', 'Chärizard', 'Charmeleon', 'Charge', 'Mew'];
  const items = names.map(name => shop.addItem({ name }));
  shop.sell(100, { links: [link(items[3])] });
  shop.removeItem(items[4]);
  const offered = (text, limit = 8) => namesOf(suggestStock(shop.ledger, text, limit));
  expect(offered('CHAR')).toEqual(['Chärizard', 'Charmander', 'Blaine’s Charizard']);
  expect(offered('char', 2)).toEqual(['Chärizard', 'Charmander']);
  expect(offered("blaine's")).toEqual(['Blaine’s Charizard']);
  expect(offered('lugia')).toEqual([]);
});

test('a search finds what was meant, and offers whole words first', () => {
  ['Time Warp', 'Armored Mewtwo', 'Shining Mew', 'Mewtwo'].forEach(name => shop.addItem({ name }));
  shop.addItem({ name: 'Mew', number: '9', variant: 'PSA 10' });
  shop.addItem({ name: 'Lugia', variant: 'PSA 9' });
  const mews = ['Mew', 'Mewtwo', 'Shining Mew', 'Armored Mewtwo'];
  expect(namesOf(suggestStock(shop.ledger, 'mew'))).toEqual(mews);
  expect(namesOf(rows({ query: 'mew' }))).toEqual([...mews].sort());
  expect(namesOf(rows({ query: 'psa 9' }))).toEqual(['Lugia']);
});

test('a sold card says what a copy went for in its last sale that still stands', () => {
  const [item, other] = [shop.addItem({ left: 3 }), shop.addItem({ sellCents: 5000 })];
  shop.sell(8000, { links: [link(item, 2), link(other)] });
  shop.refund(shop.on('2027-01-07').sell(2500, { links: [link(item)] }));
  expect(lastSaleOf(shop.ledger, item)).toEqual({ dayKey: '2027-01-06', eachCents: 2000 });
});

describe('an imported order with no lines', () => {
  let items, order;
  beforeEach(() => {
    items = [shop.addItem({ left: 4 }), shop.addItem({ name: 'Mew', buyCents: 500 })];
    const inventoryItemIds = [...items.map(item => item.id), 'not-here'];
    order = { ...shop.sell(9000, { cardCount: 2 }), inventoryItemIds, costBasisCents: 1777 };
    shop.apply([['orders', order]]);
  });
  const left = () => items.map(item => shop.stockOf(item).left);

  test('takes its items whole and keeps its cost basis', () => {
    expect([left(), shop.profit(order), certaintyOf(order)]).toEqual([[0, 0], 7223, 'known']);
  });

  test('keeps both through an edit of its note', () => {
    shop.edit(order, { notes: 'checked' });
    expect([left(), shop.profit(order)]).toEqual([[0, 0], 7223]);
  });

  test('returns its items when it is deleted', () => {
    shop.remove(order);
    expect(left()).toEqual([4, 1]);
  });

  test('does not swallow units that are added later', () => {
    shop.editItem(items[0], { left: 2 });
    expect([left(), shop.profit(order)]).toEqual([[2, 0], 7223]);
  });

  test('with a cost basis and no items keeps it as a known cost', () => {
    const bare = { ...order, inventoryItemIds: [] };
    shop.apply([upgraded(['orders', bare])]);
    const read = shop.record(bare);
    const edited = shop.edit(bare, { notes: 'checked' });
    expect([certaintyOf(read), certaintyOf(edited)]).toEqual(['known', 'known']);
    expect(edited.costBasisCents).toBe(1777);
  });
});

test('an imported item marked sold stays sold without its order, until it is restocked', () => {
  const item = { ...shop.addItem({ left: 3 }), status: 'sold', soldOrderId: 'not-here' };
  shop.apply([['inventory', item]]);
  shop.editItem(item, { notes: 'from the old phone' });
  expect(namesOf(rows({ filter: 'sold' }))).toEqual(['Charizard']);
  expect(shop.editItem(item, { left: 1 })).toMatchObject({ status: 'in_stock', soldOrderId: null });
  expect(shop.stockOf(item).left).toBe(1);
});

describe('free limits', () => {
  /** The limit that a change breaks, judged against the ledger as it was before. */
  function brokenBy(change) {
    const { ledger } = shop;
    change();
    const entries = shop.changes.at(-1);
    return limitBrokenBy(ledger, entries)?.what;
  }

  test.each(['sale', 'buyin', 'tradein'])('three of %s, and a delete frees a slot', kind => {
    const add = () => shop.save(shop.input(kind, 100));
    const [first] = [add(), add()];
    expect(brokenBy(add)).toBeUndefined();
    expect(['sale', 'buyin', 'tradein'].filter(what => !hasFreeSlots(shop.ledger, what))).toEqual([
      kind,
    ]);
    shop.remove(first);
    expect([brokenBy(add), brokenBy(add)]).toEqual([undefined, kind]);
  });

  test('past the limit, edits and deletes still go through', () => {
    const sales = [1, 2, 3, 4, 5].map(cents => shop.sell(cents));
    expect(brokenBy(() => shop.edit(sales[0], { notes: 'x' }))).toBeUndefined();
    expect(brokenBy(() => shop.remove(sales[1]))).toBeUndefined();
  });

  test('five items, sold ones included, and a list counts whole', () => {
    const items = [1, 2, 3].map(() => shop.addItem());
    shop.sell(100, { links: [link(items[0])] });
    const deal = shop.buyIn(100);
    expect(brokenBy(() => shop.stock(deal, [{}, {}, {}]))).toBe('item');
    shop.remove(deal);
    expect(brokenBy(() => shop.stock(shop.buyIn(100), [{}, { quantity: 99 }]))).toBeUndefined();
    expect(brokenBy(() => shop.editItem(items[1], { left: 50 }))).toBeUndefined();
    expect(brokenBy(() => shop.addItem())).toBe('item');
  });

  test('no stock change is counted or blocked, not even more of a deal’s card', () => {
    const [card] = shop.stock(shop.buyIn(100), [{}, {}, {}, {}]);
    expect(brokenBy(() => shop.buyMore(card, { buy: '3' }))).toBeUndefined();
    const several = shop.editItem(card, { left: 3 });
    expect(brokenBy(() => shop.addCardCost(several, { amount: '3' }))).toBeUndefined();
    expect(brokenBy(() => shop.addItem())).toBeUndefined();
    for (const reason of ['lost', 'recount']) {
      const left = reason === 'lost' ? 0 : 5;
      expect(brokenBy(() => shop.editItem(card, { left, reason }))).toBeUndefined();
    }
  });

  test('saving a deleted item again needs a slot', () => {
    const [first] = [1, 2, 3, 4, 5, 6].map(() => shop.addItem());
    shop.removeItem(first);
    const entries = saveItem(shop.ledger, { ...first, left: 1 }, shop.moment);
    expect(limitBrokenBy(shop.ledger, entries)).toEqual({ what: 'item', wanted: 1 });
  });
});

test('a card with no price is left out of the potential profit, not counted as a loss', () => {
  shop.addItem({ name: 'Bulk', buyCents: 500, sellCents: 0, left: 3 });
  shop.addItem({ name: 'Mew', buyCents: 2000, sellCents: 4000 });
  const view = { filter: 'all', sort: 'name', query: '', today: shop.today } as const;
  expect(stockTotals(listStock(shop.ledger, view))).toMatchObject({
    costCents: 3500,
    potentialCents: 2000,
    leftOutUnits: 3,
  });
});

test('the list stays in order as cards come, change and go, even while it is being readied', () => {
  const [mew, abra] = ['Mew', 'Abra', 'Zubat'].map(name => shop.addItem({ name }));
  const readying = prepareStock(shop.ledger);
  readying.next();
  expect(namesOf(rows())).toEqual(['Abra', 'Mew', 'Zubat']);
  shop.editItem(abra, { name: 'Pichu' });
  shop.addItem({ name: 'Eevee' });
  expect(namesOf(rows())).toEqual(['Eevee', 'Mew', 'Pichu', 'Zubat']);
  Array.from(readying);
  shop.removeItem(mew);
  expect(namesOf(rows())).toEqual(['Eevee', 'Pichu', 'Zubat']);
});
