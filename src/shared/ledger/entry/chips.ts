import { share } from '../../utils/money';
import type { MoneyText } from '../../utils/moneyText';
import { searchFor } from '../../utils/search/search';
import { typedCents } from '../../utils/typedText';
import { sharesOf } from '../costing/lineCosts';
import { stockOf, type Stock } from '../costing/stock';
import { itemIdsOf } from '../model/itemEvents';
import { findTransaction } from '../model/lookup';
import type { InventoryItem } from '../model/records';
import { searchKeyOf, suggestStock } from '../reports/inventory';
import { pinnedIdsOf } from '../reports/shopSettings';
import { itemsAtPrice, itemsNearPrice } from '../reports/stickers';
import { amountInHand, flowOf } from './amounts';
import { readMine } from './formLines';
import { isPinned, spareCopies } from './linking';
import type { Entry, EntryContext } from './state';

/** More cards than this for one amount are behind "Show all". */
const MOST_CHIPS = 3;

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
  const exact = itemsAtPrice(
    ledger,
    cents,
    most + 1 + linked.size + pinnedIdsOf(ledger).length,
  ).filter(offered);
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
  const record = findTransaction(ledger, { id: entry.id, dayKey });
  const own = new Set([
    ...entry.mine.flatMap(line => line.itemId ?? []),
    ...(record ? itemIdsOf(record) : []),
  ]);
  const { matches } = searchFor(typed);
  // An edit may take a card off and link it again, though none is left.
  const soldOut = [...own]
    .flatMap(id => ledger.items.get(id) ?? [])
    .map(item => stockOf(ledger, item))
    .filter(stock => stock.left === 0 && matches(searchKeyOf(stock.item)));
  return [...soldOut, ...suggestStock(ledger, typed)].flatMap(stock => {
    const { id, dealId } = stock.item;
    const left = own.has(id) || (record && dealId) ? spareCopies(entry, context, id) : stock.left;
    return left > 0 ? { ...stock, left } : [];
  });
}
