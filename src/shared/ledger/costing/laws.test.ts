import fc from 'fast-check';
import sum from 'lodash-es/sum';
import sumBy from 'lodash-es/sumBy';
import assert from 'node:assert/strict';
import { audit, withoutCaches } from '../../../../test/audit';
import { exportOf, importInto, recordsOf, send } from '../../../../test/exports';
import { Shop } from '../../../../test/shop';
import { everyMove, Trader } from '../../../../test/trading';
import { eventsOn } from '../model/itemEvents';
import { emptyLedger } from '../model/ledger';
import { withRecords } from '../model/ledgerEdit';
import { ownersOf } from '../reports/owed';
import { rankCards } from '../reports/ranking';
import { recost } from './recost';
import { everyScope } from './scopes';

// Imports and exports pause to let a screen draw, and here there is none.
jest.mock('../../services/pace', () => require('../../../../test/noPace'));

// What is checked after each move, or of each card, uses `assert`, which is far quicker than `expect`.

const RUNS = Number(process.env.LAW_RUNS ?? 40);

const stampsOf = (shop: Shop) => new Map(shop.entries.map(([, each]) => [each.id, each.updatedAt]));

/** Law 1: a move restamps only the records that it was aimed at. */
function makeMove(trader: Trader, move) {
  const before = stampsOf(trader);
  trader.make(move);
  const restamped = [...stampsOf(trader)].filter(([id, at]) => (before.get(id) ?? at) !== at);
  const strays = restamped.filter(([id]) => !trader.aimedAt.includes(id));
  assert.deepEqual(strays, []);
  // Law 2: what the move worked out is what working everything out gives.
  const stale = everyScope(trader.ledger).flatMap(scope => recost(trader.ledger, scope).refreshed);
  assert.deepEqual(stale, []);
}

/** Law 2: the typed facts alone, arriving in another order, give the same records. */
async function followsFromFacts(shop: Shop) {
  const file = withoutCaches(await exportOf(shop.ledger));
  for (const list of Object.values(file)) if (Array.isArray(list)) list.reverse();
  const fresh = new Shop('fresh');
  await importInto(fresh, JSON.stringify(file));
  expect(recordsOf(fresh.ledger)).toEqual(recordsOf(shop.ledger));
}

/** A file does not say which part of a cost was added. The model shop follows those amounts. */
async function withoutAddedCosts(shop: Shop) {
  if (!shop.entries.some(([, record]) => record.kind === 'cost')) return shop;
  const file = JSON.parse(await exportOf(shop.ledger));
  for (const change of file.stockChanges) if (change.kind === 'cost') change.amountCents = 0;
  const copy = new Shop('copy');
  await importInto(copy, JSON.stringify(file));
  return copy;
}

/** Law 3, with each term held against the exported file. */
async function booksClose(whole: Shop) {
  const shop = await withoutAddedCosts(whole);
  const file = audit(await exportOf(shop.ledger));
  const totals = shop.totals();
  expect(totals.netCents + totals.unknownGainCents - totals.untrackedCents + 0).toBe(
    file.moneyCents +
      file.leftCents -
      file.byHandCents -
      file.taxCents -
      file.feeCents -
      file.owedCents +
      0,
  );
  expect(sumBy(ownersOf(shop.ledger), 'balanceCents')).toBe(file.owedCents);
  expect(totals).toMatchObject({
    revenueCents: file.revenueCents,
    netCents: file.netCents,
    taxCents: file.taxCents,
    feeCents: file.feeCents,
    tradeGainCents: file.tradeGainCents,
    untrackedCents: sum(file.untracked),
  });
  expect(file.untracked.filter(cents => cents < 0)).toEqual([]);
  for (const item of file.items) {
    const { left, leftCents, oversold } = shop.stockOf(item);
    assert.deepEqual([left, oversold], [item.left, Math.max(0, 0 - item.onHand)]);
    const [least, most] = item.mixed
      ? [Math.min(...item.prices) * left, Math.max(...item.prices) * left]
      : [Math.max(0, item.leftCents), item.leftCents];
    assert(least <= leftCents && leftCents <= most, `${leftCents} is not ${least} to ${most}`);
  }
  const money = Object.values(totals.byMethod);
  expect(sumBy(money, each => each.inCents - each.outCents) - totals.costsCents).toBe(
    file.moneyCents,
  );
  expect(sumBy(money, 'revenueCents')).toBe(file.revenueCents);
  expect(sumBy(rankCards(shop.ledger, '', '9999'), 'profitCents')).toBe(totals.grossCents);
}

