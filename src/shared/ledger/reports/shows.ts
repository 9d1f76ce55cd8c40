import orderBy from 'lodash-es/orderBy';
import { overlaps, type Span } from '../../utils/dates/monthGrid';
import { perObject } from '../../utils/memo';
import type { Ledger } from '../model/ledger';
import { isLive, type Show } from '../model/records';
import { countsOn } from './dayBook';
import { daysOf, type Period } from './periods';
import { dayTally, isQuiet } from './totals';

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

/** A period's days on which anything happened, each with what it adds to the period. */
export function busyDays(ledger: Ledger, period: Period) {
  return daysOf(ledger, period)
    .map(day => ({ dayKey: day.dayKey, sum: dayTally(day), counts: countsOn(day) }))
    .filter(day => !isQuiet(day.sum));
}
