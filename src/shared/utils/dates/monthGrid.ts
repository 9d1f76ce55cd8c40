import chunk from 'lodash-es/chunk';
import times from 'lodash-es/times';
import { addDays, dayKeyOfUtc, utcOf, type DayKey } from './days';

/** A run of days, both ends included. */
export interface Span {
  from: DayKey;
  to: DayKey;
}

/** As far as the calendar goes. */
export const allDays: Span = { from: '1900-01-01', to: '2999-12-31' };

export function clampDay(dayKey: DayKey, { from, to }: Span): DayKey {
  return dayKey < from ? from : dayKey > to ? to : dayKey;
}

export const dayOfMonth = (dayKey: DayKey) => Number(dayKey.slice(8));

/** The first and last day of the month that a day is in, or of one so many months on. */
export function monthOf(dayKey: DayKey, monthsOn = 0): Span {
  const date = new Date(utcOf(dayKey));
  const from = dayKeyOfUtc(date.setUTCMonth(date.getUTCMonth() + monthsOn, 1));
  return { from, to: dayKeyOfUtc(date.setUTCMonth(date.getUTCMonth() + 1, 0)) };
}

/** The same date so many months on, or the last day of a month that is too short for it. */
export function addMonths(dayKey: DayKey, months: number): DayKey {
  const month = monthOf(dayKey, months);
  return clampDay(addDays(month.from, dayOfMonth(dayKey) - 1), month);
}

export function monthsOfYear(year: number): Span[] {
  return times(12, index => monthOf(`${year}-01-01`, index));
}

export function overlaps(a: Span, b: Span): boolean {
  return a.from <= b.to && b.from <= a.to;
}

const columnOf = (dayKey: DayKey, firstWeekday: number) =>
  (new Date(utcOf(dayKey)).getUTCDay() - firstWeekday + 7) % 7;

/** The seven days of the week that a day is in. */
export function weekOf(dayKey: DayKey, firstWeekday: number): DayKey[] {
  return times(7, column => addDays(dayKey, column - columnOf(dayKey, firstWeekday)));
}

/** A day's month as rows of seven, with null before its first day and after its last. */
export function weeksOf(dayKey: DayKey, firstWeekday: number): (DayKey | null)[][] {
  const { from, to } = monthOf(dayKey);
  const lead = columnOf(from, firstWeekday);
  const length = dayOfMonth(to);
  const cells = times(Math.ceil((lead + length) / 7) * 7, cell =>
    cell >= lead && cell < lead + length ? addDays(from, cell - lead) : null,
  );
  return chunk(cells, 7);
}

/** A span's part of one row of the grid. Spans that overlap there have a lane each. */
export interface Band<T extends Span> {
  span: T;
  /** Its first and last columns. */
  first: number;
  last: number;
  lane: number;
}

/** Lays spans over a row of days, which has null for another month's. */
export function bandsOver<T extends Span>(days: readonly (DayKey | null)[], spans: readonly T[]) {
  const bands: Band<T>[] = [];
  for (const span of spans) {
    const holds = (dayKey: DayKey | null) => !!dayKey && clampDay(dayKey, span) === dayKey;
    const [first, last] = [days.findIndex(holds), days.findLastIndex(holds)];
    if (first < 0) continue;
    const crossed = bands.filter(band => band.first <= last && first <= band.last);
    bands.push({ span, first, last, lane: Math.max(-1, ...crossed.map(band => band.lane)) + 1 });
  }
  return bands;
}
