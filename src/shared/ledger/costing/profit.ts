import sumBy from 'lodash-es/sumBy';
import type { Ledger } from '../model/ledger';
import {
  isLive,
  type Deal,
  type InventoryItem,
  type Order,
  type Transaction,
} from '../model/records';
import { costOfLines, stockOf } from './stock';

export type Certainty = 'known' | 'partly' | 'unknown';

export const certaintyLabels: Record<Certainty, string | null> = {
  known: null,
  partly: 'cost partly unknown',
  unknown: 'cost unknown',
};

export function profitOf(order: Order): number {
  return order.totalCents - order.costBasisCents;
}

/** The money that changed hands: positive when the seller received it. */
export function cashFlowOf(record: Transaction): number {
  if (record.kind === 'sale') return record.totalCents;
  return record.kind === 'buyin' ? 0 - record.paidCents : record.tradeDiffCents;
}

/** The cost typed in for cards outside inventory. An imported order may only have a cost basis. */
export function otherCostOf(record: Transaction): number | undefined {
  const unexplained =
    record.kind === 'sale' && record.inventoryItemIds.length === 0 && record.costBasisCents > 0;
  return unexplained ? record.costBasisCents : record.otherCostCents;
}

export function certaintyOf(record: Transaction): Certainty {
  if (record.kind === 'buyin') return 'known';
  const hasOtherCost = otherCostOf(record) !== undefined;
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

/** The cost that landed on these items. A deleted item holds only that of the units it sold. */
export function placedOn(ledger: Ledger, items: readonly InventoryItem[]): number {
  return sumBy(items, item =>
    isLive(item) ? (item.lotCents ?? 0) : stockOf(ledger, item).takenCents,
  );
}

/** The part of a deal's cost that is on no item. */
export function untrackedOf(ledger: Ledger, deal: Deal): number {
  return Math.max(0, costToPlace(deal) - placedOn(ledger, ledger.dealItems.get(deal.id) ?? []));
}
