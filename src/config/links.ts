import { Platform } from 'react-native';
import { backendUrl } from './backend';
import { PREMIUM_PRODUCT_ID } from './product';

export const links = {
  privacy: () => backendUrl('/privacy.html'),
  terms: () => backendUrl('/terms.html'),
  /** The store's own page, or null in the browser, whose demo store has none. */
  manageSubscription: Platform.select<string | null>({
    ios: 'https://apps.apple.com/account/subscriptions',
    android: `https://play.google.com/store/account/subscriptions?sku=${PREMIUM_PRODUCT_ID}&package=com.cardshoppoint.app`,
    default: null,
  }),
};
