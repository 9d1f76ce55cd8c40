import { consign } from '../../charges';
import { generateRecords } from '../../generate';
import { link, Shop } from '../../shop';
import { expect, test } from '../fixture';
import { alerts, figures, said, textIn, textsIn, today, words } from '../sight';
import { addCard, choice, linkCard, outwaitToast, RECORD, tab } from '../steps';
import {
  addPhotos,
  button,
  card,
  done,
  expectCosts,
  fillAll,
  fillEntry,
  sellCard,
  shopToday,
  THUMBNAIL,
  TODAY,
} from './steps';

async function openCard(launch, name, stock) {
  const shop = new Shop().on('2027-01-03');
  stock(shop);
  const app = await launch({ entries: shop.entries });
  await app.tap(tab('Inventory'), card(name));
  return app;
}

const FROM_BOX = 'Paid from the cash box';

test('potential profit is the margin times the quantity, and a loss warns but saves', async ({
  launch,
}) => {
  const app = await launch();
  await addCard(app, 'Charizard', '10', '25', '2');
  expect(said(app, card('Charizard'))).toContain('$30.00 potential');
  await app.tap('Add card');
  await fillAll(app, { Name: 'Magikarp', 'Buy price': '5', 'Sell price': '1' });
  expect(alerts(app)).toEqual([expect.stringContaining('below the buy price')]);
  await done(app);
  expect(figures(app)['Potential profit']).toBe('$26.00');
  await app.swipe(app.pointOn(card('Magikarp')), { x: -150, y: 0 });
  await app.tap('Delete', 'Entered by mistake');
  expect(figures(app)['Potential profit']).toBe('$30.00');
});

test('Stale holds a card of 61 days and not one of 60; search and sorts order the list', async ({
  launch,
}) => {
  const entries = generateRecords({ orders: 0, items: 2, today: TODAY });
  Object.assign(entries[0][1], { name: 'Zubat', acquiredAt: '2026-11-06', sellCents: 90_000 });
  Object.assign(entries[1][1], { name: 'Abra', acquiredAt: '2026-11-07' });
  const app = await launch({ entries });
  const listed = () => textsIn(app, card('(Abra|Zubat)'));
  await app.tap(tab('Inventory'), 'Sort and more');
  for (const [sort, first] of [
    ['Age', 'Zubat'],
    ['Name', 'Abra'],
    ['Profit', 'Zubat'],
  ]) {
    await app.tap(choice(sort));
    expect(listed()[0]).toContain(first);
  }
  await app.tap(choice('Stale'));
  expect(listed()).toEqual([expect.stringMatching(/Zubat.*Stale/)]);
  await app.tap(choice('All'));
  await app.fill('Search inventory', 'ABR');
  expect(listed()).toEqual([expect.stringMatching(/^(?!.*Stale).*Abra/)]);
});

test('copies are sold one by one, and a deleted sale returns its copy', async ({ launch }) => {
  const app = await openCard(launch, 'Charizard', shop => shop.addItem({ left: 4 }));
  await app.tap(button('Sell'));
  expect([app.valueOf('Total price'), app.textOf('form-figure')]).toEqual(['25', '$15.00']);
  await done(app);
  expect(figures(app)).toMatchObject({ Left: '3 of 4', 'Potential profit': '$45.00' });

  await app.tap('Back', tab('Sell'), 'Complete Sale');
  await linkCard(app, 'chari');
  await app.fill('Units of Charizard', '4');
  expect(alerts(app)).toEqual(['Only 3 of Charizard left in stock']);
  await app.fill('Units of Charizard', '3');
  expect([app.valueOf('Card count'), app.valueOf('Total price')]).toEqual(['3', '75']);
  await fillEntry(app, { amount: '70' });
  expect(app.textOf('form-figure')).toBe('$40.00');
  await done(app);
  expect(today(app).profit).toBe('$55.00');

  await outwaitToast(app);
  await app.tap(tab('Inventory'), choice('Sold'), card('Charizard'));
  const first = /^Sale, .*\$25\.00/;
  await app.scrollTo(first);
  await app.swipe(app.pointOn(first), { x: -150, y: 0 });
  await app.tap(app.controls('Delete').at(-1));
  expect(words(app)).toContain('$25.00, Cash. 1 card will return to stock.');
  await app.tap('Delete');
  expect(figures(app).Left).toBe('1 of 4');
});

