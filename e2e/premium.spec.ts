import { expect, test, type Page } from '@playwright/test';
import { Shop } from '../test/shop';
import {
  addCard,
  button,
  choice,
  confirmDelete,
  dayKey,
  done,
  field,
  figure,
  fillEntry,
  openApp,
  openTab,
  ring,
  rows,
  screen,
  sheet,
  swipeDelete,
} from './support/app';
import { restart } from './support/disk';

/** Today's records, so many of each kind. */
function shopWith({ sales = 0, buyIns = 0, trades = 0, items = 0 }) {
  const shop = new Shop().on(dayKey());
  for (let n = 1; n <= sales; n += 1) shop.sell(n * 100);
  for (let n = 1; n <= buyIns; n += 1) shop.buyIn(n * 100);
  for (let n = 1; n <= trades; n += 1) shop.trade(n * 100);
  for (let n = 1; n <= items; n += 1) shop.addItem({ name: `Card ${n}` });
  return shop.entries;
}

const openFree = (page: Page, counts: Parameters<typeof shopWith>[0] = {}) =>
  openApp(page, { premium: false, entries: shopWith(counts) });

const paywall = (page: Page) => page.getByRole('dialog', { name: 'Premium' });

async function closePaywall(page: Page, saying: string) {
  await expect(paywall(page)).toContainText(saying);
  await button(paywall(page), 'Close').click();
  await expect(paywall(page)).toHaveCount(0);
}

async function openPaywall(page: Page) {
  await openTab(page, 'More');
  await button(page, /^Premium, /).click();
}

