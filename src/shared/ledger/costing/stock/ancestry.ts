import { eventsOn } from '../../model/itemEvents';
import type { Ledger } from '../../model/ledger';
import { isLive, type Deal, type InventoryItem, type LinkedLine } from '../../model/records';

/** The card that a row was first split off, or the row itself. None if a file has made a circle. */
export function firstRowOf(ledger: Ledger, item: InventoryItem): InventoryItem | undefined {
  if (item.splitFrom === undefined) return item;
  const rows = new Set([item]);
  for (const row of rows) {
    const parent = ledger.items.get(row.splitFrom ?? '');
    if (!parent) return row;
    rows.add(parent);
  }
  return undefined;
}

/** The deal that a card came in, also once its copies have a row of their own. */
export function sourceDealOf(ledger: Ledger, item: InventoryItem | undefined): Deal | undefined {
  const dealId = item && firstRowOf(ledger, item)?.dealId;
  return dealId === undefined ? undefined : ledger.deals.get(dealId);
}

const sourceOf = (ledger: Ledger, itemId: string) => sourceDealOf(ledger, ledger.items.get(itemId));

/** These cards, and every row that has been split off them. */
export function withSplitRows(ledger: Ledger, items: readonly InventoryItem[]): InventoryItem[] {
  const rows = new Set(items);
  for (const row of rows) {
    for (const event of eventsOn(ledger.itemEvents.get(row.id))) {
      const split = event.kind === 'cost' && ledger.items.get(event.toItemId ?? '');
      if (split) rows.add(split);
    }
  }
  return [...rows];
}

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
