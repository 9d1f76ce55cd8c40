import { Platform } from 'react-native';
import NativeBilling from '../../../../modules/billing/src/NativeBilling';
import { PLAY_BASE_PLAN_ID, PREMIUM_PRODUCT_ID } from '../../../config/product';
import { checkSubscription } from './checkSubscription';
import type { Billing, PremiumStatus } from './types';

/** A build without the module has no store, but its register still has to open. */
function deviceStore() {
  if (!NativeBilling) throw new Error('This build lacks the billing module.');
  return NativeBilling;
}

/**
 * The device's store says whether there is a purchase. Its cache can outlive one, so the backend,
 * which asks the store's servers, may overrule it, but only with a definite 'inactive'.
 */
async function currentStatus(): Promise<PremiumStatus> {
  try {
    const { reference, reliable } = await deviceStore().getEntitlement(PREMIUM_PRODUCT_ID);
    if (!reference) return reliable ? 'inactive' : 'unknown';
    const checked = await checkSubscription(Platform.OS === 'ios' ? 'apple' : 'google', reference);
    return checked === 'inactive' ? 'inactive' : 'active';
  } catch {
    return 'unknown';
  }
}

let purchases = 0;

/** An answer that was on its way while a purchase went through must not undo that purchase. */
async function isActive(): Promise<PremiumStatus> {
  const before = purchases;
  const status = await currentStatus();
  return purchases === before ? status : isActive();
}

export const billing: Billing = {
  getPrice: async () => deviceStore().getPrice(PREMIUM_PRODUCT_ID, PLAY_BASE_PLAN_ID),

  async subscribe() {
    const result = await deviceStore().subscribe(PREMIUM_PRODUCT_ID, PLAY_BASE_PLAN_ID);
    if (result === 'active') purchases += 1;
    return result;
  },

  async restore() {
    try {
      await deviceStore().syncPurchases();
    } catch {
      // Offline, or sign-in was dismissed: a purchase on the device counts, but its absence doesn't.
      return (await isActive()) === 'active' ? 'active' : 'unknown';
    }
    return isActive();
  },

  isActive,

  onChange(listener) {
    const subscription = NativeBilling?.onPurchasesChanged(async () => listener(await isActive()));
    NativeBilling?.startObserving();
    return () => subscription?.remove();
  },

  demo: null,
};
