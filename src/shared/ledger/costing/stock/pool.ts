import clamp from 'lodash-es/clamp';
import { share } from '../../../utils/money';
import type { InventoryItem } from '../../model/records';
import { savedCostOf } from '../lineCosts';
import { givesWay, type StockMove } from './stockMoves';

/** The units of an item that are in stock, and what they cost together. */
export interface Pool {
  /** Below zero when more have left than there were. */
  units: number;
  cents: number;
  /** What a unit costs that is added, or taken when there is none. Zero in a deal's lot. */
  price: number;
  unknown: boolean;
  /** It holds only a deal's units, whose count and cost are settled with that deal's. */
  inLot: boolean;
}

export interface Cost {
  cents: number;
  unknown: boolean;
  /** The part of `cents` that is grading and the like. */
  addedCents?: number;
  /** The part of a cent by which it is below its exact share, which the added costs make up for. */
  roundedOff?: number;
  /** For a loss or a split: the copies that it took. */
  units?: number;
}

type Take = Extract<StockMove, { does: 'take' }>;

/** What so many of the units cost, where `of` them cost `cents`. */
export const part = (cents: number, units: number, of: number) =>
  units === of ? cents : units === 0 ? 0 : share(cents, units, of);

function roundedOff({ cents, units: of }: { cents: number; units: number }, units: number): number {
  const exact = units < of ? (cents * units) / of : 0;
  return exact - Math.round(exact);
}

/** Units take their share of what is left, so the last takes the remainder. */
function takeOut(pool: Pool, units: number): number {
  const available = clamp(pool.units, 0, units);
  const cents = available > 0 ? part(pool.cents, available, pool.units) : 0;
  pool.units -= units;
  pool.cents -= cents;
  return cents + (units - available) * pool.price;
}

/** Units that only make up for an oversell never reach the shelf, and nor does their cost. */
function putIn(pool: Pool, units: number, cents: number): void {
  pool.units += units;
  pool.cents += part(cents, clamp(pool.units, 0, units), units);
}

/** The cost that a line keeps, since it was saved at another price than its card has. */
function keptCost(item: InventoryItem, { line }: Take): number | undefined {
  if (!line || line.costUnknown || item.dealId !== undefined) return undefined;
  return savedCostOf(line) === item.buyCents * line.units ? undefined : savedCostOf(line);
}

/** Takes a move's units from the pool, and gives their cost. */
export function costTake(pool: Pool, item: InventoryItem, take: Take, corrected = false): Cost {
  const { event, line, units } = take;
  if (line?.circular) return { cents: 0, unknown: true };
  const off = roundedOff(pool, units);
  const cents = takeOut(pool, units);
  // An imported order with no lines keeps its cost basis.
  if (line && event.kind === 'sale' && !event.lines) {
    return { cents: line.costCents, unknown: false };
  }
  const kept = corrected ? undefined : keptCost(item, take);
  return kept === undefined
    ? { cents, unknown: pool.unknown, roundedOff: off }
    : { cents: kept, unknown: false };
}

/** What a sale, trade or loss took that has not come back. */
interface Out {
  cost: Cost;
  units: number;
  cents: number;
  /** Units that a lot did not have. They cost nothing until one comes back to make up for them. */
  short: number;
}

/** Puts units in stock. They first make up for any that were sold and not there, which take their cost. */
function restock(pool: Pool, arriving: number, cost: number, oversold: readonly Out[]): void {
  let [units, cents] = [arriving, cost];
  for (const out of oversold) {
    const filled = Math.min(units, out.short);
    if (filled === 0) continue;
    const taken = part(cents, filled, units);
    out.short -= filled;
    out.cents += taken;
    out.cost.cents += taken;
    units -= filled;
    cents -= taken;
  }
  pool.units += arriving - units;
  putIn(pool, units, cents);
}

/** Returns units at the cost that they left with. */
function giveBack(pool: Pool, from: Out, returned: number, oversold: readonly Out[]): number {
  const neverThere = Math.min(returned, from.short);
  const units = returned - neverThere;
  const credit = units > 0 ? part(from.cents, units, from.units - neverThere) : 0;
  from.short -= neverThere;
  from.units -= returned;
  from.cents -= credit;
  pool.units += neverThere;
  restock(pool, units, credit, oversold);
  return credit;
}

function reprice(pool: Pool, price: number): void {
  Object.assign(pool, { price, cents: price * Math.max(0, pool.units), unknown: false });
}

/**
 * Runs an item's moves over its pool, and gives the cost of each by its event's id. A deal's lot
 * starts with its true quantity and its share, so it grows or is repriced only after a purchase.
 * The units that are `gone` with a deletion leave before others come, so they dilute no cost.
 */
export function costMoves(
  pool: Pool,
  item: InventoryItem,
  moves: readonly StockMove[],
  gone: { units: number; before: StockMove | undefined },
) {
  const byHand = item.dealId === undefined;
  const corrects = (move: StockMove) => move.does === 'reprice' && move.event.correctsPast;
  const correctedUpTo = byHand ? moves.findLastIndex(corrects) : -1;
  const correction = moves[correctedUpTo];
  if (correction?.does === 'reprice') reprice(pool, correction.event.buyCents);

  const costs = new Map<string, Cost>();
  const outs = new Map<string, Out>();
  const oversold: Out[] = [];
  moves.forEach((move, at) => {
    if (move === gone.before && !pool.inLot) takeOut(pool, clamp(pool.units, 0, gone.units));
    if (move.does === 'take') {
      const before = pool.units;
      const cost = costTake(pool, item, move, at < correctedUpTo);
      const short = pool.inLot ? clamp(-pool.units, 0, before - pool.units) : 0;
      const out = { cost, units: move.units, cents: cost.cents, short };
      if (givesWay(move.event)) cost.units = move.units;
      costs.set(move.event.id, cost);
      outs.set(move.event.id, out);
      if (short > 0) oversold.push(out);
    } else if (move.does === 'return') {
      const from = outs.get(move.event.orderId);
      const off = from && roundedOff(from, move.units);
      const cents = from ? giveBack(pool, from, move.units, oversold) : 0;
      costs.set(move.event.id, { cents, unknown: from?.cost.unknown ?? false, roundedOff: off });
    } else if (move.event.kind === 'bought' && move.event.paidCents !== undefined) {
      const { units } = move.event;
      const paidCents = at < correctedUpTo ? units * pool.price : move.event.paidCents;
      restock(pool, units, paidCents, oversold);
      pool.inLot = false;
      if (units > 0) pool.price = part(paidCents, 1, units);
    } else if (!pool.inLot && move.does === 'add') {
      if (move.units < 0) takeOut(pool, -move.units);
      else putIn(pool, move.units, move.units * pool.price);
    } else if (!pool.inLot && move.does === 'reprice' && at >= correctedUpTo) {
      reprice(pool, move.event.buyCents);
    }
  });
  return costs;
}
