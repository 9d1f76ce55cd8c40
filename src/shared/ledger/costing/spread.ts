import sum from 'lodash-es/sum';
import { allocate, share } from '../../utils/money';
import { compareText } from '../../utils/text';
import type { Ledger } from '../model/ledger';
import type { InventoryItem } from '../model/records';
import { holdingOf } from './stock/holding';

/** A card's claim on its deal's cost: an amount that the seller fixed, or else a weight. */
export interface Claim {
  units: number;
  /** Undefined for a card that has no value. */
  weight: number | undefined;
  fixedCents: number | undefined;
}

export interface Spread {
  /** One for each claim. */
  costs: number[];
  /** Left over when no card shares the rest. */
  untrackedCents: number;
  /** By how much the fixed costs exceed the total. They then count pro rata. */
  overCents: number;
  /** Every copy takes an equal share, since a card has no value. */
  equally?: boolean;
}

/** Gives each fixed claim its amount, and spreads the rest by weight, or by units while one is missing. */
export function spreadOver(totalCents: number, claims: readonly Claim[]): Spread {
  const fixed = claims.map(claim => (claim.units > 0 ? (claim.fixedCents ?? 0) : 0));
  const restCents = totalCents - sum(fixed);
  if (restCents < 0) {
    return { costs: allocate(totalCents, fixed), untrackedCents: 0, overCents: -restCents };
  }
  const shares = (claim: Claim) => claim.fixedCents === undefined && claim.units > 0;
  if (!claims.some(shares)) return { costs: fixed, untrackedCents: restCents, overCents: 0 };
  const sharing = claims.filter(shares);
  const equally =
    sharing.some(claim => claim.weight === undefined) || sharing.every(claim => claim.weight === 0);
  const parts = allocate(
    restCents,
    claims.map(claim => (!shares(claim) ? 0 : equally ? claim.units : (claim.weight ?? 0))),
  );
  const costs = parts.map((cents, at) => cents + (fixed[at] ?? 0));
  return { costs, untrackedCents: 0, overCents: 0, equally };
}

/** The cost that the seller fixed for a deal's card when it was stocked. */
export function fixedWhenStocked(item: InventoryItem): number | undefined {
  return item.lotWeight === undefined ? (item.fixedCents ?? item.lotCents) : undefined;
}

/** A deal's items, deleted ones included, each with its claim, in the order of their stocking. */
export function claimsOn(ledger: Ledger, dealId: string): (Claim & { item: InventoryItem })[] {
  const items = ledger.dealItems.get(dealId) ?? [];
  // Older formats stored an empty value as zero, so a deal with nothing but zeros had no values.
  const hadValues = items.some(item => item.hasValue === undefined && item.lotWeight);
  return [...items]
    .sort((a, b) => compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id))
    .map(item => {
      const { lotUnits: units, typedCents, includedCents } = holdingOf(ledger, item);
      const fixed = fixedWhenStocked(item);
      const { lotWeight = 0, quantity, hasValue = hadValues } = item;
      const weight =
        units === quantity ? lotWeight : share(lotWeight, units, Math.max(1, quantity));
      return {
        item,
        units,
        weight: hasValue ? weight : undefined,
        fixedCents:
          typedCents === undefined
            ? fixed && Math.max(0, fixed - includedCents)
            : typedCents * units,
      };
    });
}
