import type { Steps } from '../../utils/steps';
import type { Ledger } from '../model/ledger';
import { lists, undatedLists } from '../model/lists';
import { daysIn, recordsOn } from '../model/lookup';
import { isLive, type Stamped, type StoredRecord } from '../model/records';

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
  const ahead = records.filter(([, record]) => record.updatedAt > instant);
  return [...new Set(ahead.map(([, record]) => record.updatedAt))];
}

/** Records that came from a file are in that file. */
export function withImported(upTo: Coverage['importedUpTo'], records: readonly StoredRecord[]) {
  const latest = new Map(Object.entries(upTo));
  for (const [, { deviceId, updatedAt }] of records) {
    if (updatedAt > (latest.get(deviceId) ?? '')) latest.set(deviceId, updatedAt);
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
    const { updatedAt, deviceId } = record;
    if (updatedAt <= exportedAt || !isLive(record) || ahead.has(updatedAt)) return;
    const importedAt = imported.get(deviceId) ?? '';
    if (updatedAt <= (updatedAt > now ? importedAt : upToNow(importedAt))) return;
    unsaved.count += 1;
    if (updatedAt < unsaved.since) unsaved.since = updatedAt;
  }

  const days = daysIn(ledger, '', '9999-12-31');
  for (const [at, day] of days.entries()) {
    yield at / days.length;
    for (const [list, record] of recordsOn(day)) if (list !== 'photos') visit(record);
  }
  for (const list of undatedLists) ledger[lists[list].home].values().forEach(visit);
  return unsaved;
}

interface Unsaved {
  count: number;
  since: string;
}
