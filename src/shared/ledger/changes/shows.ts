import type { Ledger } from '../model/ledger';
import type { Show, StoredRecord } from '../model/records';
import { stamp, type Moment } from '../model/stamps';

export type ShowInput = Pick<Show, 'id' | 'name' | 'from' | 'to' | 'taxRate' | 'taxAdded'>;

export function saveShow(ledger: Ledger, input: ShowInput, moment: Moment): StoredRecord[] {
  const previous = ledger.shows.get(input.id);
  return [['shows', { ...previous, ...stamp(input.id, previous, moment), ...input }]];
}
