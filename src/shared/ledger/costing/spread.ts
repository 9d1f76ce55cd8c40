import sum from 'lodash-es/sum';
import { allocate } from '../../utils/money';

/** An incoming card's claim on a deal's cost: an amount that the seller fixed, or a weight. */
export type Claim = { fixedCents: number } | { weight: number };

const fixedOf = (claim: Claim) => ('fixedCents' in claim ? claim.fixedCents : 0);

/** Gives each fixed claim its amount and spreads the rest. Fixed claims shrink to fit the total. */
export function settleClaims(totalCents: number, claims: readonly Claim[]): number[] {
  const fixed = claims.map(fixedOf);
  if (sum(fixed) > totalCents) return allocate(totalCents, fixed);
  const weights = claims.flatMap(claim => ('weight' in claim ? [claim.weight] : []));
  const shares = allocate(totalCents - sum(fixed), weights).reverse();
  return claims.map(claim => ('weight' in claim ? (shares.pop() ?? 0) : claim.fixedCents));
}

export interface LotRow {
  quantity: number;
  /** Zero when the row has no price. */
  sellCents: number;
  /** The cost of all the row's units, where the seller fixed it. */
  fixedCents?: number;
}

export interface Spread {
  claims: Claim[];
  costs: number[];
  sellTotalCents: number;
  /** Left over when every row's cost is fixed. */
  untrackedCents: number;
  /** By how much the fixed costs exceed the total. */
  overCents: number;
  /** Rows that need a price or a cost, because others have a price. */
  unpriced: number[];
}

/** Spreads a cost in proportion to sell price times quantity, or per unit where none is priced. */
export function spreadCost(totalCents: number, rows: readonly LotRow[]): Spread {
  const open = (row: LotRow) => row.fixedCents === undefined;
  const byPrice = rows.some(row => open(row) && row.sellCents > 0);
  const claims = rows.map(({ fixedCents, sellCents, quantity }): Claim => {
    if (fixedCents !== undefined) return { fixedCents };
    return { weight: byPrice ? sellCents * quantity : quantity };
  });
  const costs = settleClaims(totalCents, claims);
  return {
    claims,
    costs,
    sellTotalCents: sum(rows.map(row => row.sellCents * row.quantity)),
    untrackedCents: totalCents - sum(costs),
    overCents: Math.max(0, sum(claims.map(fixedOf)) - totalCents),
    unpriced: rows.flatMap((row, index) => (byPrice && open(row) && !row.sellCents ? [index] : [])),
  };
}
