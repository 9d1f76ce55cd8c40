import { useDates } from '../../../hooks/useLedger';
import { dayKeyAt } from '../../../shared/utils/dates/days';

/** "Jan 6, 2027 at 2:14 PM". */
export function useInstantText(): (instant: string) => string {
  const dates = useDates();
  return instant => `${dates.short(dayKeyAt(Date.parse(instant)))} at ${dates.time(instant)}`;
}
