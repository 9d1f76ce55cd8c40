import { share } from '../../utils/money';
import type { Ledger } from '../model/ledger';
import { withPriceStamp } from '../model/prices';
import { isLive, type InventoryItem } from '../model/records';
import { dealOf, holdingOf } from './holding';
import { ownersPart } from './lineCosts';
import { eventsOf } from './stockMoves';

export interface Stock {
  item: InventoryItem;
  left: number;
  /** The true quantity, those that have left included. */
  acquired: number;
  sold: number;
  traded: number;
  lost: number;
  /** Units gone beyond the quantity, as when two phones each sell the last copy. */
  oversold: number;
  /** What a copy that is left costs, to the nearest cent. With none left, what one did. */
  buyCents: number;
  /** The exact cost of the units left. */
  leftCents: number;
  /** The cost figures are not to be trusted: no cost was given, or it came in such a trade. */
  costUnknown: boolean;
  potentialCents: number;
  dealDeleted: boolean;
  /** Shown in inventory: in stock, or neither deleted nor an untouched item of a deleted deal. */
  listed: boolean;
}

/** An item's stock, worked out from what was typed. */
export function stockOf(ledger: Ledger, item: InventoryItem): Stock {
  const { count, pool, deleted, cameBack } = holdingOf(ledger, item);
  const { acquired, sold, traded, lost, onHand } = count;
  const dealDeleted = !!dealOf(ledger, item)?.deletedAt;
  const left =
    item.status === 'sold' ? 0 : Math.max(0, deleted ? Math.min(cameBack, onHand) : onHand);
  const leftCents =
    left === 0 ? 0 : left < pool.units ? share(pool.cents, left, pool.units) : pool.cents;
  const usual = pool.inLot ? item.buyCents : pool.price;
  return {
    item,
    left,
    acquired,
    sold,
    traded,
    lost,
    leftCents,
    dealDeleted,
    oversold: Math.max(0, 0 - onHand),
    buyCents: leftCents === usual * left ? usual : share(leftCents, 1, left),
    costUnknown: pool.unknown,
    potentialCents: item.sellCents * left - ownersPart(item, item.sellCents * left) - leftCents,
    listed: left > 0 || (isLive(item) && (!dealDeleted || sold + traded + lost > 0)),
  };
}

/** The item with the spec's fields as they follow from its events, for an export. */
export function asExported(ledger: Ledger, item: InventoryItem): InventoryItem {
  if (!ledger.itemEvents.get(item.id)) return withPriceStamp(item);
  const { count, pool } = holdingOf(ledger, item);
  const quantity = Math.max(0, count.acquired - count.lost);
  const buyCents = item.dealId === undefined ? pool.price : item.buyCents;
  const soldOut = item.status !== 'sold' && stockOf(ledger, item).left === 0;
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
