import sumBy from 'lodash-es/sumBy';
import type { DayKey } from '../../utils/days';
import { perObject } from '../../utils/memo';
import { percentOf } from '../../utils/money';
import { counted } from '../../utils/text';
import { movementOf, noFigures, type Figures } from '../costing/bookEntries';
import { untrackedOf } from '../costing/profit';
import type { Day, Ledger } from '../model/ledger';
import { daysIn, recordsOn } from '../model/lookup';
import {
  asStored,
  kindLabels,
  kinds,
  methods,
  type Deal,
  type Kind,
  type Method,
  type StockEvent,
  type StoredRecord,
} from '../model/records';

/** A sale counts once under each method that it used. Refunds come off a method's revenue. */
const noMoney = () => ({ sales: 0, revenueCents: 0, refundCents: 0, inCents: 0, outCents: 0 });

/** What a set of records adds up to. Every total in the app comes from here. */
export interface Tally extends Figures {
  grossCents: number;
  counts: Record<Kind, number>;
  byMethod: Record<Method, ReturnType<typeof noMoney>>;
  deals: Deal[];
}

export interface Totals extends Tally {
  /** Gross profit less daily costs and losses. */
  netCents: number;
  /** A percentage; null without revenue. */
  margin: number | null;
  netWithTradesCents: number;
  untrackedCents: number;
  netCashCents: number;
}

export const grossOf = (figures: Figures) => figures.revenueCents - figures.soldCostCents;
export const netOf = (figures: Figures) =>
  grossOf(figures) - figures.costsCents - figures.lossCents;

/** What came in by a method, less what went out: for cash, that includes costs paid from the box. */
export function netBy(sum: Tally, method: Method): number {
  const { inCents, outCents } = sum.byMethod[method];
  return inCents - outCents - (method === 'cash' ? sum.boxCostsCents : 0);
}

/** The methods besides cash by which any money moved. */
export function otherMethodsUsed({ byMethod }: Tally): Method[] {
  return methods.filter(
    each => each !== 'cash' && byMethod[each].inCents + byMethod[each].outCents > 0,
  );
}

/** Whether there is nothing to add up. */
export function isQuiet(sum: Tally): boolean {
  return (
    kinds.every(kind => sum.counts[kind] === 0) &&
    sum.refunds + sum.cardsLost + sum.costsCents === 0
  );
}

function add<T extends Record<string, number>>(sum: T, more: Partial<T>): void {
  for (const name in more) (sum[name] as number) += more[name] ?? 0;
}

function addUp(records: readonly StoredRecord[]): Tally {
  const figures = noFigures();
  const counts = { sale: 0, buyin: 0, tradein: 0 };
  const byMethod = Object.fromEntries(methods.map(each => [each, noMoney()])) as Tally['byMethod'];
  const deals: Deal[] = [];
  for (const stored of records) {
    const movement = movementOf(stored);
    if (!movement) continue;
    add(figures, movement.figures);
    if (movement.counts) counts[movement.counts] += 1;
    if (stored[0] === 'deals') deals.push(stored[1]);
    const { parts = [], received, revenue } = movement.money ?? {};
    for (const { method, cents } of parts) {
      const money = byMethod[method];
      money[received ? 'inCents' : 'outCents'] += cents;
      if (revenue) money.revenueCents += received ? cents : -cents;
      if (revenue && received) money.sales += 1;
      if (revenue && !received) money.refundCents += cents;
    }
  }
  return { ...figures, grossCents: grossOf(figures), counts, byMethod, deals };
}

export const tally = (records: Iterable<StockEvent>) => addUp(Array.from(records, asStored));

export const dayTally = perObject((day: Day) => addUp(recordsOn(day)));

const figureNames = [...Object.keys(noFigures()), 'grossCents'] as (keyof Figures)[];

/** The totals from `from` to `to`, both included. */
export function totalsIn(ledger: Ledger, from: DayKey, to: DayKey): Totals {
  const sum = tally([]);
  for (const day of daysIn(ledger, from, to).map(dayTally)) {
    for (const name of figureNames) sum[name] += day[name];
    for (const kind of kinds) sum.counts[kind] += day.counts[kind];
    for (const method of methods) add(sum.byMethod[method], day.byMethod[method]);
    for (const deal of day.deals) sum.deals.push(deal);
  }
  const netCents = netOf(sum);
  return {
    ...sum,
    netCents,
    margin: sum.revenueCents > 0 ? percentOf(netCents, sum.revenueCents) : null,
    netWithTradesCents: netCents + sum.tradeGainCents,
    untrackedCents: sumBy(sum.deals, deal => untrackedOf(ledger, deal)),
    netCashCents: netBy(sum, 'cash'),
  };
}

/** What must be said beside a profit total that includes sales of unknown cost. */
export function unknownCostNote(sum: Tally, show: (cents: number) => string): string | null {
  const cents = sum.unknownRevenueCents;
  if (cents === 0) return null;
  return `Includes ${show(Math.abs(cents))} of ${cents > 0 ? 'sales' : 'refunds'} with cost unknown`;
}

/** "2 sales", "1 buy-in". */
export function countedKind(count: number, kind: Kind): string {
  return counted(count, kindLabels[kind].toLowerCase());
}
