import union from 'lodash-es/union';
import { dayKeyAt, type DayKey } from '../../utils/dates/days';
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

// The Tax and fees form. It shows what holds from one day, and stores only what differs from that day's.

/** The likeliest first. Cash bears no fee. */
export const feeMethods = union<Method>(['card', 'paypal'], methods).filter(
  method => method !== 'cash',
);

export interface RatesValues {
  from: DayKey;
  /** A part that has not been touched is absent. */
  tax?: { rate: string; added: boolean };
  fees: Partial<Record<Method, { rate: string; fixed: string }>>;
}

const percentOrNone = (rate: number, money: MoneyText) =>
  rate > 0 ? percentAsTyped(rate, money) : '';

/** The rates that the form shows, and saves. Taken back to a day that has none, it keeps today's. */
export function shownRates(book: RateBook, values: RatesValues, money: MoneyText, today: DayKey) {
  const days = [values.from, ...(values.from < today ? [today] : [])];
  const taxes = days.map(day => shopTaxOn(book, day));
  const { rate, added } = taxes.find(tax => tax.rate > 0) ?? shopTaxOn(book, values.from);
  const fees = feeMethods.map(method => {
    const fee = days.map(day => feeOn(book, method, day)).find(Boolean);
    const fixed = fee?.fixedCents ? money.typed(fee.fixedCents) : '';
    return {
      method,
      fee: values.fees[method] ?? { rate: percentOrNone(fee?.rate ?? 0, money), fixed },
    };
  });
  return { tax: values.tax ?? { rate: percentOrNone(rate, money), added }, fees };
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
  const { from } = values;
  const { tax, fees } = shownRates(ledger, values, money, dayKeyAt(moment.now));
  const inputs: SettingInput[] = [];
  const [taxWas, taxRate] = [shopTaxOn(ledger, from), typedPercent(tax.rate) ?? 0];
  const differs = taxRate !== taxWas.rate || (taxRate > 0 && tax.added !== taxWas.added);
  if (differs && (values.tax || taxWas.rate === 0)) {
    inputs.push({ kind: 'tax', from, rate: taxRate, added: tax.added });
  }
  for (const { method, fee } of fees) {
    const was = feeOn(ledger, method, from);
    if (was && !values.fees[method]) continue;
    const [rate, fixedCents] = [typedPercent(fee.rate) ?? 0, typedCents(money, fee.fixed) ?? 0];
    if (rate !== (was?.rate ?? 0) || fixedCents !== (was?.fixedCents ?? 0)) {
      inputs.push({ kind: 'fee', method, from, rate, fixedCents });
    }
  }
  return inputs.flatMap(input => saveSetting(ledger, input, moment));
}
