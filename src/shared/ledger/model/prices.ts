import type { InventoryItem, SellPrice, StoredRecord } from './records';
import { revised, type Moment } from './stamps';

// A card's sell price is a record of its own, with its own stamp, so that a new price overwrites
// nothing else and nothing else overwrites it. The ledger and an export keep it inside its card.

/** A card's price, as the record that a change or a merge deals with. */
export function priceOf(item: InventoryItem): SellPrice {
  const { id: itemId, sellCents, pricedAt = item.updatedAt, pricedBy = '' } = item;
  return {
    id: `price/${itemId}`,
    createdAt: pricedAt,
    updatedAt: pricedAt,
    deletedAt: null,
    deviceId: pricedBy,
    itemId,
    sellCents,
  };
}

/** The change that gives a card another price. */
export function newPrice(item: InventoryItem, sellCents: number, moment: Moment): StoredRecord {
  return ['prices', revised(priceOf(item), { sellCents }, moment)];
}

export function withPrice(item: InventoryItem, price: SellPrice): InventoryItem {
  const { sellCents, updatedAt: pricedAt, deviceId } = price;
  return { ...item, sellCents, pricedAt, pricedBy: deviceId || undefined };
}

/** The later version of a card, with the later of the two prices. */
export function joinedVersions(stored: InventoryItem, arriving: InventoryItem): InventoryItem {
  const card = stored.updatedAt > arriving.updatedAt ? stored : arriving;
  const [storedAt, arrivingAt] = [stored, arriving].map(each => priceOf(each).updatedAt);
  if (storedAt === arrivingAt && card.sellCents === stored.sellCents) return card;
  const priced = (arrivingAt ?? '') > (storedAt ?? '') ? arriving : stored;
  return priced === card ? card : withPrice(card, priceOf(priced));
}

/** Spread over a card, it leaves all that is not its price. */
export const noPrice = { sellCents: undefined, pricedAt: undefined, pricedBy: undefined };

/** A card as an export has it: with the price's stamp only where that is not the card's own. */
export function withPriceStamp(item: InventoryItem): InventoryItem {
  const ownStamp = item.pricedAt !== item.updatedAt || item.pricedBy !== undefined;
  return ownStamp ? { ...item, pricedCents: item.sellCents } : { ...item, pricedAt: undefined };
}
