import type { Ledger } from '../../../shared/ledger/model/ledger';
import { listedOn, type Listed } from '../../../shared/ledger/reports/dayRecords';
import { isQuiet, totalsIn, type Totals } from '../../../shared/ledger/reports/totals';
import type { DayKey } from '../../../shared/utils/days';
import { useDayKnown } from '../../elements/totals/useDayKnown';

const NONE: Listed[] = [];

export interface DayStory {
  dayKey: DayKey;
  /** False while the day's file may still be unread. */
  known: boolean;
  /** Oldest first. */
  records: Listed[];
  /** Null where there is nothing to add up. */
  totals: Totals | null;
}

export function useDay(ledger: Ledger, dayKey: DayKey): DayStory {
  const known = useDayKnown(dayKey);
  const day = known ? ledger.days.get(dayKey) : undefined;
  const records = day ? listedOn(day) : NONE;
  const totals = day ? totalsIn(ledger, dayKey, dayKey) : null;
  return { dayKey, known, records, totals: totals && !isQuiet(totals) ? totals : null };
}
