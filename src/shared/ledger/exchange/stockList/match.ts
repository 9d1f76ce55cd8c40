import clone from 'lodash-es/clone';
import mapValues from 'lodash-es/mapValues';
import sumBy from 'lodash-es/sumBy';
import { inSlices, type Steps } from '../../../utils/steps';
import { counted, tidyText } from '../../../utils/text';
import { stockOf } from '../../costing/stock/stock';
import type { Ledger } from '../../model/ledger';
import type { InventoryItem } from '../../model/records';
import type { Moment } from '../../model/stamps';
import { isHere, updateWith } from './asUpdate';
import { inOwnOrder } from './batches';
import {
  batchItemId,
  boughtItemId,
  cameFromList,
  keyMaker,
  listIdOf,
  ownersKey,
  stands,
} from './identity';
import {
  addBatch,
  costOfEach,
  noOutcome,
  noteEarlier,
  noteUncosted,
  type ListOutcome,
} from './outcome';
import type { ListedCard, ListReading } from './reading/readCards';
import type { Batch } from './reading/rowReader';
import type { StockList } from './reading/stockList';
import { factNames, readReference, sealOf } from './reference';
import { distanceOf, noteEdits, sharedRowOf, withCountsLeft, type SharedRow } from './sharedEdits';
import { factColumns } from './sharing';

/** What a list is: new cards that the seller bought, or an update of the stock. */
export type Intent = 'purchase' | 'update';

/** How a list differs from stock, whichever it turns out to be. */
export interface ListMatch {
  listId: string;
  /** Whose cards they are, unless they are the seller's. */
  owner?: string;
  /** For a list that is given as the seller's: someone for whom one of its cards is held. */
  likelyOwner?: string;
  update: ListOutcome;
  purchase: ListOutcome;
  /** Where this same list has brought cards before: when, and what it would add to buy them all again. */
  repeated?: { at: string; again: ListOutcome };
  /** What it is taken for. Undefined where the seller has to say. */
  usual: Intent | undefined;
  /** For a list that this app shared. Only one whose cards are all here can be an update. */
  shared?: { elsewhere: boolean; allHere: boolean; datedCounts: boolean };
  /** Copies in stock that came in a deal with no name, and that the list may hold too. */
  unnamedCopies: number;
}

/** A shared list's rows by the card that each is, and what else is known of it. */
function* sharedRowsIn(ledger: Ledger, { cards, emptyRows }: ListReading, deviceId: string) {
  const batches = [...cards.flatMap(card => card.batches), ...emptyRows];
  const rows = new Map<string, SharedRow>();
  const device = sealOf(deviceId);
  const about = { elsewhere: false, allHere: true, datedCounts: false };
  let rowsShared = 0;
  yield* inSlices(batches, [0, 0.1], slice => {
    for (const row of slice.flatMap(batch => sharedRowOf(batch) ?? [])) {
      const { itemId, sharing } = row.reference;
      const [here, twin] = [stands(ledger.items.get(itemId)), rows.get(itemId)];
      about.allHere &&= here;
      about.elsewhere ||= sharing ? sharing.device !== device : !here;
      about.datedCounts ||= sharing !== undefined;
      rowsShared = Math.max(rowsShared, sharing?.rows ?? 0);
      if (!twin || distanceOf(row) < distanceOf(twin)) rows.set(itemId, row);
    }
  });
  return rows.size > 0
    ? { rows: [...rows.values()], about, missing: rowsShared - rows.size }
    : undefined;
}

type SharedRows = NonNullable<
  ReturnType<typeof sharedRowsIn> extends Steps<infer Found> ? Found : never
>;

function* editsIn(ledger: Ledger, { roles }: StockList, shared: SharedRows, moment: Moment) {
  const outcome = noOutcome();
  const names = factNames.filter(name => roles.includes(factColumns[name][1]));
  const own = new Map<Batch, string>();
  yield* inSlices(shared.rows, [0.1, 0.4], slice => {
    for (const row of slice) {
      const item = ledger.items.get(row.reference.itemId);
      if (!stands(item)) continue;
      own.set(row.batch, item.id);
      noteEdits(outcome, ledger, stockOf(ledger, item), row, names);
    }
  });
  outcome.recounts = withCountsLeft(ledger, outcome.recounts, moment);
  if (shared.missing > 0) {
    outcome.notApplied.push(
      `${counted(shared.missing, 'row')} taken out of the list. Only a count of 0 takes a card out of stock`,
    );
  }
  return { outcome, own };
}

/** An outcome that more can be added to, while this one stays as it is. */
const copyOf = (outcome: ListOutcome) => mapValues(outcome, clone) as ListOutcome;