test.describe('free limits', () => {
  test('a fourth order meets the Paywall until one is deleted (checks 2 and 3)', async ({
    page,
  }) => {
    await openFree(page);
    for (const amount of ['1', '2', '3']) await ring(page, 'Complete Sale', { amount });
    await button(page, 'Complete Sale').click();
    await expect(figure(paywall(page), 'Orders', '3 of 3')).toBeVisible();
    await expect(field(page, 'Total price')).toHaveCount(0);
    await closePaywall(page, 'The free plan holds 3 orders');
    await expect(page.getByTestId('today-revenue')).toHaveText('$6.00');

    await openTab(page, 'History');
    await expect(rows(page)).toHaveCount(3);
    await swipeDelete(page, rows(page).first());
    await confirmDelete(page);
    await openTab(page, 'Sell');
    await ring(page, 'Complete Sale', { amount: '40' });
    await expect(page.getByTestId('today-revenue')).toHaveText('$43.00');
  });

  test('every way to a new record meets the Paywall before any typing', async ({ page }) => {
    await openFree(page, { sales: 3, buyIns: 3, trades: 3, items: 5 });
    await button(page, 'Buy-in').click();
    await closePaywall(page, 'holds 3 buy-ins');
    await button(page, 'Trade-in').click();
    await closePaywall(page, 'holds 3 trade-ins');

    await openTab(page, 'Inventory');
    await button(page, 'Add card').click();
    await closePaywall(page, 'holds 5 inventory cards');
    await button(page, /^Card 1, /).click();
    await button(page, /^Sell/).click();
    await closePaywall(page, 'holds 3 orders');
    await button(page, 'Back').click();

    await openTab(page, 'History');
    await choice(page, 'Buy-ins').click();
    await rows(page).first().click();
    await button(page, 'Add cards to inventory').click();
    await closePaywall(page, 'holds 5 inventory cards');
    await button(page, 'Back').click();

    await button(page, 'Calendar').click();
    for (const [kind, saying] of [
      ['Sale', 'holds 3 orders'],
      ['Buy-in', 'holds 3 buy-ins'],
      ['Trade-in', 'holds 3 trade-ins'],
    ] as const) {
      await button(page, 'Add to this day').click();
      await button(sheet(page), kind).click();
      await closePaywall(page, saying);
    }
  });

  test('the fifth card saves, and the sixth does not start', async ({ page }) => {
    await openFree(page, { items: 4 });
    await addCard(page, 'Pikachu', '1', '2', '20');
    await button(page, 'Add card').click();
    await closePaywall(page, 'holds 5 inventory cards');
  });

  test('switching a deal to a full kind keeps what was typed', async ({ page }) => {
    await openFree(page, { trades: 3 });
    await button(page, 'Buy-in').click();
    await fillEntry(page, { amount: '12' });
    await choice(page, 'Trade-in').click();
    await closePaywall(page, 'holds 3 trade-ins');
    await done(page);
    await openTab(page, 'History');
    await choice(page, 'Buy-ins').click();
    await expect(rows(page)).toContainText('$12.00');
  });

  test('subscribing carries on with the switch to Trade-in', async ({ page }) => {
    await openFree(page, { trades: 3 });
    await button(page, 'Buy-in').click();
    await choice(page, 'Trade-in').click();
    await button(page, 'Subscribe').click();
    await expect(choice(page, 'Trade-in')).toBeChecked();
    await fillEntry(page, { direction: 'I paid them', amount: '12' });
    await done(page);
    await expect(screen(page)).toContainText('Trade-in saved: I paid them $12.00');
  });

  test('a buy-in can be saved without its cards when inventory has no room', async ({ page }) => {
    await openFree(page, { items: 5 });
    await button(page, 'Buy-in').click();
    await fillEntry(page, { amount: '30', names: ['Mew'] });
    const toggle = page.getByRole('switch', { name: 'Add cards to inventory' });
    await toggle.click();
    await button(page, 'Done').click();
    await closePaywall(page, 'holds 5 inventory cards');
    await expect(field(page, 'Card name 1')).toHaveValue('Mew');
    await toggle.click();
    await done(page);
    await expect(rows(page)).toHaveAccessibleName(/^Buy-in.*Mew/);
  });

  test('a limit met midway in a buy-in’s card list keeps the list', async ({ page }) => {
    await openFree(page, { items: 4 });
    await button(page, 'Buy-in').click();
    await fillEntry(page, { amount: '30', count: '2', names: ['Mew', 'Eevee'] });
    await page.getByRole('switch', { name: 'Add cards to inventory' }).click();
    await field(page, 'Value 1').fill('40');
    await field(page, 'Value 2').fill('20');
    await expect(sheet(page)).toContainText('room in inventory for 1 more row');
    await button(page, 'Done').click();
    await expect(figure(paywall(page), 'Inventory cards', '4 of 5')).toBeVisible();
    await closePaywall(page, 'holds 5 inventory cards');
    await expect(field(page, 'Value 1')).toHaveValue('40');

    await button(page, 'Done').click();
    await button(page, 'Subscribe').click();
    await expect(screen(page)).toContainText('Buy-in saved: $30.00');
    await openTab(page, 'Inventory');
    await expect(button(page, /^(Card \d|Mew|Eevee), /)).toHaveCount(6);
  });

  test('the longer Analytics ranges open with Premium', async ({ page }) => {
    await openFree(page, { sales: 1 });
    await openTab(page, 'Analytics');
    await choice(page, /^Custom/).click();
    await closePaywall(page, 'The free plan shows the last 7 days');
    await expect(choice(page, 'Today')).toBeChecked();
    await choice(page, /^30 days/).click();
    await button(page, 'Subscribe').click();
    await expect(choice(page, '30 days')).toBeChecked();
  });
});

