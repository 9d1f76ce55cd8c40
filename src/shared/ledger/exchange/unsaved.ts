import { inSlices, type Steps } from '../../utils/steps';
import type { Ledger } from '../model/ledger';
import { daysIn, recordsOn, undatedRecords } from '../model/lookup';
import { priceOf } from '../model/prices';
import { isLive, type Stamped, type StoredRecord } from '../model/records';

// Times are stored in UTC, so they compare as text.

/** When this version of a record was made. A stock list stamps its cards long before that. */
const writtenAt = ({ createdAt, updatedAt, deletedAt }: Stamped) =>
  updatedAt >= createdAt ? updatedAt : (deletedAt ?? createdAt);

/** A card's price is written apart from it, once it has been changed. */
const versionsIn = ([list, record]: StoredRecord): Stamped[] =>
  list === 'inventory' && record.pricedBy !== undefined ? [record, priceOf(record)] : [record];

/** What is known of the files that hold this device's records. */
export interface Coverage {
  lastExportAt: string | null;
  /** The stamps in that export that were later than it, as a wrong clock makes them. */
  exportedAhead: string[];
  /** By device id: the time up to which an imported file held that device's records. */
  importedUpTo: Record<string, string>;
}

export function stampsAfter(instant: string, records: readonly StoredRecord[]): string[] {
  return [
    ...new Set(
      records
        .flatMap(versionsIn)
        .map(writtenAt)
        .filter(at => at > instant),
    ),
  ];
}

/** Records that came from a file are in that file. */
export function withImported(upTo: Coverage['importedUpTo'], records: readonly StoredRecord[]) {
  const latest = new Map(Object.entries(upTo));
  for (const record of records.flatMap(versionsIn)) {
    const at = writtenAt(record);
    if (at > (latest.get(record.deviceId) ?? '')) latest.set(record.deviceId, at);
  }
  return Object.fromEntries(latest);
}

/** How many records are in no file as they now are, deleted ones too, and since when. Pictures count apart. */
export function* unsavedRecords(ledger: Ledger, coverage: Coverage, now: string): Steps<Unsaved> {
  // A time still to come was set by a wrong clock, and would cover records not yet made.
  const upToNow = (instant?: string | null) => (instant && instant <= now ? instant : '');
  const exportedAt = upToNow(coverage.lastExportAt);
  const ahead = new Set(coverage.exportedAhead);
  const imported = new Map(Object.entries(coverage.importedUpTo));
  const unsaved = { count: 0, since: now };

  function isUnsaved(version: Stamped): boolean {
    const at = writtenAt(version);
    if (at <= exportedAt || ahead.has(at)) return false;
    const importedAt = imported.get(version.deviceId) ?? '';
    return at > (at > now ? importedAt : upToNow(importedAt));
  }
  function visit(stored: StoredRecord) {
    const version =
      stored[0] === 'photos' && isLive(stored[1]) ? undefined : versionsIn(stored).find(isUnsaved);
    if (!version) return;
    unsaved.count += 1;
    if (writtenAt(version) < unsaved.since) unsaved.since = writtenAt(version);
  }
  const days = daysIn(ledger, '', '9999-12-31');
  for (const [done, day] of days.entries()) {
    yield done / days.length;
    recordsOn(day).forEach(visit);
  }
  yield* inSlices(undatedRecords(ledger), [1, 1], slice => slice.forEach(visit));
  return unsaved;
}

interface Unsaved {
  count: number;
  since: string;
}
