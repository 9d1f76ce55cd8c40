import { prepareStock } from '../../ledger/reports/stock/inventory';
import { prepareUsedNames } from '../../ledger/reports/usedNames';
import { paced } from '../../services/pace';
import { loadCatalog } from '../catalog/catalogThunks';
import { selectLedger } from '../ledger/selectors';
import { stockPrepared } from '../stock/stockSlice';
import type { Thunk } from '../store';

/** Readies the stock, the catalog and the names used before for suggesting, between the seller's touches. */
export const prepareSuggestions = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  await paced(prepareStock(selectLedger(getState())));
  dispatch(stockPrepared());
  await dispatch(loadCatalog());
  await paced(prepareUsedNames(selectLedger(getState())));
};
