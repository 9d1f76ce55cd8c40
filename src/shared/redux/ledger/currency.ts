import { hasRecords } from '../../ledger/reports/hasRecords';
import { currencyOf } from '../../utils/moneyText';
import { Refusal } from '../../utils/refusal';
import { keepSpareCurrency, loadHistory } from '../session/launch';
import type { AppState, Thunk } from '../store';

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
