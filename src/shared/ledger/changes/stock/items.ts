import omit from 'lodash-es/omit';
import type { DayKey } from '../../../utils/dates/days';
import { derivedId } from '../../../utils/derivedId';
import { share } from '../../../utils/money';
import { Refusal } from '../../../utils/refusal';
import { paidFromBox } from '../../costing/bookEntries';
import type { Terms } from '../../costing/lineCosts';
import { sourceDealOf } from '../../costing/stock/ancestry';
import { holdingOf } from '../../costing/stock/holding';
import { countBeforeArrival } from '../../costing/stock/sinceDeletion';
import { stockOf, type Stock } from '../../costing/stock/stock';
import { eventsOf, opens, unitsTakenBy } from '../../costing/stock/stockMoves';
import type { Ledger } from '../../model/ledger';
import { withRecords } from '../../model/ledgerEdit';
import { newPrice } from '../../model/prices';
import {
  asStored,
  isLive,
  type Condition,
  type InventoryItem,
  type StoredRecord,
} from '../../model/records';
import { revised, stamp, tombstone, type Moment } from '../../model/stamps';
import { deleteRecord } from '../change';
import { changeStock, type StockChangeInput } from './stockChanges';
import { renameOwner, sameTerms, withTerms } from './terms';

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

export type CountReason = 'lost' | 'recount';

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
  /** The name that the owner had until now. Their other cards and payouts take the new one. */
  formerName?: string;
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

/** What belongs to one row alone. Every other field follows a card into a new row. */
const ownFields = [
  ...(['id', 'createdAt', 'updatedAt', 'deletedAt', 'deviceId', 'pricedAt', 'pricedBy'] as const),
  ...(['dealId', 'batchId', 'lotCents', 'lotWeight', 'hasValue', 'fixedCents'] as const),
  ...(['costUnknown', 'restockOf', 'splitFrom', 'listedAs', 'undone', 'arrivalsSeen'] as const),
] as const;

/** Another row of the same card. */
export function rowLike(
  ledger: Ledger,
  item: InventoryItem,
  fields: Partial<InventoryItem> & Pick<InventoryItem, 'id' | 'quantity' | 'buyCents'>,
  moment: Moment,
): InventoryItem {
  const row = newItem({ ...omit(item, ownFields), ...fields }, moment);
  const stamps = stamp(row.id, ledger.items.get(row.id), moment);
  return { ...row, ...stamps, pricedAt: stamps.updatedAt };
}

/** The buy price that an item's form opens with. It leaves out the costs that were added. */
export function shownBuyCents({ costUnknown, buyCents, leftCents, addedCents, left }: Stock) {
  if (costUnknown) return null;
  return addedCents > 0 ? share(leftCents - addedCents, 1, left) : buyCents;
}

/** The stock changes that a form, saved on this day, may add without rewriting its item. */
export const addedByForm = (formId: string, dayKey: DayKey) =>
  ['price', 'recount', 'lost'].map(kind => ({
    id: derivedId(formId, kind),
    dayKey,
    updatedAt: null,
  }));

/** Why a card cannot be recounted to so many, if it cannot. */
export function recountProblem(ledger: Ledger, { item, left, dealDeleted }: Stock, units: number) {
  if (dealDeleted) return 'The deal that these came from was deleted. Add them with Bought more';
  // It would drop the part of a deal's cost that the copies brought with them.
  return units < left && item.splitFrom !== undefined && sourceDealOf(ledger, item)
    ? 'These came from another row. Record a loss, or undo the added cost to put them back there'
    : undefined;
}

function stockChangesOf(stock: Stock, input: ItemInput, returning: boolean): StockChangeInput[] {
  const { formId, buyCents, left, reason = left === stock.left ? undefined : 'recount' } = input;
  const changes: StockChangeInput[] = [];
  const idOf = (kind: StockChangeInput['kind']) => derivedId(formId, kind);
  if (buyCents !== null && buyCents !== shownBuyCents(stock)) {
    const correctsPast = input.correctPast || stock.costUnknown || undefined;
    changes.push({ id: idOf('price'), kind: 'price', buyCents, correctsPast });
  }
  if (reason === 'recount' || returning) {
    changes.push({
      id: idOf('recount'),
      kind: 'recount',
      units: reason === 'recount' ? left : stock.left,
    });
  }
  if (reason === 'lost' && left < stock.left) {
    changes.push({ id: idOf('lost'), kind: 'lost', units: stock.left - left });
  }
  return changes;
}

