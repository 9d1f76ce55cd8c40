import type { Ledger } from '../../../shared/ledger/model/ledger';
import type { StoredRecord } from '../../../shared/ledger/model/records';
import { bookOf, kindsOn, type DayKind } from '../../../shared/ledger/reports/dayBook';
import { totalsIn, type Totals } from '../../../shared/ledger/reports/totals';
import type { DayKey } from '../../../shared/utils/dates/days';
import { useDayKnown } from '../../elements/totals/useDayKnown';

export interface DayStory {
  dayKey: DayKey;
  /** False while the day's file may still be unread. */
  known: boolean;
  /** Whatever moves the day's figures, oldest first. */
  records: StoredRecord[];
  kinds: DayKind[];
  /** Null where there is nothing to add up. */
  totals: Totals | null;
}

const NOTHING = { records: [], kinds: [], totals: null };

export function useDay(ledger: Ledger, dayKey: DayKey): DayStory {
  const known = useDayKnown(dayKey);
  const day = known ? ledger.days.get(dayKey) : undefined;
  if (!day || bookOf(day).length === 0) return { dayKey, known, ...NOTHING };
  return {
    dayKey,
    known,
    records: bookOf(day),
    kinds: kindsOn(day),
    totals: totalsIn(ledger, dayKey, dayKey),
  };
}
