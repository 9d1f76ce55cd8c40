import type { Transaction } from '../shared/ledger/model/records';
import { useAppDispatch } from '../shared/redux/hooks';
import { loadHistory } from '../shared/redux/ledger/history';
import { openEntry } from '../shared/redux/session/sessionSlice';

/** Opens the entry sheet on a sale or deal that is stored. */
export function useEditEntry() {
  const dispatch = useAppDispatch();
  return async (record: Transaction) => {
    const { id, dayKey, kind } = record;
    // The sheet starts from the linked items, which an imported sale knows only by id.
    if (record.kind === 'sale' && record.inventoryItemIds.length > 0) await dispatch(loadHistory());
    dispatch(openEntry({ kind, edit: { id, dayKey } }));
  };
}
