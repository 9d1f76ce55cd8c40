import partition from 'lodash-es/partition';
import sumBy from 'lodash-es/sumBy';
import type { Ledger } from '../model/ledger';
import { unitsOf, unlistedOf } from '../model/lines';
import { methodOf, type Deal, type Order, type Payment, type Transaction } from '../model/records';
import { costedLines, costOfLines, takesItemsWhole } from './lineCosts';
import { holdingOf } from './stock/holding';
import { stockOf } from './stock/stock';

export type Certainty = 'known' | 'partly' | 'unknown';

export const certaintyLabels: Record<Certainty, string | null> = {
  known: null,
  partly: 'cost partly unknown',
  unknown: 'cost unknown',
};

/** The money that changed hands: positive when the seller received it. */
export function cashFlowOf(record: Transaction): number {
  if (record.kind === 'sale') return record.totalCents;
  return record.kind === 'buyin' ? 0 - record.paidCents : record.tradeDiffCents;
}

/** How a sale or deal was paid: its parts, or the whole amount by its one method. */
export function paymentsOf(record: Transaction): Payment[] {
  return record.payments ?? [{ method: methodOf(record), cents: Math.abs(cashFlowOf(record)) }];
}

/** How many of a sale's copies have no known cost, and whether any cost of it is known. */
function doubtsOf(sale: Order): { unknown: number; anyKnown: boolean } {
  if (takesItemsWhole(sale)) return { unknown: 0, anyKnown: true };
  if (sale.unlisted || sale.estimate) {
    const [unknown, known] = partition(costedLines(sale), line => line.source === 'unknown');
    return { unknown: unitsOf(unknown), anyKnown: known.length > 0 };
  }
  // Most sales need no lines worked out: their unlisted cards all have a cost, or none does.
  let [linked, known] = [0, 0];
  for (const line of sale.lines ?? []) {
    linked += line.units;
    if (!line.costUnknown) known += line.units;
  }
  const typed = sale.otherCostCents !== undefined;
  const unlisted = typed ? 0 : Math.max(0, sale.cardCount - linked);
  return { unknown: linked - known + unlisted, anyKnown: typed || known > 0 };
}

/** Whether a sale has a card of unknown cost that has not come back. */
export const needsCost = (sale: Order) => doubtsOf(sale).unknown > (sale.unknownBack ?? 0);

export function certaintyOf(record: Transaction): Certainty {
  if (record.kind === 'sale') {
    const { unknown, anyKnown } = doubtsOf(record);
    return unknown === 0 ? 'known' : anyKnown ? 'partly' : 'unknown';
  }
  if (record.kind === 'buyin') return 'known';
  const [linked = [], unlisted] = [record.lines, unlistedOf(record)];
  const known =
    linked.length + unlisted.length > 0 &&
    linked.every(line => !line.costUnknown) &&
    unlisted.every(line => line.typedCents !== undefined);
  return known ? 'known' : 'unknown';
}

/** What a deal cost: below zero where a trade brought in more money than the cards given cost. */
function netCostOf(deal: Deal): number {
  return costOfLines(deal.lines ?? []) + (deal.otherCostCents ?? 0) - cashFlowOf(deal);
}

/** The cost that a deal's incoming cards carry. */
export function costToPlace(deal: Deal): number {
  return Math.max(0, netCostOf(deal));
}

export function tradeGainOf(deal: Deal): number {
  return Math.max(0, 0 - netCostOf(deal));
}

/** The part of a deal's cost that is on no unit: none in stock, and none that has left it. */
export function untrackedOf(ledger: Ledger, deal: Deal): number {
  const placed = sumBy(ledger.dealItems.get(deal.id), item => {
    const { pool } = holdingOf(ledger, item);
    const { leftCents, addedCents } = stockOf(ledger, item);
    const stranded = pool.inLot ? pool.cents - (leftCents - addedCents) : 0;
    return (item.lotCents ?? 0) - stranded;
  });
  return costToPlace(deal) - placed;
}
