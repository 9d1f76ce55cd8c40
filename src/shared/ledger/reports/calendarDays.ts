import groupBy from 'lodash-es/groupBy';
import mapValues from 'lodash-es/mapValues';
import sortedIndex from 'lodash-es/sortedIndex';
import sortedLastIndex from 'lodash-es/sortedLastIndex';
import type { DayKey } from '../../utils/dates/days';
import { clampDay, monthOf, type Span } from '../../utils/dates/monthGrid';
import type { Steps } from '../../utils/steps';
import type { Day, Ledger } from '../model/ledger';
import { daysIn } from '../model/lookup';
import { countsOn, kindsOn, type DayKind } from './dayBook';
import { dayTally, type Tally } from './totals';

const SHADES = 3;

/** What the month grid shows of a day on which anything moved. */
export interface DayMark {
  kinds: DayKind[];
  /** "3 sales", "1 daily cost". */
  counts: string[];
  tally: Tally;
  /** From 0 without revenue to `SHADES` for the best days of the month. */
  shade: number;
}

/** Each day is shaded among those of its own month, in the span or not. */
export function marksIn(ledger: Ledger, span: Span): Map<DayKey, DayMark> {
  const days = daysIn(ledger, monthOf(span.from).from, monthOf(span.to).to);
  const monthKey = (day: Day) => day.dayKey.slice(0, 7);
  const bests = mapValues(groupBy(days, monthKey), month =>
    Math.max(1, ...month.map(day => dayTally(day).revenueCents)),
  );
  const marks = new Map<DayKey, DayMark>();
  for (const day of days.filter(({ dayKey }) => clampDay(dayKey, span) === dayKey)) {
    const best = bests[monthKey(day)] ?? 1;
    const tally = dayTally(day);
    const shade = Math.ceil((SHADES * Math.max(0, tally.revenueCents)) / best);
    const kinds = kindsOn(day);
    if (kinds.length > 0) marks.set(day.dayKey, { kinds, counts: countsOn(day), tally, shade });
  }
  return marks;
}

/** Works out what the marks of these days need, so that the tap which shows them does not have to. */
export function* prepareMarks(ledger: Ledger, { from, to }: Span): Steps<void> {
  const days = daysIn(ledger, from, to);
  for (const [done, day] of days.entries()) {
    yield done / days.length;
    dayTally(day);
    countsOn(day);
  }
}

/** The nearest earlier (-1) or later (1) day that has a mark. */
export function nearestRecordedDay(ledger: Ledger, from: DayKey, step: 1 | -1): DayKey | undefined {
  const { dayKeys, days } = ledger;
  let at = step > 0 ? sortedLastIndex(dayKeys, from) : sortedIndex(dayKeys, from) - 1;
  for (; at >= 0 && at < dayKeys.length; at += step) {
    const day = days.get(dayKeys[at] ?? '');
    if (day && kindsOn(day).length > 0) return day.dayKey;
  }
  return undefined;
}
