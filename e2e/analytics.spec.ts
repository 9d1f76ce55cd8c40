import { expect, test, type Page } from '@playwright/test';
import { Shop } from '../test/shop';
import {
  addCard,
  button,
  choice,
  confirmDelete,
  done,
  field,
  figure,
  fillEntry,
  linkCard,
  openApp,
  openTab,
  ring,
  screen,
  sheet,
  swipeDelete,
} from './support/app';

const slices = (page: Page) => page.getByTestId('payment-pie').locator('path');
const ranks = (page: Page) => page.getByRole('group', { name: /^\d+\. / });
const rank = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

async function openAnalytics(page: Page, shop = new Shop(), premium = true) {
  await openApp(page, { entries: shop.entries, premium });
  await openTab(page, 'Analytics');
}

async function addCost(page: Page, label: string, amount: string) {
  await button(page, 'Add cost').click();
  await field(page, 'Label').fill(label);
  await field(page, 'Amount').fill(amount);
  await done(page);
}

/** $1 today, and on each side of the edges of 7 and 30 days, $2, $4, $8 and $16. */
function spreadOut() {
  const shop = new Shop();
  ['2027-01-06', '2026-12-31', '2026-12-30', '2026-12-08', '2026-12-07'].forEach((dayKey, at) =>
    shop.on(dayKey).sell(100 * 2 ** at),
  );
  return shop;
}

test.beforeEach(({ page }) => page.clock.install({ time: '2027-01-06T12:00-05:00' }));

test('a $40 sale of a $15 card and a $5 cost: gross $25, net $20, margin 50%', async ({ page }) => {
  await openApp(page, { premium: false });
  await addCard(page, 'Charizard', '15', '40');
  await openTab(page, 'Sell');
  await button(page, 'Complete Sale').click();
  await linkCard(page, 'Charizard');
  await fillEntry(page, { amount: '40' });
  await done(page);
  await openTab(page, 'Analytics');
  await button(page, 'Daily costs').click();
  await addCost(page, 'Table', '5');
  await button(page, 'Back').click();

  await expect(choice(page, 'Today')).toBeChecked();
  await expect(figure(page, 'Revenue', '$40.00')).toBeVisible();
  await expect(figure(page, 'Cards sold', '1')).toBeVisible();
  await expect(figure(page, 'Gross profit', '$25.00')).toBeVisible();
  await expect(figure(page, 'Daily costs', '$5.00')).toBeVisible();
  await expect(figure(page, 'Net profit', '$20.00')).toBeVisible();
  await expect(figure(page, 'Margin', '50%')).toBeVisible();
  await expect(screen(page).getByText(/cost unknown/)).toHaveCount(0);
  await expect(slices(page)).toHaveCount(1);
  await expect(rank(page, '1. Charizard: $25.00')).toBeVisible();
});

test('Cash, PayPal and Cash sales break down as Cash 2, PayPal 1', async ({ page }) => {
  await openApp(page, { premium: false });
  await ring(page, 'Complete Sale', { amount: '10', method: 'Cash' });
  await ring(page, 'Complete Sale', { amount: '25', method: 'PayPal' });
  await ring(page, 'Complete Sale', { amount: '5', method: 'Cash' });
  await openTab(page, 'Analytics');
  await expect(figure(page, 'Cash', '2 sales, $15.00')).toBeVisible();
  await expect(figure(page, 'PayPal', '1 sale, $25.00')).toBeVisible();
  await expect(slices(page)).toHaveCount(2);
  await expect(figure(page, 'Gross profit', '$40.00')).toBeVisible();
  await button(page, 'Includes $40.00 of sales with cost unknown').click();
  await expect(page.getByRole('heading', { name: 'Needs cost' })).toBeVisible();
});

test('with no sales there is no margin and no slice, and the hint leads to a sale', async ({
  page,
}) => {
  await openAnalytics(page);
  await expect(figure(page, 'Margin', '—')).toBeVisible();
  await expect(slices(page)).toHaveCount(0);
  await expect(screen(page).getByText(/Trade gains|untracked/)).toHaveCount(0);
  await ring(page, 'Complete Sale', { amount: '12' });
  await expect(figure(page, 'Revenue', '$12.00')).toBeVisible();
});

test('case 73: a trade’s gain is in net profit only where its cost is known', async ({ page }) => {
  const shop = new Shop();
  shop.sell(1000, { otherCostCents: 400 });
  shop.buyIn(14_000);
  shop.trade(8000, { otherCostCents: 6000 });
  shop.trade(500);
  await openAnalytics(page, shop);
  await expect(figure(page, 'Net profit', '$26.00')).toBeVisible();
  await expect(screen(page)).toContainText('Leaves out $5.00 from trades with cost unknown');
  await button(page, 'Trade gains, +$20.00').click();
  await expect(button(page, /^Trade-in, .*\$20\.00$/)).toHaveCount(1);
  await button(page, 'Back').click();
  await expect(figure(page, 'Cost of cards sold', '$4.00')).toBeVisible();
  await expect(figure(page, 'Paid for buy-ins', '$140.00')).toBeVisible();
  await button(page, 'Spent on untracked stock, $140.00').click();
  await expect(page.getByRole('heading', { name: /untracked/i }).first()).toBeVisible();
});

