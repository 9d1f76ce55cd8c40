import type { MoneyText } from '../../utils/moneyText';
import { tidyText } from '../../utils/text';
import { optionalMoneyProblem, typedCents } from '../../utils/typedText';
import type { InventoryItem } from '../model/records';
import { awaitingValue, keyedAsLine, keyedAsTotal, litSide, movedOn } from './amounts';
import {
  withBlanksFilled,
  withCostOfUnlisted,
  withLine,
  withoutLine,
  withUnlisted,
} from './formLines';
import { ifInStock, isPinned, withCard, withLineLinked, withLineUnlinked } from './linking';
import type { Entry, EntryContext, FormLine, Side } from './state';

/** The sheet with each name that is still being typed as a line, as Done would have it. */
export function withTypedNames(entry: Entry, money: MoneyText): Entry {
  return (['mine', 'theirs'] as const).reduce((now, side) => {
    const name = tidyText(now.nameText[side]);
    if (name === '' || (side === 'mine' && now.kind === 'buyin')) return now;
    return {
      ...withUnlisted(now, side, { name }, money),
      nameText: { ...now.nameText, [side]: '' },
    };
  }, entry);
}

const findLine = (entry: Entry, side: Side, id: string) => entry[side].find(line => line.id === id);

/** The counted cards that are left once a line has so many copies. Each digit of that starts afresh. */
function resized(entry: Entry, side: Side, line: FormLine, units: number | undefined): Entry {
  const earlier = entry.resizing?.side === side && entry.resizing.id === line.id && entry.resizing;
  if (units === undefined || line.rest) return { ...entry, resizing: earlier || null };
  const resizing = earlier || { side, id: line.id, lines: entry[side] };
  const from = resizing.lines.find(each => each.id === line.id)?.units ?? units;
  const before = withLine({ ...entry, [side]: resizing.lines, resizing }, side, line.id, line);
  return withBlanksFilled(before, side, units - from, line.itemId !== undefined);
}

/** The sheet's steps that add, link, change or remove a line. */
export const lineSteps = {
  /** A card that was found by its name, or by browsing. */
  pick: (entry: Entry, context: EntryContext, item: InventoryItem) =>
    withCard(movedOn(entry, context.money), context, item),

  /** Links or relinks one line, or so many of its copies. */
  link(
    entry: Entry,
    context: EntryContext,
    id: string,
    item: InventoryItem,
    units?: number,
  ): Entry {
    const next = movedOn(entry, context.money);
    const line = findLine(next, 'mine', id);
    if (!line) return next;
    const copies = units ?? (line.rest ? 1 : line.units);
    return ifInStock(next, withLineLinked(next, line, item, copies, context), context, item.id);
  },

  unlink(entry: Entry, _: EntryContext, id: string): Entry {
    const line = findLine(entry, 'mine', id);
    return line ? withLineUnlinked(entry, line) : entry;
  },

  /** The answer to "a discount, or another card?". */
  answer: (entry: Entry, { money }: EntryContext, meant: 'card' | 'total'): Entry =>
    meant === 'card' ? keyedAsLine(entry, money) : keyedAsTotal(entry),

  nameTyped: (entry: Entry, _: EntryContext, side: Side, text: string): Entry => ({
    ...entry,
    nameText: { ...entry.nameText, [side]: text },
  }),

  addName(entry: Entry, context: EntryContext, side: Side, name: string): Entry {
    const typed = lineSteps.nameTyped(movedOn(entry, context.money), context, side, name);
    return withTypedNames(typed, context.money);
  },

  /** A new line of theirs, from the empty row. */
  addLine: (entry: Entry, { money }: EntryContext, fields: Partial<FormLine>): Entry =>
    withUnlisted(
      { ...entry, keyed: entry.keysTo === 'total' ? entry.keyed : null },
      'theirs',
      { value: entry.keysTo === 'total' ? '' : (entry.keyed ?? ''), ...fields },
      money,
    ),

  editLine(
    entry: Entry,
    context: EntryContext,
    side: Side,
    id: string,
    changes: Partial<FormLine>,
  ): Entry {
    const line = findLine(entry, side, id);
    if (!line) return entry;
    // The rest of their cards stay together whatever they are called. Any other becomes a card of its own.
    const staysRest = (side === 'theirs' && line.units > 1) || !(changes.name || changes.value);
    // A value that is typed into the lit row itself replaces the one that the keypad had begun.
    const replaces =
      changes.value !== undefined && entry.keysTo === 'amount' && line === awaitingValue(entry);
    const typed = replaces && litSide(entry) === side ? { ...entry, keyed: null } : entry;
    const edited = withLine(resized(typed, side, line, changes.units), side, id, {
      ...changes,
      rest: (line.rest && staysRest) || undefined,
    });
    return side === 'mine' && line.itemId ? ifInStock(entry, edited, context, line.itemId) : edited;
  },

  /** The amount that found a sale's only card stays in hand, so that the right card is a tap away. */
  removeLine(entry: Entry, context: EntryContext, side: Side, id: string): Entry {
    const line = findLine(entry, side, id);
    const next = withoutLine(entry, side, id);
    const wasAll =
      entry.kind === 'sale' && entry.total === null && next.mine.every(each => each.rest);
    const kept = wasAll && line?.itemId && line.units === 1 && !isPinned(context, line.itemId);
    return kept && entry.keyed === null ? { ...next, total: line.value || null } : next;
  },

  otherCostTyped(entry: Entry, { money }: EntryContext, otherCost: string): Entry {
    const wrong = optionalMoneyProblem(money, otherCost) !== undefined;
    return {
      ...(wrong ? entry : withCostOfUnlisted(entry, typedCents(money, otherCost), money)),
      otherCost,
    };
  },
};
