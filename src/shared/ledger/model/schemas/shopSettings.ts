import { typed } from '../describe';
import { byKind, id, oneOf, shape } from '../fields';
import { percent, stamps } from './common';

/** A choice that holds for the whole shop, and so syncs. `changes/shopSettings.ts` has each one's key. */
export const shopSetting = byKind({
  /** The card is offered in every new sale. */
  pin: shape({ kind: oneOf(['pin']), ...stamps, itemId: id }),
  /** The seller's own offer, as a percentage of what cards are worth. */
  offerRate: shape({ kind: oneOf(['offerRate']), ...stamps, rate: typed('Rate', percent) }),
});
