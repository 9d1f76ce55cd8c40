import { link, Shop } from '../../shop';
import { expect, test } from '../fixture';
import { within } from '../native/view';
import {
  alerts,
  figures,
  groups,
  headings,
  isChecked,
  said,
  textIn,
  withId,
  words,
} from '../sight';
import { choice, ringSale, swipeDelete, tab } from '../steps';
import { done, fillAll, shopToday, tall } from './steps';

async function addCost(app, label, amount) {
  await app.tap('Add cost');
  await fillAll(app, { Label: label, Amount: amount });
  await done(app);
}

const slices = app =>
  withId(app, 'payment-pie', app.process.fabric.root)
    .flatMap(pie => within(pie))
    .filter(({ name }) => name === 'RNSVGPath');

/** $1 today, and on each side of the edges of 7 and 30 days, $2, $4, $8 and $16. */
function spreadOut() {
  const shop = new Shop();
  ['2027-01-06', '2026-12-31', '2026-12-30', '2026-12-08', '2026-12-07'].forEach((dayKey, nth) =>
    shop.on(dayKey).sell(100 * 2 ** nth),
  );
  return shop.entries;
}

test('a $40 sale of a $15 card and a $5 cost: gross $25, net $20, margin 50%', async ({
  launch,
}) => {
  const shop = shopToday();
  shop.sell(4000, { links: [link(shop.addItem({ buyCents: 1500, sellCents: 4000 }))] });
  shop.addCost(500);
  const app = await launch({ entries: shop.entries, subscribed: false });
  await app.tap(tab('Analytics'));
  expect(isChecked(app, choice('Today'))).toBe(true);
  expect(figures(app)).toMatchObject({
    Revenue: '$40.00',
    'Cards sold': '1',
    'Gross profit': '$25.00',
    'Daily costs': '$5.00',
    'Net profit': '$20.00',
    Margin: '50%',
    '1. Charizard': '$25.00',
  });
  expect(words(app)).not.toContain('cost unknown');
  expect(slices(app).length).toBe(1);
});

test('with no sales the hint leads to one, and Cash, PayPal and Cash are Cash 2, PayPal 1', async ({
  launch,
}) => {
  const app = await launch({ subscribed: false });
  await app.tap(tab('Analytics'));
  expect([figures(app).Margin, slices(app).length]).toEqual(['—', 0]);
  expect(words(app)).not.toMatch(/Trade gains|untracked/);
  await ringSale(app, '10');
  expect(figures(app).Revenue).toBe('$10.00');

  await app.tap(tab('Sell'));
  await ringSale(app, '25', 'PayPal');
  await ringSale(app, '5');
  await app.tap(tab('Analytics'));
  expect(figures(app)).toMatchObject({
    Cash: '2 sales, $15.00',
    PayPal: '1 sale, $25.00',
    'Gross profit': '$40.00',
  });
  expect(slices(app).length).toBe(2);
  await app.tap('Includes $40.00 of sales with cost unknown');
  expect(headings(app)).toContain('Needs cost');
});

test('case 73: a trade’s gain is in net profit only where its cost is known', async ({
  launch,
}) => {
  const shop = new Shop();
  shop.sell(1000, { otherCostCents: 400 });
  shop.buyIn(14_000);
  shop.trade(8000, { otherCostCents: 6000 });
  shop.trade(500);
  const app = await launch({ entries: shop.entries });
  await app.tap(tab('Analytics'));
  expect(figures(app)).toMatchObject({
    'Net profit': '$26.00',
    'Cost of cards sold': '$4.00',
    'Paid for buy-ins': '$140.00',
  });
  expect(words(app)).toContain('Leaves out $5.00 from trades with cost unknown');
  await app.tap('Trade gains, +$20.00');
  expect(app.names(/^Trade-in, .*\$20\.00$/)).toHaveLength(1);
  await app.tap('Back', 'Spent on untracked stock, $140.00');
  expect(headings(app).join()).toMatch(/untracked/i);
});

