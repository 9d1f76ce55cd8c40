import { prepareMarks } from '../../ledger/reports/calendarDays';
import { prepareSearch } from '../../ledger/reports/history';
import { paced } from '../../services/pace';
import { monthOf } from '../../utils/dates/monthGrid';
import { counted } from '../../utils/text';
import { changeSettings } from '../session/settingsSlice';
import { showProblem } from '../session/toastSlice';
import type { Thunk } from '../store';
import { selectLedger, selectToday } from './selectors';

/** Starts reading the rest of history, if that has not begun, and resolves when it is done. */
export const loadHistory = (): Thunk<Promise<void>> => (_, __, store) => store.loadAll();

/** Tells the seller of damaged lines, once each time that their number grows. */
export const reportDamage = (): Thunk<void> => (dispatch, getState) => {
  const { damagedLines } = getState().records;
  if (damagedLines <= getState().settings.damagedLinesReported) return;
  const lines = counted(damagedLines, 'damaged line');
  dispatch(showProblem(`Storage holds ${lines}, so a record may be missing. See More, Sync`));
  dispatch(changeSettings({ damagedLinesReported: damagedLines }));
};

export const retryUnreadable = (): Thunk<Promise<void>> => (_, __, store) => store.reload();

/** Readies this month's marks and search, in short slices. Days that are ready cost nothing. */
export const indexHistory = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  await dispatch(loadHistory());
  await paced(prepareMarks(selectLedger(getState()), monthOf(selectToday(getState()))));
  await paced(prepareSearch(selectLedger(getState())));
};
