import { expect, test, type Page } from '@playwright/test';
import { link, Shop } from '../test/shop';
import {
  button,
  choice,
  confirmDelete,
  done,
  expectFigures,
  field,
  figure,
  openApp,
  openTab,
  screen,
  sheet,
  swipeDelete,
} from './support/app';
import { day } from './support/calendar';
import { storedDraft } from './support/faults';

const [SATURDAY, SUNDAY] = ['2027-01-09', '2027-01-10'];

/** On Sunday, opens Saturday's $65 cash sale of a card that cost $40. */
async function openSaturdaysSale(page: Page) {
  const shop = new Shop().on(SATURDAY);
  shop.sell(6500, { links: [link(shop.addItem({ buyCents: 4000, sellCents: 6500 }))] });
  await openApp(page, { entries: shop.entries, premium: false });
  await openTab(page, 'History');
  await button(page, /^Sale, Charizard/).click();
}

test.beforeEach(({ page }) => page.clock.install({ time: `${SUNDAY}T18:00-05:00` }));

test('case 40: Refund, Done puts the card back and comes off Sunday alone', async ({ page }) => {
  await openSaturdaysSale(page);
  await button(page, 'Refund').click();
  await done(page);
  await expectFigures(page, { 'Refunded Jan 10, 2027': '$65.00', 'Profit after refunds': '$0.00' });
  await expect(button(page, 'Refund')).toHaveCount(0);

  await page.reload();
  await expect(page.getByTestId('today-revenue')).toHaveText('-$65.00');
  await expect(button(page, /^Refund, Charizard/)).toContainText('-$65.00');
  await openTab(page, 'Inventory');
  await expect(button(page, /^Charizard, /)).toContainText(/1 left.*Buy \$40.00/);
  await openTab(page, 'Analytics');
  await expect(figure(page, 'Cash', '0 sales, -$65.00')).toContainText('After $65.00 refunded');
  await expect(figure(page, '1. Charizard', '-$25.00')).toBeVisible();
  await openTab(page, 'History');
  await expect(screen(page).getByTestId(`day-${SUNDAY}`)).toContainText(/-\$65.00.*-\$25.00/);
  await expect(screen(page).getByTestId(`day-${SATURDAY}`)).toContainText(
    /\$65.00.*Profit \$25.00/,
  );
  await expect(button(page, /^Sale, Charizard/)).toContainText('refunded');

  await button(page, 'Calendar').click();
  await expect(day(page, 'January 10, 2027')).toHaveAccessibleName(/1 refund, revenue -\$65.00/);
  await expectFigures(page, {
    Revenue: '-$65.00',
    'Gross profit': '-$25.00',
    'Net cash': '-$65.00',
  });
  await swipeDelete(page, button(page, /^Refund, Charizard/));
  await confirmDelete(page);
  await expect(day(page, 'January 10, 2027')).toHaveAccessibleName(/no records/);
  await button(page, 'Previous day with records').click();
  await expectFigures(page, { 'Gross profit': '$25.00', 'Net cash': '$65.00' });
});

test('case 41: $10 back with the card kept, through a restart, and never more than is left', async ({
  page,
}) => {
  await openSaturdaysSale(page);
  await button(page, 'Refund').click();
  await field(page, 'Amount').fill('10');
  await choice(page, 'Venmo').click();
  await page.getByRole('checkbox', { name: 'Charizard comes back' }).click();
  await expect.poll(() => storedDraft(page)).toContain('"back":["0"]');
  const draft = await storedDraft(page);
  await page.reload();
  await expect(sheet(page)).toContainText(/Venmo · no cards back\$10.00/);
  await done(page);
  // The draft stays behind, as it would if the app died straight after the save.
  await expect.poll(() => storedDraft(page)).toBeNull();
  await storedDraft(page, draft);
  await page.reload();
  await expect(page.getByTestId('today-revenue')).toHaveText('-$10.00');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByTestId('today-profit')).toHaveText('-$10.00');
  await openTab(page, 'Inventory');
  await expect(button(page, /^Charizard, /)).toContainText('Sold');

  await openTab(page, 'History');
  await button(page, /^Refund, Charizard/).click();
  await button(page, 'Refund').click();
  await expect(field(page, 'Amount')).toHaveValue('55');
  await field(page, 'Amount').fill('55.01');
  await button(page, 'Done').click();
  await expect(sheet(page).getByRole('alert')).toHaveText('At most $55.00 is left to refund');
  await field(page, 'Amount').fill('55');
  await done(page);
  await button(page, /^Remove the refund of \$10.00/).click();
  await confirmDelete(page);
  await expect(figure(page, 'Profit after refunds', '$10.00')).toBeVisible();
});

test('a sale that two phones each refunded says so until one refund is deleted', async ({
  page,
}) => {
  const [a, b] = [new Shop('a').on(SATURDAY), new Shop('b').on(SUNDAY)];
  const sale = a.sell(6500);
  b.merge(a.entries);
  a.refund(sale);
  b.refund(sale);
  a.merge(b.entries);
  await openApp(page, { entries: a.entries });
  await openTab(page, 'History');
  await button(page, /^Sale, /).click();
  await expect(screen(page).getByRole('alert')).toHaveText(/^More has been refunded than was sold/);
  await button(page, 'Remove the refund of $65.00 on Jan 10, 2027').click();
  await confirmDelete(page);
  await expect(screen(page).getByRole('alert')).toHaveCount(0);
});
