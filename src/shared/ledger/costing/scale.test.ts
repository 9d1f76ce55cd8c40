import { link, Shop } from '../../../../test/shop';
import { addDays } from '../../utils/dates/days';
import { suggestStock } from '../reports/stock/inventory';

let steps = 0;

/** Each read of the object's fields counts as a step. */
const watched = object =>
  new Proxy(object, {
    get(target, field) {
      steps += 1;
      return target[field];
    },
  });

/** 5,000 items, and 100 orders a day up to today that have sold from the first thousand. */
function shopWith(orders: number) {
  const shop = new Shop();
  const item = shop.addItem({ name: 'Mew', left: 9 });
  const sale = shop.sell(2500, { links: [link(item)] });
  const stock = Array.from({ length: 4999 }, (_, at) => [
    'inventory',
    watched({ ...item, id: shop.newId(), name: `Card ${at}`, quantity: 500 }),
  ]);
  const days = Array.from({ length: orders / 100 }, (_, at) => addDays(shop.today, -at));
  const history = Array.from({ length: orders }, (_, at) => {
    const lines = [{ ...sale.lines[0], itemId: stock[at % 1000][1].id }];
    const dayKey = days[Math.floor(at / 100)];
    return ['orders', watched({ ...sale, id: `order-${at}`, dayKey, lines })];
  });
  shop.apply([...stock, ...history]);
  shop.ledger = { ...shop.ledger, dayKeys: watched(shop.ledger.dayKeys) };
  return { shop, item };
}

/** Reads of old records and of the list of days, and every entry of a map read or copied. */
function stepsOf(work: () => void) {
  const names = ['get', 'set', 'forEach', 'keys', 'values', 'entries', Symbol.iterator];
  const originals = names.map(name => Map.prototype[name]);
  const methods = Map.prototype;
  names.forEach((name, at) => {
    methods[name] = function (...args) {
      steps += at < 2 ? 1 : this.size;
      return originals[at].apply(this, args);
    };
  });
  steps = 0;
  try {
    work();
    return steps;
  } finally {
    names.forEach((name, at) => (methods[name] = originals[at]));
  }
}

test('a linked sale and the next suggestions do not walk through history', () => {
  const [small, large] = [1000, 100_000].map(orders => {
    const { shop, item } = shopWith(orders);
    suggestStock(shop.ledger, 'm', 8);
    const save = stepsOf(() => shop.sell(2500, { links: [link(item)] }));
    const suggest = stepsOf(() => suggestStock(shop.ledger, 'me', 8));
    expect(shop.stockOf(item).left).toBe(7);
    return { save, suggest };
  });
  expect(small.save).toBeGreaterThan(0);
  expect(large.suggest).toBe(small.suggest);
  // There are 99,000 more orders on 990 more days. A save copies one shard of the table of days.
  expect(large.save - small.save).toBeLessThan(50);
  expect(large.save + large.suggest).toBeLessThan(1000);
});

test('selling one more of a card does not go back over its earlier sales', () => {
  const [few, many] = [10, 2000].map(sales => {
    const shop = new Shop();
    const [item] = shop.stock(shop.buyIn(100_000), [{ quantity: 9000 }]);
    const sale = shop.sell(100, { links: [link(item)] });
    shop.merge(
      Array.from({ length: sales }, (_, at) => ['orders', watched({ ...sale, id: `order-${at}` })]),
    );
    const sellOne = () => shop.on(addDays(shop.today, 1)).sell(100, { links: [link(item)] });
    sellOne();
    const work = stepsOf(() => [sellOne(), shop.stockOf(item)]);
    expect(shop.stockOf(item).left).toBe(9000 - 3 - sales);
    return work;
  });
  expect(many).toBe(few);
});
