import { consign, nameShow } from '../../charges';
import { Shop } from '../../shop';
import { expect, test } from '../fixture';
import { alerts, figures, textIn, textsIn, words } from '../sight';
import { choice, linkCard, RECORD, tab } from '../steps';
import {
  at,
  card,
  dollars,
  done,
  expectNoSheet,
  exportFrom,
  fillAll,
  fillEntry,
  launchAt,
  ring,
  sharedReport,
} from './steps';

// What comes off profit, through the screens. The rules have their own tests.

const SATURDAY = '2027-01-09';
const startedAt = at(`${SATURDAY}T12:00`);
const CARD_FEE = { 'Card percentage': '2.6', 'Card fixed fee': '0.15' };

async function setRates(app, typed, ...taps) {
  await app.tap(tab('More'), 'Tax and fees');
  await fillAll(app, typed);
  await app.tap(...taps);
  expectNoSheet(app);
  await app.tap(tab('Sell'));
}

async function sell(app, name, amount, method = 'Cash') {
  await app.tap('Complete Sale');
  await linkCard(app, name);
  await fillEntry(app, { amount });
  if (method === 'Card') await app.tap('More ways to pay');
  await app.tap(choice(method));
  await done(app);
}

const refund = (app, name) =>
  app.tap(tab('History'), new RegExp(`^Sale, ${name}`), 'Refund', 'Done', 'Back', tab('Sell'));

// Tax at 8.25%: 45.73 + 13.72 + 11.43, as the $45 came back. Fees: 4.83 + 2.06 + 4.05.
// The friend gets 80% of 166.28. Take-home: 930 − 403.02 + 40 − 250 − 70.88 − 10.94.
test('cases 70 to 73: a weekend takes home $235.16, on screen and in the report', async ({
  launch,
}) => {
  const shop = new Shop().on('2027-01-02');
  const costs = { Charizard: 18_000, Pikachu: 2000, Umbreon: 9000, Rayquaza: 25_000 };
  for (const [name, buyCents] of Object.entries(costs)) shop.addItem({ name, buyCents });
  nameShow(shop, { name: 'Winter Expo', from: SATURDAY, to: '2027-01-10' });
  const app = await launch({ startedAt, entries: shop.entries });
  await app.tap(tab('Inventory'), 'Add card', 'It is someone else’s');
  await fillAll(app, { Name: 'Lugia', 'Sell price': '200', Owner: 'Friend' });
  await app.tap('Done');
  expect(alerts(app)).toEqual(['Enter the part that the owner gets']);
  await app.fill('Owner’s percentage', '80');
  await done(app);
  await app.tap(tab('Analytics'), choice('Winter Expo'), 'Add cost');
  await fillAll(app, { Label: 'Table', Amount: '250' });
  await app.tap(/^Paid on, /, 'January 2, 2027');
  await done(app);

  await app.tap(tab('Sell'));
  await sell(app, 'Charizard', '600');
  await sell(app, 'Lugia', '180', 'Card');
  await sell(app, 'Pikachu', '45', 'PayPal');

  await launchAt(app, '2027-01-10T12:00');
  await sell(app, 'Umbreon', '150', 'Card');
  await refund(app, 'Pikachu');
  await app.tap('Trade-in');
  await linkCard(app, 'Rayquaza', 'Cards given');
  await fillEntry(app, { direction: 'They paid me', amount: '290' });
  await done(app);
  const paypal = { 'PayPal percentage': '3.49', 'PayPal fixed fee': '.49' };
  await setRates(
    app,
    { 'Sales tax': '8.25', ...CARD_FEE, ...paypal },
    /^From, /,
    'January 9, 2027',
    'Done',
    'Change',
  );

  await app.tap(tab('More'), 'Owed', /^Friend, .*\$133\.02, Owed/, 'Record a payout');
  await done(app);
  expect(app.textOf('owed-balance')).toBe('$0.00');
  const statement = await sharedReport(app, 'Share statement');
  expect(statement.rows.map(row => row.Balance)).toEqual(['133.02', '0.00']);

  await app.launch();
  await app.tap('Cash box');
  await app.fill('Float', '800');
  await app.tap('Take out');
  await fillAll(app, { Amount: '400', Note: 'Bank' });
  await done(app);
  expect(figures(app).Expected).toBe('$556.98');

  await app.tap('Back', tab('Analytics'));
  expect(figures(app)['Daily costs']).toBe('$0.00');
  await app.tap(choice('Winter Expo'));
  const report = await sharedReport(app);
  for (const [name, cents] of Object.entries({
    'Net profit': 23_516,
    Revenue: 93_000,
    'Daily costs': 25_000,
    'Sales tax': 7088,
    'Taxable sales': 85_912,
    'Payment fees': 1094,
  })) {
    expect([figures(app)[name], report.cents(name)], name).toEqual([dollars(cents), cents]);
  }
  await app.tap(/^Payment fees, /);
  expect(textsIn(app, /, Sale · /)).toEqual(
    ['$4.05', '$2.06', '$4.83'].map(fee => expect.stringContaining(fee)),
  );
});

test('saved rates go back to cover an earlier sale, once the seller has seen what moves', async ({
  launch,
}) => {
  const shop = new Shop().on('2027-01-08');
  shop.sell(10_800, { method: 'paypal' });
  const app = await launch({ startedAt, entries: shop.entries });
  await setRates(app, { 'Sales tax': '8', 'PayPal percentage': '3' }, 'Done');
  await app.tap(tab('More'), /^Tax and fees/, /^From, /, 'January 8, 2027', 'Done');
  expect(words(app)).toContain('Past profit falls by $11.24.');
  await app.tap('Change', tab('Analytics'), choice('7 days'));
  expect(figures(app)).toMatchObject({ 'Sales tax': '$8.00', 'Net profit': '$96.76' });
});

