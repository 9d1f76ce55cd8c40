import clamp from 'lodash-es/clamp';
import { bounds } from '../../utils/bounds';
import type { MoneyText } from '../../utils/moneyText';
import { tidyText } from '../../utils/text';
import {
  countProblem,
  moneyProblem,
  optionalMoneyProblem,
  typedCents,
  typedCount,
} from '../../utils/typedText';
import { updated } from '../costing/updated';
import { unitsOf } from '../model/lines';
import type { Deal, InventoryItem, Method } from '../model/records';
import type { Direction } from '../reports/recordText';
import {
  amountInHand,
  amountText,
  awaitingValue,
  keyedAsLine,
  keyedAsTotal,
  keysOwnField,
  keysTotal,
  litSide,
  settled,
  withPayerOfLines,
} from './amounts';
import { isGivenInDoubt } from './chips';
import {
  tidied,
  withCostOfUnlisted,
  withLine,
  withoutLine,
  withRest,
  withUnlisted,
} from './formLines';
import { afterKey } from './keypadText';
import {
  ifInStock,
  isPinned,
  lonePin,
  spareCopies,
  withCard,
  withLineLinked,
  withLineUnlinked,
} from './linking';
import type { Part } from './split';
import { countedSide, type Entry, type EntryContext, type FormLine, type Side } from './state';
import { withDaysTax, withTax, type TaxChoice } from './tax';

// Everything that a seller can do on the entry sheet. Each step is a pure function of the sheet.

/** Goes on from the amount being typed. Where that may be a discount or another card, the sheet asks. */
function movedOn(entry: Entry, money: MoneyText, asking: Entry['asking'] = 'step'): Entry {
  const next = settled(entry, money);
  return { ...next, keysTo: 'amount', asking: next.keyed === null ? null : asking };
}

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

const steps = {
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
    const typed = steps.nameTyped(movedOn(entry, context.money), context, side, name);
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
    const edited = withLine(
      replaces && litSide(entry) === side ? { ...entry, keyed: null } : entry,
      side,
      id,
      {
        ...changes,
        rest: (line.rest && staysRest) || undefined,
      },
    );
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

  notesTyped: (entry: Entry, _: EntryContext, notes: string): Entry => ({ ...entry, notes }),

  /** Thumbs overlap, so a method that lands between two digits of a plain total does not end it. */
  payBy(entry: Entry, { money }: EntryContext, method: Method): Entry {
    const goesOn = entry.keysTo === 'amount' && keysTotal(entry, money);
    return { ...(goesOn ? entry : movedOn(entry, money)), method, parts: [] };
  },

  setTax: (entry: Entry, context: EntryContext, tax: TaxChoice) =>
    withTax(movedOn(entry, context.money), context, tax),

  setFeeOff: (entry: Entry, _: EntryContext, feeOff: boolean): Entry => ({ ...entry, feeOff }),

  /** A split of one part is a plain payment. */
  split(entry: Entry, { money }: EntryContext, parts: Part[]): Entry {
    const [first, second] = parts;
    return {
      ...movedOn(entry, money),
      method: first?.method ?? entry.method,
      parts: second ? parts : [],
    };
  },

  /** What was typed as paid for a buy-in is still paid by the seller once it becomes a trade. */
  switchTo(entry: Entry, { money }: EntryContext, kind: Deal['kind']): Entry {
    const next = movedOn(entry, money);
    const shown = entry.kind === 'buyin' ? 'paid' : 'received';
    return { ...next, kind, direction: next.direction ?? (next.total === null ? null : shown) };
  },

  whoPaid(entry: Entry, { money }: EntryContext, direction: Direction): Entry {
    const next = movedOn(entry, money);
    return direction === 'even'
      ? { ...next, even: true, total: null }
      : { ...next, even: false, direction };
  },

  unfold: (entry: Entry, { money }: EntryContext, unfolded: boolean): Entry => ({
    ...withTypedNames(movedOn(entry, money), money),
    unfolded,
  }),

  light: (entry: Entry, { money }: EntryContext, side: Side): Entry => ({
    ...movedOn(entry, money),
    side,
  }),

  /** From now on the amount follows the lines at this rate. */
  offer(entry: Entry, { money }: EntryContext, rate: number): Entry {
    const next = movedOn(entry, money);
    return { ...next, rate, total: null, even: false };
  },

  /** The amount being typed is what the cards that were not priced are worth together. */
  valueTheRest(entry: Entry): Entry {
    const rest = entry.theirs.findLast(line => line.rest);
    if (!rest || !entry.keyed) return entry;
    return { ...withLine(entry, 'theirs', rest.id, { value: entry.keyed }), keyed: null };
  },

  /** "Add cards to inventory". Turning it on shows the cards that it will add. */
  setStocking(entry: Entry, context: EntryContext, stocking: boolean): Entry {
    return { ...steps.unfold(entry, context, stocking || entry.unfolded), stocking };
  },

  /** Back from Hold or a restart, where no total or count has just been typed. */
  resume(entry: Entry, { money }: EntryContext): Entry {
    const next = keysTotal(entry, money) ? settled(entry, money) : entry;
    return countProblem(next.count ?? '') ? next : { ...next, count: null };
  },

  /** Done, up to the saving. That may follow unless the sheet is then asking or has a problem. */
  done(entry: Entry, context: EntryContext): Entry {
    const { money } = context;
    const next = { ...movedOn(entry, money, 'done'), checked: true };
    return isGivenInDoubt(next, context) ? { ...next, side: 'mine' } : withTypedNames(next, money);
  },
};

export type StepName = keyof typeof steps;
export const stepNames = Object.keys(steps) as StepName[];

/** What a step takes besides the sheet and its context. */
export type StepArguments<Name extends StepName> = (typeof steps)[Name] extends (
  entry: Entry,
  context: EntryContext,
  ...rest: infer Rest
) => Entry
  ? Rest
  : never;

/** The sheet after one step. */
export function reduceEntry<Name extends StepName>(
  entry: Entry,
  context: EntryContext,
  name: Name,
  ...rest: StepArguments<Name>
): Entry {
  const step = steps[name] as (entry: Entry, context: EntryContext, ...rest: unknown[]) => Entry;
  // Done charges what the sheet last showed.
  const current = name === 'done' ? entry : withDaysTax(entry, context);
  const stepped = step(updated(current, { refusal: null }), context, ...rest);
  const next = name === 'whoPaid' ? stepped : withPayerOfLines(entry, stepped, context.money);
  if (next.mine === entry.mine && next.theirs === entry.theirs) return next;
  // Lines that change in any other way take over from what was typed in these two fields.
  const typesCount = name === 'countTyped' || (name === 'key' && entry.keysTo === 'count');
  const recounted = unitsOf(next[countedSide(next)]) !== unitsOf(entry[countedSide(entry)]);
  return {
    ...tidied(next, context.money),
    count: typesCount || !recounted ? next.count : null,
    otherCost:
      name === 'otherCostTyped' || optionalMoneyProblem(context.money, next.otherCost ?? '')
        ? next.otherCost
        : null,
  };
}
