import { expect, test } from '../fixture';
import { alerts, figures, groups, isChecked, said, textIn, toast, today, words } from '../sight';
import { choice, keyIn, linkCard, RECORD, tab } from '../steps';
import {
  box,
  card,
  done,
  expectCosts,
  fillAll,
  fillEntry,
  LOT,
  priceCards,
  sellCard,
  shopToday,
  tapIn,
  typeRows,
} from './steps';

const TOGGLE = { role: 'switch', name: 'Add cards to inventory' };

/** The button at the end of a row, whose name holds its condition, copies and cost. */
const details = row => new RegExp(`^Details of card ${row}, `);

async function fixCost(app, row, cost) {
  await app.tap(details(row));
  await app.fill('Fixed cost', cost);
  await app.tap('Back to the list');
}

test('cards that are counted but not priced are worth one amount together', async ({ launch }) => {
  const app = await launch();
  await app.tap('Buy-in');
  await fillEntry(app, { amount: '50', count: '20' });
  await app.tap('Price the cards');
  await typeRows(app, [
    ['Abra', '10'],
    ['Onix', '22'],
  ]);
  expect(words(app)).toContain('18 cards with no row, worth one amount together');
  expect(alerts(app)).toEqual([expect.stringContaining('every copy takes an equal share')]);
  await app.fill('The rest, together', '18');
  expect(alerts(app)).toEqual([]);
  await done(app);
  await app.tap(RECORD);
  expect(figures(app)['Cards in']).toBe('20');
  expectCosts(app, { Abra: '10.00', Onix: '22.00' });
});

test('priced cards make the offer, one Done stores it all, and Undo takes it all back', async ({
  launch,
}) => {
  const app = await launch();
  // A Done with no amount still leaves the way to the cards.
  await app.tap('Buy-in', 'Done');
  expect(alerts(app)).toEqual(['Enter an amount']);
  await app.tap('Price the cards');
  await typeRows(app, LOT);
  expect(app.textOf('reading')).toBe('Their cards are worth $200. Tap a rate');
  await app.fill('Amount paid', '125');
  expect(words(app)).toContain('62.5% of their $200');
  await app.tap('70%');
  expect(app.valueOf('Amount paid')).toBe('140');
  expect(textIn(app, details(2))).toContain('$42.00');
  await done(app);
  expect(textIn(app, RECORD)).toContain('$140.00');
  await app.tap('Undo');
  expect(app.names(RECORD)).toEqual([]);
  await app.tap(tab('Inventory'));
  expect(words(app)).toContain('No cards yet');

  await app.tap(tab('Sell'));
  await priceCards(app, 'Buy-in', LOT);
  await app.tap('70%', 'Fold the cards away');
  expect(app.valueOf('Card count')).toBe('3');
  await app.tap(choice('Venmo'));
  await done(app);
  expect(said(app, RECORD)).toMatch(/Lugia · Ho-Oh \+1 more.*Venmo.*-\$140\.00/);
  await app.tap('Buy-in');
  expect(isChecked(app, TOGGLE)).toBe(false);
  await app.tap('Close');

  await app.launch();
  await app.tap(RECORD);
  expectCosts(app, { Lugia: '70.00', 'Ho-Oh': '42.00', Celebi: '28.00' });
  await app.tap('Add a forgotten card');
  await typeRows(app, [['Mew', '80']]);
  expect(textIn(app, details(1))).toContain('$40.00');
  await done(app);
  expectCosts(app, { Lugia: '50.00', 'Ho-Oh': '30.00', Celebi: '20.00', Mew: '40.00' });
});

test('a row opens to its copies, condition, set and fixed cost', async ({ launch }) => {
  const app = await launch();
  await priceCards(app, 'Buy-in', [...LOT, ['Lugia', '10'], ['Slip', '1']]);
  await app.tap(details(5), 'Remove row', details(4));
  await app.fill('Quantity', '4');
  await app.tap(choice('HP'));
  await app.fill('Set', 'Neo Genesis');
  expect(words(app)).toContain('For all 4 copies together');
  await app.tap('Back to the list', '60%');
  expect(app.valueOf('Amount paid')).toBe('144');

  await fixCost(app, 4, '150');
  expect(alerts(app)).toEqual(['The fixed costs are $6.00 more than the deal cost']);
  await app.tap('Done');
  expect(alerts(app).at(-1)).toContain('add up to more than');
  await fixCost(app, 4, '4');
  expect(alerts(app)).toEqual([]);
  await done(app);
  await app.tap(RECORD);
  expect(figures(app)['Cards in']).toBe('7');
  expect(textIn(app, /^Lugia, NM/)).toContain('cost $70.00');
  await app.tap('Lugia, HP · 4 of 4 left · cost $4.00');
  expect(words(app)).toContain('Neo Genesis');
});

