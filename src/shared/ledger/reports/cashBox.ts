import findLast from 'lodash-es/findLast';
import maxBy from 'lodash-es/maxBy';
import { addDays, type DayKey } from '../../utils/days';
import type { Day, Ledger } from '../model/ledger';
import { daysIn } from '../model/lookup';
import { isLive, type CashCount } from '../model/records';
import { listedOn, type ListedKind } from './dayRecords';
import { tally, totalsIn } from './totals';

export interface BoxLine {
  label: string;
  /** Negative for what left the box. */
  cents: number;
}

/** What moved a day's cash, line by line. The lines add up to its net cash. */
export function boxLines(ledger: Ledger, dayKey: DayKey): BoxLine[] {
  const day = ledger.days.get(dayKey);
  const records = day ? listedOn(day) : [];
  const cashOf = (kind: ListedKind) =>
    tally(records.filter(record => record.kind === kind)).byMethod.cash;
  const trades = cashOf('tradein');
  const others = [
    { label: 'Cash refunds', cents: -cashOf('refund').outCents },
    { label: 'Paid for buy-ins', cents: -cashOf('buyin').outCents },
    { label: 'Received in trades', cents: trades.inCents },
    { label: 'Paid in trades', cents: -trades.outCents },
    { label: 'Costs paid from the box', cents: -totalsIn(ledger, dayKey, dayKey).boxCostsCents },
  ];
  return [
    { label: 'Cash sales', cents: cashOf('sale').inCents },
    ...others.filter(line => line.cents !== 0),
  ];
}

/** What the box should hold, and by how much a count is over that: below zero when it is short. */
export function reckonBox(netCashCents: number, floatCents: number, countedCents: number | null) {
  const expectedCents = floatCents + netCashCents;
  return { expectedCents, overCents: countedCents === null ? null : countedCents - expectedCents };
}

/** The latest count before a day, which is offered as its float. */
export function lastCountBefore(ledger: Ledger, dayKey: DayKey) {
  const earlier = daysIn(ledger, '', addDays(dayKey, -1));
  const day = findLast(earlier, each => typedInBox(each, 'countedCents') !== null);
  const cents = typedInBox(day, 'countedCents');
  return day && cents !== null ? { dayKey: day.dayKey, cents } : undefined;
}

export type BoxField = 'floatCents' | 'countedCents';

export function countsWith(day: Day | undefined, field: BoxField): CashCount[] {
  return [...(day?.cashCounts.values() ?? [])].filter(each => isLive(each) && each[field] !== null);
}

/** A day's float or count as it was last typed, on any device. */
export function typedInBox(day: Day | undefined, field: BoxField): number | null {
  return maxBy(countsWith(day, field), each => each.updatedAt + each.id)?.[field] ?? null;
}
