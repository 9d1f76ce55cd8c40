import type { Transaction } from '../shared/ledger/model/records';
import { useAppDispatch } from '../shared/redux/hooks';
import { openEntry } from '../shared/redux/session/sessionSlice';

/** Opens the entry sheet on a sale or deal that is stored. */
export function useEditEntry() {
  const dispatch = useAppDispatch();
  return ({ id, dayKey, kind }: Transaction) => dispatch(openEntry({ kind, edit: { id, dayKey } }));
}
