import partition from 'lodash-es/partition';
import sumBy from 'lodash-es/sumBy';
import union from 'lodash-es/union';
import uniq from 'lodash-es/uniq';
import { allOf, changeEach } from '../../changes/bulk';
import { repriced, reversed } from '../../changes/stock/prices';
import { findChange } from '../../changes/stock/stockChanges';
import { dealOf } from '../../costing/stock/holding';
import type { Ledger } from '../../model/ledger';
import {
  isLive,
  type Deal,
  type InventoryItem,
  type Stamped,
  type StoredRecord,
} from '../../model/records';
import { tombstone } from '../../model/stamps';
import { photosOf } from '../../photos/photos';
import { stands } from './identity';
import { changeId, edited, type ImportReceipt } from './importing';
import { instantOf, justNewer } from './importStamps';

/** What a list writes is stamped before it was made, so a later stamp is the seller's. */
export const wasSavedSince = ({ createdAt, updatedAt }: Stamped) => updatedAt >= createdAt;

/** An import's cards, by what has happened to them since. A buy-in's cards stay or go together. */
export function cardsOfImport(
  ledger: Ledger,
  { id: importId, added }: Pick<ImportReceipt, 'id' | 'added'>,
) {
  const own = ledger.items.values().filter(item => item.batchId === importId);
  const items = own.filter(isLive);
  const deal = ledger.deals.get(items[0]?.dealId ?? '');
  const isUsed = (item: InventoryItem) => !!ledger.itemEvents.get(item.id);
  const isEdited = (item: InventoryItem) =>
    wasSavedSince(item) || item.pricedBy !== undefined || photosOf(ledger, item.id).length > 0;
  const ofDeal = deal && (ledger.dealItems.get(deal.id) ?? []);
  const dealUsed = ofDeal?.some(item => isUsed(item) || item.batchId !== importId);
  const dealEdited = deal && (wasSavedSince(deal) || items.some(isEdited));
  const [used, unused] = partition(items, item => dealUsed ?? isUsed(item));
  const [changed, untouched] = partition(unused, item => dealEdited ?? isEdited(item));
  // Where two phones imported one list, a sync leaves its cards with the earlier import.
  const sharedCopies = Math.max(0, added - sumBy(own, 'quantity'));
  return { deal, used, edited: changed, untouched, sharedCopies };
}

/**
 * Takes an import back, but for its cards that have since been sold or counted and, unless `evenEdited`,
 * those that have been edited. A tombstone is only just newer than its record, so that an edit on another
 * phone outlives it.
 */
export function planUndo(ledger: Ledger, receipt: ImportReceipt, evenEdited = false) {
  const cards = cardsOfImport(ledger, receipt);
  const going = evenEdited ? cards.untouched.concat(cards.edited) : cards.untouched;
  const deals = cards.deal && isLive(cards.deal) && going.length > 0 ? [cards.deal] : [];
  const changesOf = (kind: 'recount' | 'price', itemIds: string[]) =>
    changeEach(itemIds, (now, itemId, moment) => {
      const made = findChange(now, itemId, changeId(receipt.id, itemId, kind));
      return made ? [['stockChanges', tombstone(made, moment)]] : [];
    });
  const change = allOf(
    changesOf('price', receipt.costed),
    changesOf('recount', receipt.recounted),
    changeEach(receipt.edits ?? [], (now, [id, from, to]) => edited(now, [id, to, from])),
    changeEach(receipt.prices.map(reversed), repriced),
    changeEach(deals, (_, deal, { now }) => [
      ['deals', justNewer(deal, { deletedAt: instantOf(now) })],
    ]),
    changeEach(going, (_, item, { now }) => [
      ['inventory', justNewer(item, { deletedAt: instantOf(now), undone: true })],
    ]),
  );
  return { change, kept: cards.used.length + (evenEdited ? 0 : cards.edited.length) };
}

const isUndoneDeal = (deal: Deal | undefined): deal is Deal =>
  !!deal && !isLive(deal) && !wasSavedSince(deal);

/** Whether an Undo took a card, or its buy-in, though the card has been sold or counted. */
const isUsedAndUndone = (ledger: Ledger, item: InventoryItem) =>
  !!ledger.itemEvents.get(item.id) && (!stands(item) || isUndoneDeal(dealOf(ledger, item)));

/**
 * Brings back what an Undo took before a sync told it of the other phone's sales and counts. Both
 * phones make the same records, which lose to any edit.
 */
export function keptFromUndo(before: Ledger, merged: Ledger) {
  const used = merged.items.values().filter(item => {
    const was = isUsedAndUndone(merged, item) && before.items.get(item.id);
    return was && !isUsedAndUndone(before, was);
  });
  const deals = uniq(used.map(item => dealOf(merged, item))).filter(isUndoneDeal);
  const cards = union(used, ...deals.map(deal => merged.dealItems.get(deal.id)));
  const records = [
    ...deals.map((deal): StoredRecord => ['deals', justNewer(deal, { deletedAt: null })]),
    ...cards
      .filter(item => !stands(item))
      .map((item): StoredRecord => [
        'inventory',
        justNewer<InventoryItem>(item, { deletedAt: null, undone: undefined }),
      ]),
  ];
  return { used, records };
}
