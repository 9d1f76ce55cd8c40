import sum from 'lodash-es/sum';
import sumBy from 'lodash-es/sumBy';
import { allocate, atRate } from '../../utils/money';
import { asLine, unlistedOf, type Line } from '../model/lines';
import type { InventoryItem, LinkedLine, Order } from '../model/records';

export const costOfLines = (lines: readonly LinkedLine[]) => sumBy(lines, line => line.costCents);

/** The cost that a line of a card added by hand was saved with. */
export const savedCostOf = (line: LinkedLine) => line.savedCents ?? line.costCents;

export type Terms = Pick<InventoryItem, 'owner' | 'ownerRate'>;

/** The owner's part of an amount. Nothing for a card that is the seller's own. */
export const ownersPart = ({ owner, ownerRate = 0 }: Terms, cents: number) =>
  owner === undefined ? 0 : atRate(cents, ownerRate);

export const isConsignedSale = (sale: Order) =>
  !!sale.lines?.some(line => line.owner !== undefined);

type Valued = Pick<Line, 'units' | 'valueCents'>;

/** What lines come to at their values. */
export const worthOf = (lines: readonly Valued[]) =>
  sumBy(lines, line => (line.valueCents ?? 0) * line.units);

/**
 * Each line's share of a total. It goes by value, and copies with no value share equally whatever
 * the total exceeds the others by.
 */
export function sharesOf(totalCents: number, lines: readonly Valued[]): number[] {
  const values = lines.map(line => (line.valueCents ?? 0) * line.units);
  const unvalued = lines.map(line => (line.valueCents === undefined ? line.units : 0));
  const spareCents = totalCents - sum(values);
  if (sum(unvalued) > 0 && spareCents >= 0) {
    return allocate(spareCents, unvalued).map((cents, at) => cents + (values[at] ?? 0));
  }
  return allocate(totalCents, sum(values) > 0 ? values : lines.map(line => line.units));
}

/** A line of a sale, with its part of the total and its cost. */
export interface CostedLine extends Line {
  shareCents: number;
  /** Its share before any tax was added. */
  rungCents: number;
  /** The sales tax in its share. */
  taxCents: number;
  costCents: number;
  /** For a consigned card: who is owed, and the part of the cost that they are. */
  owner?: string;
  owedCents: number;
  source: 'stock' | 'typed' | 'estimated' | 'unknown';
}

/** `linked` is only for an imported order that has no lines of its own. */
export function costedLines(sale: Order, linked = sale.lines ?? []): CostedLine[] {
  const { rate, stickers = [] } = sale.estimate ?? {};
  const lines = [...linked.map(asLine), ...unlistedOf(sale, linked)];
  const addedCents = addedTaxOf(sale);
  // Values are before any tax that was added, and after any that was not.
  const rung = sharesOf(
    sale.totalCents - addedCents,
    lines.map(({ id, units, valueCents }) => ({
      units,
      valueCents: valueCents ?? stickers.find(each => each.lineId === id)?.valueCents,
    })),
  );
  const taxes = sale.taxCents ? allocate(sale.taxCents, rung) : [];
  // Rounded as a running sum, so that the estimates add up to the rate of all their shares.
  let estimatedOn = 0;
  return lines.map((line, at): CostedLine => {
    const taxCents = taxes[at] ?? 0;
    const rungCents = rung[at] ?? 0;
    const shareCents = rungCents + (addedCents > 0 ? taxCents : 0);
    const keptCents = shareCents - taxCents;
    const link = linked[at];
    const owedCents = link ? ownersPart(link, keptCents) : 0;
    const costed = (source: CostedLine['source'], cents: number) => ({
      ...line,
      shareCents,
      rungCents,
      taxCents,
      costCents: cents + owedCents,
      owner: link?.owner,
      owedCents,
      source,
    });
    if (link) return costed(link.costUnknown ? 'unknown' : 'stock', link.costCents);
    if (line.typedCents !== undefined) return costed('typed', line.typedCents);
    if (rate === undefined || shareCents === 0) return costed('unknown', 0);
    estimatedOn += keptCents;
    return costed('estimated', atRate(estimatedOn, rate) - atRate(estimatedOn - keptCents, rate));
  });
}

/** The tax that was charged on top of a sale's price. */
export const addedTaxOf = (sale: Order) =>
  sale.addedRate === undefined ? 0 : (sale.taxCents ?? 0);

/** An imported order that names its items and has no lines keeps the cost that it came with. */
export const takesItemsWhole = (sale: Order) => !sale.lines && sale.inventoryItemIds.length > 0;

/** The cost of all of a sale's cards. */
export function costBasisOf(sale: Order): number {
  if (takesItemsWhole(sale)) return sale.costBasisCents;
  if (sale.estimate || isConsignedSale(sale)) return sumBy(costedLines(sale), 'costCents');
  return costOfLines(sale.lines ?? []) + (sale.otherCostCents ?? 0);
}
