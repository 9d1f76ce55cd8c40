import { link, Shop } from '../../shop';
import { expect, test } from '../fixture';
import { alerts, figures, groups, headings, said, textIn, toast, today, words } from '../sight';
import { choice, RECORD, swipeDelete, tab } from '../steps';
import {
  addPhotos,
  at,
  card,
  day,
  done,
  expectNoSheet,
  launchWithDraft,
  shopToday,
  storedDraft,
  tall,
  tapIn,
  THUMBNAIL,
  TODAY,
} from './steps';

// What is done to a sale after the rush: its cost, its refund and its photos.

const NOTE = /^Includes .* with cost unknown$/;
const saleOf = price => new RegExp(`, \\$${price}\\.00, `);

/** On Sunday, opens Saturday's $65 cash sale of a card that cost $40. */
async function openSaturdaysSale(launch) {
  const shop = new Shop().on('2027-01-09');
  shop.sell(6500, { links: [link(shop.addItem({ buyCents: 4000, sellCents: 6500 }))] });
  const startedAt = at('2027-01-10T18:00');
  const app = await launch({ entries: shop.entries, subscribed: false, startedAt });
  await app.tap(tab('History'), /^Sale, Charizard/);
  return app;
}

test('a rush is tidied up by chips, by browsing and by a percentage', async ({ launch }) => {
  const shop = shopToday();
  shop.addItem({ name: 'Gengar', setName: 'Fossil', buyCents: 3000, sellCents: 4500 });
  shop.addItem({ name: 'Lugia', setName: 'Neo Genesis', buyCents: 5000, sellCents: 9000 });
  const bulk = shop.addItem({ name: 'Dollar box', buyCents: 20, sellCents: 100, left: 500 });
  for (const cents of [4500, 8000, 2000, 3000]) shop.sell(cents);
  shop.sell(1000, { cardCount: 12 });
  const settings = { pinnedIds: [bulk.id] };
  const app = await launch({ entries: shop.entries, settings, screen: tall(1400) });
  await app.tap(NOTE);
  expect(words(app)).toContain('5 sales, $185.00');

  await tapIn(app, saleOf(10), /^Dollar box/);
  expect(toast(app)).toBe('Linked 12 × Dollar box');
  await tapIn(app, saleOf(45), /^Gengar/);
  expect(groups(app).join()).not.toMatch(saleOf(45));
  await app.tap('Undo');
  await tapIn(app, saleOf(45), /^Gengar/);
  await tapIn(app, saleOf(80), 'Browse stock');
  await app.fill('Search stock', 'neo lugia');
  await app.tap(/^Lugia/);
  expect(words(app)).toContain('2 sales, $50.00');

  await tapIn(app, saleOf(20), { role: 'checkbox', name: /./ });
  await app.tap('Cost as % of price: 1 ticked', 'Done');
  expect(alerts(app)).toEqual(['Enter a percentage from 1 to 100']);
  await app.fill('Percentage', '62,5');
  expect(app.textOf('form-figure')).toBe('$12.50');
  await done(app);
  expect(words(app)).toContain('1 sale, $30.00');

  await app.launch();
  await app.tap(NOTE, 'Cost as % of price: all 1', choice('50%'), 'Done', 'Go back');
  // $185 less $30, $50, $2.40, $12.50 and $15.
  expect([today(app).profit, app.names(NOTE)]).toEqual(['$75.10', []]);
});

test('the note opens its own days from anywhere, with photos and cards that lack a price', async ({
  launch,
}) => {
  const shop = new Shop().on('2027-01-04');
  shop.sell(700, { links: [link(shop.addItem({ name: 'Mew', buyCents: null }))] });
  shop.on(TODAY, '00:05').sell(4500);
  const app = await launch({ entries: shop.entries });
  await app.tap(tab('History'), /^Sale, 1 card/);
  await addPhotos(app, 'card');
  await app.tap('Back', NOTE);
  expect(words(app)).toContain('1 sale, $45.00');
  await tapIn(app, saleOf(45), THUMBNAIL);
  expect(headings(app)).toEqual(['1 of 1']);

  await app.tap('Close', 'Back', tab('Analytics'), choice('7 days'), NOTE);
  expect(words(app)).toContain('2 sales, $52.00');
  await app.tap('Give Mew a buy price');
  await app.fill('Buy price', '3');
  await done(app, 'Correct');
  expect(words(app)).toContain('1 sale, $45.00');
});

