import type { Ledger } from '../../../shared/ledger/model/ledger';
import { transactionsOf } from '../../../shared/ledger/model/lookup';
import type { Transaction } from '../../../shared/ledger/model/records';
import { totalsIn, type Totals } from '../../../shared/ledger/reports/totals';
import type { DayKey } from '../../../shared/utils/days';
import { useDayKnown } from '../../elements/totals/useDayKnown';

const NONE: Transaction[] = [];

export interface DayStory {
  dayKey: DayKey;
  /** False while the day's file may still be unread. */
  known: boolean;
  /** Oldest first. */
  records: Transaction[];
  /** Null where there is nothing to add up. */
  totals: Totals | null;
}

export function useDay(ledger: Ledger, dayKey: DayKey): DayStory {
  const known = useDayKnown(dayKey);
  const day = known ? ledger.days.get(dayKey) : undefined;
  const records = day ? transactionsOf(day) : NONE;
  const totals = day ? totalsIn(ledger, dayKey, dayKey) : null;
  const empty = records.length === 0 && !totals?.costsCents;
  return { dayKey, known, records, totals: empty ? null : totals };
}
