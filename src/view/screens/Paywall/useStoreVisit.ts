import { useRef, useState } from 'react';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { buyPremium, restorePremium, type StoreOutcome } from '../../../shared/redux/premiumThunks';

const errands = { subscribe: buyPremium, restore: restorePremium };

/** Subscribes or restores, one at a time, and remembers how the last try ended. */
export function useStoreVisit() {
  const dispatch = useAppDispatch();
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

  return { visit, busy, outcome, forget: () => setOutcome(undefined) };
}
