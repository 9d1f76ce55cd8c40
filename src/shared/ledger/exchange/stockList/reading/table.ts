import Papa from 'papaparse';
import { Refusal } from '../../../../utils/refusal';
import { tidyText } from '../../../../utils/text';
import { readHeader } from './headers';
import { hasLooseQuotes, withSoundQuotes } from './quotes';
import { Sampler, type Sample } from './samples';
import { findLayout, refuseIfNoTable, type Layout } from './tableLayout';

const MAX_LIST_ROWS = 100_000;
/** Of a column with a usual header. Any other is followed further. */
const ROWS_SAMPLED = 500;
const MAX_ROW_CHARS = 1_000_000;
/** In well-formed CSV, a quotation mark that starts a cell's text is three. */
const DITTO_SIGNS = ['"""', '" ""', '“', '”', '〃'];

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
  samples: Sample[];
  delimiter: string;
  /** False when no cell can be a ditto mark. */
  mayHaveDittos: boolean;
}

const isFilled = (cell: string) => cell.trim() !== '';

const withUnixLines = (text: string) => text.replace(/\r\n?/g, '\n');

/** Whether a file that starts like this has the header of a list of cards. */
export function looksLikeStockList(start: string): boolean {
  const text = withUnixLines(start).replace(/^(?:\ufeff|\xef\xbb\xbf)/, '');
  return !/^\s*[{[]/.test(text) && findLayout(text).known;
}

function linesIn(text: string, from: number, to: number): number {
  let count = 0;
  for (let at = text.indexOf('\n', from); at >= 0 && at < to; at = text.indexOf('\n', at + 1)) {
    count += 1;
  }
  return count;
}

/** The rows that a text finishes, each with where it ends, up to one that is malformed. */
function parse(text: string, { delimiter }: Layout, last: boolean) {
  const rows: { cells: string[]; end: number }[] = [];
  let malformed = false;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step: ({ data: cells, errors, meta }, parser) => {
      if (errors.length === 0) return rows.push({ cells, end: meta.cursor });
      malformed = last || errors.some(error => error.code !== 'MissingQuotes');
      parser.abort();
    },
  });
  return { rows, malformed };
}

/** Parses a CSV file as its text arrives, so that the screen can draw between the pieces. */
export class TableReader {
  private header: string[] | undefined;
  private readonly rows: ListRow[] = [];
  private readonly sampler = new Sampler();
  private layout: Layout | undefined;
  /** A row that the last piece left unfinished, and its line. */
  private pending = '';
  private line = 1;
  private rowsSeen = 0;
  private mayHaveDittos = false;

  /** Takes whole lines, and never half of a CR LF. */
  feed(piece: string, last: boolean): void {
    let text = this.pending + withUnixLines(piece);
    if (!this.layout) {
      // Papa Parse drops a byte-order mark by itself, and its places in the text are then off.
      text = text.replace(/^\ufeff+/, '');
      this.layout = findLayout(text);
      refuseIfNoTable(text, this.layout);
    }
    const doubted = this.pending !== '' || hasLooseQuotes(text, this.layout);
    let parsed = doubted ? undefined : parse(text, this.layout, last);
    if (!parsed || parsed.malformed) {
      text = withSoundQuotes(text, this.layout, last);
      parsed = parse(text, this.layout, last);
    }
    this.mayHaveDittos ||= this.layout.dittos && DITTO_SIGNS.some(sign => text.includes(sign));
    let from = 0;
    parsed.rows.forEach(({ cells, end }) => {
      this.take(cells);
      this.line += linesIn(text, from, end);
      from = end;
    });
    this.pending = text.slice(from);
    if (parsed.malformed || this.pending.length > MAX_ROW_CHARS) {
      throw new Refusal(
        `A quotation mark on line ${this.line} is not closed. Fix that line, or remove it`,
      );
    }
  }

  finish(): ListTable {
    const { header, rows, layout, mayHaveDittos } = this;
    if (rows.length > 0 && layout) {
      return {
        header,
        rows,
        samples: this.sampler.finish(),
        delimiter: layout.delimiter,
        mayHaveDittos,
      };
    }
    throw new Refusal(header ? 'This list has no rows below its header' : 'This file is empty');
  }

  private take(cells: string[]) {
    const belowHeader = this.rowsSeen - (this.layout?.above ?? -1);
    this.rowsSeen += 1;
    if (belowHeader === 0) this.header = cells.map(tidyText);
    if (belowHeader <= 0 || !cells.some(isFilled)) return;
    this.sampler.add(cells);
    if (this.rows.length === ROWS_SAMPLED) {
      this.sampler.settle(at => readHeader(this.header?.[at] ?? '').usual);
    }
    if (this.rows.push({ line: this.line, cells }) > MAX_LIST_ROWS) {
      throw new Refusal('This list has over 100,000 rows. Split it, and import each part');
    }
  }
}
