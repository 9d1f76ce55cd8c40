import sumBy from 'lodash-es/sumBy';
import { perObject } from '../../utils/memo';
import type { Day, Ledger } from '../model/ledger';
import { inTimeOrder, transactionsOf } from '../model/lookup';
import type { Refund, Transaction } from '../model/records';

/** What Sell and History have a row for. */
export type Listed = Transaction | Refund;

/** The refunds that count on a day, oldest first. */
export const refundsOn = perObject((day: Day) =>
  inTimeOrder(day.refunds.values()).filter(refund => !refund.voided),
);

/** A day's sales, deals and refunds, oldest first. */
export const listedOn = perObject((day: Day): Listed[] => {
  const [transactions, refunds] = [transactionsOf(day), refundsOn(day)];
  return refunds.length > 0 ? inTimeOrder<Listed>([...transactions, ...refunds]) : transactions;
});

/** What has been refunded of a sale, or undefined where it has no refunds. */
export function refundedCents(ledger: Ledger, orderId: string): number | undefined {
  const refunds = ledger.orderRefunds.get(orderId);
  return refunds?.length ? sumBy(refunds, 'amountCents') : undefined;
}
