import sumBy from 'lodash-es/sumBy';
import { bounds } from '../../utils/bounds';
import {
  byKind,
  day,
  dayOfTime,
  extra,
  flag,
  id,
  instant,
  listOf,
  oneOf,
  or,
  shape,
  text,
  textThat,
  whole,
  withRule,
  type Field,
} from './fields';
import { conditions, methods } from './records';

// The shape of each record. A field marked "worked out" is a cache of the costing.

/** At the highest price, the cost of this many is still an exact integer. */
const MOST_UNITS = 9_999_999;

const price = whole(0, bounds.maxCents);
const difference = whole(-bounds.maxCents, bounds.maxCents);
/** Made from typed numbers, so it may pass what a form takes. */
const amount = whole(0);
const method = oneOf(methods);

const stamps = {
  id,
  createdAt: instant,
  updatedAt: instant,
  deletedAt: or(instant, null),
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
  costUnknown: extra(flag),
  /** For a card added by hand: the cost that the line was saved with, while `costCents` differs. */
  savedCents: extra(amount),
  /** Worked out: the card came from this very trade, as edits on two phones can bring about. */
  circular: extra(flag),
});

export const payment = shape({ method, cents: whole(1, bounds.maxCents) });

const transaction = {
  ...dated,
  cardCount: whole(1, bounds.maxCards),
  cardNames: listOf(text),
  notes: or(text, ''),
  lines: extra(listOf(line)),
  /** The cost of cards that were not in inventory. Zero is a known cost. */
  otherCostCents: extra(amount),
  /** Entered on a later day than `dayKey`. */
  addedLater: extra(flag),
  /** The parts of a split payment. `method` is then that of the largest. */
  payments: extra(listOf(payment)),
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
      method: extra(method),
      paidCents,
      /** Positive when the seller received money. */
      tradeDiffCents,
    }),
    deal => (deal.kind === 'buyin' ? deal.paidCents : deal.tradeDiffCents),
  );

export const deal = byKind({
  buyin: dealWith(price, or(difference, 0)),
  tradein: dealWith(or(price, 0), difference),
});

export const item = shape({
  ...stamps,
  name: text,
  setName: or(text, null),
  /** The collector number. */
  number: extra(text),
  /** Such as Foil or PSA 9. */
  variant: extra(text),
  condition: oneOf(conditions),
  /** As first typed, or worked out for a card from a deal. `stockOf` has what a copy costs now. */
  buyCents: amount,
  sellCents: price,
  /** As first typed. `stockOf` has the units left. */
  quantity: amount,
  acquiredAt: dayOfTime,
  /** Stored as `sold` only for an imported item whose sale this ledger does not have. */
  status: oneOf(['in_stock', 'sold']),
  soldOrderId: or(id, null),
  notes: or(text, ''),
  dealId: extra(id),
  /** Shared by the items that were added in one go. */
  batchId: extra(id),
  /** When a stock list last changed its price, which its stamp does not say. */
  repricedAt: extra(instant),
  /** The exact cost of all its units. Worked out for a card from a deal. */
  lotCents: extra(amount),
  /** Its sell price when stocked, times `quantity`. Absent where the seller fixed its cost. */
  lotWeight: extra(amount),
  /** The cost that the seller fixed, while `lotCents` differs from it. */
  fixedCents: extra(amount),
  /** Worked out for a card from a deal. */
  costUnknown: extra(flag),
  /** The deal's card that this is a later batch of. */
  restockOf: extra(id),
  /** Deleted by the undoing of a stock list's import, so a later import may bring it back. */
  undone: extra(flag),
  /** Only in an export, whose `quantity` and `buyCents` follow the stock changes. */
  firstQuantity: extra(amount),
  firstBuyCents: extra(amount),
});

const unitChange = shape({
  kind: oneOf(['bought', 'lost', 'recount']),
  ...dated,
  itemId: id,
  /** How many were bought or lost, or were on hand at a recount. */
  units: whole(0, MOST_UNITS),
  /** Worked out, for a loss. */
  costCents: extra(amount),
  costUnknown: extra(flag),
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
    correctsPast: extra(flag),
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
  cardCount: whole(0, bounds.maxCards),
  lines: listOf(line),
  /** Worked out: the cost that returns to profit. */
  costBasisCents: amount,
  /** Worked out: its sale's cost is wholly or partly unknown. */
  costUnknown: extra(flag),
  /** Worked out: its sale is deleted, so it counts for nothing. */
  voided: extra(flag),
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
  fromBox: extra(flag),
});

export const cashCount = shape({
  ...dated,
  floatCents: or(price, null),
  countedCents: or(price, null),
});

export const show = withRule(
  shape({ ...stamps, name: text, from: day, to: day }),
  'to',
  ({ from, to }) => from <= to,
  'no earlier than “from”',
);
