import sumBy from 'lodash-es/sumBy';
import { inSlices, type Steps } from '../../../utils/steps';
import type { PriceChange } from '../../changes/prices';
import { eventsOf } from '../../costing/stockMoves';
import { stockOf, type Stock } from '../../costing/stock';
import type { Ledger } from '../../model/ledger';
import { isLive, type InventoryItem } from '../../model/records';
import { byAge } from '../../reports/inventory';
import { costOfEach } from './costs';
import { batchItemId, keyMaker, referencedId } from './identity';
import type { ListedCard } from './reading/readCards';
import type { Batch } from './reading/rowReader';

interface Addition {
  id: string;
  card: ListedCard;
  batch: Batch;
  /** The list's price, or else its cost, or else none. */
  sellCents: number;
}

export interface Recount {
  stock: Stock;
  units: number;
  /** The latest thing known to have happened to the card. */
  after: { dayKey: string; createdAt: string };
}

/** How a list differs from stock. */
export interface ListMatch {
  additions: Addition[];
  prices: PriceChange[];
  recounts: Recount[];
  /** Cards in stock whose cost is unknown, with a copy's cost where the list has one. */
  uncosted: { item: InventoryItem; priceCents: number; buyCents?: number }[];
  /** The new copies: how many, their price together, and those that the list gives none. */
  fresh: { copies: number; priceCents: number; pricedAtCost: number; unpriced: number };
  /** The listed copies of cards that are already here. */
  heldCopies: number;
  /** The names of cards that an earlier import added, and that have been deleted or edited into others. */
  removed: string[];
}

/** An item whose import was undone might as well never have been. */
const stands = (item: InventoryItem | undefined): item is InventoryItem =>
  item !== undefined && (isLive(item) || !item.undone);

/**
 * The new counts of a card's items, oldest first. A list may not know of the copies that have left
 * here, so only what it has beyond those is more stock.
 */
function countsFor(group: readonly Stock[], listed: number): number[] {
  const counts = group.map(stock => stock.left);
  const gone = sumBy(group, stock =>
    stock.item.status === 'sold' ? stock.acquired : stock.acquired - stock.left,
  );
  let spare = listed - sumBy(counts);
  if (spare > gone) counts.push((counts.pop() ?? 0) + spare - gone);
  return counts.map(count => {
    const fewer = Math.min(count, Math.max(0, -spare));
    spare += fewer;
    return count - fewer;
  });
}

/** Compares a list with stock, and changes nothing. */
export function* matchList(ledger: Ledger, cards: readonly ListedCard[]): Steps<ListMatch> {
  const match: ListMatch = {
    additions: [],
    prices: [],
    recounts: [],
    uncosted: [],
    fresh: { copies: 0, priceCents: 0, pricedAtCost: 0, unpriced: 0 },
    heldCopies: 0,
    removed: [],
  };
  const keyOf = keyMaker();
  const groups = new Map<string, InventoryItem[]>();
  /** Ids that a card of the list has taken. */
  const taken = new Set<string>();
  /** By id, the key of the card that a shared list says it is. */
  const referenced = new Map<string, string>();
  const ids = new Map<Batch, string>();
  yield* inSlices(cards, [0, 0.1], slice => {
    for (const { key, name, batches } of slice) {
      groups.set(key, []);
      for (const batch of batches) {
        const id = referencedId(batch.reference, name);
        if (id === undefined || referenced.has(id)) continue;
        referenced.set(id, key);
        ids.set(batch, id);
      }
    }
  });
  yield* inSlices(ledger.items.values(), [0.1, 0.4], slice => {
    for (const item of slice) {
      const group = isLive(item) && groups.get(referenced.get(item.id) ?? keyOf(item));
      if (!group) continue;
      group.push(item);
      taken.add(item.id);
    }
  });

  function compare(items: InventoryItem[], batches: Batch[]) {
    const group = items.sort(byAge).map(item => stockOf(ledger, item));
    const own = new Map(batches.map(batch => [ids.get(batch), batch]));
    const counts = countsFor(group, sumBy(batches, 'quantity'));
    const listPrices = new Set(batches.flatMap(batch => batch.priceCents ?? []));
    const costed = batches.find(batch => batch.costCents !== undefined);
    group.forEach((stock, at) => {
      const { item } = stock;
      const batch = own.get(item.id);
      const [usual = item.sellCents] = listPrices.has(item.sellCents) ? [] : listPrices;
      const priceCents = (batch?.reference ? batch.priceCents : undefined) ?? usual;
      if (priceCents !== item.sellCents) match.prices.push([item.id, item.sellCents, priceCents]);
      const units = counts[at] ?? stock.left;
      if (units !== stock.left) {
        const added = { dayKey: item.acquiredAt, createdAt: item.createdAt };
        match.recounts.push({ stock, units, after: eventsOf(ledger, item.id).at(-1) ?? added });
      }
      if (stock.costUnknown && item.dealId === undefined) {
        const source = batch ?? costed;
        match.uncosted.push({
          item,
          priceCents,
          buyCents: source && costOfEach(source.costCents, source.quantity),
        });
      }
    });
    match.heldCopies += sumBy(batches, 'quantity');
  }

  function add(id: string, card: ListedCard, batch: Batch) {
    const { fresh } = match;
    const sellCents = batch.priceCents ?? costOfEach(batch.costCents, batch.quantity) ?? 0;
    match.additions.push({ id, card, batch, sellCents });
    fresh.copies += batch.quantity;
    fresh.priceCents += sellCents * batch.quantity;
    if (sellCents === 0) fresh.unpriced += batch.quantity;
    else if (batch.priceCents === undefined) fresh.pricedAtCost += batch.quantity;
  }

  function place(card: ListedCard) {
    let items = groups.get(card.key) ?? [];
    let known = false;
    // An earlier import's items are found by their ids, whatever they have been renamed to.
    for (let index = 0; ; index += 1) {
      const batch = card.batches[index];
      const id = batchItemId(card.key, index);
      const item = referenced.has(id) ? undefined : ledger.items.get(id);
      if (batch && !ids.has(batch)) {
        ids.set(batch, referenced.has(id) ? batchItemId(card.key, -1 - index) : id);
      }
      if (item && isLive(item) && !taken.has(id)) items.push(item);
      known ||= stands(item);
      if (!item && index >= card.batches.length - 1) break;
    }
    if (items.length > 0) {
      // A shared list may have been filtered to some of a card's items.
      const shared = items.filter(item => referenced.has(item.id));
      items = (shared.length > 0 ? shared : items).filter(item => stockOf(ledger, item).listed);
    }

    const batches: Batch[] = [];
    for (const batch of card.batches) {
      const id = ids.get(batch) ?? '';
      const item = ledger.items.get(id);
      if (item ? stands(item) : known || items.length > 0) batches.push(batch);
      else add(id, card, batch);
    }
    if (items.length > 0) compare(items, batches);
    else if (batches.length > 0) match.removed.push(card.name);
  }

  yield* inSlices(cards, [0.4, 1], slice => slice.forEach(place));
  return match;
}
