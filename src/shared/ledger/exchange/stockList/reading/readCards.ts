import type { DayKey } from '../../../../utils/days';
import { Refusal } from '../../../../utils/refusal';
import { inSlices, type Steps } from '../../../../utils/steps';
import { decimalMarkIn, type Books } from './amounts';
import { isMoney, isProductId, recognise, type Roles } from './columns';
import { dateOrderIn, type DateOrder } from './dates';
import { keyMaker, type Identity } from '../identity';
import type { Source } from './layouts';
import { rowReader, type Batch, type Skip } from './rowReader';
import type { ListTable } from './table';

/** A file's rows, and how they are to be read. The seller can change the roles and the order. */
export interface StockList extends ListTable {
  source?: Source;
  roles: Roles;
  dateOrder?: DateOrder;
}

/** One card, from all the rows that list it. It has no batches when the list holds none of it. */
export interface ListedCard extends Identity {
  key: string;
  batches: Batch[];
}

export interface SkippedRow extends Skip {
  line: number;
}

export interface ListReading {
  cards: ListedCard[];
  skipped: SkippedRow[];
  /** The rows that hold copies, and those copies. */
  rows: number;
  copies: number;
  /** Lines with no quantity, read as one copy. */
  countsAssumed: number[];
  /** Lines whose date is unreadable or still to come. */
  datesUnread: number[];
  /** A date that the seller has yet to say how to read. */
  doubtfulDate?: string;
}

/** Recognises a table's columns, and refuses one that can name no card. */
export function stockListOf(table: ListTable): StockList {
  const { header, rows } = table;
  const sample = rows.slice(0, 100);
  const width = Math.max(...sample.map(row => row.cells.length));
  const { roles, source } = recognise(header ?? new Array<string>(width).fill(''));
  const worded = (at: number) => sample.some(row => /\p{L}{2}/u.test(row.cells[at] ?? ''));
  const mayBeNamed = header?.some((title, at) => !roles[at] && !isProductId(title) && worded(at));
  if (!roles.includes('name') && header?.some(isProductId) && !mayBeNamed) {
    throw new Refusal('This list has product ids but no card names. Export it again with names');
  }
  return { ...table, roles, source };
}

/** Rows that differ in nothing but where the copies are kept. */
const alike = (a: Batch, b: Batch) =>
  a.priceCents === b.priceCents &&
  (a.costCents ?? -a.quantity) * b.quantity === (b.costCents ?? -b.quantity) * a.quantity &&
  a.acquiredAt === b.acquiredAt &&
  a.notes === b.notes &&
  a.reference === b.reference;

/** How far back a row looks for its like, so that one card in every row takes no longer. */
const NEARBY = 20;

function addBatch({ batches }: ListedCard, batch: Batch) {
  const same = batches.slice(-NEARBY).find(other => alike(other, batch));
  if (!same) return batches.push(batch);
  same.quantity += batch.quantity;
  if (same.costCents !== undefined) same.costCents += batch.costCents ?? 0;
}

export function* readCards(list: StockList, books: Books, today: DayKey): Steps<ListReading> {
  const { header, roles, source } = list;
  const moneyColumns = roles.flatMap((role, at) => (isMoney(role) ? at : []));
  const dateColumn = roles.indexOf('acquired');
  const [amounts, dates] = [new Set<string>(), new Set<string>()];
  yield* inSlices(list.rows, [0, 0.1], slice => {
    for (const { cells } of slice) {
      moneyColumns.forEach(at => amounts.add(cells[at] ?? ''));
      if (dateColumn >= 0) dates.add(cells[dateColumn] ?? '');
    }
  });
  const shown = dateOrderIn(dates);
  const dateOrder =
    shown.order ?? list.dateOrder ?? (source?.monthFirst ? 'monthFirst' : undefined);
  const decimalMark = decimalMarkIn(amounts);
  const rules = { header, roles, source, books, today, decimalMark };
  const read = rowReader({ ...rules, dateOrder: dateOrder ?? 'monthFirst' });

  const keyOf = keyMaker();
  const cards = new Map<string, ListedCard>();
  const reading: ListReading = {
    cards: [],
    skipped: [],
    rows: 0,
    copies: 0,
    countsAssumed: [],
    datesUnread: [],
    doubtfulDate: dateOrder ? undefined : shown.doubtful,
  };
  yield* inSlices(roles.includes('name') ? list.rows : [], [0.1, 1], slice => {
    for (const { line, cells } of slice) {
      const row = read(cells);
      if ('reason' in row) {
        reading.skipped.push({ ...row, line });
        continue;
      }
      const key = keyOf(row.card);
      let card = cards.get(key);
      if (!card) cards.set(key, (card = Object.assign(row.card, { key, batches: [] })));
      if (row.batch.quantity === 0) {
        reading.skipped.push({ reason: 'No copies', text: card.name, line });
        continue;
      }
      reading.rows += 1;
      reading.copies += row.batch.quantity;
      if (row.countAssumed) reading.countsAssumed.push(line);
      if (row.dateUnread) reading.datesUnread.push(line);
      addBatch(card, row.batch);
    }
  });
  return { ...reading, cards: [...cards.values()] };
}
