import { stamp } from '../../../src/shared/ledger/model/stamps';
import { Shop } from '../../shop';
import { threeDayShow } from '../../threeDayShow';
import { viewsInFront } from '../controls';
import { expect, test } from '../fixture';
import { isText, textOf, within } from '../native/view';
import {
  alerts,
  figures,
  inFullView,
  isChecked,
  only,
  said,
  textIn,
  textsIn,
  today,
  words,
} from '../sight';
import { choice, RECORD, swipeDelete, tab } from '../steps';
import {
  addPhotos,
  at,
  card,
  day,
  done,
  fillAll,
  fillEntry,
  ring,
  shopToday,
  tall,
  THUMBNAIL,
  TODAY,
} from './steps';

async function openCalendar(launch, scene = {}) {
  const app = await launch(scene);
  await app.tap(tab('History'), 'Calendar');
  return app;
}

const SATURDAY = day('January 2, 2027');

const marks = (app, date) =>
  within(only(app, date))
    .map(({ props }) => String(props.testID))
    .filter(id => id.startsWith('mark-'));

test('a show day lists its records in time order, and its totals equal History’s', async ({
  launch,
}) => {
  const app = await openCalendar(launch, { entries: threeDayShow(), screen: tall(1400) });
  expect(said(app, day('January 6, 2027'))).toMatch(/, no records, today$/);
  expect(only(app, day('January 6, 2027')).props.accessibilityState.selected).toBe(true);
  expect(said(app, SATURDAY)).toMatch(
    /, 3 sales, 1 buy-in, 1 trade-in, 1 daily cost, revenue \$545.00$/,
  );
  expect(marks(app, SATURDAY)).toHaveLength(4);
  expect(marks(app, day('January 3, 2027'))).toHaveLength(1);

  await app.tap(SATURDAY, 'All totals');
  expect(figures(app)).toMatchObject({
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
  });
  expect(app.names()).toContain('Includes $245.00 of sales with cost unknown');

  await app.tap('Hide totals', 'Filter', choice('Buy-ins'));
  expect(textIn(app, RECORD)).toMatch(/40 cards.*11:30.AM · Cash.*-\$140.00/);
  await app.tap(choice('All'));
  expect(textsIn(app, RECORD)).toEqual(
    ['9:05', '11:30', '1:00', '2:00', '4:45'].map(time => expect.stringContaining(time)),
  );
  expect(textIn(app, /^Sale, Charizard/)).toContain('Profit $180.00');

  await app.tap('Back');
  const totals = () => app.textOf('day-2027-01-02');
  expect(totals()).toMatch(/\$545.00.*3 sales · 7 cards · Profit \$425.00.*\$245.00/);
  await app.tap(choice('Buy-ins'));
  expect(totals()).toContain('Paid $140.00');
  await app.tap(choice('Trade-ins'));
  expect(totals()).toContain('+$30.00');
});

test('each day of a show has the photos of its own sale, buy-in or trade-in', async ({
  launch,
}) => {
  const app = await openCalendar(launch, { entries: threeDayShow(), screen: tall(1400) });
  const days = [
    ['January 1, 2027', 'Sale', 2],
    ['January 2, 2027', 'Trade-in', 1],
    ['January 3, 2027', 'Buy-in', 3],
  ] as const;
  const firsts = {};
  for (const [date, kind, count] of days) {
    await app.tap(day(date), 'Add to this day', kind);
    await fillEntry(app, { amount: '9', ...(kind === 'Trade-in' && { direction: 'I paid them' }) });
    [firsts[kind]] = await addPhotos(app, ...Array(count).fill(kind));
    expect(app.names(THUMBNAIL)).toHaveLength(count);
    await done(app);
    await app.tap(...app.names(/show the whole month$/));
  }
  for (const [date, kind, count] of days) {
    await app.tap(...app.names(/show the whole month$/), day(date));
    expect(app.names(new RegExp(`^${kind}, .*, ${count} photos?$`))).toHaveLength(1);
    expect(app.pictures()).toEqual([firsts[kind]]);
  }
});

