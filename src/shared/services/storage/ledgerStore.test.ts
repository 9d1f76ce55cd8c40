import { phone } from '../../../../test/fakes/phoneFiles';
import { link, Shop } from '../../../../test/shop';
import { launched, ledgerPath, storedText, StoreRun, TODAY } from '../../../../test/storeRig';
import { saveTransaction } from '../../ledger/changes/transactions';
import { NEWEST_FORMAT } from '../../ledger/model/formats';
import { findTransaction } from '../../ledger/model/lookup';
import { addDays } from '../../utils/dates/days';
import { Refusal } from '../../utils/refusal';
import { lineOf } from './lines';

const PAST = '2026-12-24';
const YEN = { code: 'JPY', digits: 0 };
const dayPath = dayKey => ledgerPath(`${dayKey}.jsonl`);
const journalPath = () => ledgerPath('journal.jsonl');
const addTo = (path, text) => phone.put(path, (phone.text(path) ?? '') + text);

describe.each(['ios', 'android'] as const)('on %s', platform => {
  let shop: Shop, run: StoreRun, item, oldSale;
  const latest = () => shop.changes.at(-1);
  const everything = () => storedText(shop.entries);

  beforeEach(async () => {
    phone.reset(platform);
    shop = new Shop().on(PAST);
    item = shop.addItem({ name: 'リザードンex 🔥', left: 2 });
    oldSale = shop.sell(2500, { links: [link(item)], notes: 'two\nlines\u2028"quoted"' });
    shop.on(TODAY).addCost(500);
    run = await launched();
    for (const change of shop.changes) await run.save(change);
  });

  test('records come back as they were saved, from files that hold only ASCII', async () => {
    shop.remove(oldSale);
    await run.save(latest());
    expect((await launched()).records).toBe(everything());
    expect([...phone.files.values()].join('')).toMatch(/^[\n -~]+$/);
  });

  test('opening reads today, and says that the rest is still to come', async () => {
    run = await new StoreRun().open();
    expect([run.records, run.snapshot.loaded]).toEqual([storedText(latest()), false]);
    await run.store.loadAll();
    expect([run.records, run.snapshot.loaded]).toEqual([everything(), true]);
  });

  test('the currency is fixed at first launch, and records that are live or unread keep it so', async () => {
    const unread = await new StoreRun().open(YEN);
    await expect(unread.store.changeCurrency({ currency: YEN })).rejects.toThrow('unread');
    await expect(run.store.changeCurrency({ currency: YEN })).rejects.toThrow(Refusal);
    run = await launched();
    expect([run.snapshot.currency.code, run.records]).toEqual(['USD', everything()]);
  });

  test('changes made at once each see the one before', async () => {
    const sellLast = () => {
      const input = shop.input('sale', 100, { links: [link(item)] });
      return run.store.commit(ledger => saveTransaction(ledger, input, shop.moment));
    };
    const results = await Promise.allSettled([sellLast(), sellLast()]);
    expect(results.map(result => result.status)).toEqual(['fulfilled', 'rejected']);
  });

  test.each([12.5, NaN])('a total of %d is refused, not confirmed and then lost', async total => {
    const before = everything();
    shop.sell(total);
    await expect(run.save(latest())).rejects.toThrow();
    expect([run.records, (await launched()).records]).toEqual([before, before]);
  });

  describe('a save that fails', () => {
    const failAfterWriting = () => {
      phone.after = operation => {
        if (operation === 'write') throw new Error('No answer');
      };
    };
    const troubles = {
      'on a full disk': () => (phone.freeBytes = 40),
      'on a journal that cannot be opened': () => phone.unwritable.add(journalPath()),
      'after it landed': failAfterWriting,
      'after it landed, in a journal that stays': () => {
        failAfterWriting();
        phone.undeletable.add(journalPath());
      },
    };

    test.each(Object.keys(troubles))('%s makes one sale when it is retried', async trouble => {
      const input = shop.input('sale', 4500, { links: [link(item)] });
      const save = () => run.store.commit(ledger => saveTransaction(ledger, input, shop.moment));
      troubles[trouble]();
      await expect(save()).rejects.toThrow();
      expect(run.records).toBe(everything());

      Object.assign(phone, { freeBytes: Infinity, after() {} });
      phone.unwritable.clear();
      phone.undeletable.clear();
      await save();
      const saved = [['orders', findTransaction(run.snapshot.ledger, input)]];
      await run.save([]);
      for (const { records, snapshot } of [run, await launched()]) {
        expect(records).toBe(storedText(shop.entries, saved));
        expect([snapshot.ledger.liveCounts.sale, snapshot.damagedLines]).toEqual([2, 0]);
      }
    });
  });

  test('a confirmed sale outlives a day file that cannot be written', async () => {
    phone.unwritable.add(dayPath(TODAY));
    shop.sell(100);
    await run.save(latest());
    const confirmed = everything();
    shop.sell(200);
    await expect(run.save(latest())).rejects.toThrow();
    expect((await launched()).records).toBe(confirmed);
  });

  test('a full disk at launch shows the journal’s records, and files them later', async () => {
    shop.edit(oldSale, { amountCents: 2600 });
    phone.freeBytes = lineOf(latest()).length + 200;
    await run.save(latest());
    run = await launched();
    expect(phone.files.has(journalPath())).toBe(true);
    expect([run.records, run.snapshot.damagedLines]).toEqual([everything(), 0]);

    shop.sell(100);
    await expect(run.save(latest())).rejects.toThrow();
    phone.freeBytes = Infinity;
    await run.save(latest());
    expect(phone.files.has(journalPath())).toBe(false);
    expect((await launched()).records).toBe(everything());
  });

  test.each([`${TODAY}.jsonl`, `${PAST}.jsonl`, 'inventory.jsonl', ''])(
    'an unreadable ledger/%s is reported, and a reload reads it',
    async name => {
      phone.unreadable.add(ledgerPath(name).replace(/\/$/, ''));
      run = await launched();
      expect(run.snapshot.unreadable).toHaveLength(1);
      shop.sell(100);
      await run.save(latest());
      await run.store.reload();
      expect(run.snapshot.unreadable).toHaveLength(1);

      phone.unreadable.clear();
      await run.store.reload();
      expect([run.records, run.snapshot.unreadable]).toEqual([everything(), []]);
    },
  );

  test.each(['header.jsonl', 'journal.jsonl'])(
    'an unreadable %s stops the launch and every change, until a retry reads it',
    async name => {
      shop.sell(100);
      phone.put(journalPath(), lineOf(latest()));
      phone.unreadable.add(ledgerPath(name));
      const files = new Map(phone.files);
      run = new StoreRun();
      await expect(run.open(YEN)).rejects.toThrow();
      await expect(run.save(latest())).rejects.toThrow();
      expect(phone.files).toEqual(files);

      phone.unreadable.clear();
      shop.sell(200);
      await (await run.open()).save(latest());
      expect((await launched()).records).toBe(everything());
    },
  );

  test('a newer format is refused and left untouched', async () => {
    addTo(ledgerPath('header.jsonl'), lineOf({ format: NEWEST_FORMAT + 1 }));
    phone.put(journalPath(), '\nsomething new');
    const files = new Map(phone.files);
    run = new StoreRun();
    await expect(run.open()).rejects.toThrow(/newer version/);
    await expect(run.save(latest())).rejects.toThrow(Refusal);
    await expect(run.store.changeCurrency({ currency: YEN })).rejects.toThrow(Refusal);
    expect(phone.files).toEqual(files);
  });

  test('damaged lines are counted and left in place, and the rest is read', async () => {
    const spoiled = [
      ...['cardNames', 'notes', 'inventoryItemIds', 'createdAt', 'updatedAt'].map(field => ({
        [field]: undefined,
      })),
      ...[{ method: 'cask' }, { kind: 'sole' }, { totalCents: '25' }, { lines: [null] }],
    ].map(fields => lineOf(['orders', { ...oldSale, ...fields }]));
    const damage = ['\n\u0000é', '\nnull', '\n["orders",{"id":"torn', ...spoiled];
    addTo(dayPath(PAST), damage.join(''));
    addTo(ledgerPath('inventory.jsonl'), '\n{}');
    shop.sell(100, { dayKey: PAST });
    await run.save(latest());
    const files = new Map(phone.files);
    run = await launched();
    expect([run.records, run.snapshot.damagedLines]).toEqual([everything(), damage.length + 1]);
    expect(phone.files).toEqual(files);
  });

  test.each(['before', 'while'])('a change to a past day %s history loads is kept', async when => {
    run = await new StoreRun().open();
    shop.edit(oldSale, { notes: 'edited' });
    shop.sell(700, { dayKey: PAST, addedLater: true });
    if (when === 'while') run.store.loadAll();
    await Promise.all(shop.changes.slice(-2).map(change => run.save(change)));
    await run.store.loadAll();
    expect([run.records, (await launched()).records]).toEqual([everything(), everything()]);
  });
});

test('opening and saving move the same bytes with 1,000 orders as with 100,000', async () => {
  async function bytesWith(orders) {
    phone.reset();
    await launched();
    const shop = new Shop();
    const sale = shop.sell(2500, { links: [link(shop.addItem({ left: 2 }))] });
    const hundred = Array.from({ length: 100 }, () =>
      lineOf(['orders', { ...sale, id: shop.newId() }]),
    ).join('');
    for (let day = 0; day < orders / 100; day += 1) {
      const dayKey = addDays(TODAY, -day);
      phone.put(dayPath(dayKey), hundred.replaceAll(TODAY, dayKey));
    }
    const calls = [];
    Object.assign(phone, { bytesRead: 0, bytesWritten: 0, after: call => calls.push(call) });
    const run = await new StoreRun().open();
    const opening = phone.bytesRead;
    shop.sell(2500, { links: sale.lines });
    await run.save(shop.changes.at(-1));
    expect(run.snapshot.ledger.liveCounts.sale).toBe(101);
    expect(phone.bytesRead).toBe(opening);
    return { opening, saving: phone.bytesWritten, calls };
  }
  expect(await bytesWith(100_000)).toEqual(await bytesWith(1000));
});
