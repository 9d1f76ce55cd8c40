import range from 'lodash-es/range';
import type { DayKey } from '../../../utils/days';
import { derivedId } from '../../../utils/derivedId';
import { allOf, changeEach, type BulkChange } from '../../changes/bulk';
import { repriced, type PriceChange } from '../../changes/prices';
import { stockOf } from '../../costing/stock';
import type { Ledger } from '../../model/ledger';
import { isLive, type InventoryItem, type StoredRecord } from '../../model/records';
import { stamp, type Moment } from '../../model/stamps';
import { costOfEach, costsGained, costsOfAdditions, type CostRule } from './costs';
import { instantOf, justAfter, newItemStamp, replacing } from './importStamps';
import type { ListMatch, Recount } from './match';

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

/** The changes that an import makes, and what will undo them. */
export function planImport(
  match: ListMatch,
  choices: ImportChoices,
  { id: importId, now, today }: { id: string; now: number; today: DayKey },
): { receipt: ImportReceipt; change: BulkChange } {
  const at = instantOf(now);
  const stamps = [newItemStamp(now, false), newItemStamp(now, true)] as const;
  const costOf = costsOfAdditions(match, choices.costRule);
  const prices = choices.updatePrices ? match.prices : [];
  const recounts = choices.recount ? match.recounts : [];
  const costs = costsGained(match, choices.costRule);

  function added(ledger: Ledger, index: number, { deviceId }: Moment): StoredRecord[] {
    const addition = match.additions[index];
    const stored = addition && ledger.items.get(addition.id);
    if (!addition || (stored && isLive(stored))) return [];
    const { id, card, batch, sellCents } = addition;
    const cost = costOf(index);
    const updatedAt = replacing(stored, stamps[cost === undefined ? 0 : 1]);
    const buyCents = costOfEach(cost, batch.quantity) ?? 0;
    const item: InventoryItem = {
      id,
      createdAt: at,
      updatedAt,
      deletedAt: null,
      deviceId,
      name: card.name,
      setName: card.setName,
      condition: card.condition,
      buyCents,
      sellCents,
      pricedAt: updatedAt,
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
    return [['inventory', item]];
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

  const change = allOf(
    changeEach(range(match.additions.length), added),
    changeEach(prices, repriced),
    changeEach(recounts, (_, recount, moment) => [recounted(recount, moment)]),
    changeEach(costs, (ledger, cost, moment) => {
      const item = ledger.items.get(cost.itemId);
      return item && stockOf(ledger, item).costUnknown ? [costed(cost, moment)] : [];
    }),
  );
  const receipt: ImportReceipt = {
    id: importId,
    at,
    added: match.fresh.copies,
    prices,
    recounted: recounts.map(({ stock }) => stock.item.id),
    costed: costs.map(cost => cost.itemId),
  };
  return { receipt, change };
}
