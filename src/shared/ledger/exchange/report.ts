import sumBy from 'lodash-es/sumBy';
import type { CsvCell } from '../../utils/csv';
import { clockAt } from '../../utils/days';
import { compareText } from '../../utils/text';
import { movementOf, noFigures, type Figures, type Movement } from '../costing/bookEntries';
import { certaintyLabels, certaintyOf, untrackedOf } from '../costing/profit';
import type { Day, Ledger } from '../model/ledger';
import { linesOf } from '../model/lines';
import { recordsOn } from '../model/lookup';
import {
  kindLabels,
  methodLabels,
  methods,
  type Method,
  type StoredRecord,
} from '../model/records';
import { linesText, refundedNames } from '../reports/recordText';

/** A spreadsheet's cell holds 32,767 characters, and spills the rest into another row. */
const LONGEST_CELL = 32_000;

interface Words {
  kind: string;
  cards?: string[];
  /** The cards that a trade gave. */
  given?: string[];
  /** Said of a cost that is wholly or partly unknown. */
  doubt?: string | null;
  notes?: string;
  /** It was not made at the time that its stamp says. */
  untimed?: boolean;
}

function wordsOf(ledger: Ledger, [list, record]: StoredRecord): Words | undefined {
  const doubtIf = (unknown: unknown) => (unknown ? certaintyLabels.unknown : null);
  switch (list) {
    case 'orders':
    case 'deals':
      return {
        kind: kindLabels[record.kind],
        cards: record.cardNames,
        given: list === 'deals' ? linesText(linesOf(ledger, record)) : undefined,
        doubt: certaintyLabels[certaintyOf(record)],
        notes: record.notes,
        untimed: record.addedLater,
      };
    case 'refunds': {
      return {
        kind: 'Refund',
        cards: refundedNames(ledger, record),
        doubt: doubtIf(record.unknownBack),
        notes: `Of a sale on ${record.orderDayKey}`,
      };
    }
    case 'stockChanges':
      return {
        kind: 'Loss',
        cards: [ledger.items.get(record.itemId)?.name ?? ''],
        doubt: doubtIf(record.kind === 'lost' && record.costUnknown),
      };
    case 'dailyCosts':
      return { kind: 'Daily cost', notes: record.label, untimed: true };
    default:
      return undefined;
  }
}

/** What came in by a method, or below zero went out. */
const moneyBy = (method: Method, { money }: Movement) =>
  sumBy(money, move => (move.method === method ? move.cents : 0));

/** Each is named as its figure is on screen. */
const amounts: [heading: string, figure: keyof Figures][] = [
  ['Revenue', 'revenueCents'],
  ['Cost of cards sold', 'soldCostCents'],
  ['Gross profit', 'grossCents'],
  ['Daily costs', 'costsCents'],
  ['Losses', 'lossCents'],
  ['Net profit', 'netCents'],
  ['Paid for buy-ins', 'paidCents'],
  ['Trade differences', 'tradeDiffCents'],
  ['Trade gains', 'tradeGainCents'],
];

export const reportHeadings = [
  ...['Date', 'Time', 'Kind', 'Cards', 'Cards sold', 'Cards in', 'Cards lost'],
  ...methods.map(method => methodLabels[method]),
  ...amounts.map(([heading]) => heading),
  ...['Spent on untracked stock', 'Cards given', 'Names of cards given', 'Cost note', 'Notes'],
];

const amountCell = (cents: number): CsvCell => (cents === 0 ? null : { cents });

function rowOf(ledger: Ledger, day: Day, stored: StoredRecord): CsvCell[] | undefined {
  const movement = movementOf(stored);
  const words = movement && wordsOf(ledger, stored);
  if (!words) return undefined;
  const figures = Object.assign(noFigures(), movement.figures);
  return [
    day.dayKey,
    words.untimed ? null : clockAt(Date.parse(stored[1].createdAt)),
    words.kind,
    words.cards?.join('; ').slice(0, LONGEST_CELL),
    ...[figures.cardsSold, figures.cardsIn, figures.cardsLost].map(count => count || null),
    ...methods.map(method => amountCell(moneyBy(method, movement))),
    ...amounts.map(([, figure]) => amountCell(figures[figure])),
    stored[0] === 'deals' ? amountCell(untrackedOf(ledger, stored[1])) : null,
    figures.cardsGiven || null,
    words.given?.join('; ').slice(0, LONGEST_CELL) || null,
    words.doubt,
    words.notes,
  ];
}

/** A row for each sale, refund, deal, loss and daily cost of a day, oldest first. */
export function reportRows(ledger: Ledger, day: Day): CsvCell[][] {
  return recordsOn(day)
    .sort(([, a], [, b]) => compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id))
    .map(stored => rowOf(ledger, day, stored))
    .filter(row => row !== undefined);
}
