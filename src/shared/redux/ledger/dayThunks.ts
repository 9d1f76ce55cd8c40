import { saveBoxField, type BoxInput } from '../../ledger/changes/cashCounts';
import { saveShow, type ShowInput } from '../../ledger/changes/shows';
import { reportHeadings, reportRows } from '../../ledger/exchange/report';
import { daysIn } from '../../ledger/model/lookup';
import { pacer, type OnProgress } from '../../services/pace';
import { transfer } from '../../services/sync/transfer';
import type { Destination } from '../../services/sync/transfer.types';
import { csvLines, csvText } from '../../utils/csv';
import type { Span } from '../../utils/monthGrid';
import type { Thunk } from '../store';
import { commit, needEverything } from './commit';
import { selectLedger, selectMoney, selectPartial } from './selectors';

const CHARACTERS_PER_WRITE = 200_000;

export const storeBoxField = (input: BoxInput) =>
  commit((ledger, moment) => saveBoxField(ledger, input, moment));

export const storeShow = (input: ShowInput) =>
  commit((ledger, moment) => saveShow(ledger, input, moment));

/** Writes a span's report, as the ledger is at the start. Resolves with whether the file left. */
export const shareReport =
  ({ from, to }: Span, destination: Destination, onProgress: OnProgress): Thunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    await dispatch(needEverything());
    const ledger = selectLedger(getState());
    const money = selectMoney(getState());
    const partial = selectPartial(getState()) ? '-partial' : '';
    const name = `card-shop-point-report-${from === to ? from : `${from}-to-${to}`}${partial}.csv`;
    const pause = pacer(onProgress);
    const days = daysIn(ledger, from, to);
    return transfer.send(
      name,
      async append => {
        let text = csvText([reportHeadings], money);
        for (const [at, day] of days.entries()) {
          await pause(at / days.length);
          const rows = reportRows(ledger, day);
          if (rows.length === 0) continue;
          if (text.length >= CHARACTERS_PER_WRITE) {
            await append(text);
            text = '';
          }
          text += csvLines(rows, money);
        }
        await append(text);
        onProgress(1);
      },
      destination,
    );
  };
