import sum from 'lodash-es/sum';
import sumBy from 'lodash-es/sumBy';
import { share } from '../../utils/money';
import { Refusal } from '../../utils/refusal';
import type { CostedLine } from '../costing/lineCosts';
import { costedAtStickers, linkedBack, returnsOf } from '../costing/returns';
import type { Ledger } from '../model/ledger';
import { unitsOf } from '../model/lines';
import { findTransaction, refundsOf } from '../model/lookup';
import {
  isLive,
  type Method,
  type Order,
  type Refund,
  type StoredRecord,
  type TransactionRef,
} from '../model/records';
import { stamp, type Moment } from '../model/stamps';
import { afterStockChanges } from './stock/stockChanges';

export interface RefundInput extends TransactionRef {
  order: TransactionRef;
  amountCents: number;
  method: Method;
  /** The copies of each line that come back. */
  returned: { lineId: string; units: number }[];
}

/** A line of a sale, with the copies that can still come back. */
export interface Returnable extends CostedLine {
  left: number;
}

/** What is left of a sale to refund. The money is below zero where two phones each refunded it. */
export function refundable(ledger: Ledger, order: Order, exceptId?: string) {
  const refunds = refundsOf(ledger, order.id).filter(refund => refund.id !== exceptId);
  const lines = costedAtStickers(ledger, order);
  const { byLine, unmatched } = returnsOf(lines, refunds);
  return {
    cents: order.totalCents - sumBy(refunds, 'amountCents'),
    lines: lines
      .map((line): Returnable => ({ ...line, left: line.units - (byLine.get(line.id) ?? 0) }))
      .filter(line => line.left > 0),
    /** Copies that have been refunded and were not sold. */
    unmatched,
  };
}

export type Refundable = ReturnType<typeof refundable>;

/**
 * What these copies, a count for each line, went for. Money that has gone back beyond the share of
 * its cards lowers the others' in proportion. With no card left, it is the money that is left.
 */
export function shareOfReturn({ cents, lines }: Refundable, copies: readonly number[]): number {
  const sharesOf = (counts: readonly number[]) =>
    sum(
      lines.map(({ shareCents, units, left }, at) => {
        const upTo = (back: number) => share(shareCents, back, units);
        return upTo(units - left + (counts[at] ?? 0)) - upTo(units - left);
      }),
    );
  const [left, all] = [Math.max(0, cents), sharesOf(lines.map(line => line.left))];
  if (lines.length === 0) return left;
  return Math.min(left, left < all ? share(left, sharesOf(copies), all) : sharesOf(copies));
}

/** Whether a sale's refunds come to more money or cards than the sale did. */
export function isOverRefunded(ledger: Ledger, order: Order): boolean {
  const { cents, unmatched } = refundable(ledger, order);
  return cents < 0 || unmatched > 0;
}

export function saveRefund(ledger: Ledger, input: RefundInput, moment: Moment): StoredRecord[] {
  const { id, dayKey, amountCents, method } = input;
  const order = findTransaction(ledger, input.order);
  if (order?.kind !== 'sale' || !isLive(order)) throw new Refusal('This sale has been deleted');
  const left = refundable(ledger, order, id);
  if (amountCents > Math.max(0, left.cents)) {
    throw new Refusal('That is more than is left of the sale');
  }
  const returned = input.returned.filter(each => each.units > 0);
  const back = returned.map(({ lineId, units }) => {
    const line = left.lines.find(each => each.id === lineId);
    if (!line || units > line.left) {
      throw new Refusal('More cards would come back than are left of the sale');
    }
    return { line, units };
  });
  // An imported sale can take more units than it counts as cards.
  const cardCount = Math.min(order.cardCount, unitsOf(returned));
  if (amountCents === 0 && cardCount === 0) throw new Refusal('Enter an amount, or return a card');
  const previous = ledger.days.get(dayKey)?.refunds.get(id);
  const lines = linkedBack(previous?.lines ?? [], back);
  const refund: Refund = {
    ...previous,
    ...stamp(id, previous, afterStockChanges(ledger, { lines, dayKey }, moment)),
    kind: 'refund',
    dayKey,
    orderId: order.id,
    orderDayKey: order.dayKey,
    amountCents,
    method,
    cardCount,
    returned,
    lines,
    costBasisCents: 0,
  };
  return [['refunds', refund]];
}
