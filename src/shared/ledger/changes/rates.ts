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
import { feeOn, ratesIn, shopTaxOn, type RateBook } from '../costing/rates';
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

/** The day whose tax, or whose fee for a method, the form shows: today's, if an earlier day had none set. */
function dayShown({ settings }: RateBook, from: DayKey, today: DayKey, method?: Method): DayKey {
  const wasSet = ratesIn(settings).some(
    rate => rate.from <= from && (rate.kind === 'fee' ? rate.method === method : !method),
  );
  return wasSet || from >= today ? from : today;
}

/** The rates that the form shows. One that was typed, or is brought back from today, is due to be saved. */
export function shownRates(book: RateBook, values: RatesValues, money: MoneyText, today: DayKey) {
  const { from } = values;
  const taxDay = dayShown(book, from, today);
  const { rate, added } = shopTaxOn(book, taxDay);
  const fees = feeMethods.map(method => {
    const day = dayShown(book, from, today, method);
    const { rate: feeRate = 0, fixedCents = 0 } = feeOn(book, method, day) ?? {};
    const held = {
      rate: percentOrNone(feeRate, money),
      fixed: fixedCents > 0 ? money.typed(fixedCents) : '',
    };
    return { method, fee: values.fees[method] ?? held, due: !!values.fees[method] || day !== from };
  });
  const tax = values.tax ?? { rate: percentOrNone(rate, money), added };
  return { tax, taxDue: !!values.tax || taxDay !== from, fees };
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
  const { tax, taxDue, fees } = shownRates(ledger, values, money, dayKeyAt(moment.now));
  const inputs: SettingInput[] = [];
  const [taxWas, taxRate] = [shopTaxOn(ledger, from), typedPercent(tax.rate) ?? 0];
  const differs = taxRate !== taxWas.rate || (taxRate > 0 && tax.added !== taxWas.added);
  if (taxDue && differs) {
    inputs.push({ kind: 'tax', from, rate: taxRate, added: tax.added });
  }
  for (const { method, fee } of fees.filter(each => each.due)) {
    const was = feeOn(ledger, method, from);
    const [rate, fixedCents] = [typedPercent(fee.rate) ?? 0, typedCents(money, fee.fixed) ?? 0];
    if (rate !== (was?.rate ?? 0) || fixedCents !== (was?.fixedCents ?? 0)) {
      inputs.push({ kind: 'fee', method, from, rate, fixedCents });
    }
  }
  return inputs.flatMap(input => saveSetting(ledger, input, moment));
}
