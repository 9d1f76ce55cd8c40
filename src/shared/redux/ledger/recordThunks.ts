import { Change, deleteRecord } from '../../ledger/changes/change';
import { costSentences, effectsOf, type Effects } from '../../ledger/changes/consequences';
import { saveCost, type CostInput } from '../../ledger/changes/dailyCosts';
import { saveDealWithCards, stockDeal, type IncomingList } from '../../ledger/changes/dealCards';
import { deleteItem, saveItem, type ItemInput } from '../../ledger/changes/items';
import { saveRefund, type RefundInput } from '../../ledger/changes/refunds';
import { saveTransaction, type TransactionInput } from '../../ledger/changes/transactions';
import { findTransaction } from '../../ledger/model/lookup';
import type { StoredRecord } from '../../ledger/model/records';
import type { Thunk } from '../store';
import { commit, commitWithStock, momentOf, needEverything } from './commit';
import { selectLedger, selectMoney } from './selectors';

type Storing = Thunk<Promise<Change>>;
type Build = Parameters<typeof commit>[0];

/** Stores a sale or deal, and with `cards` the cards that a deal brings in, as one change. */
export const storeTransaction =
  (input: TransactionInput, cards?: IncomingList): Storing =>
  (dispatch, getState) => {
    const build: Build = (ledger, moment) =>
      cards
        ? saveDealWithCards(ledger, input, cards, moment)
        : saveTransaction(ledger, input, moment);
    const correctsDeal = input.kind !== 'sale' && findTransaction(selectLedger(getState()), input);
    const readsStock = input.links.length > 0 || cards || correctsDeal;
    return dispatch(readsStock ? commitWithStock(build) : commit(build));
  };

/** What a change would do, without making it. */
export const preview =
  (build: Build): Thunk<Promise<Effects>> =>
  async (dispatch, getState) => {
    await dispatch(needEverything());
    const ledger = selectLedger(getState());
    return effectsOf(ledger, build(ledger, momentOf(getState())));
  };

/** What saving an edit would do to other records' costs, in whole sentences. Null when nothing. */
export const previewCorrection =
  (input: TransactionInput): Thunk<Promise<string | null>> =>
  async (dispatch, getState) => {
    const effects = await dispatch(
      preview((ledger, moment) => saveTransaction(ledger, input, moment)),
    );
    return costSentences(effects, selectMoney(getState()).show).join(' ') || null;
  };

export const removeRecord = (stored: StoredRecord): Storing =>
  commit((ledger, moment) => deleteRecord(ledger, stored, moment));

export const storeItem = (input: ItemInput): Storing =>
  commitWithStock((ledger, moment) => saveItem(ledger, input, moment));

export const removeItem = (input: Parameters<typeof deleteItem>[1]): Storing =>
  commitWithStock((ledger, moment) => deleteItem(ledger, input, moment));

export const storeDealItems = (list: Parameters<typeof stockDeal>[1]): Storing =>
  commitWithStock((ledger, moment) => stockDeal(ledger, list, moment));

export const storeRefund = (input: RefundInput): Storing =>
  commitWithStock((ledger, moment) => saveRefund(ledger, input, moment));

export const storeCost = (input: CostInput): Storing =>
  commit((ledger, moment) => saveCost(ledger, input, moment));
