import findLast from 'lodash-es/findLast';
import maxBy from 'lodash-es/maxBy';
import { addDays, type DayKey } from '../../utils/dates/days';
import { allDays } from '../../utils/dates/monthGrid';
import { moneyReasonLabels, type MoneyReason } from '../costing/bookEntries';
import type { Day, Ledger } from '../model/ledger';
import { daysIn, inTimeOrder } from '../model/lookup';
import { isLive, type CashCount } from '../model/records';
import type { Tally } from './totals';

export interface BoxLine {
  reason: MoneyReason;
  label: string;
  /** Negative for what left the box. */
  cents: number;
}

/** What moved the cash, line by line. The lines add up to net cash. */
export function boxLines({ cash }: Tally): BoxLine[] {
  return (Object.keys(cash) as MoneyReason[])
    .filter(reason => reason === 'sale' || cash[reason] !== 0)
    .map(reason => ({ reason, label: moneyReasonLabels[reason], cents: cash[reason] }));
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

/** A float or a count that was typed on more than one device, neither knowing of the other. */
export interface BoxRivals {
  dayKey: DayKey;
  field: BoxField;
  /** Oldest first. */
  amounts: number[];
}

export function boxRivalsOn(day: Day | undefined): BoxRivals[] {
  return (['floatCents', 'countedCents'] as const).flatMap(field => {
    const amounts = inTimeOrder(countsWith(day, field)).map(each => each[field] ?? 0);
    return day && amounts.length > 1 ? { dayKey: day.dayKey, field, amounts } : [];
  });
}

export const boxRivalsIn = (ledger: Ledger) =>
  daysIn(ledger, allDays.from, allDays.to)
    .filter(day => day.cashCounts.size > 1)
    .flatMap(boxRivalsOn);
