import chunk from 'lodash-es/chunk';
import { Change } from '../../ledger/changes/change';
import { priceSlices, type PriceChange } from '../../ledger/changes/prices';
import { RECORDS_PER_SLICE, type Slice } from '../../ledger/changes/slices';
import type { Stock } from '../../ledger/costing/stock';
import { sharedHeader, sharedRow } from '../../ledger/exchange/stockList/sharing';
import { pacer } from '../../services/pace';
import { transfer } from '../../services/sync/transfer';
import { csvLines, csvText } from '../../utils/csv';
import { Refusal } from '../../utils/refusal';
import { commit, needEverything } from '../ledger/commit';
import { selectMoney, selectToday } from '../ledger/selectors';
import type { Thunk } from '../store';
import { stockChanged, type StockTask } from './stockSlice';

type Pause = ReturnType<typeof pacer>;

/** Runs one piece of work on many cards at a time, with its progress in the store. */
export const stockWork =
  <Result>(task: StockTask, work: (pause: Pause) => Promise<Result>): Thunk<Promise<Result>> =>
  async (dispatch, getState) => {
    if (getState().stock.work) throw new Refusal('Other work on your cards has yet to finish');
    const report = (fraction: number) => dispatch(stockChanged({ work: { task, fraction } }));
    report(0);
    try {
      await dispatch(needEverything());
      return await work(pacer(report));
    } finally {
      dispatch(stockChanged({ work: null }));
    }
  };

/** Stores each slice as a change of its own. `stopped` is said if only some could be stored. */
export const storeSlices =
  (slices: readonly Slice[], pause: Pause, stopped: string): Thunk<Promise<Change[]>> =>
  async dispatch => {
    const changes: Change[] = [];
    for (const [at, slice] of slices.entries()) {
      await pause(at / slices.length);
      changes.push(
        await dispatch(commit(slice)).catch((error: unknown) => {
          throw at === 0 ? error : new Refusal(stopped);
        }),
      );
    }
    return changes;
  };

export const reprice =
  (prices: readonly PriceChange[]): Thunk<Promise<Change>> =>
  async dispatch => {
    const stopped = 'Only some prices were stored. Free some space, then tap Apply to finish';
    const store = (pause: Pause) => dispatch(storeSlices(priceSlices(prices), pause, stopped));
    return Change.of(await dispatch(stockWork('reprice', store)));
  };

/** Offers these cards as a CSV file, and resolves with whether it left the app. */
export const shareStock =
  (rows: readonly Stock[]): Thunk<Promise<boolean>> =>
  (dispatch, getState) => {
    const money = selectMoney(getState());
    const { code } = getState().records.currency;
    const name = `card-shop-point-stock-${selectToday(getState())}.csv`;
    const slices = chunk(rows, RECORDS_PER_SLICE);
    return dispatch(
      stockWork('share', pause =>
        transfer.send(name, async append => {
          await append(csvText([sharedHeader], money));
          for (const [at, slice] of slices.entries()) {
            await pause(at / slices.length);
            await append(
              csvLines(
                slice.map(stock => sharedRow(stock, code)),
                money,
              ),
            );
          }
        }),
      ),
    );
  };
