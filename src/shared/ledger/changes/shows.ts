import { derivedId } from '../../utils/derivedId';
import { foldText, sameName } from '../../utils/text';
import type { Ledger } from '../model/ledger';
import { isLive, type Show, type StoredRecord } from '../model/records';
import { stamp, type Moment } from '../model/stamps';

export type ShowInput = Pick<Show, 'id' | 'name' | 'from' | 'to' | 'taxRate' | 'taxAdded'>;

/** The id to save a form's show under. Two phones that name one show, from the same day, make one record. */
export function showIdOf(
  ledger: Ledger,
  { id, name, from }: Pick<Show, 'id' | 'name' | 'from'>,
): string {
  const shared = derivedId('show', foldText(name), from);
  const twin = ledger.shows.get(shared);
  const free = !twin || (isLive(twin) && sameName(twin.name, name) && twin.from === from);
  return free && !ledger.shows.get(id) ? shared : id;
}

export function saveShow(ledger: Ledger, input: ShowInput, moment: Moment): StoredRecord[] {
  const previous = ledger.shows.get(input.id);
  return [['shows', { ...previous, ...stamp(input.id, previous, moment), ...input }]];
}
