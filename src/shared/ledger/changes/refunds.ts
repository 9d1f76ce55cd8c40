import sumBy from 'lodash-es/sumBy';
import { Refusal } from '../../utils/refusal';
import type { Ledger } from '../model/ledger';
import { linkedLinesOf } from '../model/lines';
import { findTransaction, refundsOf } from '../model/lookup';
import {
  isLive,
  type LinkedLine,
  type Method,
  type Order,
  type Refund,
  type StoredRecord,
  type TransactionRef,
} from '../model/records';
import { stamp, type Moment } from '../model/stamps';
import { afterStockChanges } from './stockChanges';
import { mergedLinks, type Link } from './transactions';

export interface RefundInput extends TransactionRef {
  order: TransactionRef;
  amountCents: number;
  method: Method;
  /** The linked cards that come back. */
  links: Link[];
  /** How many come back that were not linked. */
  otherCards: number;
}

/** What is left of a sale to refund. Below zero where two phones each refunded it. */
export function refundable(ledger: Ledger, order: Order, exceptId?: string) {
  const refunds = refundsOf(ledger, order.id).filter(refund => refund.id !== exceptId);
  const returned = refunds.flatMap(refund => refund.lines);
  const sold = linkedLinesOf(ledger, order);
  const unlinked = Math.max(0, order.cardCount - sumBy(sold, 'units'));
  return {
    cents: order.totalCents - sumBy(refunds, 'amountCents'),
    links: sold.map(({ itemId, name, units }) => ({
      itemId,
      name,
      units: units - sumBy(returned, line => (line.itemId === itemId ? line.units : 0)),
    })),
    otherCards:
      unlinked - sumBy(refunds, each => Math.max(0, each.cardCount - sumBy(each.lines, 'units'))),
  };
}

/** Whether a sale's refunds come to more money or cards than the sale did. */
export function isOverRefunded(ledger: Ledger, order: Order): boolean {
  const { cents, links, otherCards } = refundable(ledger, order);
  return cents < 0 || otherCards < 0 || links.some(link => link.units < 0);
}

export function saveRefund(ledger: Ledger, input: RefundInput, moment: Moment): StoredRecord[] {
  const { id, dayKey, amountCents, method, otherCards } = input;
  const order = findTransaction(ledger, input.order);
  if (order?.kind !== 'sale' || !isLive(order)) throw new Refusal('This sale has been deleted');
  const left = refundable(ledger, order, id);
  if (amountCents > Math.max(0, left.cents)) {
    throw new Refusal('That is more than is left of the sale');
  }
  const tooMany = new Refusal('More cards would come back than are left of the sale');
  if (otherCards > Math.max(0, left.otherCards)) throw tooMany;
  const lines = mergedLinks(input.links).map(({ itemId, units }): LinkedLine => {
    const sold = left.links.find(link => link.itemId === itemId);
    if (!sold || units > sold.units) throw tooMany;
    return { itemId, name: sold.name, units, costCents: 0 };
  });
  // An imported sale can take more units than it counts as cards.
  const cardCount = Math.min(order.cardCount, sumBy(lines, 'units') + otherCards);
  if (amountCents === 0 && cardCount === 0) throw new Refusal('Enter an amount, or return a card');

  const previous = ledger.days.get(dayKey)?.refunds.get(id);
  const refund: Refund = {
    ...previous,
    ...stamp(id, previous, afterStockChanges(ledger, { lines, dayKey }, moment)),
    ...{ kind: 'refund', dayKey, orderId: order.id, orderDayKey: order.dayKey },
    ...{ amountCents, method, cardCount, lines, costBasisCents: 0 },
  };
  return [['refunds', refund]];
}
