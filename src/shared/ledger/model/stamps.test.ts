import { Shop } from '../../../../test/shop';

const MINUTE = 60_000;

test.each([
  [0, 1],
  [0.5, 501],
  [0.999999, 1000],
])('on a slow clock, a random of %d stamps a delete %i ms after the order', (random, step) => {
  const seller = new Shop();
  const order = seller.sell(100);
  const slow = new Shop('device-b');
  slow.apply(seller.entries);
  slow.now = seller.now + 5 * MINUTE - 10 * MINUTE;
  slow.random = () => random;
  slow.remove(order);
  const { updatedAt, deletedAt, createdAt, deviceId } = slow.record(order);
  expect(Date.parse(updatedAt) - Date.parse(order.updatedAt)).toBe(step);
  expect([createdAt, deviceId]).toEqual([order.createdAt, 'device-b']);
  expect(Date.parse(deletedAt)).toBe(seller.now - 5 * MINUTE);
});

test('on a good clock, an edit is stamped now', () => {
  const shop = new Shop();
  const order = shop.sell(100);
  const { now } = shop.on('2027-01-07');
  expect(Date.parse(shop.edit(order, { notes: 'x' }).updatedAt)).toBe(now);
});

test('deleting twice writes one tombstone', () => {
  const shop = new Shop();
  const [order, item] = [shop.sell(100), shop.addItem()];
  expect([...shop.remove(order), ...shop.removeItem(item)]).toHaveLength(2);
  expect([...shop.remove(order), ...shop.removeItem(item)]).toEqual([]);
});
