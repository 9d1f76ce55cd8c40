import { useState } from 'react';
import type { DayKey } from '../../../shared/utils/days';
import { clampDay, type Span } from '../../../shared/utils/monthGrid';

/** One week of days, a month of them, or a year's months to jump to. */
export type GridView = 'week' | 'month' | 'year';

/** Where a month grid stands. The week, month or year in sight is the one that holds `day`. */
export interface MonthCursor {
  day: DayKey;
  view: GridView;
  /** The days that can be reached. */
  within: Span;
  moveTo: (day: DayKey, view: GridView) => void;
}

export function useMonthCursor(start: DayKey, within: Span, first: GridView = 'month') {
  const [at, setAt] = useState({ day: start, view: first });
  const moveTo: MonthCursor['moveTo'] = (day, view) => setAt({ day, view });
  return { day: clampDay(at.day, within), view: at.view, within, moveTo };
}
