import maxBy from 'lodash-es/maxBy';
import Papa from 'papaparse';
import { Refusal } from '../../../../utils/refusal';
import { looksLikeAmount } from './cells/amounts';
import { headerScore, sourceOf } from './headers';
import { withSoundQuotes, type Quoting } from './quotes';
import { hasLetters, MAX_COLUMNS } from './samples';

const DELIMITERS = [',', ';', '\t', '|'];
/** How far down titles and export details may push the header. */
const HEADER_WITHIN = { rows: 30, chars: 16_000 };

const DECK_LINE = /^(?:SB: ?)?\d{1,3} ?[x×]? +[^\s\d,;|]|^[^\t;|]+ [x×] ?\d{1,3}$/i;
/** A sentence, or a card with its price and no mark between them. */
const RUNNING_TEXT = /^(?:\S+ +){9}|\S \S+ \S+ \S+[.:]$|\S +(?:[$€£] ?\d|\d+[.,]\d\d$)/;

export interface Layout extends Quoting {
  /** How many rows are above the header; undefined when there is none. */
  above?: number;
  /** The header was known by its words. */
  known: boolean;
  /** The rows have more than one cell. */
  wide: boolean;
}

/** A header in unknown words: the first row of the usual width, if it has text above figures. */
function headerByShape(rows: string[][]): number | undefined {
  const width = Math.max(...rows.map(cells => cells.filter(Boolean).length));
  const above = rows.findIndex(cells => cells.filter(Boolean).length === width);
  const [titles = [], ...below] = rows.slice(above).filter(cells => cells.length > 1);
  const headsFigures = (title: string, at: number) =>
    hasLetters(title) &&
    2 * below.filter(cells => looksLikeAmount(cells[at] ?? '')).length > below.length;
  return titles.some(headsFigures) && !titles.some(looksLikeAmount) ? above : undefined;
}

/** The delimiter and row that give the best header. Title rows defeat Papa Parse's own guess. */
export function findLayout(text: string): Layout {
  const start = text.slice(0, HEADER_WITHIN.chars);
  const tables = DELIMITERS.map(delimiter => {
    const config = { delimiter, newline: '\n', preview: HEADER_WITHIN.rows } as const;
    const sound = withSoundQuotes(start, { delimiter, dittos: false }, true);
    const rows = Papa.parse<string[]>(sound, config).data;
    const filled = rows.filter(cells => cells.some(Boolean));
    const split = filled.filter(cells => cells.length > 1);
    return { delimiter, rows, split: split.length, isWide: split.length > filled.length / 3 };
  });
  // One cell alone is a title above a table, but the header of a list of names, commas and all.
  const narrow = !tables.some(table => table.isWide);
  const readings = tables.flatMap(({ delimiter, rows }) =>
    rows.map((cells, above) => {
      const score = cells.length > 1 || narrow ? headerScore(cells) : 0;
      return { delimiter, above, score, cells };
    }),
  );
  const best = maxBy(readings, ({ score, cells }) => score * HEADER_WITHIN.chars + cells.length);
  if (best?.score) {
    const wide = best.cells.length > 1;
    const dittos = !sourceOf(best.cells.slice(0, MAX_COLUMNS))?.verbatim;
    return {
      delimiter: wide ? best.delimiter : '\t',
      above: best.above,
      known: true,
      wide,
      dittos,
    };
  }
  // Where a decimal comma splits as many rows as the delimiter does, the later of the two is taken.
  const table = narrow ? undefined : maxBy([...tables].reverse(), 'split');
  const above = table && headerByShape(table.rows);
  return { delimiter: table?.delimiter ?? '\t', above, known: false, wide: !narrow, dittos: true };
}

/** Refuses a deck list, a letter, and whatever else has lines that are not rows of cells. */
export function refuseIfNoTable(text: string, { wide, known, above, delimiter }: Layout): void {
  if (wide && (known || above !== undefined)) return;
  const lines = text
    .slice(0, HEADER_WITHIN.chars)
    .split('\n')
    .slice((above ?? -1) + 1)
    .map(line => line.trim().slice(0, 200).replace(/^"|"$/g, ''))
    .filter(Boolean);
  // A comma with a space after it is as likely to be part of a sentence or of a name.
  const unsplit = lines.filter(line => !wide || !line.replace(/, |,$/g, '').includes(delimiter));
  const kinds = [
    ['a deck list', DECK_LINE],
    ['running text', RUNNING_TEXT],
  ] as const;
  for (const [kind, pattern] of known ? kinds.slice(0, 1) : kinds) {
    const such = unsplit.filter(line => pattern.test(line));
    if (2 * such.length < Math.max(lines.length, 1)) continue;
    throw new Refusal(
      `This file is ${kind}, not a table: it has lines such as “${such[0]?.slice(0, 40)}”. ` +
        'Put it in a spreadsheet with columns for Name and Quantity, and save that as CSV',
    );
  }
}
