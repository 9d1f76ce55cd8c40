import { prepareStock } from '../../ledger/reports/stock/inventory';
import { prepareUsedNames } from '../../ledger/reports/usedNames';
import { paced } from '../../services/pace';
import { loadCatalog } from '../catalog/catalogThunks';
import { indexHistory } from '../ledger/history';
import { selectLedger } from '../ledger/selectors';
import { stockPrepared } from '../stock/stockSlice';
import type { Thunk } from '../store';

/** Readies what a sale suggests, and then History's search, between the seller's touches. */
export const prepareAhead = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  await paced(prepareStock(selectLedger(getState())));
  dispatch(stockPrepared());
  await dispatch(loadCatalog());
  await paced(prepareUsedNames(selectLedger(getState())));
  await dispatch(indexHistory());
};
