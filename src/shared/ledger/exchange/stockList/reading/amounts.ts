import { bounds } from '../../../../utils/bounds';
import { whoseCurrency } from './currencies';

/** The currency that the books are kept in, and how the seller writes it. */
export interface Books {
  code: string;
  symbol: string;
  digits: number;
  decimalMark: string;
}

/** What is wrong with a cell. A value, since a list can hold one in every row. */
export class Fault {
  /** Finishes a sentence that starts with the cell's role. */
  readonly reason: string;
  readonly foreign: boolean;

  constructor(reason: string, foreign = false) {
    this.reason = reason;
    this.foreign = foreign;
  }
}

const NOTHING = /^(?:[-–—?]*|n\/?a|#n\/a|nan|null|none|unknown|tbd)$/i;
/** A figure, with what stands before and after it. */
const LABELLED = /^(\D*?)\s*([.,]?\d(?:[\d.,'’ ]*\d)?)(?:e([+-]?\d{1,2}))?(?:[.,]-?)?\s*(\D*)$/i;
const GROUPED = /^[1-9]\d{0,2}(?:\D\d{2,3})*\D\d{3}$/;

const plain = (cell: string) => (/[^ -~]/.test(cell) ? cell.normalize('NFKC') : cell).trim();

/** The decimal mark of a figure; '' when it has none, and undefined when it could be a thousands mark. */
function decimalMarkOf(figure: string): string | undefined {
  const at = Math.max(figure.lastIndexOf('.'), figure.lastIndexOf(','));
  const mark = figure.charAt(at);
  if (at < 0 || figure.indexOf(mark) < at) return '';
  return /^[1-9]\d{0,2}\D\d{3}$/.test(figure) ? undefined : mark;
}

/** The decimal mark that a list's amounts show that it uses, if they agree. */
export function decimalMarkIn(cells: Iterable<string>): string | undefined {
  const marks = new Set<string>();
  for (const cell of cells) {
    const mark = decimalMarkOf(LABELLED.exec(plain(cell))?.[2] ?? '');
    if (mark) marks.add(mark);
  }
  return marks.size === 1 ? [...marks][0] : undefined;
}

export function currencyFault(label: string | undefined, books: Books): Fault | undefined {
  if (!label || whoseCurrency(label, books) !== 'other') return undefined;
  return new Fault(`is in ${label}, and your books are in ${books.code}`, true);
}

/** A cell's amount, to the nearest cent; undefined when it has none. */
export function readAmount(cell: string, books: Books, listMark?: string) {
  const text = plain(cell);
  if (NOTHING.test(text.replace(books.symbol, '').trim())) return undefined;
  const [, before = '', figure, exponent = '0', after = ''] = LABELLED.exec(text) ?? [];
  const malformed = new Fault('is not an amount');
  if (!figure) return malformed;
  if (/[-−(]/.test(before)) return new Fault('is negative');
  for (const label of [before.replace('+', '').trim(), after].filter(Boolean)) {
    if (whoseCurrency(label, books) !== 'own') return currencyFault(label, books) ?? malformed;
  }

  let mark = decimalMarkOf(figure);
  if (mark === undefined) {
    const written = figure.charAt(figure.length - 4);
    if (!listMark && written === books.decimalMark && books.digits !== 3) {
      return new Fault('could be thousands or decimals. Write it with no thousands mark');
    }
    mark = written === (listMark ?? books.decimalMark) ? written : '';
  }
  const [whole = '', fraction = ''] = mark ? figure.split(mark) : [figure];
  if ((/\D/.test(whole) && !GROUPED.test(whole)) || /\D/.test(fraction)) return malformed;
  // Shifted as text, so that 1.005 is not read as 1.00499….
  const shift = books.digits + Number(exponent);
  return Math.round(Number(`0${whole.replace(/\D/g, '')}.${fraction}e${shift}`));
}

export const badCount = new Fault('is not a whole number from 0 to 9,999');

const TIMES = /^[x×] ?| ?(?:[x×]|pcs?\.?|cards?|copies)$/gi;

/** A cell's number of copies, which may be negative; undefined when it is blank. */
export function readCount(cell: string): number | Fault | undefined {
  const text = plain(cell);
  if (text === '') return undefined;
  const figure = text
    .replace(TIMES, '')
    .replace(/^([1-9])[, ](\d{3})$/, '$1$2')
    .replace(',', '.');
  // "1.000" is a thousand in some countries and one in others.
  const count = /^[+-]?\d+(?:\.\d\d?|\.\d{4,})?(?:e\+?\d+)?$/i.test(figure) ? Number(figure) : NaN;
  return Number.isInteger(count) && Math.abs(count) <= bounds.maxCards ? count : badCount;
}
