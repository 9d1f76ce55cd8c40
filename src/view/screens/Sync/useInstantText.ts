import { dayKeyAt } from '../../../shared/ledger/days';
import { useDates } from '../../elements/useLedger';

/** "Jan 6, 2027 at 2:14 PM". */
export function useInstantText(): (instant: string) => string {
  const dates = useDates();
  return instant => `${dates.short(dayKeyAt(Date.parse(instant)))} at ${dates.time(instant)}`;
}
