import { link, Shop } from '../../shop';
import { expect, test } from '../fixture';
import { textOf } from '../native/view';
import { alerts, figures, said, textsIn, today, withRole, words } from '../sight';
import { linkCard, RECORD, ringSale, swipeDelete, tab } from '../steps';
import {
  at,
  card,
  done,
  exportFrom,
  fillAll,
  fillEntry,
  importTo,
  sellCard,
  shopToday,
  snapshot,
  TODAY,
} from './steps';

function lotOfOne() {
  const shop = shopToday();
  const deal = shop.buyIn(10_000, { cardNames: ['Lugia'] });
  const [item] = shop.stock(deal, [{ name: 'Lugia', sellCents: 15_000 }]);
  return { shop, item };
}

/** Two phones open the same shop and each do their work. Then each imports the other's export. */
async function swap(launch, { entries }, { first, second, summary = undefined, after }) {
  let app = await launch({ entries });
  await first(app);
  const [fromFirst, firstPhone] = [await exportFrom(app), snapshot(app)];

  app = await launch({ entries });
  await second(app);
  const fromSecond = await exportFrom(app);
  await importTo(app, fromFirst, () => summary?.(app, 'second'));
  await app.tap(tab('Sell'));
  await after(app);

  app = await launch(firstPhone);
  await importTo(app, fromSecond, () => summary?.(app, 'first'));
  await app.tap(tab('Sell'));
  await after(app);
  return app;
}

/** Resolves with the question that it asks. */
async function correctBuyIn(app, amount) {
  await app.tap(/^Buy-in, /, 'Edit');
  await fillEntry(app, { amount });
  await app.tap('Done');
  const question = words(app);
  await app.tap('Correct', 'Back');
  return question;
}

test('case 24: a fixed sale outlives a correction of its buy-in, and the import names it', async ({
  launch,
}) => {
  const { shop, item } = lotOfOne();
  shop.sell(1500, { links: [link(item)] });
  shop.sell(700, { cardNames: ['Pichu'] });
  await swap(launch, shop, {
    async first(app) {
      expect(await correctBuyIn(app, '90')).toContain('Past profit rises by $10.00');
    },
    async second(app) {
      await app.swipe(app.pointOn(/^Sale, Pichu/), { x: -150, y: 0 });
      await app.tap('Delete');
      expect(words(app)).toMatch(/Pichu, \w+ \d+, \d{4}: \$7\.00, Cash\./);
      await app.tap('Delete', /^Sale, Lugia/, 'Edit');
      await fillEntry(app, { amount: '150' });
      await done(app);
      await app.tap('Back');
    },
    async summary(app, which) {
      if (which === 'second') return;
      await app.tap(/^Updated/);
      expect(withRole(app, 'listitem').map(textOf)).toEqual([
        expect.stringMatching(/^Sale of Pichu, .*Will be deleted: \$7\.00$/),
        expect.stringMatching(/^Sale of Lugia, .*Total price: \$15\.00 → \$150\.00$/),
      ]);
    },
    after: app => expect(today(app)).toMatchObject({ revenue: '$150.00', profit: '$60.00' }),
  });
});

test('case 26: a sale takes the cost that the other phone corrected', async ({ launch }) => {
  const last = await swap(launch, lotOfOne().shop, {
    first: app => correctBuyIn(app, '60'),
    second: app => sellCard(app, 'Lugia'),
    async after(app) {
      await app.launch();
      expect(today(app).profit).toBe('$90.00');
    },
  });
  await last.tap(/^Buy-in, /, 'Delete');
  expect(words(last)).toContain('1 card from it has been sold or traded');
  expect(words(last)).not.toContain('leave inventory');
  await last.tap('Edit');
  expect(last.valueOf('Amount paid')).toBe('60');
});

test('case 30: a recount does not take off the other phone’s sales twice', async ({ launch }) => {
  const shop = shopToday();
  shop.addItem({ left: 10 });
  let sold;
  await swap(launch, shop, {
    async first(app) {
      await app.tap('Complete Sale');
      await linkCard(app, 'Charizard');
      await app.fill('Units of Charizard', '3');
      await done(app);
      sold = app.device.startedAt;
    },
    async second(app) {
      app.device.startedAt = sold + 600_000;
      await app.tap(tab('Inventory'), card('Charizard'), 'Edit');
      await app.fill('Quantity', '7');
      await done(app, 'Recount');
      await app.tap('Back');
    },
    async after(app) {
      await app.tap(tab('Inventory'), card('Charizard'));
      expect(figures(app).Left).toBe('7 of 10');
      expect(words(app)).toContain('Recount: 7 on hand');
    },
  });
});

