import { expect, test, type Page } from '@playwright/test';
import type { StoredRecord } from '../src/shared/ledger/model/records';
import { generateRecords } from '../test/generate';
import { link, Shop } from '../test/shop';
import {
  button,
  choice,
  confirmDelete,
  done,
  drag,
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
import { failReads } from './support/faults';
import { chooseFiles, imageFile, pictureIn, thumbnails } from './support/photos';

const day = (page: Page, date: string) => button(page, new RegExp(`^${date}(,|$)`));
const month = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

const unfold = (page: Page) => button(page, /show the whole month$/).click();

/** Chooses a day of the month that a folded calendar is on. */
async function choose(page: Page, date: string) {
  await unfold(page);
  await day(page, date).click();
}

async function showCalendar(page: Page) {
  await openTab(page, 'History');
  await button(page, 'Calendar').click();
}

async function openCalendar(page: Page, entries: StoredRecord[] = [], premium = true) {
  await openApp(page, { entries, premium });
  await showCalendar(page);
  await expect(screen(page).getByText('Reading older records…')).toHaveCount(0);
}

/** A show from Friday 1 to Sunday 3 January, after one sale in November. */
function show() {
  const shop = new Shop();
  const at = (dayKey: string, time: string) => {
    shop.now = Date.parse(`${dayKey}T${time}-05:00`);
    return { dayKey };
  };
  const card = shop.addItem({ buyCents: 12_000 });
  shop.sell(500, at('2026-11-14', '10:00'));
  shop.sell(2000, { ...at('2027-01-01', '17:00'), cardNames: ['Eevee'] });
  shop.trade(3000, { ...at('2027-01-02', '16:45'), cardNames: ['Lugia'], otherCostCents: 5000 });
  shop.sell(30_000, { ...at('2027-01-02', '09:05'), links: [link(card)] });
  shop.buyIn(14_000, { ...at('2027-01-02', '11:30'), cardCount: 40 });
  shop.sell(20_000, { ...at('2027-01-02', '13:00'), cardCount: 5 });
  shop.sell(4500, { ...at('2027-01-02', '14:00'), method: 'venmo', cardNames: ['Mew'] });
  shop.addCost(7500, 'Table', '2027-01-02');
  shop.buyIn(2500, { ...at('2027-01-03', '10:00'), method: 'zelle' });
  return shop.entries;
}

test.beforeEach(({ page }) => page.clock.install({ time: '2027-01-06T12:00-05:00' }));

test('a show day lists its records in time order, and its totals equal History’s', async ({
  page,
}) => {
  await openCalendar(page, show());
  await expect(day(page, 'January 6, 2027')).toHaveAccessibleName(/, no records, today$/);
  await expect(day(page, 'January 6, 2027')).toHaveAttribute('aria-pressed', 'true');
  const saturday = day(page, 'January 2, 2027');
  await expect(saturday).toHaveAccessibleName(/, 3 sales, 1 buy-in, 1 trade-in, revenue \$545.00$/);
  await expect(saturday.getByTestId(/^mark-/)).toHaveCount(3);
  await expect(day(page, 'January 3, 2027').getByTestId(/^mark-/)).toHaveCount(1);

  await saturday.click();
  await button(page, 'All totals').click();
  for (const [label, value] of Object.entries({
    Revenue: '$545.00',
    'Cards sold': '7',
    'Gross profit': '$425.00',
    'Daily costs': '$75.00',
    'Net profit': '$350.00',
    'Paid for buy-ins': '$140.00',
    'Trade differences': '+$30.00',
    'Cash in': '$530.00',
    'Cash out': '$140.00',
    'Net cash': '$390.00',
    'Venmo in': '$45.00',
  })) {
    await expect(figure(page, label, value).last()).toBeVisible();
  }
  await expect(button(page, 'Includes $245.00 of sales with cost unknown')).toHaveCount(2);

  await button(page, 'Hide totals').click();
  await choice(page, 'Buy-ins').click();
  await expect(rows(page)).toHaveText([/40 cards.*11:30.AM · Cash.*-\$140.00/]);
  await choice(page, 'All').click();
  await expect(rows(page)).toHaveCount(5);
  const tops = [];
  for (const time of ['9:05', '11:30', '1:00', '2:00', '4:45']) {
    tops.push((await button(page, new RegExp(`, ${time}.[AP]M`)).boundingBox())?.y ?? NaN);
  }
  expect(tops).toEqual([...tops].sort((a, b) => a - b));
  await expect(button(page, /^Sale, Charizard/)).toContainText('Profit $180.00');

  await button(page, 'Back').click();
  const totals = screen(page).getByTestId('day-2027-01-02');
  await expect(totals).toContainText(/\$545.00.*3 sales · 7 cards · Profit \$425.00.*\$245.00/);
  await choice(page, 'Buy-ins').click();
  await expect(totals).toContainText('Paid $140.00');
  await choice(page, 'Trade-ins').click();
  await expect(totals).toContainText('+$30.00');
});

test('each day of a show has the photos of its own sale, buy-in or trade-in', async ({ page }) => {
  await openCalendar(page, show());
  const file = await imageFile(page, 'card.jpg');
  await button(page, 'Today').click();
  const days = [
    ['January 1, 2027', 'Sale', 2],
    ['January 2, 2027', 'Trade-in', 1],
    ['January 3, 2027', 'Buy-in', 3],
  ] as const;
  for (const [date, kind, count] of days) {
    await choose(page, date);
    await button(page, 'Add to this day').click();
    await button(sheet(page), kind).click();
    await fillEntry(page, {
      amount: '9',
      ...(kind === 'Trade-in' && { direction: 'I paid them' }),
    });
    await chooseFiles(page, sheet(page), Array(count).fill(file));
    await expect(thumbnails(page)).toHaveCount(count);
    await done(page);
  }
  for (const [date, kind, count] of days) {
    await choose(page, date);
    const thumb = button(page, new RegExp(`^${kind}, .*, ${count} photos?$`)).getByTestId(
      'row-photo',
    );
    await thumb.scrollIntoViewIfNeeded();
    expect((await pictureIn(thumb)).top).toEqual(['red', 'blue']);
    await expect(screen(page).getByTestId('row-photo')).toHaveCount(1);
  }
});

test('$500 of cash sales, a $140 buy-in and $30 from a trade leave $390 of net cash', async ({
  page,
}) => {
  await openApp(page);
  await ring(page, 'Complete Sale', { amount: '500', method: 'Cash' });
  await ring(page, 'Buy-in', { amount: '140' });
  await ring(page, 'Trade-in', { direction: 'They paid me', amount: '30' });
  await showCalendar(page);
  await expect(figure(page, 'Net cash', '$390.00')).toBeVisible();
});

test('a forgotten sale goes on its past day, and stays there when edited', async ({ page }) => {
  await openCalendar(page);
  await day(page, 'January 4, 2027').click();
  await expect(screen(page).getByText('No sales or deals on this day')).toBeVisible();
  await button(page, 'Add to this day').click();
  await button(sheet(page), 'Sale').click();
  await expect(sheet(page)).toContainText('January 4, 2027');
  await fillEntry(page, { amount: '45' });
  await done(page);
  await expect(day(page, 'January 4, 2027')).toHaveAccessibleName(/1 sale, revenue \$45.00$/);

  await button(page, /^Sale, .*Added later/).click();
  await expect(screen(page).getByText('Added later, on Jan 6, 2027')).toBeVisible();
  await button(page, 'Edit').click();
  await fillEntry(page, { amount: '50' });
  await done(page);
  await button(page, 'Back').click();
  await expect(figure(page, 'Revenue', '$50.00')).toBeVisible();

  await page.reload();
  await expect(page.getByTestId('today-revenue')).toHaveText('$0.00');
  await showCalendar(page);
  await expect(day(page, 'January 4, 2027')).toHaveAccessibleName(/1 sale, revenue \$50.00$/);
  await day(page, 'January 7, 2027').click();
  await expect(screen(page).getByText('This day is still to come')).toBeVisible();
  await expect(button(page, 'Add to this day')).toHaveCount(0);
});

test('on the smallest phone, a day’s figures and first record are in sight', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, { entries: show() });
  await ring(page, 'Complete Sale', { amount: '45' });
  await showCalendar(page);
  await expect(figure(page, 'Revenue', '$45.00')).toBeInViewport({ ratio: 1 });
  await expect(rows(page)).toBeInViewport({ ratio: 1 });
  await choose(page, 'January 2, 2027');
  await expect(figure(page, 'Net cash', '$390.00')).toBeInViewport({ ratio: 1 });
  await expect(button(page, /, 9:05.AM/)).toBeInViewport({ ratio: 1 });
});

