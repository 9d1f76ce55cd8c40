import { planMerge } from '../src/shared/ledger/exchange/merge';
import { allRecords } from '../src/shared/ledger/model/lookup';
import { listStock } from '../src/shared/ledger/reports/stock/inventory';
import { link, runSteps, Shop } from './shop';

// What the tests of stock lists look at.

export function sync(a: Shop, b: Shop) {
  const [fromA, fromB] = [allRecords(a.ledger), allRecords(b.ledger)];
  a.merge(runSteps(planMerge(a.ledger, fromB, a.now)).changes);
  b.merge(runSteps(planMerge(b.ledger, fromA, b.now)).changes);
  expect(shelf(a)).toEqual(shelf(b));
}

export const stock = (shop: Shop, query = '') =>
  listStock(shop.ledger, { filter: 'all', sort: 'name', query, today: shop.today });
export const card = (shop: Shop, name: string) => stock(shop, name)[0].item;
/** "Mew: 3 at 500 for 600": what is left, its price, and what it cost together. */
export const shelf = (shop: Shop) =>
  stock(shop).map(
    ({ item, left, leftCents, costUnknown }) =>
      `${item.name}: ${left} at ${item.sellCents} for ${costUnknown ? '?' : leftCents}`,
  );
export const sellOne = (shop: Shop, name: string, cents = 500) =>
  shop.sell(cents, { links: [link(card(shop, name))] });
export const list = (...rows: string[]) => ['Name,Qty,Price,Cost', ...rows].join('\n');
