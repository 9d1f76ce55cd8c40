import { useDelete } from '../../../hooks/useDelete';
import { useMoney } from '../../../hooks/useLedger';
import type { DailyCost } from '../../../shared/ledger/model/records';

/** Deletes a cost after a confirmation, and resolves with whether it is gone. */
export function useDeleteCost() {
  const remove = useDelete();
  const { show } = useMoney();
  return (cost: DailyCost) =>
    remove.record(['dailyCosts', cost], `${cost.label}, ${show(cost.amountCents)}.`, 'Cost');
}
