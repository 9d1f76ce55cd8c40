import sortedIndex from 'lodash-es/sortedIndex';
import sortedLastIndex from 'lodash-es/sortedLastIndex';
import type { DayKey } from '../../utils/days';
import type { Span } from '../../utils/monthGrid';
import { counted } from '../../utils/text';
import type { Ledger } from '../model/ledger';
import { daysIn } from '../model/lookup';
import { listedKinds, listedLabels, type ListedKind } from './dayRecords';
import { dayTally, type Tally } from './totals';

export const SHADES = 3;

/** What the month grid shows of a day that has sales, deals or refunds. */
export interface DayMark {
  kinds: ListedKind[];
  tally: Tally;
  /** From 0 without revenue to `SHADES` for the best days of the month. */
  shade: number;
}

const countOf = (tally: Tally, kind: ListedKind) =>
  kind === 'refund' ? tally.refunds : tally.counts[kind];
const kindsIn = (tally: Tally) => listedKinds.filter(kind => countOf(tally, kind) > 0);

/** "3 sales", "1 buy-in": one for each kind that there is. */
export function countedKinds(tally: Tally): string[] {
  return kindsIn(tally).map(kind =>
    counted(countOf(tally, kind), listedLabels[kind].toLowerCase()),
  );
}

export function marksIn(ledger: Ledger, month: Span): Map<DayKey, DayMark> {
  const days = daysIn(ledger, month.from, month.to);
  const best = Math.max(1, ...days.map(day => dayTally(day).revenueCents));
  const marks = new Map<DayKey, DayMark>();
  for (const day of days) {
    const tally = dayTally(day);
    const shade = Math.ceil((SHADES * Math.max(0, tally.revenueCents)) / best);
    if (kindsIn(tally).length > 0) marks.set(day.dayKey, { kinds: kindsIn(tally), tally, shade });
  }
  return marks;
}

/** The nearest earlier (-1) or later (1) day that has a sale, deal or refund. */
export function nearestRecordedDay(ledger: Ledger, from: DayKey, step: 1 | -1): DayKey | undefined {
  const { dayKeys, days } = ledger;
  let at = step > 0 ? sortedLastIndex(dayKeys, from) : sortedIndex(dayKeys, from) - 1;
  for (; at >= 0 && at < dayKeys.length; at += step) {
    const day = days.get(dayKeys[at] ?? '');
    if (day && kindsIn(dayTally(day)).length > 0) return day.dayKey;
  }
  return undefined;
}
