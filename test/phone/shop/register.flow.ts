import { link } from '../../shop';
import { expect, test } from '../fixture';
import { alerts, figures, groups, said, textIn, toast, today, words } from '../sight';
import { choice, linkCard, option, RECORD, ringSale, tab } from '../steps';
import { box, card, done, fillAll, fillEntry, ring, sellCard, shopToday, TODAY } from './steps';

// What a hurried thumb does by accident must not end in a wrong record.

function withGengar(launch, left = 1) {
  const shop = shopToday();
  shop.addItem({ name: 'Gengar', buyCents: 3200, sellCents: 4000, left });
  return launch({ entries: shop.entries });
}

test('an empty or out-of-range value gets a message, and a typed 0 saves', async ({ launch }) => {
  const app = await launch();
  await app.tap('Complete Sale', 'Done');
  expect(alerts(app)).toEqual(['Enter an amount']);
  await fillEntry(app, { amount: '1000000', count: '10000' });
  expect(alerts(app)).toEqual(['The most is $999,999.99']);
  await fillEntry(app, { amount: '1' });
  expect(alerts(app)).toEqual([expect.stringContaining('1 to 9,999')]);
  await fillEntry(app, { amount: '0', count: '2' });
  expect(alerts(app)).toEqual([]);
  await done(app);
  expect(said(app, RECORD)).toMatch(/2 cards, .*, \$0\.00/);
});

test('names raise the count until it is set, and text left in the field counts', async ({
  launch,
}) => {
  const app = await launch();
  await app.tap('Complete Sale');
  await fillEntry(app, { amount: '9', names: ['Borrowing 100,000 Arrows', 'Mew'] });
  expect(app.valueOf('Card count')).toBe('2');
  await app.fill('Card names', '  <b>N</b> ');
  await done(app);
  expect(said(app, RECORD)).toMatch(/Borrowing 100,000 Arrows · Mew \+1 more, .*3 cards/);
  await ring(app, 'Complete Sale', { amount: '1', count: '7', names: ['Mew'] });
  expect(today(app).cards).toBe('10');
  await app.tap(/^Sale, Borrowing/);
  expect(words(app)).toContain('<b>N</b>');
});

test('Undo takes a sale back, is offered for five seconds, and blocks no sale', async ({
  launch,
}) => {
  const app = await launch();
  await ringSale(app, '45');
  await ringSale(app, '5');
  await app.tap('Undo');
  expect(today(app).revenue).toBe('$45.00');
  await app.launch();
  expect(today(app).revenue).toBe('$45.00');

  await ringSale(app, '1');
  await app.wait(4000);
  expect(app.names()).toContain('Undo');
  await app.wait(1000);
  expect(app.names()).not.toContain('Undo');
  expect(today(app).revenue).toBe('$46.00');
});

test('a card typed into Cards given must be linked or cleared', async ({ launch }) => {
  const app = await withGengar(launch);
  await app.tap('Trade-in', '3', '0');
  await app.fill('Cards given', 'Gengar');
  await app.tap('Done');
  expect(alerts(app)).toEqual([expect.stringContaining('Tap the card to link it')]);
  await app.tap(option(/^Gengar/));
  expect(app.textOf('form-figure')).toBe('$2.00');
  await done(app);
});

test('a typed name that is in stock offers to link, and is then named once', async ({ launch }) => {
  const app = await withGengar(launch);
  await ring(app, 'Complete Sale', { amount: '35', names: ['gengar'] });
  await app.tap(RECORD, 'Edit', 'Link gengar');
  expect(words(app)).toContain('Gengar, $5 off');
  await done(app);
  await app.tap('Back');
  expect(said(app, RECORD)).toMatch(/^Sale, Gengar, /);
  expect(today(app).profit).toBe('$3.00');
});

test('the count rises with the cards, and cannot be saved below them', async ({ launch }) => {
  const app = await withGengar(launch, 3);
  await ringSale(app, '80');
  await app.tap(RECORD, 'Edit');
  await linkCard(app, 'gen');
  await app.tap('One Gengar more');
  await fillEntry(app, { names: ['Mew', 'Eevee'] });
  expect(app.valueOf('Card count')).toBe('4');
  await fillEntry(app, { count: '6' });
  expect(words(app)).toContain('2 × Gengar + Mew + 3 more');
  await fillEntry(app, { count: '2' });
  await app.tap('Done');
  expect(alerts(app)).toEqual(['4 cards are listed']);
});

test('a field that a buy-in does not show cannot block it', async ({ launch }) => {
  const app = await launch();
  await app.tap('Trade-in', '3', '0');
  await fillAll(app, { 'Other cost': 'abc', 'Cards given': 'abc' });
  await app.tap(choice('Buy-in'));
  await done(app);
  expect(toast(app)).toBe('Buy-in saved: $30.00, Cash');
});

