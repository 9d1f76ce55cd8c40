import { everyMove, Trader } from '../../../../../test/trading';
import { stockOf } from '../../costing/stock/stock';
import { itemsAtPrice } from './stickers';

test.each([1, 2, 3, 4, 5])('a price finds just the cards in stock at it (seed %i)', seed => {
  const shop = new Trader('device-a', seed);
  for (let move = 0; move < 150; move += 1) {
    shop.make(everyMove[Math.floor(shop.random() * everyMove.length)]);
    const { ledger } = shop;
    const items = ledger.items.values();
    for (const cents of new Set(items.map(item => item.sellCents))) {
      const expected = items.filter(
        one => one.sellCents === cents && stockOf(ledger, one).left > 0,
      );
      expect(new Set(itemsAtPrice(ledger, cents))).toEqual(new Set(expected));
    }
  }
  expect(shop.ledger.items.values().length).toBeGreaterThan(5);
});
