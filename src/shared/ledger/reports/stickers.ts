import { perObject } from '../../utils/memo';
import type { Steps } from '../../utils/steps';
import type { Table } from '../../utils/table';
import { compareText } from '../../utils/text';
import { priceOfUnits } from '../costing/pricing';
import { stockOf, type Stock } from '../costing/stock';
import type { Ledger } from '../model/ledger';
import { isLive, type InventoryItem } from '../model/records';

/** Live items by sticker price. A sale leaves this as it is. */
const byPrice = perObject((items: Table<InventoryItem>) => {
  const prices = new Map<number, InventoryItem[]>();
  for (const item of items.values()) {
    if (!isLive(item)) continue;
    const same = prices.get(item.sellCents);
    if (same) same.push(item);
    else prices.set(item.sellCents, [item]);
  }
  return prices;
});

/** A price's items by name, the older batch first. */
const inOrder = perObject((items: InventoryItem[]) =>
  items.sort(
    (a, b) =>
      compareText(a.name, b.name) ||
      compareText(a.acquiredAt, b.acquiredAt) ||
      compareText(a.id, b.id),
  ),
);

/** Builds the index of prices ahead of the first key, one price at a step. */
export function* prepareStickers(ledger: Ledger): Steps<void> {
  for (const items of byPrice(ledger.items).values()) {
    yield 0;
    inOrder(items);
  }
}

/** Most items have no event and no deal, and are told apart without working out their cost. */
function isInStock(ledger: Ledger, item: InventoryItem): boolean {
  const untouched = item.dealId === undefined && !ledger.itemEvents.get(item.id);
  return untouched ? item.status !== 'sold' && item.quantity > 0 : stockOf(ledger, item).left > 0;
}

/** The cards in stock whose sticker shows this price. */
export function itemsAtPrice(ledger: Ledger, cents: number): InventoryItem[] {
  const items = byPrice(ledger.items).get(cents);
  return items ? inOrder(items).filter(item => isInStock(ledger, item)) : [];
}

export const stockAtPrice = (ledger: Ledger, cents: number): Stock[] =>
  itemsAtPrice(ledger, cents).map(item => stockOf(ledger, item));

/** What cards come to at their stickers, and how far a total is below that. */
export function discountOn(cards: Parameters<typeof priceOfUnits>[0], totalCents: number) {
  const stickerCents = priceOfUnits(cards);
  return { stickerCents, offCents: stickerCents - totalCents };
}
