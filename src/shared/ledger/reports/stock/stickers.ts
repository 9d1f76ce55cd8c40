import sortBy from 'lodash-es/sortBy';
import sortedIndex from 'lodash-es/sortedIndex';
import sortedLastIndex from 'lodash-es/sortedLastIndex';
import { perObject } from '../../../utils/memo';
import type { Steps } from '../../../utils/steps';
import type { Table } from '../../../utils/table';
import { compareText } from '../../../utils/text';
import { mayBeListed, stockOf } from '../../costing/stock/stock';
import type { Ledger } from '../../model/ledger';
import { isLive, type InventoryItem } from '../../model/records';

/** Items by sticker price. A sale leaves this as it is. */
const byPrice = perObject((items: Table<InventoryItem>) => {
  const prices = new Map<number, InventoryItem[]>();
  for (const item of items.values()) {
    if (!mayBeListed(item)) continue;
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

const pricesInOrder = perObject((items: Table<InventoryItem>) =>
  sortBy([...byPrice(items).keys()]),
);

/** Builds the index of prices ahead of the first key, one price at a step. */
export function* prepareStickers(ledger: Ledger): Steps<void> {
  for (const items of byPrice(ledger.items).values()) {
    yield 0;
    inOrder(items);
  }
  pricesInOrder(ledger.items);
}

/** Most items have no event and no deal, and are told apart without working out their cost. */
function isInStock(ledger: Ledger, item: InventoryItem): boolean {
  const untouched = item.dealId === undefined && !ledger.itemEvents.get(item.id);
  return untouched
    ? isLive(item) && item.status !== 'sold' && item.quantity > 0
    : stockOf(ledger, item).left > 0;
}

/** Up to `most` of the cards in stock whose sticker shows this price. */
export function itemsAtPrice(ledger: Ledger, cents: number, most = Infinity): InventoryItem[] {
  const found: InventoryItem[] = [];
  for (const item of inOrder(byPrice(ledger.items).get(cents) ?? [])) {
    if (found.length >= most) break;
    if (isInStock(ledger, item)) found.push(item);
  }
  return found;
}

/** Up to `most` of the cards in stock at another price within a tenth of this one, the nearest first. */
export function itemsNearPrice(
  ledger: Ledger,
  cents: number,
  most: number,
  wanted: (item: InventoryItem) => boolean = () => true,
): InventoryItem[] {
  const prices = pricesInOrder(ledger.items);
  const gap = (at: number) => Math.abs((prices[at] ?? Infinity) - cents);
  let [below, above] = [sortedIndex(prices, cents) - 1, sortedLastIndex(prices, cents)];
  const found: InventoryItem[] = [];
  while (found.length < most) {
    const at = gap(below) <= gap(above) ? below-- : above++;
    if (gap(at) * 10 > cents) break;
    for (const item of inOrder(byPrice(ledger.items).get(prices[at] ?? 0) ?? [])) {
      if (found.length >= most) break;
      if (wanted(item) && isInStock(ledger, item)) found.push(item);
    }
  }
  return found;
}
