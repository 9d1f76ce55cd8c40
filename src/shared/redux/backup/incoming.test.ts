import fc from 'fast-check';
import cloneDeep from 'lodash-es/cloneDeep';
import set from 'lodash-es/set';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { choose, exportFrom, importTo, ledgerOf, openDevice, until } from '../../../../test/device';
import { exportOf, fileWith, plain, read, recordsOf } from '../../../../test/exports';
import { phone } from '../../../../test/fakes/phoneFiles';
import { sheets } from '../../../../test/fakes/phoneTransfer';
import { generateRecords } from '../../../../test/generate';
import { link, Shop } from '../../../../test/shop';
import { emptyLedger, type Ledger } from '../../ledger/model/ledger';
import { withRecords } from '../../ledger/model/ledgerEdit';
import { allRecords } from '../../ledger/model/lookup';
import { kinds, type StoredRecord } from '../../ledger/model/records';
import { upgraded } from '../../ledger/model/upgrade';
import { historyPage } from '../../ledger/reports/history';
import { rankCards } from '../../ledger/reports/ranking';
import { listStock, stockTotals } from '../../ledger/reports/stock/inventory';
import { totalsIn } from '../../ledger/reports/totals';
import { lineOf } from '../../services/storage/lines';
import { limits } from '../../services/sync/sizeLimit';
import { transfer } from '../../services/sync/transfer';
import { dateText } from '../../utils/dates/dateText';
import { addDays, dayKeyAt } from '../../utils/dates/days';
import { Refusal } from '../../utils/refusal';
import { launch } from '../launch/launch';
import { hasRoomFor } from '../ledger/commit';
import { removeRecord } from '../ledger/recordThunks';
import { gapsAccepted } from '../session/sessionSlice';
import { createAppStore } from '../store';
import { applyImport, previewImport } from './incoming';
import { exportLedger, offerFile } from './outgoing';

beforeEach(sheets.reset);

const DOLLARS = { code: 'USD', digits: 2 };
const ignore = () => {};
const history = (orders: number) =>
  generateRecords({ orders, items: orders / 20, photos: orders / 20, today: '2026-12-01' });
const recordsIn = (entries: StoredRecord[]) =>
  recordsOf(withRecords(emptyLedger, entries.map(upgraded)));
const cached = () =>
  [...phone.files.keys(), ...phone.folders].filter(path => path.startsWith(phone.caches));
const oneSale = () => {
  const shop = new Shop().on('2026-12-01');
  shop.sell(4500);
  return shop.entries;
};

describe.each(['ios', 'android'] as const)('on %s', platform => {
  beforeEach(() => phone.reset(platform));

  test('an export reaches another phone whole, past the free limits, and stays after a relaunch', async () => {
    const entries = history(1200);
    const file = await exportFrom(await openDevice(entries));
    phone.reset(platform);
    const app = await openDevice();
    expect(await importTo(app, file)).toMatchObject({
      added: entries.length,
      updated: 0,
      skipped: 0,
    });
    expect(await importTo(app, file)).toMatchObject({
      added: 0,
      updated: 0,
      skipped: entries.length,
    });
    expect(recordsOf(ledgerOf(await openDevice()))).toEqual(recordsIn(entries));
    expect(cached()).toEqual([]);
  });

  test('an older version does not replace a newer one in a file that could not be read', async () => {
    const shop = new Shop().on('2026-12-01');
    const sale = shop.sell(1500);
    const older = await exportOf(shop.ledger);
    shop.edit(sale, { amountCents: 15000 });
    await openDevice(shop.entries);
    phone.unreadable.add(`${phone.documents}/ledger/2026-12-01.jsonl`);
    const app = await openDevice();
    app.dispatch(gapsAccepted());
    expect(await importTo(app, older)).toMatchObject({ added: 1 });
    phone.unreadable.clear();
    expect(totalsIn(ledgerOf(await openDevice()), '', '9999').revenueCents).toBe(15000);
  });

  test('costs that an import moves are stored, so that launch shows them from today alone', async () => {
    const today = dayKeyAt(Date.now());
    const shop = new Shop().on(addDays(today, -3));
    const deal = shop.buyIn(10000);
    const [card] = shop.stock(deal, [{}]);
    const other = new Shop('b').on(today);
    other.merge(shop.entries);
    other.sell(15000, { links: [link(card)] });
    shop.edit(deal, { amountCents: 6000 });
    await importTo(await openDevice(other.entries), await exportOf(shop.ledger));
    const app = createAppStore();
    await app.dispatch(launch());
    expect(ledgerOf(app).dayKeys).toEqual([today]);
    expect(totalsIn(ledgerOf(app), today, today).grossCents).toBe(9000);
  });

  test('an empty file says so, and backing out of the picker says nothing', async () => {
    const app = await openDevice();
    expect(await app.dispatch(previewImport())).toBeNull();
    await expect(choose(app, '')).rejects.toThrow('It is empty');
  });

  test('an export that cannot be written whole is not offered or kept', async () => {
    const app = await openDevice(history(100));
    phone.after = (_, path) => path.includes('/exports/') && phone.unwritable.add(path);
    await expect(exportFrom(app)).rejects.toThrow();
    phone.after = ignore;
    phone.unwritable.clear();
    phone.freeBytes = 5000;
    await expect(exportFrom(app)).rejects.toThrow();
    expect(sheets.shared).toEqual([]);
    expect(cached()).toEqual([`${phone.caches}/exports`]);
    expect(app.getState().settings.lastExportAt).toBeNull();
  });
});