test('a new buy price corrects past sales only when the seller says so', async ({ launch }) => {
  const app = await openCard(launch, 'Charizard', shop =>
    shop.addItem({ buyCents: 1500, sellCents: 4000, left: 2 }),
  );
  await app.tap(button('Sell'));
  await done(app);
  for (const [price, answer, profit] of [
    ['18', 'Leave past sales', '$25.00'],
    ['20', 'Correct past sales', '$20.00'],
  ]) {
    await app.tap('Edit');
    await app.fill('Buy price', price);
    await done(app, answer);
    expect(figures(app)['Cost of those left']).toBe(`$${price}.00`);
    expect(textIn(app, RECORD)).toContain(`Profit ${profit}`);
  }
});

test('case 33: a copy bought later is no part of the deal', async ({ launch }) => {
  const shop = shopToday();
  const prices = Object.entries({ Lugia: 10_000, Mew: 6000, Pichu: 4000 });
  shop.stock(
    shop.buyIn(14_000),
    prices.map(([name, sellCents]) => ({ name, sellCents })),
  );
  const app = await launch({ entries: shop.entries });
  await sellCard(app, 'Lugia');
  await app.tap(tab('Inventory'), card('Lugia'), 'Bought more');
  await app.fill('Buy price', '80');
  expect(words(app)).toContain('a new batch, outside the deal');
  await done(app);
  expect(words(app)).toContain('Bought 1 more at $80.00, as a new batch');
  await app.tap('Back', tab('Sell'), /^Buy-in, /, 'Edit');
  await fillEntry(app, { amount: '150' });
  await done(app, 'Correct');
  expectCosts(app, { Lugia: '75.00', Mew: '45.00', Pichu: '30.00' });
  await app.tap('Back', tab('Inventory'));
  expect(textIn(app, /^Lugia, .*\b1 left/)).toContain('Buy $80.00');
});

test('case 39: a stolen card is a loss, shown as one, and can be undone', async ({ launch }) => {
  const app = await openCard(launch, 'Charizard', shop =>
    shop.addItem({ buyCents: 13_000, sellCents: 20_000 }),
  );
  await app.tap('Edit');
  await app.fill('Quantity', '0');
  await app.tap('Done');
  expect(words(app)).toContain('$130.00 comes off');
  await app.tap('Lost or damaged', 'Back');
  expect(textIn(app, card('Charizard'))).toContain('Lost');
  await app.tap(choice('Sold'));
  expect(app.names(card('Charizard'))).toEqual([]);

  await app.tap(choice('All'), tab('Analytics'));
  expect(figures(app)).toMatchObject({
    Revenue: '$0.00',
    'Gross profit': '$0.00',
    Losses: '$130.00',
    'Net profit': '-$130.00',
  });
  await app.tap(tab('History'), 'Calendar', 'All totals');
  expect(figures(app).Losses).toBe('$130.00');

  await app.tap('Back', tab('Inventory'), card('Charizard'), /^Undo Lost or damaged: 1/);
  expect(words(app)).toContain('1 card will return to stock');
  await app.tap('Undo');
  expect(figures(app).Left).toBe('1 of 1');

  await app.tap('Delete', 'Lost or damaged');
  expect(words(app)).toContain('No cards yet');
  await app.tap('Undo');
  expect(textIn(app, card('Charizard'))).toContain('1 left');
  await app.tap('Redo', tab('Analytics'));
  expect(figures(app)['Net profit']).toBe('-$130.00');
});

test('an oversold card is put right with a recount', async ({ launch }) => {
  const app = await openCard(launch, 'Lugia', shop => {
    const [item] = shop.stock(shop.buyIn(10_000), [{ name: 'Lugia', sellCents: 15_000 }]);
    const sale = shop.sell(15_000, { links: [link(item)] });
    shop.apply([['orders', { ...sale, id: shop.newId() }]]);
  });
  await app.tap('Recount: none left');
  expect(figures(app).Left).toBe('0 of 2');
  expect(words(app)).not.toContain('Oversold');
  expect(textsIn(app, RECORD).filter(row => row.includes('Profit $100.00'))).toHaveLength(2);
});

