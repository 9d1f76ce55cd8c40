import isEqual from 'lodash-es/isEqual';
import { hasRecords } from '../../ledger/reports/hasRecords';
import { storedDraft } from '../../services/drafts';
import { lastImport } from '../../services/storage/lastImport';
import { currencyOf } from '../../utils/moneyText';
import { Refusal } from '../../utils/refusal';
import { noteSettings } from '../session/settingsSlice';
import { hideToast } from '../session/toastSlice';
import { lastImportRead } from '../stock/stockSlice';
import type { AppState, Thunk } from '../store';
import { tasks } from '../work/tasks';
import { loadHistory } from '../ledger/history';
import { selectPartial } from '../ledger/selectors';

/** No stored record would change its meaning with the currency. */
export const selectCurrencyOpen = (state: AppState) =>
  state.records.loaded && !selectPartial(state) && !hasRecords(state.records.ledger);

/**
 * The last step before the books take another currency. What still waits to be stored refuses it,
 * and what could be undone no longer can be. `jobId` is the work that makes the change, if any.
 */
export const leaveCurrency =
  (jobId?: string): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const draft = await storedDraft.read();
    const { session, jobs } = getState();
    const waiting = [
      session.parked.length > 0 && 'a sale or deal is on hold. Finish or discard it on Sell',
      (draft || session.entry.request) && 'a form is open. Close it, and try again',
      jobs.some(job => job.id !== jobId && tasks[job.task].makes === 'records') &&
        'records are being stored. Try again when that has finished',
    ].find(Boolean);
    if (waiting) throw new Refusal(`The currency cannot change while ${waiting}`);
    dispatch(hideToast());
    await lastImport.forget();
    dispatch(lastImportRead(null));
  };

export const changeCurrency =
  (code: string): Thunk<Promise<void>> =>
  async (dispatch, getState, store) => {
    await dispatch(loadHistory());
    if (!selectCurrencyOpen(getState())) {
      throw new Refusal('The currency can be changed only while there are no records');
    }
    const currency = currencyOf(code);
    if (isEqual(currency, getState().records.currency)) return;
    await store.changeCurrency({ currency, prepare: () => dispatch(leaveCurrency()) });
    await dispatch(keepSpareCurrency());
  };

/** Keeps the currency with the settings too, so that a torn header does not lose it. */
export const keepSpareCurrency = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  const { currency } = getState().records;
  if (!isEqual(currency, getState().settings.currency)) await dispatch(noteSettings({ currency }));
};
