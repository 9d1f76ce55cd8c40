import type { DayKey } from '../../utils/days';
import { perObject } from '../../utils/memo';
import type { Steps } from '../../utils/steps';
import { foldText } from '../../utils/text';
import type { Day, Ledger } from '../model/ledger';
import { inTimeOrder, transactionsOf } from '../model/lookup';
import { methodLabels, methodOf, type Kind, type Transaction } from '../model/records';
import { tally, type Tally } from './totals';

export interface HistoryDay {
  dayKey: DayKey;
  /** Newest first. */
  records: Transaction[];
  tally: Tally;
}

// Private-use characters, so that no match runs from one field or record into the next.
const FIELD_END = '\ue000';
const RECORD_END = '\ue001';
const ENDS = /[\ue000\ue001]/g;

function searchText(record: Transaction): string {
  const given = record.kind === 'tradein' ? (record.lines ?? []).map(line => line.name) : [];
  return [...record.cardNames, ...given, methodLabels[methodOf(record)], record.notes]
    .map(field => field.replace(ENDS, ''))
    .join(FIELD_END);
}

/** A day's records as one folded string, in the order of its map. */
const searchIndex = perObject((day: Day) =>
  foldText(Array.from(day.transactions.values(), searchText).join(RECORD_END)),
);

function matches(day: Day, needle: string): Transaction[] {
  if (needle === '') return transactionsOf(day);
  const index = searchIndex(day);
  if (!index.includes(needle)) return [];
  const texts = index.split(RECORD_END);
  return inTimeOrder([...day.transactions.values()].filter((_, at) => texts[at]?.includes(needle)));
}

/** Indexes each day, newest first, so that no keystroke has to. */
export function* prepareSearch(ledger: Ledger): Steps<void> {
  for (const [done, dayKey] of [...ledger.dayKeys].reverse().entries()) {
    const day = ledger.days.get(dayKey);
    if (day) searchIndex(day);
    yield done / ledger.dayKeys.length;
  }
}

/** The newest days that have matching records, stopping once `enough` records are found. */
export function historyPage(
  ledger: Ledger,
  { kind, query, enough }: { kind: Kind; query: string; enough: number },
): { days: HistoryDay[]; more: boolean } {
  const needle = foldText(query.replace(ENDS, ''));
  const days: HistoryDay[] = [];
  const most = ledger.liveCounts[kind];
  let found = 0;
  let at = ledger.dayKeys.length - 1;
  for (; at >= 0 && found < Math.min(enough, most); at -= 1) {
    const day = ledger.days.get(ledger.dayKeys[at] ?? '');
    const records = day ? matches(day, needle).filter(record => record.kind === kind) : [];
    if (!day || records.length === 0) continue;
    days.push({ dayKey: day.dayKey, records: records.reverse(), tally: tally(records) });
    found += records.length;
  }
  return { days, more: at >= 0 && found < most };
}
