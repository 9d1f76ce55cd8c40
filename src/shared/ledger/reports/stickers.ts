import { perObject } from '../../utils/memo';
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

/** A price's items are put in order when it is first asked for: by name, the older batch first. */
const inOrder = perObject((items: InventoryItem[]) =>
  items.sort(
    (a, b) =>
      compareText(a.name, b.name) ||
      compareText(a.acquiredAt, b.acquiredAt) ||
      compareText(a.id, b.id),
  ),
);

/** Builds the index of prices ahead of the first key. */
export function prepareStickers(ledger: Ledger): void {
  byPrice(ledger.items);
}

/** The cards in stock whose sticker shows this price. */
export function stockAtPrice(ledger: Ledger, cents: number): Stock[] {
  const items = byPrice(ledger.items).get(cents);
  if (!items) return [];
  return inOrder(items)
    .map(item => stockOf(ledger, item))
    .filter(stock => stock.left > 0);
}

/** What cards come to at their stickers, and how far a total is below that. */
export function discountOn(cards: Parameters<typeof priceOfUnits>[0], totalCents: number) {
  const stickerCents = priceOfUnits(cards);
  return { stickerCents, offCents: stickerCents - totalCents };
}
