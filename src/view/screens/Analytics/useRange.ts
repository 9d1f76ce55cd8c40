import { useState } from 'react';
import { useToday } from '../../../hooks/useLedger';
import { usePaywall } from '../../../hooks/usePaywall';
import { FREE_ANALYTICS_DAYS } from '../../../shared/ledger/changes/limits';
import type { Ledger } from '../../../shared/ledger/model/ledger';
import { showsOf } from '../../../shared/ledger/reports/shows';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectPremium } from '../../../shared/redux/session/settingsSlice';
import { addDays, type DayKey } from '../../../shared/utils/days';
import type { Span } from '../../../shared/utils/monthGrid';

export const CUSTOM = 'Custom';

export interface Range {
  /** A show's id, or the name of any other range. */
  key: string;
  name: string;
  span: Span;
  free?: boolean;
}

function lastDays(name: string, days: number, today: DayKey): Range {
  const span = { from: addDays(today, 1 - days), to: today };
  return { key: name, name, span, free: days <= FREE_ANALYTICS_DAYS };
}

/** The chosen range. One that the plan locks, or a show that has gone, gives way to the last free one. */
export function useRange(ledger: Ledger) {
  const today = useToday();
  const premium = useAppSelector(selectPremium);
  const offerPremium = usePaywall();
  const [wanted, setWanted] = useState<string>();
  const [lastFree, setLastFree] = useState<string>();
  const [custom, setCustom] = useState<Span>();
  const [first, month] = [lastDays('Today', 1, today), lastDays('30 days', 30, today)];
  const main: Range[] = [
    first,
    lastDays('7 days', 7, today),
    month,
    { key: CUSTOM, name: CUSTOM, span: custom ?? month.span },
  ];
  const more: Range[] = [
    { key: 'year', name: 'This year', span: { from: `${today.slice(0, 4)}-01-01`, to: today } },
    ...showsOf(ledger)
      .filter(show => show.from <= today)
      .map(show => ({ key: show.id, name: show.name, span: show })),
  ];
  const isLocked = (range: Range) => !premium && !range.free;
  const open = (key?: string) =>
    [...main, ...more].find(each => each.key === key && !isLocked(each));
  const { key, span } = open(wanted) ?? open(lastFree) ?? first;

  async function choose(range: Range) {
    if (isLocked(range) && !(await offerPremium({ reason: 'analytics' }))) return;
    setWanted(range.key);
    if (range.free) setLastFree(range.key);
  }

  return { key, span, main, more, isLocked, choose, setCustom };
}
