import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import omit from 'lodash-es/omit';
import { choose, exportFrom, importTo, ledgerOf, openDevice } from '../../../../test/device';
import { exportOf, recordsOf } from '../../../../test/exports';
import { phone } from '../../../../test/fakes/phoneFiles';
import { sheets } from '../../../../test/fakes/phoneTransfer';
import { jpegOf, PLACE, withLocation } from '../../../../test/pictures';
import { Shop } from '../../../../test/shop';
import { allRecords } from '../../ledger/model/lookup';
import { stamp } from '../../ledger/model/stamps';
import { fileNameOf } from '../../ledger/photos/photos';
import { StockListChosen } from '../../services/backup/openImport';
import { PART } from '../../services/backup/writeBackup';
import { photoFiles } from '../../services/photos/files';
import { Refusal } from '../../utils/refusal';
import { removeRecord, storeTransaction } from '../ledger/recordThunks';
import { photoActions, selectAttached } from '../photos/photoSlice';
import { parkEntry } from '../session/keptForms';
import { jobsCancelled } from '../work/workSlice';
import { countUnsaved, selectReminder } from './backupSlice';
import { applyImport } from './incoming';
import { backUp } from './outgoing';

const DAY_MS = 86_400_000;
const folder = () => `${phone.documents}/photos/`;
const nameOf = (number: number) =>
  `00000000-0000-4000-a000-${String(number).padStart(12, '0')}.jpg`;
const cached = () => [...phone.files.keys()].filter(path => path.startsWith(phone.caches));
const pictures = () =>
  Object.fromEntries(
    [...phone.files]
      .filter(([path]) => path.startsWith(folder()))
      .map(([path, bytes]) => [path.slice(folder().length), bytes]),
  );

/** A shop with a photo on a sale, a buy-in, a trade-in and a card. One spans several reads. */
async function openShop() {
  const shop = new Shop().on('2026-12-01');
  const owners = [
    ['order', shop.sell(4500)],
    ['deal', shop.buyIn(900)],
    ['deal', shop.trade(100)],
    ['inventory', shop.addItem()],
  ];
  owners.forEach(([ownerType, { id: ownerId }], at) => {
    const fileName = nameOf(at);
    const file = { fileName, width: 3, height: 4, dayKey: shop.today };
    const stamps = stamp(fileName.slice(0, -4), undefined, shop.moment);
    shop.apply([['photos', { ...stamps, ...file, ownerType, ownerId }]]);
    // A zip's own signatures can be among a picture's bytes.
    const data = `picture ${at} PK\x07\x08 PK\x03\x04 PK\x05\x06 \x80\xfe`;
    phone.put(folder() + fileName, jpegOf(data.repeat(at === 1 ? 10_000 : 20)));
  });
  return openDevice(shop.entries);
}

async function backupOf(app, to = 'device') {
  await app.dispatch(backUp(to));
  return sheets.sent.at(-1).bytes;
}

async function newPhone(platform = phone.platform) {
  phone.reset(platform);
  await createAsyncStorage('card-shop-point').clear();
  return openDevice();
}

async function unsaved(app) {
  await app.dispatch(countUnsaved());
  const { records, photos } = app.getState().backups.unsaved;
  return [records, photos];
}

beforeEach(sheets.reset);
afterEach(() => jest.restoreAllMocks());

