import { useAppSelector } from '../../../shared/redux/hooks';
import {
  selectHistoryReady,
  selectToday,
  selectTodayReadable,
} from '../../../shared/redux/ledger/selectors';
import type { DayKey } from '../../../shared/utils/dates/days';

/** Whether a day's own records are in: today's from launch, any other's with all of history. */
export function useDayKnown(dayKey: DayKey): boolean {
  return useAppSelector(
    state =>
      selectHistoryReady(state) || (dayKey === selectToday(state) && selectTodayReadable(state)),
  );
}
