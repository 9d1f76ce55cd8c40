import sortBy from 'lodash-es/sortBy';
import { remainderOf } from '../../utils/change';
import type { MoneyText } from '../../utils/moneyText';
import { moneyProblem, typedCents } from '../../utils/typedText';
import { methodLabels, type Method, type Payment } from '../model/records';

/** One method of a split payment. One part has no typed amount, and takes the rest of the total. */
export interface Part {
  method: Method;
  amount: string | null;
}

/** The parts, with the last one that may taking the rest if none does. */
function withRest(parts: Part[], typed?: Method): Part[] {
  if (parts.some(part => part.amount === null)) return parts;
  const rest = parts.findLast(part => part.method !== typed);
  return parts.map(part => (part === rest ? { ...part, amount: null } : part));
}

export const newSplit = (method: Method): Part[] => [
  { method, amount: '' },
  { method: method === 'cash' ? 'venmo' : 'cash', amount: null },
];

/** A record keeps the part that took the rest last, so that it takes a corrected total too. */
export const restLast = (parts: readonly Part[]) => sortBy(parts, part => part.amount === null);

export const splitOf = (payments: readonly Payment[], money: MoneyText) =>
  withRest(payments.map(({ method, cents }) => ({ method, amount: money.typed(cents) })));

export const withAmount = (parts: Part[], method: Method, amount: string) =>
  withRest(
    parts.map(part => (part.method === method ? { method, amount } : part)),
    method,
  );

/** Adds a method, which takes the rest, or takes one away. */
export function toggled(parts: Part[], method: Method): Part[] {
  const others = parts.filter(part => part.method !== method);
  if (others.length < parts.length) return withRest(others);
  return [...parts.map(part => ({ ...part, amount: part.amount ?? '' })), { method, amount: null }];
}

/** Once one part is typed, a method that is left empty paid nothing. */
export const usedParts = (parts: Part[]) =>
  parts.some(part => part.amount) ? parts.filter(part => part.amount !== '') : parts;

/** What each method pays of a total. A part that is empty or wrong counts as nothing. */
export function paymentsIn(
  parts: readonly Part[],
  totalCents: number,
  money: MoneyText,
): Payment[] {
  const typed = parts.map(({ amount }) => typedCents(money, amount ?? '') ?? 0);
  return parts.map(({ method, amount }, at) => ({
    method,
    cents: amount === null ? Math.max(0, remainderOf(totalCents, typed)) : (typed[at] ?? 0),
  }));
}

export function splitProblem(parts: readonly Part[], totalCents: number, money: MoneyText) {
  for (const { method, amount } of parts) {
    const problem = amount === null ? undefined : moneyProblem(money, amount);
    if (problem) return `The ${methodLabels[method]} part of the split: ${problem}`;
  }
  const cents = paymentsIn(parts, totalCents, money).map(payment => payment.cents);
  const left = remainderOf(totalCents, cents);
  return parts.length > 0 && left < 0
    ? `The split is ${money.show(-left)} over the total`
    : undefined;
}
