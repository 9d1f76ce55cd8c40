import clamp from 'lodash-es/clamp';
import { part, type Cost } from './pool';
import type { StockMove } from './stockMoves';

// Grading and the like are counted apart from what the copies were bought for, so that a new buy
// price or a corrected deal leaves them alone.

/** Copies that are together, and the added costs that they bear. */
interface Bearing {
  units: number;
  cents: number;
}

/** The added costs that so many of the copies take with them. With their other `cost`, the sum is rounded once. */
export function addedOn({ units, cents }: Bearing, taken: number, cost?: Cost): number {
  if (cents === 0 || units <= 0 || taken === 0) return 0;
  if (taken >= units) return cents;
  return clamp(Math.round((cents * taken) / units + (cost?.roundedOff ?? 0)), 0, cents);
}

export function addTo(cost: Cost | undefined, cents: number): void {
  if (!cost || cents === 0) return;
  cost.cents += cents;
  cost.addedCents = (cost.addedCents ?? 0) + cents;
}

/** Puts an item's added costs into the cost of each move, and gives what stays on the copies left. */
export function spreadAddedCosts(
  opening: Bearing,
  moves: readonly StockMove[],
  costs: Map<string, Cost>,
): number {
  const held = { ...opening };
  const gone = new Map<string, Bearing>();

  /** Puts a cost on copies in stock. The part for any that are not there goes to the last to leave. */
  function place(amount: Bearing) {
    let { units, cents } = amount;
    function partFor(there: number) {
      const copies = clamp(there, 0, units);
      const taken = copies === 0 ? 0 : part(cents, copies, units);
      units -= copies;
      cents -= taken;
      return taken;
    }
    held.cents += partFor(held.units);
    let last: [string, Bearing] | undefined;
    for (const [id, out] of cents > 0 ? [...gone].reverse() : []) {
      if (out.units === 0) continue;
      last ??= [id, out];
      charge(id, out, partFor(out.units));
    }
    // There were fewer copies than it was for, and it was paid all the same.
    if (held.units > 0) held.cents += cents;
    else if (last) charge(...last, cents);
  }

  function charge(id: string, out: Bearing, cents: number) {
    out.cents += cents;
    addTo(costs.get(id), cents);
  }

  for (const move of moves) {
    const { event } = move;
    if (move.does === 'take') {
      const out = { units: move.units, cents: 0 };
      charge(event.id, out, addedOn(held, move.units, costs.get(event.id)));
      held.units -= out.units;
      held.cents -= out.cents;
      if (event.kind === 'cost') {
        const moving = move.units === 0 ? 0 : part(event.amountCents, move.units, event.units);
        addTo(costs.get(event.id), moving);
        place({ units: event.units - move.units, cents: event.amountCents - moving });
      } else gone.set(event.id, out);
    } else if (move.does === 'return') {
      const out = gone.get(move.event.orderId) ?? { units: 0, cents: 0 };
      const back = { units: move.units, cents: addedOn(out, move.units, costs.get(event.id)) };
      out.units -= back.units;
      out.cents -= back.cents;
      held.units += back.units;
      addTo(costs.get(event.id), back.cents);
      place(back);
    } else if (move.does === 'add') {
      held.units += move.units;
      if (held.units <= 0) held.cents = 0;
    }
  }
  return held.cents;
}
