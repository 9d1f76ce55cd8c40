import type { Ledger } from '../../../shared/ledger/book';
import { transactionsOf } from '../../../shared/ledger/lookup';
import type { DayKey, Transaction } from '../../../shared/ledger/records';
import { totalsIn, type Totals } from '../../../shared/ledger/totals';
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