test('the keypad goes on to an empty price, and an even trade back to its payer', async ({
  launch,
}) => {
  const app = await launch();
  await app.tap('Trade-in', box('Card count'), '3');
  await app.tap(...['I paid them', 'Even', 'Venmo'].map(choice), '5');
  expect(app.valueOf('Card count')).toBe('3');
  await done(app);
  expect(toast(app)).toBe('Trade-in saved: I paid them $5.00, Venmo');
});

test('a restored sale says so, keeps its active field, and a key starts the value again', async ({
  launch,
}) => {
  const app = await launch();
  await app.tap('Complete Sale', '4', '5');
  await app.launch();
  expect(words(app)).toContain('This sale was left unsaved');
  await app.tap('5', '0');
  expect(app.valueOf('Total price')).toBe('50');

  await app.tap(box('Card count'));
  await app.launch();
  await app.tap('3');
  expect([app.valueOf('Card count'), app.valueOf('Total price')]).toEqual(['3', '50']);
});

test('a partly linked sale is marked until Other cost is entered', async ({ launch }) => {
  const app = await withGengar(launch);
  const profit = () => groups(app).find(name => name.startsWith('Profit: '));
  await app.tap('Complete Sale');
  await fillEntry(app, { amount: '82', count: '3' });
  await app.tap('Browse stock', card('Gengar'));
  expect(words(app)).toContain('cost partly unknown');
  await done(app);
  expect(words(app)).toContain('Includes $82.00 of sales with cost unknown');
  await app.tap(RECORD);
  expect(profit()).toMatch(/^Profit: \$50\.00\. Cost partly unknown/);
  await app.tap('Edit');
  await app.fill('Other cost', '30');
  await done(app);
  expect(figures(app)['Cost of 1 × Gengar']).toBe('-$32.00');
  expect(profit()).toBe('Profit: $20.00');
});

test('Undo returns a linked card, and profit can be hidden from customers', async ({ launch }) => {
  const app = await withGengar(launch);
  await sellCard(app, 'gen');
  await app.tap('Undo', /^Hide Profit/, 'Complete Sale');
  await linkCard(app, 'gen');
  expect(app.textOf('form-figure')).toBe('••••');
  await done(app);
  await app.launch();
  expect(today(app).revenue).toBe('$40.00');
  expect(app.text()).not.toContain('$8.00');
});

test('hidden profit shows on no screen that a customer may see, nor does the cost', async ({
  launch,
}) => {
  const shop = shopToday();
  const gengar = shop.addItem({ name: 'Gengar', buyCents: 3137, sellCents: 4500, left: 2 });
  shop.sell(4500, { links: [link(gengar)] });
  const app = await launch({ entries: shop.entries });
  for (const [landmark, ...taps] of [
    ['Today’s revenue', 'Hide Profit $13.63'],
    ['Profit ••••', 'Complete Sale', '4', '5', /^Gengar/],
    ['Gengar', 'Close', 'Discard', tab('Inventory')],
    ['Edit', card('Gengar')],
    ['1 sale', 'Back', tab('History')],
    ['Payment method', RECORD],
    ['Gengar', 'Refund'],
    ['Revenue', 'Close', 'Back', 'Calendar'],
  ]) {
    await app.tap(...taps);
    expect(words(app)).toContain(landmark);
    expect(app.text()).not.toMatch(/13\.63|31\.37|62\.74|27\.26/);
  }
  await app.tap('Back', 'Show profit');
  expect(textIn(app, RECORD)).toContain('Profit $13.63');
});

test('search ignores case, accents and apostrophes, in orders and deals', async ({ launch }) => {
  const shop = shopToday();
  shop.sell(100, { cardNames: ['Flabébé'] });
  shop.sell(200, { cardNames: ['Farfetch’d'], method: 'paypal' });
  shop.buyIn(800, { notes: 'josé’s binder' });
  const app = await launch({ entries: shop.entries });
  await ring(app, 'Complete Sale', { amount: '4', notes: 'For JOSÉ' });
  await app.tap(tab('History'));
  expect(app.textOf(`day-${TODAY}`)).toContain('$7.003 sales · 3 cards');
  for (const [query, amount] of [
    [' FLABEBE ', '$1.00'],
    ["fetch'd", '$2.00'],
    ['jose', '$4.00'],
    ['payp', '$2.00'],
    ['paypal far fetch', '$2.00'],
  ]) {
    await app.fill('Search', query);
    expect(textIn(app, RECORD)).toContain(amount);
  }
  await app.tap(choice('Buy-ins'));
  expect(words(app)).toContain('Nothing here matches');
  await app.fill('Search', "jose's");
  expect(textIn(app, RECORD)).toContain('$8.00');
});
