import { useState } from 'react';
import type { DayKey } from '../../../shared/utils/days';
import { clampDay, type Span } from '../../../shared/utils/monthGrid';

/** Where a month grid stands. The month in sight is the one that holds `day`. */
export interface MonthCursor {
  day: DayKey;
  /** The days that can be reached. */
  within: Span;
  moveTo: (dayKey: DayKey) => void;
}

export function useMonthCursor(start: DayKey, within: Span): MonthCursor {
  const [day, moveTo] = useState(start);
  return { day: clampDay(day, within), within, moveTo };
}
