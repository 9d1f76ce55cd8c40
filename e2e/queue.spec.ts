import { expect, test, type Page } from '@playwright/test';
import { Shop } from '../test/shop';
import {
  button,
  choice,
  dayKey,
  done,
  field,
  figure,
  fillEntry,
  linkCard,
  openApp,
  openTab,
  rows,
  screen,
  sheet,
} from './support/app';
import { restart } from './support/disk';
import { failWrites } from './support/faults';
import { chooseFiles, imageFile, thumbnails } from './support/photos';

const chip = (page: Page, name: string) =>
  button(page.getByRole('group', { name: 'Stock', exact: true }), new RegExp(`^${name}, `));
const due = (page: Page) => page.getByTestId('amount-due');
const today = (page: Page, name: string) => page.getByTestId(`today-${name}`);

async function tap(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await button(page, name).tap();
}

async function openShop(page: Page) {
  const shop = new Shop().on(dayKey(3));
  const add = (name: string, buyCents: number, sellCents: number, fields = {}) =>
    shop.addItem({ name, buyCents, sellCents, ...fields });
  add('Umbreon', 3000, 4500, { setName: 'Neo Discovery', number: '13', condition: 'LP' });
  add('Espeon', 1100, 2000);
  add('Dollar box', 10, 100, { left: 500 });
  for (let at = 1; at <= 12; at += 1) add(`Pikachu ${at}`, 100 * at, 1500);
  await openApp(page, { entries: shop.entries });
}

test('a chip makes the exact sale five taps, links nothing by itself, and can be relinked', async ({
  page,
}) => {
  await openShop(page);
  await tap(page, 'Complete Sale');
  await expect(sheet(page)).not.toContainText('unknown');
  const key = await button(page, '5').boundingBox();
  await tap(page, '4', '5');
  await expect(chip(page, 'Umbreon')).toContainText('LP · #13 · Neo Discovery');
  await expect(sheet(page)).toContainText('cost unknown');
  await chip(page, 'Umbreon').tap();
  expect(await button(page, '5').boundingBox()).toEqual(key);
  await done(page);
  await expect(today(page, 'profit')).toHaveText('$15.00');

  await tap(page, 'Complete Sale', '4', '5');
  await expect(sheet(page)).toContainText('No card in stock near $45.00');
  await tap(page, 'Close', 'Discard');

  await rows(page).click();
  await tap(page, 'Edit', /^Change Umbreon/, 'Unlink Umbreon');
  await linkCard(page, 'umbr');
  await tap(page, 'Remove Umbreon');
  await chip(page, 'Umbreon').tap();
  await done(page);
  await expect(figure(page, 'Profit', '$15.00')).toBeVisible();
});

test('a bundle is rung by its stickers, and shows what is due, the discount and the change', async ({
  page,
}) => {
  await openShop(page);
  await tap(page, 'Complete Sale', '4', '5', /^Umbreon, /, '2', '0', /^Espeon, /, '1', '5');
  await expect(chip(page, 'Pikachu 1')).toBeInViewport({ ratio: 1 });
  await tap(page, 'Show all');
  await field(page, 'Search stock').fill('chu 7');
  await button(sheet(page), /^Pikachu 7, /).tap();
  await expect(due(page)).toHaveText('$80.00');
  await expect(field(page, 'Card count')).toHaveValue('3');
  await field(page, 'Total price').tap();
  await tap(page, '7', '3');
  await expect(sheet(page)).toContainText('Umbreon + Espeon + 1 more, $7 off');
  await expect(sheet(page)).toContainText('Change: $2 from $75 · $7 from $80');
  await expect(sheet(page)).toContainText('Due · Cash$73.00');
  const largest = await sheet(page)
    .locator('[dir=auto]')
    .evaluateAll(texts => {
      const size = (text: Element) => parseFloat(getComputedStyle(text).fontSize);
      const most = Math.max(...texts.map(size));
      return texts.filter(text => size(text) === most).map(text => text.textContent);
    });
  expect(largest).toEqual(['$73.00']);
  await choice(page, 'Venmo').tap();
  await expect(sheet(page)).not.toContainText('Change');
  await done(page);
  await expect(today(page, 'profit')).toHaveText('$25.00');

  await tap(page, 'Complete Sale');
  await field(page, 'Card names').fill('pika');
  await page.getByRole('option', { name: 'Show all 11' }).tap();
  await button(sheet(page), /^Pikachu 2, /).tap();
  await expect(field(page, 'Card names')).toHaveValue('');
  await expect(due(page)).toHaveText('$15.00');
});

