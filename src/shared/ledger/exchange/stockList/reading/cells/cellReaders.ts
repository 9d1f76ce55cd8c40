import { bounds } from '../../../../../utils/bounds';
import type { DayKey } from '../../../../../utils/dates/days';
import { perText } from '../../../../../utils/memo';
import { isInCents, namesSale } from '../headerWords';
import { isCount, roleLabels, type Role } from '../layouts';
import { columnsWith, type Cells } from '../rowKinds';
import type { StockList } from '../stockList';
import {
  currencyFault,
  Fault,
  isNothing,
  readAmount,
  readCount,
  type Books,
  type Notation,
} from './amounts';
import { readCondition } from './conditions';
import { currencyIn } from './currencies';
import { readDay, type DateOrder } from './dates';
import { readStatus, readTick } from './marks';
import { cellLine, cellText, readNumber, variantReader } from './wording';

/** As much as the card's form takes. */
export const MAX_NAME = 200;
const MAX_NOTES = 2000;
const COUNT_IN_NAME = /^\d+ ?[x×] | \(?[x×] ?\d+\)?$/;

export interface ReadingRules {
  books: Books;
  notation: Notation;
  dateOrder: DateOrder;
  today: DayKey;
}

/** A cell that could not be read as it stands. Its card is imported all the same. */
export interface OddCell {
  /** What is wrong, and what is done about it. */
  reason: string;
  text: string;
  /** It is an amount in another currency. */
  foreign?: boolean;
}

/** What is used of an odd cell, and the words that follow its role to say why. */
class Odd<T> {
  readonly used: T;
  readonly reason: string;
  readonly foreign: boolean;

  constructor(used: T, reason: string, foreign = false) {
    this.used = used;
    this.reason = reason;
    this.foreign = foreign;
  }
}

const absent = (_cells: Cells) => undefined;

const leftOut = ({ reason, foreign }: Fault) =>
  new Odd(undefined, `${reason}, so it is left out`, foreign);

/** No cell that is used is longer, and some of the work on one grows faster than its length. */
const clipped = (cell: string) =>
  cell.length > 4 * MAX_NOTES ? cell.trim().slice(0, 4 * MAX_NOTES) : cell;

/** The first characters of a text, with none cut in two. */
export const cutTo = (text: string, most: number) =>
  text
    .slice(0, most)
    .replace(/[\ud800-\udbff]$/, '')
    .trim();

