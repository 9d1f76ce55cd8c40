import { chromium, type Page } from '@playwright/test';
import { writeFile } from 'node:fs/promises';
import { button, choice, done, field, keyIn, openApp, openTab, rows } from '../e2e/support/app';
import { settle } from '../e2e/support/audit';
import { launchOptions, phoneOptions } from '../e2e/support/browser';
import { diskIdle } from '../e2e/support/disk';
import { startServer } from '../e2e/support/server';
import { link, Shop } from '../test/shop';

// Plays the show that docs/guide.md describes, in the built app, and takes its pictures and the README's.

/** Each card's name, set, buy price, sell price and copies. */
const STOCK = [
  ['Mew', 'Celebrations', 20, 40, 5],
  ['Charizard', 'Base Set', 90, 150, 2],
  ['Pikachu', 'Jungle', 30, 60, 3],
  ['Umbreon', 'Neo Discovery', 60, 120, 2],
  ['Gengar', 'Fossil', 22, 42, 4],
  ['Rayquaza', 'Deoxys', 310, 480, 1],
  ['Dollar box', null, 0.1, 1, 400],
] as const;

function stockedShop() {
  const shop = new Shop().on('2026-12-19');
  const items = STOCK.map(([name, setName, buy, sell, left]) =>
    shop.addItem({ name, setName, buyCents: buy * 100, sellCents: sell * 100, left }),
  );
  shop.on('2027-01-05').sell(4200, { links: [link(items[4])] });
  shop.on('2027-01-07').sell(6000, { links: [link(items[2])] });
  return shop.entries;
}

/** Playwright has no WebP, which is a quarter of the size of a PNG. */
async function picture(page: Page, name: string) {
  await page.clock.fastForward(6000);
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await page.mouse.move(0, 0);
  await settle(page);
  const chrome = await page.context().newCDPSession(page);
  const { data } = await chrome.send('Page.captureScreenshot', { format: 'webp', quality: 90 });
  await writeFile(`docs/screenshots/${name}.webp`, data, 'base64');
}

async function tap(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await button(page, name).first().click();
}

async function fill(page: Page, fields: Record<string, string>) {
  for (const [name, text] of Object.entries(fields)) await field(page, name).fill(text);
}

async function launchAt(page: Page, time: string) {
  await diskIdle(page);
  await page.clock.setSystemTime(`${time}-05:00`);
  await page.reload();
}

/** Starts a sale of the card whose chip its sticker finds. */
async function startSale(page: Page, sticker: string, name: string) {
  await page.clock.fastForward('17:00');
  await tap(page, 'Complete Sale');
  await keyIn(page, sticker);
  await tap(page, new RegExp(`^${name}, `));
}

async function before(page: Page) {
  await openTab(page, 'Inventory');
  await picture(page, 'inventory');
  await tap(page, /^Dollar box, /);
  await page.getByRole('switch', { name: 'Pin to the sale sheet' }).click();
  await tap(page, 'Back');

  await openTab(page, 'More');
  await tap(page, 'Tax and fees');
  await fill(page, { 'Sales tax': '8', 'Card percentage': '2.6', 'Card fixed fee': '0.15' });
  await picture(page, 'rates');
  await done(page);

  await openTab(page, 'History');
  await tap(page, 'Calendar', 'Shows', 'Name a show');
  await fill(page, { Name: 'Winter Expo' });
  await tap(page, /^To, /, /^January 10, 2027/, /^From, /, /^January 9, 2027/);
  await done(page);
  await tap(page, /^Winter Expo, /, 'Add cost');
  await fill(page, { Label: 'Table', Amount: '120' });
  await done(page);
}

async function atTheTable(page: Page) {
  await tap(page, 'Cash box');
  await fill(page, { Float: '200' });
  await tap(page, 'Back', 'Complete Sale');
  await keyIn(page, '45');
  await done(page);

  await startSale(page, '40', 'Mew');
  await keyIn(page, '15+');
  await field(page, 'Total price').click();
  await keyIn(page, '50');
  await picture(page, 'sale');
  await done(page);

  await startSale(page, '150', 'Charizard');
  await keyIn(page, '60');
  await tap(page, /^Pikachu, /);
  await field(page, 'Total price').click();
  await keyIn(page, '168');
  await done(page);

  await tap(page, 'Buy-in', 'Price the cards');
  await keyIn(page, '100+60+40');
  await tap(page, '70%');
  await picture(page, 'buy-in');
  await done(page);

  await tap(page, 'Trade-in', 'Price the cards');
  await keyIn(page, '100');
  await tap(page, '80%');
  await choice(page, 'My cards').click();
  await keyIn(page, '120');
  await tap(page, /^Umbreon, /);
  await picture(page, 'trade');
  await done(page);

  await startSale(page, '480', 'Rayquaza');
  await tap(page, 'More ways to pay');
  await choice(page, 'Card').click();
  await done(page);
  await startSale(page, '42', 'Gengar');
  await tap(page, 'Hold');
  await picture(page, 'sell');
  await tap(page, /^Held sale/);
  await choice(page, 'Venmo').click();
  await done(page);

  await openTab(page, 'History');
  await rows(page).filter({ hasText: 'Charizard' }).click();
  await tap(page, 'Refund');
  await page.getByRole('checkbox', { name: 'Charizard comes back' }).click();
  await picture(page, 'refund');
  await done(page);
}

async function closing(page: Page) {
  await tap(page, /^Includes .* cost unknown$/);
  await picture(page, 'needs-cost');
  await tap(page, /^Gengar, /, /^Cost as % of price/);
  await choice(page, '60%').click();
  await done(page);

  await tap(page, 'Back', 'Cash box', 'Take out');
  await fill(page, { Amount: '100', Note: 'To the bank' });
  await done(page);
  await fill(page, { Counted: '210' });
  await field(page, 'Counted').blur();
  await picture(page, 'cash-box');
  await tap(page, 'Back');
}

async function afterwards(page: Page) {
  await page.emulateMedia({ colorScheme: 'dark' });
  await openTab(page, 'Analytics');
  await choice(page, 'Winter Expo').click();
  await picture(page, 'analytics');
  await openTab(page, 'History');
  await tap(page, 'Calendar', 'Previous day with records');
  await picture(page, 'calendar');
}

async function main() {
  const server = await startServer();
  const browser = await chromium.launch(launchOptions);
  try {
    const page = await browser.newPage({
      ...phoneOptions,
      reducedMotion: 'reduce',
      baseURL: server.url,
    });
    // As on a phone, storage is never at risk, so Sell has no warning of it.
    await page.addInitScript('navigator.storage.persist = async () => true');
    await page.clock.install({ time: '2027-01-08T18:00-05:00' });
    const settings = { lastExportAt: '2027-01-08T23:30:00.000Z' };
    await openApp(page, { entries: stockedShop(), settings });
    await before(page);
    await launchAt(page, '2027-01-09T10:05');
    await atTheTable(page);
    await launchAt(page, '2027-01-09T17:30');
    await closing(page);
    await launchAt(page, '2027-01-10T19:00');
    await afterwards(page);
  } finally {
    await browser.close();
    await server.stop();
  }
}

main();
