import type { Billing, DemoOutcome, PremiumStatus } from './types';

const PRICE = '$9.99';
const SUBSCRIBED_KEY = 'demo-store-subscribed';

const listeners = new Set<(status: PremiumStatus) => void>();
let outcome: DemoOutcome = 'succeeds';

const status = (): PremiumStatus => (localStorage.getItem(SUBSCRIBED_KEY) ? 'active' : 'inactive');

/** A store that takes no money. It remembers a purchase as a real one does, so Restore works. */
export const billing: Billing = {
  getPrice: async () => PRICE,

  async subscribe() {
    if (outcome === 'fails') throw new Error('The demo store is set to fail.');
    if (outcome === 'cancels') return 'cancelled';
    localStorage.setItem(SUBSCRIBED_KEY, 'true');
    return 'active';
  },

  restore: async () => (outcome === 'fails' ? 'unknown' : status()),
  isActive: async () => status(),

  onChange(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },

  demo: {
    get outcome() {
      return outcome;
    },
    setOutcome(next) {
      outcome = next;
    },
    endSubscription() {
      localStorage.removeItem(SUBSCRIBED_KEY);
      listeners.forEach(listener => listener('inactive'));
    },
  },
};
