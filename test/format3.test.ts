import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { newEntry } from '../src/shared/ledger/entry/state';
import { typedInBox } from '../src/shared/ledger/reports/cashBox';
import { ownersOf } from '../src/shared/ledger/reports/owed';
import { daysOf, periodOfShow } from '../src/shared/ledger/reports/periods';
import { offerRateOf, pinnedIdsOf } from '../src/shared/ledger/reports/shopSettings';
import { listStock } from '../src/shared/ledger/reports/stock/inventory';
import { totalsIn, totalsOf } from '../src/shared/ledger/reports/totals';
import { chooseList } from '../src/shared/redux/stock/importThunks';
import { exportFrom, importTo, ledgerOf, openDevice } from './device';
import { phone } from './fakes/phoneFiles';
import { sheets } from './fakes/phoneTransfer';
import { Shop } from './shop';
import { ledgerPath } from './storeRig';
import { Till } from './till';

// The fixture's README tells the story from which every figure here is worked out.
const ROOT = join(__dirname, 'fixtures/format-3');
const frozen = (path: string) => readFileSync(join(ROOT, path));
const [FRIDAY, SATURDAY, SUNDAY] = ['2027-01-08', '2027-01-09', '2027-01-10'];

beforeEach(() => {
  sheets.reset();
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(`${SUNDAY}T12:00-05:00`));
});
afterEach(() => jest.restoreAllMocks());

async function openStored() {
  for (const name of readdirSync(join(ROOT, 'ledger'))) {
    phone.put(ledgerPath(name), frozen(`ledger/${name}`));
  }
  for (const name of readdirSync(join(ROOT, 'values'))) {
    const text = String(frozen(`values/${name}`));
    await createAsyncStorage('card-shop-point').setItem(name.replace('.json', ''), text);
  }
  return openDevice();
}

const openImported = (name: string) => async () => {
  await importTo(await openDevice(), frozen(name));
  return openDevice();
};

const days = {
  [FRIDAY]: {
    revenueCents: 5400,
    grossCents: 5400 - 2000,
    taxCents: 400,
    netCents: 3400 - 400 - 12_000,
    netCashCents: 5400 - 13_000,
  },
  [SATURDAY]: {
    revenueCents: 6050 + 18_810 + 19_800 + 3000,
    // One box of the eleven that cost $1,130.
    soldCostCents: 2800 + (10_273 + 2000) + 14_400 + 1800,
    unknownRevenueCents: 0,
    taxCents: 550 + 1710 + 1800,
    feeCents: 489 + 15,
    knownGainCents: 32_000 - 25_000,
    untrackedCents: 1800,
    netCents: 47_660 - 31_273 + 7000 - 4060 - 504,
    netCashCents: 6050 - 13_000 + 32_000 - 1800 - 40_000 + 5000,
  },
  [SUNDAY]: {
    revenueCents: -3960,
    soldCostCents: -2000,
    taxCents: -360,
    feeCents: 0,
    lossCents: 300,
    netCents: -3960 + 2000 + 360 - 300,
    netCashCents: -2500 - 5000 - 10_000,
  },
};

/** Each row's name, copies left, their cost and its sell price. */
const stock = [
  ['Booster box', 10, 113_000 - 10_273, 16_000],
  ['Card 2, buy-in Jan 9', 1, 3900, 6000],
  ['Card 3, buy-in Jan 9', 1, 2600, 4000],
  ['Gengar', 1, 0, 10_000],
  ['Lugia', 1, 0, 20_000],
  ['Mew', 1, 2000 + 2500, 9000],
  ['Mew', 2, 4000, 4000],
  ['Pack', 19, 5700, 500],
  ['Rayquaza', 0, 0, 40_000],
  ['Umbreon', 1, 5000, 10_000],
  ['Umbreon', 1, 6500, 10_000],
];

const byId = (file: string) => {
  const records = Object.values(JSON.parse(file)).filter(Array.isArray).flat();
  return Object.fromEntries(records.map(record => [record.id, record]));
};

test.each([
  ['stored shop', openStored],
  ['export', openImported('export.json')],
  ['backup', openImported('backup.zip')],
])('the %s of format 3 opens whole', async (_, open) => {
  const app = await open();
  expect(app.getState().records).toMatchObject({ loaded: true, unreadable: [], damagedLines: 0 });
  expect(app.getState().toasts.problems).toEqual([]);
  const ledger = ledgerOf(app);

  for (const [dayKey, figures] of Object.entries(days)) {
    expect(totalsIn(ledger, dayKey, dayKey)).toMatchObject(figures);
  }
  const show = totalsOf(ledger, daysOf(ledger, periodOfShow(ledger.shows.values()[0])));
  expect(show.netCents).toBe(18_823 - 1900 - 12_000);
  expect(typedInBox(ledger.days.get(SATURDAY), 'floatCents')).toBe(30_000);
  expect(typedInBox(ledger.days.get(SATURDAY), 'countedCents')).toBe(18_000);

  const rows = listStock(ledger, { filter: 'all', sort: 'name', query: '', today: SUNDAY });
  expect(
    rows.map(({ item, left, leftCents }) => [item.name, left, leftCents, item.sellCents]).sort(),
  ).toEqual(stock);
  expect(rows.find(({ item }) => item.name === 'Lugia').potentialCents).toBe(20_000 - 14_000);
  expect(ownersOf(ledger)).toMatchObject([{ name: 'Robin', balanceCents: 14_400 - 10_000 }]);
  expect(pinnedIdsOf(ledger).map(id => ledger.items.get(id).name)).toEqual(['Pack']);
  expect(offerRateOf(ledger)).toBe(65);

  expect(byId(await exportFrom(app))).toMatchObject(byId(String(frozen('export.json'))));
});

/** The sale that Done makes of a sheet that was kept. */
function finished(app, { values, target }) {
  const till = new Till(Object.assign(new Shop().on(SUNDAY), { ledger: ledgerOf(app) }));
  till.entry = { ...newEntry('sale', target.id), ...values };
  return till.step('resume').done();
}

test.each([
  ['stored shop', openStored],
  ['backup', openImported('backup.zip')],
])('the sale on hold in the %s of format 3 can be finished', async (_, open) => {
  const app = await open();
  expect(app.getState().session.parked.map(draft => finished(app, draft))).toMatchObject([
    { cardCount: 2, cardNames: ['Pack'], totalCents: 1100, costBasisCents: 600 },
  ]);
});

test('the sale that format 3 left open can be finished', async () => {
  const app = await openStored();
  expect(finished(app, app.getState().session.draft)).toMatchObject({
    cardCount: 2,
    cardNames: ['Mew'],
    totalCents: 5500,
    costBasisCents: 2000,
  });
});

test('the list that format 3 shared imports back with no change', async () => {
  const app = await openStored();
  sheets.chosen = frozen('shared-list.csv');
  const preview = await app.dispatch(chooseList());
  expect(preview.match.update).toMatchObject({
    additions: [],
    prices: [],
    recounts: [],
    edits: [],
    notApplied: [],
    heldCopies: 38,
  });
});
