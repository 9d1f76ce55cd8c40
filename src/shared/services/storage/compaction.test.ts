import range from 'lodash-es/range';
import sumBy from 'lodash-es/sumBy';
import { recordsOf } from '../../../../test/exports';
import { phone } from '../../../../test/fakes/phoneFiles';
import { ledgerFiles } from '../../../../test/ledgerFiles';
import { Shop } from '../../../../test/shop';
import { launched, ledgerPath, StoreRun } from '../../../../test/storeRig';
import { deleteRecord } from '../../ledger/changes/change';
import { saveItem } from '../../ledger/changes/stock/items';
import { allRecords } from '../../ledger/model/lookup';
import { asStored } from '../../ledger/model/records';
import { openFolder } from './folder';

jest.mock('../pace', () => require('../../../../test/noPace'));

const PAST = '2020-01-01';

/** Cards that have been repriced often, one of them deleted, and a past sale that was edited often. */
const shop = new Shop().on(PAST);
const cards = range(12).map(at => shop.addItem({ name: `Card ${at}` }));
shop.removeItem(cards[0]);
const sale = shop.sell(100);
for (let times = 0; times < 20; times += 1) shop.reprice(10);
for (let times = 0; times < 200; times += 1) shop.edit(sale, { notes: String(times) });
const files = ledgerFiles(shop.changes.flat());
const everything = recordsOf(shop.ledger);

const DAMAGE = '\n["inventory",{"id":"torn';

const sizeOfAll = () => sumBy([...phone.files.values()], 'length');

async function start(platform, flushed = async () => {}) {
  phone.reset(platform);
  for (const [name, text] of Object.entries(files)) {
    phone.put(ledgerPath(name), name === 'inventory.jsonl' ? text + DAMAGE : text);
  }
  return launched({ flushed });
}

async function expectWhole(records = everything) {
  const run = await launched({ flushed: async () => {} });
  expect(recordsOf(run.snapshot.ledger)).toEqual(records);
  expect(run.snapshot).toMatchObject({ unreadable: [], damagedLines: 1 });
  return run;
}

describe.each(['ios', 'android'] as const)('on %s', platform => {
  test('compaction keeps every record, tombstones and damaged lines too, in a tenth of the room', async () => {
    const run = await start(platform);
    const before = sizeOfAll();
    await run.store.compact();
    expect(sizeOfAll()).toBeLessThan(before / 10);
    const compacted = new Map(phone.files);
    await (await expectWhole()).store.compact();
    expect(phone.files).toEqual(compacted);
  });

  test.each(['stepsUntilKill', 'freeBytes'])(
    'stopped by %s at any step, it loses nothing',
    async limit => {
      await (await start(platform)).store.compact();
      const [size, written] = [sizeOfAll(), phone.bytesWritten];
      // Byte by byte where a file is sealed and the old one removed.
      const seals = [JSON.stringify(allRecords(shop.ledger).slice(1)).length, written];
      for (const steps of [
        ...range(0, written, 397),
        ...seals.flatMap(at => range(at - 30, at + 6)),
      ]) {
        const run = await start(platform);
        phone[limit] = steps;
        await run.store.compact();
        phone.freeBytes = Infinity;
        await (await expectWhole()).store.compact();
        await expectWhole();
        expect(sizeOfAll()).toBeLessThan(3 * size);
      }
    },
  );

  test('the old file stays until the new one is flushed, and changes made meanwhile are kept', async () => {
    const flushes = [];
    const run = await start(platform, () => new Promise(resolve => flushes.push(resolve)));
    const compacting = run.store.compact();
    await new Promise(setImmediate);
    await run.save(
      saveItem(
        run.snapshot.ledger,
        { ...cards[1], formId: 'f', left: 1, name: 'Mew' },
        shop.moment,
      ),
    );
    await run.save(deleteRecord(run.snapshot.ledger, ['orders', sale], shop.moment));
    expect([flushes.length, phone.files.has(ledgerPath('inventory.jsonl'))]).toEqual([2, true]);
    for (const flush of flushes) flush();
    await compacting;
    expect(phone.files.has(ledgerPath('inventory.jsonl'))).toBe(false);
    const { snapshot } = await expectWhole(recordsOf(run.snapshot.ledger));
    expect([snapshot.ledger.items.get(cards[1].id).name, snapshot.ledger.liveCounts.sale]).toEqual([
      'Mew',
      0,
    ]);
  });

  test('a sale is stored while the inventory is still being read', async () => {
    await start(platform);
    const folder = openFolder('ledger');
    const reading = [];
    const readInPieces = async (name, onPiece) => {
      if (name === 'inventory.jsonl') await new Promise(resolve => reading.push(resolve));
      return folder.readInPieces(name, onPiece);
    };
    const run = await new StoreRun({ readInPieces }).open();
    await run.store.waitFor('days');
    await run.save([asStored(new Shop('till').sell(4500))]);
    expect([reading.length, run.snapshot.loaded]).toEqual([1, false]);
    reading[0]();
    await run.store.loadAll();
    expect([
      run.snapshot.ledger.liveCounts.sale,
      run.snapshot.ledger.items.values().length,
    ]).toEqual([2, 12]);
  });
});
