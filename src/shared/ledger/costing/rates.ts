import orderBy from 'lodash-es/orderBy';
import sumBy from 'lodash-es/sumBy';
import type { DayKey } from '../../utils/dates/days';
import { perObject } from '../../utils/memo';
import { atRate, share } from '../../utils/money';
import type { Ledger } from '../model/ledger';
import {
  isLive,
  methodLabels,
  type Method,
  type ShopSetting,
  type Transaction,
} from '../model/records';
import { cashFlowOf, paymentsOf } from './profit';
import { updated } from './updated';

// Sales tax and payment fees. Both are worked out from the rates in force on a record's day.

export type TaxRate = Extract<ShopSetting, { kind: 'tax' }>;
export type FeeRate = Extract<ShopSetting, { kind: 'fee' }>;

/** The part of a ledger that holds the rates. Every launch reads it first. */
export type RateBook = Pick<Ledger, 'settings' | 'shows'>;

export const isRate = (setting: ShopSetting): setting is TaxRate | FeeRate =>
  setting.kind === 'tax' || setting.kind === 'fee';

/** The live rates, the latest to come into force first. */
export const ratesIn = perObject((settings: Ledger['settings']) =>
  orderBy(
    settings.values().filter(isLive).filter(isRate),
    ['from', 'kind', 'method'],
    ['desc', 'desc', 'asc'],
  ),
);

/** The shows with a rate of their own, the last to begin first. */
const taxingShows = perObject((shows: Ledger['shows']) =>
  orderBy(
    shows.values().filter(show => isLive(show) && show.taxRate !== undefined),
    ['from', 'createdAt', 'id'],
    ['desc', 'desc', 'desc'],
  ),
);

export interface Tax {
  rate: number;
  /** It goes on top of prices. Otherwise it is inside them. */
  added: boolean;
}

/** The shop's own tax on a day, whatever show is on. */
export function shopTaxOn({ settings }: RateBook, dayKey: DayKey): Tax {
  const found = ratesIn(settings).find(rate => rate.kind === 'tax' && rate.from <= dayKey);
  return found?.kind === 'tax' ? found : NO_TAX;
}

const NO_TAX: Tax = { rate: 0, added: false };

export function taxOn(book: RateBook, dayKey: DayKey): Tax {
  const show = taxingShows(book.shows).find(({ from, to }) => from <= dayKey && dayKey <= to);
  return show
    ? { rate: show.taxRate ?? 0, added: show.taxAdded === true }
    : shopTaxOn(book, dayKey);
}

/** Undefined where the method bears no fee on that day. */
export function feeOn({ settings }: RateBook, method: Method, dayKey: DayKey): FeeRate | undefined {
  const found = ratesIn(settings).find(
    rate => rate.kind === 'fee' && rate.method === method && rate.from <= dayKey,
  );
  return found?.kind === 'fee' && found.rate + found.fixedCents > 0 ? found : undefined;
}

/** The tax inside an amount. Taking it off a total that it was added to gives the price back exactly. */
export function taxIn(cents: number, rate: number): number {
  const thousandths = Math.round(rate * 1000);
  return share(cents, thousandths, 100_000 + thousandths);
}

function feesOf(book: RateBook, record: Transaction): number | undefined {
  if (record.feeOff || ratesIn(book.settings).length === 0 || cashFlowOf(record) <= 0) {
    return undefined;
  }
  const fees = sumBy(paymentsOf(record), ({ method, cents }) => {
    const fee = feeOn(book, method, record.dayKey);
    return fee ? atRate(cents, fee.rate) + fee.fixedCents : 0;
  });
  return fees || undefined;
}

/** A sale or a deal with its tax and fees, or the very same record while they are right. */
export function withCharges<T extends Transaction>(book: RateBook, given: T): T {
  const record: Transaction = given;
  const feeCents = feesOf(book, record);
  if (record.kind !== 'sale') return updated(record, { feeCents }) as T;
  const rate = record.taxFree ? 0 : (record.addedRate ?? taxOn(book, record.dayKey).rate);
  const taxCents = rate > 0 ? taxIn(record.totalCents, rate) : undefined;
  return updated(record, { feeCents, taxRate: rate || undefined, taxCents }) as T;
}

export const rateName = (rate: TaxRate | FeeRate) =>
  rate.kind === 'tax' ? 'Sales tax' : `${methodLabels[rate.method]} fee`;
