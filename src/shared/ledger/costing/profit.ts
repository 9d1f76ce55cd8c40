import sumBy from 'lodash-es/sumBy';
import type { Ledger } from '../model/ledger';
import { methodOf, type Deal, type Payment, type Transaction } from '../model/records';
import { holdingOf } from './holding';
import { costOfLines } from './lines';
import { stockOf } from './stock';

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

export function certaintyOf(record: Transaction): Certainty {
  if (record.kind === 'buyin') return 'known';
  const hasOtherCost = record.otherCostCents !== undefined;
  if (!record.lines?.length) {
    const linkedWhole = record.kind === 'sale' && record.inventoryItemIds.length > 0;
    return hasOtherCost || linkedWhole ? 'known' : 'unknown';
  }
  const allKnown = record.lines.every(line => !line.costUnknown);
  if (record.kind === 'tradein') return allKnown ? 'known' : 'unknown';
  const knownUnits = sumBy(record.lines, line => (line.costUnknown ? 0 : line.units));
  if (allKnown && (hasOtherCost || knownUnits >= record.cardCount)) return 'known';
  return knownUnits > 0 || hasOtherCost ? 'partly' : 'unknown';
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
    const stranded = holdingOf(ledger, item).pool.cents - stockOf(ledger, item).leftCents;
    return (item.lotCents ?? 0) - stranded;
  });
  return costToPlace(deal) - placed;
}
