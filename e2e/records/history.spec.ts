import { expect, test } from '@playwright/test';
import { generateRecords } from '../../test/generate';
import { Shop } from '../../test/shop';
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
} from '../support/app';
import { layoutProblems } from '../support/audit';
import { today } from '../support/deals';

test('a swipe, or the Delete key, deletes after a confirmation', async ({ page }) => {
  const shop = today();
  for (const cents of [100, 200, 300]) shop.sell(cents);
  await openApp(page, { entries: shop.entries });
  await openTab(page, 'History');
  const { x } = await rows(page).first().boundingBox();
  await swipeDelete(page, rows(page).first());
  await button(sheet(page), 'Cancel').click();
  await expect.poll(async () => (await rows(page).first().boundingBox()).x).toBe(x);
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

test('rows are read in the order that they are drawn, after newer ones have come', async ({
  page,
}) => {
  await openApp(page);
  for (const amount of ['1', '2', '3']) {
    await ring(page, 'Complete Sale', { amount });
    await openTab(page, 'History');
    await expect(rows(page)).toHaveCount(Number(amount));
    await openTab(page, 'Sell');
  }
  await openTab(page, 'History');
  await expect(rows(page)).toContainText(['$3.00', '$2.00', '$1.00']);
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
