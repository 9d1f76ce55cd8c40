import { useRef, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import {
  buyPremium,
  restorePremium,
  type StoreOutcome,
} from '../../../shared/redux/session/premiumThunks';
import { selectPremium } from '../../../shared/redux/session/settingsSlice';

const errands = { subscribe: buyPremium, restore: restorePremium };

/** Subscribes or restores, one at a time, and remembers how the last try ended. */
export function useStoreVisit() {
  const dispatch = useAppDispatch();
  const premium = useAppSelector(selectPremium);
  const running = useRef(false);
  const [busy, setBusy] = useState<keyof typeof errands>();
  const [outcome, setOutcome] = useState<StoreOutcome>();

  async function visit(errand: keyof typeof errands) {
    if (running.current) return;
    running.current = true;
    setBusy(errand);
    setOutcome(undefined);
    setOutcome(await dispatch(errands[errand]()));
    setBusy(undefined);
    running.current = false;
  }

  // What the store said stops being true once the plan changes.
  const stale = outcome !== 'unavailable' && (outcome === 'active') !== premium;
  return { visit, busy, outcome: stale ? undefined : outcome, forget: () => setOutcome(undefined) };
}