test('$500 of cash sales, a $140 buy-in and $30 from a trade leave $390 of net cash', async ({
  launch,
}) => {
  const app = await launch();
  await ring(app, 'Complete Sale', { amount: '500' });
  await ring(app, 'Buy-in', { amount: '140' });
  await ring(app, 'Trade-in', { direction: 'They paid me', amount: '30' });
  await app.tap(tab('History'), 'Calendar');
  expect(figures(app)['Net cash']).toBe('$390.00');
});

test('a forgotten sale goes on its past day, and stays there when edited', async ({ launch }) => {
  const app = await openCalendar(launch);
  const monday = day('January 4, 2027');
  await app.tap(monday);
  expect(words(app)).toContain('No records on this day');
  await app.tap('Add to this day', 'Sale');
  expect(words(app)).toContain('January 4, 2027');
  await fillEntry(app, { amount: '45' });
  await done(app);
  expect(said(app, monday)).toMatch(/1 sale, revenue \$45.00$/);

  await app.tap(/^Sale, .*Added later/);
  expect(words(app)).toContain('Added later, on Jan 6, 2027');
  await app.tap('Edit');
  await fillEntry(app, { amount: '50' });
  await done(app);
  await app.tap('Back');
  expect(figures(app).Revenue).toBe('$50.00');

  await app.launch();
  expect(today(app).revenue).toBe('$0.00');
  await app.tap(tab('History'), 'Calendar');
  expect(said(app, monday)).toMatch(/1 sale, revenue \$50.00$/);
  await app.tap(day('January 7, 2027'));
  expect(words(app)).toContain('This day is still to come');
  expect(app.names('Add to this day')).toEqual([]);
});

test('the kind filter hides no new record, and stays behind with its day', async ({ launch }) => {
  const app = await openCalendar(launch, { entries: threeDayShow() });
  await app.tap(SATURDAY, 'Filter', choice('Buy-ins'), 'Add to this day');
  expect(app.names()).toEqual(['Close', 'Sale', 'Buy-in', 'Trade-in', 'Daily cost']);
  await app.tap('Sale', '7');
  await done(app);
  expect(isChecked(app, choice('All'))).toBe(true);
  expect(app.names(/^Sale, .*Added later/)).toHaveLength(1);

  await app.tap(choice('Buy-ins'), day('January 1, 2027'));
  expect(textIn(app, RECORD)).toContain('Eevee');
  await app.tap(SATURDAY);
  expect(app.names(RECORD)).toHaveLength(6);
});

test('a record added to a day stays on it after midnight, and a later card is pointed out', async ({
  launch,
}) => {
  const shop = shopToday();
  shop.addItem();
  const app = await openCalendar(launch, {
    entries: shop.entries,
    startedAt: at(`${TODAY}T23:50`),
  });
  await app.tap(day('January 5, 2027'), 'Add to this day', 'Sale', '2', '5', card('Charizard'));
  expect(alerts(app).at(-1)).toContain('acquired after this day, on Jan 6');
  await app.tap('Close', 'Discard', day('January 6, 2027'), 'Add to this day', 'Sale', '2', '5');
  await app.wait(15 * 60_000);
  expect(words(app)).toContain('Adding to January 6, 2027');
  await done(app);
  expect(said(app, day('January 6, 2027'))).toMatch(/1 sale, revenue \$25.00$/);
  expect(said(app, day('January 7, 2027'))).toMatch(/no records, today$/);
  expect(inFullView(app, only(app, RECORD))).toBe(true);
});

