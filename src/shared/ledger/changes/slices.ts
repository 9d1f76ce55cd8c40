import chunk from 'lodash-es/chunk';
import type { Ledger } from '../model/ledger';
import type { StoredRecord } from '../model/records';
import type { Moment } from '../model/stamps';

export const RECORDS_PER_SLICE = 1000;

/** One atomic part of a change to many cards. A sale can be stored between two of them. */
export type Slice = (ledger: Ledger, moment: Moment) => StoredRecord[];

export function slicesOf<T>(
  list: readonly T[],
  build: (ledger: Ledger, member: T, moment: Moment) => StoredRecord[],
): Slice[] {
  return chunk(list, RECORDS_PER_SLICE).map(
    part => (ledger, moment) => part.flatMap(member => build(ledger, member, moment)),
  );
}
