import type { Ledger } from '../model/ledger';
import { isLive, type Deal, type LinkedLine } from '../model/records';

const sourceOf = (ledger: Ledger, itemId: string) =>
  ledger.deals.get(ledger.items.get(itemId)?.dealId ?? '');

/** The deals whose cost reaches these items: their own, and those of the cards given in them. */
export function dealsBehind(ledger: Ledger, itemIds: readonly string[]): Set<Deal> {
  const deals = new Set(itemIds.flatMap(itemId => sourceOf(ledger, itemId) ?? []));
  for (const deal of deals) {
    for (const line of isLive(deal) ? (deal.lines ?? []) : []) {
      const source = sourceOf(ledger, line.itemId);
      if (source) deals.add(source);
    }
  }
  return deals;
}

export function cameFrom(ledger: Ledger, itemId: string, dealId: string): boolean {
  const deal = ledger.deals.get(dealId);
  return !!deal && !!ledger.dealItems.get(dealId) && dealsBehind(ledger, [itemId]).has(deal);
}

/** Every circle of trades has a line whose card came from a later trade. It is cut there. */
export function closesCircle(ledger: Ledger, trade: Deal, { itemId }: LinkedLine): boolean {
  const source = sourceOf(ledger, itemId);
  return !!source && source.createdAt >= trade.createdAt && cameFrom(ledger, itemId, trade.id);
}
