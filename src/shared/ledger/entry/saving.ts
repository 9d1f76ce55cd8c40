import { bounds } from '../../utils/bounds';
import { perObject } from '../../utils/memo';
import type { MoneyText } from '../../utils/moneyText';
import { counted } from '../../utils/text';
import {
  countProblem,
  moneyProblem,
  optionalMoneyProblem,
  typedCount,
} from '../../utils/typedText';
import { itemIdsFor, linesToStock } from '../changes/dealCards';
import type { TransactionInput } from '../changes/transactions';
import { unitsOf, type Line } from '../model/lines';
import { kindLabels, type TheirLine } from '../model/records';
import { settled } from './amounts';
import { readMine, readTheirs } from './formLines';
import { withTypedNames } from './lineSteps';
import { paymentsIn, restLast, splitProblem } from './split';
import { countedSide, type Entry, type EntryContext, type FormLine } from './state';
import { dueOf } from './tax';

// What the sheet would save, and what stops that.

/** Whether Done adds a deal's cards to inventory. The first value turns that on, unless the seller has set it. */
export function isStocking(entry: Entry, { money, addsToInventory }: EntryContext): boolean {
  if (entry.kind === 'sale') return false;
  const byHabit = entry.updatedAt === null && addsToInventory[entry.kind];
  return entry.stocking ?? (byHabit || readTheirs(entry, money).valued);
}

const doneWith = perObject((money: MoneyText) =>
  perObject((entry: Entry) => withTypedNames(settled(entry, money), money)),
);

/** The sheet as Done would leave it. */
export const asIfDone = (entry: Entry, money: MoneyText) => doneWith(money)(entry);

/** What the sheet says so far. A field that is empty or wrong counts as nothing. */
export function inputOf(entry: Entry, context: EntryContext): TransactionInput {
  const { money, dayKey, dayText } = context;
  const { id, kind, method, parts } = entry;
  const flow = dueOf(entry, money) ?? 0;
  const isCard = (line: TheirLine | Line) => line.units > 0 || line.name !== undefined;
  const dealName = () => `${kindLabels[kind].toLowerCase()} ${dayText(dayKey)}`;
  return {
    id,
    dayKey,
    kind,
    amountCents: kind === 'buyin' ? 0 - flow : flow,
    method,
    payments:
      flow !== 0 && parts.length > 0
        ? paymentsIn(restLast(parts), Math.abs(flow), money)
        : undefined,
    lines:
      kind === 'buyin'
        ? []
        : readMine(entry, money).lines.filter(
            line => isCard(line) || line.typedCents !== undefined,
          ),
    theirs: readTheirs(entry, money).lines.filter(isCard),
    stocking: isStocking(entry, context)
      ? { batchId: entry.formId, dealName: dealName() }
      : undefined,
    addedRate: entry.addedRate ?? undefined,
    taxFree: entry.tax === 'none',
    feeOff: entry.feeOff,
    notes: entry.notes.trim(),
  };
}

/** Cards join a stored deal with no edit of it, so the first of them tells that its sheet was saved. */
export function firstStocked(entry: Entry, context: EntryContext) {
  const { ledger, money } = context;
  if (!ledger || entry.updatedAt === null || !isStocking(entry, context)) return undefined;
  const input = inputOf(asIfDone(entry, money), context);
  const theirs = linesToStock(input).slice(0, 1);
  return itemIdsFor(ledger, { ...input, theirs }).map(id => ({ id, updatedAt: null }));
}

interface LineProblem {
  id: string;
  part: 'units' | 'value' | 'cost';
  message: string;
}

function lineProblemOf(line: FormLine, money: MoneyText): LineProblem | undefined {
  const hasNoCopies =
    line.units === 0 && (line.itemId !== undefined || (line.value !== '' && !line.rest));
  const messages = {
    units:
      hasNoCopies || line.units > bounds.maxCards ? countProblem(String(line.units)) : undefined,
    value: optionalMoneyProblem(money, line.value),
    cost: optionalMoneyProblem(money, line.cost),
  };
  const part = (['units', 'value', 'cost'] as const).find(each => messages[each]);
  return part && { id: line.id, part, message: messages[part] ?? '' };
}

const firstProblemWith = perObject((money: MoneyText) => {
  const problemOf = perObject((line: FormLine) => lineProblemOf(line, money) ?? null);
  return (lines: FormLine[]) => {
    const line = lines.find(problemOf);
    return (line && problemOf(line)) ?? undefined;
  };
});

function totalProblem(entry: Entry, money: MoneyText): string | undefined {
  const flow = dueOf(entry, money);
  if (flow !== undefined) return moneyProblem(money, money.typed(Math.abs(flow)));
  const lacksRate = entry.total === null && readTheirs(entry, money).valued;
  return lacksRate ? 'Tap a rate, or type the amount' : moneyProblem(money, entry.total ?? '');
}

function countedProblem(entry: Entry): string | undefined {
  const listed = unitsOf(entry[countedSide(entry)]);
  const text = entry.count ?? String(listed);
  const tooFew = (typedCount(text) ?? listed) < listed;
  return countProblem(text) ?? (tooFew ? `${counted(listed, 'card')} are listed` : undefined);
}

/** What is wrong with each part of the sheet. A part that its kind does not show is not checked. */
export function problemsOf(entry: Entry, money: MoneyText) {
  const due = Math.abs(dueOf(entry, money) ?? 0);
  const firstIn = firstProblemWith(money);
  const gives = entry.kind !== 'buyin';
  return {
    total: totalProblem(entry, money),
    count: countedProblem(entry),
    parts: due > 0 ? splitProblem(entry.parts, due, money) : undefined,
    otherCost: gives ? optionalMoneyProblem(money, entry.otherCost ?? '') : undefined,
    mine: gives ? firstIn(entry.mine) : undefined,
    theirs: firstIn(entry.theirs),
  };
}

export type Problems = ReturnType<typeof problemsOf>;

/** Whether the sheet, after its Done step, can be saved. */
export const isReady = (entry: Entry, money: MoneyText) =>
  entry.asking === null &&
  (entry.kind !== 'tradein' || entry.nameText.mine.trim() === '') &&
  !Object.values(problemsOf(entry, money)).some(Boolean);
