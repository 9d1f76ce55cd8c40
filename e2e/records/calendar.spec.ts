import { expect, test } from '@playwright/test';
import { generateRecords } from '../../test/generate';
import { Shop } from '../../test/shop';
import { threeDayShow } from '../../test/threeDayShow';
import {
  button,
  choice,
  drag,
  field,
  figure,
  openApp,
  openTab,
  ring,
  rows,
  screen,
} from '../support/app';
import { choose, day, heading, month, openCalendar, showCalendar } from '../support/calendar';

test.use({ reducedMotion: 'no-preference' });

test.beforeEach(({ page }) => page.clock.install({ time: '2027-01-06T12:00-05:00' }));

test('arrows, swipes, the jump and the day steps move about', async ({ page }) => {
  await openCalendar(page, threeDayShow());
  await button(page, 'Next month').click();
  await expect(month(page, 'February 2027').getByRole('button')).toHaveCount(28);
  await button(page, 'Previous month').click();
  await drag(page, { x: 100, y: 280 }, { x: 180, y: 6 });
  await expect(month(page, 'December 2026')).toBeVisible();
  await drag(page, { x: 280, y: 280 }, { x: -180, y: 0 });
  await expect(month(page, 'January 2027')).toBeVisible();
  await expect(heading(page, 'Wed, Jan 6, 2027')).toBeVisible();

  await button(page, /choose month and year$/).click();
  await field(page, 'Year').fill('0999');
  await expect(page.getByRole('alert')).toHaveText('Enter a year from 1900 to 2999');
  await field(page, 'Year').fill('1999');
  await button(page, 'Next year').click();
  await button(page, 'February 2000').click();
  await expect(month(page, 'February 2000').getByRole('button')).toHaveCount(29);

  await button(page, /choose month and year$/).click();
  await button(page, 'Today').click();
  await expect(field(page, 'Year')).toHaveCount(0);
  await expect(month(page, 'January 2027').getByRole('button')).toHaveCount(7);
  await drag(page, { x: 100, y: 175 }, { x: 180, y: 0 });
  await expect(day(page, 'January 2, 2027')).toHaveAccessibleName(/3 sales/);
  await expect(button(page, 'Next day with records')).toBeDisabled();
  for (const name of ['Sun, Jan 3', 'Sat, Jan 2', 'Fri, Jan 1', 'Sat, Nov 14']) {
    await button(page, 'Previous day with records').click();
    await expect(page.getByRole('heading', { name })).toBeVisible();
  }
  await expect(month(page, 'November 2026')).toBeVisible();
  await expect(button(page, 'Previous day with records')).toBeDisabled();
  await button(page, 'Next day with records').click();
  await expect(heading(page, 'Fri, Jan 1, 2027')).toBeVisible();
});

test('the keyboard moves through the grid, across months', async ({ page }) => {
  await openCalendar(page, threeDayShow());
  await button(page, 'Next month').focus();
  for (const [key, date] of [
    ['Tab', 'January 6, 2027'],
    ['ArrowUp', 'December 30, 2026'],
    ['ArrowLeft', 'December 29, 2026'],
    ['PageUp', 'November 29, 2026'],
    ['PageDown', 'December 29, 2026'],
    ['Home', 'December 27, 2026'],
    ['ArrowRight', 'December 28, 2026'],
    ['End', 'January 2, 2027'],
  ] as const) {
    await page.keyboard.press(key);
    await expect(day(page, date)).toBeFocused();
  }
  await page.keyboard.press('Enter');
  await expect(heading(page, 'Sat, Jan 2, 2027')).toBeVisible();
  await expect(day(page, 'January 2, 2027')).toBeFocused();
  await page.keyboard.press('Tab');
  await expect(button(page, 'Previous day with records')).toBeFocused();
});

test('a day of 1,000 records mounts few rows, and keeps its place after a detail', async ({
  page,
}) => {
  const size = { orders: 1000, ordersPerDay: 1000, today: '2027-01-05' };
  await openCalendar(page, generateRecords(size));
  await day(page, 'January 5, 2027').click();
  await rows(page).first().hover();
  await page.mouse.wheel(0, 20_000);
  await expect(month(page, 'January 2027')).not.toBeInViewport();
  await expect(button(page, /, 1[01]:\d\d.AM/).first()).toBeVisible();
  const label = await rows(page).evaluateAll(
    all => all.find(each => Math.abs(each.getBoundingClientRect().y - 250) < 70)?.ariaLabel,
  );
  const row = button(page, label ?? '');
  const top = async () => (await row.boundingBox())?.y ?? NaN;
  // Scrolling back meets rows whose heights were only guessed, and must move by what is asked.
  const place = (await top()) + 400;
  const expectAt = (left: number) =>
    expect.poll(async () => Math.abs((await top()) + left - place)).toBeLessThan(4);
  for (const left of [300, 200, 100, 0]) {
    await page.mouse.wheel(0, -100);
    await expectAt(left);
  }
  // Playwright scrolls when it has to try a click again, so the place is read as the click lands.
  await page.evaluate(() => {
    const note = ({ target }) => {
      const { x, y, width, height } = target.closest('[role=button]').getBoundingClientRect();
      window.clickedAt = { x, y, width, height };
    };
    addEventListener('click', note, { capture: true, once: true });
  });
  await row.click();
  await expect(button(page, 'Edit')).toBeVisible();
  const before = await page.evaluate('clickedAt');
  await button(page, 'Back').click();
  await expect.poll(() => row.boundingBox()).toEqual(before);
  await expect(screen(page).getByText('Jan 5, 2027', { exact: true })).toBeInViewport();
  expect(await rows(page).count()).toBeLessThan(80);

  await button(page, 'Today').click();
  await expect(day(page, 'January 6, 2027')).toBeInViewport();
});

