import { expect, test } from '../fixture';
import { figures, isChecked, said, textIn, toast, today, words } from '../sight';
import { addCard, choice, RECORD, tab } from '../steps';
import { button, card, day, done, expectNoSheet, fillAll, fillEntry, shopToday } from './steps';

/** Today's records, so many of each kind. */
function shopWith({ sales = 0, buyIns = 0, trades = 0, items = 0 }) {
  const shop = shopToday();
  for (let n = 1; n <= sales; n += 1) shop.sell(n * 100);
  for (let n = 1; n <= buyIns; n += 1) shop.buyIn(n * 100);
  for (let n = 1; n <= trades; n += 1) shop.trade(n * 100);
  for (let n = 1; n <= items; n += 1) shop.addItem({ name: `Card ${n}` });
  return shop.entries;
}

const free = counts => ({ subscribed: false, entries: shopWith(counts) });

const TOGGLE = { role: 'switch', name: 'Add cards to inventory' };

async function closePaywall(app, saying) {
  expect(app.names()).toContain('Subscribe');
  expect(words(app)).toContain(saying);
  await app.tap('Close');
  expect(app.names()).not.toContain('Subscribe');
}

test('every way to a new record meets the Paywall before any typing', async ({ launch }) => {
  const app = await launch(free({ sales: 3, buyIns: 3, trades: 3, items: 5 }));
  await app.tap('Complete Sale');
  expect([figures(app).Orders, app.names('Total price')]).toEqual(['3 of 3', []]);
  await closePaywall(app, 'The free plan holds 3 orders');
  expect(today(app).revenue).toBe('$6.00');
  const monday = day('January 4, 2027');
  for (const [saying, ...taps] of [
    ['3 buy-ins', 'Buy-in'],
    ['3 trade-ins', 'Trade-in'],
    ['5 inventory cards', tab('Inventory'), 'Add card'],
    ['3 orders', card('Card 1'), button('Sell')],
    ['5 inventory cards', 'Back', tab('History'), 'Buy-ins', RECORD, 'Add cards to inventory'],
    ['3 orders', 'Back', 'Calendar', 'Add to this day', 'Sale'],
    ['3 buy-ins', 'Add to this day', 'Buy-in'],
    ['3 trade-ins', 'Add to this day', 'Trade-in'],
    ['3 orders', monday, 'Add to this day', 'Sale'],
  ]) {
    await app.tap(...taps);
    await closePaywall(app, `holds ${saying}`);
  }
});

test('the fifth card saves, and the sixth does not start', async ({ launch }) => {
  const app = await launch(free({ items: 4 }));
  await addCard(app, 'Pikachu', '1', '2', '20');
  expectNoSheet(app);
  await app.tap('Add card');
  await closePaywall(app, 'holds 5 inventory cards');
});

test('switching a deal to a full kind keeps what was typed, and subscribing carries it on', async ({
  launch,
}) => {
  const app = await launch(free({ trades: 3 }));
  await app.tap('Buy-in', '1', '2', choice('Trade-in'));
  await closePaywall(app, 'holds 3 trade-ins');
  await done(app);
  expect(textIn(app, /^Buy-in, /)).toContain('$12.00');

  await app.tap('Buy-in', choice('Trade-in'), 'Subscribe');
  expect(isChecked(app, choice('Trade-in'))).toBe(true);
  await fillEntry(app, { direction: 'I paid them', amount: '12' });
  await done(app);
  expect(toast(app)).toContain('Trade-in saved: I paid them $12.00');
});

test('a buy-in can be saved without its cards when inventory has no room', async ({ launch }) => {
  const app = await launch(free({ items: 5 }));
  await app.tap('Buy-in');
  await fillEntry(app, { amount: '30', names: ['Mew'] });
  await app.tap(TOGGLE, 'Done');
  await closePaywall(app, 'holds 5 inventory cards');
  expect(app.valueOf('Card name 1')).toBe('Mew');
  await app.tap(TOGGLE);
  await done(app);
  expect(said(app, RECORD)).toMatch(/^Buy-in.*Mew/);
});

test('a limit met midway in a buy-in’s card list keeps the list', async ({ launch }) => {
  const app = await launch(free({ items: 4 }));
  await app.tap('Buy-in');
  await fillEntry(app, { amount: '30', count: '2', names: ['Mew', 'Eevee'] });
  await app.tap(TOGGLE);
  await fillAll(app, { 'Value 1': '40', 'Value 2': '20' });
  expect(words(app)).toContain('room in inventory for 1 more row');
  await app.tap('Done');
  expect(figures(app)['Inventory cards']).toBe('4 of 5');
  await closePaywall(app, 'holds 5 inventory cards');
  expect(app.valueOf('Value 1')).toBe('40');

  await app.tap('Done', 'Subscribe');
  expect(toast(app)).toContain('Buy-in saved: $30.00');
  await app.tap(tab('Inventory'));
  expect(app.names(/^(Card \d|Mew|Eevee), /)).toHaveLength(6);
});

test('after a lapse, records stay in sight and editable, and only new ones stop', async ({
  launch,
}) => {
  // The expiry is noticed at launch.
  const app = await launch({ ...free({ sales: 5, items: 7 }), settings: { premiumActive: true } });
  await app.tap(tab('More'));
  expect(textIn(app, /^Premium, /)).toContain('Free');
  await app.tap(/^Premium, /);
  expect(figures(app).Orders).toBe('5 of 3');
  expect(words(app)).toContain('delete 3 inventory cards');
  await closePaywall(app, 'Sell without limits');

  await app.tap(tab('Inventory'));
  expect(app.names(/^Card \d, /)).toHaveLength(7);
  await app.tap(tab('History'));
  expect(app.names(RECORD)).toHaveLength(5);
  await app.tap(/^Sale, .*\$5\.00/, 'Edit', '5', '0', 'Done', 'Back', tab('Sell'));
  expect(today(app).revenue).toBe('$60.00');
  await app.tap('Complete Sale');
  await closePaywall(app, 'To add another, delete 3 orders');
});

test('an expiry is noticed on a return to the app, and subscribing saves the open sale', async ({
  launch,
}) => {
  const app = await launch({ entries: shopWith({ sales: 3 }) });
  await app.tap('Complete Sale', '4', '0');
  app.device.subscribed = false;
  await app.comeBack();
  await app.tap('Done', 'Subscribe');
  expect(today(app).revenue).toBe('$46.00');
});