/** Makes a function for each role that reads its cell of a row, and tells `report` of an odd one. */
export function cellReaders(list: StockList, rules: ReadingRules, report: (odd: OddCell) => void) {
  const { header, roles, source } = list;
  const { books } = rules;
  const titleAt = (at: number) => header?.[at] ?? '';

  function cellAt<T>(at: number, read: (cell: string) => T | Odd<T>) {
    const role = roles[at];
    if (!role) return absent;
    const whole = (cell: string) => read(clipped(cell));
    // Few names repeat.
    const remembered = role === 'name' ? whole : perText(whole);
    return (cells: Cells): T | undefined => {
      const cell = cells[at] ?? '';
      const value = remembered(cell);
      if (typeof value !== 'object' || !(value instanceof Odd)) return value;
      const reason = `${roleLabels[role]} ${value.reason}`;
      report({ reason, text: cutTo(cell.trim(), 60), foreign: value.foreign });
      return value.used;
    };
  }

  const column = <T>(role: Role, read: (cell: string) => T | Odd<T>) =>
    cellAt(roles.indexOf(role), read);

  function checked(text: string, most: number) {
    if (text.length > most) return new Odd(cutTo(text, most), `is cut to ${most} characters`);
    return text.includes('\ufffd') ? new Odd(text, 'has a damaged letter') : text;
  }

  const line = (tidy: (cell: string) => string) => (cell: string) => {
    const text = checked(tidy(cell), MAX_NAME);
    const swallows = cell.includes('\n') && /[,;\t|]/.test(cell);
    const unclosed = cell[0] === '"' && cell.lastIndexOf('"') === 0 && !source?.verbatim;
    if (!swallows && !unclosed) return text;
    const reason = swallows
      ? 'runs over several lines, which may be other cards'
      : 'has a stray quotation mark';
    return new Odd(text instanceof Odd ? text.used : text, reason);
  };

  const count = (otherwise: number) => (cell: string) => {
    const copies = readCount(cell, rules.notation);
    if (!(copies instanceof Fault)) return copies;
    const tick = readTick(cell);
    if (tick !== undefined) return Number(tick);
    return new Odd(
      otherwise,
      `${copies.reason}, so ${otherwise ? 'one copy is counted' : 'it is left out'}`,
    );
  };

  const rowCurrency = column(
    'currency',
    cell => currencyFault(cell.trim().toUpperCase().slice(0, 8), books)?.reason,
  );

  function money(role: Role, zeroIsNone: boolean) {
    const at = roles.indexOf(role);
    if (at < 0) return absent;
    const most =
      bounds.maxCents * (role === 'totalCost' || role === 'totalPrice' ? bounds.maxCards : 1);
    const foreign = currencyFault(currencyIn(titleAt(at)) ?? source?.currency, books);
    const inCents = isInCents(titleAt(at));
    const amount = cellAt<number | undefined>(at, cell => {
      const cents = readAmount(cell, books, rules.notation, inCents);
      if (typeof cents !== 'number') return cents && leftOut(cents);
      if (cents === 0) return zeroIsNone ? undefined : 0;
      if (cents > most) return leftOut(new Fault('is more than the app can hold'));
      return foreign ? leftOut(foreign) : cents;
    });
    return (cells: Cells) => {
      const cents = amount(cells);
      const other = cents && rowCurrency(cells);
      if (!other) return cents;
      const reason = `${roleLabels[role]} ${other}, so it is left out`;
      report({ reason, text: cells[at]?.trim() ?? '', foreign: true });
      return undefined;
    };
  }

  const readName = line(cellLine);
  const uncounted = !roles.some(isCount);
  const setKey = list.columns[roles.indexOf('set')]?.key ?? '';
  const isCode = source?.setIsCode || setKey.endsWith('code');
  const zeroCostIsNone = list.zeroCost ? list.zeroCost === 'unknown' : !!source?.zeroCostIsUnknown;
  const each = (role: Role) => columnsWith(list, held => held === role);

  return {
    name: column('name', cell => {
      const name = readName(cell);
      const hasCount = uncounted && typeof name === 'string' && COUNT_IN_NAME.test(name);
      return hasCount ? new Odd(name, 'has a count in it, which needs a Quantity column') : name;
    }),
    set: column(
      'set',
      line(cell => cellLine(isCode ? cell.toUpperCase() : cell)),
    ),
    number: column('number', line(readNumber)),
    condition: column('condition', cell => {
      const reading = readCondition(cell, source);
      if (reading.kind !== 'unknown') return reading;
      return new Odd(
        reading,
        'is not NM, LP, MP or HP, so the card is NM, with this in its variant',
      );
    }),
    variants: each('variant').map(at =>
      cellAt(at, source?.verbatim ? cellLine : variantReader(titleAt(at), source)),
    ),
    quantity: column('quantity', count(1)),
    soldQuantity: column('soldQuantity', count(0)),
    moreQuantities: [...each('addedQuantity'), ...each('amongQuantity')].map(at => ({
      title: titleAt(at),
      among: roles[at] === 'amongQuantity',
      read: cellAt(at, count(0)),
    })),
    price: money('price', !source?.verbatim),
    marketPrice: money('marketPrice', true),
    foilPrice: money('foilPrice', true),
    totalPrice: money('totalPrice', true),
    cost: money('cost', zeroCostIsNone),
    totalCost: money('totalCost', !source?.verbatim),
    acquired: column<DayKey | undefined>('acquired', cell => {
      const day = readDay(cell, rules.dateOrder);
      if (day ? day <= rules.today : isNothing(cell)) return day;
      return new Odd(undefined, `is ${day ? 'in the future' : 'not a date'}, so today’s is used`);
    }),
    // Collectr joins the notes of a card's copies with semicolons, even empty ones.
    notes: column('notes', cell => checked(cellText(cell).replace(/^[; ]+$/, ''), MAX_NOTES)),
    /** These read nothing, and report a status that says neither sold nor held. */
    statuses: each('sold')
      .filter(at => !namesSale(titleAt(at)))
      .map(at =>
        cellAt(at, cell => {
          const known = (readStatus(cell) ?? readTick(cell)) !== undefined;
          return known
            ? null
            : new Odd(null, 'is not understood, so the card is taken to be in stock');
        }),
      ),
  };
}
