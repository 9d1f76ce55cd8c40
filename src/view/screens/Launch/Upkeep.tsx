import { useEffect } from 'react';
import { useOnReturn } from '../../../hooks/useOnReturn';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { finishLaunch, refreshToday } from '../../../shared/redux/launch/launch';
import { msUntilTomorrow } from '../../../shared/utils/dates/days';
import { usePhotoUpkeep } from '../../elements/photos/usePhotoUpkeep';
import { usePremiumUpkeep } from '../Paywall/usePremiumUpkeep';
import { useSyncUpkeep } from '../Sync/useSyncUpkeep';

/** The clock is also looked at this often, in case it or the time zone is changed. */
const CLOCK_CHECK_MS = 60_000;

/** What goes on behind the screens once Sell is up. */
export function Upkeep() {
  const dispatch = useAppDispatch();

  useEffect(() => {
    const timer = setTimeout(() => dispatch(finishLaunch()));
    return () => clearTimeout(timer);
  }, [dispatch]);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function watchClock() {
      dispatch(refreshToday());
      timer = setTimeout(watchClock, Math.min(msUntilTomorrow(Date.now()), CLOCK_CHECK_MS));
    }
    watchClock();
    return () => clearTimeout(timer);
  }, [dispatch]);

  useOnReturn(() => dispatch(refreshToday()));
  usePhotoUpkeep();
  usePremiumUpkeep();
  useSyncUpkeep();
  return null;
}
