import { since, typed, workedOut } from '../describe';
import {
  byKind,
  dayOfTime,
  flag,
  id,
  instant,
  integer,
  oneOf,
  optional,
  shape,
  text,
  withDefault,
} from '../fields';
import { conditions } from '../records';
import { amount, count, dated, price, stamps } from './common';

// Cards, and what happens to them besides a sale or a trade.

/** At the highest price, the cost of this many is still an exact integer. */
const MOST_UNITS = 9_999_999;

const isFromDeal = (card: { dealId?: string }) => card.dealId !== undefined;

export const item = shape({
  ...stamps,
  name: typed('Name', text),
  setName: typed('Set', withDefault(text, null)),
  /** The collector number. */
  number: typed('Number', optional(text)),
  /** Such as Foil or PSA 9. */
  variant: typed('Variant', optional(text)),
  condition: typed('Condition', oneOf(conditions)),
  /** As first typed. `stockOf` has what a copy costs now. */
  buyCents: typed('Buy price', workedOut(amount, isFromDeal)),
  sellCents: typed('Sell price', price),
  /** As first typed. `stockOf` has the units left. */
  quantity: typed('Quantity', count(0)),
  acquiredAt: typed('Acquired', dayOfTime),
  /** Stored as `sold` only for an imported item whose sale this ledger does not have. */
  status: workedOut(oneOf(['in_stock', 'sold'])),
  soldOrderId: workedOut(withDefault(id, null)),
  notes: typed('Notes', withDefault(text, '')),
  dealId: optional(id),
  /** Shared by the items that were added in one go. */
  batchId: optional(id),
  /** When a stock list last changed its price, which its stamp does not say. */
  repricedAt: optional(instant),
  /** The exact cost of all its units. */
  lotCents: workedOut(optional(amount), isFromDeal),
  /** Its sell price when stocked, times `quantity`. Absent where the seller fixed its cost. */
  lotWeight: optional(integer(0)),
  /** The cost that the seller fixed, while `lotCents` differs from it. */
  fixedCents: since(
    2,
    workedOut(optional(amount)),
    (_, card: { deletedAt: string | null }) => card.deletedAt === null,
  ),
  costUnknown: workedOut(optional(flag), isFromDeal),
  /** The deal's card that this is a later batch of. */
  restockOf: optional(id),
  /** Deleted by the undoing of a stock list's import, so a later import may bring it back. */
  undone: optional(flag),
  /** Only in an export, whose `quantity` and `buyCents` follow the stock changes. */
  firstQuantity: optional(count(0)),
  firstBuyCents: optional(amount),
});

const unitChange = shape({
  kind: oneOf(['bought', 'lost', 'recount']),
  ...dated,
  itemId: id,
  /** How many were bought or lost, or were on hand at a recount. */
  units: typed('Copies', count(0, MOST_UNITS)),
  /** Of a loss. */
  costCents: workedOut(optional(amount)),
  costUnknown: workedOut(optional(flag)),
});

export const stockChange = byKind({
  bought: unitChange,
  lost: unitChange,
  recount: unitChange,
  price: shape({
    kind: oneOf(['price']),
    ...dated,
    itemId: id,
    buyCents: typed('Buy price', price),
    /** Units that left before it take the price too. */
    correctsPast: typed('For past sales too', optional(flag)),
  }),
});
