import type { DayKey } from '../../../utils/days';
import { derivedId } from '../../../utils/derivedId';
import { shardOf } from '../../../utils/table';
import { priceSlices, type PriceChange } from '../../changes/prices';
import { RECORDS_PER_SLICE, slicesOf, type Slice } from '../../changes/slices';
import { stockOf } from '../../costing/stock';
import type { Ledger } from '../../model/ledger';
import { isLive, type InventoryItem, type StoredRecord } from '../../model/records';
import { stamp, type Moment } from '../../model/stamps';
import { costOfEach, costsGained, costsOfAdditions, type CostRule } from './costs';
import { instant, justAfter, newItemStamp, replacing, withListPrice } from './importStamps';
import type { Addition, ListMatch, Recount } from './match';

export interface ImportChoices {
  costRule: CostRule;
  updatePrices: boolean;
  recount: boolean;
}

/** What it takes to undo an import. Its new items carry its id as their `batchId`. */
export interface ImportReceipt {
  id: string;
  at: string;
  /** Copies added. */
  added: number;
  prices: PriceChange[];
  /** The items that were recounted or given a cost. */
  recounted: string[];
  costed: string[];
}

export const changeId = (importId: string, itemId: string, kind: 'recount' | 'price') =>
  derivedId(importId, itemId, kind);

/**
 * The additions' indexes, in slices. A card's batches stay together, so that an import that was cut
 * short is finished by the next; and so do a shard's cards, or each slice would copy the whole table.
 */
function additionSlices(additions: readonly Addition[]): number[][] {
  const shards: number[][] = [];
  let shard = 0;
  additions.forEach(({ id, card }, index) => {
    if (card !== additions[index - 1]?.card) shard = shardOf(id);
    (shards[shard] ??= []).push(index);
  });
  const slices: number[][] = [];
  shards.forEach(indexes => {
    const open = slices.at(-1);
    if (open && open.length < RECORDS_PER_SLICE) indexes.forEach(index => open.push(index));
    else slices.push(indexes);
  });
  return slices;
}

/** The changes that an import makes, and what will undo them. */
export function planImport(
  match: ListMatch,
  choices: ImportChoices,
  { id: importId, now, today }: { id: string; now: number; today: DayKey },
): { receipt: ImportReceipt; slices: Slice[] } {
  const at = instant(now);
  const stamps = [newItemStamp(now, false), newItemStamp(now, true)] as const;
  const costOf = costsOfAdditions(match, choices.costRule);
  const prices = choices.updatePrices ? match.prices : [];
  const recounts = choices.recount ? match.recounts : [];
  const costs = costsGained(match, choices.costRule);

  function added(ledger: Ledger, index: number, { deviceId }: Moment): InventoryItem | undefined {
    const addition = match.additions[index];
    const held = addition && ledger.items.get(addition.id);
    if (!addition || (held && isLive(held))) return undefined;
    const { id, card, batch, sellCents } = addition;
    const cost = costOf(index);
    const updatedAt = stamps[cost === undefined ? 0 : 1];
    const buyCents = costOfEach(cost, batch.quantity) ?? 0;
    const item: InventoryItem = {
      id,
      createdAt: at,
      updatedAt: replacing(held, updatedAt),
      deletedAt: null,
      deviceId,
      name: card.name,
      setName: card.setName,
      condition: card.condition,
      buyCents,
      sellCents,
      quantity: batch.quantity,
      acquiredAt: batch.acquiredAt ?? today,
      status: 'in_stock',
      soldOrderId: null,
      notes: batch.notes,
      batchId: importId,
    };
    if (card.number) item.number = card.number;
    if (card.variant) item.variant = card.variant;
    if (cost === undefined) item.costUnknown = true;
    else if (cost !== buyCents * batch.quantity) item.lotCents = cost;
    return item;
  }

  /** It follows what this phone knew, so a sale that another phone has yet to send still counts. */
  function recounted({ stock, units, after }: Recount, moment: Moment): StoredRecord {
    const itemId = stock.item.id;
    const record = stamp(changeId(importId, itemId, 'recount'), undefined, moment);
    const place = { dayKey: after.dayKey, createdAt: justAfter(after.createdAt) };
    return ['stockChanges', { ...record, ...place, kind: 'recount', itemId, units }];
  }

  function costed(cost: (typeof costs)[number], moment: Moment): StoredRecord {
    const record = stamp(changeId(importId, cost.itemId, 'price'), undefined, moment);
    return [
      'stockChanges',
      { ...record, ...cost, kind: 'price', dayKey: today, correctsPast: true },
    ];
  }

  const slices: Slice[] = [
    ...additionSlices(match.additions).map((indexes): Slice => (ledger, moment) => {
      const records: StoredRecord[] = [];
      indexes.forEach(index => {
        const item = added(ledger, index, moment);
        if (item) records.push(['inventory', item]);
      });
      return records;
    }),
    ...priceSlices(prices, withListPrice),
    ...slicesOf(recounts, (_, recount, moment) => [recounted(recount, moment)]),
    ...slicesOf(costs, (ledger, cost, moment) => {
      const item = ledger.items.get(cost.itemId);
      return item && stockOf(ledger, item).costUnknown ? [costed(cost, moment)] : [];
    }),
  ];
  const receipt: ImportReceipt = {
    id: importId,
    at,
    added: match.fresh.copies,
    prices,
    recounted: recounts.map(({ stock }) => stock.item.id),
    costed: costs.map(cost => cost.itemId),
  };
  return { receipt, slices };
}
