import { hasFreeSlots } from '../../ledger/changes/limits';
import {
  planImport,
  type ImportChoices,
  type ImportReceipt,
} from '../../ledger/exchange/stockList/importing';
import { matchList, type ListMatch } from '../../ledger/exchange/stockList/match';
import {
  readCards,
  type ListReading,
  type StockList,
} from '../../ledger/exchange/stockList/reading/readCards';
import { planUndo } from '../../ledger/exchange/stockList/undoImport';
import { newId } from '../../services/ids';
import { paced, within, type OnProgress } from '../../services/pace';
import { lastImport } from '../../services/storage/lastImport';
import { readStockList } from '../../services/sync/readStockList';
import { transfer } from '../../services/sync/transfer';
import { LimitReached, needEverything } from '../ledger/commit';
import { selectLedger, selectMoney, selectToday } from '../ledger/selectors';
import { selectPremium } from '../session/settingsSlice';
import type { Thunk } from '../store';
import { stockChanged } from './stockSlice';
import { stockWork, storeSlices } from './stockWork';

export interface ListPreview {
  /** Names the import, so that Apply can be tried again. */
  id: string;
  list: StockList;
  reading: ListReading;
  match: ListMatch;
}

/** Says what a list holds, read with its roles, and how that differs from stock. */
export const previewList =
  (list: StockList, onProgress: OnProgress): Thunk<Promise<ListPreview>> =>
  async (dispatch, getState) => {
    await dispatch(needEverything());
    const books = { ...selectMoney(getState()), code: getState().records.currency.code };
    const steps = readCards(list, books, selectToday(getState()));
    const reading = await paced(steps, within(onProgress, 0, 0.5));
    const matching = matchList(selectLedger(getState()), reading.cards);
    return {
      id: newId(),
      list,
      reading,
      match: await paced(matching, within(onProgress, 0.5, 1)),
    };
  };

/** Asks for a file and previews it. Null when none is chosen. */
export const chooseList =
  (onProgress: OnProgress): Thunk<Promise<ListPreview | null>> =>
  async dispatch => {
    // A browser opens its picker only straight after a tap, so nothing is awaited before it.
    const file = await transfer.pick();
    if (!file) return null;
    const list = await readStockList(file, within(onProgress, 0, 0.3)).finally(file.close);
    return dispatch(previewList(list, within(onProgress, 0.3, 1)));
  };

const remembered = ({ at, added, prices, recounted, costed }: ImportReceipt, finished: boolean) =>
  stockChanged({
    lastImport: {
      ...{ at, finished, added },
      ...{ repriced: prices.length, recounted: recounted.length, costed: costed.length },
    },
  });

/** Stores a previewed list. On the free plan, all of its new cards must fit. */
export const applyList =
  ({ id, match }: ListPreview, choices: ImportChoices): Thunk<Promise<void>> =>
  (dispatch, getState) =>
    dispatch(
      stockWork('import', async pause => {
        const wanted = match.additions.length;
        const fits = () => wanted === 0 || hasFreeSlots(selectLedger(getState()), 'item', wanted);
        if (!selectPremium(getState()) && !fits()) throw new LimitReached('item', wanted);
        const now = { id, now: Date.now(), today: selectToday(getState()) };
        const { receipt, slices } = planImport(match, choices, now);
        await lastImport.begin(receipt);
        dispatch(remembered(receipt, false));
        const stopped = 'The import stopped part-way. Free some space, then tap Apply to finish';
        await dispatch(storeSlices(slices, pause, stopped));
        await lastImport.finish();
        dispatch(remembered(receipt, true));
      }),
    );

/** Looks for an import of an earlier launch. */
export const recallImport = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  const last = await lastImport.read().catch(() => null);
  if (last && !getState().stock.lastImport) dispatch(remembered(last.receipt, last.finished));
};

/** Takes the last import back, and resolves with how many of its items had been used and so stay. */
export const undoImport = (): Thunk<Promise<number>> => (dispatch, getState) =>
  dispatch(
    stockWork('undo', async pause => {
      const last = await lastImport.read();
      let kept = 0;
      if (last) {
        const undo = planUndo(selectLedger(getState()), last.receipt);
        const stopped = 'Undo stopped part-way. Free some space and try again to finish';
        await dispatch(storeSlices(undo.slices, pause, stopped));
        await lastImport.forget();
        kept = undo.kept;
      }
      dispatch(stockChanged({ lastImport: null }));
      return kept;
    }),
  );
