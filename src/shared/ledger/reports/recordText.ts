import type { MoneyText } from '../../utils/moneyText';
import { counted } from '../../utils/text';
import { cashFlowOf } from '../costing/profit';
import { methodLabels, methodOf, type Payment, type Transaction } from '../model/records';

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
