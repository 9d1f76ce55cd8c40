import { useRef, useState } from 'react';
import { useAppNavigation } from '../navigation/routes';
import { failureMessage, LimitReached } from '../shared/redux/ledger/commit';

/** Runs a form's save once at a time. A failure leaves the form as it is, with a message. */
export function useSave() {
  const navigation = useAppNavigation();
  const running = useRef(false);
  const [saving, setSaving] = useState(false);
  const [failure, setFailure] = useState<string>();

  async function save(task: () => Promise<unknown>) {
    if (running.current || !navigation.isFocused()) return;
    running.current = true;
    // Most saves end before a spinner could be seen.
    const spinner = setTimeout(() => setSaving(true), 150);
    setFailure(undefined);
    try {
      await task();
    } catch (error) {
      if (error instanceof LimitReached) navigation.navigate('Paywall', { reason: error.what });
      else setFailure(failureMessage(error));
    } finally {
      clearTimeout(spinner);
      setSaving(false);
      running.current = false;
    }
  }

  return { save, saving, failure };
}