test('the kind filter hides no new record, and stays behind with its day', async ({ page }) => {
  await openCalendar(page, show());
  await day(page, 'January 2, 2027').click();
  await choice(page, 'Buy-ins').click();
  await button(page, 'Add to this day').click();
  await expect(sheet(page).getByRole('button')).toHaveText(['', 'Sale', 'Buy-in', 'Trade-in']);
  await button(sheet(page), 'Sale').click();
  await fillEntry(page, { amount: '7' });
  await done(page);
  await expect(choice(page, 'All')).toBeChecked();
  await expect(button(page, /^Sale, .*Added later/)).toBeVisible();

  await choice(page, 'Buy-ins').click();
  await day(page, 'January 1, 2027').click();
  await expect(rows(page)).toHaveText([/Eevee/]);
  await day(page, 'January 2, 2027').click();
  await expect(rows(page)).toHaveCount(6);
});

test('a record begun for today before midnight stays on that day', async ({ page }) => {
  await page.clock.setSystemTime('2027-01-06T23:50-05:00');
  await openCalendar(page);
  await button(page, 'Add to this day').click();
  await button(sheet(page), 'Sale').click();
  await fillEntry(page, { amount: '45' });
  await page.clock.fastForward('15:00');
  await done(page);
  await expect(day(page, 'January 6, 2027')).toHaveAccessibleName(/1 sale, revenue \$45.00$/);
  await expect(day(page, 'January 7, 2027')).toHaveAccessibleName(/no records, today$/);
  await expect(rows(page)).toBeInViewport({ ratio: 1 });
});

