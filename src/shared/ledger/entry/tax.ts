import { atRate } from '../../utils/money';
import type { MoneyText } from '../../utils/moneyText';
import { feeOn, taxOn } from '../costing/rates';
import { updated } from '../costing/updated';
import { flowOf, payerOf } from './amounts';
import type { Entry, EntryContext } from './state';

// Sales tax on the entry sheet. Where it is added, Total price is before it and the amount due is after.

export type TaxChoice = NonNullable<Entry['tax']>;

/** The tax that goes on top of a sale's price. */
export const addedCentsOf = (entry: Entry, money: MoneyText) =>
  entry.addedRate === null ? 0 : atRate(flowOf(entry, money) ?? 0, entry.addedRate);

/** The money that changes hands, tax included. */
export function dueOf(entry: Entry, money: MoneyText): number | undefined {
  const flow = flowOf(entry, money);
  return flow === undefined ? undefined : flow + addedCentsOf(entry, money);
}

/** The rate that a sale bears unless it is told to bear none. An edit keeps the one that was charged. */
export const rateFor = (entry: Entry, { rates, dayKey }: EntryContext) =>
  entry.addedRate ?? taxOn(rates, dayKey).rate;

export const taxChoiceOf = (entry: Entry): TaxChoice =>
  entry.tax ?? (entry.addedRate === null ? 'included' : 'added');

export function withTax(entry: Entry, context: EntryContext, tax: TaxChoice): Entry {
  return { ...entry, tax, addedRate: (tax === 'added' && rateFor(entry, context)) || null };
}

/** A new sale adds the tax that its day adds, until the seller says otherwise. */
export function withDaysTax(entry: Entry, { rates, dayKey }: EntryContext): Entry {
  if (entry.kind !== 'sale' || entry.tax !== null) return entry;
  const { rate, added } = taxOn(rates, dayKey);
  return updated(entry, { addedRate: (added && rate) || null });
}

/** Whether the money that the seller gets bears a fee, or would if that were not turned off. */
export function bearsFee(entry: Entry, { rates, dayKey, money }: EntryContext): boolean {
  const receives =
    entry.kind === 'sale' || (entry.kind === 'tradein' && payerOf(entry, money) === 'received');
  const parts = entry.parts.length > 0 ? entry.parts : [entry];
  return receives && parts.some(({ method }) => feeOn(rates, method, dayKey));
}
