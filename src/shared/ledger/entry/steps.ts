import { countProblem, optionalMoneyProblem } from '../../utils/typedText';
import { updated } from '../costing/updated';
import { unitsOf } from '../model/lines';
import type { Deal, Method } from '../model/records';
import type { Direction } from '../reports/recordText';
import { keysTotal, movedOn, settled, withPayerOfLines } from './amounts';
import { isGivenInDoubt } from './chips';
import { tidied, withLine } from './formLines';
import { keypadSteps } from './keypadSteps';
import { lineSteps, withTypedNames } from './lineSteps';
import type { Part } from './split';
import { countedSide, type Entry, type EntryContext, type Side } from './state';
import { withDaysTax, withTax, type TaxChoice } from './tax';

// Everything that a seller can do on the entry sheet. Each step is a pure function of the sheet.

const steps = {
  ...keypadSteps,
  ...lineSteps,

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
  const stepped = step(
    updated(current, { refusal: null, ...(name !== 'editLine' && { resizing: null }) }),
    context,
    ...rest,
  );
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