describe.each([
  ['ios', 'android', 'share'],
  ['android', 'ios', 'device'],
])('from %s to %s', (from, to, way) => {
  beforeEach(() => phone.reset(from));

  test('an empty phone becomes the same, picture for picture', async () => {
    const shop = await openShop();
    const [records, files] = [recordsOf(ledgerOf(shop)), pictures()];
    const zip = await backupOf(shop, way);
    const [exportName, ...names] = Object.keys(unzipSync(zip));
    expect(exportName).toMatch(/^card-shop-point-.*\.json$/);
    expect(names).toEqual([0, 1, 2, 3].map(at => `photos/${nameOf(at)}`));

    const app = await newPhone(to);
    expect((await choose(app, zip)).backup.toAdd).toBe(4);
    expect(pictures()).toEqual({});
    phone.reset(to);
    expect(await importTo(await openDevice(), zip)).toMatchObject({
      added: 8,
      pictures: { added: 4 },
    });
    const reopened = await openDevice();
    expect([recordsOf(ledgerOf(reopened)), pictures(), cached()]).toEqual([records, files, []]);
    expect(await unsaved(reopened)).toEqual([0, 0]);
  });

  test('pictures are filled in for records that are skipped, and none is replaced', async () => {
    const shop = await openShop();
    const [files, json, zip] = [pictures(), await exportFrom(shop), await backupOf(shop)];
    const app = await newPhone(to);
    await importTo(app, json);
    phone.put(folder() + nameOf(0), 'this phone’s own');
    expect(await importTo(app, zip)).toMatchObject({ skipped: 8, pictures: { added: 3 } });
    expect(phone.text(folder() + nameOf(0))).toBe('this phone’s own');
    expect(pictures()[nameOf(1)]).toBe(files[nameOf(1)]);
  });

  test('a backup that is closed, cancelled or out of space counts for nothing', async () => {
    const app = await openShop();
    sheets.dismissed = true;
    expect((await app.dispatch(backUp(way))).sent).toBe(false);
    sheets.dismissed = false;
    phone.after = (_, path) =>
      phone.files.get(path)?.includes('picture 1') &&
      path.endsWith('.zip') &&
      app.dispatch(jobsCancelled(['backup']));
    jest.spyOn(Date, 'now').mockImplementation(
      (
        (time = Date.now()) =>
        () =>
          (time += 1000)
      )(),
    );
    await expect(app.dispatch(backUp(way))).rejects.toThrow(
      'The backup was cancelled, and no file was made',
    );
    phone.freeBytes = 100_000;
    await expect(backupOf(app, way)).rejects.toThrow();
    expect([sheets.sent, cached(), await unsaved(app)]).toEqual([[], [], [4, 4]]);
  });

  test.each(['stepsUntilKill', 'freeBytes'])(
    'a restore stopped by %s leaves only whole pictures, and finishes when repeated',
    async limit => {
      const shop = await openShop();
      const [records, files, zip] = [recordsOf(ledgerOf(shop)), pictures(), await backupOf(shop)];
      for (const steps of [500, 4000, 7000, 100_000, 250_000]) {
        const app = await newPhone(to);
        const preview = await choose(app, zip);
        phone[limit] = steps;
        await expect(app.dispatch(applyImport(preview))).rejects.toThrow();
        await new Promise(setImmediate);
        phone.relaunch();
        phone.freeBytes = Infinity;
        expect(files).toMatchObject(omit(pictures(), ['arriving.part']));
        const again = await openDevice();
        await importTo(again, zip);
        expect([recordsOf(ledgerOf(again)), pictures()]).toEqual([records, files]);
      }
    },
  );
});

test('no location leaves, nor a deleted photo, and what is left out is counted', async () => {
  const app = await openShop();
  phone.put(folder() + nameOf(0), withLocation(jpegOf('pixels')));
  phone.put(folder() + nameOf(1), `\0\0\0\x18ftypheic${PLACE}`);
  phone.put(folder() + nameOf(9), jpegOf('no row names this one'));
  await app.dispatch(removeRecord(['inventory', ledgerOf(app).items.values()[0]]));
  const { backup } = await app.dispatch(backUp('device'));
  expect([backup.parts[0].length, backup.written]).toEqual([3, [nameOf(0), nameOf(2)]]);
  expect(sheets.sent[0].bytes.includes('GPS')).toBe(false);
  expect(await unsaved(app)).toEqual([0, 1]);
});

test('a backup counts the photos whose pictures are on another device', async () => {
  const app = await openShop();
  expect((await app.dispatch(backUp('device'))).backup.elsewhere).toBe(0);
  phone.files.delete(folder() + nameOf(0));
  expect((await app.dispatch(backUp('device'))).backup.elsewhere).toBe(1);
});

test('a backup too large for one file comes in parts, which restore in any order', async () => {
  jest.replaceProperty(PART, 'bytes', 2000);
  const shop = await openShop();
  const files = pictures();
  const { backup } = await shop.dispatch(backUp('device'));
  expect(await unsaved(shop)).toEqual([0, 3]);
  for (const index of [1, 2]) {
    await shop.dispatch(backUp('device', { ...backup, index: index - 1 }));
  }
  expect(await unsaved(shop)).toEqual([0, 0]);
  expect(sheets.sent.map(({ name }) => name.slice(-11))).toEqual(
    [1, 2, 3].map(part => `-${part}-of-3.zip`),
  );
  const app = await newPhone();
  const absent = [];
  for (const { bytes } of sheets.sent.reverse()) {
    absent.push((await importTo(app, bytes)).pictures.absent);
  }
  expect([absent, pictures()]).toEqual([[2, 1, 0], files]);
});

