import { useEffect, type ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { prepareSuggestions } from '../../../shared/redux/launch/prepareSuggestions';
import { SetupScreen } from './SetupScreen';

/** Launch and history get this long to themselves. Typing a card's name does not wait for it. */
const PRELOAD_DELAY_MS = 2000;

/** Shows first-launch setup until it is finished or skipped, and readies the catalog afterwards. */
export function SetupGate({ children }: { children: ReactNode }) {
  const dispatch = useAppDispatch();
  const setupDone = useAppSelector(state => state.settings.setupDone);
  const historyIn = useAppSelector(state => state.records.loaded);
  useEffect(() => {
    if (!historyIn) return;
    const timer = setTimeout(() => dispatch(prepareSuggestions()), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [dispatch, historyIn]);
  return setupDone ? children : <SetupScreen />;
}