/**
 * A deleted card's stamp is all that keeps its deleted copies out of the cost of those that came
 * since. So before it is stamped again, a recount takes its place. With no purchase, all cost alike.
 */
function keepDeleted(ledger: Ledger, item: InventoryItem, moment: Moment): StoredRecord[] {
  const mixed = !isLive(item) && holdingOf(ledger, item).purchases.length > 0;
  const count = mixed && countBeforeArrival(ledger, item);
  if (!count) return [];
  const { arrival, units } = count;
  const { dayKey } = arrival;
  const id = derivedId('deleted', item.id, arrival.id);
  const stamps = stamp(id, ledger.days.get(dayKey)?.stockChanges.get(id), moment);
  const createdAt = new Date(Date.parse(arrival.createdAt) - 1).toISOString();
  return [
    ['stockChanges', { ...stamps, createdAt, dayKey, kind: 'recount', itemId: item.id, units }],
  ];
}

/** A new item, or the records for what changed: the item only if one of its details did. */
export function saveItem(ledger: Ledger, input: ItemInput, moment: Moment): StoredRecord[] {
  const { id, buyCents, left, name, setName, number, variant, condition } = input;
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

  // A deleted card that a refund brought back returns with the copies that are there, and no others.
  const changes = stockChangesOf(stock, input, !isLive(previous) && !stock.dealDeleted);
  const counts = changes.some(change => change.kind === 'recount');
  const problem =
    counts && recountProblem(ledger, stock, input.reason === 'lost' ? stock.left : left);
  if (problem) throw new Refusal(problem);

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
  records.push(...keepDeleted(ledger, previous, moment));
  if (sellCents !== previous.sellCents) records.push(newPrice(previous, sellCents, moment));
  for (const change of changes) {
    records.push(...changeStock(withRecords(ledger, records), item, change, moment));
  }
  if (input.formerName !== undefined && owner !== undefined) {
    const names = { from: input.formerName, to: owner };
    records.push(...renameOwner(withRecords(ledger, records), names, moment));
  }
  return records;
}

/** What else was never so, when the copies that a row has left were never there. */
function mistakesWith(ledger: Ledger, { item, left }: Stock, moment: Moment): StoredRecord[] {
  const events = eventsOf(ledger, item.id);
  const split = events.find(event => opens(event, item.id));
  const lastOut = events.findLastIndex(
    event =>
      'cardNames' in event ||
      event.kind === 'lost' ||
      (event.kind === 'cost' && event.toItemId !== undefined && event !== split),
  );
  const unspent = events
    .slice(lastOut + 1)
    .flatMap(event => ('itemId' in event && event !== split && paidFromBox(event) > 0 ? event : []))
    .map(change => tombstone(change, moment));
  // Copies that were split off by mistake are still in the row that they came from.
  const kept = split && Math.max(0, unitsTakenBy(split) - left);
  const resplit =
    split && (kept ? revised(split, { units: kept }, moment) : tombstone(split, moment));
  return left > 0 ? [...unspent, ...(resplit ? [resplit] : [])].map(asStored) : [];
}

/** Deletes an item. Its units left were lost, where `lossId` is given, or else were never there. */
export function deleteItem(
  ledger: Ledger,
  { id, lossId }: { id: string; lossId?: string },
  moment: Moment,
): StoredRecord[] {
  const item = ledger.items.get(id);
  const deletion = item ? deleteRecord(ledger, ['inventory', item], moment) : [];
  if (!item || deletion.length === 0) return [];
  const stock = stockOf(ledger, item);
  const others =
    lossId !== undefined && stock.left > 0
      ? changeStock(ledger, item, { id: lossId, kind: 'lost', units: stock.left }, moment)
      : mistakesWith(ledger, stock, moment);
  return [...deletion, ...keepDeleted(ledger, item, moment), ...others];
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
