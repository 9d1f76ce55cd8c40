import { dayKeyAt, type DayKey } from '../../utils/days';
import { derivedId } from '../../utils/derivedId';
import { Refusal } from '../../utils/refusal';
import { dealOf } from '../costing/holding';
import type { Terms } from '../costing/lineCosts';
import { stockOf, type Stock } from '../costing/stock';
import type { Ledger } from '../model/ledger';
import { withRecords } from '../model/ledgerEdit';
import { newPrice } from '../model/prices';
import { isLive, type Condition, type InventoryItem, type StoredRecord } from '../model/records';
import { revised, stamp, type Moment } from '../model/stamps';
import { deleteRecord } from './change';
import { changeStock, type StockChangeInput } from './stockChanges';
import { sameTerms, withTerms } from './terms';

/** What the item itself holds. Its quantity and buy price change through stock changes. */
interface Details extends Terms {
  name: string;
  setName: string | null;
  number?: string;
  variant?: string;
  condition: Condition;
  sellCents: number;
  acquiredAt: DayKey;
  notes: string;
}

export type CountReason = 'bought' | 'lost' | 'recount';

/** An item's form, as the seller left it. */
export interface ItemInput extends Details {
  id: string;
  /** Minted when the form opens. The ids of its stock changes follow from it. */
  formId: string;
  /** Null when it is not known. */
  buyCents: number | null;
  /** Units in stock now. */
  left: number;
  /** Why `left` is not what the ledger has. */
  reason?: CountReason;
  /** Give the units that have already left the new buy price as well. */
  correctPast?: boolean;
}

/** An item added by hand. */
export function newItem(
  fields: Details & { id: string; buyCents: number | null; quantity: number },
  moment: Moment,
): InventoryItem {
  const stamps = stamp(fields.id, undefined, moment);
  return {
    ...stamps,
    ...fields,
    buyCents: fields.buyCents ?? 0,
    pricedAt: stamps.updatedAt,
    status: 'in_stock',
    soldOrderId: null,
    ...(fields.buyCents === null && { costUnknown: true }),
  };
}

/** The buy price that an item's form opens with. */
export const shownBuyCents = (stock: Stock) => (stock.costUnknown ? null : stock.buyCents);

/** More of a deal's card is a batch of its own, which is no part of that deal. */
export const makesBatch = (stock: Stock, input: Pick<ItemInput, 'reason'>) =>
  input.reason === 'bought' && stock.item.dealId !== undefined;

const changeKinds = ['price', 'recount', 'bought', 'lost'] as const;

const idFrom = (formId: string, what: (typeof changeKinds)[number] | 'batch') =>
  derivedId(formId, what);

/** The records that a form, saved on this day, may add without rewriting its item. */
export const addedByForm = (formId: string, dayKey: DayKey) => [
  ...changeKinds.map(kind => ({ id: idFrom(formId, kind), dayKey, updatedAt: null })),
  { id: idFrom(formId, 'batch'), updatedAt: null },
];

function stockChangesOf(stock: Stock, input: ItemInput, returning: boolean): StockChangeInput[] {
  const { formId, buyCents, left, reason = left === stock.left ? undefined : 'recount' } = input;
  const changes: StockChangeInput[] = [];
  const idOf = (kind: StockChangeInput['kind']) => idFrom(formId, kind);
  if (buyCents !== null && buyCents !== shownBuyCents(stock)) {
    const correctsPast = input.correctPast || stock.costUnknown || undefined;
    changes.push({ id: idOf('price'), kind: 'price', buyCents, correctsPast });
  }
  const units = reason === 'lost' ? stock.left - left : left - stock.left;
  // With none left the count may stand below zero, or above it under an imported mark.
  const startsAfresh = reason === 'bought' && (stock.oversold > 0 || stock.item.status === 'sold');
  if (reason === 'recount' || startsAfresh || returning) {
    changes.push({
      id: idOf('recount'),
      kind: 'recount',
      units: reason === 'recount' ? left : stock.left,
    });
  }
  if (reason && reason !== 'recount' && units > 0) {
    changes.push({ id: idOf(reason), kind: reason, units });
  }
  return changes;
}

/** A new item, or the records for what changed: the item only if one of its details did. */
export function saveItem(ledger: Ledger, input: ItemInput, moment: Moment): StoredRecord[] {
  const { id, formId, buyCents, left, name, setName, number, variant, condition } = input;
  const { sellCents, acquiredAt, notes, owner, ownerRate } = input;
  const details = { name, setName, number, variant, condition, acquiredAt, notes };
  const previous = ledger.items.get(id);
  if (!previous) {
    return [
      [
        'inventory',
        newItem({ ...details, id, buyCents, sellCents, quantity: left, owner, ownerRate }, moment),
      ],
    ];
  }

  const stock = stockOf(ledger, previous);
  const batched = makesBatch(stock, input);
  // A deleted card that a refund brought back returns with the copies that are there, and no others.
  const changes = batched
    ? []
    : stockChangesOf(stock, input, !isLive(previous) && !stock.dealDeleted);
  const counts = changes.some(change => change.kind === 'bought' || change.kind === 'recount');
  if (counts && dealOf(ledger, previous)?.deletedAt) {
    throw new Refusal('The deal that these came from was deleted. Add them as a new card');
  }

  const unmarks = counts && previous.status === 'sold';
  const edited = (Object.keys(details) as (keyof typeof details)[]).some(
    field => details[field] !== previous[field],
  );
  const fields = {
    ...details,
    ...withTerms(ledger, previous, input, moment),
    ...(name !== previous.name && { unnamed: undefined }),
    ...(unmarks && ({ status: 'in_stock', soldOrderId: null } as const)),
  };
  const item =
    edited || unmarks || !sameTerms(previous, input) || !isLive(previous)
      ? revised(previous, fields, moment)
      : previous;
  const records: StoredRecord[] = item === previous ? [] : [['inventory', item]];
  if (sellCents !== previous.sellCents) records.push(newPrice(previous, sellCents, moment));
  for (const change of changes) {
    records.push(...changeStock(withRecords(ledger, records), item, change, moment));
  }
  if (batched && left > stock.left) {
    const batchId = idFrom(formId, 'batch');
    const bought = { id: batchId, buyCents, sellCents, quantity: left - stock.left };
    const batch = newItem({ ...details, ...bought, acquiredAt: dayKeyAt(moment.now) }, moment);
    const stamps = stamp(batchId, ledger.items.get(batchId), moment);
    records.push(['inventory', { ...batch, ...stamps, restockOf: id }]);
  }
  return records;
}

/** Deletes an item. Its units left were lost, where `lossId` is given, or else were never there. */
export function deleteItem(
  ledger: Ledger,
  { id, lossId }: { id: string; lossId?: string },
  moment: Moment,
): StoredRecord[] {
  const item = ledger.items.get(id);
  if (!item) return [];
  const { left: units } = stockOf(ledger, item);
  const loss =
    lossId !== undefined && units > 0
      ? changeStock(ledger, item, { id: lossId, kind: 'lost', units }, moment)
      : [];
  return [...deleteRecord(ledger, ['inventory', item], moment), ...loss];
}

/** Gives items their names, by id. */
export function nameItems(
  ledger: Ledger,
  names: Record<string, string>,
  moment: Moment,
): StoredRecord[] {
  return Object.entries(names).flatMap(([id, name]): StoredRecord[] => {
    const item = ledger.items.get(id);
    return item && isLive(item)
      ? [['inventory', revised(item, { name, unnamed: undefined }, moment)]]
      : [];
  });
}