test('an export counts only once it has left, and is swept later', async () => {
  const app = await openDevice(oneSale());
  sheets.dismissed = true;
  const unsent = await app.dispatch(exportLedger());
  expect([unsent.sent, app.getState().settings.lastExportAt]).toEqual([false, null]);
  Object.assign(sheets, { dismissed: false, saveFails: true });
  const refused = await app.dispatch(offerFile(unsent, 'device'));
  expect(refused).toMatchObject({ sent: false, failure: expect.stringMatching(/not be saved/) });
  expect(app.getState().settings.lastExportAt).toBeNull();

  expect(await app.dispatch(offerFile(refused, 'share'))).toMatchObject({ sent: true });
  const { deviceId, lastExportAt } = (await openDevice()).getState().settings;
  const file = JSON.parse(sheets.sent[0].bytes.toString());
  expect(file).toMatchObject({ format: 1, deviceId, exportedAt: lastExportAt, currency: 'USD' });
  await transfer.sweep();
  expect(cached()).toEqual([]);
});

test('an oversized file is refused before it is copied', async () => {
  sheets.reportedSize = 3000 * 2 ** 20;
  await expect(choose(await openDevice(), '{}')).rejects.toThrow(/is 3000 MB.*most.*2047 MB/);
  expect(sheets.copies).toBe(0);
});

test('writing and reading stop at the same size', async () => {
  const app = await openDevice(history(1000));
  const file = await exportFrom(app);
  const limit = jest.replaceProperty(limits, 'export', file.length / 2 ** 20);
  expect((await importTo(app, await exportFrom(app))).added).toBe(0);
  limit.replaceValue((file.length - 1) / 2 ** 20);
  await expect(exportFrom(app)).rejects.toThrow('the most that a file holds');
  await expect(choose(app, file)).rejects.toThrow('the most that can be imported');
  limit.restore();
  expect(sheets.sent).toHaveLength(2);
});

test('a second import holds no copy of a record that the device has', async () => {
  const ledger = ledgerOf(await openDevice(history(200)));
  const own = new Set(allRecords(ledger).map(([, record]) => record));
  const { entries } = await read(await exportOf(ledger), 5000, ledger);
  expect(entries.filter(([, record]) => own.has(record))).toHaveLength(own.size);
});

test('an export that lacks a damaged line is marked partial', async () => {
  phone.put(`${phone.documents}/ledger/header.jsonl`, lineOf({ format: 1, currency: DOLLARS }));
  phone.put(`${phone.documents}/ledger/2026-11-30.jsonl`, '\n["orders",{"id":"to');
  expect(JSON.parse(await exportFrom(await openDevice(oneSale()))).partial).toBe(true);
  expect(sheets.shared).toEqual([expect.stringMatching(/-partial\.json$/)]);
});

describe('currency', () => {
  const inYen = fileWith({ currency: 'JPY', orders: [plain.order] });

  test('an empty ledger takes the file’s, but only at Apply', async () => {
    const app = await openDevice();
    expect((await choose(app, inYen)).adopting).toEqual({ code: 'JPY', digits: 0 });
    expect(app.getState().records.currency.code).toBe('USD');
    await importTo(app, inYen);
    expect((await openDevice()).getState().records.currency).toEqual({ code: 'JPY', digits: 0 });
  });

  test('any other ledger refuses it, naming both, even if its first sale came after the summary', async () => {
    const app = await openDevice();
    const preview = await choose(app, inYen);
    await app.dispatch((_, __, store) => store.commit(oneSale));
    await expect(app.dispatch(applyImport(preview))).rejects.toThrow(/in JPY.*in USD/);
    await expect(choose(app, inYen)).rejects.toThrow(/in JPY.*in USD/);
    await expect(choose(app, fileWith({ currency: 'USD', currencyDigits: 0 }))).rejects.toThrow(
      /USD with 0 decimals.*USD with 2 decimals/,
    );
  });
});

test('with a file unreadable, both refuse until the gaps are accepted, and the export is partial', async () => {
  await openDevice(oneSale());
  phone.unreadable.add(`${phone.documents}/ledger/2026-12-01.jsonl`);
  const app = await openDevice();
  await expect(exportFrom(app)).rejects.toThrow('some cannot be read');
  await expect(choose(app, fileWith({}))).rejects.toThrow('some cannot be read');

  app.dispatch(gapsAccepted());
  expect((await choose(app, await exportFrom(app))).head.partial).toBe(true);
  expect(sheets.shared).toEqual([expect.stringMatching(/-partial\.json$/)]);
  expect(app.getState().settings.lastExportAt).toBeNull();
  await expect(choose(app, fileWith({ currency: 'EUR' }))).rejects.toThrow('in EUR');
});