test('case 40: Refund, Done puts the card back and comes off Sunday alone', async ({ launch }) => {
  const app = await openSaturdaysSale(launch);
  await app.tap('Refund');
  await done(app);
  expect(figures(app)).toMatchObject({
    'Refunded Jan 10, 2027': '$65.00',
    'Profit after refunds': '$0.00',
  });
  expect(app.names()).not.toContain('Refund');

  await app.launch();
  expect(today(app).revenue).toBe('-$65.00');
  expect(textIn(app, /^Refund, Charizard/)).toContain('-$65.00');
  await app.tap(tab('Inventory'));
  expect(textIn(app, card('Charizard'))).toMatch(/1 left.*Buy \$40.00/);
  await app.tap(tab('Analytics'));
  expect(groups(app).join('\n')).toMatch(/^Cash: 0 sales, -\$65.00.*After \$65.00 refunded/m);
  expect(figures(app)['1. Charizard']).toBe('-$25.00');
  await app.tap(tab('History'));
  expect(app.textOf('day-2027-01-10')).toMatch(/-\$65.00.*-\$25.00/);
  expect(app.textOf('day-2027-01-09')).toMatch(/\$65.00.*Profit \$25.00/);
  expect(textIn(app, /^Sale, Charizard/)).toContain('refunded');

  await app.tap('Calendar');
  expect(said(app, day('January 10, 2027'))).toContain('1 refund, revenue -$65.00');
  expect(figures(app)).toMatchObject({
    Revenue: '-$65.00',
    'Gross profit': '-$25.00',
    'Net cash': '-$65.00',
  });
  await swipeDelete(app, /^Refund, Charizard/);
  expect(said(app, day('January 10, 2027'))).toContain('no records');
  await app.tap('Previous day with records');
  expect(figures(app)).toMatchObject({ 'Gross profit': '$25.00', 'Net cash': '$65.00' });
});

test('case 41: $10 back with the card kept, through a restart, and never more than is left', async ({
  launch,
}) => {
  const app = await openSaturdaysSale(launch);
  await app.tap('Refund');
  await app.fill('Amount', '10');
  await app.tap(choice('Venmo'), 'Charizard comes back');
  const draft = storedDraft(app);
  await app.launch();
  expect(words(app)).toContain('Venmo · no cards back$10.00');
  await done(app);
  expect(storedDraft(app)).toBeUndefined();
  // The draft stays behind, as it would if the app died straight after the save.
  await launchWithDraft(app, draft);
  expectNoSheet(app);
  expect(today(app)).toMatchObject({ revenue: '-$10.00', profit: '-$10.00' });
  await app.tap(tab('Inventory'));
  expect(textIn(app, card('Charizard'))).toContain('Sold');

  await app.tap(tab('History'), /^Refund, Charizard/, 'Refund');
  expect(app.valueOf('Amount')).toBe('55');
  await app.fill('Amount', '55.01');
  await app.tap('Done');
  expect(alerts(app)).toEqual(['At most $55.00 is left to refund']);
  await app.fill('Amount', '55');
  await done(app);
  await app.tap(/^Remove the refund of \$10.00/, 'Delete');
  expect(figures(app)['Profit after refunds']).toBe('$10.00');
});

test('changes to photos in Edit wait for Done, and those on Record detail do not', async ({
  launch,
}) => {
  const app = await launch();
  async function photosAfter(...names) {
    await app.tap(...names);
    return app.names(THUMBNAIL).length;
  }
  await app.tap('Complete Sale', '4');
  const [first] = await addPhotos(app, 'a', 'b');
  await app.tap('Done', RECORD);
  for (const [left, ...finish] of [
    [2, 'Close', 'Discard'],
    [1, 'Done'],
  ]) {
    expect(await photosAfter('Edit', 'Remove photo 1', 'Undo')).toBe(2);
    expect(await photosAfter('Remove photo 1')).toBe(1);
    expect(await photosAfter(...finish)).toBe(left);
    expectNoSheet(app);
  }
  expect(await photosAfter('Undo')).toBe(2);
  expect(app.pictures()[0]).toBe(first);
  expect(await photosAfter('Redo')).toBe(1);
  await addPhotos(app, 'c');
  expect(await photosAfter()).toBe(2);
  expect(await photosAfter('Remove photo 1', 'Remove')).toBe(1);
  expect(await photosAfter('Undo')).toBe(2);
  await app.tap('Back');
  expect(said(app, RECORD)).toMatch(/2 photos$/);
});

test('More says where records live, and an empty wall says how to fill it', async ({ launch }) => {
  const app = await launch();
  await app.tap(tab('More'));
  expect(words(app)).toMatch(/collects no data.*uninstalling erases them/);
  await app.tap(/^Photo wall/);
  expect(words(app)).toContain('No photos yet');
  await app.tap('Complete Sale');
  expect(app.names()).toContain('Camera');
});
