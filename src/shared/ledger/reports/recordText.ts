import uniqBy from 'lodash-es/uniqBy';
import type { MoneyText } from '../../utils/moneyText';
import { counted } from '../../utils/text';
import { cashFlowOf } from '../costing/profit';
import { returnsOf } from '../costing/returns';
import type { Ledger } from '../model/ledger';
import { linesOf, unitsOf, type Line } from '../model/lines';
import { refundsOf, saleOf } from '../model/lookup';
import {
  methodLabels,
  methodOf,
  type Payment,
  type Refund,
  type Transaction,
} from '../model/records';

export const directionLabels = { received: 'They paid me', paid: 'I paid them', even: 'Even' };
export type Direction = keyof typeof directionLabels;

export function directionOf(flowCents: number): Direction {
  return flowCents > 0 ? 'received' : flowCents < 0 ? 'paid' : 'even';
}

/** Two names, then how many more; or the count where there are no names. */
export function titleOf({
  cardNames,
  cardCount,
}: Pick<Transaction, 'cardNames' | 'cardCount'>): string {
  if (cardNames.length === 0) return counted(cardCount, 'card');
  const more = cardNames.length > 2 ? ` +${cardNames.length - 2} more` : '';
  return cardNames.slice(0, 2).join(' · ') + more;
}

export const partsText = (parts: readonly Payment[], show: (cents: number) => string) =>
  parts.map(({ method, cents }) => `${methodLabels[method]} ${show(cents)}`).join(' + ');

/** "Venmo"; "Cash $115.00 + Venmo $115.00". */
function paymentText(record: Transaction, money: MoneyText): string {
  return record.payments ? partsText(record.payments, money.show) : methodLabels[methodOf(record)];
}

/** "$45.00, Venmo"; "They paid me $30.00, Cash"; "Even trade". */
export function summaryOf(record: Transaction, money: MoneyText): string {
  const flow = cashFlowOf(record);
  const paid = `${money.show(Math.abs(flow))}, ${paymentText(record, money)}`;
  if (record.kind !== 'tradein') return paid;
  return flow === 0 ? 'Even trade' : `${directionLabels[directionOf(flow)]} ${paid}`;
}

/** "Mew", "3 × Pack", "2 unlisted": one for each named line that has copies, and one for the others. */
export function linesText(lines: readonly Pick<Line, 'name' | 'units'>[]): string[] {
  const unnamed = unitsOf(lines.filter(line => !line.name));
  const named = lines.flatMap(({ name, units }) =>
    !name || units === 0 ? [] : units === 1 ? name : `${units} × ${name}`,
  );
  return unnamed > 0 ? [...named, `${unnamed} unlisted`] : named;
}

/** The lines that a refund brought back, with the copies of each. */
export function refundedLines(ledger: Ledger, refund: Refund): Line[] {
  const sale = saleOf(ledger, refund);
  const refunds = refundsOf(ledger, refund.orderId);
  const back =
    sale &&
    returnsOf(linesOf(ledger, sale), refunds).byRefund[
      refunds.findIndex(each => each.id === refund.id)
    ];
  return (back ?? []).map(({ line, units }) => ({ ...line, units }));
}

/** The lines that a refund brought back which have a name, each once. */
export const namedLinesBack = (ledger: Ledger, refund: Refund) =>
  uniqBy(refundedLines(ledger, refund), 'id').filter(line => line.name);

/** The names of the cards that came back. Money alone goes back on all of a sale's cards. */
export function refundedNames(ledger: Ledger, refund: Refund): string[] {
  if (refund.cardCount === 0) return saleOf(ledger, refund)?.cardNames ?? [];
  return namedLinesBack(ledger, refund).flatMap(line => line.name ?? []);
}
