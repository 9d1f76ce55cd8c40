import mapValues from 'lodash-es/mapValues';
import sumBy from 'lodash-es/sumBy';
import type { DayKey } from '../../utils/dates/days';
import { perObject } from '../../utils/memo';
import { percentOf } from '../../utils/money';
import { counted } from '../../utils/text';
import {
  moneyReasonLabels,
  movementOf,
  noFigures,
  type Figures,
  type MoneyMove,
  type MoneyReason,
} from '../costing/bookEntries';
import { needsCost, untrackedOf } from '../costing/profit';
import type { Day, Ledger } from '../model/ledger';
import { daysIn, recordsOn } from '../model/lookup';
import {
  asStored,
  isLive,
  kindLabels,
  kinds,
  methods,
  type Deal,
  type Kind,
  type Method,
  type Refund,
  type StockEvent,
  type Transaction,
  type StoredRecord,
} from '../model/records';

const noMoney = () => ({
  /** A sale counts once under each method that it used. */
  sales: 0,
  /** Less refunds. */
  revenueCents: 0,
  refundCents: 0,
  /** To and from customers and the owners of consigned cards. */
  inCents: 0,
  outCents: 0,
  /** All that came in by the method, less all that went out. */
  netCents: 0,
});

/** What a set of records adds up to: the sum of their movements. */
export interface Tally extends Figures {
  counts: Record<Kind, number>;
  byMethod: Record<Method, ReturnType<typeof noMoney>>;
  /** What moved the cash box. */
  cash: Record<MoneyReason, number>;
  deals: Deal[];
  /** What these records' refunds gave back of `unknownRevenueCents`. */
  unknownRefundCents: number;
}

export interface Totals extends Tally {
  /** A percentage; null without revenue. */
  margin: number | null;

  untrackedCents: number;
  netCashCents: number;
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

/** Money that only enters or leaves the box, with nobody at the table on the other side. */
export const boxReasons: readonly MoneyReason[] = ['cost', 'stock', 'takenOut', 'putIn'];

function addMoney(sum: Tally, { reason, method, cents }: MoneyMove): void {
  const money = sum.byMethod[method];
  money.netCents += cents;
  if (method === 'cash') sum.cash[reason] += cents;
  if (!boxReasons.includes(reason)) money[cents > 0 ? 'inCents' : 'outCents'] += Math.abs(cents);
  if (reason === 'sale' || reason === 'refund') money.revenueCents += cents;
  if (reason === 'sale') money.sales += 1;
  if (reason === 'refund') money.refundCents -= cents;
}

/** What refunds gave back of sales that need a cost. That of a sale which is not found lowers no other. */
function unknownRefunded(
  refunds: readonly Refund[],
  find: (refund: Refund) => Transaction | undefined,
): number {
  return sumBy(refunds, refund => {
    const sale = isLive(refund) ? find(refund) : undefined;
    return sale?.kind === 'sale' && isLive(sale) && needsCost(sale) ? refund.amountCents : 0;
  });
}

/** What these days gave back of their own sales that need a cost. */
export function unknownRefundedOn(days: readonly Day[]): number {
  const byKey = new Map(days.map(day => [day.dayKey, day]));
  return unknownRefunded(
    days.flatMap(day => [...day.refunds.values()]),
    refund => byKey.get(refund.orderDayKey)?.transactions.get(refund.orderId),
  );
}

function addUp(records: readonly StoredRecord[]): Tally {
  const sum: Tally = {
    ...noFigures(),
    counts: { sale: 0, buyin: 0, tradein: 0 },
    byMethod: Object.fromEntries(methods.map(each => [each, noMoney()])) as Tally['byMethod'],
    cash: mapValues(moneyReasonLabels, () => 0),
    deals: [],
    unknownRefundCents: 0,
  };
  const refunds: Refund[] = [];
  for (const stored of records) {
    const movement = movementOf(stored);
    if (!movement) continue;
    add<Figures>(sum, movement.figures);
    if (movement.counts) sum.counts[movement.counts] += 1;
    if (stored[0] === 'deals') sum.deals.push(stored[1]);
    if (stored[0] === 'refunds') refunds.push(stored[1]);
    for (const move of movement.money) addMoney(sum, move);
  }
  if (refunds.length > 0) {
    const sales = new Map(
      records.flatMap(([list, record]) => (list === 'orders' ? [[record.id, record]] : [])),
    );
    sum.unknownRefundCents = unknownRefunded(refunds, refund => sales.get(refund.orderId));
  }
  return sum;
}

export const tally = (records: Iterable<StockEvent>) => addUp(Array.from(records, asStored));

export const dayTally = perObject((day: Day) => addUp(recordsOn(day)));

const figureNames = Object.keys(noFigures()) as (keyof Figures)[];

/** The totals from `from` to `to`, both included. */
export const totalsIn = (ledger: Ledger, from: DayKey, to: DayKey) =>
  totalsOf(ledger, daysIn(ledger, from, to));

export function totalsOf(ledger: Ledger, days: readonly Day[]): Totals {
  const sum = tally([]);
  for (const day of days.map(dayTally)) {
    for (const name of figureNames) sum[name] += day[name];
    for (const kind of kinds) sum.counts[kind] += day.counts[kind];
    for (const method of methods) add(sum.byMethod[method], day.byMethod[method]);
    add(sum.cash, day.cash);
    for (const deal of day.deals) sum.deals.push(deal);
  }
  const { netCents } = sum;
  return {
    ...sum,
    unknownRefundCents: unknownRefundedOn(days),
    margin: sum.revenueCents > 0 ? percentOf(netCents, sum.revenueCents) : null,

    untrackedCents: sumBy(sum.deals, deal => untrackedOf(ledger, deal)),
    netCashCents: sum.byMethod.cash.netCents,
  };
}

/** What must be said beside a profit total that includes sales of unknown cost. */
export function unknownCostNote(sum: Tally, show: (cents: number) => string): string | null {
  const { unknownRevenueCents, unknownRefundCents, unknownCardsBack: cards } = sum;
  const cents = unknownRevenueCents - unknownRefundCents;
  if (cents > 0) return `Includes ${show(cents)} of sales with cost unknown`;
  if (unknownRevenueCents > 0) return 'Includes refunded sales with cost unknown';
  return cards === 0
    ? null
    : `Includes ${counted(Math.abs(cards), 'refunded card')} with cost unknown`;
}

/** "2 sales", "1 buy-in". */
export function countedKind(count: number, kind: Kind): string {
  return counted(count, kindLabels[kind].toLowerCase());
}
