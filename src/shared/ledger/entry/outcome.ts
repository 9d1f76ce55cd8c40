import { utcOf } from '../../utils/dates/days';
import { share } from '../../utils/money';
import { Refusal } from '../../utils/refusal';
import { linesToStock, spreadLines } from '../changes/dealCards';
import { buildTransaction } from '../changes/transactions';
import { profitOf } from '../costing/bookEntries';
import { certaintyLabels, certaintyOf, costToPlace, tradeGainOf } from '../costing/profit';
import { emptyLedger } from '../model/ledger';
import { unitsOf } from '../model/lines';
import type { Transaction } from '../model/records';
import { flowOf } from './amounts';
import { readTheirs } from './formLines';
import { briefly } from './readings';
import { inputOf } from './saving';
import type { Entry, EntryContext } from './state';

/** The record that Done would store, worked out by the code that stores it. Null where that refuses. */
function recordOf(entry: Entry, context: EntryContext): Transaction | null {
  const input = inputOf(entry, context);
  const readsStock = entry.updatedAt !== null || input.lines.some(line => line.itemId);
  const ledger = context.ledger ?? (readsStock ? null : emptyLedger);
  if (!ledger || flowOf(entry, context.money) === undefined) return null;
  try {
    return buildTransaction(ledger, input, {
      now: utcOf(context.dayKey) + LATE_MS,
      deviceId: '',
      random: () => 0,
    });
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}

/** Past the end of a day in any time zone, so that the record comes after the day's others. */
const LATE_MS = 2 * 86_400_000;

export interface Outcome {
  caption: string;
  cents: number;
  note: string | null;
}

/** What the record comes to for the seller. */
export function outcomeOf(entry: Entry, context: EntryContext): Outcome | null {
  const record = recordOf(entry, context);
  if (!record) return null;
  const note = certaintyLabels[certaintyOf(record)];
  if (record.kind === 'sale') {
    const taxed = record.taxCents
      ? `with ${briefly(record.taxCents, context.money)} tax in it`
      : null;
    return { caption: 'Profit', cents: profitOf(record), note: note ?? taxed };
  }
  if (record.kind === 'buyin') {
    const cards = Math.max(1, readTheirs(entry, context.money).units);
    return { caption: 'Per card', cents: share(record.paidCents, 1, cards), note };
  }
  const gain = tradeGainOf(record);
  return gain > 0
    ? { caption: 'Trade gain', cents: gain, note }
    : { caption: 'New cards cost', cents: costToPlace(record), note };
}

/** How a deal's cost would fall on the lines that are not in inventory yet, and what must be said of that. */
export function costsOfTheirs(entry: Entry, context: EntryContext) {
  const { ledger, money } = context;
  const deal = recordOf(entry, context);
  if (!deal || deal.kind === 'sale') return null;
  const lines = linesToStock(inputOf({ ...entry, stocking: true }, context));
  const { costs, equally, overCents, untrackedCents } = spreadLines(
    ledger ?? emptyLedger,
    deal,
    lines,
  );
  const mixed = equally && readTheirs(entry, money).valued && unitsOf(entry.theirs) > 1;
  const notes = [
    overCents > 0 && `The fixed costs are ${money.show(overCents)} more than the deal cost`,
    untrackedCents > 0 &&
      lines.length > 0 &&
      `The fixed costs leave ${money.show(untrackedCents)} of the deal on no card`,
    mixed && 'While any card has no value, every copy takes an equal share of the cost',
  ];
  return {
    byLine: new Map(lines.map((line, at) => [line.id, costs[at] ?? 0])),
    note: notes.find(Boolean) || undefined,
  };
}
