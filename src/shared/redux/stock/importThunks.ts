import { allOf } from '../../ledger/changes/bulk';
import type { ImportChoices, ReadList } from '../../ledger/exchange/stockList/choices';
import { importIdOf } from '../../ledger/exchange/stockList/identity';
import { planImport, type ImportReceipt } from '../../ledger/exchange/stockList/importing';
import { matchList } from '../../ledger/exchange/stockList/match';
import { readCards } from '../../ledger/exchange/stockList/reading/readCards';
import type { StockList } from '../../ledger/exchange/stockList/reading/stockList';
import { cardsOfImport, planUndo } from '../../ledger/exchange/stockList/undoImport';
import { newId } from '../../services/ids';
import { paced, within, type OnProgress } from '../../services/pace';
import { lastImport } from '../../services/storage/lastImport';
import { withRememberedColumns } from '../../services/sync/columnChoices';
import { readStockList } from '../../services/sync/readStockList';
import { transfer } from '../../services/sync/transfer';
import { momentOf, needEverything } from '../ledger/commit';
import { selectLedger, selectMoney, selectToday } from '../ledger/selectors';
import type { AppState, Thunk } from '../store';
import { runBulkChange, runWork } from '../work/runner';
import { lastImportRead, type LastImport } from './stockSlice';

export interface ListPreview extends ReadList {
  /** Names the import, so that Apply can be tried again. */
  id: string;
}

async function compare(
  state: AppState,
  list: StockList,
  onProgress: OnProgress,
): Promise<ListPreview> {
  const books = { ...selectMoney(state), code: state.records.currency.code };
  const reading = await paced(
    readCards(list, books, selectToday(state)),
    within(onProgress, 0, 0.5),
  );
  const match = await paced(
    matchList(selectLedger(state), list, reading, momentOf(state)),
    within(onProgress, 0.5, 1),
  );
  onProgress(1);
  return { id: importIdOf(match.listId, newId()), list, reading, match };
}

/** Says what a list holds, read with its roles, and how that differs from stock. */
export const previewList =
  (list: StockList): Thunk<Promise<ListPreview>> =>
  (dispatch, getState) =>
    dispatch(runWork('readList', onProgress => compare(getState(), list, onProgress)));

/** Asks for a file and previews it. Null when none is chosen. */
export const chooseList = (): Thunk<Promise<ListPreview | null>> => async (dispatch, getState) => {
  // A browser opens its picker only straight after a tap, so nothing is awaited before it.
  const file = await transfer.pick();
  if (!file) return null;
  const read = async (onProgress: OnProgress) => {
    const list = await readStockList(file, within(onProgress, 0, 0.3));
    return compare(getState(), await withRememberedColumns(list), within(onProgress, 0.3, 1));
  };
  return dispatch(runWork('readList', read)).finally(file.close);
};

const summaryOfImport = (
  { at, added, prices, recounted, costed, edits = [] }: ImportReceipt,
  finished: boolean,
): LastImport => ({
  at,
  finished,
  added,
  repriced: prices.length,
  recounted: recounted.length,
  costed: costed.length,
  edited: edits.length,
});

/** Looks up the import that can be undone. */
export const recallImport = (): Thunk<Promise<void>> => async dispatch => {
  const last = await lastImport.read().catch(() => null);
  dispatch(lastImportRead(last && summaryOfImport(last.receipt, last.finished)));
};

/** Stores a previewed list. On the free plan, all of its new cards must fit. */
export const applyList =
  (preview: ListPreview, choices: ImportChoices): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    await dispatch(
      runBulkChange('importList', async () => {
        const now = { id: preview.id, now: Date.now(), today: selectToday(getState()) };
        const { receipt, change } = planImport(preview, choices, now);
        await lastImport.prepare(receipt);
        return change;
      }),
    );
    await dispatch(recallImport());
  };

interface TouchedCards {
  used: number;
  edited: number;
  sharedCopies: number;
  isBuyIn: boolean;
}

/** What of the last import has since been used, only edited, or found to be another phone's too. */
export const touchedSinceImport =
  (): Thunk<Promise<TouchedCards>> => async (dispatch, getState) => {
    await dispatch(needEverything());
    const last = await lastImport.read();
    const receipt = last?.receipt ?? { id: '', added: 0 };
    const { deal, used, edited, sharedCopies } = cardsOfImport(selectLedger(getState()), receipt);
    return { used: used.length, edited: edited.length, sharedCopies, isBuyIn: !!deal };
  };

/** Takes the last import back, and resolves with how many of its items stay. */
export const undoImport =
  (evenEdited = false): Thunk<Promise<number>> =>
  async dispatch => {
    let kept = 0;
    await dispatch(
      runBulkChange('undoList', async ledger => {
        const last = await lastImport.read();
        if (!last) return allOf();
        const plan = planUndo(ledger, last.receipt, evenEdited);
        kept = plan.kept;
        return plan.change;
      }),
    );
    await lastImport.forget();
    dispatch(lastImportRead(null));
    return kept;
  };