test('a second copy adds its sticker, and a key after any chip starts a new price', async ({
  page,
}) => {
  await openShop(page);
  await tap(page, 'Complete Sale', 'One card more', '4', '5', /^Umbreon, /, '1', /^Dollar box, /);
  await expect(due(page)).toHaveText('$46.00');
  await tap(page, '1', /^Dollar box, /);
  await expect(due(page)).toHaveText('$47.00');
  await tap(page, '4', '1', 'Done', 'Total $41, $6 off');
  await expect(today(page, 'revenue')).toHaveText('$41.00');
});

test('pinned chips keep their places as they are tapped, and as a price finds others', async ({
  page,
}) => {
  const shop = new Shop().on(dayKey(3));
  const pins = ['Dollar box', 'Pack'].map(name => shop.addItem({ name, left: 50 }).id);
  shop.addItem({ name: 'Mew' });
  await openApp(page, { entries: shop.entries, settings: { pinnedIds: pins } });
  await tap(page, 'Complete Sale');
  await chip(page, 'Pack').tap({ trial: true });
  const place = await chip(page, 'Pack').boundingBox();
  await tap(page, /^Dollar box, /, /^Pack, /);
  await tap(page, '2', '5');
  await expect(page.getByTestId('reading')).toContainText('Dollar box + Pack');
  await expect(chip(page, 'Mew')).toBeVisible();
  expect(await chip(page, 'Pack').boundingBox()).toEqual(place);
});

test('twelve cards from a pinned dollar box for $10 take nine taps', async ({ page }) => {
  await openShop(page);
  await openTab(page, 'Inventory');
  await field(page, 'Search inventory').fill('dollar');
  await tap(page, /^Dollar box, /);
  await page.getByRole('switch', { name: 'Pin to the sale sheet' }).tap();
  await tap(page, 'Back');
  await openTab(page, 'Sell');
  await restart(page);

  await tap(page, 'Complete Sale', /^Dollar box, /);
  await field(page, 'Card count').tap();
  await tap(page, '1', '2');
  await field(page, 'Total price').tap();
  await tap(page, '1', '0', 'Done');
  await expect(today(page, 'cards')).toHaveText('12');
  await expect(today(page, 'profit')).toHaveText('$8.80');
});

test('$230 is split between cash and Venmo, and a deal is paid by Cash App', async ({ page }) => {
  await openApp(page);
  await tap(page, 'Complete Sale', '2', '3', '0', 'More ways to pay');
  await choice(page, 'Split').tap();
  await field(page, 'Cash').fill('115');
  await expect(field(page, 'Venmo')).toHaveValue('115');
  await tap(page, 'Use this split');
  await expect(sheet(page)).toContainText('Due · Cash + Venmo$230.00');
  await expect(sheet(page)).toContainText('Cash $115 + Venmo $115');
  await expect(sheet(page)).toContainText('Change: $5 from $120');
  await fillEntry(page, { amount: '100' });
  await tap(page, 'Done');
  await expect(page.getByRole('alert')).toHaveText('The split is $15.00 over the total');
  await fillEntry(page, { amount: '230' });
  await done(page);
  await expect(page.getByRole('status')).toContainText('$230.00, Cash $115.00 + Venmo $115.00');

  await rows(page).click();
  await tap(page, 'Edit', 'Split, more ways to pay');
  for (const name of ['Zelle', 'Venmo']) await page.getByRole('checkbox', { name }).tap();
  await field(page, 'Zelle').fill('200');
  await tap(page, 'Use this split');
  await done(page);
  await expect(figure(page, 'Paid by Cash', '$30.00')).toBeVisible();
  await expect(figure(page, 'Paid by Zelle', '$200.00')).toBeVisible();

  await tap(page, 'Back', 'Buy-in', '6', '0', 'More ways to pay');
  await choice(page, 'Cash App').tap();
  await expect(sheet(page)).toContainText('You pay · Cash App$60.00');
  await done(page);
  await expect(page.getByRole('status')).toContainText('Buy-in saved: $60.00, Cash App');
});