const step = fc.record({
  device: fc.nat(2),
  other: fc.noBias(fc.nat(100)),
  act: fc.oneof(
    { weight: 6, arbitrary: fc.noBias(fc.constantFrom(...everyMove)) },
    { weight: 1, arbitrary: fc.constantFrom('send', 'send', 'send', 'oldFile') },
  ),
});

test.each([1, 2, 3])('the three laws hold on %i devices with skewed clocks', async devices => {
  const skews = fc.array(fc.integer({ min: -2000, max: 2000 }), { minLength: 3, maxLength: 3 });
  const script = fc.array(step, { maxLength: 140, size: 'max' });
  const holds = fc.asyncProperty(fc.nat(), skews, script, async (seed, minutes, steps) => {
    const shops = minutes.slice(0, devices).map((skew, at) => {
      const shop = new Trader(`device-${at}`, `${seed} ${at}`);
      shop.now += skew * 60_000;
      return shop;
    });
    const files: string[] = [];
    for (const { device, other, act } of steps) {
      const shop = shops[device % devices];
      if (act === 'send' || act === 'oldFile') {
        files.push(await exportOf(shops[other % devices].ledger));
        const file = act === 'oldFile' ? files[other % files.length] : files.at(-1);

        await importInto(shop, file);
        await booksClose(shop);
      } else makeMove(shop, act);
    }

    const versions = shops.flatMap(shop => shop.entries.map(([, record]) => record));
    const [first, ...others] = shops;
    for (const other of others) await send(other, first);
    for (const other of others) await send(first, other);
    const merged = recordsOf(first.ledger);
    expect(versions.filter(({ id, updatedAt }) => merged[id][1].updatedAt < updatedAt)).toEqual([]);
    for (const other of others) {
      expect(recordsOf(other.ledger)).toEqual(merged);
      expect(await send(other, first)).toMatchObject({ added: 0, updated: 0 });
    }
    for (const shop of shops) await booksClose(shop);
    await followsFromFacts(first);
  });
  await fc.assert(holds, { seed: 2027 + devices, numRuns: RUNS, endOnFailure: true });
});

/** What the indexes answer, with no regard to order. */
function answers(ledger, records) {
  const versions = list => [...(list ?? [])].map(record => JSON.stringify(record)).sort();
  return JSON.stringify({
    counts: ledger.liveCounts,
    days: ledger.dayKeys.map(key => [key, versions(ledger.days.get(key).transactions.values())]),
    items: versions(ledger.items.values()),
    deals: versions(ledger.deals.values()),
    byId: records.map(([, { id }]) =>
      [
        eventsOn(ledger.itemEvents.get(id)),
        ledger.dealItems.get(id),
        ledger.orderRefunds.get(id),
      ].map(versions),
    ),
  });
}

test('the indexes equal a rebuild in any order, and earlier ledgers do not change', () => {
  const script = fc.array(fc.constantFrom(...everyMove), { maxLength: 50, size: 'max' });
  const matchesRebuild = fc.property(fc.nat(), script, (seed, moves) => {
    const trader = new Trader('device-a', seed);
    for (const move of moves) {
      const [earlier, records] = [trader.ledger, trader.entries];
      const before = answers(earlier, records);
      trader.make(move);
      const { ledger, entries, changes } = trader;
      const now = answers(ledger, entries);
      expect(answers(withRecords(emptyLedger, [...entries].reverse()), entries)).toBe(now);
      expect(answers(withRecords(emptyLedger, changes.flat()), entries)).toBe(now);
      expect(answers(earlier, records)).toBe(before);
    }
  });
  fc.assert(matchesRebuild, { seed: 2027, numRuns: 20 });
});
