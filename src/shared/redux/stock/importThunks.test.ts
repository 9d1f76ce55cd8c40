import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { exportFrom, importTo, ledgerOf, openDevice } from '../../../../test/device';
import { phone } from '../../../../test/fakes/phoneFiles';
import { sheets } from '../../../../test/fakes/phoneTransfer';
import { Shop } from '../../../../test/shop';
import { manaBoxList } from '../../../../test/stockLists';
import { listStock } from '../../ledger/reports/inventory';
import { countUnsaved } from '../backup/backupSlice';
import { LimitReached } from '../ledger/commit';
import { storeTransaction } from '../ledger/recordThunks';
import { changeSettings } from '../session/settingsSlice';
import type { AppStore } from '../store';
import { applyList, chooseList, recallImport, undoImport } from './importThunks';
import { shareStock } from './stockWork';

beforeEach(sheets.reset);

const choices = { costRule: { by: 'nothing' }, updatePrices: true, recount: false } as const;
const rowsOf = (app: AppStore) =>
  listStock(ledgerOf(app), { filter: 'all', sort: 'name', query: '', today: '2027-01-06' });

async function premiumDevice() {
  const app = await openDevice();
  await app.dispatch(changeSettings({ premiumActive: true }));
  return app;
}

function choose(app: AppStore, content: string | Buffer) {
  sheets.chosen = content;
  return app.dispatch(chooseList(() => {}));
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
  const later = () => new Promise(resolve => setTimeout(resolve, 3));
  await exportFrom(app);
  for (const list of [manaBoxList(6), pricedAt77(6)]) {
    await later();
    await app.dispatch(applyList(await choose(app, list), choices));
    expect(await unsaved()).toEqual({ records: 6, photos: 0, overdue: false });
    await exportFrom(app);
    expect(await unsaved()).toMatchObject({ records: 0 });
  }
  await later();
  await app.dispatch(undoImport());
  expect(await unsaved()).toMatchObject({ records: 6 });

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
  expect([rowsOf(app), app.getState().stock]).toMatchObject([[], { lastImport: null, work: null }]);

  await app.dispatch(changeSettings({ premiumActive: true }));
  await app.dispatch(applyList(six, choices));
  await app.dispatch(changeSettings({ premiumActive: false }));
  await app.dispatch(applyList(await choose(app, pricedAt77(6)), choices));
  expect(rowsOf(app).map(row => row.item.sellCents)).toEqual(Array(6).fill(7700));
});

test('a sale is stored in the middle of an import, and a second Apply is refused', async () => {
  const app = await premiumDevice();
  const preview = await choose(app, manaBoxList(3100));
  const importing = app.dispatch(applyList(preview, choices));
  await expect(app.dispatch(applyList(preview, choices))).rejects.toThrow('yet to finish');
  await new Promise<void>(resolve => app.subscribe(() => rowsOf(app).length > 0 && resolve()));
  await app.dispatch(storeTransaction(new Shop().input('sale', 500)));
  expect(rowsOf(app).length).toBeLessThan(3100);
  await importing;
  expect(rowsOf(await openDevice())).toHaveLength(3100);
});

test('an import that fills the disk says so, and Apply finishes it', async () => {
  const app = await premiumDevice();
  const preview = await choose(app, manaBoxList(1400));
  phone.freeBytes = 1_000_000;
  await expect(app.dispatch(applyList(preview, choices))).rejects.toThrow('stopped part-way');
  phone.freeBytes = Infinity;
  await app.dispatch(applyList(preview, choices));
  expect(rowsOf(app)).toHaveLength(1400);
  await app.dispatch(undoImport());
  expect(rowsOf(await openDevice())).toEqual([]);
});

test('an import that the app died in is shown as such at the next launch, and can be undone', async () => {
  const dying = await premiumDevice();
  const preview = await choose(dying, manaBoxList(1400));
  phone.stepsUntilKill = 1_000_000;
  await expect(dying.dispatch(applyList(preview, choices))).rejects.toThrow();
  phone.relaunch();
  const app = await openDevice();
  await app.dispatch(recallImport());
  expect(rowsOf(app).length).toBeGreaterThanOrEqual(1000);
  expect(rowsOf(app).length).toBeLessThan(1400);
  expect(app.getState().stock.lastImport?.finished).toBe(false);
  await app.dispatch(undoImport());
  await app.dispatch(recallImport());
  expect([rowsOf(app), app.getState().stock.lastImport]).toEqual([[], null]);
});

test('a shared list leaves as UTF-8 CSV, in which a name is no formula', async () => {
  const shop = new Shop();
  shop.addItem({ name: '+2 Macé' });
  const app = await openDevice(shop.entries);
  await app.dispatch(shareStock(rowsOf(app)));
  const [{ name, type, bytes }] = sheets.sent;
  expect([name.endsWith('.csv'), type]).toEqual([true, 'text/csv']);
  expect(String(bytes)).toContain("\r\n'+2 Macé,,,,NM,1,25.00,10.00,10.00,USD,2027-01-06,,");
  expect((await choose(app, bytes))?.match).toMatchObject({ additions: [], heldCopies: 1 });
});
