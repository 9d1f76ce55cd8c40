import sumBy from 'lodash-es/sumBy';
import { bounds } from '../../utils/bounds';
import {
  byKind,
  day,
  dayOfTime,
  optional,
  flag,
  id,
  instant,
  listOf,
  oneOf,
  withDefault,
  shape,
  text,
  textThat,
  integer,
  withRule,
  type Field,
} from './fields';
import { conditions, methods } from './records';

// The shape of each record. A field marked "worked out" is a cache of the costing.

/** At the highest price, the cost of this many is still an exact integer. */
const MOST_UNITS = 9_999_999;

const price = integer(0, bounds.maxCents);
const difference = integer(-bounds.maxCents, bounds.maxCents);
/** Made from typed numbers, so it may pass what a form takes. */
const amount = integer(0);
const method = oneOf(methods);

const stamps = {
  id,
  createdAt: instant,
  updatedAt: instant,
  deletedAt: withDefault(instant, null),
  deviceId: text,
};
export const stamped = shape(stamps);

const dated = { ...stamps, dayKey: day };

/** Units of one item that a sale or trade took, or that a refund brought back. */
export const line = shape({
  itemId: id,
  name: text,
  units: amount,
  /** Worked out, for all the units. */
  costCents: amount,
  /** Worked out. */
  costUnknown: optional(flag),
  /** For a card added by hand: the cost that the line was saved with, while `costCents` differs. */
  savedCents: optional(amount),
  /** Worked out: the card came from this very trade, as edits on two phones can bring about. */
  circular: optional(flag),
});

export const payment = shape({ method, cents: integer(1, bounds.maxCents) });

const transaction = {
  ...dated,
  cardCount: integer(1, bounds.maxCards),
  cardNames: listOf(text),
  notes: withDefault(text, ''),
  lines: optional(listOf(line)),
  /** The cost of cards that were not in inventory. Zero is a known cost. */
  otherCostCents: optional(amount),
  /** Entered on a later day than `dayKey`. */
  addedLater: optional(flag),
  /** The parts of a split payment. `method` is then that of the largest. */
  payments: optional(listOf(payment)),
};

const paidInParts = <T extends { payments?: { cents: number }[] }>(
  record: Field<T>,
  totalOf: (value: T) => number,
) =>
  withRule(
    record,
    'payments',
    value => !value.payments || sumBy(value.payments, 'cents') === Math.abs(totalOf(value)),
    'parts that add up to the amount',
  );

export const order = paidInParts(
  shape({
    kind: oneOf(['sale']),
    ...transaction,
    totalCents: price,
    method,
    inventoryItemIds: listOf(id),
    /** Worked out: the cost of the lines, plus `otherCostCents`. */
    costBasisCents: amount,
  }),
  sale => sale.totalCents,
);

const dealWith = (paidCents: Field<number>, tradeDiffCents: Field<number>) =>
  paidInParts(
    shape({
      kind: oneOf(['buyin', 'tradein']),
      ...transaction,
      method: optional(method),
      paidCents,
      /** Positive when the seller received money. */
      tradeDiffCents,
    }),
    deal => (deal.kind === 'buyin' ? deal.paidCents : deal.tradeDiffCents),
  );

export const deal = byKind({
  buyin: dealWith(price, withDefault(difference, 0)),
  tradein: dealWith(withDefault(price, 0), difference),
});

export const item = shape({
  ...stamps,
  name: text,
  setName: withDefault(text, null),
  /** The collector number. */
  number: optional(text),
  /** Such as Foil or PSA 9. */
  variant: optional(text),
  condition: oneOf(conditions),
  /** As first typed, or worked out for a card from a deal. `stockOf` has what a copy costs now. */
  buyCents: amount,
  sellCents: price,
  /** As first typed. `stockOf` has the units left. */
  quantity: amount,
  acquiredAt: dayOfTime,
  /** Stored as `sold` only for an imported item whose sale this ledger does not have. */
  status: oneOf(['in_stock', 'sold']),
  soldOrderId: withDefault(id, null),
  notes: withDefault(text, ''),
  dealId: optional(id),
  /** Shared by the items that were added in one go. */
  batchId: optional(id),
  /** When a stock list last changed its price, which its stamp does not say. */
  repricedAt: optional(instant),
  /** The exact cost of all its units. Worked out for a card from a deal. */
  lotCents: optional(amount),
  /** Its sell price when stocked, times `quantity`. Absent where the seller fixed its cost. */
  lotWeight: optional(amount),
  /** The cost that the seller fixed, while `lotCents` differs from it. */
  fixedCents: optional(amount),
  /** Worked out for a card from a deal. */
  costUnknown: optional(flag),
  /** The deal's card that this is a later batch of. */
  restockOf: optional(id),
  /** Deleted by the undoing of a stock list's import, so a later import may bring it back. */
  undone: optional(flag),
  /** Only in an export, whose `quantity` and `buyCents` follow the stock changes. */
  firstQuantity: optional(amount),
  firstBuyCents: optional(amount),
});

const unitChange = shape({
  kind: oneOf(['bought', 'lost', 'recount']),
  ...dated,
  itemId: id,
  /** How many were bought or lost, or were on hand at a recount. */
  units: integer(0, MOST_UNITS),
  /** Worked out, for a loss. */
  costCents: optional(amount),
  costUnknown: optional(flag),
});

export const stockChange = byKind({
  bought: unitChange,
  lost: unitChange,
  recount: unitChange,
  price: shape({
    kind: oneOf(['price']),
    ...dated,
    itemId: id,
    buyCents: price,
    /** Units that left before it take the price too. */
    correctsPast: optional(flag),
  }),
});

export const refund = shape({
  kind: oneOf(['refund']),
  ...dated,
  orderId: id,
  orderDayKey: day,
  amountCents: price,
  method,
  /** The cards that came back, linked or not. */
  cardCount: integer(0, bounds.maxCards),
  lines: listOf(line),
  /** Worked out: the cost that returns to profit. */
  costBasisCents: amount,
  /** Worked out: its sale's cost is wholly or partly unknown. */
  costUnknown: optional(flag),
  /** Worked out: its sale is deleted, so it counts for nothing. */
  voided: optional(flag),
});

export const photo = shape({
  ...stamps,
  ownerType: oneOf(['order', 'deal', 'inventory']),
  ownerId: id,
  fileName: textThat(
    // eslint-disable-next-line no-control-regex
    name => /^[^/\\\x00-\x1f]{1,255}$/.test(name) && !/^\.+$/.test(name),
    'a file name with no folder',
  ),
  width: amount,
  height: amount,
  dayKey: day,
});

export const dailyCost = shape({
  ...dated,
  label: text,
  amountCents: price,
  /** Paid from the cash box. */
  fromBox: optional(flag),
});

export const cashCount = shape({
  ...dated,
  floatCents: withDefault(price, null),
  countedCents: withDefault(price, null),
});

export const show = withRule(
  shape({ ...stamps, name: text, from: day, to: day }),
  'to',
  ({ from, to }) => from <= to,
  'no earlier than “from”',
);
