import type { Ledger } from '../model/ledger';
import { lists, type RecordIn } from '../model/lists';
import type { Stamped, StoredRecord } from '../model/records';
import { stamp, type Moment } from '../model/stamps';

// Money of a day that no card comes with: costs, cash moves and payouts.

type MoneyList = 'dailyCosts' | 'cashMoves' | 'payouts';

/** A record as its form gives it, under the name of its list. */
export type MoneyRecord = {
  [List in MoneyList]: [List, Omit<RecordIn<List>, keyof Stamped> & { id: string }];
}[MoneyList];

export function saveMoney(
  ledger: Ledger,
  [list, input]: MoneyRecord,
  moment: Moment,
): StoredRecord[] {
  const previous = ledger.days.get(input.dayKey)?.[lists[list].table].get(input.id);
  return [[list, { ...previous, ...stamp(input.id, previous, moment), ...input }] as StoredRecord];
}
