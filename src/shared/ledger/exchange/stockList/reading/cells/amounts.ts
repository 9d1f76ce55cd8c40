import { bounds } from '../../../../../utils/bounds';
import { tidyText } from '../../../../../utils/text';
import { isCurrency, whoseCurrency } from './currencies';

/** The currency that the books are kept in, and how the seller writes it. */
export interface Books {
  code: string;
  symbol: string;
  digits: number;
  decimalMark: string;
}

/** What is wrong with a cell. A value, since a list can hold one in every row. */
export class Fault {
  /** Follows the cell's role in a sentence. */
  readonly reason: string;
  readonly foreign: boolean;

  constructor(reason: string, foreign = false) {
    this.reason = reason;
    this.foreign = foreign;
  }
}

const NOTHING = /^(?:[-–—?]*|n\/?a|#n\/a|nan|null|none|unknown|tbd)$/i;
/** No amount or count is longer, and the patterns here are slow on text that is. */
const MAX_FIGURE = 48;
/** A figure, with what stands before and after it. */
const LABELLED = /^(\D*?)\s*([.,]?\d(?:[\d.,'’ ]*\d)?)(?:e([+-]?\d{1,2}))?(?:[.,]-?)?\s*(\D*)$/i;
const GROUPED = /^[1-9]\d{0,2}(?:\D\d{2,3})*\D\d{3}$/;

/** A cell's text, with plain digits and spaces; undefined when it is too long to be a figure. */
function plain(cell: string): string | undefined {
  const text = tidyText(cell);
  if (text.length > MAX_FIGURE) return undefined;
  return /[^ -~]/.test(text) ? text.normalize('NFKC').trim() : text;
}

const partsOf = (cell: string) => LABELLED.exec(plain(cell) ?? '');

/** Whether a cell is blank, or says that it has no value. */
export const isNothing = (cell: string) => NOTHING.test(cell.trim());

/** Whether a cell is a figure, with nothing beside it but a sign or a currency. */
export function looksLikeAmount(cell: string): boolean {
  const [, before = '', figure, , after = ''] = partsOf(cell) ?? [];
  const labels = [before, after].map(label => label.replace(/[-−+()]/g, '').trim());
  return !!figure && labels.every(label => label === '' || isCurrency(label));
}

/** A cell's figure, near enough to compare columns by, in any currency. NaN if it has none. */
export function roughAmount(cell: string): number {
  const [, , figure, exponent = '0'] = partsOf(cell) ?? [];
  if (!figure) return NaN;
  const mark = decimalMarkOf(figure);
  const [whole = '', fraction = ''] = mark ? figure.split(mark) : [figure];
  return Number(`0${whole.replace(/\D/g, '')}.${fraction}e${exponent}`);
}

/** The decimal mark of a figure; '' when it has none, and undefined when it could be a thousands mark. */
function decimalMarkOf(figure: string): string | undefined {
  const at = Math.max(figure.lastIndexOf('.'), figure.lastIndexOf(','));
  const mark = figure.charAt(at);
  if (at < 0 || figure.indexOf(mark) < at) return '';
  return /^[1-9]\d{0,2}\D\d{3}$/.test(figure) ? undefined : mark;
}

/** How a list writes its amounts. */
export interface Notation {
  decimalMark?: string;
  /** Some have three places or more after that mark. */
  fine?: boolean;
}

/** What most of a list's amounts show, given how often each occurs. One slip shows nothing. */
export function notationOf(cells: ReadonlyMap<string, number>, books: Books): Notation {
  const shown = ['.', ','].map(decimalMark => ({ decimalMark, times: 0, fine: false }));
  cells.forEach((times, cell) => {
    const figure = partsOf(cell)?.[2] ?? '';
    const mark = decimalMarkOf(figure);
    const tally = shown.find(({ decimalMark }) => decimalMark === mark);
    if (!tally) return;
    tally.times += times;
    tally.fine ||= figure.length - figure.indexOf(tally.decimalMark) > 3;
  });
  const [most, other] = shown.sort((a, b) => b.times - a.times);
  if (!most || most.times === other?.times) return {};
  return most.times > 1 || most.decimalMark === books.decimalMark ? most : {};
}

/** What the mark in a figure such as 1,250 is: decimal, '' for thousands, or undefined if unsure. */
function lastMarkAs(written: string, books: Books, { decimalMark, fine }: Notation) {
  const own = written === books.decimalMark;
  if (written === decimalMark) return own || fine ? written : undefined;
  if (decimalMark || !own) return '';
  return books.digits === 3 ? written : undefined;
}

export function currencyFault(label: string | undefined, books: Books): Fault | undefined {
  if (!label || whoseCurrency(label, books) !== 'other') return undefined;
  return new Fault(`is in ${label}, and your books are in ${books.code}`, true);
}

const malformed = new Fault('is not an amount');
const ambiguous = new Fault('could be thousands or decimals');

/** A cell's amount in cents, parts of a cent included; undefined when it has none. */
export function readAmount(cell: string, books: Books, notation: Notation, inCents: boolean) {
  if (isNothing(cell.replace(books.symbol, ''))) return undefined;
  const [, before = '', figure, exponent = '0', after = ''] = partsOf(cell) ?? [];
  if (!figure) return malformed;
  if (/[-−(]/.test(before)) return new Fault('is negative');
  for (const label of [before.replace('+', '').trim(), after].filter(Boolean)) {
    if (whoseCurrency(label, books) !== 'own') return currencyFault(label, books) ?? malformed;
  }

  const mark =
    decimalMarkOf(figure) ?? lastMarkAs(figure.charAt(figure.length - 4), books, notation);
  if (mark === undefined) return ambiguous;
  const [whole = '', fraction = ''] = mark ? figure.split(mark) : [figure];
  if ((/\D/.test(whole) && !GROUPED.test(whole)) || /\D/.test(fraction)) return malformed;
  // Shifted as text, so that 1.005 is not read as 1.00499….
  const shift = books.digits + Number(exponent) - (inCents ? 2 : 0);
  return Number(`0${whole.replace(/\D/g, '')}.${fraction}e${shift}`);
}

const badCount = new Fault('is not a whole number from 0 to 9,999');

const TIMES = /^[x×] ?| ?(?:[x×]|pcs?\.?|cards?|copies)$/gi;

/** A cell's number of copies, which may be negative; undefined when it is blank. */
export function readCount(
  cell: string,
  { decimalMark }: Notation = {},
): number | Fault | undefined {
  if (isNothing(cell)) return undefined;
  const figure = (plain(cell) ?? '')
    .replace(TIMES, '')
    // "1.000" is a thousand in some countries and one in others.
    .replace(
      decimalMark === ',' ? /^([1-9])[., ](\d{3})$/ : /^([1-9])(?:[, ]|\.(?!000))(\d{3})$/,
      '$1$2',
    )
    .replace(',', '.');
  const count = /^[+-]?\d+(?:\.\d\d?|\.\d{4,})?(?:e\+?\d+)?$/i.test(figure) ? Number(figure) : NaN;
  return Number.isInteger(count) && Math.abs(count) <= bounds.maxCards ? count : badCount;
}
