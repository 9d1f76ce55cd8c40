import sortBy from 'lodash-es/sortBy';
import union from 'lodash-es/union';
import type { Span } from '../../utils/dates/monthGrid';
import { perObject } from '../../utils/memo';
import type { Day, Ledger } from '../model/ledger';
import { blankDay } from '../model/ledgerEdit';
import { daysIn } from '../model/lookup';
import { isLive, type DailyCost, type Show } from '../model/records';

/** A run of days. A show's also has the costs that name it, and none that name another show. */
export interface Period extends Span {
  showId?: string;
}

export const periodOfShow = ({ id, from, to }: Show): Period => ({ from, to, showId: id });

/** The live show that a cost names. */
export function showOfCost({ shows }: Ledger, { showId }: DailyCost): Show | undefined {
  const show = showId === undefined ? undefined : shows.get(showId);
  return show && isLive(show) ? show : undefined;
}

const daysNamingShows = perObject((days: Ledger['days']) =>
  days
    .values()
    .filter(
      ({ costs }) => costs.size > 0 && [...costs.values()].some(cost => cost.showId !== undefined),
    ),
);

/** A period's days, oldest first, each with only the records that count in it. */
export function daysOf(ledger: Ledger, { from, to, showId }: Period): Day[] {
  if (showId === undefined) return daysIn(ledger, from, to);
  const days = union(daysIn(ledger, from, to), daysNamingShows(ledger.days));
  return sortBy(days, 'dayKey').flatMap(day => {
    const during = from <= day.dayKey && day.dayKey <= to;

    const costs = new Map(
      [...day.costs].filter(([, cost]) => {
        const named = showOfCost(ledger, cost);
        return named ? named.id === showId : during;
      }),
    );
    if (during) return costs.size === day.costs.size ? day : { ...day, costs };
    return costs.size > 0 ? { ...blankDay(day.dayKey), costs } : [];
  });
}
