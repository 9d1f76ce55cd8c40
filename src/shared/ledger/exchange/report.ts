import sumBy from 'lodash-es/sumBy';
import type { CsvCell } from '../../utils/csv';
import { clockAt } from '../../utils/dates/days';
import { movementOf, noFigures, type Movement } from '../costing/bookEntries';
import { untrackedOf } from '../costing/profit';
import type { Day, Ledger } from '../model/ledger';
import { inOrderMade, recordsOn } from '../model/lookup';
import { methodLabels, methods, type Method, type StoredRecord } from '../model/records';
import { figureLabels, type Amount } from '../reports/figureLabels';
import { wordsOf } from '../reports/recordWords';
import { dayTally } from '../reports/totals';

/** A spreadsheet's cell holds 32,767 characters, and spills the rest into another row. */
const LONGEST_CELL = 32_000;

/** What came in by a method, or below zero went out. */
const moneyBy = (method: Method, { money }: Movement) =>
  sumBy(money, move => (move.method === method ? move.cents : 0));

const amounts: Amount[] = [
  'revenueCents',
  'soldCostCents',
  'grossCents',
  'costsCents',
  'lossCents',
  'netCents',
  'paidCents',
  'tradeDiffCents',
  'tradeGainCents',
];

/** These columns are there only where the days have something to put in them. */
const amountsIfUsed: Amount[] = [
  'taxableCents',
  'taxCents',
  'feeCents',
  'owedCents',
  'payoutCents',
];

const amountCell = (cents: number): CsvCell => (cents === 0 ? null : { cents });

function rowOf(
  ledger: Ledger,
  day: Day,
  stored: StoredRecord,
  used: Amount[],
): CsvCell[] | undefined {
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
    ...amounts.map(figure => amountCell(figures[figure])),
    stored[0] === 'deals' ? amountCell(untrackedOf(ledger, stored[1])) : null,
    words.doubt,
    words.notes,
    figures.cardsGiven || null,
    words.given?.join('; ').slice(0, LONGEST_CELL) || null,
    ...used.map(figure => amountCell(figures[figure])),
  ];
}

/** The report of these days: its headings, and a row for each of a day's records that moves the books. */
export function reportOf(ledger: Ledger, days: readonly Day[]) {
  const used = amountsIfUsed.filter(figure => days.some(day => dayTally(day)[figure] !== 0));
  const headings = [
    ...['Date', 'Time', 'Kind', 'Cards', 'Cards sold', 'Cards in', 'Cards lost'],
    ...methods.map(method => methodLabels[method]),
    ...amounts.map(figure => figureLabels[figure]),
    ...['Spent on untracked stock', 'Cost note', 'Notes', 'Cards given', 'Names of cards given'],
    ...used.map(figure => figureLabels[figure]),
  ];
  const rowsOn = (day: Day) =>
    inOrderMade(recordsOn(day))
      .map(stored => rowOf(ledger, day, stored, used))
      .filter(row => row !== undefined);
  return { headings, rowsOn };
}
