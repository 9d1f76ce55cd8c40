import { expect, test, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { saveShow } from '../src/shared/ledger/changes/shows';
import { methodLabels, methods } from '../src/shared/ledger/model/records';
import { addDays } from '../src/shared/utils/days';
import { openReport } from '../test/reportFile';
import { Shop } from '../test/shop';
import { showWeek, sumsOfExport } from '../test/showWeek';
import {
  button,
  choice,
  confirmDelete,
  dollars,
  done,
  expectFigures,
  field,
  figure,
  fillEntry,
  openApp,
  openTab,
  ring,
  screen,
} from './support/app';
import { axeProblems, layoutProblems, settle } from './support/audit';
import { day, showCalendar } from './support/calendar';
import { download, exportFrom } from './support/sync';

const [SATURDAY, SUNDAY] = ['2027-01-09', '2027-01-10'];

const back = (page: Page) => button(page, 'Back').click();

const reportOn = async (page: Page) =>
  openReport(await readFile(await download(page, 'Share report'), 'utf8'));

test.beforeEach(({ page }) => page.clock.install({ time: `${SUNDAY}T18:00-05:00` }));

test('case 42: a split sale counts once, and once under each method', async ({ page }) => {
  await openApp(page);
  await button(page, 'Complete Sale').click();
  await fillEntry(page, { amount: '230' });
  await button(page, 'More ways to pay').click();
  await choice(page, 'Split').click();
  await field(page, 'Cash').fill('115');
  await button(page, 'Use this split').click();
  await done(page);
  await openTab(page, 'Analytics');
  await expectFigures(page, { Cash: '1 sale, $115.00', Venmo: '1 sale, $115.00' });
  await showCalendar(page);
  await expect(day(page, 'January 10, 2027')).toHaveAccessibleName(/, 1 sale, revenue \$230.00/);
  await button(page, /^Sale, /).click();
  await expectFigures(page, { 'Paid by Cash': '$115.00', 'Paid by Venmo': '$115.00' });
});

test('case 43: the box is $5 short, stays open to later records, and offers tomorrow’s float', async ({
  page,
}) => {
  const shop = new Shop().on(SUNDAY);
  shop.sell(50_000);
  shop.sell(4500, { method: 'venmo' });
  shop.buyIn(14_000);
  shop.trade(3000);
  await openApp(page, { entries: shop.entries });
  await button(page, /^Cash box/).click();
  await button(page, /^Daily costs, /).click();
  await field(page, 'Label').fill('Lunch');
  await field(page, 'Amount').fill('15');
  await expect(page.getByRole('switch', { name: 'Paid from the cash box' })).toBeChecked();
  await done(page);
  await field(page, 'Float').pressSequentially('200');
  await field(page, 'Counted').fill('5x');
  await expect(page.getByRole('alert')).toHaveText(/^Enter an amount in USD/);
  await field(page, 'Counted').fill('$570');
  await expectFigures(page, {
    Expected: '$575.00',
    Difference: '$5.00 short',
    Float: '$200.00',
    'Cash sales': '+$500.00',
    'Paid for buy-ins': '-$140.00',
    'Received in trades': '+$30.00',
    'Costs paid from the box': '-$15.00',
    Venmo: '$45.00',
  });
  await expect(button(page, /^Needs cost/)).toBeVisible();
  await back(page);
  await ring(page, 'Buy-in', { amount: '8' });

  await page.clock.setSystemTime('2027-01-11T09:00-05:00');
  await page.reload();
  await button(page, /^Cash box/).click();
  await button(page, 'Float from the count of Jan 10, 2027: $570.00').click();
  await expect(figure(page, 'Expected', '$570.00')).toBeVisible();
  await back(page);
  await showCalendar(page);
  await day(page, 'January 10, 2027').click();
  await expect(figure(page, 'Net cash', '$367.00')).toBeVisible();
  await button(page, 'Cash box').click();
  await expect(field(page, 'Counted')).toHaveValue('570');
  await expect(figure(page, 'Difference', '$3.00 over')).toBeVisible();
});

test('a show is named in the calendar, drawn as a band, and adds up its own days', async ({
  page,
}) => {
  const shop = new Shop();
  shop.on('2027-01-07').sell(99_900);
  shop.on('2027-01-08').sell(3000, { cardNames: ['Mew'], otherCostCents: 1000 });
  shop.addCost(500);
  shop.on(SATURDAY).sell(9000, { cardNames: ['Lugia'], otherCostCents: 2000 });
  shop.buyIn(4000);
  shop.trade(-1000);
  await openApp(page, { entries: shop.entries });
  await showCalendar(page);
  await day(page, 'January 8, 2027').click();
  await button(page, 'Shows').click();
  await button(page, 'Name a show').click();
  await field(page, 'Name').fill(' Dallas  Expo');
  await button(page, /^To, Jan 8/).click();
  await day(page, 'January 9, 2027').last().click();
  await done(page);
  await expect(button(page, /^Dallas Expo, /)).toContainText(/Revenue \$120.00\$85.00Net profit/);
  await back(page);
  await expect(screen(page).getByTestId('show-band')).toHaveText(['Dallas Expo']);
  await expect(day(page, 'January 9, 2027')).toHaveAccessibleName(/2027, Dallas Expo, 1 sale/);
  await settle(page);
  expect([...(await axeProblems(page)), ...(await layoutProblems(page))]).toEqual([]);

  await button(page, 'Dallas Expo').click();
  await expectFigures(page, {
    Revenue: '$120.00',
    'Net profit': '$85.00',
    'Spent on stock': '$50.00',
    '1. Lugia': '$70.00',
  });
  expect((await reportOn(page)).cents('Net profit')).toBe(8500);
  await button(page, /^Sat, Jan 9, 2027, /).click();
  await expect(figure(page, 'Revenue', '$90.00')).toBeVisible();

  await page.reload();
  await openTab(page, 'Analytics');
  await choice(page, 'Dallas Expo').click();
  await expect(figure(page, 'Revenue', '$120.00')).toBeVisible();
  await choice(page, 'This year').click();
  await expect(figure(page, 'Revenue', '$1,119.00')).toBeVisible();
  await choice(page, 'Dallas Expo').click();
  await showCalendar(page);
  await day(page, 'January 9, 2027').click();
  await button(page, 'Dallas Expo').click();
  await button(page, 'Delete').click();
  await confirmDelete(page);
  await expect(screen(page).getByTestId('show-band')).toHaveCount(0);
  await back(page);
  await openTab(page, 'Analytics');
  await expect(choice(page, 'Today')).toBeChecked();
});

test('on the free plan, an old show is no way round the lock on Analytics', async ({ page }) => {
  const shop = new Shop().on('2027-01-02');
  shop.sell(7700);
  const show = { id: shop.newId(), name: 'Winter', from: '2027-01-02', to: '2027-01-03' };
  shop.apply(saveShow(shop.ledger, show, shop.moment));
  await openApp(page, { entries: shop.entries, premium: false });
  await openTab(page, 'Analytics');
  await expect(choice(page, 'This year, needs Premium')).toBeVisible();
  await expect(choice(page, 'Winter, needs Premium')).toBeVisible();
  await showCalendar(page);
  await button(page, 'Shows').click();
  await button(page, /^Winter, .*Needs Premium$/).click();
  await expect(button(page, 'Share report')).toHaveCount(0);
  await button(page, 'See Premium').click();
  await button(page, 'Subscribe').click();
  await expect(figure(page, 'Revenue', '$77.00')).toBeVisible();
});

test('Sell, History, the calendar, Analytics and the report agree with the export on a random week', async ({
  page,
}) => {
  await page.setViewportSize({ width: 420, height: 6000 });
  await openApp(page, { entries: showWeek(15, SUNDAY).entries });
  const exported = await readFile(await exportFrom(page), 'utf8');
  const days = [6, 5, 4, 3, 2, 1, 0].map(ago => addDays(SUNDAY, -ago));

  const today = sumsOfExport(exported, SUNDAY);
  await openTab(page, 'Sell');
  await expect(page.getByTestId('today-revenue')).toHaveText(dollars(today.cents.Revenue));
  await expect(page.getByTestId('today-cards')).toHaveText(String(today.cardsSold));
  await expect(page.getByTestId('today-profit')).toHaveText(dollars(today.cents['Gross profit']));

  async function expectSums({ cents, cardsSold, moved }: typeof today) {
    const { Losses, 'Paid for buy-ins': paid, 'Trade differences': traded, ...always } = cents;
    const used = Object.entries({ Losses, 'Paid for buy-ins': paid }).filter(([, sum]) => sum > 0);
    const shown = [...Object.entries(always), ...used];
    await expectFigures(page, {
      ...Object.fromEntries(shown.map(([label, value]) => [label, dollars(value)])),
      ...(traded !== 0 && { 'Trade differences': (traded > 0 ? '+' : '') + dollars(traded) }),
      'Cards sold': String(cardsSold),
      'Net cash': dollars(moved('cash')),
    });
  }

  const week = sumsOfExport(exported, days[0], SUNDAY);
  await openTab(page, 'Analytics');
  await choice(page, '7 days').click();
  await expectSums(week);
  const report = await reportOn(page);
  expect(report.rows).toHaveLength(week.rows);
  expect(new Set(report.rows.map(row => row.Kind)).size).toBe(6);
  for (const [heading, cents] of Object.entries(week.cents)) {
    expect(report.cents(heading)).toBe(cents);
  }
  for (const method of methods) {
    const name = methodLabels[method];
    expect(report.cents(name)).toBe(week.moved(method));
    const line = page.getByRole('group', { name: new RegExp(`^${name}: \\d+ sale`) });
    if (week.takings(method) !== 0) await expect(line).toContainText(dollars(week.takings(method)));
  }

  await openTab(page, 'History');
  for (const dayKey of days) {
    const { cents, sold } = sumsOfExport(exported, dayKey);
    const header = screen(page).getByTestId(`day-${dayKey}`);
    await expect(header).toHaveCount(Number(sold));
    if (!sold) continue;
    await expect(header).toContainText(dollars(cents.Revenue));
    await expect(header).toContainText(`Profit ${dollars(cents['Gross profit'])}`);
  }
  await button(page, 'Calendar').click();
  await button(page, 'All totals').click();
  for (const dayKey of [...days].reverse()) {
    await expectSums(sumsOfExport(exported, dayKey));
    if (dayKey !== days[0]) await button(page, 'Previous day with records').click();
  }
});