test('a trade shows both sides, and who pays follows until it is typed over', async ({
  launch,
}) => {
  const shop = shopToday();
  shop.addItem({ name: 'Blastoise', buyCents: 9000, sellCents: 12_000 });
  const app = await launch({ entries: shop.entries });
  await priceCards(app, 'Trade-in', [['Venusaur', '100']]);
  await app.tap('80%');
  expect(isChecked(app, choice('I paid them'))).toBe(true);
  await app.tap(choice('My cards'));
  await linkCard(app, 'blast', 'Cards given');
  expect(app.textOf('reading')).toBe('They pay me $40: my $120 for their $100 at 80%');
  await fillEntry(app, { amount: '30' });
  expect(app.textOf('reading')).toBe('They pay me $30: my $120 for their $100 at 90%');

  await app.tap('80%');
  await done(app);
  expect(words(app)).toContain('They paid me $40.00');
  await sellCard(app, 'venu');
  expect(today(app).profit).toBe('$50.00');
});

test('an even trade has no method, and its cards’ cost comes from Other cost', async ({
  launch,
}) => {
  const app = await launch();
  await app.tap('Buy-in');
  await fillEntry(app, { amount: '60', names: ['Mew'] });
  await app.tap(choice('Trade-in'));
  expect(isChecked(app, choice('I paid them'))).toBe(true);
  await app.tap(choice('Even'), TOGGLE);
  await app.fill('Value 1', '50');
  await fixCost(app, 1, '20');
  await app.tap('Done');
  expect(alerts(app).at(-1)).toContain('type what you paid for them');
  await app.fill('Other cost', '20');
  expect([app.valueOf('Value 1'), alerts(app)]).toEqual(['50', []]);
  await done(app);
  await app.tap(RECORD);
  expectCosts(app, { Mew: '20.00' });
  expect(words(app)).not.toContain('Cash');

  await app.tap('Back', 'Trade-in');
  expect(isChecked(app, TOGGLE)).toBe(true);
  await app.tap(choice('Buy-in'));
  expect(isChecked(app, TOGGLE)).toBe(false);
});

test('a buy-in that becomes a trade is still paid by the seller, and each keeps its toggle', async ({
  launch,
}) => {
  const app = await launch();
  await app.tap('Buy-in', '6', '0', TOGGLE, choice('Trade-in'));
  expect(isChecked(app, choice('I paid them'))).toBe(true);
  await done(app);
  expect(toast(app)).toBe('Trade-in saved: I paid them $60.00, Cash');
  await app.launch();
  await app.tap('Trade-in');
  expect(isChecked(app, TOGGLE)).toBe(false);
  await app.tap(choice('Buy-in'));
  expect(isChecked(app, TOGGLE)).toBe(true);
});

test('a half-priced list survives a kill, Hold and the Paywall', async ({ launch }) => {
  const shop = shopToday();
  for (const name of ['A', 'B', 'C']) shop.addItem({ name });
  const app = await launch({ subscribed: false, entries: shop.entries });
  await app.tap('Buy-in');
  await fillEntry(app, { names: LOT.map(([name]) => name) });
  await app.tap('Price the cards', '70%');
  await keyIn(app, '100+6');
  await app.launch();
  expect(app.valueOf('Value 2')).toBe('6');
  await keyIn(app, '0+');

  await app.tap('Hold');
  expect(said(app, /^Held/)).toMatch(/^Held buy-in \$112\.00/);
  await app.launch();
  await app.tap(/^Held buy-in/, '4', '0', 'Done');
  expect(words(app)).toContain('To add these 3, delete 1 inventory card');
  await app.tap('Close');
  expect(app.valueOf('Amount paid')).toBe('140');
  await app.tap('Done', 'Subscribe', RECORD);
  expectCosts(app, { Lugia: '70.00', 'Ho-Oh': '42.00', Celebi: '28.00' });
});

test('untracked money leads to its deals, and a corrected amount reaches their cards', async ({
  launch,
}) => {
  const shop = shopToday();
  shop.buyIn(14_000, { cardCount: 3, cardNames: LOT.map(([name]) => name) });
  shop.buyIn(1200, { cardCount: 500 });
  const app = await launch({ entries: shop.entries });
  await app.tap(tab('Analytics'), /^Spent on untracked stock/);
  await tapIn(app, /^500 cards/, 'Add cards to inventory');
  await fillAll(app, { 'Name of the rest': 'Bulk cards', 'The rest, together': '50' });
  expect(app.textOf('reading')).toContain('of their $50');
  await done(app);
  expect(groups(app).join()).not.toContain('500 cards');

  await tapIn(app, /^Lugia/, 'Add cards to inventory');
  await app.tap(box('Value 1'));
  await app.type('100\n60\n40');
  expect(words(app)).toContain('70% of their $200');
  await done(app);
  await app.tap('Go back');
  expect(words(app)).not.toContain('untracked');

  await app.tap(tab('Sell'), /^Buy-in, Lugia/, 'Edit');
  await fillEntry(app, { amount: '70' });
  await done(app, 'Correct');
  expectCosts(app, { Lugia: '35.00', 'Ho-Oh': '21.00', Celebi: '14.00' });
  await app.tap('Delete', 'Delete', tab('Inventory'));
  expect(said(app, card('Bulk cards'))).toMatch(/500 left, .*\$38\.00 potential/s);
  expect(app.names(card('Lugia'))).toEqual([]);
});
