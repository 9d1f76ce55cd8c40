import { chromium, expect, test, type Page } from '@playwright/test';
import sumBy from 'lodash-es/sumBy';
import { readFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { seededRandom } from '../../test/generate';
import { button, dollars, field, openApp, openTab } from '../support/app';
import { settle } from '../support/audit';
import { phoneOptions, shellOptions } from '../support/browser';
import { diskIdle, watchDisk } from '../support/disk';
import { storedDraft } from '../support/faults';
import { BIG_SALE_CENTS, CARD, kinds, plan, shopFor } from '../support/killPlan';
import { exportFrom } from '../support/sync';

/** `RECORDS` sets the length of a longer run. */
const RECORDS = Number(process.env.RECORDS ?? 16);

async function confirm(page: Page, record) {
  const { save = 'Done', toast } = kinds[record.kind];
  await button(page, save).click();
  await page.getByRole('status').getByText(toast(record)).waitFor();
  record.confirmed = true;
}

test('killed at random moments, the browser keeps each confirmed record once', async ({
  baseURL,
}, info) => {
  test.setTimeout(120_000 + RECORDS * 10_000);
  async function start() {
    const options = { ...shellOptions, ...phoneOptions, baseURL };
    const context = await chromium.launchPersistentContext(info.outputPath('profile'), options);
    context.setDefaultTimeout(60_000);
    const cdp = await context.browser().newBrowserCDPSession();
    async function kill() {
      const { processInfo } = await cdp.send('SystemInfo.getProcessInfo');
      const closed = context.waitForEvent('close');
      // IndexedDB is written by this process, and the others end with it.
      process.kill(processInfo.find(({ type }) => type === 'browser').id, 'SIGKILL');
      await closed;
    }
    const [page] = context.pages();
    await watchDisk(page);
    return { context, page, kill };
  }
  async function restart() {
    const next = await start();
    await next.page.goto('/');
    await button(next.page, /^(Complete Sale|Done)$/).waitFor();
    return next;
  }

  const records = plan(RECORDS, seededRandom(8));
  let browser = await start();
  await openApp(browser.page, { entries: shopFor(records).entries });
  await browser.context.close();
  browser = await restart();

  let [kills, restored] = [0, 0];
  for (const record of records) {
    await kinds[record.kind].fill(browser.page, record);
    await sleep(record.pauseMs);
    const confirming = confirm(browser.page, record);
    if (record.killAfterMs === undefined) {
      await confirming;
      if (await button(browser.page, 'Complete Sale').isHidden()) await browser.page.reload();
      continue;
    }
    await Promise.allSettled([confirming, sleep(record.killAfterMs).then(browser.kill)]);
    kills += 1;
    browser = await restart();
    await settle(browser.page);
    if (await button(browser.page, 'Done').isVisible()) {
      expect(record.confirmed, 'a confirmed record came back as a draft').toBe(false);
      restored += 1;
      await button(browser.page, 'Close').click();
      await button(browser.page, 'Discard').click();
      await expect.poll(() => storedDraft(browser.page)).toBeNull();
    }
  }

  // The cash box has no Done. What was typed is stored whole or not at all.
  await button(browser.page, 'Cash box').click();
  await field(browser.page, 'Float').fill('150');
  await diskIdle(browser.page);
  await field(browser.page, 'Counted').fill('987.65');
  await browser.kill();
  browser = await restart();

  const { page } = browser;
  const file = JSON.parse(await readFile(await exportFrom(page), 'utf8'));
  const box = file.cashCounts.map(count => count.floatCents ?? count.countedCents).sort();
  expect([[15000], [15000, 98765]]).toContainEqual(box);
  const kept = records.filter(record => {
    const counts = kinds[record.kind].copies(file, record).map(copies => copies.length);
    // Whole or not at all, never twice, and always once confirmed.
    const expected = record.confirmed || counts[0] > 0 ? 1 : 0;
    expect(counts, record.name).toEqual(counts.map(() => expected));
    return expected === 1;
  });

  const sales = kept.filter(({ kind }) => kind === 'sale' || kind === 'split');
  const refunds = kept.filter(({ kind }) => kind === 'refund');
  const revenue = BIG_SALE_CENTS + sumBy(sales, 'cents') - sumBy(refunds, 'cents');
  const cost = sales.filter(sale => sale.linked).length * CARD.buyCents;
  const left = CARD.left - kept.filter(record => record.linked).length;
  await page.reload();
  await expect(page.getByTestId('today-revenue')).toHaveText(dollars(revenue));
  await expect(page.getByTestId('today-profit')).toHaveText(dollars(revenue - cost));
  // The first refund brings the big sale's one card back.
  const cards = sales.length + (refunds.length > 0 ? 0 : 1);
  await expect(page.getByTestId('today-cards')).toHaveText(String(cards));
  await openTab(page, 'Inventory');
  await field(page, 'Search inventory').fill(CARD.name);
  await expect(button(page, /^Charizard, /)).toContainText(`${left} left`);
  await browser.context.close();

  const confirmed = records.filter(record => record.confirmed).length;
  console.log({ records: RECORDS, kills, confirmed, stored: kept.length, restored });
});
