import { useEffect } from 'react';
import { useAppNavigation, type StackRoutes } from '../navigation/routes';
import { useAppStore } from '../shared/redux/hooks';
import { selectPremium } from '../shared/redux/session/settingsSlice';

/** Whoever opened the Paywall last. A route's params cannot hold a function. */
let waiting: ((subscribed: boolean) => void) | undefined;

function answer(subscribed: boolean) {
  waiting?.(subscribed);
  waiting = undefined;
}

/** Opens the Paywall. Resolves once it has closed, with whether the seller can now carry on. */
export function usePaywall() {
  const navigation = useAppNavigation();
  return (why: StackRoutes['Paywall']) =>
    new Promise<boolean>(resolve => {
      // A double tap asks twice, and must carry on once.
      answer(false);
      waiting = resolve;
      navigation.navigate('Paywall', why);
    });
}

/** The Paywall's side of `usePaywall`: it answers as it leaves, whichever way that is. */
export function usePaywallAnswer() {
  const store = useAppStore();
  useEffect(() => () => answer(selectPremium(store.getState())), [store]);
}
