import { expect, test } from '@playwright/test';
import { generateRecords } from '../test/generate';
import { link, Shop } from '../test/shop';
import {
  button,
  choice,
  confirmDelete,
  dayKey,
  field,
  figure,
  openApp,
  openTab,
  ring,
  rows,
  screen,
  sheet,
  swipeDelete,
} from './support/app';
import { layoutProblems } from './support/audit';

test('search ignores case, accents and apostrophes, in orders and deals', async ({ page }) => {
  await openApp(page);
  await ring(page, 'Complete Sale', { amount: '1', names: ['Flabébé'] });
  await ring(page, 'Complete Sale', { amount: '2', names: ['Farfetch’d'], method: 'PayPal' });
  await ring(page, 'Complete Sale', { amount: '4', notes: 'For JOSÉ' });
  await ring(page, 'Buy-in', { amount: '8', notes: 'josé’s binder' });
  await openTab(page, 'History');
  await expect(page.getByTestId(`day-${dayKey()}`)).toContainText('$7.003 sales · 3 cards');
  for (const [query, amount] of [
    [' FLABEBE ', '$1.00'],
    ["fetch'd", '$2.00'],
    ['jose', '$4.00'],
    ['payp', '$2.00'],
    ['paypal far fetch', '$2.00'],
  ]) {
    await field(page, 'Search').fill(query);
    await expect(rows(page)).toHaveCount(1);
    await expect(rows(page)).toContainText(amount);
  }
  await choice(page, 'Buy-ins').click();
  await expect(screen(page)).toContainText('Nothing here matches');
  await field(page, 'Search').fill("jose's");
  await expect(rows(page)).toContainText('$8.00');
});

test('a swipe, or the Delete key, deletes after a confirmation', async ({ page }) => {
  await openApp(page);
  for (const amount of ['1', '2', '3']) await ring(page, 'Complete Sale', { amount });
  await openTab(page, 'History');
  await swipeDelete(page, rows(page).first());
  await button(sheet(page), 'Cancel').click();
  await expect(rows(page)).toHaveCount(3);
  await swipeDelete(page, rows(page).nth(1));
  await expect(sheet(page)).toContainText('$2.00, Cash');
  await confirmDelete(page);
  await expect(rows(page)).toHaveCount(2);
  await expect(button(page, 'Delete')).toHaveCount(0);

  await rows(page).first().press('Delete');
  await confirmDelete(page);
  await expect(rows(page)).toHaveAccessibleName(/\$1\.00/);
  await rows(page).press('Enter');
  await expect(figure(page, 'Profit', '$1.00')).toBeVisible();
});

test('a swipe with a mouse reveals Delete and does not open the record', async ({ page }) => {
  await openApp(page);
  await ring(page, 'Complete Sale', { amount: '1' });
  await openTab(page, 'History');
  const box = await rows(page).boundingBox();
  await page.mouse.move(box.x + 300, box.y + 30);
  await page.mouse.down();
  await page.mouse.move(box.x + 150, box.y + 30, { steps: 8 });
  await page.mouse.up();
  await expect(button(page, 'Delete')).toBeVisible();
  await expect(button(page, 'Edit')).toHaveCount(0);
});

test('with 100,000 orders History scrolls on few rows, and search reaches the oldest', async ({
  page,
}) => {
  test.slow();
  const entries = generateRecords({ orders: 100_000, today: dayKey() });
  entries.findLast(([list]) => list === 'orders')[1].notes = 'the very first customer';
  await openApp(page, { entries });
  await openTab(page, 'History');
  await rows(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 700);
    await expect(page.getByTestId(`day-${dayKey(2)}`)).toBeAttached({ timeout: 100 });
  }).toPass({ intervals: [0], timeout: 90_000 });
  expect(await rows(page).count()).toBeLessThan(60);

  await field(page, 'Search').fill('very first');
  await expect(page.getByTestId(`day-${dayKey(999)}`)).toBeVisible({ timeout: 60_000 });
  await expect(rows(page)).toHaveCount(1);

  // A list under another screen must not mount the rest of its rows.
  await button(page, 'Clear search').click();
  await expect(page.getByTestId(`day-${dayKey()}`)).toBeVisible();
  await rows(page).first().click();
  await button(page, 'Edit').click();
  await expect(field(page, 'Notes')).toBeAttached();
  expect(await page.locator('[aria-label^="Sale, "]').count()).toBeLessThan(60);
});

