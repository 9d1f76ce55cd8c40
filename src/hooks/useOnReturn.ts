import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Runs each time that the seller comes back to the app. */
export function useOnReturn(handler: () => void): void {
  const onReturn = useEffectEvent(handler);
  useEffect(() => {
    const watch = AppState.addEventListener('change', state => state === 'active' && onReturn());
    return () => watch.remove();
  }, []);
}
