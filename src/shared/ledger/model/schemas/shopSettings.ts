import { typed } from '../describe';
import { byKind, day, flag, id, oneOf, shape } from '../fields';
import { method, percent, price, stamps } from './common';

/** A choice that holds for the whole shop, and so syncs. `changes/shopSettings.ts` has each one's key. */
export const shopSetting = byKind({
  /** The card is offered in every new sale. */
  pin: shape({ kind: oneOf(['pin']), ...stamps, itemId: id }),
  /** The seller's own offer, as a percentage of what cards are worth. */
  offerRate: shape({ kind: oneOf(['offerRate']), ...stamps, rate: typed('Rate', percent) }),
  /** Each rate holds from its day until the next one of its kind. */
  tax: shape({
    kind: oneOf(['tax']),
    ...stamps,
    from: typed('From', day),
    rate: typed('Sales tax', percent),
    added: typed('Added at the register', flag),
  }),
  fee: shape({
    kind: oneOf(['fee']),
    ...stamps,
    method,
    from: typed('From', day),
    rate: typed('Percentage', percent),
    fixedCents: typed('Fixed fee', price),
  }),
});
