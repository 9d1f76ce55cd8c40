import { useAsk } from '../design-system/components/Dialog';
import { deletionEffects } from '../shared/ledger/changes/consequences';
import { kindLabels, type InventoryItem, type Transaction } from '../shared/ledger/model/records';
import { useAppDispatch, useAppStore } from '../shared/redux/hooks';
import { failureMessage, needEverything } from '../shared/redux/ledger/commit';
import { removeItem, removeTransaction } from '../shared/redux/ledger/recordThunks';
import { selectLedger, selectMoney } from '../shared/redux/ledger/selectors';
import { showProblem, showToast } from '../shared/redux/session/toastSlice';
import type { Thunk } from '../shared/redux/store';
import { summaryOf } from '../view/elements/records/transactionText';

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
