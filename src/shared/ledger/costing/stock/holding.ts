import type { DayKey } from '../../../utils/dates/days';
import type { ItemEvents } from '../../model/itemEvents';
import type { Ledger } from '../../model/ledger';
import {
  isLive,
  type CardCost,
  type Deal,
  type InventoryItem,
  type StockEvent,
} from '../../model/records';
import { addedOn, addTo, spreadAddedCosts } from './addedCosts';
import { sourceDealOf } from './ancestry';
import { costMoves, costTake, part, type Cost, type Pool } from './pool';
import { sinceDeletion } from './sinceDeletion';
import { countMove, includedIn, placeOf, stockMovesOf, type Count } from './stockMoves';

/** Where an item's events have left it. */
export interface Holding {
  item: InventoryItem;
  /** The item is deleted, and what it had left was never there. */
  mistaken: boolean;
  /** The item or its deal, once one of them is deleted. */
  deleted: InventoryItem | Deal | undefined;
  /** The units that refunds and purchases have brought since then, and that have not left again. */
  cameBack: number;
  count: Count;
  pool: Pool;
  /** The added costs on the units left. The pool has what they were bought for. */
  addedCents: number;
  /** Its later purchases, oldest first, each with what a recount then found or missed. */
  purchases: { dayKey: DayKey; units: number }[];
  /** The units that a deal's cost is spread over. */
  lotUnits: number;
  /** The part of its fixed cost that was paid for later purchases. */
  includedCents: number;
  /** The last buy price that was typed for a deal's own units after they were stocked. */
  typedCents: number | undefined;
  lastPlace: string;
  /** The last event that set its quantity or its buy price. */
  lastChange: StockEvent | undefined;
}

export function dealOf(ledger: Ledger, { dealId }: InventoryItem): Deal | undefined {
  return dealId === undefined ? undefined : ledger.deals.get(dealId);
}

/** Units that had already gone, with their deal or to a sale that is not here, were no mistake. */
function isMistaken(ledger: Ledger, item: InventoryItem): boolean {
  if (item.deletedAt === null || item.status === 'sold') return false;
  const dealDeletedAt = sourceDealOf(ledger, item)?.deletedAt;
  return !dealDeletedAt || dealDeletedAt > item.deletedAt;
}

function deletedOf(ledger: Ledger, item: InventoryItem) {
  const deal = sourceDealOf(ledger, item);
  return isLive(item) ? (deal && !isLive(deal) ? deal : undefined) : item;
}

const remembered = new WeakMap<ItemEvents | InventoryItem, Holding>();

/** The pool that a row begins with, when its copies came from another. */
function splitPool(item: InventoryItem, units: number, split: CardCost | undefined): Pool {
  const cents = Math.max(0, (split?.costCents ?? 0) - (split?.addedCents ?? 0));
  const price = units > 0 ? part(cents, 1, units) : item.buyCents;
  return { units, cents, price, unknown: split?.costUnknown === true, inLot: false };
}

/** Works an item out from its first event to its last, with the cost of each by its id. */
export function replay(ledger: Ledger, item: InventoryItem) {
  const { moves, count, opening } = stockMovesOf(ledger, item);
  const [mistaken, deleted] = [isMistaken(ledger, item), deletedOf(ledger, item)];
  const {
    cameBack = 0,
    gone = 0,
    first,
  } = deleted ? sinceDeletion(deleted, moves, count.onHand) : {};
  const stocked = count.acquired - count.bought;
  const trueUnits = mistaken
    ? Math.min(stocked, Math.max(count.mostOut, count.acquired - gone))
    : stocked;
  const lotUnits = Math.max(0, trueUnits - count.circular);
  const byHand = item.dealId === undefined;
  const pool: Pool =
    item.splitFrom !== undefined
      ? splitPool(item, opening.units, opening.split)
      : {
          units: byHand ? item.quantity : lotUnits,
          cents: item.lotCents ?? item.buyCents * item.quantity,
          price: byHand ? item.buyCents : 0,
          unknown: item.costUnknown === true,
          inLot: !byHand,
        };
  const costs = costMoves(pool, item, moves, { units: gone, before: first });
  const added = { units: opening.units, cents: opening.split?.addedCents ?? 0 };
  const anyAdded = added.cents > 0 || moves.some(move => move.event.kind === 'cost');
  const holding: Holding = {
    item,
    mistaken,
    deleted,
    cameBack,
    count,
    pool,
    addedCents: anyAdded ? spreadAddedCosts(added, moves, costs) : 0,
    purchases: [],
    lotUnits,
    includedCents: includedIn(moves.map(move => move.event)).cents,
    typedCents: undefined,
    lastPlace: '',
    lastChange: undefined,
  };
  let inLot = true;
  for (const move of moves) {
    inLot &&= move.event.kind !== 'bought';
    if (move.does === 'reprice' && inLot) holding.typedCents = move.event.buyCents;
    if (move.does === 'reprice' || move.does === 'add') holding.lastChange = move.event;
    if (move.event.kind === 'bought') {
      holding.purchases.push({ dayKey: move.event.dayKey, units: 0 });
    }
    const latest = holding.purchases.at(-1);
    if (latest && move.does === 'add') latest.units += move.units;
    const place = placeOf(move.event);
    if (place > holding.lastPlace) holding.lastPlace = place;
  }
  remembered.set(ledger.itemEvents.get(item.id) ?? item, holding);
  return { holding, moves, costs };
}

/** One more sale or trade, where it is the latest event and so can change no earlier cost. */
export function afterLatest(
  ledger: Ledger,
  before: Holding,
  event: StockEvent,
): { holding: Holding; cost: Cost } | undefined {
  const { item } = before;
  const lastPlace = placeOf(event);
  if (before.deleted || !('cardNames' in event) || lastPlace <= before.lastPlace) return undefined;
  const [count, pool] = [{ ...before.count }, { ...before.pool }];
  const move = countMove(ledger, item.id, event, { count, sold: new Map() });
  if (move.does !== 'take' || move.line?.circular) return undefined;
  // An earlier loss or split may have to give way to it.
  if (count.onHand < 0 && count.lost + count.moved > 0) return undefined;
  const cost = costTake(pool, item, move);
  const added = addedOn({ units: before.count.onHand, cents: before.addedCents }, move.units, cost);
  addTo(cost, added);
  const addedCents = before.addedCents - added;
  return { holding: { ...before, count, pool, addedCents, lastPlace }, cost };
}

/** An item as its events leave it. After a sale, this goes on from where it was before. */
export function holdingOf(ledger: Ledger, item: InventoryItem): Holding {
  const history = ledger.itemEvents.get(item.id);
  function recall(key: ItemEvents | null | undefined) {
    const holding = remembered.get(key ?? item);
    const current =
      holding?.item === item &&
      holding.mistaken === isMistaken(ledger, item) &&
      holding.deleted === deletedOf(ledger, item);
    return current ? holding : undefined;
  }
  const known = recall(history);
  if (known) return known;
  const before = history && recall(history.earlier);
  const next = before && afterLatest(ledger, before, history.event);
  if (!history || !next) return replay(ledger, item).holding;
  remembered.set(history, next.holding);
  return next.holding;
}
