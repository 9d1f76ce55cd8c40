import { inSlices, type Steps } from '../../utils/steps';
import type { Ledger } from '../model/ledger';
import type { StoredRecord } from '../model/records';
import type { Moment } from '../model/stamps';

/** A change to many records. It is worked out in steps, and stored whole or not at all. */
export type BulkChange = (ledger: Ledger, moment: Moment) => Steps<StoredRecord[]>;

/** The bulk change that does the same to each member of a list. */
export function changeEach<T>(
  members: readonly T[],
  change: (ledger: Ledger, member: T, moment: Moment) => StoredRecord[],
): BulkChange {
  return function* (ledger, moment) {
    const records: StoredRecord[] = [];
    yield* inSlices(members, [0, 1], slice =>
      slice.forEach(member => records.push(...change(ledger, member, moment))),
    );
    return records;
  };
}

/** Several bulk changes, to different records, as one. */
export function allOf(...changes: BulkChange[]): BulkChange {
  return function* (ledger, moment) {
    let records: StoredRecord[] = [];
    for (const change of changes) records = records.concat(yield* change(ledger, moment));
    return records;
  };
}
