import mapValues from 'lodash-es/mapValues';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { saveSetting } from '../src/shared/ledger/changes/shopSettings';
import { allRecords } from '../src/shared/ledger/model/lookup';
import { listStock } from '../src/shared/ledger/reports/stock/inventory';
import { totalsIn } from '../src/shared/ledger/reports/totals';
import { lineOf } from '../src/shared/services/storage/lines';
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

const formatOf = async app => JSON.parse(await exportFrom(app)).format;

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
  expect(await formatOf(app)).toBe(1);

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
  // A deal's count and names now include its stocked cards, and it keeps those that were typed.
  const asTyped = ({ typedCards: typed, ...record }) => ({
    ...record,
    ...(typed && { cardCount: typed.count, cardNames: typed.names }),
  });
  expect(mapValues(byId(await exportFrom(app)), asTyped)).toMatchObject(byId(exportedIn(2)));
  expect(await formatOf(app)).toBe(3);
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
  [
    1,
    'Reprice',
    (shop, { items }) => [shop.editItem(items[0], { sellCents: 5 }), shop.reprice(50)],
  ],
  [3, 'Cost as %', shop => shop.estimate(60, [shop.sell(100)])],
  [
    3,
    'a pin',
    (shop, { items }) =>
      shop.apply(saveSetting(shop.ledger, { kind: 'pin', itemId: items[0].id }, shop.moment)),
  ],
  [3, 'a stock change', (shop, { items }) => shop.editItem(items[0], { left: 5 })],
  [3, 'a refund', (shop, { sale }) => shop.refund(sale)],
  [3, 'a newer payment method', shop => shop.sell(100, { method: 'card' })],
  [
    3,
    'a split',
    shop => shop.buyIn(2, { payments: ['cash', 'zelle'].map(method => ({ method, cents: 1 })) }),
  ],
])('an export is in format %i after %s', async (format, _, change) => {
  const shop = new Shop();
  const deal = shop.buyIn(1000);
  const items = shop.stock(deal, [{ quantity: 2 }, {}]);
  change(shop, { deal, items, sale: shop.sell(900, { links: [link(items[0])] }) });
  const app = await openDevice(shop.entries);
  expect(await formatOf(app)).toBe(format);
  expect('refunds' in JSON.parse(await exportFrom(app))).toBe(format === 3);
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

describe('a deal’s card that 1.0.0 restocked', () => {
  const stored = (folder: string, name = '') =>
    join(__dirname, 'fixtures/restocked-1.0.0', folder, name);
  function open(folder: string) {
    for (const name of readdirSync(stored(folder))) {
      phone.put(ledgerPath(name), readFileSync(stored(folder, name)));
    }
    return openDevice();
  }
  const grossOf = app => totalsIn(ledgerOf(app), '', '9999').grossCents;

  test.each(['ledger', 'ledger-after-2.0.0'])(
    'has its profit back in %s, and says so once',
    async folder => {
      const app = await open(folder);
      expect(grossOf(app)).toBe(28_000);
      expect(app.getState().toasts.problems).toEqual([expect.stringContaining('$180.00 lower')]);
      const again = await openDevice();
      expect([grossOf(again), again.getState().toasts.problems]).toEqual([28_000, []]);
    },
  );

  test('is mended alike on two phones', async () => {
    const file = await exportFrom(await open('ledger'));
    phone.reset();
    const other = await open('ledger-after-2.0.0');
    expect(await importTo(other, file)).toMatchObject({ added: 0, updated: 0 });
  });

  test('is left alone once the seller has recounted it', async () => {
    const mended = allRecords(ledgerOf(await open('ledger'))).find(
      ([list]) => list === 'stockChanges',
    );
    const { itemId, dayKey } = mended[1];
    const at = '2027-01-09T12:00:00.000Z';
    const stamps = { id: 'recount', createdAt: at, updatedAt: at, deletedAt: null, deviceId: 'a' };
    phone.reset();
    const recount = { ...stamps, kind: 'recount', dayKey: '2027-01-09', itemId, units: 0 };
    phone.put(ledgerPath('2027-01-09.jsonl'), lineOf(['stockChanges', recount]));
    const app = await open('ledger-after-2.0.0');
    expect(ledgerOf(app).days.get(dayKey)?.stockChanges.has(mended[1].id)).toBeFalsy();
  });
});
