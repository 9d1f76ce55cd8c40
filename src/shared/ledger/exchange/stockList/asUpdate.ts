import once from 'lodash-es/once';
import sumBy from 'lodash-es/sumBy';
import union from 'lodash-es/union';
import uniq from 'lodash-es/uniq';
import { inSlices, type Steps } from '../../../utils/steps';
import { stockOf, type Stock } from '../../costing/stock/stock';
import type { Ledger } from '../../model/ledger';
import { isLive, type InventoryItem } from '../../model/records';
import { byAge } from '../../reports/stock/nameOrder';
import {
  copiesEver,
  countsFor,
  countsOf,
  inOwnOrder,
  pairUp,
  type Paired,
  type Pairing,
} from './batches';
import { batchItemId, cameFromList, keyMaker, stands } from './identity';
import {
  addBatch,
  costOfEach,
  noteCount,
  noteEarlier,
  noteUncosted,
  type ListOutcome,
} from './outcome';
import type { ListedCard } from './reading/readCards';
import type { Batch } from './reading/rowReader';

// A list as an update of the stock: its cards are those that are here, and any others are added.

/** A deleted card is in stock again once a refund has brought a copy back. */
export const isHere = (ledger: Ledger, item: InventoryItem) =>
  isLive(item) || (!item.undone && stockOf(ledger, item).listed);

/** The one price of these rows, unless they are of batches that are priced apart and it is not clear which. */
function priceFor({ rows, stocks }: Pairing): number | undefined | 'unclear' {
  const prices = uniq(rows.flatMap(row => row.priceCents ?? []));
  if (prices.length === 0) return undefined;
  const held = stocks.filter(stock => stock.left > 0);
  const pricedAlike = uniq(held.map(stock => stock.item.sellCents).filter(Boolean)).length < 2;
  if (prices.length === 1 && (pricedAlike || sumBy(rows, 'quantity') >= sumBy(held, 'left'))) {
    return prices[0];
  }
  return held.every(stock => prices.includes(stock.item.sellCents)) ? undefined : 'unclear';
}

interface Given {
  ledger: Ledger;
  listId: string;
  /** Items that a shared list's rows have named, and that no other row can be. */
  claimed: ReadonlySet<string>;
  /** By a card's key, someone for whom the seller holds copies of it. */
  heldFor: ReadonlyMap<string, string | undefined>;
}