describe('other archives', () => {
  let files, zip, entries, exportName;
  beforeEach(async () => {
    const shop = await openShop();
    [files, zip] = [pictures(), await backupOf(shop)];
    entries = unzipSync(zip);
    [exportName] = Object.keys(entries);
  });
  const zipped = content => Buffer.from(zipSync(content));

  /** The zip, with another size stated for one entry. */
  function stating(file: Buffer, name: string, size: number) {
    const copy = Buffer.from(file);
    copy.writeUInt32LE(size, copy.lastIndexOf(name) - 46 + 24);
    return copy;
  }

  test('one that was unpacked and zipped again restores, and its names reach no path', async () => {
    const renamed = Object.entries(entries).flatMap(([name, bytes]) => [
      [`../../My backup/${name}`, bytes],
      [`__MACOSX/._${name.replace('photos/', '')}`, Buffer.from('resource fork')],
    ]);
    const stray = { '../ledger/header.jsonl': jpegOf('x'), [nameOf(9)]: jpegOf('unnamed') };
    await importTo(await newPhone(), zipped({ ...Object.fromEntries(renamed), ...stray }));
    expect(pictures()).toEqual(files);
    const folders = [...phone.files.keys()].map(path => path.replace(/[^/]*$/, ''));
    expect(new Set(folders)).toEqual(
      new Set(['ledger', 'photos', 'backups'].map(name => `${phone.documents}/${name}/`)),
    );
  });

  test('a damaged picture is told of, and costs no other', async () => {
    zip[zip.indexOf('picture 2')] += 1;
    const { pictures: counts } = await importTo(await newPhone(), zip);
    expect(counts).toEqual({ added: 3, damaged: 1, absent: 0 });
    expect(pictures()[nameOf(2)]).toBeUndefined();
  });

  test('cut-off, foreign and oversized ones are refused in words, and change nothing', async () => {
    const app = await newPhone();
    const before = [new Map(phone.files), app.getState()];
    const MB = 2 ** 20;
    const swollen = zipped({ 'a.json': Buffer.alloc(20 * MB, ' ') });
    const changed = Buffer.from(zip);
    changed.write('9', changed.indexOf('4500'));
    for (const [content, words] of [
      ...[4, 30, 5000, -30, -1].map(end => [zip.subarray(0, end), 'stops part-way']),
      [changed, 'contents are damaged'],
      [zipped({}), 'not a backup'],
      [zipped({ 'word/document.xml': Buffer.from('<w/>') }), 'not a backup'],
      [zipped({ 'package.json': Buffer.from('{"name":"x"}') }), 'has no “format”'],
      [stating(zip, exportName, 1025 * MB), 'export in this file unpacks to 1025 MB'],
      [stating(zip, `photos/${nameOf(0)}`, 65 * MB), 'picture in this file unpacks to 65 MB'],
      [stating(zip, `photos/${nameOf(0)}`, 3000 * MB), 'This file unpacks to 3001 MB'],
      [swollen, 'over 100 times its size'],
      [stating(swollen, 'a.json', 1000), 'contents are damaged'],
    ]) {
      await expect(choose(app, content)).rejects.toThrow(words);
      expect(phone.files).toEqual(before[0]);
      expect(app.getState().records).toBe(before[1].records);
    }
    await expect(choose(app, 'Name,Quantity,Price\nMew,1,4')).rejects.toThrow(StockListChosen);
  });

  test('any changed byte is refused, or leaves only true pictures', async () => {
    const small = zipped({ ...entries, [`photos/${nameOf(1)}`]: jpegOf('small') });
    const sound = { ...files, [nameOf(1)]: jpegOf('small').toString('latin1') };
    const holds = fc.asyncProperty(fc.nat(small.length - 1), fc.nat(255), async (at, byte) => {
      const app = await newPhone();
      await importTo(app, Buffer.from(small).fill(byte, at, at + 1)).catch(error => {
        expect(error).toBeInstanceOf(Refusal);
        expect(recordsOf(ledgerOf(app))).toEqual({});
      });
      expect(sound).toMatchObject(pictures());
    });
    await fc.assert(holds, { seed: 5, numRuns: 150 });
  });
});

