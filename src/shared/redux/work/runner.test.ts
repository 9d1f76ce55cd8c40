import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import range from 'lodash-es/range';
import sumBy from 'lodash-es/sumBy';
import uniq from 'lodash-es/uniq';
import { choose, exportFrom, ledgerOf, openDevice } from '../../../../test/device';
import { exportOf } from '../../../../test/exports';
import { phone } from '../../../../test/fakes/phoneFiles';
import { sheets } from '../../../../test/fakes/phoneTransfer';
import { link, Shop } from '../../../../test/shop';
import { asTheyAre, planRepricing } from '../../ledger/changes/stock/prices';
import { listStock } from '../../ledger/reports/stock/inventory';
import { salesNeedingCost } from '../../ledger/reports/stock/needsCost';
import { totalsIn } from '../../ledger/reports/totals';
import { applyImport } from '../backup/incoming';
import { changeSettings } from '../session/settingsSlice';
import { estimateSales, reprice } from '../stock/bulkThunks';
import { applyList, chooseList, undoImport } from '../stock/importThunks';
import type { AppStore } from '../store';
import { tasks } from './tasks';
import { undo } from './undo';
import { jobsCancelled } from './workSlice';

jest.mock('../../services/pace', () => require('../../../../test/noPace'));

// More than is stored or undone in one go.
const CARDS = 620;

const shop = new Shop();
for (let at = 0; at < CARDS; at += 1) shop.addItem({ name: `Card ${at}`, sellCents: 1000 });
for (let at = 0; at < 20; at += 1) shop.sell(1000);
const other = new Shop('other');
for (let at = 0; at < 30; at += 1) {
  other.sell(100, { links: [link(other.addItem({ sellCents: 0 }))] });
}

const rowsOf = (app: AppStore) =>
  listStock(ledgerOf(app), { filter: 'all', sort: 'name', query: '', today: shop.today });

/** The price and the cost of all stock, the revenue, and the cost of sales. */
function figuresOf(app: AppStore) {
  const rows = rowsOf(app);
  const { revenueCents, soldCostCents } = totalsIn(ledgerOf(app), '', '9999');
  const price = sumBy(rows, row => row.item.sellCents * row.left);
  return [price, sumBy(rows, 'leftCents'), revenueCents, soldCostCents];
}

const START = [620_000, 620_000, 20_000, 0];

const repriceAll = (app: AppStore) =>
  app.dispatch(reprice(planRepricing(rowsOf(app), { ...asTheyAre, rate: 10 }).changes));

async function previewOfList(app: AppStore) {
  sheets.chosen = ['Name,Price', ...range(600).map(at => `New ${at},2`)].join('\n');
  return app.dispatch(chooseList());
}
const TOTAL_PAID = { costRule: { by: 'total', cents: 50_000 }, updatePrices: true, recount: false };

/** Each readies the app, and gives the tap that starts the work. */
const works = {
  Reprice: {
    ready: async app => () => repriceAll(app),
    after: [682_000, 620_000, 20_000, 0],
  },
  'Cost as %': {
    ready: async app => () =>
      app.dispatch(estimateSales(salesNeedingCost(ledgerOf(app), '', '9999').sales, 60)),
    after: [620_000, 620_000, 20_000, 12_000],
  },
  'The import of cards': {
    ready: async app => {
      const preview = await previewOfList(app);
      return () => app.dispatch(applyList(preview, TOTAL_PAID));
    },
    after: [740_000, 670_000, 20_000, 0],
  },
  'The import': {
    ready: async app => {
      const preview = await choose(app, await exportOf(other.ledger));
      return () => app.dispatch(applyImport(preview));
    },
    after: [620_000, 620_000, 23_000, 30_000],
  },
};

const settled = () => new Promise(resolve => setTimeout(resolve));

async function freshShop(platform: 'ios' | 'android' = 'ios') {
  await settled();
  phone.reset(platform);
  await createAsyncStorage('card-shop-point').clear();
  const app = await openDevice(shop.entries);
  await app.dispatch(changeSettings({ premiumActive: true }));
  await settled();
  return app;
}

