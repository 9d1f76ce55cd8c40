import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import reject from 'lodash-es/reject';
import { typedInBox } from '../src/shared/ledger/reports/cashBox';
import { listStock } from '../src/shared/ledger/reports/stock/inventory';
import { totalsIn } from '../src/shared/ledger/reports/totals';
import {
  applyList,
  chooseList,
  recallImport,
  undoImport,
} from '../src/shared/redux/stock/importThunks';
import { exportFrom, importTo, ledgerOf, openDevice } from './device';
import { phone } from './fakes/phoneFiles';
import { sheets } from './fakes/phoneTransfer';
import figures from './fixtures/shop-2.0.0/figures.json';
import { LAST_AFTERNOON, releasedFile, releasedFolder, releasedValues } from './releasedShop';

const exported = JSON.parse(String(releasedFile('export.json')));

beforeEach(() => {
  sheets.reset();
  jest.spyOn(Date, 'now').mockReturnValue(LAST_AFTERNOON);
});
afterEach(() => jest.restoreAllMocks());

async function openStored() {
  for (const folder of ['ledger', 'imports', 'backups', 'photos']) {
    for (const [name, bytes] of releasedFolder(folder)) {
      phone.put(`${phone.documents}/${folder}/${name}`, bytes);
    }
  }
  for (const [key, text] of releasedValues()) {
    await createAsyncStorage('card-shop-point').setItem(key, text);
  }
  return openDevice();
}

async function openImported(name: string) {
  await importTo(await openDevice(), releasedFile(name));
  return openDevice();
}

/** The cards as figures.json lists them. */
const cardsIn = app =>
  listStock(ledgerOf(app), { filter: 'all', sort: 'name', query: '', today: '2027-01-10' })
    .map(({ item, left, leftCents, costUnknown }) => ({
      name: item.name,
      left,
      leftCents: costUnknown ? null : leftCents,
      sellCents: item.sellCents,
    }))
    .sort((a, b) => a.name.localeCompare(b.name, 'en') || a.left - b.left);

/** A day as figures.json gives it, with only the methods by which money moved. */
function dayIn(app, dayKey: string) {
  const totals = totalsIn(ledgerOf(app), dayKey, dayKey);
  const day = ledgerOf(app).days.get(dayKey);
  const floatCents = typedInBox(day, 'floatCents');
  const moved = Object.entries(totals.byMethod)
    .map(([method, { inCents, outCents }]) => [method, { inCents, outCents }])
    .filter(([, { inCents, outCents }]) => inCents + outCents > 0);
  return {
    ...totals,
    byMethod: Object.fromEntries(moved),
    floatCents,
    expectedCents: floatCents + totals.netCashCents,
    countedCents: typedInBox(day, 'countedCents'),
  };
}

/** Saturday's $15 sale came back whole on Sunday. It needs no cost, and no longer cancels Sunday's $20. */
const noLongerCancelled = {
  '2027-01-09': { unknownRevenueCents: 11_300 - 1500 },
  '2027-01-10': { unknownRevenueCents: 2000 },
};

/** 2.0.0 made all 5 Ember Wyrm cost $26, though 3 had cost $20. One was then sold, for $22.40 of the $112. */
const noLongerRevalued = {
  '2027-01-10': { grossCents: -2233 + 2600 - 2240 },
  'Ember Wyrm': { leftCents: 11_200 - 2240 },
};
const cards = figures.cards.map(card => ({ ...card, ...noLongerRevalued[card.name] }));

function expectFigures(app) {
  for (const [dayKey, day] of Object.entries(figures.days)) {
    const expected = { dayKey, ...day, ...noLongerCancelled[dayKey], ...noLongerRevalued[dayKey] };
    expect({ dayKey, ...dayIn(app, dayKey) }).toEqual(expect.objectContaining(expected));
  }
  expect(cardsIn(app)).toEqual(cards);
}

/** What the seller typed in each record, and no later format may drop or reword. */
function typedIn(file) {
  const records = Object.values(file).filter(Array.isArray).flat();
  // The price of that purchase is now part of it.
  return reject(records, { kind: 'price', buyCents: 2600 }).map(
    ({ id, deletedAt, dayKey, name, cardNames, notes, label, fileName }) => ({
      id,
      deletedAt,
      dayKey,
      words: [name, cardNames, notes, label, fileName],
    }),
  );
}

describe.each(['ios', 'android'] as const)('on %s', platform => {
  beforeEach(() => phone.reset(platform));

  test.each([
    ['stored shop', openStored],
    ['export', () => openImported('export.json')],
    ['backup', () => openImported('backup.zip')],
  ])('the %s of 2.0.0 opens whole', async (_, open) => {
    const app = await open();
    expect(app.getState().records).toMatchObject({ loaded: true, unreadable: [], damagedLines: 0 });
    expectFigures(app);
    const again = JSON.parse(await exportFrom(app));
    expect(typedIn(again)).toEqual(expect.arrayContaining(typedIn(exported)));
    expectFigures(await openDevice());
  });
});

test('the first launch says which purchases of 2.0.0 are read anew, and the next says nothing', async () => {
  const told = app => app.getState().toasts.problems;
  expect(told(await openStored())).toEqual([expect.stringMatching(/Ember Wyrm.* \$3\.60 higher/)]);
  expect(told(await openDevice())).toEqual([]);
});

test('the backup of 2.0.0 brings its picture', async () => {
  await openImported('backup.zip');
  const path = `photos/${exported.photos[0].fileName}`;
  expect(phone.files.get(`${phone.documents}/${path}`)).toBe(releasedFile(path).toString('latin1'));
});

test('the backup of 2.0.0 changes nothing in the shop that made it', async () => {
  const app = await openStored();
  expect(await importTo(app, releasedFile('backup.zip'))).toMatchObject({ added: 0, updated: 0 });
  expectFigures(app);
});

test('the list that 2.0.0 shared imports back with no change', async () => {
  const app = await openStored();
  sheets.chosen = releasedFile('shared-list.csv');
  const preview = await app.dispatch(chooseList());
  expect(preview.match.update).toMatchObject({
    additions: [],
    prices: [],
    recounts: [],
    edits: [],
    heldCopies: 256,
    notApplied: [expect.stringMatching(/^Ember Wyrm: Buy price/)],
  });
  const everything = { costRule: { by: 'nothing' }, updatePrices: true, recount: true } as const;
  await app.dispatch(applyList(preview, everything));
  expectFigures(await openDevice());
});

test('the last list that 2.0.0 imported can be undone', async () => {
  const app = await openStored();
  await app.dispatch(recallImport());
  await app.dispatch(undoImport());
  const before = {
    'Frost Heron': { left: 2, leftCents: null, sellCents: 1000 },
    'Tidal Oracle': { sellCents: 3000 },
  };
  expect(cardsIn(await openDevice())).toEqual(
    cards
      .filter(card => card.name !== 'Quartz Newt')
      .map(card => ({ ...card, ...before[card.name] })),
  );
});
