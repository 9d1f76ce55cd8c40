import { useState } from 'react';
import { useToday } from '../../../hooks/useLedger';
import { usePaywall } from '../../../hooks/usePaywall';
import { FREE_ANALYTICS_DAYS } from '../../../shared/ledger/changes/limits';
import type { Ledger } from '../../../shared/ledger/model/ledger';
import { periodOfShow, type Period } from '../../../shared/ledger/reports/periods';
import { showsOf } from '../../../shared/ledger/reports/shows';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectPremium } from '../../../shared/redux/session/settingsSlice';
import { addDays } from '../../../shared/utils/dates/days';
import type { Span } from '../../../shared/utils/dates/monthGrid';
import { useRangeLock } from '../../elements/totals/useRangeLock';

export const CUSTOM = 'Custom';

/** The latest shows are ranges in the row. Shows has them all. */
const MOST_SHOWS = 6;

export interface Range {
  /** A show's id, or the name of any other range. */
  key: string;
  name: string;
  period: Period;
  locked: boolean;
}

/** The chosen range. One that the plan locks, or a show that has gone, gives way to the last free one. */
export function useRange(ledger: Ledger) {
  const today = useToday();
  const premium = useAppSelector(selectPremium);
  const isLocked = useRangeLock();
  const offerPremium = usePaywall();
  const [wanted, setWanted] = useState<string>();
  const [lastFree, setLastFree] = useState<string>();
  const [custom, setCustom] = useState<Span>();

  const lastDays = (days: number) => ({ from: addDays(today, 1 - days), to: today });
  const named = (name: string, period: Period, locked = !premium): Range => ({
    key: name,
    name,
    period,
    locked,
  });
  const first = named('Today', lastDays(1), false);
  const free = [first, named('7 days', lastDays(FREE_ANALYTICS_DAYS), false)];
  const ranges = [
    ...free,
    named('30 days', lastDays(30)),
    named(CUSTOM, custom ?? lastDays(30)),
    named('This year', { from: `${today.slice(0, 4)}-01-01`, to: today }),
    ...showsOf(ledger)
      .filter(show => show.from <= today)
      .slice(0, MOST_SHOWS)
      .map(show => ({ ...named(show.name, periodOfShow(show), isLocked(show)), key: show.id })),
  ];
  const open = (key?: string) => ranges.find(each => each.key === key && !each.locked);
  const { key, period } = open(wanted) ?? open(lastFree) ?? first;

  async function choose(range: Range) {
    if (range.locked && !(await offerPremium({ reason: 'analytics' }))) return;
    setWanted(range.key);
    if (free.includes(range)) setLastFree(range.key);
  }

  return { key, period, ranges, choose, setCustom };
}