test('Bought more and Add a cost outlast a restart, and are paid from the box', async ({
  launch,
}) => {
  const app = await openCard(launch, 'Box', shop =>
    shop.addItem({ name: 'Box', buyCents: 10_000, sellCents: 15_000, left: 10 }),
  );
  await app.tap('Bought more', 'Done');
  expect(words(app)).toMatch(/Buy price\$?Enter an amount/);
  await app.fill('Buy price', '130');
  await app.tap(FROM_BOX);
  await app.launch();
  expect(words(app)).toContain('These join the 10 in stock');
  await done(app);

  await app.tap(tab('Inventory'), card('Box'));
  expect(figures(app)['Cost of those left']).toBe('$1,130.00');
  await app.tap('Add a cost');
  await fillAll(app, {
    Amount: '25',
    'What for': 'Grading',
    Variant: 'PSA 9',
    'Sell price': '300',
  });
  await app.tap(FROM_BOX);
  expect(words(app)).toContain('This copy becomes a row of its own');
  await done(app);
  expect(words(app)).toContain('Grading: $25.00 for 1 card');
  await app.tap('Back');
  expect(textIn(app, card('Box, PSA 9, 1 left'))).toContain('$300.00Buy $127.73');
  expect(textIn(app, card('Box, NM, 10 left'))).toContain('$150.00Buy $102.73');

  await app.tap(tab('Sell'), /^Cash box/);
  expect(figures(app)['Stock paid from the box']).toBe('-$155.00');
});

test('more of a deal’s card takes its own condition, price and photo', async ({ launch }) => {
  const app = await openCard(launch, 'Lugia', shop =>
    shop.stock(shop.buyIn(7000), [{ name: 'Lugia', sellCents: 10_000 }]),
  );
  await app.tap('Bought more');
  await fillAll(app, { 'Buy price': '50', 'Sell price': '85' });
  await app.tap(choice('LP'));
  await addPhotos(app, 'lugia');
  expect(app.names(THUMBNAIL)).toHaveLength(1);
  await done(app);
  await app.tap('Back');
  expect(said(app, card('Lugia, LP'))).toMatch(/\$85\.00, Buy \$50\.00.*1 photo$/);
  expect(said(app, card('Lugia, NM'))).toMatch(/\$100\.00, Buy \$70\.00.*potential$/);
});

test('the loss of a deleted card is listed, and undone', async ({ launch }) => {
  const app = await openCard(launch, 'Mew', shop => {
    shop.removeItem(shop.addItem({ name: 'Stolen', buyCents: 13_000 }), true);
    shop.sell(2200, { links: [link(shop.addItem({ name: 'Mew' }))] });
  });
  await app.tap('Back');
  expect(textIn(app, card('Mew'))).toMatch(/\$22\.00Sold \w+ \d+/);
  await app.tap('Sort and more', 'Losses', /^Undo Stolen.*\$130\.00/);
  expect(words(app)).toContain('1 card will return to stock');
  await app.tap('Undo');
  expect(words(app)).toContain('No card was lost');
  await app.tap('Back');
  expect(textIn(app, card('Stolen'))).toContain('1 left');
});

test('a friend’s card that becomes the seller’s own needs its buy price', async ({ launch }) => {
  const app = await openCard(launch, 'Lugia', shop => consign(shop));
  await app.tap('Edit');
  await app.fill('Owner', '');
  await app.tap('Done');
  expect([app.valueOf('Buy price'), alerts(app).length]).toEqual(['', 1]);
  await app.fill('Buy price', '150');
  await done(app);
  expect(figures(app)['Potential profit']).toBe('$50.00');
});

test('names that are being typed for a deal’s cards outlast a kill, and saved ones do not come again', async ({
  launch,
}) => {
  const shop = shopToday();
  shop.stock(shop.buyIn(7000), [{ name: undefined, sellCents: 10_000 }]);
  const app = await launch({ entries: shop.entries });
  await app.tap(RECORD, 'Name the cards');
  await app.fill(/^Card 1, /, 'Ho-Oh');
  await app.wait(300);
  await app.launch();
  await done(app);
  await app.launch();
  await app.tap(tab('Inventory'), card('Ho-Oh'));
  expect(figures(app)['Buy price']).toBe('$70.00');
});
