import maxBy from 'lodash-es/maxBy';
import Papa from 'papaparse';
import { Refusal } from '../../../../utils/refusal';
import { tidyText } from '../../../../utils/text';
import { headerScore } from './columns';

const MAX_LIST_ROWS = 100_000;

const DELIMITERS = [',', ';', '\t', '|'];
/** How far down titles and export details may push the header. */
const HEADER_WITHIN = { rows: 30, chars: 16_000 };
const MAX_ROW_CHARS = 1_000_000;

interface ListRow {
  /** Where it starts in the file, from 1. */
  line: number;
  cells: string[];
}

export interface ListTable {
  /** Absent when no row looks like one. */
  header?: string[];
  /** The rows below the header, without the empty ones. */
  rows: ListRow[];
}

const isFilled = (cell: string) => cell.trim() !== '';

const withUnixLines = (text: string) => text.replace(/\r\n?/g, '\n');

/** Papa Parse takes a quote for text unless it is the first character of its cell. */
function withQuotesFirst(text: string, delimiter: string): string {
  if (!text.includes(' "')) return text;
  const quotedCell = new RegExp(`(^|[${delimiter}\\n]) *("(?:[^"]*"")*[^"]*(?:"|$))`, 'g');
  return text.replace(quotedCell, '$1$2');
}

/** The delimiter and row that give the best header. Title rows defeat Papa Parse's own guess. */
function findLayout(text: string) {
  const start = text.slice(0, HEADER_WITHIN.chars);
  const tables = DELIMITERS.map(delimiter => {
    const config = { delimiter, newline: '\n', preview: HEADER_WITHIN.rows } as const;
    const { data } = Papa.parse<string[]>(withQuotesFirst(start, delimiter), config);
    const split = data.filter(cells => cells.length > 1).length;
    return { delimiter, rows: data, isWide: split > data.length / 3 };
  });
  // One cell alone is a title above a table, but the header of a list of names, commas and all.
  const narrow = !tables.some(table => table.isWide);
  const readings = tables.flatMap(({ delimiter, rows }) =>
    rows.map((cells, above) => {
      const score = cells.length > 1 || narrow ? headerScore(cells) : 0;
      return { delimiter, above, score, width: cells.length };
    }),
  );
  const best = maxBy(readings, ({ score, width }) => score * HEADER_WITHIN.chars + width);
  if (!best?.score) {
    return { delimiter: narrow ? '\t' : (best?.delimiter ?? ','), above: undefined };
  }
  return { delimiter: best.width > 1 ? best.delimiter : '\t', above: best.above };
}

/** Whether a file that starts like this has the header of a list of cards. */
export function looksLikeStockList(start: string): boolean {
  const text = withUnixLines(start).replace(/^(?:\ufeff|\xef\xbb\xbf)/, '');
  return !/^\s*[{[]/.test(text) && findLayout(text).above !== undefined;
}

function linesIn(text: string, from: number, to: number): number {
  let count = 0;
  for (let at = text.indexOf('\n', from); at >= 0 && at < to; at = text.indexOf('\n', at + 1)) {
    count += 1;
  }
  return count;
}

const unclosedQuote = (line: number) =>
  new Refusal(`A quotation mark on line ${line} is not closed. Fix that line, or remove it`);

/** Parses a CSV file as its text arrives, so that the screen can draw between the pieces. */
export class TableReader {
  private readonly table: ListTable = { rows: [] };
  private layout: ReturnType<typeof findLayout> | undefined;
  /** A row that the last piece left unfinished, and its line. */
  private pending = '';
  private line = 1;
  private rowsSeen = 0;

  /** Takes whole lines, and never half of a CR LF. */
  feed(piece: string, last: boolean): void {
    let text = this.pending + withUnixLines(piece);
    if (!this.layout) {
      text = text.replace(/^\ufeff/, '');
      this.layout = findLayout(text);
    }
    const { delimiter } = this.layout;
    text = withQuotesFirst(text, delimiter);
    let from = 0;
    Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      step: ({ data: cells, errors, meta }) => {
        if (!last && errors.some(error => error.code === 'MissingQuotes')) return;
        if (errors.length > 0) throw unclosedQuote(this.line);
        this.take(cells);
        this.line += linesIn(text, from, meta.cursor);
        from = meta.cursor;
      },
    });
    this.pending = text.slice(from);
    if (this.pending.length > MAX_ROW_CHARS) throw unclosedQuote(this.line);
  }

  finish(): ListTable {
    if (this.table.rows.length > 0) return this.table;
    throw new Refusal(
      this.table.header ? 'This list has no rows below its header' : 'This file is empty',
    );
  }

  private take(cells: string[]) {
    const { table } = this;
    const belowHeader = this.rowsSeen - (this.layout?.above ?? -1);
    this.rowsSeen += 1;
    if (belowHeader === 0) table.header = cells.map(tidyText);
    else if (belowHeader > 0 && cells.some(isFilled)) table.rows.push({ line: this.line, cells });
    if (table.rows.length > MAX_LIST_ROWS) {
      throw new Refusal('This list has over 100,000 rows. Split it, and import each part');
    }
  }
}
