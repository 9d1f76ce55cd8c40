import sumBy from 'lodash-es/sumBy';
import { compareText } from '../../../utils/text';
import { eventsOn } from '../../model/itemEvents';
import type { Ledger } from '../../model/ledger';
import { linkedLinesOf, unitsOf } from '../../model/lines';
import type {
  CardCost,
  InventoryItem,
  LinkedLine,
  Refund,
  StockChange,
  StockEvent,
} from '../../model/records';
import { costOfLines, savedCostOf } from '../lineCosts';
import { firstRowOf } from './ancestry';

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

/** What one event does to an item. An added cost takes the copies that it moves to another row. */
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
  /** Gone to a row of their own. */
  moved: number;
  /** Recorded as lost, though they had been sold or lost already. */
  notLost: number;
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

/** Whether an event is the added cost that made this row. */
export const opens = (event: StockEvent, itemId: string): event is CardCost =>
  event.kind === 'cost' && event.toItemId === itemId;

/** The copies that a loss or a split took. */
export const unitsTakenBy = (change: { units: number; takenUnits?: number }) =>
  change.takenUnits ?? change.units;

function openingCount(acquired: number): Count {
  const none = { sold: 0, traded: 0, lost: 0, moved: 0, notLost: 0, circular: 0, bought: 0 };
  return { acquired, onHand: acquired, mostOut: 0, ...none };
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

/**
 * Applies an event to the count. `sold` has, by sale, the units that have not come back. A loss or
 * a split takes no more than `spare`.
 */
export function countMove(
  ledger: Ledger,
  itemId: string,
  event: StockEvent,
  { count, sold }: { count: Count; sold: Map<string, number> },
  spare = Infinity,
): StockMove {
  function take(
    way: 'sold' | 'traded' | 'lost' | 'moved',
    units: number,
    line?: LinkedLine,
  ): StockMove {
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
      count.notLost += Math.max(0, event.units - spare);
      return take('lost', Math.min(event.units, spare));
    case 'cost':
      return take('moved', event.toItemId === undefined ? 0 : Math.min(event.units, spare));
    case 'paid':
      return { does: 'add', event, units: 0 };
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

/** A sale happened for certain. A loss or a split may be of a copy that another phone had sold. */
export const givesWay = ({ kind }: StockEvent) => kind === 'lost' || kind === 'cost';

/** For each move, the copies that must be there after it for the sales up to the next recount. */
function neededAfter(moves: readonly StockMove[]): number[] {
  let needed = 0;
  return [...moves]
    .reverse()
    .map(move => {
      const after = needed;
      if (move.event.kind === 'recount') needed = 0;
      else if (move.does === 'take') needed += givesWay(move.event) ? 0 : move.units;
      else if (move.does !== 'reprice') needed = Math.max(0, needed - move.units);
      return after;
    })
    .reverse();
}

/** What each of an item's events does, the copies that it began with, and the count at the end. */
export function stockMovesOf(ledger: Ledger, item: InventoryItem) {
  const all = eventsOf(ledger, item.id);
  const events = all.filter(event => !opens(event, item.id));
  const split = all
    .filter(event => opens(event, item.id))
    .find(event => event.itemId === item.splitFrom && firstRowOf(ledger, item));
  const typed = item.splitFrom === undefined ? item.quantity - includedIn(events).units : 0;
  const units = split ? unitsTakenBy(split) : typed;
  function countAll(needed?: number[]) {
    const run = { count: openingCount(units), sold: new Map<string, number>() };
    const moves = events.map((event, at) => {
      const spare = needed && Math.max(0, run.count.onHand - (needed[at] ?? 0));
      return countMove(ledger, item.id, event, run, spare);
    });
    return { moves, count: run.count, opening: { units, split } };
  }
  const asTyped = countAll();
  return events.some(givesWay) ? countAll(neededAfter(asTyped.moves)) : asTyped;
}
