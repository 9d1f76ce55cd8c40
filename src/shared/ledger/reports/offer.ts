import { atRate, percentOf } from '../../utils/money';

/** The offers that every vendor makes, as percentages of what the cards are worth. */
export const usualRates = [60, 70, 80] as const;

/** What each party brings to a deal, at full value. In a buy-in the seller brings nothing. */
export interface Sides {
  theirsCents: number;
  mineCents: number;
}

/** The money that settles a deal with their cards taken at `rate` percent: positive if they pay. */
export function differenceAt({ theirsCents, mineCents }: Sides, rate: number): number {
  return mineCents - atRate(theirsCents, rate);
}

/** The other way round: what an agreed difference allows for their cards, and at what rate. */
export function offerOf({ theirsCents, mineCents }: Sides, differenceCents: number) {
  const cents = mineCents - differenceCents;
  return cents <= 0 || theirsCents === 0 ? null : { cents, rate: percentOf(cents, theirsCents) };
}
