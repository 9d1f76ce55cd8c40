import { reportHeadings, reportRows } from '../../ledger/exchange/report';
import { daysIn } from '../../ledger/model/lookup';
import { pacer } from '../../services/pace';
import type { Destination, Sent } from '../../services/sync/transfer.types';
import { csvLines, csvText } from '../../utils/csv';
import type { Span } from '../../utils/monthGrid';
import { needEverything } from '../ledger/commit';
import { selectLedger, selectMoney, selectPartial } from '../ledger/selectors';
import type { Thunk } from '../store';
import { runSharing } from '../work/runner';

const CHARACTERS_PER_WRITE = 200_000;

/** Writes a span's report, as the ledger is at the start. Resolves with whether the file left. */
export const shareReport =
  ({ from, to }: Span, destination: Destination): Thunk<Promise<Sent>> =>
  async (dispatch, getState) => {
    await dispatch(needEverything());
    const partial = selectPartial(getState()) ? '-partial' : '';
    const name = `card-shop-point-report-${from === to ? from : `${from}-to-${to}`}${partial}.csv`;
    return dispatch(
      runSharing('report', name, destination, async (append, onProgress) => {
        const ledger = selectLedger(getState());
        const money = selectMoney(getState());
        const pause = pacer(onProgress);
        const days = daysIn(ledger, from, to);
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
      }),
    );
  };
