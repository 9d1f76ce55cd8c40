import type { DayKey } from '../../utils/days';
import { Refusal } from '../../utils/refusal';
import { certaintyOf, untrackedOf } from '../costing/profit';
import { Correction, lotFields, unknownMark, withLines } from '../costing/recost';
import { spreadCost, type LotRow } from '../costing/spread';
import { linesOf, stockOf, takersOf, type Stock } from '../costing/stock';
import type { Ledger } from '../model/ledger';
import {
  isLive,
  type Condition,
  type Deal,
  type StoredRecord,
  type InventoryItem,
} from '../model/records';
import { revised, stamp, tombstone, type Moment } from '../model/stamps';

export interface ItemInput {
  id: string;
  name: string;
  setName: string | null;
  condition: Condition;
  buyCents: number;
  sellCents: number;
  /** Units in stock now. Those already sold or traded are added to make the quantity. */
  left: number;
  acquiredAt: DayKey;
  notes: string;
  /** Give the units already sold or traded the new buy price as well. */
  correctPast?: boolean;
}

/** An item from a deal keeps that deal's exact cost until the seller types another buy price. */
function costFields(stock: Stock, input: ItemInput, quantity: number): Partial<InventoryItem> {
  const { item, takenCents } = stock;
  const repriced = input.buyCents !== item.buyCents;
  if (item.lotCents === undefined) return repriced ? { costUnknown: undefined } : {};
  if (!repriced) {
    if (quantity === item.quantity) return {};
    if (input.left > 0 && stock.left > 0) return lotFields(item.lotCents, quantity);
    // Emptied, or restocked from empty: no cost is left to share, so new units cost the buy price.
    return { lotCents: takenCents + item.buyCents * input.left, lotWeight: undefined };
  }
  return {
    lotCents: input.correctPast
      ? input.buyCents * quantity
      : takenCents + input.buyCents * input.left,
    lotWeight: undefined,
    costUnknown: undefined,
  };
}

export function saveItem(ledger: Ledger, input: ItemInput, moment: Moment): StoredRecord[] {
  const { left, correctPast, ...typed } = input;
  const previous = ledger.items.get(input.id);
  const inStock = { status: 'in_stock', soldOrderId: null } as const;
  if (!previous) {
    const stamps = stamp(input.id, undefined, moment);
    return [['inventory', { ...stamps, ...typed, quantity: left, ...inStock }]];
  }

  const stock = stockOf(ledger, previous);
  const recounted = left !== stock.left;
  if (recounted && previous.dealId && ledger.deals.get(previous.dealId)?.deletedAt) {
    throw new Refusal('The deal that these came from was deleted. Add them as a new card');
  }
  const quantity = recounted ? left + stock.taken : previous.quantity;
  const fields = { ...typed, quantity, ...(recounted && inStock) };
  const item = revised(previous, { ...fields, ...costFields(stock, input, quantity) }, moment);

  const correction = new Correction(ledger, moment);
  // An imported order that takes the item whole must not grow with it.
  for (const taker of recounted ? takersOf(ledger, item.id) : []) {
    if (taker.lines) continue;
    correction.putTransaction(revised(withLines(taker, linesOf(ledger, taker)), {}, moment));
  }
  if (correctPast && input.buyCents !== previous.buyCents) correction.putItemAndRecost(item);
  else correction.put(['inventory', item]);
  return correction.entries;
}

export function deleteItem(ledger: Ledger, id: string, moment: Moment): StoredRecord[] {
  const item = ledger.items.get(id);
  return item && isLive(item) ? [['inventory', tombstone(item, moment)]] : [];
}

export interface IncomingRow extends LotRow {
  id: string;
  name: string;
  condition: Condition;
}

/** A deal's live items, and whether two devices each added them. */
export function itemsOfDeal(ledger: Ledger, deal: Deal) {
  const items = (ledger.dealItems.get(deal.id) ?? []).filter(isLive);
  return { items, addedTwice: new Set(items.map(item => item.batchId)).size > 1 };
}

/** Adds a deal's incoming cards to inventory, with its cost spread over them. */
export function stockDeal(
  ledger: Ledger,
  { dealId, batchId, rows }: { dealId: string; batchId: string; rows: IncomingRow[] },
  moment: Moment,
): StoredRecord[] {
  const deal = ledger.deals.get(dealId);
  if (!deal || !isLive(deal)) throw new Refusal('This deal has been deleted');
  const { items } = itemsOfDeal(ledger, deal);
  if (items.some(item => item.batchId === batchId)) return [];
  if (items.length > 0) throw new Refusal('These cards are already in inventory');

  const { claims, costs, overCents, unpriced } = spreadCost(untrackedOf(ledger, deal), rows);
  if (overCents > 0) throw new Refusal('The costs add up to more than the deal cost');
  if (unpriced.length > 0) throw new Refusal('Give every card a sell price or a cost');
  return rows.map(({ id, name, condition, quantity, sellCents }, index): StoredRecord => {
    const claim = claims[index];
    const item: InventoryItem = {
      ...stamp(id, undefined, moment),
      name,
      setName: null,
      condition,
      sellCents,
      quantity,
      acquiredAt: deal.dayKey,
      status: 'in_stock',
      soldOrderId: null,
      notes: '',
      dealId,
      batchId,
      ...lotFields(costs[index] ?? 0, quantity),
      ...(claim && 'weight' in claim && { lotWeight: claim.weight }),
      ...unknownMark(certaintyOf(deal) !== 'known'),
    };
    return ['inventory', item];
  });
}
