import { Change, deleteRecord } from '../../ledger/changes/change';
import { costSentences, effectsOf, type Effects } from '../../ledger/changes/consequences';
import { saveRefund, type RefundInput } from '../../ledger/changes/refunds';
import { deleteItem, saveItem, type ItemInput } from '../../ledger/changes/stock/items';
import { saveTransaction, type TransactionInput } from '../../ledger/changes/transactions';
import type { Ledger } from '../../ledger/model/ledger';
import { findTransaction } from '../../ledger/model/lookup';
import type { StoredRecord, TransactionRef } from '../../ledger/model/records';
import type { DayKey } from '../../utils/dates/days';
import type { Thunk } from '../store';
import { commit, commitWithStock, momentOf, needEverything, type Build } from './commit';
import { selectLedger, selectMoney } from './selectors';

type Storing = Thunk<Promise<Change>>;

/** A write that seemed to fail may have landed, on the day of that try. It then stays there. */
function onItsDay<Input extends TransactionRef>(
  ledger: Ledger,
  input: Input,
  triedOn?: DayKey,
): Input {
  const day = triedOn && ledger.days.get(triedOn);
  const landed = day && (day.transactions.has(input.id) || day.refunds.has(input.id));
  return landed ? { ...input, dayKey: day.dayKey } : input;
}

/** Stores a sale or a deal, with the cards that a deal adds to inventory. */
export const storeTransaction =
  (input: TransactionInput, triedOn?: DayKey): Storing =>
  (dispatch, getState) => {
    const build: Build = (ledger, moment) =>
      saveTransaction(ledger, onItsDay(ledger, input, triedOn), moment);
    const edits = findTransaction(selectLedger(getState()), input);
    const readsStock = input.lines.some(line => line.itemId) || input.stocking || edits;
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
    const { recosted, profitCents, untrackedCents } = effects;
    const recosts = Object.values(recosted).some(count => count > 0) || untrackedCents > 0;
    // Cards that join a deal are bound to move its other cards' costs.
    const surprises = profitCents !== 0 || (recosts && !input.stocking);
    return surprises ? costSentences(effects, selectMoney(getState()).show).join(' ') : null;
  };

export const removeRecord = (stored: StoredRecord): Storing =>
  commit((ledger, moment) => deleteRecord(ledger, stored, moment));

export const storeItem = (input: ItemInput): Storing =>
  commitWithStock((ledger, moment) => saveItem(ledger, input, moment));

export const removeItem = (input: Parameters<typeof deleteItem>[1]): Storing =>
  commitWithStock((ledger, moment) => deleteItem(ledger, input, moment));

export const storeRefund = (input: RefundInput, triedOn?: DayKey): Storing =>
  commitWithStock((ledger, moment) => saveRefund(ledger, onItsDay(ledger, input, triedOn), moment));
