import { useEffect } from 'react';
import { useOnReturn } from '../../../hooks/useOnReturn';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { checkPremium, watchPremium } from '../../../shared/redux/session/premiumThunks';

/** The stores do not announce an expiry, so they are asked at launch and on every return. */
export function usePremiumUpkeep(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    const stop = dispatch(watchPremium());
    dispatch(checkPremium());
    return stop;
  }, [dispatch]);
  useOnReturn(() => dispatch(checkPremium()));
}