test('a held sale keeps its photo over a restart, counts nowhere, and notices stock gone', async ({
  page,
}) => {
  await openShop(page);
  await tap(page, 'Complete Sale', '4', '5', /^Umbreon, /);
  await chooseFiles(page, sheet(page), [await imageFile(page, 'front.png')]);
  await expect(thumbnails(page)).toHaveCount(1);
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await tap(page, 'Hold', 'Buy-in', '6', '0');
  await failWrites(page, true);
  await tap(page, 'Hold');
  await expect(page.getByRole('alert')).toContainText('Not saved');
  await failWrites(page, false);
  await tap(page, 'Hold');
  await expect(button(page, /^Held buy-in \$60\.00/)).toBeVisible();
  await tap(page, 'Complete Sale', '4', '5', /^Umbreon, /);
  await done(page);

  await restart(page);
  await expect(today(page, 'revenue')).toHaveText('$45.00');
  await expect(rows(page)).toHaveCount(1);
  await tap(page, /^Held buy-in/, 'Close');
  await button(sheet(page), 'Hold').tap();
  await tap(page, 'Held sale $45.00, Umbreon is no longer in stock');
  await expect(page.getByRole('alert').last()).toHaveText('Umbreon is no longer in stock');
  await tap(page, 'Remove Umbreon');
  await done(page);
  await expect(button(page, /^Sale, .*1 photo$/)).toBeVisible();
  await restart(page);
  await expect(today(page, 'revenue')).toHaveText('$90.00');
  await expect(button(page, /^Held /)).toHaveText([/buy-in/]);
});

test('a record added to a day stays on it after midnight, and a later card is pointed out', async ({
  page,
}) => {
  const shop = new Shop().on('2027-01-06');
  shop.addItem();
  await page.clock.install({ time: new Date('2027-01-06T23:50:00-05:00') });
  await openApp(page, { entries: shop.entries });
  await openTab(page, 'History');
  await tap(page, 'Calendar');
  async function addSale(date: RegExp) {
    await tap(page, date, 'Add to this day');
    await button(sheet(page), /^Sale/).tap();
    await tap(page, '2', '5');
  }
  await addSale(/^January 5, 2027/);
  await chip(page, 'Charizard').tap();
  await expect(page.getByRole('alert').last()).toContainText('acquired after this day, on Jan 6');
  await tap(page, 'Close', 'Discard');

  await addSale(/^January 6, 2027/);
  await page.clock.fastForward('11:00');
  await expect(sheet(page)).toContainText('Adding to January 6, 2027');
  await done(page);
  await expect(button(screen(page), /^January 6, 2027.*\$25\.00/)).toBeVisible();
});

for (const [width, height] of [
  [744, 1133],
  [1024, 768],
  [915, 412],
  [800, 336],
]) {
  test(`at ${width}×${height} the keypad and the cards are side by side`, async ({ page }) => {
    await page.setViewportSize({ width, height });
    await openShop(page);
    await tap(page, 'Complete Sale', '4', '5', /^Umbreon, /);
    const keys = [...'1234567890', 'Done'].map(name => button(page, name));
    const till = [field(page, 'Total price'), choice(page, 'PayPal'), due(page), ...keys];
    for (const part of till) await expect(part).toBeInViewport({ ratio: 1 });
    const [names, one] = [
      await field(page, 'Card names').boundingBox(),
      await keys[0].boundingBox(),
    ];
    expect(names.x + names.width).toBeLessThan(one.x);
    await fillEntry(page, { names: Array(30).fill('Energy'), notes: 'At the very bottom' });
    for (const part of [due(page), ...keys]) await expect(part).toBeInViewport({ ratio: 1 });
    await page.setViewportSize({ width: 390, height: 844 });
    await done(page);
    await expect(today(page, 'cards')).toHaveText('31');
  });
}
