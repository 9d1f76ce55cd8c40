import { methodLabels, methods } from '../../../src/shared/ledger/model/records';
import { addDays } from '../../../src/shared/utils/dates/days';
import { nameShow } from '../../charges';
import { Shop } from '../../shop';
import { showWeek, sumsOfExport } from '../../showWeek';
import { expect, test } from '../fixture';
import { textOf } from '../native/view';
import { alerts, figures, groups, isChecked, said, textIn, today, withId } from '../sight';
import { choice, tab } from '../steps';
import {
  at,
  box,
  day,
  dollars,
  done,
  exportFrom,
  fillAll,
  launchAt,
  ring,
  sharedReport,
  tall,
} from './steps';

const [SATURDAY, SUNDAY] = ['2027-01-09', '2027-01-10'];
const startedAt = at(`${SUNDAY}T18:00`);

const showCalendar = app => app.tap(tab('History'), 'Calendar');

test('case 42: a split sale counts once, and once under each method', async ({ launch }) => {
  const app = await launch({ startedAt });
  await app.tap('Complete Sale', ...'230', 'More ways to pay', choice('Split'));
  await app.fill('Cash', '115');
  await app.tap('Use this split');
  await done(app);
  await app.tap(tab('Analytics'));
  expect(figures(app)).toMatchObject({ Cash: '1 sale, $115.00', Venmo: '1 sale, $115.00' });
  await showCalendar(app);
  expect(said(app, day('January 10, 2027'))).toContain(', 1 sale, revenue $230.00');
  await app.tap(/^Sale, /);
  expect(figures(app)).toMatchObject({ 'Paid by Cash': '$115.00', 'Paid by Venmo': '$115.00' });
});

test('case 43: the box is $5 short, stays open to later records, and offers tomorrow’s float', async ({
  launch,
}) => {
  const shop = new Shop().on(SUNDAY);
  shop.sell(50_000);
  shop.sell(4500, { method: 'venmo' });
  shop.buyIn(14_000);
  shop.trade(3000);
  const app = await launch({ startedAt, entries: shop.entries });
  await app.tap(/^Cash box/, /^Daily costs, /);
  await fillAll(app, { Label: 'Lunch', Amount: '15' });
  expect(isChecked(app, 'Paid from the cash box')).toBe(true);
  await done(app);
  await app.tap(box('Float'));
  await app.type('200');
  await app.fill('Counted', '5x');
  expect(alerts(app)).toEqual([expect.stringMatching(/^Enter an amount in USD/)]);
  await app.fill('Counted', '$570');
  expect(groups(app)).toContain('Venmo: $45.00');
  expect(figures(app)).toMatchObject({
    Expected: '$575.00',
    Difference: '$5.00 short',
    Float: '$200.00',
    'Cash sales': '+$500.00',
    'Paid for buy-ins': '-$140.00',
    'Received in trades': '+$30.00',
    'Costs paid from the box': '-$15.00',
  });
  expect(app.names(/^Needs cost/)).toHaveLength(1);
  await app.tap('Back');
  await ring(app, 'Buy-in', { amount: '8' });

  await launchAt(app, '2027-01-11T09:00');
  await app.tap(/^Cash box/, 'Float from the count of Jan 10, 2027: $570.00');
  expect(figures(app).Expected).toBe('$570.00');
  await app.tap('Back', tab('History'), 'Calendar', day('January 10, 2027'));
  expect(figures(app)['Net cash']).toBe('$367.00');
  await app.tap('Cash box');
  expect([app.valueOf('Counted'), figures(app).Difference]).toEqual(['570', '$3.00 over']);
});

test('a show is named in the calendar, drawn as a band, and adds up its own days', async ({
  launch,
}) => {
  const shop = new Shop();
  shop.on('2027-01-07').sell(99_900);
  shop.on('2027-01-08').sell(3000, { cardNames: ['Mew'], otherCostCents: 1000 });
  shop.addCost(500);
  shop.on(SATURDAY).sell(9000, { cardNames: ['Lugia'], otherCostCents: 2000 });
  shop.buyIn(4000);
  shop.trade(-1000);
  const app = await launch({ startedAt, entries: shop.entries, screen: tall(1800) });
  const bands = () => withId(app, 'show-band', app.process.fabric.root).map(textOf);
  await showCalendar(app);
  await app.tap(day('January 8, 2027'), 'Shows', 'Name a show');
  await app.fill('Name', ' Dallas  Expo');
  await app.tap(/^To, Jan 8/, day('January 9, 2027'));
  await done(app);
  expect(textIn(app, /^Dallas Expo, /)).toMatch(/Revenue \$120.00\$85.00Net profit/);
  await app.tap('Back');
  expect(bands()).toEqual(['Dallas Expo']);
  expect(said(app, day('January 9, 2027'))).toContain('2027, Dallas Expo, 1 sale');

  await app.tap('Dallas Expo');
  expect(figures(app)).toMatchObject({
    Revenue: '$120.00',
    'Net profit': '$85.00',
    'Spent on stock': '$50.00',
    '1. Lugia': '$70.00',
  });
  expect((await sharedReport(app)).cents('Net profit')).toBe(8500);
  await app.tap(/^Sat, Jan 9, 2027, /);
  expect(figures(app).Revenue).toBe('$90.00');

  await app.launch();
  await app.tap(tab('Analytics'), choice('Dallas Expo'));
  expect(figures(app).Revenue).toBe('$120.00');
  await app.tap(choice('This year'));
  expect(figures(app).Revenue).toBe('$1,119.00');
  await app.tap(choice('Dallas Expo'), tab('History'), 'Calendar', day('January 9, 2027'));
  await app.tap('Dallas Expo', 'Delete', 'Delete');
  expect(bands()).toEqual([]);
  await app.tap('Back', tab('Analytics'));
  expect(isChecked(app, choice('Today'))).toBe(true);
});

