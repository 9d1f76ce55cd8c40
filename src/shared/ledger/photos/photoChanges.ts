import xorBy from 'lodash-es/xorBy';
import type { DayKey } from '../../utils/dates/days';
import { Change } from '../changes/change';
import type { Ledger } from '../model/ledger';
import { storedVersion } from '../model/lookup';
import { isLive, type Photo, type StoredRecord } from '../model/records';
import { stamp, tombstone, type Moment } from '../model/stamps';
import { fileNameOf, findOwner, photosOf, type PhotoOwner, type PhotoSize } from './photos';

interface Pending extends PhotoOwner {
  /** The photo's id. */
  id: string;
  /** The seller has settled on it: with Done in a form, and at once anywhere else. */
  confirmed: boolean;
}

export interface Addition extends Pending {
  action: 'add';
  /** What a message calls it. */
  label: string;
  /** The name of the original in temporary storage. */
  source: string;
  size?: PhotoSize;
  /** Its file is in the photo folder. */
  ready: boolean;
  pickedAt: number;
  /** The day on which it was picked, which an item's photo keeps. */
  dayKey: DayKey;
}

interface Removal extends Pending {
  action: 'remove';
  /** The record's `updatedAt` at the time. A later one shows that the form was saved. */
  ownerVersion: string | null;
}

/** A change to a record's photos that is not in the ledger yet. */
export type PhotoChange = Addition | Removal;

export const isAddition = (change: PhotoChange) => change.action === 'add';

export function removedIds(changes: readonly PhotoChange[]): Set<string> {
  return new Set(changes.filter(change => !isAddition(change)).map(change => change.id));
}

/** The row that an addition becomes. */
export function rowOf(addition: Addition, dayKey: DayKey, deviceId: string): Photo {
  const { id, ownerType, ownerId, pickedAt, size = { width: 0, height: 0 } } = addition;
  const stamps = stamp(id, undefined, { now: pickedAt, deviceId, random: () => 0 });
  return { ...stamps, ownerType, ownerId, fileName: fileNameOf(id), ...size, dayKey };
}

/**
 * The rows for the confirmed changes that can be made now, and which changes that finishes.
 * Making a change twice stores nothing the second time.
 */
export function joinChanges(ledger: Ledger, changes: readonly PhotoChange[], moment: Moment) {
  const due = changes.filter(change => change.confirmed);
  const removed = removedIds(due);
  const entries: StoredRecord[] = [];
  const finished = due.filter(change => {
    const owner = findOwner(ledger, change);
    if (!owner) return false;
    if (!isAddition(change)) {
      const photo = ledger.ownerPhotos.get(owner.id)?.find(({ id }) => id === change.id);
      if (photo) entries.push(['photos', tombstone(photo, moment)]);
      return true;
    }
    if (removed.has(change.id)) return true;
    const dayKey = 'kind' in owner ? owner.dayKey : change.dayKey;
    if (change.ready && !ledger.days.get(dayKey)?.photos.has(change.id)) {
      entries.push(['photos', rowOf(change, dayKey, moment.deviceId)]);
    }
    return change.ready;
  });
  return { entries, finished };
}

/**
 * Whether a change is still wanted when the app stopped and its form did not come back. A photo
 * joins any record that exists, since losing one is worse than keeping one too many.
 */
export function outlivesForm(ledger: Ledger, change: PhotoChange): boolean {
  const owner = findOwner(ledger, change);
  if (!owner) return false;
  return change.confirmed || isAddition(change) || change.ownerVersion !== owner.updatedAt;
}

/** What these changes stored between two ledgers, for Undo to take back. */
export function changeOfPhotos(
  before: Ledger,
  after: Ledger,
  ownerId: string,
  changes: readonly PhotoChange[],
): Change {
  const ids = new Set(changes.map(change => change.id));
  const moved = xorBy(photosOf(before, ownerId), photosOf(after, ownerId), 'id');
  const stored = moved.flatMap(photo => {
    const now = ids.has(photo.id) && storedVersion<StoredRecord>(after, ['photos', photo]);
    return now ? [now] : [];
  });
  return Change.to(before, stored);
}

/** By owner id: how many more photos a record has once a change is undone. */
export function photosGainedByUndo({ steps }: Change): Map<string, number> {
  const gains = new Map<string, number>();
  for (const {
    now: [list, photo],
    was,
  } of steps) {
    if (list !== 'photos') continue;
    const gain = Number(!!was && isLive(was[1])) - Number(isLive(photo));
    gains.set(photo.ownerId, (gains.get(photo.ownerId) ?? 0) + gain);
  }
  return gains;
}
