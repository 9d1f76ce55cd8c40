import assert from 'node:assert/strict';
import { phone } from '../../../../test/fakes/phoneFiles';
import { link, Shop } from '../../../../test/shop';
import { storedText, launched, ledgerPath, StoreRun, TODAY } from '../../../../test/storeRig';

jest.setTimeout(120_000);
jest.mock('../pace', () => require('../../../../test/noPace'));

// A corrected buy-in rewrites records in three files: its own day, the inventory and today.
const shop = new Shop().on('2027-01-04');
const deal = shop.buyIn(3000);
const [item] = shop.stock(deal, [{ name: 'Flabébé', quantity: 3 }]);
shop.on(TODAY).sell(2500, { links: [link(item)] });
const earlier = shop.entries;
shop.edit(deal, { amountCents: 6000 });
shop.sell(900);
const [correction, nextSale] = shop.changes.slice(-2);

const before = storedText(earlier);
const after = storedText(earlier, correction);

/** Notes the files as they are now, and returns a way back to them. */
function checkpoint() {
  const files = new Map(phone.files);
  return () => {
    phone.files = new Map(files);
    phone.relaunch();
  };
}

/** Whether the seller was told that the correction is saved. */
async function correctUntilKilled(steps: number) {
  const run = await new StoreRun().open();
  phone.stepsUntilKill = steps;
  return run.save(correction).then(
    () => true,
    () => false,
  );
}

/** It runs thousands of times, where `expect` would take as long as the store. */
async function expectSound(allowed: string[]) {
  const run = await launched();
  const { records, snapshot } = run;
  assert(allowed.includes(records), records);
  assert.deepEqual([snapshot.damagedLines, snapshot.unreadable.length], [0, 0]);
  assert(!phone.files.has(ledgerPath('journal.jsonl')), 'the journal is left behind');
  return run;
}

describe.each(['ios', 'android'] as const)('on %s', platform => {
  let rewind;
  beforeEach(async () => {
    phone.reset(platform);
    await (await launched()).save(earlier);
    rewind = checkpoint();
  });

  test('a kill at any byte of a change leaves all of it or none, and all if confirmed', async () => {
    expect(correction.map(([list]) => list)).toEqual(['deals', 'inventory', 'orders']);
    const outcomes = new Set();
    for (let steps = 0, killed = true; killed; steps += 1) {
      rewind();
      const confirmed = await correctUntilKilled(steps);
      killed = phone.killed;
      const run = await expectSound(confirmed ? [after] : [before, after]);
      const kept = run.records === after ? correction : [];
      outcomes.add(kept.length);
      // What a torn write left behind must not swallow the next record.
      await run.save(nextSale);
      await expectSound([storedText(earlier, kept, nextSale)]);
    }
    expect([...outcomes]).toEqual([0, 3]);
  });

  // The first kill comes this far into filing the change: in the first, second and third file.
  test.each([0.1, 0.5, 0.9])(
    'a second kill at any byte of the recovery from %d loses nothing',
    async part => {
      const journalBytes = JSON.stringify(correction).length;
      expect(await correctUntilKilled(Math.round(journalBytes * (1 + part)))).toBe(true);
      const torn = checkpoint();
      let steps = 0;
      for (let killed = true; killed; steps += 1) {
        torn();
        phone.stepsUntilKill = steps;
        await new StoreRun().open();
        killed = phone.killed;
        await expectSound([after]);
      }
      expect(steps).toBeGreaterThan(journalBytes);
    },
  );

  test('a kill at any byte of the first launch is no damage', async () => {
    for (let steps = 0, killed = true; killed; steps += 1) {
      phone.reset(platform);
      phone.stepsUntilKill = steps;
      await new StoreRun().open().catch(() => undefined);
      killed = phone.killed;
      expect((await expectSound([storedText()])).snapshot.currency.code).toBe('USD');
    }
  });
});