/** Adds every row as new copies, but for those that `earlier` finds here already. */
function* purchaseOf(
  outcome: ListOutcome,
  cards: readonly ListedCard[],
  ledger: Ledger,
  earlier?: (key: string, index: number) => InventoryItem | undefined,
): Steps<ListOutcome> {
  yield* inSlices(cards, [0.9, 1], slice =>
    slice.forEach(card =>
      inOwnOrder(card.batches).forEach((batch, index) => {
        const item = earlier?.(card.key, index);
        if (!item) return addBatch(outcome, card, batch, index);
        const stock = stockOf(ledger, item);
        outcome.heldCopies += batch.quantity;
        noteEarlier(outcome, stock, batch);
        noteUncosted(outcome, ledger, stock, {
          priceCents: batch.priceCents,
          buyCents: costOfEach(batch.costCents, batch.quantity),
        });
      }),
    ),
  );
  return outcome;
}

/** Someone else's cards are new here, however long their owner had them. */
const asAcquiredNow = (card: ListedCard): ListedCard => ({
  ...card,
  batches: card.batches.map(batch => ({ ...batch, acquiredAt: undefined })),
});

/** The owners of consigned cards, by the key that each card has in a list of the seller's own. */
function ownersByKey(ledger: Ledger, items: readonly InventoryItem[]) {
  const keyOf = keyMaker();
  const consigned = items.filter(item => item.owner !== undefined && isHere(ledger, item));
  return new Map(consigned.map(item => [keyOf({ ...item, owner: undefined }), item.owner]));
}

/** Compares a list with stock, and changes nothing. */
export function* matchList(
  ledger: Ledger,
  list: StockList,
  reading: ListReading,
  moment: Moment,
): Steps<ListMatch> {
  const owner = tidyText(list.owner ?? '') || undefined;
  const cards = owner
    ? reading.cards.map(card => ({ ...card, owner, key: ownersKey(card.key, owner) }))
    : reading.cards;
  const listId = listIdOf(list.rows, owner);
  const shared = list.roles.includes('id')
    ? yield* sharedRowsIn(ledger, reading, moment.deviceId)
    : undefined;
  const { outcome: edited, own } = shared
    ? yield* editsIn(ledger, list, shared, moment)
    : { outcome: noOutcome(), own: new Map<Batch, string>() };
  const others =
    own.size === 0
      ? cards
      : cards
          .map(card => ({ ...card, batches: card.batches.filter(batch => !own.has(batch)) }))
          .filter(card => card.batches.length > 0);
  const items = ledger.items.values();
  const heldFor = ownersByKey(ledger, items);
  const claimed = new Set(own.values());
  const update = copyOf(edited);
  yield* updateWith(update, others, { ledger, listId, claimed, heldFor }, [0.4, 0.9]);

  const before = items.find(item => cameFromList(item, listId) && stands(item));
  const elsewhere = shared?.about.elsewhere;
  const [base, bought] = elsewhere ? [noOutcome(), cards.map(asAcquiredNow)] : [edited, others];
  const overlaps = update.heldCopies > edited.heldCopies;
  function earlier(key: string, index: number) {
    const brought = (id: string) => {
      const item = ledger.items.get(id);
      return stands(item) && cameFromList(item, listId) ? item : undefined;
    };
    return brought(batchItemId(key, index)) ?? brought(boughtItemId(listId, key, index));
  }
  const purchase = yield* purchaseOf(copyOf(base), bought, ledger, before && earlier);
  const repeated = before && {
    at: before.createdAt,
    again: yield* purchaseOf(copyOf(base), bought, ledger),
  };

  /** A row that was copied from a consigned card's still names that card. */
  const ownerOf = ({ key, batches }: ListedCard) =>
    heldFor.get(key) ??
    (shared && !owner
      ? ledger.items.get(readReference(batches[0]?.reference ?? '')?.itemId ?? '')?.owner
      : undefined);
  const consigned = before ? undefined : bought.find(ownerOf);
  const likelyOwner = consigned && ownerOf(consigned);

  function usualIntent(): Intent | undefined {
    if (elsewhere || likelyOwner) return undefined;
    if (overlaps && (!before || purchase.fresh.copies !== update.fresh.copies)) return undefined;
    if (before) return before.listedAs ? 'purchase' : 'update';
    // A shop's first list is its stock. A later one that has none of its cards is a purchase.
    const stocked = items.some(
      item => item.batchId && (!item.dealId || item.listedAs) && stands(item),
    );
    return stocked && !shared && update.recounts.length === 0 ? 'purchase' : 'update';
  }
  const unnamedCopies = sumBy(items, item => (item.unnamed ? stockOf(ledger, item).left : 0));
  return {
    listId,
    owner,
    likelyOwner,
    update,
    purchase,
    repeated,
    usual: usualIntent(),
    shared: shared?.about,
    unnamedCopies,
  };
}
