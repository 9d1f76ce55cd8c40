import { atRate, share } from '../../../utils/money';
import type { ListMatch } from './match';

/** What the seller says of the cards that the list gives no cost for. */
export type CostRule =
  | { by: 'nothing' }
  /** Of each card's price. */
  | { by: 'percent'; rate: number }
  /** Paid for the new cards together. */
  | { by: 'total'; cents: number };

/** What one copy costs, to the nearest cent. */
export function costOfEach(cents: number | undefined, copies: number): number | undefined {
  if (cents === undefined) return undefined;
  // BigInt is slow on Hermes, and most lists divide exactly.
  return cents % copies === 0 ? cents / copies : share(cents, 1, copies);
}

const percentOfPrice = (priceCents: number, rule: CostRule) =>
  rule.by === 'percent' && priceCents > 0 ? atRate(priceCents, rule.rate) : undefined;

/**
 * Gives the cost of all the copies of a new card, by its index, or undefined where it is unknown.
 * A total is cut at running sums of price, so that any one card's share is found at once.
 */
export function costsOfAdditions({ additions }: ListMatch, rule: CostRule) {
  const open = ({ batch }: (typeof additions)[number]) => batch.costCents === undefined;
  const byPrice = additions.some(addition => open(addition) && addition.sellCents > 0);
  const sums = [0];
  let whole = 0;
  for (const addition of rule.by === 'total' ? additions : []) {
    if (open(addition)) whole += addition.batch.quantity * (byPrice ? addition.sellCents : 1);
    sums.push(whole);
  }
  return (index: number): number | undefined => {
    const addition = additions[index];
    if (!addition || !open(addition)) return addition?.batch.costCents;
    if (rule.by !== 'total') {
      return percentOfPrice(addition.sellCents * addition.batch.quantity, rule);
    }
    const [before = 0, after = 0] = [sums[index], sums[index + 1]];
    if (after === before) return undefined;
    return share(rule.cents, after, whole) - share(rule.cents, before, whole);
  };
}

/** The buy prices that cards already in stock gain. A cost that is known is never changed. */
export function costsGained({ uncosted }: ListMatch, rule: CostRule) {
  return uncosted.flatMap(({ item, priceCents, buyCents = percentOfPrice(priceCents, rule) }) =>
    buyCents === undefined ? [] : { itemId: item.id, buyCents },
  );
}

/** What has no cost: new copies, those of them with a price, and priced items already in stock. */
export function lackingCost({ additions, uncosted }: ListMatch) {
  const tally = { added: 0, priced: 0, held: 0 };
  for (const { batch, sellCents } of additions) {
    if (batch.costCents !== undefined) continue;
    tally.added += batch.quantity;
    if (sellCents > 0) tally.priced += batch.quantity;
  }
  for (const { buyCents, priceCents } of uncosted) {
    if (buyCents === undefined && priceCents > 0) tally.held += 1;
  }
  return tally;
}
