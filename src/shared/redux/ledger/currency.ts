import isEqual from 'lodash-es/isEqual';
import { hasRecords } from '../../ledger/reports/hasRecords';
import { currencyOf } from '../../utils/moneyText';
import { Refusal } from '../../utils/refusal';
import { noteSettings } from '../session/settingsSlice';
import type { AppState, Thunk } from '../store';
import { loadHistory } from './history';

/** No stored amount would change its meaning with the currency. */
export const selectCurrencyOpen = ({ records }: AppState) =>
  records.loaded && records.unreadable.length === 0 && !hasRecords(records.ledger);

export const changeCurrency =
  (code: string): Thunk<Promise<void>> =>
  async (dispatch, getState, store) => {
    await dispatch(loadHistory());
    if (!selectCurrencyOpen(getState())) {
      throw new Refusal('The currency can be changed only while there are no records');
    }
    await store.adoptCurrency(currencyOf(code));
    await dispatch(keepSpareCurrency());
  };

/** Keeps the currency with the settings too, so that a torn header does not lose it. */
export const keepSpareCurrency = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  const { currency } = getState().records;
  if (!isEqual(currency, getState().settings.currency)) await dispatch(noteSettings({ currency }));
};
