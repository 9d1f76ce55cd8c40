import orderBy from 'lodash-es/orderBy';
import sumBy from 'lodash-es/sumBy';
import { perObject } from '../../../utils/memo';
import { atRate, share } from '../../../utils/money';
import type { Addition, ListOutcome } from './outcome';

/** What the seller says of the cards that the list gives no cost for. */
export type CostRule =
  | { by: 'nothing' }
  /** Of each card's price. */
  | { by: 'percent'; rate: number }
  /** Paid for them together. Where the list has a cost for every card, this replaces those. */
  | { by: 'total'; cents: number };

/** What has no cost: new copies, those of them with a price, items already in stock, and those with a price. */
export const lackingCost = perObject(({ additions, uncosted }: ListOutcome) => {
  const tally = { added: 0, priced: 0, held: 0, heldPriced: 0 };
  for (const { batch, sellCents } of additions) {
    if (batch.costCents !== undefined) continue;
    tally.added += batch.quantity;
    if (sellCents > 0) tally.priced += batch.quantity;
  }
  for (const { buyCents, priceCents } of uncosted) {
    if (buyCents !== undefined) continue;
    tally.held += 1;
    if (priceCents > 0) tally.heldPriced += 1;
  }
  return tally;
});

/** What a total paid is for: the new cards with no cost, or else the cards here with none, or else all the new ones. */
export function totalIsFor(outcome: ListOutcome): 'added' | 'held' | 'all' {
  const { added, held } = lackingCost(outcome);
  return added > 0 ? 'added' : held > 0 ? 'held' : 'all';
}

/** Whether a new card's cost is its share of a total paid. */
export const sharesTotal = (outcome: ListOutcome, { batch }: Addition) =>
  batch.costCents === undefined || totalIsFor(outcome) === 'all';

/** What is left of a total, once the cards that the same list brought before have had their part. */
function restOf(outcome: ListOutcome, cents: number): number | undefined {
  const { allCents, unlistedCents } = outcome.earlier;
  const spent = totalIsFor(outcome) === 'all' ? allCents : unlistedCents;
  return spent > 0 && cents <= spent ? undefined : cents - spent;
}

const percentOfPrice = (priceCents: number, rule: CostRule) =>
  rule.by === 'percent' && priceCents > 0 ? atRate(priceCents, rule.rate) : undefined;

/**
 * Gives the cost of all the copies of a new card, by its index, or undefined where it is unknown.
 * A total is cut at running sums of price, so that any one card's share is found at once. A card
 * with no price stays unknown, but in a buy-in it makes every copy share equally, as in any deal.
 */
export function costsOfAdditions(outcome: ListOutcome, rule: CostRule, inBuyIn = false) {
  const { additions } = outcome;
  const sharing = rule.by === 'total' ? additions.filter(each => sharesTotal(outcome, each)) : [];
  const isPriced = (each: Addition) => each.sellCents > 0;
  const byPrice = inBuyIn ? sharing.every(isPriced) : sharing.some(isPriced);
  const spans = new Map<Addition, [before: number, after: number]>();
  let whole = 0;
  for (const each of sharing) {
    spans.set(each, [whole, (whole += each.batch.quantity * (byPrice ? each.sellCents : 1))]);
  }
  const cents = rule.by === 'total' ? restOf(outcome, rule.cents) : undefined;
  return (index: number): number | undefined => {
    const addition = additions[index];
    if (!addition) return undefined;
    const { card, batch, sellCents } = addition;
    if (card.owner !== undefined) return 0;
    const span = sharing.length > 0 && spans.get(addition);
    if (!span) return batch.costCents ?? percentOfPrice(sellCents * batch.quantity, rule);
    if (cents === undefined || span[0] === span[1]) return undefined;
    return share(cents, span[1], whole) - share(cents, span[0], whole);
  };
}

/** A buy price is a whole number of cents, so what each card is rounded by passes to the next, which has fewer copies. */
function sharesOfHeld(cards: ListOutcome['uncosted'], total: number) {
  const byPrice = cards.some(card => card.priceCents > 0);
  const weightOf = (card: (typeof cards)[number]) => card.copies * (byPrice ? card.priceCents : 1);
  const whole = sumBy(cards, weightOf);
  let [weight, spent] = [0, 0];
  return orderBy(cards.filter(weightOf), ['copies', card => card.item.id], ['desc', 'asc']).map(
    card => {
      weight += weightOf(card);
      const buyCents = share(Math.max(0, share(total, weight, whole) - spent), 1, card.copies);
      spent += buyCents * card.copies;
      return { itemId: card.item.id, buyCents };
    },
  );
}

/** The buy prices that cards already in stock gain. A cost that is known is never changed. */
export function costsGained(outcome: ListOutcome, rule: CostRule) {
  const gained = outcome.uncosted.flatMap(
    ({ item, priceCents, buyCents = percentOfPrice(priceCents, rule) }) =>
      buyCents === undefined ? [] : { itemId: item.id, buyCents },
  );
  const total =
    rule.by === 'total' && totalIsFor(outcome) === 'held' ? restOf(outcome, rule.cents) : undefined;
  const open = outcome.uncosted.filter(card => card.buyCents === undefined);
  return total === undefined ? gained : gained.concat(sharesOfHeld(open, total));
}

/** All that the new cards cost, when a total was paid for those that share it. */
export const paidForAll = (outcome: ListOutcome, totalCents: number) =>
  totalCents +
  sumBy(outcome.additions, each => (sharesTotal(outcome, each) ? 0 : (each.batch.costCents ?? 0)));
