import fc from 'fast-check';
import { link, Shop } from '../../../../test/shop';
import { stamp, tombstone } from '../model/stamps';
import { sortOutFiles } from './photoRetention';
import { countPhotos, coverOf, fileNameOf, photosByDay, pictureOfCard } from './photos';

const DAY_MS = 86_400_000;

function attach(shop, owner, dayKey = owner.dayKey ?? shop.today) {
  const id = shop.newId();
  const ownerType = !owner.kind ? 'inventory' : owner.kind === 'sale' ? 'order' : 'deal';
  const file = { fileName: fileNameOf(id), width: 3, height: 4 };
  const photo = {
    ...stamp(id, undefined, shop.moment),
    ...file,
    ownerType,
    ownerId: owner.id,
    dayKey,
  };
  shop.apply([['photos', photo]]);
  return photo;
}

const wall = shop => photosByDay(shop.ledger).map(day => [day.dayKey, ...day.photos]);
const keeps = (shop, photo, days) =>
  sortOutFiles(shop.ledger, [photo.fileName], {}, shop.now + days * DAY_MS).expired.length === 0;

test('the wall is newest first, and shows only the photos of records that are shown', () => {
  const shop = new Shop().on('2027-01-04');
  const sale = shop.sell(100);
  const [first, second] = [attach(shop, sale), attach(shop, sale)];
  const deal = shop.on('2027-01-05').buyIn(100);
  attach(shop, deal);
  attach(shop, shop.stock(deal, [{}])[0]);
  const card = attach(shop.on('2027-01-06'), shop.addItem());
  const imported = attach(shop, sale, '2027-01-01');
  attach(shop, { id: 'not-on-this-device', kind: 'sale' });
  shop.remove(deal);
  expect(wall(shop)).toEqual([
    ['2027-01-06', card],
    ['2027-01-04', second, first],
    ['2027-01-01', imported],
  ]);
  expect(countPhotos(shop.ledger)).toBe(4);
  // A page ends with a whole day.
  expect(photosByDay(shop.ledger, 2).map(day => day.photos)).toEqual([[card], [second, first]]);
});

test('a sale shows its own photo, or else that of a card that it sold', () => {
  const shop = new Shop();
  const [plain, pictured] = [shop.addItem(), shop.addItem({ left: 2 })];
  const [front] = [attach(shop, pictured), attach(shop, pictured)];
  const sale = shop.sell(100, { links: [link(plain), link(pictured)] });
  const trade = shop.trade(100, { links: [link(pictured)] });
  expect([sale, trade].map(record => coverOf(shop.ledger, record))).toEqual([front, undefined]);
  const own = attach(shop, sale);
  expect(coverOf(shop.ledger, sale)).toEqual(own);
  shop.removeItem(pictured);
  expect(pictureOfCard(shop.ledger, pictured.id)).toBeUndefined();
});

test('a file stays until 30 days after its photo or its record is deleted', () => {
  const plan = fc.record({
    kind: fc.constantFrom('sell', 'buyIn', 'addItem'),
    deleted: fc.constantFrom('nothing', 'photo', 'record'),
    days: fc.double({ min: 0, max: 90, noNaN: true }).filter(days => Math.abs(days - 30) > 0.01),
  });
  fc.assert(
    fc.property(plan, ({ kind, deleted, days }) => {
      const shop = new Shop();
      const owner = kind === 'addItem' ? shop.addItem() : shop[kind](100);
      const photo = attach(shop, owner);
      shop.now += 100 * DAY_MS;
      if (deleted === 'photo') shop.apply([['photos', tombstone(photo, shop.moment)]]);
      if (deleted === 'record') shop[kind === 'addItem' ? 'removeItem' : 'remove'](owner);
      expect(keeps(shop, photo, days)).toBe(deleted === 'nothing' || days < 30);
    }),
    { seed: 4 },
  );
});

test('a clock that was a year behind at a deletion costs its file no days', () => {
  const shop = new Shop();
  const sale = shop.sell(100);
  const photo = attach(shop, sale);
  shop.now -= 365 * DAY_MS;
  shop.remove(sale);
  shop.now += 365 * DAY_MS;
  expect([keeps(shop, photo, 29), keeps(shop, photo, 31)]).toEqual([true, false]);
});

test('a sold card of a deleted deal keeps its file until 30 days after the sale goes too', () => {
  const shop = new Shop();
  const deal = shop.buyIn(100);
  const [item] = shop.stock(deal, [{}]);
  const photo = attach(shop, item);
  const sale = shop.sell(200, { links: [link(item)] });
  shop.remove(deal);
  shop.now += 100 * DAY_MS;
  expect(keeps(shop, photo, 0)).toBe(true);
  shop.remove(sale);
  expect([keeps(shop, photo, 29), keeps(shop, photo, 31)]).toEqual([true, false]);
});
