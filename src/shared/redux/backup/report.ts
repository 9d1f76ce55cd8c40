import kebabCase from 'lodash-es/kebabCase';
import { reportOf } from '../../ledger/exchange/report';
import { statementRows, type Owner } from '../../ledger/reports/owed';
import { daysOf, type Period } from '../../ledger/reports/periods';
import { pacer } from '../../services/pace';
import type { Destination, Sent } from '../../services/sync/transfer.types';
import { csvLines, csvText } from '../../utils/csv';
import { needEverything } from '../ledger/commit';
import { selectLedger, selectMoney, selectPartial, selectToday } from '../ledger/selectors';
import type { Thunk } from '../store';
import { runSharing } from '../work/runner';

const CHARACTERS_PER_WRITE = 200_000;
const LONGEST_NAME = 40;

/** Writes a span's report, as the ledger is at the start. Resolves with whether the file left. */
export const shareReport =
  (period: Period, destination: Destination): Thunk<Promise<Sent>> =>
  async (dispatch, getState) => {
    await dispatch(needEverything());
    const { from, to } = period;
    const partial = selectPartial(getState()) ? '-partial' : '';
    const name = `card-shop-point-report-${from === to ? from : `${from}-to-${to}`}${partial}.csv`;
    return dispatch(
      runSharing('report', name, destination, async (append, onProgress) => {
        const ledger = selectLedger(getState());
        const money = selectMoney(getState());
        const pause = pacer(onProgress);
        const days = daysOf(ledger, period);
        const report = reportOf(ledger, days);
        let text = csvText([report.headings], money);
        for (const [at, day] of days.entries()) {
          await pause(at / days.length);
          const rows = report.rowsOn(day);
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

/** Writes what an owner's cards have made and what has been paid. Resolves with whether the file left. */
export const shareStatement =
  (owner: Owner, destination: Destination): Thunk<Promise<Sent>> =>
  (dispatch, getState) => {
    const who = kebabCase(owner.name.slice(0, LONGEST_NAME)).replace(/[^a-z0-9-]/g, '');
    const name = `${['statement', who, selectToday(getState())].filter(Boolean).join('-')}.csv`;
    const text = csvText(statementRows(owner), selectMoney(getState()));
    return dispatch(runSharing('report', name, destination, append => append(text)));
  };
