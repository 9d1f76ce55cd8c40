import type { DayKey } from '../../utils/dates/days';
import { searchFor } from '../../utils/search/search';
import type { Steps } from '../../utils/steps';
import type { Ledger } from '../model/ledger';
import type { Kind } from '../model/records';
import type { Listed } from './dayRecords';
import { matchesOn, searchKeysOn } from './historySearch';
import { tally, type Tally } from './totals';

export interface HistoryDay {
  dayKey: DayKey;
  /** Newest first. Refunds are listed with the sales, on their own day. */
  records: Listed[];
  tally: Tally;
}

/** The newest days that have matching records, stopping once `enough` records are found. */
export function historyPage(
  ledger: Ledger,
  { kind, query, enough }: { kind: Kind; query: string; enough: number },
): { days: HistoryDay[]; more: boolean } {
  const search = searchFor(query);
  const belongs = (record: Listed) => (record.kind === 'refund' ? 'sale' : record.kind) === kind;
  const days: HistoryDay[] = [];
  // No refund is older than its sale, so the oldest sale ends the list.
  const most = ledger.liveCounts[kind];
  let found = 0;
  let at = ledger.dayKeys.length - 1;
  for (; at >= 0 && found < Math.min(enough, most); at -= 1) {
    const day = ledger.days.get(ledger.dayKeys[at] ?? '');
    const records = day ? matchesOn(ledger, day, search).filter(belongs) : [];
    if (!day || records.length === 0) continue;
    const sum = tally(records);
    days.push({ dayKey: day.dayKey, records: records.reverse(), tally: sum });
    found += sum.counts[kind];
  }
  return { days, more: at >= 0 && found < most };
}

/** Indexes each day, newest first, so that no keystroke has to. */
export function* prepareSearch(ledger: Ledger): Steps<void> {
  for (const [done, dayKey] of [...ledger.dayKeys].reverse().entries()) {
    const day = ledger.days.get(dayKey);
    if (day) searchKeysOn(ledger, day);
    yield done / ledger.dayKeys.length;
  }
}
