import { expect, test, type Page } from '@playwright/test';
import { Shop } from '../../test/shop';
import {
  button,
  choice,
  dayKey,
  done,
  fillEntry,
  openApp,
  openTab,
  ring,
  screen,
} from '../support/app';
import { restart } from '../support/disk';

// The browser's demo store. The free limits are in test/phone/shop.

function openFree(page: Page, { sales = 0 } = {}) {
  const shop = new Shop().on(dayKey());
  for (let n = 1; n <= sales; n += 1) shop.sell(n * 100);
  return openApp(page, { premium: false, entries: shop.entries });
}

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

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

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
});

test('Restore finds nothing, fails, or brings back Premium, which then ends', async ({ page }) => {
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

  await button(page, /^Premium, /).click();
  await button(page, 'End demo subscription').click();
  await closePaywall(page, 'Sell without limits');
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
