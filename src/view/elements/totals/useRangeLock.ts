import { useToday } from '../../../hooks/useLedger';
import { FREE_ANALYTICS_DAYS } from '../../../shared/ledger/changes/limits';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectPremium } from '../../../shared/redux/session/settingsSlice';
import { daysBetween } from '../../../shared/utils/dates/days';
import type { Span } from '../../../shared/utils/dates/monthGrid';

/** Whether a run of days begins before those that the plan adds up. */
export function useRangeLock(): (span: Span) => boolean {
  const today = useToday();
  const premium = useAppSelector(selectPremium);
  return ({ from }) => !premium && daysBetween(from, today) >= FREE_ANALYTICS_DAYS;
}