test('on the free plan, an old show is no way round the lock on Analytics', async ({ launch }) => {
  const shop = new Shop().on('2027-01-02');
  shop.sell(7700);
  nameShow(shop, { name: 'Winter', from: '2027-01-02', to: '2027-01-03' });
  const app = await launch({ startedAt, entries: shop.entries, subscribed: false });
  await app.tap(tab('Analytics'));
  expect(app.names(choice(/^(This year|Winter), needs Premium$/))).toHaveLength(2);
  await showCalendar(app);
  await app.tap('Shows', /^Winter, .*Needs Premium$/);
  expect(app.names('Share report')).toEqual([]);
  await app.tap('See Premium', 'Subscribe');
  expect(figures(app).Revenue).toBe('$77.00');
});

test('Sell, History, the calendar, Analytics and the report agree with the export on a random week', async ({
  launch,
}) => {
  const { entries } = showWeek(15, SUNDAY);
  const app = await launch({ startedAt, entries, screen: tall(6000) });
  const exported = await exportFrom(app);
  const days = [6, 5, 4, 3, 2, 1, 0].map(ago => addDays(SUNDAY, -ago));

  const sunday = sumsOfExport(exported, SUNDAY);
  await app.tap(tab('Sell'));
  expect(today(app)).toEqual({
    revenue: dollars(sunday.cents.Revenue),
    cards: String(sunday.cardsSold),
    profit: dollars(sunday.cents['Gross profit']),
  });

  function expectSums({ cents, cardsSold, moved }: typeof sunday) {
    const { Losses, 'Paid for buy-ins': paid, 'Trade differences': traded, ...always } = cents;
    const used = Object.entries({ Losses, 'Paid for buy-ins': paid }).filter(([, sum]) => sum > 0);
    const shown = [...Object.entries(always), ...used];
    expect(figures(app)).toMatchObject({
      ...Object.fromEntries(shown.map(([label, value]) => [label, dollars(value)])),
      ...(traded !== 0 && { 'Trade differences': (traded > 0 ? '+' : '') + dollars(traded) }),
      'Cards sold': String(cardsSold),
      'Net cash': dollars(moved('cash')),
    });
  }

  const week = sumsOfExport(exported, days[0], SUNDAY);
  await app.tap(tab('Analytics'), choice('7 days'));
  expectSums(week);
  const lines = groups(app);
  const report = await sharedReport(app);
  expect(report.rows).toHaveLength(week.rows);
  expect(new Set(report.rows.map(row => row.Kind)).size).toBe(6);
  for (const [heading, cents] of Object.entries(week.cents)) {
    expect(report.cents(heading)).toBe(cents);
  }
  for (const method of methods) {
    const name = methodLabels[method];
    expect(report.cents(name)).toBe(week.moved(method));
    const line = lines.find(each => new RegExp(`^${name}: \\d+ sale`).test(each));
    if (week.takings(method) !== 0) expect(line).toContain(dollars(week.takings(method)));
  }

  await app.tap(tab('History'));
  for (const dayKey of days) {
    const { cents, sold } = sumsOfExport(exported, dayKey);
    const header = app.textOf(`day-${dayKey}`);
    expect(header !== undefined).toBe(Boolean(sold));
    if (!sold) continue;
    expect(header).toContain(dollars(cents.Revenue));
    expect(header).toContain(`Profit ${dollars(cents['Gross profit'])}`);
  }
  await app.tap('Calendar', 'All totals');
  for (const dayKey of [...days].reverse()) {
    expectSums(sumsOfExport(exported, dayKey));
    if (dayKey !== days[0]) await app.tap('Previous day with records');
  }
});

test('every cost that is added from the cash box is paid from it', async ({ launch }) => {
  const app = await launch();
  await app.tap(/^Cash box/, /^Daily costs, /);
  await fillAll(app, { Label: 'Lunch', Amount: '15' });
  await done(app);
  await app.tap(/^Daily costs, /, 'Add cost');
  await fillAll(app, { Label: 'Parking', Amount: '8' });
  await done(app);
  await app.tap('Back');
  expect(figures(app)['Costs paid from the box']).toBe('-$23.00');
});
