import omit from 'lodash-es/omit';
import { dayKeyAt, type DayKey } from '../../../utils/dates/days';
import { derivedId } from '../../../utils/derivedId';
import { Refusal } from '../../../utils/refusal';
import { firstRowOf } from '../../costing/stock/ancestry';
import { stockOf, type Stock } from '../../costing/stock/stock';
import { eventsOn } from '../../model/itemEvents';
import type { Ledger } from '../../model/ledger';
import { withRecords } from '../../model/ledgerEdit';
import { newPrice } from '../../model/prices';
import { asStored, isLive, type Condition, type StoredRecord } from '../../model/records';
import { revised, tombstone, type Moment } from '../../model/stamps';
import { rowLike, shownBuyCents } from './items';
import { changeStock, findChange } from './stockChanges';

// Bought more, and Add a cost: the two ways in which money goes into a card that is already here.

export interface PurchaseInput {
  /** Minted when the form opens. The ids of its records follow from it. */
  formId: string;
  itemId: string;
  units: number;
  /** Of one copy. */
  buyCents: number;
  dayKey: DayKey;
  condition: Condition;
  /** Where the seller typed another. */
  sellCents?: number;
  fromBox: boolean;
  /** They have a photo of their own. */
  pictured?: boolean;
}

/** The ids of the stock change that one of these forms stores, and of the row that it may make. */
export const idsOfForm = (formId: string) => ({
  changeId: derivedId(formId, 'change'),
  rowId: derivedId(formId, 'row'),
});

function stockFor(ledger: Ledger, itemId: string): Stock {
  const item = ledger.items.get(itemId);
  const stock = item && stockOf(ledger, item);
  if (!stock?.listed) throw new Refusal('This card has been deleted');
  return stock;
}

export type BatchReason =
  'deal' | 'consigned' | 'unknownCost' | 'condition' | 'repriced' | 'closed' | 'photo';

/** Why copies that are bought cannot share a card's row, if they cannot. */
export function batchReason(
  ledger: Ledger,
  { item, costUnknown }: Stock,
  input: Pick<PurchaseInput, 'condition' | 'dayKey' | 'pictured'>,
): BatchReason | undefined {
  if (firstRowOf(ledger, item)?.dealId !== undefined) return 'deal';
  if (item.owner !== undefined) return 'consigned';
  if (costUnknown) return 'unknownCost';
  if (input.condition !== item.condition) return 'condition';
  if (!isLive(item) || item.status === 'sold') return 'closed';
  // That price was not meant for these copies, and would replace their cost.
  const events = eventsOn(ledger.itemEvents.get(item.id));
  if (events.some(({ kind, dayKey }) => kind === 'price' && dayKey > input.dayKey)) {
    return 'repriced';
  }
  return input.pictured ? 'photo' : undefined;
}

/** Bought more. It never changes what the copies that were held had cost. */
export function buyMore(ledger: Ledger, input: PurchaseInput, moment: Moment): StoredRecord[] {
  const { units, buyCents, dayKey, condition } = input;
  const { changeId: id, rowId } = idsOfForm(input.formId);
  const stock = stockFor(ledger, input.itemId);
  const { item } = stock;
  const { sellCents = item.sellCents } = input;
  const paidCents = units * buyCents;
  if (dayKey > dayKeyAt(moment.now)) throw new Refusal('A future day cannot take a purchase');
  if (batchReason(ledger, stock, input)) {
    const own = { id: rowId, quantity: units, buyCents, sellCents, condition, acquiredAt: dayKey };
    // What the seller buys is the seller's own.
    const owned = omit(item, 'owner', 'ownerRate', 'earlierTerms', 'consignedAtCents');
    const batch = rowLike(ledger, owned, { ...own, restockOf: item.id }, moment);
    const paid = input.fromBox
      ? changeStock(ledger, batch, { id, kind: 'paid', dayKey, paidCents }, moment)
      : [];
    return [['inventory', batch], ...paid];
  }
  // Copies bought now cannot be those that were oversold, so there were more than was typed.
  const afresh = stock.oversold > 0 && dayKey === dayKeyAt(moment.now);
  const none = { id: derivedId(id, 'recount'), kind: 'recount', units: 0 } as const;
  const recount = afresh ? changeStock(ledger, item, none, moment) : [];
  const fromBox = input.fromBox || undefined;
  const bought = { id, kind: 'bought', dayKey, units, paidCents, fromBox } as const;
  return [
    ...recount,
    ...changeStock(withRecords(ledger, recount), item, bought, moment),
    ...(sellCents === item.sellCents ? [] : [newPrice(item, sellCents, moment)]),
  ];
}

export interface CardCostInput {
  formId: string;
  itemId: string;
  units: number;
  label: string;
  /** For all of those copies. */
  amountCents: number;
  fromBox: boolean;
  variant: string | undefined;
  /** Where the seller typed another. */
  sellCents?: number;
}

/** The copies that a cost can be for: those in stock or, once there are none, those that left. */
export const copiesToCost = ({ left, sold, traded, lost }: Stock) => left || sold + traded + lost;

/** Whether the copies leave their row. A copy that was sold as it was may yet come back to it. */
export function getsOwnRow(stock: Stock, input: Pick<CardCostInput, 'units' | 'variant'>): boolean {
  const unlikeSold = stock.sold > 0 && input.variant !== stock.item.variant;
  return stock.left > 0 && (input.units < stock.left || unlikeSold);
}

/** Add a cost. */
export function addCost(stored: Ledger, input: CardCostInput, moment: Moment): StoredRecord[] {
  const { units, label, amountCents, variant } = input;
  const { changeId: id, rowId } = idsOfForm(input.formId);
  // A write that seemed to fail may have landed, and has then taken these copies already.
  const landed = findChange(stored, input.itemId, id);
  const ledger = landed ? withRecords(stored, [asStored(tombstone(landed, moment))]) : stored;
  const stock = stockFor(ledger, input.itemId);
  const { item } = stock;
  const { sellCents = item.sellCents } = input;
  if (units > copiesToCost(stock)) {
    throw new Refusal(`Only ${copiesToCost(stock)} of ${item.name} can take this cost`);
  }
  const fromBox = input.fromBox || undefined;
  const cost = { id, kind: 'cost', units, label, amountCents, fromBox } as const;
  if (getsOwnRow(stock, input)) {
    const buyCents = shownBuyCents(stock) ?? 0;
    const own = { id: rowId, quantity: units, buyCents, sellCents, variant };
    const from = { splitFrom: item.id, acquiredAt: stock.heldSince };
    return [
      ['inventory', rowLike(ledger, item, { ...own, ...from }, moment)],
      ...changeStock(stored, item, { ...cost, toItemId: rowId }, moment),
    ];
  }
  const records = changeStock(stored, item, cost, moment);
  if (variant !== item.variant) {
    // A card that is deleted, and listed for a copy that came back, stays so.
    const edited = { ...revised(item, { variant }, moment), deletedAt: item.deletedAt };
    records.push(['inventory', edited]);
  }
  if (sellCents !== item.sellCents) records.push(newPrice(item, sellCents, moment));
  return records;
}
