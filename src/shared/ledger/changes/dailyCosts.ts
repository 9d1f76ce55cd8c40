import type { Ledger } from '../model/ledger';
import { isLive, type DailyCost, type StoredRecord } from '../model/records';
import { stamp, tombstone, type Moment } from '../model/stamps';

export type CostInput = Pick<DailyCost, 'id' | 'dayKey' | 'label' | 'amountCents'>;

export function saveCost(ledger: Ledger, input: CostInput, moment: Moment): StoredRecord[] {
  const previous = ledger.days.get(input.dayKey)?.costs.get(input.id);
  return [['dailyCosts', { ...previous, ...stamp(input.id, previous, moment), ...input }]];
}

export function deleteCost(
  ledger: Ledger,
  { id, dayKey }: Pick<DailyCost, 'id' | 'dayKey'>,
  moment: Moment,
): StoredRecord[] {
  const cost = ledger.days.get(dayKey)?.costs.get(id);
  return cost && isLive(cost) ? [['dailyCosts', tombstone(cost, moment)]] : [];
}
