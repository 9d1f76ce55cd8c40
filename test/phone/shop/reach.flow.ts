import { generateRecords } from '../../generate';
import { link, Shop } from '../../shop';
import type { App } from '../app';
import { expect, test } from '../fixture';
import { screens } from '../native/device';
import { boxOf } from '../native/geometry';
import { toast, withRole, words } from '../sight';
import { ringSale, tab } from '../steps';
import { TODAY } from './steps';

/** Scrolls a list until no more of these rows come, and gives the last one's name. */
async function lastOf(app: App, rows: RegExp) {
  const lowest = () => app.controls(rows).sort((a, b) => boxOf(b).y - boxOf(a).y)[0];
  while (app.obstacleTo(lowest())) await app.scrollTo(lowest());
  return app.names(lowest())[0];
}

test('the photo wall counts every photo, and scrolls back to the oldest', async ({ launch }) => {
  const entries = generateRecords({ orders: 130, photos: 130, ordersPerDay: 10, today: TODAY });
  const app = await launch({ entries, screen: screens.tablet });
  await app.tap(tab('More'), /^Photo wall/);
  expect(words(app)).toContain('130 photos');
  expect(await lastOf(app, /^Photo of /)).toContain('December 25, 2026');
});

test('an owner’s statement scrolls back to their first sale', async ({ launch }) => {
  const shop = new Shop().on('2027-01-04');
  const pack = shop.addItem({ name: 'Pack', owner: 'Friend', ownerRate: 50, left: 110 });
  shop.sell(700, { links: [link(pack)] });
  shop.on('2027-01-05');
  for (let sale = 1; sale < 110; sale += 1) shop.sell(200, { links: [link(pack)] });
  const app = await launch({ entries: shop.entries, screen: screens.tablet });
  await app.tap(tab('More'), 'Owed', /^Friend, /);
  expect(app.textOf('owed-balance')).toBe('$112.50');
  expect(await lastOf(app, /^Pack, /)).toContain('Sold for $7.00');
});

test('held on its side, a sale’s toast leaves the three tiles clear', async ({ launch }) => {
  const onItsSide = { ...screens.phone, width: 844, height: 390, top: 0 };
  for (const screen of [screens.tablet, onItsSide]) {
    const app = await launch({ screen });
    await ringSale(app, '4');
    expect(toast(app)).toContain('Sale saved');
    const tile = boxOf(app.control('Trade-in'));
    expect(boxOf(withRole(app, 'status')[0]).x).toBeGreaterThan(tile.x + tile.width);
  }
});
