import { since, typed, workedOut } from '../describe';
import {
  byKind,
  day,
  dayOfTime,
  flag,
  id,
  instant,
  integer,
  listOf,
  oneOf,
  optional,
  shape,
  text,
  withDefault,
} from '../fields';
import { conditions } from '../records';
import { amount, consignment, count, dated, debt, deletion, price, stamps } from './common';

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
  ...consignment,
  /** The terms that held before these, oldest first, each until a moment of a day. */
  earlierTerms: since(3, optional(listOf(shape({ dayKey: day, until: instant, ...consignment })))),
  /** Its sell price when it was consigned, for a trade or loss of an older format, which has none. */
  consignedAtCents: optional(price),
  dealId: optional(id),
  /** Shared by the items that were added in one go. */
  batchId: optional(id),
  /** The stamp of its sell price, and the device that last changed that. See `prices.ts`. */
  pricedAt: optional(instant),
  pricedBy: optional(text),
  /** The exact cost of all its units. */
  lotCents: workedOut(optional(amount), isFromDeal),
  /** Its sell price when stocked, times `quantity`. Absent where the seller fixed its cost. */
  lotWeight: optional(integer(0)),
  /** Whether it was given a value then. Older formats do not say. */
  hasValue: optional(flag),
  /** The app made its name up, as the seller gave none. */
  unnamed: optional(flag),
  /** The cost that the seller fixed, while `lotCents` differs from it. */
  fixedCents: since(
    2,
    workedOut(optional(amount)),
    (_, card: { deletedAt: string | null }) => card.deletedAt === null,
  ),
  costUnknown: workedOut(optional(flag), isFromDeal),
  /** The deal's card that this is a later batch of. */
  restockOf: optional(id),
  /** The card whose row its copies left when a cost was added. That change says what they are. */
  splitFrom: since(3, optional(id)),
  /** For a card from a list of purchases: the id that a list of stock would have given it. */
  listedAs: optional(id),
  /** Deleted by the undoing of a stock list's import, so a later import may bring it back. */
  undone: optional(flag),
  ...deletion,
  /** Only in an export, whose `quantity` and `buyCents` follow the stock changes. */
  firstQuantity: optional(count(0)),
  firstBuyCents: optional(amount),
  /** Only in an export: the price that `pricedAt` is the stamp of. */
  pricedCents: optional(price),
  /** Only in format 2: when a stock list last changed its price. */
  repricedAt: optional(instant),
});

/** A card's sell price, which changes without a new version of the card. */
export const sellPrice = shape({
  ...stamps,
  id: text,
  itemId: id,
  sellCents: typed('Sell price', price),
});

const ofCard = { ...dated, itemId: id };
const units = typed('Copies', count(0, MOST_UNITS));
const fromBox = typed('From the cash box', optional(flag));
/** The copies that were there to take, where that is fewer than `units`. */
const takenUnits = workedOut(optional(count(0)));

export const stockChange = byKind({
  bought: shape({
    kind: oneOf(['bought']),
    ...ofCard,
    units,
    /** For all of them. Without it, each costs the card's buy price. */
    paidCents: since(3, typed('Paid', optional(amount))),
    /** The card's own quantity and fixed cost include these copies, as format 1 had a restock. */
    included: since(3, optional(flag)),
    fromBox: since(3, fromBox),
  }),
  /** The copies that the row began with were paid for from the cash box. */
  paid: shape({ kind: oneOf(['paid']), ...ofCard, paidCents: typed('Paid', amount) }),
  /** One amount, such as grading, for `units` copies. */
  cost: shape({
    kind: oneOf(['cost']),
    ...ofCard,
    units,
    label: typed('What for', text),
    amountCents: typed('Amount', price),
    fromBox,
    /** The row that the copies move to. */
    toItemId: optional(id),
    takenUnits,
    /** What the copies that move cost in all, and the part of it that is added costs. */
    costCents: workedOut(optional(amount)),
    addedCents: workedOut(optional(amount)),
    costUnknown: workedOut(optional(flag)),
  }),
  lost: shape({
    kind: oneOf(['lost']),
    ...ofCard,
    units,
    /** The card's sell price then. */
    listedCents: optional(price),
    takenUnits,
    costCents: workedOut(optional(amount)),
    costUnknown: workedOut(optional(flag)),
    ...debt,
  }),
  /** `units` were on hand. */
  recount: shape({
    kind: oneOf(['recount']),
    ...ofCard,
    units,
    /** For a count that was edited in a shared list: when that list was shared. */
    sharedAt: optional(instant),
  }),
  price: shape({
    kind: oneOf(['price']),
    ...ofCard,
    buyCents: typed('Buy price', price),
    /** Units that left before it take the price too. */
    correctsPast: typed('For past sales too', optional(flag)),
  }),
});
