import union from 'lodash-es/union';
import type { DayKey } from '../../utils/dates/days';
import type { MoneyText } from '../../utils/moneyText';
import {
  optionalMoneyProblem,
  optionalPercentProblem,
  percentAsTyped,
  typedCents,
  typedPercent,
} from '../../utils/typedText';
import { feeOn, shopTaxOn, type RateBook } from '../costing/rates';
import type { Ledger } from '../model/ledger';
import { methods, type Method, type StoredRecord } from '../model/records';
import type { Moment } from '../model/stamps';
import { saveSetting, type SettingInput } from './shopSettings';

// The Tax and fees form. It shows what holds from one day, and stores only what the seller changes.

/** The likeliest first. Cash bears no fee. */
export const feeMethods = union<Method>(['card', 'paypal'], methods).filter(
  method => method !== 'cash',
);

export interface RatesValues {
  from: DayKey;
  /** A part that has not been touched is absent, and shows what is in force on that day. */
  tax?: { rate: string; added: boolean };
  fees: Partial<Record<Method, { rate: string; fixed: string }>>;
}

const percentOrNone = (rate: number, money: MoneyText) =>
  rate > 0 ? percentAsTyped(rate, money) : '';

export function shownTax(book: RateBook, { from, tax }: RatesValues, money: MoneyText) {
  const { rate, added } = shopTaxOn(book, from);
  return tax ?? { rate: percentOrNone(rate, money), added };
}

export function shownFee(
  book: RateBook,
  { from, fees }: RatesValues,
  method: Method,
  money: MoneyText,
) {
  const { rate = 0, fixedCents = 0 } = feeOn(book, method, from) ?? {};
  return (
    fees[method] ?? {
      rate: percentOrNone(rate, money),
      fixed: fixedCents > 0 ? money.typed(fixedCents) : '',
    }
  );
}

/** The form for another day. Going back to one that has no rate, it keeps the rate that it shows. */
export function withFrom(
  book: RateBook,
  values: RatesValues,
  from: DayKey,
  money: MoneyText,
): RatesValues {
  const next = { ...values, from, fees: { ...values.fees } };
  if (from > values.from) return next;
  if (shopTaxOn(book, values.from).rate > 0 && shopTaxOn(book, from).rate === 0) {
    next.tax = shownTax(book, values, money);
  }
  for (const method of feeMethods) {
    if (feeOn(book, method, values.from) && !feeOn(book, method, from)) {
      next.fees[method] = shownFee(book, values, method, money);
    }
  }
  return next;
}

export const hasWrongRate = ({ tax, fees }: RatesValues, money: MoneyText) =>
  !!optionalPercentProblem(tax?.rate ?? '') ||
  Object.values(fees).some(
    fee => optionalPercentProblem(fee.rate) ?? optionalMoneyProblem(money, fee.fixed),
  );

/** A record for each rate that is not already in force on the form's day. */
export function saveRates(
  ledger: Ledger,
  values: RatesValues,
  money: MoneyText,
  moment: Moment,
): StoredRecord[] {
  const { from, tax, fees } = values;
  const inputs: SettingInput[] = [];
  if (tax) {
    const [was, rate] = [shopTaxOn(ledger, from), typedPercent(tax.rate) ?? 0];
    if (rate !== was.rate || (rate > 0 && tax.added !== was.added)) {
      inputs.push({ kind: 'tax', from, rate, added: tax.added });
    }
  }
  for (const method of feeMethods) {
    const [fee, was] = [fees[method], feeOn(ledger, method, from)];
    if (!fee) continue;
    const [rate, fixedCents] = [typedPercent(fee.rate) ?? 0, typedCents(money, fee.fixed) ?? 0];
    if (rate !== (was?.rate ?? 0) || fixedCents !== (was?.fixedCents ?? 0)) {
      inputs.push({ kind: 'fee', method, from, rate, fixedCents });
    }
  }
  return inputs.flatMap(input => saveSetting(ledger, input, moment));
}