test('hidden profit stays hidden on a day and on its sale', async ({ page }) => {
  await openApp(page, { entries: show(), settings: { profitHidden: true } });
  await showCalendar(page);
  await day(page, 'January 2, 2027').click();
  await button(page, 'All totals').click();
  await expect(figure(page, 'Cash in', '$530.00')).toBeVisible();
  await expect(screen(page)).not.toContainText(/\$(425|350|180|120)/);
  await button(page, /^Sale, Charizard/).click();
  await expect(button(page, 'Refund')).toBeVisible();
  await expect(screen(page)).not.toContainText(/\$(180|120)/);
  await button(page, 'Show profit').click();
  await expect(figure(page, 'Profit', '$180.00')).toBeVisible();
});

test('a past day is no way round the free limit', async ({ page }) => {
  await openCalendar(page, show(), false);
  await day(page, 'January 4, 2027').click();
  await button(page, 'Add to this day').click();
  await button(sheet(page), 'Sale').click();
  await expect(button(page, 'Subscribe')).toBeVisible();
});

test('a swipe deletes a record, and the grid and totals follow', async ({ page }) => {
  await openCalendar(page, show());
  await day(page, 'January 2, 2027').click();
  await swipeDelete(page, button(page, /^Buy-in, /));
  await confirmDelete(page);
  await expect(figure(page, 'Net cash', '$530.00')).toBeVisible();
  await expect(day(page, 'January 2, 2027').getByTestId('mark-buyin')).toHaveCount(0);
  await expect(day(page, 'January 2, 2027')).toHaveAccessibleName(/3 sales, 1 trade-in/);
});

test('arrows, swipes, the jump and the day steps move about', async ({ page }) => {
  await openCalendar(page, show());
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
  await openCalendar(page, show());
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
  await row.click({ trial: true });
  const before = await row.boundingBox();
  await row.click();
  await expect(button(page, 'Edit')).toBeVisible();
  await button(page, 'Back').click();
  await expect.poll(() => row.boundingBox()).toEqual(before);
  await expect(screen(page).getByText('Jan 5, 2027', { exact: true })).toBeInViewport();
  expect(await rows(page).count()).toBeLessThan(80);

  await button(page, 'Today').click();
  await expect(day(page, 'January 6, 2027')).toBeInViewport();
});

test('an unread day is not shown as empty', async ({ page }) => {
  await failReads(page, '2027-01-02.jsonl');
  await openCalendar(page, show());
  await day(page, 'January 2, 2027').click();
  await expect(screen(page).getByText('This needs the records that cannot be read')).toBeVisible();
  await expect(day(page, 'January 2, 2027')).toHaveAccessibleName('January 2, 2027');
  await expect(button(page, 'Next day with records')).toBeDisabled();
  await expect(screen(page).getByText('No sales or deals on this day')).toHaveCount(0);
});

test('a tablet has the grid beside the day, and keeps the day when it turns', async ({ page }) => {
  await page.setViewportSize({ width: 1024, height: 700 });
  await openCalendar(page, show());
  await day(page, 'January 2, 2027').click();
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
  await openCalendar(page, show());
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
