import { expect, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { sizes } from '../../src/design-system/tokens/space';
import { generateRecords } from '../../test/generate';
import {
  button,
  choice,
  dayKey,
  done,
  field,
  fillEntry,
  linkCard,
  openApp,
  openTab,
  rows,
  sheet,
} from './app';
import { chooseFiles, thumbnails, type ImageFile } from './photos';
import { choose, chooseList } from './sync';

/** Three drawn cards on a table, standing in for photographs. */
async function cardPhotos(page: Page): Promise<ImageFile[]> {
  const urls = await page.evaluate(() =>
    [25, 200, 280].map(hue => {
      const canvas = Object.assign(document.createElement('canvas'), { width: 600, height: 800 });
      const pen = canvas.getContext('2d');
      const boxes = [
        [0, 0, 600, 800, 10, 25],
        [70, 70, 460, 660, 80, 60],
        [100, 160, 400, 300, 60, 30],
        [100, 500, 400, 200, 50, 90],
        [100, 100, 260, 36, 50, 20],
      ];
      for (const [x, y, width, height, saturation, lightness] of boxes) {
        pen.fillStyle = `hsl(${hue} ${saturation}% ${lightness}%)`;
        pen.fillRect(x, y, width, height);
      }
      return canvas.toDataURL('image/jpeg');
    }),
  );
  return urls.map((url, index) => ({
    name: `card-${index}.jpg`,
    mimeType: 'image/jpeg',
    buffer: Buffer.from(url.split(',')[1], 'base64'),
  }));
}

/** The shop's own export, in which another phone has since corrected one sale and deleted one. */
async function otherPhonesExport(page: Page) {
  const downloading = page.waitForEvent('download');
  await button(page, 'Export').click();
  const file = JSON.parse(await readFile(await (await downloading).path(), 'utf8'));
  const updatedAt = file.exportedAt;
  Object.assign(file.orders[0], { updatedAt, totalCents: 15_000 });
  Object.assign(file.orders[1], { updatedAt, deletedAt: updatedAt });
  return JSON.stringify(file);
}

const STOCK_LIST =
  'Name,Set,Quantity,Foil count,Price\nEmber Wyrm,Dawn,2,1,12.50\nMoss Golem,Dusk,many,,3\n';

/** Walks through every screen of a shop with some history, calling `look` on each. */
export async function tour(page: Page, look: (name: string) => Promise<void>) {
  const tap = (name: string | RegExp) => button(page, name).first().click();
  const tablet = (page.viewportSize()?.width ?? 0) >= sizes.tablet;
  const entries = generateRecords({
    orders: 240,
    ordersPerDay: 40,
    items: 40,
    today: dayKey(),
    seed: 3,
  });
  const stock = entries.find(([list]) => list === 'inventory')?.[1];
  Object.assign(stock ?? {}, { name: 'Amber Drake ex', quantity: 12, acquiredAt: dayKey(75) });
  await page.context().route('**/catalog', route => route.abort(), { times: 1 });
  await page.goto('/');
  await expect(button(page, 'Retry')).toBeVisible();
  await look('setup');
  await tap('Skip');
  await openTab(page, 'More');
  await tap(/^Currency/);
  await look('currency');

  await openApp(page, { entries });
  await look('sell');

  await tap('Complete Sale');
  for (const key of ['4', '5']) await tap(key);
  await look('sale');
  await tap('More ways to pay');
  await look('ways-to-pay');
  await choice(page, 'Split').click();
  await field(page, 'Cash').fill('20');
  await look('split');
  await tap('Use this split');
  await tap('Hold');
  await look('held');
  await tap(/^Held sale/);
  await field(page, 'Card names').fill('amber');
  await look('suggestions');
  await linkCard(page, 'amber');
  await fillEntry(page, { names: ['Tidal Oracle'], notes: 'Regular customer' });
  await chooseFiles(page, sheet(page), await cardPhotos(page));
  await expect(thumbnails(page)).toHaveCount(3);
  await look('sale-cards');
  await tap(/^Change Tidal Oracle/);
  await look('line-editor');
  await tap(/^Change Tidal Oracle/);
  await tap('9');
  await choice(page, 'Zelle').click();
  await look('discount-or-card');
  await tap(/^Another card/);
  await tap('Browse stock');
  await look('stock-browser');
  await button(sheet(page), 'Close').click();
  await tap('Close');
  await look('question');
  await tap('Keep editing');
  await done(page);
  await look('toast');

  await tap('Trade-in');
  await tap('Done');
  await look('trade');
  await fillEntry(page, {
    direction: 'I paid them',
    amount: '30',
    names: ['Storm Titan', 'Iron Lynx'],
  });
  await page.getByRole('switch').click();
  await field(page, 'Card count').fill('12');
  await field(page, 'Value 1').fill('40');
  await look('deal-cards');
  await done(page);
  await openTab(page, 'History');
  await choice(page, 'Trade-ins').click();
  await tap(/^Trade-in, Storm Titan/);
  await look('deal');
  await tap('Name the cards');
  await look('name-cards');
  await tap('Close');
  if (!tablet) await tap('Back');
  await choice(page, 'Orders').click();
  await openTab(page, 'Sell');

  await tap('Trade-in');
  await tap('Price the cards');
  await tap('70%');
  await field(page, 'Value 1').fill('1234.50');
  await field(page, 'Card name 1').fill('Tidal');
  await look('price-cards');
  await tap(/^Details of card 1/);
  await look('row-details');
  await tap('Back to the list');
  await choice(page, 'My cards').click();
  await linkCard(page, 'amber', 'Cards given');
  await tap('My own rate');
  await look('own-rate');
  await field(page, 'Percent of value').fill('62.5');
  await tap('Keep this rate');
  await look('trade-sides');
  await page.getByRole('switch').click();
  await tap('Fold the cards away');
  await look('trade-priced');
  await done(page);

  await openTab(page, 'History');
  await look('history');
  await tap(/^Includes .* cost unknown$/);
  await look('needs-cost');
  await tap(/^Cost as %/);
  await look('cost-rate');
  await button(sheet(page), 'Close').click();
  await tap('Back');
  await field(page, 'Search').fill('amber drake');
  await rows(page).filter({ hasText: 'Tidal Oracle' }).click();
  await look('record');
  await thumbnails(page).first().click();
  await look('viewer');
  await tap('Close');
  await tap('Refund');
  await field(page, 'Amount').fill('5');
  await look('refund');
  await done(page);
  if (!tablet) await tap('Back');
  await tap('Calendar');
  await look('calendar');
  await tap('Cash box');
  await field(page, 'Float').fill('200');
  await field(page, 'Counted').fill('570');
  await look('cash-box');
  await tap('Back');
  await tap('Shows');
  await tap('Name a show');
  await field(page, 'Name').fill('Winter Expo');
  await look('show-form');
  await done(page);
  await look('shows');
  await tap(/^Winter Expo, /);
  await look('show');
  for (let step = 0; step < 2; step += 1) await tap('Back');
  await look('calendar-show');
  await tap('Back');

  await openTab(page, 'Inventory');
  await look('inventory');
  await tap('Sort and more');
  await look('inventory-more');
  await tap('Reprice');
  await field(page, 'Percent').fill('10');
  await look('reprice');
  await button(sheet(page), 'Close').click();
  await tap('Losses');
  await look('losses');
  await tap('Back');
  await tap('Sort and more');
  await tap('Import cards');
  await look('import-cards');
  await chooseList(page, STOCK_LIST);
  await expect(button(page, 'Apply')).toBeVisible();
  await look('stock-list');
  await tap('Back');
  await field(page, 'Search inventory').fill('amber drake ex');
  await tap(/^Amber Drake ex, /);
  await look('item');
  await tap('Bought more');
  await look('bought-more');
  await tap('Close');
  await tap('Add a cost');
  await look('add-a-cost');
  await tap('Close');
  await tap('Edit');
  await look('item-form');
  await tap(/^Acquired date/);
  await look('date-picker');
  await button(sheet(page), 'Close').click();
  await tap('Close');
  if (!tablet) await tap('Back');

  await openTab(page, 'Analytics');
  await look('analytics');
  await tap(/^Spent on untracked stock/);
  await look('untracked');
  await tap('Back');
  await choice(page, 'Custom').click();
  await page.getByRole('heading', { name: 'Most profitable cards' }).scrollIntoViewIfNeeded();
  await look('analytics-ranking');
  await tap('Daily costs');
  await look('daily-costs');
  await tap('Add cost');
  await look('cost-form');
  await tap('Close');
  await tap('Back');

  await openTab(page, 'More');
  await look('more');
  for (const name of ['Photo wall', 'Sync', 'Card database']) {
    await tap(new RegExp(`^${name}`));
    await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
    await look(name.toLowerCase().replace(' ', '-'));
    await tap('Back');
  }
  await tap(/^Sync/);
  const buffer = Buffer.from(await otherPhonesExport(page));
  await choose(page, { name: 'other.json', mimeType: 'text/plain', buffer });
  await expect(button(page, 'Apply')).toBeVisible();
  await tap(/^Updated 2/);
  await look('import-summary');
  await tap('Back');
  await tap(/^Premium, /);
  await tap(/^End /);
  await look('paywall');
}