test('a sale made while an export is written is not half in it', async () => {
  const entries = history(100);
  const app = await openDevice(entries);
  const exporting = app.dispatch(exportLedger());
  await until(app, ({ jobs }) => jobs[0]?.fraction > 0);
  await app.dispatch((_, __, store) => store.commit(oneSale));
  expect((await exporting).records).toBe(entries.length);
  expect(allRecords(ledgerOf(app))).toHaveLength(entries.length + 1);
});

test('an export and the free limit wait for a delete that is still being stored', async () => {
  const shop = new Shop().on('2026-12-01');
  const [first, second] = [1, 2, 3].map(cents => shop.sell(cents));
  const app = await openDevice(shop.entries);
  expect(await app.dispatch(hasRoomFor('sale'))).toBe(false);
  app.dispatch(removeRecord(['orders', first]));
  expect(await app.dispatch(hasRoomFor('sale'))).toBe(true);
  app.dispatch(removeRecord(['orders', second]));
  const { orders } = JSON.parse(await exportFrom(app));
  expect(orders.filter(order => !order.deletedAt)).toMatchObject([{ totalCents: 3 }]);
});

describe('damaged exports', () => {
  const sound = readFileSync(join(__dirname, '../../../../test/fixtures/format-1/export.json'));
  const parsed = JSON.parse(sound.toString());
  const pathsIn = (value: unknown): string[][] =>
    typeof value === 'object' && value !== null
      ? Object.entries(value).flatMap(([key, inner]) => [
          [key],
          ...pathsIn(inner).map(path => [key, ...path]),
        ])
      : [];
  const odd = fc.oneof(
    fc.constantFrom(undefined, null, -1, 0, 0.5, 1e15, 1e300, '', '..', '__proto__', 'order-1'),
    fc.constantFrom(
      '0000-01-01',
      '9999-12-31',
      '0000-01-01T00:00:00+14:00',
      'sold',
      'tradein',
      [],
      {},
    ),
    fc.jsonValue({ maxDepth: 1 }),
  );
  const damaged = fc.oneof(
    {
      weight: 4,
      arbitrary: fc
        .tuple(fc.constantFrom(...pathsIn(parsed)), odd)
        .map(([path, value]) => JSON.stringify(set(cloneDeep(parsed), path, value))),
    },
    fc.nat(sound.length).map(end => sound.subarray(0, end)),
    fc
      .tuple(fc.nat(sound.length), fc.nat(20), fc.uint8Array({ maxLength: 2 }))
      .map(([at, cut, bytes]) =>
        Buffer.concat([sound.subarray(0, at), bytes, sound.subarray(at + cut)]),
      ),
  );

  /** Works out what the screens show, and gives the amounts among it. */
  function amountsShown(ledger: Ledger) {
    const dates = dateText('en-US');
    for (const kind of kinds) {
      for (const day of historyPage(ledger, { kind, query: 'a', enough: 100 }).days) {
        dates.withWeekday(day.dayKey);
        day.records.forEach(record => dates.time(record.createdAt));
      }
    }
    const range = ['0000-01-01', '9999-12-31'] as const;
    const { netCents, untrackedCents, netCashCents } = totalsIn(ledger, ...range);
    const stock = listStock(ledger, { filter: 'all', sort: 'age', query: '', today: '2027-01-06' });
    const ranked = rankCards(ledger, ...range).map(row => row.profitCents);
    return [
      netCents,
      untrackedCents,
      netCashCents,
      ...ranked,
      ...Object.values(stockTotals(stock)),
    ];
  }

  test('change nothing when checked, and are either refused in words or safe to keep', async () => {
    const outcomes = new Set();
    const holds = fc.asyncProperty(damaged, async content => {
      phone.reset();
      const app = await openDevice(oneSale());
      const before = [new Map(phone.files), app.getState().records];
      const preview = await choose(app, content).catch(error => {
        if (!(error instanceof Refusal)) throw error;
      });
      expect(phone.files).toEqual(before[0]);
      expect(app.getState().records).toBe(before[1]);
      outcomes.add(preview ? 'accepted' : 'refused');
      if (!preview) return;

      await app.dispatch(applyImport(preview));
      const reopened = await openDevice();
      expect(recordsOf(ledgerOf(reopened))).toEqual(recordsOf(ledgerOf(app)));
      expect(amountsShown(ledgerOf(reopened)).every(Number.isSafeInteger)).toBe(true);
      expect((await choose(reopened, await exportFrom(reopened))).plan.changes).toEqual([]);
    });
    await fc.assert(holds, { seed: 6, numRuns: 300 });
    expect(outcomes.size).toBe(2);
  });
});
