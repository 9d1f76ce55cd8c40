import { Shop } from '../../shop';
import { viewsInFront } from '../controls';
import { expect, test } from '../fixture';
import { boxOf } from '../native/geometry';
import { isText, textOf } from '../native/view';
import { alerts, figures, inFullView, only, textIn, toast, today, words } from '../sight';
import { choice, linkCard, option, RECORD, tab } from '../steps';
import { addPhotos, box, card, done, fillEntry } from './steps';

const chip = name => new RegExp(`^${name}, `);
const due = app => app.textOf('amount-due');

function openShop(launch) {
  const shop = new Shop().on('2027-01-03');
  const add = (name: string, buyCents: number, sellCents: number, fields = {}) =>
    shop.addItem({ name, buyCents, sellCents, ...fields });
  add('Umbreon', 3000, 4500, { setName: 'Neo Discovery', number: '13', condition: 'LP' });
  add('Espeon', 1100, 2000);
  add('Dollar box', 10, 100, { left: 500 });
  for (let nth = 1; nth <= 12; nth += 1) add(`Pikachu ${nth}`, 100 * nth, 1500);
  return launch({ entries: shop.entries });
}

test('a chip makes the exact sale five taps, links nothing by itself, and can be relinked', async ({
  launch,
}) => {
  const app = await openShop(launch);
  await app.tap('Complete Sale');
  expect(words(app)).not.toContain('unknown');
  const key = boxOf(app.control('5'));
  await app.tap('4', '5');
  expect(textIn(app, chip('Umbreon'))).toContain('LP · #13 · Neo Discovery');
  expect(words(app)).toContain('cost unknown');
  await app.tap(chip('Umbreon'));
  expect(boxOf(app.control('5'))).toEqual(key);
  await done(app);
  expect(today(app).profit).toBe('$15.00');

  await app.tap('Complete Sale', '4', '5');
  expect(words(app)).toContain('No card in stock near $45.00');
  await app.tap('Close', 'Discard', RECORD, 'Edit', /^Change Umbreon/, 'Unlink Umbreon');
  await linkCard(app, 'umbr');
  await app.tap('Remove Umbreon', chip('Umbreon'));
  await done(app);
  expect(figures(app).Profit).toBe('$15.00');
});

test('a bundle is rung by its stickers, and shows what is due, the discount and the change', async ({
  launch,
}) => {
  const app = await openShop(launch);
  await app.tap('Complete Sale', '4', '5', chip('Umbreon'), '2', '0', chip('Espeon'), '1', '5');
  expect(inFullView(app, only(app, chip('Pikachu 1')))).toBe(true);
  await app.tap('Show all');
  await app.fill('Search stock', 'chu 7');
  await app.tap(chip('Pikachu 7'));
  expect([due(app), app.valueOf('Card count')]).toEqual(['$80.00', '3']);
  await app.tap(box('Total price'), '7', '3');
  expect(words(app)).toContain('Umbreon + Espeon + 1 more, $7 off');
  expect(words(app)).toContain('Change: $2 from $75 · $7 from $80');
  expect(words(app)).toContain('Due · Cash$73.00');
  const texts = viewsInFront(app.process).filter(isText);
  const most = Math.max(...texts.map(({ props }) => props.fontSize));
  expect(texts.filter(({ props }) => props.fontSize === most).map(textOf)).toEqual(['$73.00']);
  await app.tap(choice('Venmo'));
  expect(words(app)).not.toContain('Change');
  await done(app);
  expect(today(app).profit).toBe('$25.00');

  await app.tap('Complete Sale');
  await app.fill('Card names', 'pika');
  await app.tap(option(/^Show all 11$/), chip('Pikachu 2'));
  expect([app.valueOf('Card names'), due(app)]).toEqual(['', '$15.00']);
});

test('a second copy adds its sticker, and a key after any chip starts a new price', async ({
  launch,
}) => {
  const app = await openShop(launch);
  await app.tap(
    'Complete Sale',
    'One card more',
    ...'45',
    chip('Umbreon'),
    '1',
    chip('Dollar box'),
  );
  expect(due(app)).toBe('$46.00');
  await app.tap('1', chip('Dollar box'));
  expect(due(app)).toBe('$47.00');
  await app.tap('4', '1', 'Done', 'Total $41, $6 off');
  expect(today(app).revenue).toBe('$41.00');
});

