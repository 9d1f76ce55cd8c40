import { useEffect, useRef, useState } from 'react';
import { useAppNavigation } from '../navigation/routes';
import { failureMessage, LimitReached } from '../shared/redux/ledger/commit';
import { usePaywall } from './usePaywall';
import type { WatchedForm } from './watchedForm';

/**
 * Runs a form's save once at a time. A failure leaves the form as it is, with a message that stays
 * until `form` changes. At a free limit the Paywall opens, and subscribing finishes the save.
 */
export function useSave(form?: WatchedForm<unknown>) {
  const navigation = useAppNavigation();
  const offerPremium = usePaywall();
  const running = useRef(false);
  const [saving, setSaving] = useState(false);
  const [failure, setFailure] = useState<string>();
  const failed = failure !== undefined;

  useEffect(() => {
    if (!failed) return;
    return form?.subscribe({ formState: { values: true }, callback: () => setFailure(undefined) });
  }, [failed, form]);

  /** Resolves with the limit that stopped the task, if one did. */
  async function attempt(task: () => Promise<unknown>) {
    // Most saves end before a spinner could be seen.
    const spinner = setTimeout(() => setSaving(true), 150);
    setFailure(undefined);
    try {
      await task();
    } catch (error) {
      if (error instanceof LimitReached) return error;
      setFailure(failureMessage(error));
    } finally {
      clearTimeout(spinner);
      setSaving(false);
    }
  }

  async function save(task: () => Promise<unknown>) {
    if (running.current || !navigation.isFocused()) return;
    running.current = true;
    const limit = await attempt(task);
    if (limit && (await offerPremium({ reason: limit.what, wanted: limit.wanted }))) {
      await attempt(task);
    }
    running.current = false;
  }

  return { save, saving, failure, clearFailure: () => setFailure(undefined) };
}
