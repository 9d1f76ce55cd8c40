import fc from 'fast-check';
import sumBy from 'lodash-es/sumBy';
import assert from 'node:assert/strict';
import { refundsOf } from '../../src/shared/ledger/model/lookup';
import { salesNeedingCost } from '../../src/shared/ledger/reports/stock/needsCost';
import { tally } from '../../src/shared/ledger/reports/totals';
import { balances } from '../charges';
import { Shop } from '../shop';
import { charging, feeOf, openForBusiness, taxOf, tellRates } from './charging';
import { dealing } from './dealing';
import { listing } from './listing';
import { selling, tell } from './selling';
import { expectSharedCostsWhole, sharedCostGone, sharedCostIn, stocking } from './stocking';
import { dueToFriend, out, trueProfit, World } from './world';

// Law 5: the books match the table.

jest.mock('../../src/shared/services/pace', () => require('../noPace'));

const RUNS = Number(process.env.LAW_RUNS ?? 40);

const actions = { ...selling, ...dealing, ...charging, ...stocking, ...listing };
const everyday = [
  'stockUp',
  'sell',
  'sell',
  'sell',
  'sell',
  'refund',
  'tidyUp',
  'restock',
  'grade',
];

/**
 * Once the phones have swapped, stock and cash are right, and each profit is true or is marked.
 * Its loops use `assert`, which is far quicker than `expect`.
 */
function expectBooksToMatch(world: World, phone: Shop) {
  const sold = world.sales.flatMap(sale => sale.cards);
  for (const kind of world.kinds.filter(each => each.id)) {
    const notYetLinked = sumBy(sold, each => (each.kind === kind && !each.told ? out(each) : 0));
    const { left, leftCents } = phone.stockOf({ id: kind.id });
    assert.deepEqual(
      [kind.name, left, leftCents],
      [kind.name, kind.onTable + notYetLinked, kind.eachPaid ? leftCents : left * kind.paid],
    );
  }
  expectSharedCostsWhole(world, phone);
  expect(phone.totals()).toMatchObject({
    netCashCents: world.cashInBox,
    cardsSold: sumBy(sold, out),
    lossCents: world.lost,
  });
  const waiting = salesNeedingCost(phone.ledger, '', '9999').sales.map(sale => sale.id);
  for (const sale of world.sales) {
    const records = [phone.record(sale.ref), ...refundsOf(phone.ledger, sale.ref.id)];
    const { grossCents, owedCents } = tally(records);
    const untold = sale.cards.some(each => !each.told && out(each) > 0);
    if (!untold) {
      assert.deepEqual(
        [grossCents + owedCents + sharedCostIn(world, records), waiting.includes(sale.ref.id)],
        [trueProfit(sale), false],
      );
      if (world.tax.told) {
        const off = Math.abs(owedCents - dueToFriend(world, sale));
        assert(off < 2 * sale.cards.length, `what is owed is ${off} cents off`);
      }
    } else if (!sale.rate) assert(waiting.includes(sale.ref.id), 'an unknown cost is not marked');
  }
}

test.each([1, 2, 3])('the books match the table on %i phones', async phones => {
  const script = fc.array(fc.noBias(fc.constantFrom(...Object.keys(actions), ...everyday)), {
    maxLength: 70,
    size: 'max',
  });
  const holds = fc.asyncProperty(fc.nat(), script, async (seed, names) => {
    const world = new World(seed, phones);
    await openForBusiness(world);
    for (const name of names) {
      await actions[name](world);
      if (phones === 1 || name === 'swap') expectBooksToMatch(world, world.phone());
    }
    tellRates(world);
    await world.swap();
    const phone = world.phone();
    for (const sale of world.sales) {
      for (const sold of sale.cards.filter(each => !each.told && out(each) > 0)) {
        tell(world, phone, sale, sold);
      }
    }
    await world.swap();
    for (const each of world.phones) {
      expectBooksToMatch(world, each);
      const owedOnSales = (balances(each).Friend ?? 0) - world.owedBesidesSales;
      const otherCosts = owedOnSales + sharedCostGone(world, each);
      const takeHome = sale => trueProfit(sale) - taxOf(world, sale) - feeOf(sale);
      expect(each.totals()).toMatchObject({
        grossCents: sumBy(world.sales, trueProfit) - otherCosts,
        netCents: sumBy(world.sales, takeHome) - otherCosts - world.lost,
        unknownRevenueCents: 0,
      });
    }
  });
  await fc.assert(holds, { seed: 5 + phones, numRuns: RUNS, endOnFailure: true });
});
