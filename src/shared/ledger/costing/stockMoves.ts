import sumBy from 'lodash-es/sumBy';
import { compareText } from '../../utils/text';
import { eventsOn } from '../model/itemEvents';
import type { Ledger } from '../model/ledger';
import { linkedLinesOf, unitsOf } from '../model/lines';
import type { InventoryItem, LinkedLine, Refund, StockChange, StockEvent } from '../model/records';
import { costOfLines, savedCostOf } from './lineCosts';

/** Events apply in the order of this text: day, time made, and id. */
export const placeOf = ({ dayKey, createdAt, id }: StockEvent) => `${dayKey} ${createdAt} ${id}`;

/** An item's live events, oldest first. A refund follows its sale, whatever the clocks said. */
export function eventsOf(ledger: Ledger, itemId: string): StockEvent[] {
  const placed = eventsOn(ledger.itemEvents.get(itemId)).map(event => ({
    event,
    at: placeOf(event),
  }));
  if (placed.some(({ event }) => event.kind === 'refund')) {
    const places = new Map(placed.map(({ event, at }) => [event.id, at]));
    for (const each of placed) {
      const sale = each.event.kind === 'refund' ? places.get(each.event.orderId) : undefined;
      if (sale !== undefined && sale > each.at) each.at = `${sale} ${each.at}`;
    }
  }
  return placed.sort((a, b) => compareText(a.at, b.at)).map(({ event }) => event);
}

/** What one event does to an item. */
export type StockMove =
  | { does: 'take'; event: StockEvent; units: number; line?: LinkedLine }
  | { does: 'return'; event: Refund; units: number }
  /** A recount adds the difference that it found, which may be below zero. */
  | { does: 'add'; event: StockChange; units: number }
  | { does: 'reprice'; event: Extract<StockChange, { kind: 'price' }> };

/** An item's units so far. */
export interface Count {
  /** The true quantity: as first typed, with what was bought since and what recounts found. */
  acquired: number;
  /** Below zero when more have left than there were. */
  onHand: number;
  /** Less those that came back. */
  sold: number;
  traded: number;
  lost: number;
  /** Of those traded, the units that went in a trade which they came from. They carry no cost. */
  circular: number;
  /** Of those acquired, the units bought later, and any that a recount found or missed after that. */
  bought: number;
  /** The most that were ever out of stock at one time. */
  mostOut: number;
}

/** What a card's own quantity and fixed cost include of later purchases. */
export function includedIn(events: readonly StockEvent[]) {
  const purchases = events.flatMap(event =>
    event.kind === 'bought' && event.included ? event : [],
  );
  return { units: sumBy(purchases, 'units'), cents: sumBy(purchases, each => each.paidCents ?? 0) };
}

function openingCount({ quantity }: InventoryItem, events: readonly StockEvent[]): Count {
  const acquired = quantity - includedIn(events).units;
  const none = { sold: 0, traded: 0, lost: 0, circular: 0, bought: 0, mostOut: 0 };
  return { acquired, onHand: acquired, ...none };
}

/** A record's lines of one item, as one. */
function asOne(lines: readonly LinkedLine[]): LinkedLine | undefined {
  const [first, second] = lines;
  if (!first || !second) return first;
  return {
    ...first,
    units: unitsOf(lines),
    costCents: costOfLines(lines),
    savedCents: sumBy(lines, savedCostOf),
  };
}

/** Applies an event to the count. `sold` has, by sale, the units that have not come back. */
export function countMove(
  ledger: Ledger,
  itemId: string,
  event: StockEvent,
  { count, sold }: { count: Count; sold: Map<string, number> },
): StockMove {
  function take(way: 'sold' | 'traded' | 'lost', units: number, line?: LinkedLine): StockMove {
    count[way] += units;
    count.onHand -= units;
    count.mostOut = Math.max(count.mostOut, count.acquired - count.onHand);
    return { does: 'take', event, units, line };
  }
  const ofItem = (line: LinkedLine) => line.itemId === itemId;

  switch (event.kind) {
    case 'sale':
    case 'buyin':
    case 'tradein': {
      const line = asOne(linkedLinesOf(ledger, event).filter(ofItem));
      const units = line?.units ?? 0;
      if (event.kind === 'sale') sold.set(event.id, units);
      if (line?.circular) count.circular += units;
      return take(event.kind === 'sale' ? 'sold' : 'traded', units, line);
    }
    case 'lost':
      return take('lost', event.units);
    case 'refund': {
      const out = sold.get(event.orderId) ?? 0;
      const units = Math.min(out, event.lines.find(ofItem)?.units ?? 0);
      sold.set(event.orderId, out - units);
      count.sold -= units;
      count.onHand += units;
      return { does: 'return', event, units };
    }
    case 'bought':
    case 'recount': {
      const units = event.kind === 'bought' ? event.units : event.units - count.onHand;
      if (event.kind === 'bought' || count.bought !== 0) count.bought += units;
      count.acquired += units;
      count.onHand += units;
      return { does: 'add', event, units };
    }
    case 'price':
      return { does: 'reprice', event };
  }
}

/** What each of an item's events does, and the count that they leave. */
export function stockMovesOf(
  ledger: Ledger,
  item: InventoryItem,
): { moves: StockMove[]; count: Count } {
  const events = eventsOf(ledger, item.id);
  const run = { count: openingCount(item, events), sold: new Map<string, number>() };
  const moves = events.map(event => countMove(ledger, item.id, event, run));
  return { moves, count: run.count };
}
