import union from 'lodash-es/union';
import { share } from '../../utils/money';
import type { MoneyText } from '../../utils/moneyText';
import { searchFor } from '../../utils/search/search';
import { typedCents } from '../../utils/typedText';
import { sharesOf } from '../costing/lineCosts';
import { stockOf, type Stock } from '../costing/stock/stock';
import { itemIdsOf } from '../model/itemEvents';
import { findTransaction } from '../model/lookup';
import type { InventoryItem } from '../model/records';
import { pinnedIdsOf } from '../reports/shopSettings';
import { searchKeyOf, suggestStock } from '../reports/stock/inventory';
import { itemsAtPrice, itemsNearPrice } from '../reports/stock/stickers';
import { amountInHand, flowOf } from './amounts';
import { readMine } from './formLines';
import { isPinned, spareCopies } from './linking';
import type { Entry, EntryContext } from './state';

/** More cards than this for one amount are behind "Show all". */
export const MOST_CHIPS = 3;

/** The amount that stock chips are offered for. A stored sale offers them for its first unlisted card. */
export function chipAmount(entry: Entry, money: MoneyText): number | undefined {
  const typed = amountInHand(entry, money);
  if (typed !== null || entry.updatedAt === null) return typedCents(money, typed ?? '');
  const { lines } = readMine(entry, money);
  const at = lines.findIndex(line => !line.itemId && line.units > 0);
  const line = lines[at];
  if (!line) return undefined;
  return (
    line.valueCents ??
    share(sharesOf(Math.abs(flowOf(entry, money) ?? 0), lines)[at] ?? 0, 1, line.units)
  );
}

/** The cards of the record being edited. It may take one off and link it again, though none is left. */
function storedItems({ id }: Entry, { ledger, dayKey }: EntryContext): InventoryItem[] {
  const record = ledger && findTransaction(ledger, { id, dayKey });
  return record ? itemIdsOf(record).flatMap(itemId => ledger.items.get(itemId) ?? []) : [];
}

/**
 * The cards that an amount may be: those at just that price, then in the places left those within a
 * tenth of it that are not on the sheet. A pinned card has a chip of its own.
 */
export function cardsForAmount(
  entry: Entry,
  context: EntryContext,
  cents: number,
  most = MOST_CHIPS,
) {
  const { ledger } = context;
  if (!ledger) return { items: [], more: false };
  const linked = new Set(entry.mine.map(line => line.itemId));
  const offered = (item: InventoryItem) =>
    !isPinned(context, item.id) &&
    (!linked.has(item.id) || spareCopies(entry, context, item.id) > 0);
  const takenOff = storedItems(entry, context).filter(
    item => item.sellCents === cents && !linked.has(item.id),
  );
  const enough = most + 1 + linked.size + pinnedIdsOf(ledger).length;
  const exact = union(takenOff, itemsAtPrice(ledger, cents, enough)).filter(offered);
  const near = itemsNearPrice(
    ledger,
    cents,
    most + 1 - exact.length,
    item => !linked.has(item.id) && offered(item),
  );
  const items = [...exact, ...near];
  return { items: items.slice(0, most), more: items.length > most };
}

/** The pinned cards that are in stock or on the sheet, so that none leaves its place as it is tapped. */
export function pinnedCards(entry: Entry, { ledger }: EntryContext): InventoryItem[] {
  if (!ledger) return [];
  return pinnedIdsOf(ledger)
    .flatMap(id => ledger.items.get(id) ?? [])
    .filter(
      item => stockOf(ledger, item).left > 0 || entry.mine.some(line => line.itemId === item.id),
    );
}

/** The cards that the sheet can still take that match what was typed, each with the copies that it can. */
export function cardsToLink(entry: Entry, context: EntryContext, typed: string): Stock[] {
  const { ledger, dayKey } = context;
  if (!ledger) return [];
  const stored = findTransaction(ledger, { id: entry.id, dayKey });
  const own = union(
    storedItems(entry, context),
    entry.mine.flatMap(line => ledger.items.get(line.itemId ?? '') ?? []),
  ).map(item => stockOf(ledger, item));
  const ownIds = new Set(own.map(stock => stock.item.id));
  const { matches } = searchFor(typed);
  const soldOut = own.filter(stock => stock.left === 0 && matches(searchKeyOf(stock.item)));
  return [...soldOut, ...suggestStock(ledger, typed)].flatMap(stock => {
    const { id, dealId } = stock.item;
    const left =
      ownIds.has(id) || (stored && dealId) ? spareCopies(entry, context, id) : stock.left;
    return left > 0 ? { ...stock, left } : [];
  });
}

/** Text that is left in a trade's Cards given may be a search for a card in stock, or another card. */
export const isGivenInDoubt = (entry: Entry, context: EntryContext) =>
  entry.kind === 'tradein' &&
  entry.nameText.mine.trim() !== '' &&
  cardsToLink(entry, context, entry.nameText.mine).length > 0;
