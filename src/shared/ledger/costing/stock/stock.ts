import min from 'lodash-es/min';
import type { DayKey } from '../../../utils/dates/days';
import { perObject } from '../../../utils/memo';
import { share } from '../../../utils/money';
import type { Ledger } from '../../model/ledger';
import { withPriceStamp } from '../../model/prices';
import { isLive, type InventoryItem } from '../../model/records';
import { ownersPart } from '../lineCosts';
import { addedOn } from './addedCosts';
import { sourceDealOf } from './ancestry';
import { holdingOf, type Holding } from './holding';
import { eventsOf } from './stockMoves';

export interface Stock {
  item: InventoryItem;
  left: number;
  /** The true quantity, those that have left included. */
  acquired: number;
  sold: number;
  traded: number;
  lost: number;
  /** Gone to a row of their own, when a cost was added to them. */
  moved: number;
  /** Units gone beyond the quantity, as when two phones each sell the last copy. */
  oversold: number;
  /** What a copy that is left costs, to the nearest cent. With none left, what one did. */
  buyCents: number;
  /** The exact cost of the units left. */
  leftCents: number;
  /** The part of that which is grading and the like. */
  addedCents: number;
  /** The day on which the oldest copy that is left was acquired. */
  heldSince: DayKey;
  /** The cost figures are not to be trusted: no cost was given, or it came in such a trade. */
  costUnknown: boolean;
  potentialCents: number;
  dealDeleted: boolean;
  /** Shown in inventory: in stock, or neither deleted nor left empty by a deleted deal or split. */
  listed: boolean;
}

/** The first bought are the first to leave, so the copies left are the newest. */
function oldestDay({ item, purchases }: Holding, left: number): DayKey {
  let newer = 0;
  const oldest = purchases.findLast(({ units }) => (newer += units) >= Math.max(1, left));
  return oldest?.dayKey ?? min([item.acquiredAt, purchases[0]?.dayKey]) ?? item.acquiredAt;
}

function stockIn(holding: Holding, dealDeleted: boolean): Stock {
  const { item, count, pool, deleted, cameBack } = holding;
  const { acquired, sold, traded, lost, moved, onHand } = count;
  const left =
    item.status === 'sold' ? 0 : Math.max(0, deleted ? Math.min(cameBack, onHand) : onHand);
  const boughtCents =
    left === 0 ? 0 : left < pool.units ? share(pool.cents, left, pool.units) : pool.cents;
  const addedCents = addedOn({ units: onHand, cents: holding.addedCents }, left);
  const leftCents = boughtCents + addedCents;
  const neverHeld = dealDeleted || (item.splitFrom !== undefined && acquired === 0);
  const usual = pool.inLot ? item.buyCents : pool.price;
  return {
    item,
    left,
    acquired,
    sold,
    traded,
    lost,
    moved,
    leftCents,
    addedCents,
    heldSince: holding.purchases.length > 0 ? oldestDay(holding, left) : item.acquiredAt,
    dealDeleted,
    oversold: Math.max(0, 0 - onHand),
    buyCents: leftCents === usual * left ? usual : share(leftCents, 1, left),
    costUnknown: pool.unknown,
    potentialCents: item.sellCents * left - ownersPart(item, item.sellCents * left) - leftCents,
    listed: left > 0 || (isLive(item) && (!neverHeld || sold + traded + lost > 0)),
  };
}

const standingStock = perObject((holding: Holding) => stockIn(holding, false));

/** An item's stock, worked out from what was typed. A sale of other cards leaves it the same object. */
export function stockOf(ledger: Ledger, item: InventoryItem): Stock {
  const holding = holdingOf(ledger, item);
  return sourceDealOf(ledger, item)?.deletedAt ? stockIn(holding, true) : standingStock(holding);
}

/** The item with the spec's fields as they follow from its events, for an export. */
export function asExported(ledger: Ledger, item: InventoryItem): InventoryItem {
  if (!ledger.itemEvents.get(item.id) && !item.splitFrom) return withPriceStamp(item);
  const { count, pool, purchases, addedCents } = holdingOf(ledger, item);
  const stock = stockOf(ledger, item);
  const quantity = Math.max(0, count.acquired - count.lost - count.moved);
  const usual = purchases.length + addedCents > 0 ? stock.buyCents : pool.price;
  const buyCents = item.dealId === undefined ? usual : item.buyCents;
  const soldOut = item.status !== 'sold' && stock.left === 0;
  const last =
    soldOut &&
    count.sold + count.traded > 0 &&
    eventsOf(ledger, item.id).findLast(event => 'cardNames' in event);
  return {
    ...withPriceStamp(item),
    ...(quantity !== item.quantity && { quantity, firstQuantity: item.quantity }),
    ...(buyCents !== item.buyCents && { buyCents, firstBuyCents: item.buyCents }),
    ...(last && { status: 'sold', soldOrderId: last.id }),
  };
}

/** False for the cards that can never be listed. A deleted one can, once a refund brings a copy back. */
export const mayBeListed = (item: InventoryItem) => isLive(item) || !item.undone;
