import { chromium, expect, test, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { generateRecords, seededRandom } from '../test/generate';
import { button, dayKey, fillEntry, figure, linkCard, openApp, openTab } from './support/app';
import { launchOptions, phoneOptions } from './support/browser';

/** `RECORDS=500` gives the long run. */
const RECORDS = Number(process.env.RECORDS ?? 14);
const CARD = { name: 'Charizard', buyCents: 1000, sellCents: 2500, quantity: 1000 };

const dollars = (cents: number) =>
  (cents / 100).toLocaleString('en-US', { style: 'currency', currency: 'USD' });

function plan(random: () => number) {
  return Array.from({ length: RECORDS }, (_, index) => {
    const action = ['Complete Sale', 'Complete Sale', 'Buy-in', 'Trade-in'][
      Math.floor(random() * 4)
    ];
    return {
      action,
      // Unique, so that the toast confirms this record and no other.
      cents: 101 * (index + 1),
      notes: `record ${index}`,
      method: ['Cash', 'Venmo', 'Zelle', 'PayPal'][Math.floor(random() * 4)],
      linked: action !== 'Buy-in' && random() < 0.5,
      // From just before the tap on Done until after the save is filed.
      killAfterMs: index % 4 === 1 ? random() * 500 : undefined,
      confirmed: false,
    };
  });
}

async function fill(page: Page, { action, cents, notes, method, linked }) {
  await button(page, action).click();
  await fillEntry(page, { amount: (cents / 100).toFixed(2), method, notes });
  if (linked) await linkCard(page, CARD.name, action === 'Trade-in' ? 'Cards given' : 'Card names');
}

async function confirm(page: Page, record) {
  await button(page, 'Done').click();
  await page
    .getByRole('status')
    .getByText(`${dollars(record.cents)},`)
    .waitFor();
  record.confirmed = true;
}

test('killed at random moments, the browser keeps each confirmed record once', async ({
  baseURL,
}, info) => {
  test.setTimeout(120_000 + RECORDS * 10_000);
  async function start() {
    const options = { ...launchOptions, ...phoneOptions, baseURL };
    const context = await chromium.launchPersistentContext(info.outputPath('profile'), options);
    const cdp = await context.browser().newBrowserCDPSession();
    async function kill() {
      const { processInfo } = await cdp.send('SystemInfo.getProcessInfo');
      const closed = context.waitForEvent('close');
      // The browser leads a process group, so this ends all of its processes at once.
      process.kill(-processInfo.find(({ type }) => type === 'browser').id, 'SIGKILL');
      await closed;
    }
    return { context, page: context.pages()[0], kill };
  }
  async function restart() {
    const next = await start();
    await next.page.goto('/');
    await button(next.page, /^(Complete Sale|Done)$/).waitFor();
    return next;
  }

  const entries = generateRecords({ orders: 0, items: 1, today: dayKey() });
  Object.assign(entries[0][1], CARD);
  let browser = await start();
  await openApp(browser.page, { entries });
  await browser.context.close();
  browser = await restart();

  const records = plan(seededRandom(8));
  let [kills, restored] = [0, 0];
  for (const record of records) {
    await fill(browser.page, record);
    const confirming = confirm(browser.page, record);
    if (record.killAfterMs === undefined) {
      await confirming;
      continue;
    }
    await Promise.allSettled([confirming, sleep(record.killAfterMs).then(browser.kill)]);
    kills += 1;
    browser = await restart();
    if (await button(browser.page, 'Done').isVisible()) {
      expect(record.confirmed, 'a confirmed record came back as a draft').toBe(false);
      restored += 1;
      await button(browser.page, 'Close').click();
      await button(browser.page, 'Discard').click();
    }
  }

  const { page } = browser;
  await openTab(page, 'More');
  await button(page, /^Sync/).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export').click(),
  ]);
  const file = JSON.parse(await readFile(await download.path(), 'utf8'));
  const stored = [...file.orders, ...file.deals].map(record => record.notes);
  expect(new Set(stored).size).toBe(stored.length);
  expect(records.filter(record => record.confirmed && !stored.includes(record.notes))).toEqual([]);

  const kept = records.filter(record => stored.includes(record.notes));
  const sales = kept.filter(record => record.action === 'Complete Sale');
  const revenue = sales.reduce((sum, sale) => sum + sale.cents, 0);
  const cost = sales.filter(sale => sale.linked).length * CARD.buyCents;
  const left = CARD.quantity - kept.filter(record => record.linked).length;
  await page.reload();
  await expect(page.getByTestId('today-revenue')).toHaveText(dollars(revenue));
  await expect(page.getByTestId('today-profit')).toHaveText(dollars(revenue - cost));
  await expect(page.getByTestId('today-cards')).toHaveText(String(sales.length));
  await openTab(page, 'Inventory');
  await button(page, 'Sort and more').click();
  await expect(
    figure(page, `Cost of ${left} cards in stock`, dollars(left * CARD.buyCents)),
  ).toBeVisible();
  await browser.context.close();

  const confirmed = records.filter(record => record.confirmed).length;
  console.log({ records: RECORDS, kills, confirmed, stored: stored.length, restored });
});