test('pinned chips keep their places as they are tapped, and as a price finds others', async ({
  launch,
}) => {
  const shop = new Shop().on('2027-01-03');
  const pinnedIds = ['Dollar box', 'Pack'].map(name => shop.addItem({ name, left: 50 }).id);
  shop.addItem({ name: 'Mew' });
  const app = await launch({ entries: shop.entries, settings: { pinnedIds } });
  await app.tap('Complete Sale');
  const place = boxOf(only(app, chip('Pack')));
  await app.tap(chip('Dollar box'), chip('Pack'), '2', '5');
  expect(app.textOf('reading')).toContain('Dollar box + Pack');
  expect(app.names(chip('Mew'))).toHaveLength(1);
  expect(boxOf(only(app, chip('Pack')))).toEqual(place);
});

test('twelve cards from a pinned dollar box for $10 take nine taps', async ({ launch }) => {
  const app = await openShop(launch);
  await app.tap(tab('Inventory'));
  await app.fill('Search inventory', 'dollar');
  await app.tap(card('Dollar box'), /^Pin to the sale sheet/);
  await app.launch();

  await app.tap('Complete Sale', chip('Dollar box'), box('Card count'), '1', '2');
  await app.tap(box('Total price'), '1', '0', 'Done');
  expect(today(app)).toMatchObject({ cards: '12', profit: '$8.80' });
});

test('$230 is split between cash and Venmo, and a deal is paid by Cash App', async ({ launch }) => {
  const app = await launch();
  await app.tap('Complete Sale', ...'230', 'More ways to pay', choice('Split'));
  await app.fill('Cash', '115');
  expect(app.valueOf('Venmo')).toBe('115');
  await app.tap('Use this split');
  expect(words(app)).toContain('Due · Cash + Venmo$230.00');
  expect(words(app)).toContain('Cash $115 + Venmo $115');
  expect(words(app)).toContain('Change: $5 from $120');
  await fillEntry(app, { amount: '100' });
  await app.tap('Done');
  expect(alerts(app)).toEqual(['The split is $15.00 over the total']);
  await fillEntry(app, { amount: '230' });
  await done(app);
  expect(toast(app)).toContain('$230.00, Cash $115.00 + Venmo $115.00');

  await app.tap(RECORD, 'Edit', 'Split, more ways to pay');
  for (const name of ['Zelle', 'Venmo']) await app.tap({ role: 'checkbox', name });
  await app.fill('Zelle', '200');
  await app.tap('Use this split');
  await done(app);
  expect(figures(app)).toMatchObject({ 'Paid by Cash': '$30.00', 'Paid by Zelle': '$200.00' });

  await app.tap('Back', 'Buy-in', '6', '0', 'More ways to pay', choice('Cash App'));
  expect(words(app)).toContain('You pay · Cash App$60.00');
  await done(app);
  expect(toast(app)).toContain('Buy-in saved: $60.00, Cash App');
});

test('a held sale keeps its photo over a restart, counts nowhere, and notices stock gone', async ({
  launch,
}) => {
  const app = await openShop(launch);
  await app.tap('Complete Sale', '4', '5', chip('Umbreon'));
  await addPhotos(app, 'front');
  await app.tap('Hold', 'Buy-in', '6', '0');
  const { values } = app.device;
  values.set = () => {
    throw new Error('The disk is full');
  };
  await app.tap('Hold');
  expect(alerts(app)).toEqual([expect.stringContaining('Not saved')]);
  delete values.set;
  await app.tap('Hold');
  expect(app.names(/^Held buy-in \$60\.00/)).toHaveLength(1);
  await app.tap('Complete Sale', '4', '5', chip('Umbreon'));
  await done(app);

  await app.launch();
  expect([today(app).revenue, app.names(RECORD).length]).toEqual(['$45.00', 1]);
  await app.tap(/^Held buy-in/, 'Close', 'Hold', 'Held sale $45.00, Umbreon is no longer in stock');
  expect(alerts(app).at(-1)).toBe('Umbreon is no longer in stock');
  await app.tap('Remove Umbreon');
  await done(app);
  expect(app.names(/^Sale, .*1 photo$/)).toHaveLength(1);
  await app.launch();
  expect(today(app).revenue).toBe('$90.00');
  expect(textIn(app, /^Held /)).toContain('buy-in');
});

test('a held $45 keeps the currency as it is, and an undone one is not redone in yen', async ({
  launch,
}) => {
  const app = await launch();
  const chooseYen = () => app.tap(tab('More'), /^Currency/, 'Japanese Yen (JPY)');
  await app.tap('Complete Sale', '4', '5', 'Hold');
  await chooseYen();
  expect(alerts(app)).toEqual([expect.stringContaining('on hold')]);

  await app.tap('Close', tab('Sell'), /^Held sale \$45.00/, 'Done', 'Undo');
  expect(app.names()).toContain('Redo');
  await chooseYen();
  expect(app.names()).toContain('Currency, Japanese Yen (JPY)');
  expect(app.names()).not.toContain('Redo');
});