test.describe('billing', () => {
  test('a failed or cancelled purchase stays free, and a paid one holds offline', async ({
    page,
    context,
  }) => {
    await openFree(page, { sales: 3 });
    await button(page, 'Complete Sale').click();
    await expect(paywall(page)).toContainText('$9.99 a month (demo)');
    await choice(page, 'Fails').click();
    await button(page, 'Subscribe').click();
    await expect(page.getByRole('alert')).toHaveText('Store unavailable, try again later');
    await choice(page, 'Cancels').click();
    await button(page, 'Subscribe').click();
    await expect(page.getByRole('alert')).toHaveCount(0);
    await closePaywall(page, 'Purchase cancelled');

    await button(page, 'Complete Sale').click();
    await choice(page, 'Succeeds').click();
    await button(page, 'Subscribe').click();
    await fillEntry(page, { amount: '4' });
    await done(page);

    await page.evaluate(() => navigator.serviceWorker.ready);
    await context.setOffline(true);
    await restart(page);
    await ring(page, 'Complete Sale', { amount: '5' });
    await expect(page.getByTestId('today-revenue')).toHaveText('$15.00');
  });

  test('Restore finds nothing, fails, or brings Premium back', async ({ page }) => {
    await openFree(page);
    await openPaywall(page);
    await button(page, 'Restore').click();
    await expect(page.getByRole('alert')).toContainText('No subscription found');
    await choice(page, 'Fails').click();
    await closePaywall(page, 'Demo store');
    await button(page, 'Restore purchases').click();
    await expect(page.getByRole('alert')).toHaveText('Store unavailable, try again later');

    await button(page, /^Premium, /).click();
    await choice(page, 'Succeeds').click();
    await closePaywall(page, 'Demo store');
    await page.evaluate(() => localStorage.setItem('demo-store-subscribed', 'true'));
    await button(page, 'Restore purchases').click();
    await expect(screen(page)).toContainText('Your subscription is restored');
    await expect(button(page, /^Premium, /)).toContainText('Active');
  });

  test('after a lapse, records stay in sight and editable, and only new ones stop', async ({
    page,
  }) => {
    await openApp(page, { entries: shopWith({ sales: 5, items: 7 }) });
    await openPaywall(page);
    await button(page, 'End demo subscription').click();
    await expect(figure(paywall(page), 'Orders', '5 of 3')).toBeVisible();
    await expect(paywall(page)).toContainText('delete 3 inventory cards');
    await closePaywall(page, 'Sell without limits');
    await expect(button(page, /^Premium, /)).toContainText('Free');

    await openTab(page, 'Inventory');
    await expect(button(page, /^Card \d, /)).toHaveCount(7);
    await openTab(page, 'History');
    await expect(rows(page)).toHaveCount(5);
    await rows(page).first().click();
    await button(page, 'Edit').click();
    await fillEntry(page, { amount: '50' });
    await done(page);
    await button(page, 'Back').click();
    await openTab(page, 'Sell');
    await expect(page.getByTestId('today-revenue')).toHaveText('$60.00');
    await button(page, 'Complete Sale').click();
    await closePaywall(page, 'To add another, delete 3 orders');
  });

  test('an expiry is noticed on a return to the app, and subscribing saves the open sale', async ({
    page,
  }) => {
    await openApp(page, { entries: shopWith({ sales: 3 }) });
    await button(page, 'Complete Sale').click();
    await fillEntry(page, { amount: '40' });
    await page.evaluate(() => {
      localStorage.removeItem('demo-store-subscribed');
      document.dispatchEvent(new Event('visibilitychange'));
    });
    await button(page, 'Done').click();
    await button(page, 'Subscribe').click();
    await expect(page.getByTestId('today-revenue')).toHaveText('$46.00');
  });

  test('an expiry is noticed at launch', async ({ page }) => {
    await openApp(page, { premium: false, settings: { premiumActive: true } });
    await openTab(page, 'More');
    await expect(button(page, /^Premium, /)).toContainText('Free');
  });

  test('the Paywall states the renewal and opens the privacy and terms pages', async ({ page }) => {
    await openFree(page);
    await openPaywall(page);
    await expect(paywall(page)).toContainText('renews every month until you cancel');
    for (const [name, title] of [
      ['Privacy policy', /Privacy/],
      ['Terms of use', /Terms/],
    ] as const) {
      const opened = page.context().waitForEvent('page');
      await paywall(page).getByRole('link', { name }).click();
      await expect(await opened).toHaveTitle(title);
    }
  });
});
