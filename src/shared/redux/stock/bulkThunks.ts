import chunk from 'lodash-es/chunk';
import { changeEach } from '../../ledger/changes/bulk';
import { estimateSale } from '../../ledger/changes/estimates';
import { repriced, type PriceChange } from '../../ledger/changes/stock/prices';
import type { Stock } from '../../ledger/costing/stock/stock';
import { sharedList } from '../../ledger/exchange/stockList/sharing';
import type { TransactionRef } from '../../ledger/model/records';
import { pacer } from '../../services/pace';
import type { Sent } from '../../services/sync/transfer.types';
import { csvLines, csvText } from '../../utils/csv';
import { momentOf } from '../ledger/commit';
import { selectLedger, selectMoney, selectToday } from '../ledger/selectors';
import type { Thunk } from '../store';
import { runBulkChange, runSharing } from '../work/runner';

const ROWS_PER_WRITE = 1000;

export const reprice = (prices: readonly PriceChange[]) =>
  runBulkChange('reprice', () => changeEach(prices, repriced));

/** Cost as %. */
export const estimateSales = (sales: readonly TransactionRef[], rate: number) =>
  runBulkChange('estimate', () =>
    changeEach(sales, (ledger, sale, moment) => estimateSale(ledger, sale, rate, moment)),
  );

/** Offers these cards as a CSV file, and resolves with whether it left the app. */
export const shareStock =
  (rows: readonly Stock[], withCosts: boolean): Thunk<Promise<Sent>> =>
  (dispatch, getState) => {
    const money = selectMoney(getState());
    const { code } = getState().records.currency;
    const { header, rowOf } = sharedList(selectLedger(getState()), rows, {
      withCosts,
      currency: code,
      moment: momentOf(getState()),
    });
    const name = `card-shop-point-stock-${selectToday(getState())}.csv`;
    return dispatch(
      runSharing('shareList', name, 'share', async (append, onProgress) => {
        const pause = pacer(onProgress);
        await append(csvText([header], money));
        for (const [at, some] of chunk(rows, ROWS_PER_WRITE).entries()) {
          await pause((at * ROWS_PER_WRITE) / rows.length);
          await append(csvLines(some.map(rowOf), money));
        }
      }),
    );
  };
