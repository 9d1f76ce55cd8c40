import { link, Shop } from '../../test/shop';
import { dayKey } from './app';
import type { Seed } from './seed';

/** Three sales of $45 today, of which two have no cost, and the card that they could be. */
export function smallShop(): Seed {
  const shop = new Shop().on(dayKey(), '00:05');
  const gengar = shop.addItem({ name: 'Gengar', setName: 'Fossil', sellCents: 4500, left: 9 });
  const box = shop.addItem({ name: 'Dollar box', buyCents: 20, sellCents: 100, left: 500 });
  shop.buyIn(3000, { cardNames: ['Binder'] });
  shop.sell(4500);
  shop.sell(4500);
  shop.sell(4500, { links: [link(gengar)] });
  return { entries: shop.entries, settings: { pinnedIds: [box.id] } };
}
