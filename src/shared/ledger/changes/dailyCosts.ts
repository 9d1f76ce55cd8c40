import type { Ledger } from '../model/ledger';
import { type DailyCost, type StoredRecord } from '../model/records';
import { stamp, type Moment } from '../model/stamps';

export type CostInput = Pick<DailyCost, 'id' | 'dayKey' | 'label' | 'amountCents' | 'fromBox'>;

export function saveCost(ledger: Ledger, input: CostInput, moment: Moment): StoredRecord[] {
  const previous = ledger.days.get(input.dayKey)?.costs.get(input.id);
  return [['dailyCosts', { ...previous, ...stamp(input.id, previous, moment), ...input }]];
}
