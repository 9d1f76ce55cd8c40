import { derivedId } from '../../../utils/derivedId';
import { Refusal } from '../../../utils/refusal';
import { allOf, changeEach, type BulkChange } from '../../changes/bulk';
import { repriced, type PriceChange } from '../../changes/stock/prices';
import { findChange } from '../../changes/stock/stockChanges';
import { stockOf } from '../../costing/stock/stock';
import type { Ledger } from '../../model/ledger';
import type { StoredRecord } from '../../model/records';
import { stamp, type Moment } from '../../model/stamps';
import {
  listOutcomeOf,
  priceChanges,
  waitingFor,
  type ImportChoices,
  type ReadList,
} from './choices';
import { costsGained } from './costs';
import { instantOf, justNewer } from './importStamps';
import { addNewCards, type Importing } from './newCards';
import type { CardEdit } from './outcome';
import { recountRecord } from './sharedEdits';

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
  /** Absent in format 2. */
  edits?: CardEdit[];
}

export const changeId = (importId: string, itemId: string, kind: 'recount' | 'price') =>
  derivedId(importId, itemId, kind);

/** Other details for a card, in the fields that are still as they were. It undoes no edit or delete of another phone's. */
export function edited(ledger: Ledger, [id, from, to]: CardEdit): StoredRecord[] {
  const item = ledger.items.get(id);
  if (!item) return [];
  const held: Record<string, unknown> = item;
  const empty: Record<string, unknown> = { setName: null, notes: '' };
  const names = Object.keys(to).filter(name => (held[name] || null) === from[name]);
  const fields = Object.fromEntries(names.map(name => [name, to[name] ?? empty[name]]));
  if (names.includes('name')) fields.unnamed = undefined;
  return [['inventory', justNewer(item, fields)]];
}

/** The changes that an import makes, and what will undo them. It refuses a list that awaits an answer. */
export function planImport(
  read: ReadList,
  choices: ImportChoices,
  importing: Importing,
): { receipt: ImportReceipt; change: BulkChange } {
  const waiting = waitingFor(read, choices);
  if (waiting) throw new Refusal(waiting);
  const { id, now, today } = importing;
  const outcome = listOutcomeOf(read.match, choices);
  const prices = choices.updatePrices ? priceChanges(outcome, choices.priceRule) : [];
  const recounts = choices.recount ? outcome.recounts : [];
  const costs = [
    ...costsGained(outcome, choices.costRule).map(cost => ({ ...cost, correctsPast: true })),
    ...outcome.buyPrices.map(([itemId, , buyCents]) => ({
      itemId,
      buyCents,
      correctsPast: undefined,
    })),
  ];

  function costed(ledger: Ledger, cost: (typeof costs)[number], moment: Moment): StoredRecord[] {
    const item = ledger.items.get(cost.itemId);
    const changed = changeId(id, cost.itemId, 'price');
    if (!item || findChange(ledger, item.id, changed)) return [];
    if (stockOf(ledger, item).costUnknown !== !!cost.correctsPast) return [];
    return [
      [
        'stockChanges',
        { ...stamp(changed, undefined, moment), ...cost, kind: 'price', dayKey: today },
      ],
    ];
  }

  const change = allOf(
    addNewCards(read.match, choices, importing),
    changeEach(outcome.edits, edited),
    changeEach(prices, repriced),
    changeEach(recounts, (_, recount, moment) => [
      recountRecord(changeId(id, recount.stock.item.id, 'recount'), recount, moment),
    ]),
    changeEach(costs, costed),
  );
  const receipt: ImportReceipt = {
    id,
    at: instantOf(now),
    added: outcome.fresh.copies,
    prices,
    recounted: recounts.map(({ stock }) => stock.item.id),
    costed: costs.map(cost => cost.itemId),
    edits: outcome.edits,
  };
  return { receipt, change };
}
