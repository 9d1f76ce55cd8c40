import { isNothing, looksLikeAmount, readCount } from './cells/amounts';
import { readCondition } from './cells/conditions';
import { readTick } from './cells/marks';

const MOST_DISTINCT = 50;
const MOST_CHARS = 80;
export const MAX_COLUMNS = 200;
const SOLD_MARK = /^\W*(?:sold\b|(?:traded|shipped|gone|verkauft|vendue?|vendid[oa])\W*$)/i;
const FINISH = /^(?:foil|etched|(?:reverse )?holo(?:foil)?|1st ed(?:ition)?)$/i;
const ID_OR_DATE = /^\d{8}|^0\d|^\d+\.\d\d?\.\d+$/;

/** The first few different values of a column, and how often each came. */
export type Sample = ReadonlyMap<string, number>;

export const isDitto = (cell: string) => /^\s*["“”〃]\s*$/.test(cell);

/** Gathers a sample of every column. A column of few values is followed to the list's end. */
export class Sampler {
  private readonly columns: Map<string, { times: number }>[] = [];
  /** The places of the columns that have room for more. */
  private open: number[] = [];

  add(cells: readonly string[]): void {
    const { columns } = this;
    while (columns.length < cells.length && columns.length < MAX_COLUMNS) {
      this.open.push(columns.push(new Map()) - 1);
    }
    const { open } = this;
    for (let index = 0; index < open.length; index += 1) {
      const at = open[index] ?? 0;
      const cell = cells[at];
      const column = columns[at];
      if (!cell || !column) continue;
      const seen = column.get(cell);
      if (seen) seen.times += 1;
      else if (column.set(cell, { times: 1 }).size === MOST_DISTINCT) this.close(at);
    }
  }

  /** Stops following the columns that pass this test and have shown a value. */
  settle(isKnown: (at: number) => boolean): void {
    this.open = this.open.filter(at => !isKnown(at) || this.columns[at]?.size === 0);
  }

  private close(at: number) {
    this.open = this.open.filter(other => other !== at);
  }

  /** The samples, without the cells that say nothing. */
  finish(): Sample[] {
    return this.columns.map(column => {
      const sample = new Map<string, number>();
      column.forEach(({ times }, cell) => {
        const text = cell.trim().slice(0, MOST_CHARS);
        if (!isNothing(text) && !isDitto(text)) sample.set(text, (sample.get(text) ?? 0) + times);
      });
      return sample;
    });
  }
}

type CellTest = (cell: string) => boolean;

export function countOf(sample: Sample, passes: CellTest = () => true): number {
  let count = 0;
  sample.forEach((times, cell) => (count += passes(cell) ? times : 0));
  return count;
}

/** Whether at least half of the cells pass, as they do in an empty column. */
export const mostly = (sample: Sample, passes: CellTest) =>
  2 * countOf(sample, passes) >= countOf(sample);

export const some = (sample: Sample, passes: CellTest) => countOf(sample, passes) > 0;

export const every = (sample: Sample, passes: CellTest) => !some(sample, cell => !passes(cell));

export const isCountCell = (cell: string) => typeof readCount(cell) === 'number';
export const isTickCell = (cell: string) => readTick(cell) !== undefined;
export const hasLetters = (cell: string) => /\p{L}/u.test(cell);
export const isWholeUpTo = (most: number) => (cell: string) =>
  /^\d+$/.test(cell) && Number(cell) <= most;

/** "EX", "M" and "New" may as well be a kind of card, a size or a category. */
const PLAINLY_A_GRADE = /\b(?:nm|[lmh]p|dmg)\b|mint|play|damaged/i;

export const isGradeCell = (cell: string) => readCondition(cell).kind === 'grade';
export const isPlainlyGrade = (cell: string) => PLAINLY_A_GRADE.test(cell) && isGradeCell(cell);

function holdsGrades(sample: Sample): boolean {
  const shows = (cell: string) =>
    readCondition(cell).kind === 'slab' || (isGradeCell(cell) && !/^.$|sealed|new/i.test(cell));
  return (
    some(sample, isPlainlyGrade) ||
    (some(sample, shows) && mostly(sample, cell => readCondition(cell).kind !== 'unknown'))
  );
}

/** What a column's cells look like, where leaving them out could make stock or its cost wrong. */
export type Look = 'whole' | 'money' | 'grade' | 'finish' | 'sold' | 'ticks';

export function lookOf(sample: Sample, rowCount: number): Look | undefined {
  if (sample.size === 0) return undefined;
  if (some(sample, cell => SOLD_MARK.test(cell))) return 'sold';
  if (every(sample, isTickCell)) {
    const ticked = countOf(sample, cell => readTick(cell) === true);
    return ticked > 0 && ticked < rowCount ? 'ticks' : undefined;
  }
  const isFigure = (cell: string) =>
    isCountCell(cell) || (looksLikeAmount(cell) && !ID_OR_DATE.test(cell));
  if (mostly(sample, isFigure)) {
    return mostly(sample, cell => isCountCell(cell) && !/[.,]\d\d$/.test(cell)) ? 'whole' : 'money';
  }
  if (holdsGrades(sample)) return 'grade';
  return some(sample, cell => FINISH.test(cell)) ? 'finish' : undefined;
}
