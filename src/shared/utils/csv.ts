import Papa from 'papaparse';
import type { MoneyText } from './moneyText';

/** Text, a number, an amount of money, or nothing. */
export type CsvCell = string | number | { cents: number } | null | undefined;

/** What a spreadsheet would run as a formula, and such text behind apostrophes of its own. */
const FORMULA = /^'*\s*[=+\-@]/;

/** Without this mark, Excel reads UTF-8 as its own code page. */
const BYTE_ORDER_MARK = '\ufeff';

type Figures = Pick<MoneyText, 'decimalMark' | 'digits'>;

function cellText(cell: CsvCell, { decimalMark, digits }: Figures): string | null {
  if (typeof cell === 'string') return FORMULA.test(cell) ? `'${cell}` : cell;
  // Papa searches every string for what needs quotes, an empty one too.
  if (cell === null || cell === undefined) return null;
  const figure =
    typeof cell === 'number' ? String(cell) : (cell.cents / 10 ** digits).toFixed(digits);
  return figure.replace('.', decimalMark);
}

/** Rows as CSV lines. Where decimals take a comma, spreadsheets expect semicolons between cells. */
export function csvLines(rows: readonly (readonly CsvCell[])[], figures: Figures): string {
  const cells = rows.map(row => row.map(cell => cellText(cell, figures)));
  return `${Papa.unparse(cells, { delimiter: figures.decimalMark === ',' ? ';' : ',' })}\r\n`;
}

/** A CSV file, or the start of one, in which text stays text and amounts are plain numbers. */
export function csvText(rows: readonly (readonly CsvCell[])[], figures: Figures): string {
  return BYTE_ORDER_MARK + csvLines(rows, figures);
}

/** A cell without the apostrophe that kept it from being a formula. */
export function unguarded(cell: string): string {
  return cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;
}
