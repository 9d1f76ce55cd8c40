import { expect, test } from '@playwright/test';
import { stamp } from '../src/shared/ledger/model/stamps';
import { Shop } from '../test/shop';
import {
  button,
  choice,
  confirmDelete,
  done,
  expectFigures,
  field,
  figure,
  fillEntry,
  openApp,
  ring,
  rows,
  screen,
  sheet,
  swipeDelete,
} from './support/app';
import { choose, day, openCalendar, show, showCalendar } from './support/calendar';
import { chooseFiles, imageFile, pictureIn, thumbnails } from './support/photos';

test.beforeEach(({ page }) => page.clock.install({ time: '2027-01-06T12:00-05:00' }));

test('a show day lists its records in time order, and its totals equal History’s', async ({
  page,
}) => {
  await openCalendar(page, show());
  await expect(day(page, 'January 6, 2027')).toHaveAccessibleName(/, no records, today$/);
  await expect(day(page, 'January 6, 2027')).toHaveAttribute('aria-pressed', 'true');
  const saturday = day(page, 'January 2, 2027');
  await expect(saturday).toHaveAccessibleName(
    /, 3 sales, 1 buy-in, 1 trade-in, 1 daily cost, revenue \$545.00$/,
  );
  await expect(saturday.getByTestId(/^mark-/)).toHaveCount(4);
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
  await expect(button(page, 'Includes $245.00 of sales with cost unknown')).toBeVisible();

  await button(page, 'Hide totals').click();
  await button(page, 'Filter').click();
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
  await expect(screen(page).getByText('No records on this day')).toBeVisible();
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
  for (const name of ['All totals', 'Cash box', 'Shows', 'Filter']) {
    await expect(button(page, name)).toBeInViewport({ ratio: 1 });
  }
});

test('the kind filter hides no new record, and stays behind with its day', async ({ page }) => {
  await openCalendar(page, show());
  await day(page, 'January 2, 2027').click();
  await button(page, 'Filter').click();
  await choice(page, 'Buy-ins').click();
  await button(page, 'Add to this day').click();
  await expect(sheet(page).getByRole('button')).toHaveText([
    '',
    'Sale',
    'Buy-in',
    'Trade-in',
    'Daily cost',
  ]);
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

test('costs, losses, cash moves and payouts mark their day, and are listed in it', async ({
  page,
}) => {
  const shop = new Shop().on('2027-01-04');
  shop.removeItem(shop.addItem({ name: 'Lugia', buyCents: 6000 }), true);
  const dated = () => ({ ...stamp(shop.newId(), undefined, shop.moment), dayKey: shop.today });
  shop.apply([['cashMoves', { ...dated(), kind: 'takenOut', amountCents: 40_000, note: 'Bank' }]]);
  shop.apply([['payouts', { ...dated(), owner: 'Sam', amountCents: 14_400, method: 'cash' }]]);
  const grading = {
    itemId: shop.addItem({ name: 'Mew' }).id,
    units: 1,
    label: 'Grading',
    fromBox: true,
  };
  shop.apply([['stockChanges', { ...dated(), ...grading, kind: 'cost', amountCents: 2500 }]]);
  await openCalendar(page, shop.entries);

  const sunday = day(page, 'January 3, 2027');
  await sunday.click();
  await button(page, 'Add to this day').click();
  await button(sheet(page), 'Daily cost').click();
  await expect(sheet(page)).toContainText('Jan 3, 2027');
  await field(page, 'Label').fill('Table');
  await field(page, 'Amount').fill('75');
  await done(page);
  await expect(sunday).toHaveAccessibleName(/, 1 daily cost$/);
  await expect(sunday.getByTestId('mark-other')).toBeVisible();
  await expect(button(page, 'Table, -$75.00, Daily cost')).toBeVisible();
  await button(page, 'All totals').click();
  await button(page, 'Daily costs').click();
  await expect(button(page, 'Date, Jan 3, 2027')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Next day with records').click();
  await expect(day(page, 'January 4, 2027')).toHaveAccessibleName(
    /, 1 cash move, 1 loss, 1 payout, 1 stock payment$/,
  );
  await expectFigures(page, {
    'Cash out': '$144.00',
    'Taken out': '$400.00',
    'Stock paid from the box': '$25.00',
    'Net cash': '-$569.00',
  });
  await button(page, 'Hide totals').click();
  await expect(button(page, /, (Loss|Taken out|Payout|Stock payment)$/)).toHaveText([
    /^Lugia.*-\$60.00Loss$/,
    /^Bank.*-\$400.00Taken out$/,
    /^Sam.*-\$144.00Payout$/,
    /^MewGrading-\$25.00Stock payment$/,
  ]);
  await swipeDelete(page, button(page, /^Bank, /));
  await confirmDelete(page);
  await expect(figure(page, 'Net cash', '-$169.00')).toBeVisible();
});

test('a past deal names its day while its cards are priced, and when more are added', async ({
  page,
}) => {
  await openCalendar(page, show());
  await day(page, 'January 3, 2027').click();
  await button(page, 'Add to this day').click();
  await button(sheet(page), 'Buy-in').click();
  await button(page, 'Price the cards').click();
  await expect(sheet(page).getByText('Adding to January 3, 2027')).toBeInViewport();
  await button(sheet(page), 'Close').click();
  await rows(page).click();
  await button(page, 'Add cards to inventory').click();
  await expect(sheet(page).getByText('Adding to January 3, 2027')).toBeInViewport();
});