/** The steps of the disk at which some work is in the middle or at the end of a write. */
async function stepsOf(start: () => Promise<unknown>) {
  const ends = [0];
  phone.stepsUntilKill = 1e9;
  phone.after = () => ends.push(1e9 - phone.stepsUntilKill);
  await start();
  await settled();
  return uniq(ends).flatMap((end, at, all) =>
    at > 0 ? [Math.floor((all[at - 1] + end) / 2), end] : end,
  );
}

/** Runs work until the app dies, which also stops what it would go on to store elsewhere. */
async function killedAfter(steps: number, start: () => Promise<unknown>) {
  const storage = createAsyncStorage('card-shop-point');
  const remove = storage.removeItem;
  storage.removeItem = async key => (phone.killed ? undefined : remove(key));
  phone.stepsUntilKill = steps;
  const told = await start().then(
    () => !phone.killed || storage.getItem('work').then(left => !left),
    () => false,
  );
  await settled();
  storage.removeItem = remove;
  phone.relaunch();
  return told;
}

describe.each(Object.entries(works))('%s', (name, { ready, after }) => {
  test('killed at any write, is all there or not at all, says which, and can be repeated', async () => {
    const outcomes = new Set();
    for (const [at, steps] of (await stepsOf(await ready(await freshShop()))).entries()) {
      const told = await killedAfter(
        steps,
        await ready(await freshShop(at % 2 ? 'ios' : 'android')),
      );
      const app = await openDevice();
      const said = app.getState().toasts.problems.join();
      const finished = told || said.includes('has now been finished');
      if (!told) expect(said).toContain(`${name} was cut off`);
      expect(figuresOf(app)).toEqual(finished ? after : START);
      outcomes.add(finished);
      if (!finished) await (await ready(app))();
      await settled();
      const again = await openDevice();
      expect([figuresOf(again), again.getState().records.damagedLines]).toEqual([after, 0]);
      expect(again.getState().toasts.problems).toEqual([]);
    }
    expect(outcomes.size).toBe(2);
  });

  test('cancelled, changes nothing', async () => {
    const app = await freshShop();
    const start = await ready(app);
    const files = new Map(phone.files);
    phone.after = (_, path) =>
      path.includes('batch') && app.dispatch(jobsCancelled(Object.keys(tasks)));
    await expect(start()).rejects.toThrow(`${name} was cancelled`);
    phone.files.delete(`${phone.documents}/imports/next.jsonl`);
    expect([figuresOf(app), phone.files]).toEqual([START, files]);
  });
});

test('an import of cards that a launch has finished can be undone', async () => {
  const { ready } = works['The import of cards'];
  for (const steps of (await stepsOf(await ready(await freshShop()))).slice(-14, -8)) {
    await killedAfter(steps, await ready(await freshShop()));
    const app = await openDevice();
    await app.dispatch(undoImport());
    expect(figuresOf(app)).toEqual(START);
  }
});

test.each([50_000, 150_000, 250_000])(
  'a large Undo with %i bytes free is all or nothing',
  async free => {
    const app = await freshShop();
    const change = await repriceAll(app);
    await settled();
    phone.freeBytes = free;
    await app.dispatch(undo(change));
    await settled();
    const { toast, problems } = app.getState().toasts;
    const expected = toast ? START : works.Reprice.after;
    expect(toast?.message ?? problems[0]).toMatch(/^Undone|^Undo could not be stored/);
    expect(figuresOf(app)).toEqual(expected);
    expect(figuresOf(await openDevice())).toEqual(expected);
    phone.freeBytes = Infinity;
    const later = await openDevice();
    expect([figuresOf(later), later.getState().records.damagedLines]).toEqual([expected, 0]);
  },
);

test('an export during a list’s import waits, and holds every card', async () => {
  const app = await freshShop();
  const importing = (await works['The import of cards'].ready(app))();
  expect(JSON.parse(await exportFrom(app)).inventory).toHaveLength(CARDS + 600);
  await importing;
});

test('an export that was cut off says so at the next launch', async () => {
  const app = await freshShop();
  await killedAfter(1000, () => exportFrom(app));
  expect((await openDevice()).getState().toasts.problems).toEqual([
    'The export was cut off, and no file was made',
  ]);
});
