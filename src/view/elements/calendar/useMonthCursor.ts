import { useState } from 'react';
import { deviceLocale } from '../../../shared/services/locale';
import { addDays, type DayKey } from '../../../shared/utils/dates/days';
import { clampDay, monthOf, weekOf, type Span } from '../../../shared/utils/dates/monthGrid';
import { firstWeekday } from '../../../shared/utils/dates/weekStart';

/** One week of days, a month of them, or a year's months to jump to. */
export type GridView = 'week' | 'month' | 'year';

/** Where a month grid stands. The week, month or year in sight is the one that holds `day`. */
export interface MonthCursor {
  day: DayKey;
  view: GridView;
  /** The days that can be reached. */
  within: Span;
  /** From 0 for Sunday. */
  weekStart: number;
  moveTo: (day: DayKey, view: GridView) => void;
}

export function useMonthCursor(start: DayKey, within: Span, first: GridView = 'month') {
  const [at, setAt] = useState({ day: start, view: first });
  const [weekStart] = useState(() => firstWeekday(deviceLocale()));
  const moveTo: MonthCursor['moveTo'] = (day, view) => setAt({ day, view });
  return { day: clampDay(at.day, within), view: at.view, within, weekStart, moveTo };
}

/** The days in sight. */
export function spanShown({ day, view, weekStart }: MonthCursor): Span {
  const [from = day] = weekOf(day, weekStart);
  return view === 'week' ? { from, to: addDays(from, 6) } : monthOf(day);
}
