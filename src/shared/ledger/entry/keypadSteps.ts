import clamp from 'lodash-es/clamp';
import { bounds } from '../../utils/bounds';
import type { MoneyText } from '../../utils/moneyText';
import { countProblem, moneyProblem, typedCents, typedCount } from '../../utils/typedText';
import { unitsOf } from '../model/lines';
import type { InventoryItem } from '../model/records';
import {
  amountInHand,
  amountText,
  keyedAsLine,
  keyedAsTotal,
  keysOwnField,
  keysTotal,
  movedOn,
  settled,
} from './amounts';
import { withLine, withRest } from './formLines';
import { afterKey } from './keypadText';
import { isPinned, lonePin, spareCopies, withCard } from './linking';
import { countedSide, type Entry, type EntryContext } from './state';

function withCount(entry: Entry, context: EntryContext, count: number): Entry {
  const side = countedSide(entry);
  const pin = lonePin(entry, context);
  const most = pin ? pin.units + Math.max(0, spareCopies(entry, context, pin.itemId ?? '')) : 0;
  const moved = pin ? withLine(entry, side, pin.id, { units: clamp(count, 1, most) }) : entry;
  const rest = moved[side].findLast(line => line.rest);
  return withRest(moved, side, Math.max(0, count - unitsOf(moved[side]) + (rest?.units ?? 0)));
}

function withCountText(entry: Entry, context: EntryContext, count: string): Entry {
  const typed = countProblem(count) ? undefined : typedCount(count);
  return { ...(typed ? withCount(entry, context, typed) : entry), count };
}

/** The amount in hand, taken out of the total if that is where it was. */
function withAmountInHand(entry: Entry, money: MoneyText): Entry {
  const keyed = amountInHand(entry, money);
  return entry.keyed === null && keyed !== null ? { ...entry, keyed, total: null } : entry;
}

/** The sheet's steps that begin at the keypad, the count or a chip. */
export const keypadSteps = {
  /** A key of the keypad. As on a till, the first replaces a value that was not just typed. */
  key(entry: Entry, context: EntryContext, key: string): Entry {
    const { money } = context;
    const erases = key === 'backspace' || key === 'clear';
    if (entry.keysTo === 'count') {
      const shown = erases ? String(unitsOf(entry[countedSide(entry)])) : '';
      return withCountText(entry, context, afterKey(entry.count ?? shown, key, 0));
    }
    if (entry.asking && !erases) return entry;
    const editsTotal =
      entry.keyed === null && erases && !(entry.unfolded && entry.keysTo !== 'total');
    const keyed = afterKey(
      entry.keyed ?? (editsTotal ? amountText(entry, money) : ''),
      key,
      money.digits,
    );
    const keysTo = editsTotal && amountText(entry, money) !== '' ? 'total' : entry.keysTo;
    const next = { ...entry, keyed, keysTo, asking: null };
    return keyed === '' && !keysTotal(next, money) ? { ...next, keyed: null } : next;
  },

  /** A tap on Total price or on Card count. */
  aimAt(entry: Entry, { money }: EntryContext, keysTo: 'total' | 'count'): Entry {
    const pending = keysTo === 'total' && entry.kind === 'sale' && entry.keyed !== null;
    const next = pending ? keyedAsTotal(entry) : movedOn(entry, money);
    return { ...next, keysTo, count: keysTo === 'count' ? null : entry.count };
  },

  /** The amount's field after a hardware keyboard. Once a sale has lines, one character is a key, and more at once is a total. */
  amountTyped(entry: Entry, { money }: EntryContext, text: string): Entry {
    const shown = amountText(entry, money);
    const appended = text.length === shown.length + 1 && text.startsWith(shown);
    const isKey = appended || text.length === 1 || (entry.keyed !== null && shown.startsWith(text));
    if (entry.kind === 'sale' && !keysTotal(entry, money) && isKey) {
      const keyed = entry.keyed === null && appended ? text.slice(-1) : text;
      return appended && entry.asking ? entry : { ...entry, keyed, asking: null, keysTo: 'amount' };
    }
    if (keysTotal(entry, money) && entry.keysTo !== 'count') return { ...entry, keyed: text };
    return { ...settled(entry, money), keyed: text, asking: null, keysTo: 'total' };
  },

  /** The value of a deal's next card after a hardware keyboard. */
  valueTyped: (entry: Entry, _: EntryContext, text: string): Entry => ({
    ...entry,
    keyed: text || null,
  }),

  countTyped: (entry: Entry, context: EntryContext, text: string) =>
    withCountText({ ...movedOn(entry, context.money), keysTo: 'count' }, context, text),

  stepCount(entry: Entry, context: EntryContext, by: 1 | -1): Entry {
    const next = movedOn(entry, context.money);
    const count = clamp(unitsOf(next[countedSide(next)]) + by, 1, bounds.maxCards);
    return { ...withCount(next, context, count), count: null };
  },

  /** The keypad's Add. In a deal that is one amount so far, it starts pricing the cards. */
  add(entry: Entry, { money }: EntryContext): Entry {
    if (entry.keysTo === 'count') return { ...entry, keysTo: 'amount' };
    if (keysOwnField(entry)) return movedOn(entry, money);
    const next: Entry = { ...withAmountInHand(entry, money), keysTo: 'amount' };
    const problem = next.keyed
      ? moneyProblem(money, next.keyed)
      : 'Type the card’s amount, then tap Add';
    if (problem) return { ...entry, keysTo: 'amount', refusal: problem };
    return keyedAsLine({ ...next, unfolded: entry.kind !== 'sale' }, money);
  },

  /** A stock chip. One that is offered for the amount in hand takes that amount, and a pin takes none. */
  chip(entry: Entry, context: EntryContext, item: InventoryItem): Entry {
    const { money } = context;
    const cents = typedCents(money, amountInHand(entry, money) ?? '');
    if (cents === undefined || (isPinned(context, item.id) && cents !== item.sellCents)) {
      return withCard(movedOn(entry, money), context, item);
    }
    const corrected = entry.updatedAt !== null && entry.keysTo === 'total';
    const taken = corrected ? keyedAsTotal(entry) : withAmountInHand(entry, money);
    const next: Entry = { ...taken, keyed: null, asking: null, keysTo: 'amount' };
    const linked = withCard(next, context, item, corrected ? undefined : money.typed(cents));
    return linked.refusal === null ? linked : { ...entry, refusal: linked.refusal };
  },
};
