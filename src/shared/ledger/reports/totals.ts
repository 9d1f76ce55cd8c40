import sumBy from 'lodash-es/sumBy';
import type { DayKey } from '../../utils/days';
import { perObject } from '../../utils/memo';
import { percentOf } from '../../utils/money';
import { counted } from '../../utils/text';
import { cashFlowOf, certaintyOf, profitOf, tradeGainOf, untrackedOf } from '../costing/profit';
import type { Day, Ledger } from '../model/ledger';
import { daysIn } from '../model/lookup';
import {
  isLive,
  kindLabels,
  kinds,
  methodOf,
  methods,
  type Deal,
  type Kind,
  type Method,
  type Transaction,
} from '../model/records';

const noMoney = () => ({ sales: 0, revenueCents: 0, inCents: 0, outCents: 0 });
const noFigures = () => ({
  cardsSold: 0,
  cardsIn: 0,
  revenueCents: 0,
  grossCents: 0,
  /** Revenue of the sales whose cost is wholly or partly unknown. */
  unknownRevenueCents: 0,
  costsCents: 0,
  paidCents: 0,
  tradeDiffCents: 0,
  tradeGainCents: 0,
  /** The part of the trade gains that comes from trades of unknown cost. */
  unknownGainCents: 0,
});

/** What a set of records adds up to. Every total in the app comes from here. */
export interface Tally extends ReturnType<typeof noFigures> {
  counts: Record<Kind, number>;
  byMethod: Record<Method, ReturnType<typeof noMoney>>;
  deals: Deal[];
}

export interface Totals extends Tally {
  netCents: number;
  /** A percentage; null without revenue. */
  margin: number | null;
  netWithTradesCents: number;
  untrackedCents: number;
  netCashCents: number;
}

export function tally(records: Iterable<Transaction>): Tally {
  const sum: Tally = {
    ...noFigures(),
    counts: { sale: 0, buyin: 0, tradein: 0 },
    byMethod: { cash: noMoney(), venmo: noMoney(), zelle: noMoney(), paypal: noMoney() },
    deals: [],
  };
  for (const record of records) {
    if (!isLive(record)) continue;
    const money = sum.byMethod[methodOf(record)];
    const flow = cashFlowOf(record);
    const known = certaintyOf(record) === 'known';
    sum.counts[record.kind] += 1;
    if (flow > 0) money.inCents += flow;
    else money.outCents -= flow;
    if (record.kind === 'sale') {
      money.sales += 1;
      money.revenueCents += flow;
      sum.cardsSold += record.cardCount;
      sum.revenueCents += flow;
      sum.grossCents += profitOf(record);
      if (!known) sum.unknownRevenueCents += flow;
      continue;
    }
    sum.deals.push(record);
    sum.cardsIn += record.cardCount;
    if (record.kind === 'buyin') sum.paidCents -= flow;
    else sum.tradeDiffCents += flow;
    sum.tradeGainCents += tradeGainOf(record);
    if (!known) sum.unknownGainCents += tradeGainOf(record);
  }
  return sum;
}

export const dayTally = perObject((day: Day): Tally => ({
  ...tally(day.transactions.values()),
  costsCents: sumBy([...day.costs.values()].filter(isLive), cost => cost.amountCents),
}));

const figureNames = Object.keys(noFigures()) as (keyof ReturnType<typeof noFigures>)[];
const moneyNames = Object.keys(noMoney()) as (keyof ReturnType<typeof noMoney>)[];

/** The totals from `from` to `to`, both included. */
export function totalsIn(ledger: Ledger, from: DayKey, to: DayKey): Totals {
  const sum = tally([]);
  for (const day of daysIn(ledger, from, to).map(dayTally)) {
    for (const name of figureNames) sum[name] += day[name];
    for (const kind of kinds) sum.counts[kind] += day.counts[kind];
    for (const method of methods) {
      for (const name of moneyNames) sum.byMethod[method][name] += day.byMethod[method][name];
    }
    for (const deal of day.deals) sum.deals.push(deal);
  }
  const netCents = sum.grossCents - sum.costsCents;
  return {
    ...sum,
    netCents,
    margin: percentOf(netCents, sum.revenueCents),
    netWithTradesCents: netCents + sum.tradeGainCents,
    untrackedCents: sumBy(sum.deals, deal => untrackedOf(ledger, deal)),
    netCashCents: sum.byMethod.cash.inCents - sum.byMethod.cash.outCents,
  };
}

/** What must be said beside a profit total that includes sales of unknown cost. */
export function unknownCostNote(sum: Tally, show: (cents: number) => string): string | null {
  if (sum.unknownRevenueCents === 0) return null;
  return `Includes ${show(sum.unknownRevenueCents)} of sales with cost unknown`;
}

/** "2 sales", "1 buy-in". */
export function countedKind(count: number, kind: Kind): string {
  return counted(count, kindLabels[kind].toLowerCase());
}
