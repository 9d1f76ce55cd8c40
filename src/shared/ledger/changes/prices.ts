import clamp from 'lodash-es/clamp';
import sumBy from 'lodash-es/sumBy';
import { bounds } from '../../utils/bounds';
import { atRate } from '../../utils/money';
import { stockOf, type Stock } from '../costing/stock';
import type { Ledger } from '../model/ledger';
import { newPrice } from '../model/prices';
import type { StoredRecord } from '../model/records';
import type { Moment } from '../model/stamps';

export type PriceChange = [itemId: string, fromCents: number, toCents: number];

export const reversed = ([id, from, to]: PriceChange): PriceChange => [id, to, from];

/** A new sell price, if the card still has the old one. */
export function repriced(
  ledger: Ledger,
  [id, from, to]: PriceChange,
  moment: Moment,
): StoredRecord[] {
  const item = ledger.items.get(id);
  return item?.sellCents === from && stockOf(ledger, item).listed
    ? [newPrice(item, to, moment)]
    : [];
}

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
