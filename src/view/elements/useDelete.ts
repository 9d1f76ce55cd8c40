import { useAsk } from '../../design-system/components/Dialog';
import { deletionEffects } from '../../shared/ledger/consequences';
import { kindLabels, type InventoryItem, type Transaction } from '../../shared/ledger/records';
import { failureMessage, needEverything } from '../../shared/redux/commit';
import { useAppDispatch, useAppStore } from '../../shared/redux/hooks';
import { removeItem, removeTransaction } from '../../shared/redux/recordThunks';
import { selectLedger, selectMoney } from '../../shared/redux/selectors';
import type { Thunk } from '../../shared/redux/store';
import { showProblem, showToast } from '../../shared/redux/toastSlice';
import { summaryOf } from './transactionText';

/** Deletes after a confirmation. Each call resolves with whether the record is gone. */
export function useDelete() {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const ask = useAsk();

  async function confirmed(
    noun: string,
    describe: () => string | Promise<string>,
    remove: Thunk<Promise<unknown>>,
  ): Promise<boolean> {
    try {
      const sure = await ask({
        title: `Delete this ${noun.toLowerCase()}?`,
        message: await describe(),
        answers: [{ label: 'Delete', variant: 'danger' }],
      });
      if (!sure) return false;
      await dispatch(remove);
      dispatch(showToast(`${noun} deleted`));
      return true;
    } catch (error) {
      dispatch(showProblem(failureMessage(error)));
      return false;
    }
  }

  async function describeTransaction(record: Transaction) {
    if (record.kind !== 'sale') await dispatch(needEverything());
    const state = store.getState();
    const effects = deletionEffects(selectLedger(state), record);
    return [`${summaryOf(record, selectMoney(state))}.`, ...effects].join(' ');
  }

  return {
    confirmed,
    transaction: (record: Transaction) =>
      confirmed(
        kindLabels[record.kind],
        () => describeTransaction(record),
        removeTransaction(record),
      ),
    item: (item: InventoryItem) =>
      confirmed(
        'Card',
        () => `${item.name} will leave inventory. Past sales keep their cost and profit.`,
        removeItem(item.id),
      ),
  };
}