test('hidden profit stays hidden on a day and on its sale', async ({ launch }) => {
  const settings = { profitHidden: true };
  const app = await openCalendar(launch, { entries: threeDayShow(), settings, screen: tall(1400) });
  await app.tap(SATURDAY, 'All totals');
  expect(figures(app)['Cash in']).toBe('$530.00');
  expect(app.text()).not.toMatch(/\$(425|350|180|120)/);
  await app.tap(/^Sale, Charizard/);
  expect(app.names()).toContain('Refund');
  expect(app.text()).not.toMatch(/\$(180|120)/);
  await app.tap('Show profit');
  expect(figures(app).Profit).toBe('$180.00');
});

test('a swipe deletes a record, and the grid and totals follow', async ({ launch }) => {
  const app = await openCalendar(launch, { entries: threeDayShow() });
  await app.tap(SATURDAY);
  await swipeDelete(app, /^Buy-in, /);
  expect(figures(app)['Net cash']).toBe('$530.00');
  expect(marks(app, SATURDAY)).not.toContain('mark-buyin');
  expect(said(app, SATURDAY)).toContain('3 sales, 1 trade-in');
});

test('costs, losses, cash moves and payouts mark their day, and are listed in it', async ({
  launch,
}) => {
  const shop = new Shop().on('2027-01-04');
  shop.removeItem(shop.addItem({ name: 'Lugia', buyCents: 6000 }), true);
  const dated = () => ({ ...stamp(shop.newId(), undefined, shop.moment), dayKey: shop.today });
  shop.apply([['cashMoves', { ...dated(), kind: 'takenOut', amountCents: 40_000, note: 'Bank' }]]);
  shop.apply([['payouts', { ...dated(), owner: 'Sam', amountCents: 14_400, method: 'cash' }]]);
  const itemId = shop.addItem({ name: 'Mew' }).id;
  const grading = { itemId, units: 1, label: 'Grading', fromBox: true };
  shop.apply([['stockChanges', { ...dated(), ...grading, kind: 'cost', amountCents: 2500 }]]);
  const app = await openCalendar(launch, { entries: shop.entries });

  const sunday = day('January 3, 2027');
  await app.tap(sunday, 'Add to this day', 'Daily cost');
  expect(words(app)).toContain('Jan 3, 2027');
  await fillAll(app, { Label: 'Table', Amount: '75' });
  await done(app);
  expect(said(app, sunday)).toMatch(/, 1 daily cost$/);
  expect(marks(app, sunday)).toEqual(['mark-other']);
  expect(app.names()).toContain('Table, -$75.00, Daily cost');
  await app.tap('All totals', 'Daily costs');
  expect(app.names()).toContain('Date, Jan 3, 2027');

  await app.tap('Back', 'Next day with records');
  expect(said(app, day('January 4, 2027'))).toMatch(
    /, 1 cash move, 1 loss, 1 payout, 1 stock payment$/,
  );
  expect(figures(app)).toMatchObject({
    'Cash out': '$144.00',
    'Taken out': '$400.00',
    'Stock paid from the box': '$25.00',
    'Net cash': '-$569.00',
  });
  await app.tap('Hide totals');
  expect(textsIn(app, /, (Loss|Taken out|Payout|Stock payment)$/)).toEqual(
    [
      /^Lugia.*-\$60.00Loss$/,
      /^Bank.*-\$400.00Taken out$/,
      /^Sam.*-\$144.00Payout$/,
      /^MewGrading-\$25.00Stock payment$/,
    ].map(row => expect.stringMatching(row)),
  );
  await swipeDelete(app, /^Bank, /);
  expect(figures(app)['Net cash']).toBe('-$169.00');
});

test('a past deal names its day while its cards are priced, and when more are added', async ({
  launch,
}) => {
  const app = await openCalendar(launch, { entries: threeDayShow() });
  const note = () =>
    viewsInFront(app.process).find(
      view => isText(view) && textOf(view).includes('Adding to January 3, 2027'),
    );
  await app.tap(day('January 3, 2027'), 'Add to this day', 'Buy-in', 'Price the cards');
  expect(inFullView(app, note())).toBe(true);
  await app.tap('Close', RECORD, 'Add cards to inventory');
  expect(inFullView(app, note())).toBe(true);
});
