import clamp from 'lodash-es/clamp';
import sumBy from 'lodash-es/sumBy';
import { bounds } from '../../../utils/bounds';
import { share } from '../../../utils/money';
import { stockOf, type Stock } from '../../costing/stock/stock';
import type { Ledger } from '../../model/ledger';
import { newPrice } from '../../model/prices';
import type { StoredRecord } from '../../model/records';
import type { Moment } from '../../model/stamps';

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

/** How prices are made into stickers: moved by a percentage, then rounded, then held to a minimum. */
export interface PriceRule {
  /** Below zero to lower them. */
  rate: number;
  /** They go to the nearest multiple of this. */
  stepCents: number;
  leastCents: number;
}

export const asTheyAre: PriceRule = { rate: 0, stepCents: 1, leastCents: 0 };

/** Gives each price's new one. None falls to zero, and a card with no price gets none. */
export function pricer({ rate, stepCents, leastCents }: PriceRule): (cents: number) => number {
  if (rate === 0 && stepCents === 1 && leastCents === 0) return cents => cents;
  const known = new Map<number, number>([[0, 0]]);
  return from => {
    let to = known.get(from);
    if (to === undefined) {
      const steps = share(from, Math.round((100 + rate) * 1000), 100_000 * stepCents);
      to = clamp(Math.max(1, steps) * stepCents, leastCents, bounds.maxCents);
      known.set(from, to);
    }
    return to;
  };
}

/** What a rule would do to these cards' prices. */
export function planRepricing(rows: readonly Stock[], rule: PriceRule) {
  const changes: PriceChange[] = [];
  const beforeCents = sumBy(rows, stock => stock.item.sellCents * stock.left);
  let afterCents = beforeCents;
  const priceOf = pricer(rule);
  for (const { item, left } of rows) {
    const [from, rounded] = [item.sellCents, priceOf(item.sellCents)];
    // Rounding turns no cut into a rise, nor a rise into a cut.
    const to = (rounded - from) * rule.rate < 0 ? Math.max(from, rule.leastCents) : rounded;
    if (to !== from) changes.push([item.id, from, to]);
    afterCents += (to - from) * left;
  }
  return { changes, beforeCents, afterCents };
}
