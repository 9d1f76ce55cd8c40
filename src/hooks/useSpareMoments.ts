import { useEffect, useState } from 'react';
import { useAppSelector } from '../shared/redux/hooks';
import { leftAlone } from '../shared/services/pace';
import { useHistoryReady } from './useLedger';

const PAUSE_MS = 700;

/** Counts the seller's pauses, up to `wanted`, once history is in and while no sale or deal is open. */
export function useSpareMoments(wanted: number): number {
  const complete = useHistoryReady();
  const [count, setCount] = useState(0);
  const selling = useAppSelector(state => count < wanted && state.session.entry.request !== null);
  const waiting = complete && !selling && count < wanted;
  useEffect(() => {
    if (!waiting) return;
    let current = true;
    leftAlone(PAUSE_MS).then(() => current && setCount(count + 1));
    return () => {
      current = false;
    };
  }, [count, waiting]);
  return count;
}