test('a tablet has the grid beside the day, and keeps the day when it turns', async ({ page }) => {
  await page.setViewportSize({ width: 1024, height: 700 });
  await openCalendar(page, threeDayShow());
  await day(page, 'January 2, 2027').click();
  await button(page, 'Filter').click();
  await choice(page, 'Buy-ins').click();
  await expect(month(page, 'January 2027')).toBeInViewport({ ratio: 1 });
  await expect(rows(page)).toBeInViewport({ ratio: 1 });
  await expect(figure(page, 'Cash out', '$140.00')).toBeVisible();
  await page.setViewportSize({ width: 700, height: 1024 });
  await expect(button(page, 'All totals')).toBeVisible();
  await expect(rows(page)).toHaveText([/40 cards/]);
});

test('days stay thumb-sized and on a narrow screen at twice the text size', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  const cdp = await page.context().newCDPSession(page);
  await cdp.send('Page.enable');
  await cdp.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await openCalendar(page, threeDayShow());
  const days = month(page, 'January 2027').getByRole('button');
  await expect(days).toHaveCount(31);
  const broken = await days.evaluateAll(cells =>
    cells.filter(cell => {
      const { width, height, left, right } = cell.getBoundingClientRect();
      const spills = cell.scrollWidth > cell.clientWidth || cell.scrollHeight > cell.clientHeight;
      return width < 44 || height < 44 || left < 0 || right > 320 || spills;
    }),
  );
  expect(broken).toHaveLength(0);
});

test.describe('in Britain', () => {
  test.use({ locale: 'en-GB', timezoneId: 'Europe/London' });

  test('the week starts on Monday, and records keep the days that they were made on', async ({
    page,
  }) => {
    const shop = new Shop();
    shop.now = Date.parse('2027-01-03T22:00-05:00');
    shop.sell(100, { dayKey: '2027-01-03' });
    await openCalendar(page, shop.entries);
    await expect(month(page, 'January 2027')).toHaveText(/^MonTueWedThuFriSatSun/);
    const [sunday, monday] = [day(page, '3 January 2027'), day(page, '4 January 2027')];
    await expect(sunday).toHaveAccessibleName(/1 sale/);
    await expect(monday).toHaveAccessibleName(/no records/);
    expect((await monday.boundingBox())?.x).toBeLessThan((await sunday.boundingBox())?.x ?? 0);
  });
});

test('the same grid picks an acquired date, and Escape closes only the picker', async ({
  page,
}) => {
  await openApp(page);
  await openTab(page, 'Inventory');
  await button(page, 'Add card').first().click();
  const date = button(page, /^Acquired date, /);
  await date.click();
  await expect(day(page, 'January 6, 2027')).toBeFocused();
  await expect(day(page, 'January 7, 2027')).toBeDisabled();
  await expect(button(page, 'Next month')).toBeDisabled();
  await page.keyboard.press('Escape');
  await expect(date).toBeFocused();

  await date.click();
  await button(page, 'Previous month').click();
  await day(page, 'December 24, 2026').click();
  await expect(date).toHaveAccessibleName('Acquired date, Dec 24, 2026');
  await date.click();
  await button(page, 'Today').click();
  await expect(date).toHaveAccessibleName('Acquired date, Jan 6, 2027');
});

test('on the smallest phone, a day’s figures and first record are in sight', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, { entries: threeDayShow() });
  await ring(page, 'Complete Sale', { amount: '45' });
  await showCalendar(page);
  await expect(figure(page, 'Revenue', '$45.00')).toBeInViewport({ ratio: 1 });
  await expect(rows(page)).toBeInViewport({ ratio: 1 });
  await choose(page, 'January 2, 2027');
  await expect(figure(page, 'Net cash', '$390.00')).toBeInViewport({ ratio: 1 });
  await expect(button(page, /, 9:05.AM/)).toBeInViewport({ ratio: 1 });
  for (const name of ['All totals', 'Cash box', 'Shows', 'Filter']) {
    await expect(button(page, name)).toBeInViewport({ ratio: 1 });
  }
});
