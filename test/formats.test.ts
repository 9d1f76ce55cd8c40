import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { listStock } from '../src/shared/ledger/reports/inventory';
import { totalsIn } from '../src/shared/ledger/reports/totals';
import { exportFrom, importTo, ledgerOf, openDevice } from './device';
import { exportOf, fileWith, importInto, plain, recordsOf, send } from './exports';
import { phone } from './fakes/phoneFiles';
import { link, Shop } from './shop';
import { ledgerPath } from './storeRig';

// Sellers hold files like these, so they are never to be remade.
const fixture = (format: number, ...path: string[]) =>
  join(__dirname, `fixtures/format-${format}`, ...path);
const exportedIn = (format: number) => readFileSync(fixture(format, 'export.json'), 'utf8');

function openStored(format: number) {
  for (const name of readdirSync(fixture(format, 'ledger'))) {
    phone.put(ledgerPath(name), readFileSync(fixture(format, 'ledger', name)));
  }
  return openDevice();
}

async function openImported(format: number) {
  await importTo(await openDevice(), exportedIn(format));
  return openDevice();
}

const sources = [
  ['stored ledger', openStored],
  ['export', openImported],
] as const;

const byId = (file: string) => {
  const records = Object.values(JSON.parse(file)).filter(Array.isArray).flat();
  return Object.fromEntries(records.map(record => [record.id, record]));
};

const stockIn = app =>
  listStock(ledgerOf(app), { filter: 'all', sort: 'name', query: '', today: '2027-01-06' }).map(
    ({ item, left, leftCents }) => [item.name, left, leftCents],
  );

/** The format of the device's own files, and of its export. */
async function formatsOf(app) {
  const header = phone.text(ledgerPath('header.jsonl')).split('\n').at(-1);
  return [header, await exportFrom(app)].map(text => JSON.parse(text).format);
}

test.each(sources)('the %s of format 1 opens whole', async (_, open) => {
  const app = await open(1);
  expect(app.getState().records).toMatchObject({
    loaded: true,
    unreadable: [],
    damagedLines: 0,
    currency: { code: 'USD', digits: 2 },
  });
  expect(Object.keys(recordsOf(ledgerOf(app)))).toHaveLength(24);
  expect(byId(await exportFrom(app))).toEqual(byId(exportedIn(1)));
  expect(await formatsOf(app)).toEqual([1, 1]);

  expect(totalsIn(ledgerOf(app), '2027-01-04', '2027-01-06')).toMatchObject({
    counts: { sale: 4, buyin: 2, tradein: 2 },
    revenueCents: 6000 + 3000 + 4500 + 4000,
    grossCents: 4500 + 1500 + 4500 + 2500,
    unknownRevenueCents: 3000 + 4500,
    costsCents: 7500,
    tradeGainCents: 5000 - 3333,
    untrackedCents: 900,
  });
  expect(stockIn(app)).toEqual([
    ['Black Lotus', 1, 4000],
    ['Charizard', 3, 3000],
    ['Flabébé', 0, 0],
    ['Lugia', 0, 0],
    ['Mew', 0, 0],
    ['Mewtwo', 0, 0],
    ['リザードン', 2, 6667],
  ]);
});

test.each(sources)('the %s of format 2 opens whole', async (_, open) => {
  const app = await open(2);
  expect(app.getState().records).toMatchObject({ loaded: true, unreadable: [], damagedLines: 0 });
  expect(byId(await exportFrom(app))).toEqual(byId(exportedIn(2)));
  expect(await formatsOf(app)).toEqual([2, 2]);
  expect(totalsIn(ledgerOf(app), '2027-01-02', '2027-01-03')).toMatchObject({
    revenueCents: 5000 + 11000 - 2500,
    soldCostCents: 2400 + 10000 - 1200,
    lossCents: 1000,
    cash: { cost: -1500 },
    untrackedCents: 0,
    byMethod: { cash: { inCents: 6000, outCents: 10000 + 2000 }, cashapp: { outCents: 4000 } },
  });
  expect(stockIn(app)).toEqual([
    ['Charizard', 5, 6000],
    ['Flabébé', 1, 0],
    ['Lugia', 0, 0],
    ['Lugia', 1, 8000],
    ['Mew', 3, 3000],
    ['Pichu', 1, 2000],
  ]);
  expect(ledgerOf(app).shows.values()).toMatchObject([{ name: 'Winter Expo' }]);
  expect(ledgerOf(app).days.get('2027-01-02').cashCounts.size).toBe(2);
});

test.each([
  [
    1,
    'a corrected lot and a deleted card',
    (shop, { deal, items }) => [shop.edit(deal, { amountCents: 1 }), shop.removeItem(items[0])],
  ],
  [2, 'a stock change', (shop, { items }) => shop.editItem(items[0], { left: 5 })],
  [2, 'a refund', (shop, { sale }) => shop.refund(sale)],
  [2, 'a newer payment method', shop => shop.sell(100, { method: 'card' })],
  [
    2,
    'a split',
    shop => shop.buyIn(2, { payments: ['cash', 'zelle'].map(method => ({ method, cents: 1 })) }),
  ],
])('books are in format %i after %s', async (format, _, change) => {
  const shop = new Shop();
  const deal = shop.buyIn(1000);
  const items = shop.stock(deal, [{ quantity: 2 }, {}]);
  change(shop, { deal, items, sale: shop.sell(900, { links: [link(items[0])] }) });
  const app = await openDevice(shop.entries);
  expect(await formatsOf(app)).toEqual([format, format]);
  expect('refunds' in JSON.parse(await exportFrom(app))).toBe(format === 2);
});

test('a format-1 sale keeps its saved cost on every device, until past sales are corrected', async () => {
  const [a, b] = [new Shop('a'), new Shop('b')];
  const lines = [{ itemId: plain.item.id, name: 'Mew', units: 1, costCents: 900 }];
  const order = { ...plain.order, lines, costBasisCents: 900 };
  await importInto(a, fileWith({ orders: [order], inventory: [{ ...plain.item, quantity: 3 }] }));
  a.on('2027-01-07').editItem(plain.item, { buyCents: 1600 });
  const costs = async () => {
    await send(a, b);
    return [a, b].map(shop => shop.record(order).costBasisCents);
  };
  expect(await costs()).toEqual([900, 900]);
  a.editItem(plain.item, { buyCents: 1700, correctPast: true });
  expect(await costs()).toEqual([1700, 1700]);
  expect(JSON.parse(await exportOf(a.ledger)).inventory).toMatchObject([
    { buyCents: 1700, firstBuyCents: 1500 },
  ]);
  a.undo();
  expect(await costs()).toEqual([900, 900]);
});
