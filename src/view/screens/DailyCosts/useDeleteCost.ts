import { useDelete } from '../../../hooks/useDelete';
import { useMoney } from '../../../hooks/useLedger';
import type { DailyCost } from '../../../shared/ledger/model/records';
import { removeCost } from '../../../shared/redux/ledger/recordThunks';

/** Deletes a cost after a confirmation, and resolves with whether it is gone. */
export function useDeleteCost() {
  const { confirmed } = useDelete();
  const money = useMoney();
  return (cost: DailyCost) =>
    confirmed('Cost', () => `${cost.label}, ${money.show(cost.amountCents)}.`, removeCost(cost));
}