test('each range holds its own days, both ends included', async ({ launch }) => {
  const app = await launch({ entries: spreadOut() });
  async function revenueAfter(...names) {
    await app.tap(...names);
    return figures(app).Revenue;
  }
  expect(await revenueAfter(tab('Analytics'))).toBe('$1.00');
  expect(await revenueAfter(choice('7 days'))).toBe('$3.00');
  expect(await revenueAfter(choice('30 days'))).toBe('$15.00');
  await app.tap(choice('Custom'), /^From, /, 'December 7, 2026');
  expect(await revenueAfter(/^To, /, 'Previous month', 'December 30, 2026')).toBe('$28.00');
  expect(await revenueAfter(/^From, /, 'December 31, 2026')).toBe('$2.00');
  expect(said(app, /^To, /)).toBe('To, Dec 31, 2026');
});

test('longer ranges need Premium, and fall back when it ends', async ({ launch }) => {
  const app = await launch({ entries: spreadOut(), subscribed: false });
  await app.tap(tab('Analytics'), choice('7 days'), choice('Custom, needs Premium'));
  expect(words(app)).toContain('The free plan shows the last 7 days');
  await app.tap('Close');
  expect(isChecked(app, choice('7 days'))).toBe(true);

  await app.tap(choice('30 days, needs Premium'), 'Subscribe');
  expect([isChecked(app, choice('30 days')), figures(app).Revenue]).toEqual([true, '$15.00']);

  app.device.subscribed = false;
  await app.comeBack();
  expect([isChecked(app, choice('7 days')), figures(app).Revenue]).toEqual([true, '$3.00']);
});

test('the ranking puts the most profitable first, and mounts few of many rows', async ({
  launch,
}) => {
  const shop = new Shop();
  const bulk = Array.from({ length: 3000 }, (_, nth) => `Common ${nth}`);
  shop.sell(3000, { cardNames: bulk, cardCount: 3000, otherCostCents: 0 });
  shop.sell(900, { cardNames: ['Mew'], otherCostCents: 100 });
  shop.sell(1000, { cardNames: ['Eevee', 'mew'], cardCount: 2, otherCostCents: 0 });
  shop.sell(700);
  const app = await launch({ entries: shop.entries, screen: tall(1800) });
  await app.tap(tab('Analytics'));
  const ranks = groups(app).filter(name => /^\d+\. /.test(name));
  expect(ranks.slice(0, 3)).toEqual([
    '1. Mew: $13.00',
    '2. Sales with no card names: $7.00, includes cost unknown',
    '3. Eevee: $5.00',
  ]);
  expect(ranks.length).toBeLessThan(80);
});

test('daily costs are added, edited and deleted on the chosen date', async ({ launch }) => {
  const app = await launch();
  await app.tap(tab('Analytics'), 'Daily costs', /^Date, /, 'January 2, 2027', 'Add cost');
  await app.fill('Amount', '-5');
  await app.tap('Done');
  expect(alerts(app)).toEqual(['Enter what the cost was for', 'An amount cannot be negative']);
  await app.tap('Close', 'Discard');

  await addCost(app, ' Table  fee ', '75');
  await addCost(app, 'Parking', '12,50');
  await addCost(app, 'Lunch', '9');
  await app.tap('Table fee, $75.00');
  await app.fill('Amount', '80');
  await done(app);
  expect(figures(app).Total).toBe('$101.50');
  await swipeDelete(app, 'Parking, $12.50');
  await app.tap('Lunch, $9.00', 'Delete', 'Delete');
  expect(textIn(app, /^(Table fee|Parking|Lunch), /)).toMatch(/\$80.00$/);

  await app.launch();
  await app.tap(tab('Analytics'));
  expect(figures(app)['Daily costs']).toBe('$0.00');
  await app.tap(choice('7 days'));
  expect(figures(app)['Net profit']).toBe('-$80.00');
});

test('a half-entered daily cost comes back after a restart', async ({ launch }) => {
  const app = await launch();
  await app.tap(tab('Analytics'), 'Daily costs', 'Add cost');
  await fillAll(app, { Label: 'Lunch', Amount: '12,5' });
  await app.launch();
  await done(app);
  await app.tap(tab('Analytics'));
  expect(figures(app)['Daily costs']).toBe('$12.50');
});
