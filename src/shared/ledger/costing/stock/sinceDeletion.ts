import sumBy from 'lodash-es/sumBy';
import type { Ledger } from '../../model/ledger';
import type { Deal, InventoryItem, StockEvent } from '../../model/records';
import { stockMovesOf, type StockMove } from './stockMoves';

// What a deleted card, or a card of a deleted deal, has in stock all the same.

type Deleted = InventoryItem | Deal;

/** Whether an event brings copies to a card's row. */
export const isArrival = (event: StockEvent) =>
  event.kind === 'refund' || (event.kind === 'bought' && !event.included);

/** Whether an event is later than a deletion, or was made on a phone that had yet to send it. */
const isNewsTo = ({ deletedAt, arrivalsSeen }: Deleted, event: StockEvent) =>
  arrivalsSeen ? !arrivalsSeen.includes(event.id) : event.createdAt > (deletedAt ?? '');

/** What the deleting phone had sold or lost by then was of the copies that it knew. */
const wentBefore = ({ deletedAt, deviceId }: Deleted, event: StockEvent) =>
  event.deviceId === deviceId && event.createdAt <= (deletedAt ?? '');

/**
 * The units that came without the deletion's knowing and have not left, the first such move, and
 * the others on hand, which are `gone` with the deletion.
 */
export function sinceDeletion(deleted: Deleted, moves: readonly StockMove[], onHand: number) {
  const isNews = ({ event }: StockMove) => isArrival(event) && isNewsTo(deleted, event);
  let cameBack = 0;
  for (const move of moves) {
    if (move.does === 'reprice') continue;
    if (isNews(move)) cameBack += move.units;
    else if (move.does === 'take' && !wentBefore(deleted, move.event)) {
      cameBack = Math.max(0, cameBack - move.units);
    }
  }
  return { cameBack, first: moves.find(isNews), gone: Math.max(0, onHand - cameBack) };
}

/** The recount, just before other copies came, that says what a deleted card's deletion does. */
export function countBeforeArrival(ledger: Ledger, item: InventoryItem) {
  const { moves, count, opening } = stockMovesOf(ledger, item);
  const { first, gone } = sinceDeletion(item, moves, count.onHand);
  if (!first || gone === 0) return undefined;
  const change = (move: StockMove) =>
    move.does === 'reprice' ? 0 : move.does === 'take' ? 0 - move.units : move.units;
  const onHand = opening.units + sumBy(moves.slice(0, moves.indexOf(first)), change);
  return { arrival: first.event, units: Math.max(0, onHand - gone) };
}
