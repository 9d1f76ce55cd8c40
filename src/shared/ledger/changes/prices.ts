import clamp from 'lodash-es/clamp';
import sumBy from 'lodash-es/sumBy';
import { bounds } from '../../utils/bounds';
import { share } from '../../utils/money';
import type { Stock } from '../costing/stock';
import { isLive, type InventoryItem } from '../model/records';
import { revised, type Moment } from '../model/stamps';
import { slicesOf } from './slices';

/** So many percent of an amount. A rate has at most one decimal. */
export const atRate = (cents: number, rate: number) => share(cents, Math.round(rate * 10), 1000);

export type PriceChange = [itemId: string, fromCents: number, toCents: number];

export const reversed = ([id, from, to]: PriceChange): PriceChange => [id, to, from];

const withPrice = (item: InventoryItem, sellCents: number, moment: Moment) =>
  revised(item, { sellCents }, moment);

/** New sell prices, for the cards that still have the old ones. */
export const priceSlices = (changes: readonly PriceChange[], priced = withPrice) =>
  slicesOf(changes, (ledger, [id, from, sellCents], moment) => {
    const item = ledger.items.get(id);
    if (!item || !isLive(item) || item.sellCents !== from) return [];
    return [['inventory', priced(item, sellCents, moment)]];
  });

/** What moving these cards' prices by so many percent would do. No price falls to zero. */
export function planRepricing(rows: readonly Stock[], rate: number) {
  const changes: PriceChange[] = [];
  const beforeCents = sumBy(rows, stock => stock.item.sellCents * stock.left);
  let afterCents = beforeCents;
  const prices = new Map<number, number>([[0, 0]]);
  for (const { item, left } of rows) {
    const from = item.sellCents;
    const to = prices.get(from) ?? clamp(atRate(from, 100 + rate), 1, bounds.maxCents);
    prices.set(from, to);
    if (to !== from) changes.push([item.id, from, to]);
    afterCents += (to - from) * left;
  }
  return { changes, beforeCents, afterCents };
}
