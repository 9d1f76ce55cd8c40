import type { DailyCost } from '../../../shared/ledger/records';
import { removeCost } from '../../../shared/redux/recordThunks';
import { useDelete } from '../../elements/useDelete';
import { useMoney } from '../../elements/useLedger';

/** Deletes a cost after a confirmation, and resolves with whether it is gone. */
export function useDeleteCost() {
  const { confirmed } = useDelete();
  const money = useMoney();
  return (cost: DailyCost) =>
    confirmed('Cost', () => `${cost.label}, ${money.show(cost.amountCents)}.`, removeCost(cost));
}
