import clamp from 'lodash-es/clamp';
import minBy from 'lodash-es/minBy';
import type { MoneyText } from '../../utils/moneyText';
import { searchFor } from '../../utils/search/search';
import { sameName, tidyText } from '../../utils/text';
import { typedCents } from '../../utils/typedText';
import { shortageIn, spareUnits } from '../changes/links';
import { splitPrefixOf } from '../model/lines';
import type { InventoryItem } from '../model/records';
import { pinnedIdsOf } from '../reports/shopSettings';
import { searchKeyOf } from '../reports/stock/inventory';
import {
  blanksOf,
  readMine,
  takeCopies,
  withBlanksFilled,
  withLine,
  withNewLine,
} from './formLines';
import type { Entry, EntryContext, FormLine } from './state';

// Linking my lines to stock.

const recordOf = (entry: Entry, { dayKey }: EntryContext) => ({ id: entry.id, dayKey });

/** How many more copies of an item the sheet may take. */
export function spareCopies(entry: Entry, context: EntryContext, itemId: string): number {
  const { ledger, money } = context;
  return ledger
    ? spareUnits(ledger, recordOf(entry, context), readMine(entry, money).lines, itemId)
    : 0;
}

/** The sheet after a step, or as it was, with the reason, if that took more of an item than there is. */
export function ifInStock(
  before: Entry,
  after: Entry,
  context: EntryContext,
  itemId: string,
): Entry {
  const spare = spareCopies(after, context, itemId);
  if (!context.ledger || spare >= 0 || spare >= spareCopies(before, context, itemId)) return after;
  const own = readMine(after, context.money).lines.filter(line => line.itemId === itemId);
  return { ...before, refusal: shortageIn(context.ledger, recordOf(after, context), own) ?? null };
}

const stickerText = (item: InventoryItem, money: MoneyText) =>
  item.sellCents > 0 ? money.typed(item.sellCents) : '';

const linkTo = (item: InventoryItem) => ({
  itemId: item.id,
  name: item.name,
  listedCents: item.sellCents,
  cost: '',
  rest: undefined,
});

/** Links copies of a line. It keeps its id, and copies that are split off it can still be found by a refund. */
export function withLineLinked(
  entry: Entry,
  line: FormLine,
  item: InventoryItem,
  units: number,
  { ledger, money }: EntryContext,
): Entry {
  const former = ledger?.items.get(line.itemId ?? '');
  const wasSticker =
    former && entry.total !== null && !line.onTop && line.value === stickerText(former, money);
  const linked = {
    ...linkTo(item),
    typedName: line.itemId ? line.typedName : tidyText(line.name) || undefined,
    value: line.value === '' || wasSticker ? stickerText(item, money) : line.value,
  };
  const prefix = splitPrefixOf(line.id);
  const twin = entry.mine.find(other => other.itemId === item.id && other.id.startsWith(prefix));
  if (!twin && units >= line.units) {
    return withLine(entry, 'mine', line.id, { ...linked, units: Math.max(1, line.units) });
  }
  const rest = takeCopies(entry, 'mine', line, units, money).entry;
  if (twin) return withLine(rest, 'mine', twin.id, { units: twin.units + units });
  return withNewLine(rest, 'mine', { ...linked, onTop: line.onTop, units }, undefined, prefix);
}

/** More copies of a card on a new record, in the place of counted ones while there are any. */
function withCopies(
  entry: Entry,
  item: InventoryItem,
  units: number,
  fields: Partial<FormLine>,
  money: MoneyText,
): Entry {
  const filled = withBlanksFilled(entry, 'mine', units, true);
  const line = { ...linkTo(item), value: stickerText(item, money), units, ...fields };
  const same = filled.mine.find(
    other =>
      other.itemId === item.id &&
      (!fields.value || (other.value === line.value && other.onTop === line.onTop)),
  );
  return same
    ? withLine(filled, 'mine', same.id, { units: same.units + units })
    : withNewLine(filled, 'mine', line, item.id);
}

/** A line with no value is a likelier match than one at under half or over twice a card's price. */
const UNVALUED_RATIO = 2;

/** The line whose value is nearest to a card's price. Of equals, the first. */
function nearestLine(lines: FormLine[], cents: number | undefined, money: MoneyText) {
  if (!cents) return lines[0];
  return minBy(lines, line => {
    const own = typedCents(money, line.value);
    return own === undefined ? UNVALUED_RATIO : Math.max(own / cents, cents / own);
  });
}

/** The unlisted line that a card most plainly is. On a stored record, any comes before a new line. */
function lineFor(
  entry: Entry,
  item: InventoryItem,
  value: string,
  money: MoneyText,
): FormLine | undefined {
  const unlisted = entry.mine.filter(line => !line.itemId && (line.units > 0 || line.name !== ''));
  const named = unlisted.find(line => line.name !== '' && sameName(line.name, item.name));
  if (entry.updatedAt === null) {
    return named?.value === '' || named?.value === value ? named : undefined;
  }
  const key = searchKeyOf(item);
  return (
    named ??
    unlisted.find(line => line.name !== '' && searchFor(line.name).matches(key)) ??
    nearestLine(
      unlisted.filter(line => line.units > 0),
      typedCents(money, value),
      money,
    )
  );
}

export const isPinned = ({ ledger }: EntryContext, itemId?: string) =>
  !!ledger && pinnedIdsOf(ledger).includes(itemId ?? '');

/** The pinned card that is the only line of a sale, besides the cards that are only counted. */
export function lonePin(entry: Entry, context: EntryContext): FormLine | undefined {
  const [only, ...others] = entry.mine.filter(line => !line.rest);
  return entry.kind === 'sale' && others.length === 0 && isPinned(context, only?.itemId)
    ? only
    : undefined;
}

/** One more copy of a card from stock. `amount` is what was typed for it, where a chip was offered for that. */
export function withCard(
  entry: Entry,
  context: EntryContext,
  item: InventoryItem,
  amount?: string,
): Entry {
  const { money } = context;
  const alone =
    entry.kind === 'sale' && entry.mine.every(line => line.rest || line.itemId === item.id);
  const fillsAll = alone && isPinned(context, item.id) ? (blanksOf(entry, 'mine')?.units ?? 1) : 1;
  const units = clamp(spareCopies(entry, context, item.id), 1, Math.max(1, fillsAll));
  const priced =
    amount === undefined ? {} : { value: amount, onTop: entry.total !== null || undefined };
  const line = lineFor(entry, item, amount ?? stickerText(item, money), money);
  const valued = line && entry.updatedAt === null ? { ...line, ...priced } : line;
  const after = valued
    ? withLineLinked(withLine(entry, 'mine', valued.id, valued), valued, item, units, context)
    : withCopies(entry, item, units, priced, money);
  // The name that was being typed to find it is not another card.
  const found = searchFor(entry.nameText.mine).matches(searchKeyOf(item));
  return ifInStock(
    entry,
    found ? { ...after, nameText: { ...after.nameText, mine: '' } } : after,
    context,
    item.id,
  );
}

export function withLineUnlinked(entry: Entry, line: FormLine): Entry {
  const unlinked = {
    itemId: undefined,
    listedCents: undefined,
    typedName: undefined,
    name: line.typedName ?? '',
  };
  return withLine(entry, 'mine', line.id, unlinked);
}
