import { correctionEffects } from '../../ledger/changes/consequences';
import { deleteCost, saveCost, type CostInput } from '../../ledger/changes/dailyCosts';
import { deleteItem, saveItem, stockDeal, type ItemInput } from '../../ledger/changes/items';
import {
  deleteTransaction,
  saveTransaction,
  type TransactionInput,
} from '../../ledger/changes/transactions';
import { findTransaction } from '../../ledger/model/lookup';
import type { DailyCost, StoredRecord, TransactionRef } from '../../ledger/model/records';
import { hideToast, showProblem, showToast } from '../session/toastSlice';
import type { Thunk } from '../store';
import { commit, momentOf, needEverything } from './commit';
import { selectLedger } from './selectors';

type Change = Thunk<Promise<StoredRecord[]>>;

/** A change that reads stock, which only the whole ledger can tell. */
const withStock =
  (change: Change): Change =>
  async dispatch => {
    await dispatch(needEverything());
    return dispatch(change);
  };

export const storeTransaction =
  (input: TransactionInput): Change =>
  (dispatch, getState) => {
    const change = commit((ledger, moment) => saveTransaction(ledger, input, moment));
    const correctsDeal = input.kind !== 'sale' && findTransaction(selectLedger(getState()), input);
    return dispatch(input.links.length > 0 || correctsDeal ? withStock(change) : change);
  };

/** What saving an edited deal would correct besides the deal itself, or null. */
export const previewCorrection =
  (input: TransactionInput): Thunk<Promise<string | null>> =>
  async (dispatch, getState) => {
    await dispatch(needEverything());
    return correctionEffects(
      saveTransaction(selectLedger(getState()), input, momentOf(getState())),
    );
  };

export const removeTransaction = (ref: TransactionRef): Change =>
  commit((ledger, moment) => deleteTransaction(ledger, ref, moment));

export const undoTransaction =
  (ref: TransactionRef): Thunk<Promise<void>> =>
  async dispatch => {
    dispatch(hideToast());
    await dispatch(removeTransaction(ref)).then(
      () => dispatch(showToast('Undone')),
      () => dispatch(showProblem('Undo could not be stored, so the record is still in History')),
    );
  };

export const storeItem = (input: ItemInput): Change =>
  withStock(commit((ledger, moment) => saveItem(ledger, input, moment)));

export const removeItem = (id: string): Change =>
  commit((ledger, moment) => deleteItem(ledger, id, moment));

export const storeDealItems = (batch: Parameters<typeof stockDeal>[1]): Change =>
  withStock(commit((ledger, moment) => stockDeal(ledger, batch, moment)));

export const storeCost = (input: CostInput): Change =>
  commit((ledger, moment) => saveCost(ledger, input, moment));

export const removeCost = (cost: DailyCost): Change =>
  commit((ledger, moment) => deleteCost(ledger, cost, moment));
