/** The monthly subscription's id in both App Store Connect and the Play Console. */
export const PREMIUM_PRODUCT_ID = 'com.cardshoppoint.app.premium.monthly';

/** The id of that subscription's auto-renewing base plan in the Play Console. */
export const PLAY_BASE_PLAN_ID = 'monthly';