describe('what is in no backup', () => {
  const setClock = (time: number) => jest.useFakeTimers({ now: time, advanceTimers: true });
  const sell = (app, shop = new Shop()) => app.dispatch(storeTransaction(shop.input('sale', 100)));
  afterEach(() => jest.useRealTimers());

  test('an export covers the records, and only a backup the pictures', async () => {
    const app = await openShop();
    expect(await unsaved(app)).toEqual([4, 4]);
    await exportFrom(app);
    expect([await unsaved(app), selectReminder(app.getState())]).toEqual([[0, 4], 'overdue']);
    await backupOf(app);
    expect([await unsaved(app), selectReminder(app.getState())]).toEqual([[0, 0], null]);
    expect(await unsaved(await openDevice())).toEqual([0, 0]);
  });

  test('a sale counts nothing again, and is mentioned on Sell once it is a day old', async () => {
    const app = await openDevice();
    await unsaved(app);
    const counted = app.getState().backups.unsaved;
    await sell(app);
    expect(app.getState().backups.unsaved).toBe(counted);
    const soldAt = Date.now();
    for (const [days, reminder] of [
      [0.99, null],
      [1.01, 'overdue'],
    ]) {
      setClock(soldAt + days * DAY_MS);
      expect([await unsaved(app), selectReminder(app.getState())]).toEqual([[1, 0], reminder]);
    }
  });

  test('a clock that was wrong neither hides a new record nor nags of an exported one', async () => {
    const [app, shop, today] = [await openDevice(), new Shop(), Date.now()];
    setClock(today + 400 * DAY_MS);
    await sell(app, shop);
    await exportFrom(app);
    setClock(today);
    await sell(app, shop);
    expect(await unsaved(app)).toEqual([2, 0]);
    await exportFrom(app);
    expect(await unsaved(app)).toEqual([0, 0]);
  });
});

describe('what is on hold', () => {
  const photoId = '11111111-1111-4111-8111-111111111111';
  const draft = {
    route: { name: 'Entry', params: { kind: 'sale' } },
    values: { id: 'held-sale', kind: 'sale', notes: 'Red cap' },
    target: { id: 'held-sale', dayKey: '2027-01-06', updatedAt: null },
  };

  async function shopWithHold() {
    const app = await openShop();
    await backupOf(app);
    const size = { width: 4, height: 3 };
    const photo = {
      id: photoId,
      ownerType: 'order',
      ownerId: 'held-sale',
      size,
      pickedAt: 1,
      dayKey: '2027-01-06',
    };
    await photoFiles.restore(fileNameOf(photoId), Object.values(pictures())[0]);
    app.dispatch(
      photoActions.changesStaged([{ ...photo, action: 'add', ready: true, confirmed: false }]),
    );
    await app.dispatch(parkEntry(draft));
    return app;
  }

  async function parkedUnsaved(app) {
    await app.dispatch(countUnsaved());
    return app.getState().backups.unsaved.parked;
  }

  test('is in no backup until one is made, and comes back from it with its photo, once', async () => {
    const shop = await shopWithHold();
    await exportFrom(shop);
    expect(await parkedUnsaved(shop)).toBe(1);
    const zip = await backupOf(shop);
    expect(await parkedUnsaved(shop)).toBe(0);

    const app = await newPhone('android');
    for (let times = 0; times < 2; times += 1) await importTo(app, zip);
    expect((await openDevice()).getState().session.parked).toMatchObject([
      { values: { notes: 'Red cap' } },
    ]);
    expect(selectAttached(app.getState(), 'held-sale')).toMatchObject([{ id: photoId }]);
    expect(Object.keys(pictures())).toContain(fileNameOf(photoId));
  });

  test('leaves once the other phone has finished it', async () => {
    const app = await shopWithHold();
    const other = new Shop('other');
    other.sell(4500, { id: 'held-sale' });
    await importTo(app, await exportOf(other.ledger));
    expect((await openDevice()).getState().session.parked).toEqual([]);
  });
});

test('a delete is new to back up, and importing the backup names it and can bring it back', async () => {
  const app = await openShop();
  const zip = await backupOf(app);
  const [sale] = allRecords(ledgerOf(app)).filter(([list]) => list === 'orders');
  const sales = ledgerOf(app).liveCounts.sale;
  await new Promise(resolve => setTimeout(resolve, 3));
  await app.dispatch(removeRecord(sale));
  expect((await unsaved(app))[0]).toBe(1);

  await importTo(app, zip);
  expect(ledgerOf(app).liveCounts.sale).toBe(sales - 1);
  const preview = await choose(app, zip);
  expect(preview.plan.deletedHere).toMatchObject([['orders', { id: sale[1].id }]]);
  await app.dispatch(applyImport(preview, preview.plan.deletedHere));
  expect(ledgerOf(await openDevice()).liveCounts.sale).toBe(sales);
});
