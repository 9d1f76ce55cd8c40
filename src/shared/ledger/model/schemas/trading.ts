import sumBy from 'lodash-es/sumBy';
import { bounds } from '../../../utils/bounds';
import { since, typed, workedOut } from '../describe';
import {
  byKind,
  day,
  flag,
  id,
  listOf,
  oneOf,
  optional,
  shape,
  text,
  withDefault,
  withRule,
  type Field,
} from '../fields';
import { conditions } from '../records';
import { amount, count, dated, debt, deletion, method, money, percent, price } from './common';

// Sales, deals and refunds.

/** Units of one item that a sale or trade took, or that a refund brought back. */
export const linkedLine = shape({
  /** Without one, its item's id stands in. */
  id: optional(text),
  itemId: id,
  units: typed('Copies', count(0)),
  name: typed('Name', text),
  /** The name that was typed before it was linked. */
  typedName: optional(text),
  /** The sticker of one copy. */
  valueCents: typed('Value', optional(price)),
  /** In a trade: its card's sell price then, where that is not its value. */
  listedCents: optional(price),
  /** For all the units. */
  costCents: workedOut(amount),
  costUnknown: workedOut(optional(flag)),
  /** For a card added by hand: the cost that the line was saved with, while `costCents` differs. */
  savedCents: since(2, workedOut(optional(amount))),
  /** The card came from this very trade, as edits on two phones can bring about. */
  circular: workedOut(optional(flag)),
  ...debt,
});

/** Cards of a sale, or given in a trade, that are not in inventory. */
export const unlistedLine = shape({
  id: text,
  units: typed('Copies', count(0, bounds.maxCards)),
  name: typed('Name', optional(text)),
  /** Of one copy. */
  valueCents: since(3, typed('Value', optional(price))),
  /** What all its copies cost, where the seller typed that. */
  typedCents: since(3, typed('Cost', optional(amount))),
});

/** Cards that came in a deal and are not in inventory yet. */
export const theirLine = shape({
  id: text,
  units: typed('Copies', count(0, bounds.maxCards)),
  name: typed('Name', optional(text)),
  setName: typed('Set', optional(text)),
  condition: typed('Condition', optional(oneOf(conditions))),
  /** Of one copy, or with `together` of them all. */
  valueCents: typed('Value', optional(price)),
  /** They are the rest of the deal's count, and were not priced one by one. */
  together: optional(flag),
  /** The part of the deal's cost that the seller fixed for all its copies. */
  fixedCents: typed('Fixed cost', optional(price)),
});

export const payment = shape({
  method: typed('Payment method', method),
  cents: typed('Amount', money(1, bounds.maxCents)),
});

const transaction = {
  ...dated,
  /** `method` is then that of the largest part. */
  payments: since(2, typed('Split', optional(listOf(payment)))),
  cardCount: typed('Card count', count(1, bounds.maxCards)),
  cardNames: typed('Card names', listOf(text)),
  lines: typed('Linked cards', optional(listOf(linkedLine))),
  /** Only where the count, the names and the Other cost do not say it all. See `lines.ts`. */
  unlisted: typed('Other cards', optional(listOf(unlistedLine))),
  /** The typed cost of the unlisted cards together. Zero is a known cost. */
  otherCostCents: typed('Other cost', optional(amount)),
  notes: typed('Notes', withDefault(text, '')),
  feeOff: since(3, typed('No payment fee', optional(flag))),
  feeCents: workedOut(optional(amount)),
  /** Entered on a later day than `dayKey`. */
  addedLater: optional(flag),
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

const estimated = {
  rate: typed('Cost as % of price', percent),
  /** The stickers, at the time, of linked lines that have no value of their own. */
  stickers: optional(listOf(shape({ lineId: text, valueCents: price }))),
};

/** The percentage of their price at which a sale's cards of unknown cost are counted. */
export const estimate = shape({ ...dated, orderId: id, ...estimated });

export const order = paidInParts(
  shape({
    kind: oneOf(['sale']),
    totalCents: typed('Total price', price),
    method: typed('Payment method', method),
    ...transaction,
    inventoryItemIds: listOf(id),
    /** The rate that was charged on top of its price. The total includes that tax. */
    addedRate: since(3, typed('Sales tax added', optional(percent))),
    taxFree: since(3, typed('No sales tax', optional(flag))),
    /** The tax in its total. Both are absent where it bears none. */
    taxRate: workedOut(optional(percent)),
    taxCents: workedOut(optional(amount)),
    /** What its estimate says. */
    estimate: workedOut(optional(shape(estimated))),
    /** Its copies of unknown cost that have come back. */
    unknownBack: workedOut(optional(count(0))),
    /** The cost of all its cards. */
    costBasisCents: workedOut(amount),
  }),
  sale => sale.totalCents,
);

const difference = money(-bounds.maxCents, bounds.maxCents);

const dealWith = (paidCents: Field<number>, tradeDiffCents: Field<number>) =>
  paidInParts(
    shape({
      kind: oneOf(['buyin', 'tradein']),
      paidCents,
      /** Positive when the seller received money. */
      tradeDiffCents,
      method: typed('Payment method', optional(method)),
      ...transaction,
      /** Its count and names include every card stocked from it. */
      cardCount: workedOut(transaction.cardCount),
      cardNames: workedOut(transaction.cardNames),
      /** The two as they were typed, while they differ. */
      typedCards: workedOut(
        optional(shape({ count: transaction.cardCount, names: transaction.cardNames })),
      ),
      /** Only where the count and the names do not say it all. */
      theirs: since(3, typed('Priced cards', optional(listOf(theirLine)))),
      ...deletion,
    }),
    deal => (deal.kind === 'buyin' ? deal.paidCents : deal.tradeDiffCents),
  );

export const deal = byKind({
  buyin: dealWith(typed('Amount paid', price), withDefault(difference, 0)),
  tradein: dealWith(withDefault(price, 0), typed('Trade difference', difference)),
});

export const refund = shape({
  kind: oneOf(['refund']),
  ...dated,
  orderId: id,
  orderDayKey: day,
  amountCents: typed('Amount', price),
  method: typed('Payment method', method),
  /** The cards that came back, linked or not. */
  cardCount: typed('Cards back', count(0, bounds.maxCards)),
  /** Which they were. Copies with no line are any that the sale had not linked. */
  returned: since(3, optional(listOf(shape({ lineId: optional(text), units: count(0) })))),
  /** Those of them that are linked, as its sale now has them. */
  lines: workedOut(listOf(linkedLine)),
  /** The cost that returns to profit. */
  costBasisCents: workedOut(amount),
  /** The part of that cost that is no longer owed to the owners of consigned cards. */
  owedCents: workedOut(optional(amount)),
  /** The tax in its amount. */
  taxCents: workedOut(optional(amount)),
  /** How many of its cards are of unknown cost. */
  unknownBack: workedOut(optional(count(0))),
  /** Its sale is deleted, so it counts for nothing. */
  voided: workedOut(optional(flag)),
});
