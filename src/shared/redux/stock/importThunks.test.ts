import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { exportFrom, importTo, ledgerOf, openDevice } from '../../../../test/device';
import { phone } from '../../../../test/fakes/phoneFiles';
import { sheets } from '../../../../test/fakes/phoneTransfer';
import { Shop } from '../../../../test/shop';
import { manaBoxList } from '../../../../test/stockLists';
import { listStock } from '../../ledger/reports/stock/inventory';
import { countUnsaved } from '../backup/backupSlice';
import { LimitReached } from '../ledger/commit';
import { storeTransaction } from '../ledger/recordThunks';
import { changeSettings } from '../session/settingsSlice';
import type { AppStore } from '../store';
import { shareStock } from './bulkThunks';
import { applyList, chooseList, undoImport } from './importThunks';

beforeEach(sheets.reset);

const choices = {
  intent: 'update',
  costRule: { by: 'nothing' },
  updatePrices: true,
  recount: false,
} as const;
const rowsOf = (app: AppStore) =>
  listStock(ledgerOf(app), { filter: 'all', sort: 'name', query: '', today: '2027-01-06' });

afterEach(() => jest.useRealTimers());

async function premiumDevice() {
  const app = await openDevice();
  await app.dispatch(changeSettings({ premiumActive: true }));
  return app;
}

function choose(app: AppStore, content: string | Buffer) {
  sheets.chosen = content;
  return app.dispatch(chooseList());
}

const pricedAt77 = (rows: number) =>
  manaBoxList(rows)
    .replace('Purchase price,', 'Price,')
    .replace(/,[\d.]+,false/g, ',77,false');

test('a list’s cards and prices are in no backup from the moment that they are imported', async () => {
  const app = await premiumDevice();
  const unsaved = async (device = app) => {
    await device.dispatch(countUnsaved());
    return device.getState().backups.unsaved;
  };
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ['setTimeout', 'setImmediate', 'nextTick'],
  });
  const later = () => jest.setSystemTime(Date.now() + 60_000);
  await exportFrom(app);
  for (const list of [manaBoxList(6), pricedAt77(6)]) {
    later();
    await app.dispatch(applyList(await choose(app, list), choices));
    expect(await unsaved()).toEqual({ records: 6, photos: 0, parked: 0, overdue: false });
    await exportFrom(app);
    expect(await unsaved()).toMatchObject({ records: 0 });
  }
  later();
  await app.dispatch(undoImport());
  expect(await unsaved()).toMatchObject({ records: 6 });

  later();
  const file = await exportFrom(app);
  phone.reset(phone.platform);
  await createAsyncStorage('card-shop-point').clear();
  const other = await openDevice();
  await importTo(other, file);
  expect(await unsaved(other)).toMatchObject({ records: 0 });
});

test('on the free plan a list goes in whole or not at all, and its prices can always be updated', async () => {
  const app = await openDevice();
  const six = await choose(app, manaBoxList(6));
  await expect(app.dispatch(applyList(six, choices))).rejects.toEqual(new LimitReached('item', 6));
  expect([rowsOf(app), app.getState().stock]).toMatchObject([[], { lastImport: null }]);

  await app.dispatch(changeSettings({ premiumActive: true }));
  await app.dispatch(applyList(six, choices));
  await app.dispatch(changeSettings({ premiumActive: false }));
  await app.dispatch(applyList(await choose(app, pricedAt77(6)), choices));
  expect(rowsOf(app).map(row => row.item.sellCents)).toEqual(Array(6).fill(7700));
});

test('a sale is stored in the middle of an import, and a second Apply adds nothing', async () => {
  const app = await premiumDevice();
  const preview = await choose(app, manaBoxList(3100));
  const importing = [1, 2].map(() => app.dispatch(applyList(preview, choices)));
  await new Promise(resolve => (phone.after = (_, path) => path.includes('batch') && resolve()));
  await app.dispatch(storeTransaction(new Shop().input('sale', 500)));
  expect(rowsOf(app)).toEqual([]);
  await Promise.all(importing);
  for (const device of [app, await openDevice()]) {
    expect([rowsOf(device).length, ledgerOf(device).liveCounts.sale]).toEqual([3100, 1]);
  }
});

test('an import that changes nothing leaves the one before it to be undone', async () => {
  const app = await premiumDevice();
  for (let times = 0; times < 2; times += 1) {
    await app.dispatch(applyList(await choose(app, manaBoxList(6)), choices));
  }
  await app.dispatch(undoImport());
  expect([rowsOf(app), app.getState().stock.lastImport]).toEqual([[], null]);
});

test('a shared list leaves as UTF-8 CSV, in which a name is no formula', async () => {
  const shop = new Shop();
  shop.addItem({ name: '+2 Macé' });
  const app = await openDevice(shop.entries);
  await app.dispatch(shareStock(rowsOf(app), true));
  const [{ name, type, bytes }] = sheets.sent;
  expect([name.endsWith('.csv'), type]).toEqual([true, 'text/csv']);
  expect(String(bytes)).toContain("\r\n'+2 Macé,,,,NM,1,25.00,10.00,10.00,2027-01-06,,USD,");
  expect((await choose(app, bytes))?.match.update).toMatchObject({ additions: [], heldCopies: 1 });
});