test('each range holds its own days, both ends included', async ({ page }) => {
  await openAnalytics(page, spreadOut());
  await expect(figure(page, 'Revenue', '$1.00')).toBeVisible();
  await choice(page, '7 days').click();
  await expect(figure(page, 'Revenue', '$3.00')).toBeVisible();
  await choice(page, '30 days').click();
  await expect(figure(page, 'Revenue', '$15.00')).toBeVisible();

  await choice(page, 'Custom').click();
  await button(page, /^From, /).click();
  await button(page, 'December 7, 2026').click();
  await button(page, /^To, /).click();
  await button(page, 'Previous month').click();
  await button(page, 'December 30, 2026').click();
  await expect(figure(page, 'Revenue', '$28.00')).toBeVisible();

  await button(page, /^From, /).click();
  await button(page, 'December 31, 2026').click();
  await expect(button(page, 'To, Dec 31, 2026')).toBeVisible();
  await expect(figure(page, 'Revenue', '$2.00')).toBeVisible();
});

test('longer ranges need Premium, and fall back when it ends', async ({ page }) => {
  await openAnalytics(page, spreadOut(), false);
  await choice(page, '7 days').click();
  await choice(page, 'Custom, needs Premium').click();
  await button(sheet(page), 'Close').click();
  await expect(choice(page, '7 days')).toBeChecked();

  await choice(page, '30 days, needs Premium').click();
  await button(page, 'Subscribe').click();
  await expect(figure(page, 'Revenue', '$15.00')).toBeVisible();

  await openTab(page, 'More');
  await button(page, /^Premium, /).click();
  await button(page, 'End demo subscription').click();
  await button(sheet(page), 'Close').click();
  await openTab(page, 'Analytics');
  await expect(choice(page, '7 days')).toBeChecked();
  await expect(figure(page, 'Revenue', '$3.00')).toBeVisible();
});

test('the ranking puts the most profitable first, and mounts few of many rows', async ({
  page,
}) => {
  const shop = new Shop();
  const bulk = Array.from({ length: 3000 }, (_, at) => `Common ${at}`);
  shop.sell(3000, { cardNames: bulk, cardCount: 3000, otherCostCents: 0 });
  shop.sell(900, { cardNames: ['Mew'], otherCostCents: 100 });
  shop.sell(1000, { cardNames: ['Eevee', 'mew'], cardCount: 2, otherCostCents: 0 });
  shop.sell(700);
  await openAnalytics(page, shop);
  await page.getByRole('heading', { name: 'Most profitable cards' }).scrollIntoViewIfNeeded();
  await expect(rank(page, '1. Mew: $13.00')).toBeVisible();
  await expect(
    rank(page, '2. Sales with no card names: $7.00, includes cost unknown'),
  ).toBeVisible();
  await expect(rank(page, '3. Eevee: $5.00')).toBeVisible();
  expect(await ranks(page).count()).toBeLessThan(80);
});

test('daily costs are added, edited and deleted on the chosen date', async ({ page }) => {
  await openAnalytics(page);
  await button(page, 'Daily costs').click();
  await button(page, /^Date, /).click();
  await button(page, 'January 2, 2027').click();
  await button(page, 'Add cost').click();
  await field(page, 'Amount').fill('-5');
  await button(page, 'Done').click();
  await expect(sheet(page).getByRole('alert')).toHaveText([
    'Enter what the cost was for',
    'An amount cannot be negative',
  ]);
  await button(page, 'Close').click();
  await button(page, 'Discard').click();

  await addCost(page, ' Table  fee ', '75');
  await addCost(page, 'Parking', '12,50');
  await addCost(page, 'Lunch', '9');
  await button(page, 'Table fee, $75.00').click();
  await field(page, 'Amount').fill('80');
  await done(page);
  await expect(figure(page, 'Total', '$101.50')).toBeVisible();
  await swipeDelete(page, button(page, 'Parking, $12.50'));
  await confirmDelete(page);
  await button(page, 'Lunch, $9.00').click();
  await button(sheet(page), 'Delete').click();
  await confirmDelete(page);
  await expect(button(screen(page), /^(Table fee|Parking|Lunch), /)).toHaveText([/\$80.00$/]);

  await page.reload();
  await openTab(page, 'Analytics');
  await expect(figure(page, 'Daily costs', '$0.00')).toBeVisible();
  await choice(page, '7 days').click();
  await expect(figure(page, 'Net profit', '-$80.00')).toBeVisible();
});
