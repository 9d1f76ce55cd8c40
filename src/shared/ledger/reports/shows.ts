import orderBy from 'lodash-es/orderBy';
import { perObject } from '../../utils/memo';
import { overlaps, type Span } from '../../utils/monthGrid';
import type { Ledger } from '../model/ledger';
import { daysIn } from '../model/lookup';
import { isLive, type Show } from '../model/records';
import { isQuiet, totalsIn } from './totals';

const latestFirst = perObject((shows: Ledger['shows']) =>
  orderBy(shows.values().filter(isLive), ['from', 'to', 'id'], 'desc'),
);

/** Every show, latest first. */
export const showsOf = (ledger: Ledger): Show[] => latestFirst(ledger.shows);

/** The shows that have a day in a span, earliest first. */
export function showsIn(ledger: Ledger, span: Span): Show[] {
  return showsOf(ledger)
    .filter(show => overlaps(show, span))
    .reverse();
}

/** The days of a span on which anything happened, each with its totals. */
export function busyDays(ledger: Ledger, { from, to }: Span) {
  return daysIn(ledger, from, to)
    .map(({ dayKey }) => ({ dayKey, totals: totalsIn(ledger, dayKey, dayKey) }))
    .filter(day => !isQuiet(day.totals));
}