/** Adds to an outcome what these cards do to the stock. */
export function* updateWith(
  outcome: ListOutcome,
  cards: readonly ListedCard[],
  given: Given,
  [from, to]: [number, number],
): Steps<void> {
  const { ledger, listId, claimed, heldFor } = given;
  const keyOf = keyMaker();
  const items = cards.length > 0 ? ledger.items.values() : [];
  const byKey = new Map<string, InventoryItem[]>();
  const byListedAs = new Map<string, InventoryItem[]>();
  const join = (groups: typeof byKey, key: string, item: InventoryItem) =>
    groups.get(key)?.push(item) ?? groups.set(key, [item]);
  const listedKeys = once(() => new Set(cards.map(card => card.key)));
  const halfway = (from + to) / 2;
  yield* inSlices(items, [from, halfway], slice =>
    slice.forEach(item => {
      if (claimed.has(item.id)) return;
      if (isHere(ledger, item)) join(byKey, keyOf(item), item);
      if (item.listedAs !== undefined && stands(item)) join(byListedAs, item.listedAs, item);
    }),
  );

  /** What earlier lists added for a card, whatever it has been renamed to, and the batch numbers in use. */
  function addedBefore({ key, batches }: ListedCard) {
    const found = new Set<InventoryItem>();
    const used = new Set<number>();
    for (let index = 0; items.length > 0; index += 1) {
      const id = batchItemId(key, index);
      const item = ledger.items.get(id);
      if (index === 0) byListedAs.get(id)?.forEach(bought => found.add(bought));
      if (stands(item)) used.add(index);
      if (stands(item) && !claimed.has(id)) found.add(item);
      if (!item && index - used.size >= batches.length - 1) break;
    }
    return { found, used };
  }

  /** False once an item is deleted, graded or regraded, or has been made into another card of the list. */
  function isStill(
    card: ListedCard,
    { item, listed }: Stock,
    own: ReadonlySet<InventoryItem>,
  ): boolean {
    if (!listed || own.has(item)) return listed;
    const { variant, condition } = item;
    return keyOf({ ...card, variant, condition }) === card.key && !listedKeys().has(keyOf(item));
  }

  function compare(stock: Stock, row: Batch | undefined, priceCents: number | undefined) {
    if (priceCents !== undefined) outcome.prices.push([stock.item, priceCents]);
    noteUncosted(outcome, ledger, stock, {
      priceCents,
      buyCents: row && costOfEach(row.costCents, row.quantity),
    });
  }

  /** A shop's other app counts a friend's copies among its own. Where it may have, this says so. */
  function mayCountConsigned({ key, name }: ListedCard): boolean {
    const owner = heldFor.get(key);
    if (owner) {
      outcome.notApplied.push(`${name}: it may count the copies that you hold for ${owner}`);
    }
    return !!owner;
  }

  function compareBatches(card: ListedCard, paired: Paired, current: ReadonlySet<Stock>) {
    const moves = new Map<number, number>();
    for (const pairing of paired.pairings) {
      const { rows, stocks } = pairing;
      const price = priceFor(pairing);
      if (price === 'unclear') {
        outcome.notApplied.push(`${card.name}: its price. Nothing says which batch each row is`);
      }
      const costed = rows.find(row => row.costCents !== undefined);
      for (const stock of stocks) {
        if (rows[0] && cameFromList(stock.item, listId)) noteEarlier(outcome, stock, rows[0]);
        if (!current.has(stock)) continue;
        compare(stock, costed, price === 'unclear' ? undefined : price);
        if (typeof price === 'number') moves.set(stock.item.sellCents, price).set(0, price);
      }
      if (!stocks.some(stock => current.has(stock))) {
        outcome.notApplied.push(`${card.name}: deleted or changed here, so it is not added again`);
      }
    }
    // A batch that has no row of its own goes with one that had the same sticker.
    for (const stock of paired.stocks) {
      if (current.has(stock)) compare(stock, undefined, moves.get(stock.item.sellCents));
    }
    const counts = countsOf(paired).filter(
      ([stock, units]) => current.has(stock) && units !== stock.left,
    );
    if (counts.length > 0 && mayCountConsigned(card)) return;
    for (const [stock, units] of counts) noteCount(outcome, ledger, stock, units);
  }

  function place(card: ListedCard) {
    const own = byKey.get(card.key) ?? [];
    const [row] = card.batches;
    const only = own.length === 1 && card.batches.length === 1 && own[0] && stockOf(ledger, own[0]);
    // Most cards are one row, of one batch or of none.
    if (row && only && only.listed && !heldFor.has(card.key)) {
      outcome.heldCopies += row.quantity;
      if (cameFromList(only.item, listId)) noteEarlier(outcome, only, row);
      compare(only, row, row.priceCents);
      if (row.quantity !== only.left) {
        noteCount(outcome, ledger, only, countsFor([only], row.quantity)[0] ?? 0);
      }
      return;
    }
    if (items.length === 0) {
      return inOwnOrder(card.batches).forEach((batch, at) => addBatch(outcome, card, batch, at));
    }

    const { found, used } = addedBefore(card);
    const stocks = union(own, [...found])
      .sort(byAge)
      .map(item => stockOf(ledger, item))
      .filter(stock => stock.listed || found.has(stock.item));
    const paired = pairUp({ rows: inOwnOrder(card.batches), stocks });
    // A row that is no batch here is a new one, unless its copies may be counted in the others.
    let spare = sumBy(card.batches, 'quantity') - copiesEver(stocks);
    if (spare > 0 && mayCountConsigned(card)) return;
    let index = 0;
    const loose = paired.rows.filter(batch => {
      if (batch.quantity > spare) return true;
      spare -= batch.quantity;
      while (used.has(index)) index += 1;
      addBatch(outcome, card, batch, index);
      index += 1;
      return false;
    });
    if (stocks.length === 0) return;
    outcome.heldCopies += sumBy(
      [...loose, ...paired.pairings.flatMap(each => each.rows)],
      'quantity',
    );
    const named = new Set(own);
    const current = new Set(stocks.filter(stock => isStill(card, stock, named)));
    compareBatches(card, { ...paired, rows: loose }, current);
  }

  yield* inSlices(cards, [halfway, to], slice => slice.forEach(place));
}
