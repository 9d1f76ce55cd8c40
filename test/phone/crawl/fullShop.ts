import { addMoney, consign, nameShow } from '../../charges';
import { jpegOf } from '../../pictures';
import { link } from '../../shop';
import { shopToday } from '../shop/steps';

/** A small shop that has one of everything, as a scene to launch. */
export function fullShop() {
  const shop = shopToday();
  const gengar = shop.addItem({ name: 'Gengar', setName: 'Fossil', sellCents: 4500, left: 9 });
  const box = shop.addItem({ name: 'Dollar box', buyCents: 20, sellCents: 100, left: 500 });
  const lugia = consign(shop, { left: 2 });
  shop.editItem(gengar, { left: 8, reason: 'lost' });
  shop.buyIn(3000, { cardNames: ['Binder'] });
  const trade = shop.trade(500, { cardNames: ['Mew'], links: [link(box, 5)] });
  const [mew] = shop.stock(trade, [
    { name: 'Mew', sellCents: 4000 },
    { name: undefined, sellCents: 900 },
  ]);
  shop.sell(4000, { links: [link(mew)] });
  shop.sell(20_000, { links: [link(lugia)] });
  shop.sell(4500);
  shop.sell(4500);
  const sale = shop.sell(4500, { links: [link(gengar)] });
  shop.addCost(1500);
  addMoney(shop, 'cashMoves', 2000, { kind: 'takenOut', note: 'Lunch' });
  addMoney(shop, 'payouts', 5000, { owner: 'Friend', method: 'cash' });
  nameShow(shop, { name: 'Expo' });

  const { createdAt, updatedAt, deviceId, dayKey } = sale;
  const stamps = { createdAt, updatedAt, deletedAt: null, deviceId, dayKey };
  const owner = { ownerType: 'order', ownerId: sale.id };
  const photos = [shop.newId(), shop.newId()].map(id => ({
    ...stamps,
    ...owner,
    id,
    fileName: `${id}.jpg`,
    width: 1536,
    height: 2048,
  }));
  return {
    entries: [...shop.entries, ...photos.map(photo => ['photos', photo])],
    files: Object.fromEntries(photos.map(({ id }) => [`photos/${id}.jpg`, jpegOf(id)])),
    settings: { pinnedIds: [box.id] },
  };
}
