import type { Steps } from '../../utils/steps';
import type { Ledger } from '../model/ledger';
import { lists, undatedLists } from '../model/lists';
import { daysIn, recordsOn } from '../model/lookup';
import { isLive, type Stamped, type StoredRecord } from '../model/records';
import { writtenAt } from './stockList/importStamps';

// Times are stored in UTC, so they compare as text.

/** What is known of the files that hold this device's records. */
export interface Coverage {
  lastExportAt: string | null;
  /** The stamps in that export that were later than it, as a wrong clock makes them. */
  exportedAhead: string[];
  /** By device id: the time up to which an imported file held that device's records. */
  importedUpTo: Record<string, string>;
}

export function stampsAfter(instant: string, records: readonly StoredRecord[]): string[] {
  return [...new Set(records.map(([, record]) => writtenAt(record)).filter(at => at > instant))];
}

/** Records that came from a file are in that file. */
export function withImported(upTo: Coverage['importedUpTo'], records: readonly StoredRecord[]) {
  const latest = new Map(Object.entries(upTo));
  for (const [, record] of records) {
    const at = writtenAt(record);
    if (at > (latest.get(record.deviceId) ?? '')) latest.set(record.deviceId, at);
  }
  return Object.fromEntries(latest);
}

/** How many live records are in no file as they are now, and since when. Photos count apart. */
export function* unsavedRecords(ledger: Ledger, coverage: Coverage, now: string): Steps<Unsaved> {
  // A time still to come was set by a wrong clock, and would cover records not yet made.
  const upToNow = (instant?: string | null) => (instant && instant <= now ? instant : '');
  const exportedAt = upToNow(coverage.lastExportAt);
  const ahead = new Set(coverage.exportedAhead);
  const imported = new Map(Object.entries(coverage.importedUpTo));
  const unsaved = { count: 0, since: now };

  function visit(record: Stamped) {
    const at = writtenAt(record);
    if (at <= exportedAt || !isLive(record) || ahead.has(at)) return;
    const importedAt = imported.get(record.deviceId) ?? '';
    if (at <= (at > now ? importedAt : upToNow(importedAt))) return;
    unsaved.count += 1;
    if (at < unsaved.since) unsaved.since = at;
  }

  const days = daysIn(ledger, '', '9999-12-31');
  for (const [done, day] of days.entries()) {
    yield done / days.length;
    for (const [list, record] of recordsOn(day)) if (list !== 'photos') visit(record);
  }
  for (const list of undatedLists) ledger[lists[list].table].values().forEach(visit);
  return unsaved;
}

interface Unsaved {
  count: number;
  since: string;
}