test('a tablet shows list and detail side by side, and turning it loses no entry', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await openApp(page);
  await ring(page, 'Complete Sale', { amount: '45' });
  await openTab(page, 'History');
  await rows(page).click();
  await expect(figure(page, 'Profit', '$45.00')).toBeVisible();
  await expect(rows(page)).toBeVisible();
  await button(page, 'Edit').click();
  await field(page, 'Notes').fill('Turned');
  await page.setViewportSize({ width: 700, height: 1024 });
  await expect(field(page, 'Notes')).toHaveValue('Turned');
  await page.setViewportSize({ width: 1024, height: 768 });
  await expect(field(page, 'Notes')).toHaveValue('Turned');
  const margins = ({ x, width }) => Math.round(x - (1024 - x - width));
  await expect.poll(async () => margins(await sheet(page).boundingBox())).toBe(0);
});

test('an upright iPad mini has a pane, which names its record and follows the segment', async ({
  page,
}) => {
  await page.setViewportSize({ width: 744, height: 1133 });
  const shop = new Shop().on(dayKey(), '00:05');
  shop.sell(4500);
  shop.buyIn(800);
  await openApp(page, { entries: shop.entries });
  await openTab(page, 'History');
  await rows(page).click();
  await expect(page.getByRole('heading', { name: 'Sale', exact: true })).toBeVisible();
  await choice(page, 'Buy-ins').click();
  await expect(screen(page)).toContainText('Tap a buy-in to see it here');
  await rows(page).click();
  await expect(page.getByRole('heading', { name: 'Buy-in', exact: true })).toBeVisible();
});

test('hidden profit shows on no screen that a customer may see, nor does the cost', async ({
  page,
}) => {
  const shop = new Shop().on(dayKey(), '00:05');
  const card = shop.addItem({ name: 'Gengar', buyCents: 3137, sellCents: 4500, left: 2 });
  shop.sell(4500, { links: [link(card)] });
  await openApp(page, { entries: shop.entries });
  const secrets = /13\.63|31\.37|62\.74|27\.26/;
  async function looks(name: string, within = screen(page)) {
    await expect(within).toContainText(name);
    expect.soft(await within.ariaSnapshot(), name).not.toMatch(secrets);
    expect.soft(await within.innerText(), name).not.toMatch(secrets);
  }
  await button(page, 'Hide Profit $13.63').click();
  await looks('Today’s revenue');
  for (const name of ['Complete Sale', '4', '5', /^Gengar/]) await button(page, name).click();
  await looks('Profit ••••', sheet(page));
  for (const name of ['Close', 'Discard']) await button(page, name).click();

  await openTab(page, 'Inventory');
  await looks('Gengar');
  await button(page, /Gengar/).click();
  await looks('Edit');
  await button(page, 'Back').click();

  await openTab(page, 'History');
  await looks('1 sale');
  await rows(page).click();
  await looks('Payment method');
  await button(page, 'Refund').click();
  await looks('Gengar', sheet(page));
  for (const name of ['Close', 'Back', 'Calendar']) await button(page, name).click();
  await looks('Revenue');
  await button(page, 'Back').click();
  await button(page, 'Show profit').click();
  await expect(rows(page)).toContainText('Profit $13.63');
});

test('on its side, a phone shows a day and its first sales, and says once that a cost is unknown', async ({
  page,
}) => {
  await page.setViewportSize({ width: 844, height: 390 });
  const shop = new Shop().on(dayKey(), '00:05');
  for (const cents of [100, 200, 4500]) shop.sell(cents);
  await openApp(page, { entries: shop.entries });
  for (const name of ['Complete Sale', 'Trade-in']) {
    await expect(button(page, name)).toBeInViewport({ ratio: 1 });
  }
  await expect(page.getByTestId('today-profit')).toBeInViewport({ ratio: 1 });
  await openTab(page, 'History');
  await expect(rows(page).first()).toHaveText(/ · Cash\$45.00cost unknown$/);
  await expect(rows(page).nth(1)).toBeInViewport({ ratio: 1 });
  await rows(page).first().click();
  const [edit, remove] = await Promise.all(
    ['Edit', 'Delete'].map(name => button(page, name).boundingBox()),
  );
  expect(remove.width).toBeLessThan(edit.width / 2);
  expect(await layoutProblems(page)).toEqual([]);
});

test('on a tablet, Sell reaches down to the tab bar either way up', async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await openApp(page, { entries: generateRecords({ orders: 20, today: dayKey() }) });
  const gapUnder = async control => {
    const [box, tabs] = await Promise.all([
      control.boundingBox(),
      page.getByRole('tablist').boundingBox(),
    ]);
    return tabs.y - box.y - box.height;
  };
  expect(await gapUnder(button(page, 'Buy-in'))).toBeLessThan(24);
  await page.setViewportSize({ width: 820, height: 1180 });
  await expect.poll(() => gapUnder(rows(page).last())).toBeLessThan(24);
});
