import { Refusal } from '../../utils/refusal';
import type { Ledger } from '../model/ledger';
import { storedVersion } from '../model/lookup';
import { isLive, type StoredRecord } from '../model/records';
import { stamp, tombstone, type Moment } from '../model/stamps';

/** What a seller's action stored, and what each record replaced. A class, so Redux leaves it be. */
export class Change {
  readonly steps: readonly { now: StoredRecord; was: StoredRecord | undefined }[];

  constructor(steps: Change['steps']) {
    this.steps = steps;
  }

  static to(ledger: Ledger, records: readonly StoredRecord[]): Change {
    return new Change(records.map(now => ({ now, was: storedVersion(ledger, now) })));
  }

  /** Several changes, to different records, as one. */
  static of(changes: readonly Change[]): Change {
    return new Change(changes.flatMap(change => change.steps));
  }
}

/** Deletes a record of any list. Stock and cost follow from the tombstone. */
export function deleteRecord(ledger: Ledger, stored: StoredRecord, moment: Moment): StoredRecord[] {
  const [list, record] = storedVersion(ledger, stored) ?? [];
  return record && isLive(record) ? [[list, tombstone(record, moment)] as StoredRecord] : [];
}

/** The records as they were before a change, saved again. So an Undo syncs, and can be undone. */
export function undoChange(ledger: Ledger, { steps }: Change, moment: Moment): StoredRecord[] {
  return steps.flatMap(({ now, was }) => {
    const current = storedVersion(ledger, now)?.[1];
    if (current?.updatedAt !== now[1].updatedAt) {
      throw new Refusal('It has been changed since, so it cannot be undone');
    }
    if (!was || !isLive(was[1])) return deleteRecord(ledger, now, moment);
    return [[was[0], { ...was[1], ...stamp(current.id, current, moment) }] as StoredRecord];
  });
}
