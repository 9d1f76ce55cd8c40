import type { DayKey } from '../../../../utils/dates/days';
import { inSlices, type Steps } from '../../../../utils/steps';
import { keyMaker, type Identity } from '../identity';
import { notationOf, type Books } from './cells/amounts';
import type { OddCell } from './cells/cellReaders';
import { dateOrderIn } from './cells/dates';
import { isMoney } from './layouts';
import { questionsAbout, type Question } from './questions';
import { columnsWith, endsInSums, rowFiller, type Skip } from './rowKinds';
import { rowReader, type Batch, type RowReading } from './rowReader';
import type { StockList } from './stockList';

/** One card, from all the rows that list it. It has no batches when the list holds none of it. */
export interface ListedCard extends Identity {
  key: string;
  batches: Batch[];
}

/** Something said of a line of the file, and the text there that it is about. */
export interface Remark {
  line: number;
  reason: string;
  text: string;
}

/** A sum over the copies that have an amount, and how many have none. */
export interface Total {
  cents: number;
  without: number;
}

export interface ListReading {
  cards: ListedCard[];
  /** The rows of a shared list that have no copies. */
  emptyRows: Batch[];
  skipped: (Remark & Skip)[];
  oddCells: (Remark & OddCell)[];
  /** The rows that hold copies, those copies, and how many different cards they are of. */
  rows: number;
  copies: number;
  distinct: number;
  cost: Total;
  price: Total;
  /** Lines with no quantity, and lines with a cost of zero. */
  blankQuantities: number[];
  zeroCosts: number[];
  questions: Question[];
  /** A date that the seller has yet to say how to read. */
  doubtfulDate?: string;
  /** One of the amounts, when most are in another currency and the seller has yet to accept that. */
  foreign?: OddCell;
}

/** Whether the list needs the seller's word before it is imported. */
export const awaitsAnswer = ({ questions, doubtfulDate, foreign }: ListReading) =>
  questions.length > 0 || doubtfulDate !== undefined || foreign !== undefined;

/** Rows that differ in nothing but where the copies are kept. */
const alike = (a: Batch, b: Batch) =>
  a.priceCents === b.priceCents &&
  (a.costCents ?? -a.quantity) * b.quantity === (b.costCents ?? -b.quantity) * a.quantity &&
  a.acquiredAt === b.acquiredAt &&
  a.notes === b.notes &&
  a.reference === b.reference &&
  a.written?.name === b.written?.name;

/** How far back a row looks for its like, so that one card in every row takes no longer. */
const NEARBY = 20;

function addBatch({ batches }: ListedCard, batch: Batch) {
  const same = batches.slice(-NEARBY).find(other => alike(other, batch));
  if (!same) return batches.push(batch);
  same.quantity += batch.quantity;
  if (same.costCents !== undefined) same.costCents += batch.costCents ?? 0;
}

/** How the list writes its amounts and its dates, as far as all of its rows show. */
function* habitsOf(list: StockList, books: Books) {
  const moneyColumns = columnsWith(list, isMoney);
  const dateColumn = list.roles.indexOf('acquired');
  const amounts = new Map<string, number>();
  const dates = new Set<string>();
  yield* inSlices(list.rows, [0, 0.1], slice => {
    for (const { cells } of slice) {
      moneyColumns.forEach(at => {
        const cell = cells[at];
        if (cell) amounts.set(cell, (amounts.get(cell) ?? 0) + 1);
      });
      if (dateColumn >= 0) dates.add(cells[dateColumn] ?? '');
    }
  });
  const { order, doubtful } = dateOrderIn(dates);
  const dateOrder = order ?? list.dateOrder ?? (list.source?.monthFirst ? 'monthFirst' : undefined);
  return {
    notation: notationOf(amounts, books),
    dateOrder: dateOrder ?? 'monthFirst',
    doubtfulDate: dateOrder ? undefined : doubtful,
  };
}

export function* readCards(list: StockList, books: Books, today: DayKey): Steps<ListReading> {
  const { notation, dateOrder, doubtfulDate } = yield* habitsOf(list, books);
  const read = rowReader(list, { books, notation, dateOrder, today });
  const filled = rowFiller(list);
  const keyOf = keyMaker();
  const cards = new Map<string, ListedCard>();
  const reading: ListReading = {
    cards: [],
    emptyRows: [],
    skipped: [],
    oddCells: [],
    rows: 0,
    copies: 0,
    distinct: 0,
    cost: { cents: 0, without: 0 },
    price: { cents: 0, without: 0 },
    blankQuantities: [],
    zeroCosts: [],
    questions: questionsAbout(list),
    doubtfulDate,
  };
  const lastLine = list.rows[list.rows.length - 1]?.line;
  let foreignRows = 0;

  function add({ card: identity, batch }: RowReading['entries'][number]) {
    const { quantity, priceCents, costCents } = batch;
    const key = keyOf(identity);
    let card = cards.get(key);
    if (!card) cards.set(key, (card = Object.assign(identity, { key, batches: [] })));
    if (quantity === 0 && batch.reference) reading.emptyRows.push(batch);
    if (quantity === 0) return;
    if (card.batches.length === 0) reading.distinct += 1;
    reading.copies += quantity;
    if (costCents === undefined) reading.cost.without += quantity;
    else reading.cost.cents += costCents;
    if (priceCents) reading.price.cents += priceCents * quantity;
    else reading.price.without += quantity;
    addBatch(card, batch);
  }

  function take({ line, cells }: StockList['rows'][number]) {
    const row = read(filled(cells));
    if ('reason' in row) return reading.skipped.push({ ...row, line });
    const { entries, odd } = row;
    const { card, batch } = entries[0] ?? {};
    if (batch?.quantity) reading.rows += 1;
    else if (!batch?.reference) {
      reading.skipped.push({ reason: 'No copies', text: card?.name ?? '', line });
    }
    if (card && line === lastLine && endsInSums(list)) {
      odd.push({
        reason: 'The last row adds up those above it. If it is no card, delete it',
        text: card.name,
      });
    }
    if (row.blankQuantity) reading.blankQuantities.push(line);
    if (batch?.costCents === 0) reading.zeroCosts.push(line);
    entries.forEach(add);
    if (odd.length === 0) return;
    if (odd.some(cell => cell.foreign)) foreignRows += 1;
    for (const cell of odd) {
      if (!(cell.foreign && list.withoutForeign)) reading.oddCells.push({ ...cell, line });
    }
  }

  const rows = list.roles.includes('name') ? list.rows : [];
  yield* inSlices(rows, [0.1, 1], slice => slice.forEach(take));
  const foreign =
    2 * foreignRows > reading.rows ? reading.oddCells.find(cell => cell.foreign) : undefined;
  return { ...reading, cards: [...cards.values()], foreign };
}