test('each sells one of four and one reprices: two are left at the new price', async ({
  launch,
}) => {
  const shop = shopToday();
  shop.addItem({ left: 4 });
  await swap(launch, shop, {
    first: app => sellCard(app, 'Charizard'),
    async second(app) {
      await sellCard(app, 'Charizard');
      await app.tap(tab('Inventory'), card('Charizard'), 'Edit');
      await app.fill('Sell price', '30');
      await done(app);
      await app.tap('Back');
    },
    async after(app) {
      await app.tap(tab('Inventory'), card('Charizard'));
      expect(figures(app)).toMatchObject({ Left: '2 of 4', 'Sell price': '$30.00' });
    },
  });
});

test('both sell the only copy: both sales stay, oversold by 1', async ({ launch }) => {
  const shop = shopToday();
  shop.addItem();
  await swap(launch, shop, {
    first: app => sellCard(app, 'Charizard'),
    second: app => sellCard(app, 'Charizard'),
    summary: app => expect(words(app)).toContain('Charizard is oversold by 1'),
    async after(app) {
      await app.tap(tab('History'));
      expect(app.names(RECORD)).toHaveLength(2);
      await app.tap(tab('Inventory'));
      expect(said(app, card('Charizard'))).toContain('Oversold by 1');
    },
  });
});

test('both stock one buy-in, and end with one set of its cards', async ({ launch }) => {
  const shop = shopToday();
  shop.buyIn(10_000, { cardCount: 2, cardNames: ['Xatu', 'Yanma'] });
  const stockAndSell = name => async app => {
    await app.tap(RECORD, 'Add cards to inventory');
    await fillAll(app, { 'Value 1': '100', 'Value 2': '100' });
    await done(app);
    await app.tap('Back');
    await sellCard(app, name);
  };
  await swap(launch, shop, {
    first: stockAndSell('Xatu'),
    second: stockAndSell('Yanma'),
    async after(app) {
      expect(today(app).profit).toBe('$100.00');
      await app.tap(/^Buy-in, /);
      const sold = expect.stringContaining('0 of 1 left · cost $50.00');
      expect(textsIn(app, /^(Xatu|Yanma), NM/)).toEqual([sold, sold]);
    },
  });
});

test('a delete on a phone whose clock is five minutes slow wins', async ({ launch }) => {
  let app = await launch({ startedAt: at(`${TODAY}T12:00`) });
  await ringSale(app, '45');
  const [withSale, firstPhone] = [await exportFrom(app), snapshot(app)];

  app = await launch({ startedAt: at(`${TODAY}T11:55`) });
  await importTo(app, withSale);
  await app.tap(tab('History'));
  await swipeDelete(app, RECORD);
  const without = await exportFrom(app);

  app = await launch(firstPhone);
  await importTo(app, without, () =>
    expect(figures(app)).toMatchObject({ Added: '0', Skipped: '0' }),
  );
  await app.tap(tab('History'));
  expect(words(app)).toContain('No sales yet');
});

test('two floats are both shown and can be added, and a refused one leaves the last', async ({
  launch,
}) => {
  async function phoneWithFloat(float, time) {
    const opened = await launch({ startedAt: at(`${TODAY}T${time}`) });
    await opened.tap('Cash box');
    await opened.fill('Float', float);
    await opened.tap('Back');
    return opened;
  }
  const theirs = await exportFrom(await phoneWithFloat('100', '12:30'));
  const app = await phoneWithFloat('500', '12:00');
  await importTo(app, theirs, () =>
    expect(words(app)).toContain('a float from each device: $500.00 and $100.00'),
  );
  await app.tap(tab('Sell'), 'Cash box', 'Add them: $600.00');
  expect(figures(app).Expected).toBe('$600.00');

  await app.fill('Float', '2');
  await app.type('00+50');
  await app.tap('Back', 'Cash box');
  expect(app.valueOf('Float')).toBe('600');
});

test('a sale that both refunded says so until one refund is deleted', async ({ launch }) => {
  const [a, b] = [new Shop('a').on('2027-01-05'), new Shop('b').on(TODAY)];
  const sale = a.sell(6500);
  b.merge(a.entries);
  a.refund(sale);
  b.refund(sale);
  a.merge(b.entries);
  const app = await launch({ entries: a.entries });
  await app.tap(tab('History'), /^Sale, /);
  expect(alerts(app)).toEqual([expect.stringMatching(/^The refunds hold more money/)]);
  await app.tap('Remove the refund of $65.00 on Jan 6, 2027', 'Delete');
  expect(alerts(app)).toEqual([]);
});
