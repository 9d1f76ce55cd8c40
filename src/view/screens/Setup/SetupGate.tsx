import { useEffect, type ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { prepareAhead } from '../../../shared/redux/launch/prepareAhead';
import { SetupScreen } from './SetupScreen';

/** Launch and history get this long to themselves. Typing a card's name does not wait for it. */
const PRELOAD_DELAY_MS = 2000;

/** Shows first-launch setup until it is finished or skipped, and readies suggestions and search. */
export function SetupGate({ children }: { children: ReactNode }) {
  const dispatch = useAppDispatch();
  const setupDone = useAppSelector(state => state.settings.setupDone);
  const historyIn = useAppSelector(state => state.records.loaded);
  useEffect(() => {
    if (!historyIn) return;
    const timer = setTimeout(() => dispatch(prepareAhead()), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [dispatch, historyIn]);
  return setupDone ? children : <SetupScreen />;
}