test('cases 67 to 69: tax is added with no extra tap, and a refund returns it but not the fee', async ({
  launch,
}) => {
  const shop = new Shop().on('2027-01-02');
  shop.addItem({ buyCents: 7000, sellCents: 10_000 });
  const app = await launch({ startedAt, entries: shop.entries });
  await setRates(app, { 'Sales tax': '8', ...CARD_FEE }, choice('Added at the register'), 'Done');
  await app.tap('Complete Sale', ...'100', /^Charizard, /, 'More ways to pay', choice('Card'));
  expect(app.textOf('amount-due')).toBe('$108.00');
  await done(app);
  await app.tap(RECORD);
  expect(words(app)).not.toContain('Total price');
  expect(figures(app)).toMatchObject({
    'Total with tax': '$108.00',
    Profit: '$38.00',
    'Sales tax': '-$8.00',
    'Net profit': '$27.04',
  });
  await app.tap('Edit');
  expect(app.valueOf('Total price')).toBe('100');
  await app.tap('Close');

  await launchAt(app, '2027-01-10T12:00');
  await refund(app, 'Charizard');
  await app.tap('Complete Sale', ...'230', choice('No tax'), 'More ways to pay', choice('Split'));
  for (const name of ['Card', 'Venmo']) await app.tap({ role: 'checkbox', name });
  await app.fill('Cash', '115');
  await app.tap('Use this split');
  await done(app);
  await app.tap(tab('Analytics'), choice('7 days'));
  expect(figures(app)).toMatchObject({ 'Payment fees': '$6.10', 'Net profit': '$223.90' });
  expect(words(app)).not.toContain('Sales tax');
});

test('cases 76 and 77: a friend is owed for a card linked later, and for a lost one at its price then', async ({
  launch,
}) => {
  const shop = new Shop().on('2027-01-02');
  consign(shop, { left: 3 });
  shop.addItem({ name: 'Pichu', sellCents: 1000 });
  const app = await launch({ startedAt, entries: shop.entries });
  await setRates(app, { 'Sales tax': '8' }, 'Done');
  await ring(app, 'Complete Sale', { amount: '226.80', count: '2' });
  await app.tap(RECORD, 'Edit');
  for (const name of ['Lugia', 'Pichu']) await linkCard(app, name);
  await done(app);
  expect(figures(app)['Cost of 1 × Lugia']).toBe('-$160.00');
  await app.tap(card('Lugia'));

  for (const [name, text, ...answers] of [
    ['Quantity', '1', 'Lost or damaged'],
    ['Sell price', '220'],
    ['Owner’s percentage', '50', 'Leave past sales'],
  ]) {
    await app.tap('Edit');
    await app.fill(name, text);
    await done(app, ...answers);
  }
  expect(figures(app)['Potential profit']).toBe('$110.00');
  await app.launch();
  await app.tap(tab('More'), 'Owed');
  expect(textIn(app, /^Friend, /)).toContain('$320.00');
});

test('a show says how much tax moves with its days, and shows compare by net profit', async ({
  launch,
}) => {
  const shop = new Shop().on('2027-01-03');
  shop.sell(11_000, { otherCostCents: 0 });
  nameShow(shop, { name: 'New Year', from: '2027-01-02', to: '2027-01-03', taxRate: 10 });
  nameShow(shop, { name: 'Spring', from: '2027-04-03', to: '2027-04-04' });
  const app = await launch({ startedAt, entries: shop.entries });
  await app.tap(tab('Analytics'), 'Shows', /^Spring, /, 'Add cost');
  await fillAll(app, { Label: 'Table', Amount: '300' });
  await done(app);
  await app.tap('Back', choice('By net profit'));
  expect(app.pointOn(/ -\$300\.00, /).y).toBeGreaterThan(app.pointOn(/ \$100\.00, /).y);

  await app.tap(/^New Year, /, 'Edit', /^To, /, 'January 2, 2027', 'Done');
  expect(words(app)).toContain('Sales tax falls by $10.00');
});

test('a shop that uses none of this sees one row in More, and exports format 1', async ({
  launch,
}) => {
  const unused = /tax|fee|owe|consign/i;
  const app = await launch();
  await app.tap('Complete Sale');
  expect(words(app)).not.toMatch(unused);
  await app.tap('4', '5', choice('PayPal'), 'Done', tab('Analytics'));
  expect(words(app)).not.toMatch(unused);
  await setRates(app, {}, 'Done');
  await app.tap(tab('More'));
  expect(textsIn(app, unused)).toEqual(['Tax and fees']);
  expect(JSON.parse(await exportFrom(app)).format).toBe(1);
});

test('a held sale’s chip and its sheet both follow a new rate', async ({ launch }) => {
  const app = await launch();
  await setRates(app, { 'Sales tax': '8' }, choice('Added at the register'), 'Done');
  await app.tap('Complete Sale', ...'100', 'Hold');
  expect(app.names(/^Held sale/)).toEqual([expect.stringContaining('$108.00')]);
  await setRates(app, { 'Sales tax': '10' }, 'Done');
  await app.tap(/^Held sale \$110\.00/);
  expect(app.textOf('amount-due')).toBe('$110.00');
});
