import chunk from 'lodash-es/chunk';
import type { ExportHead } from '../../ledger/exchange/exportFile';
import { currencyToAdopt } from '../../ledger/exchange/importCurrency';
import {
  clearMarks,
  planMerge,
  stillDue,
  type MergeCounts,
  type MergePlan,
} from '../../ledger/exchange/merge';
import { paced, pacer, type Report } from '../../services/pace';
import { readExport } from '../../services/sync/readExport';
import { isOversized } from '../../services/sync/sizeLimit';
import { transfer } from '../../services/sync/transfer';
import { writeExport } from '../../services/sync/writeExport';
import { dayKeyAt } from '../../utils/days';
import type { Currency } from '../../utils/money';
import { changeSettings } from '../session/settingsSlice';
import type { Thunk } from '../store';
import { needEverything } from './commit';
import { selectLedger } from './selectors';

const RECORDS_PER_CHANGE = 500;
/** The part of a check's time that goes on the file, before it is compared with the ledger. */
const READING = 0.8;

export interface Exported {
  name: string;
  records: number;
  partial: boolean;
  /** Too large for an import to take. */
  oversized: boolean;
}

export interface ImportPreview {
  head: ExportHead;
  plan: MergePlan;
  /** The currency that this empty ledger will take. */
  adopting?: Currency;
}

function fileName(now: Date, partial: boolean): string {
  const clock = [now.getHours(), now.getMinutes(), now.getSeconds()]
    .map(part => String(part).padStart(2, '0'))
    .join('');
  return `card-shop-point-${dayKeyAt(now.getTime())}-${clock}${partial ? '-partial' : ''}.json`;
}

/** Exports the ledger as it is at the start, whatever is rung up meanwhile. */
export const exportLedger =
  (report: Report): Thunk<Promise<Exported>> =>
  async (dispatch, getState) => {
    await dispatch(needEverything());
    const { ledger, currency, unreadable } = getState().records;
    const now = new Date();
    const partial = unreadable.length > 0;
    const head: ExportHead = {
      exportedAt: now.toISOString(),
      deviceId: getState().settings.deviceId,
      currency: currency.code,
      currencyDigits: currency.digits,
      ...(partial && { partial }),
    };
    const name = fileName(now, partial);
    let records = 0;
    let bytes = 0;
    await transfer.send(name, async append => {
      const measured = (text: string) => {
        bytes += text.length;
        return append(text);
      };
      records = await writeExport(ledger, head, measured, report);
      report(1);
    });
    await dispatch(changeSettings({ lastExportAt: head.exportedAt }));
    return { name, records, partial, oversized: isOversized(bytes) };
  };

/** Asks for a file, checks all of it and says what it would do. Null when none is chosen. */
export const previewImport =
  (report: Report): Thunk<Promise<ImportPreview | null>> =>
  async (dispatch, getState) => {
    // A browser opens its picker only straight after a tap, so nothing is awaited before it.
    const file = await transfer.pick();
    if (!file) return null;
    const { head, entries } = await readExport(file, part => report(part * READING)).finally(
      file.close,
    );
    await dispatch(needEverything());
    const adopting = currencyToAdopt(getState().records, head);
    const plan = await paced(planMerge(selectLedger(getState()), entries, Date.now()), part =>
      report(READING + part * (1 - READING)),
    );
    return { head, plan, adopting };
  };

/** Stores a previewed import in many small changes. The free limits do not apply to it. */
export const applyImport =
  ({ head, plan }: ImportPreview, report: Report): Thunk<Promise<MergeCounts>> =>
  async (dispatch, getState, store) => {
    await dispatch(needEverything());
    const adopting = currencyToAdopt(getState().records, head);
    if (adopting) await store.adoptCurrency(adopting);
    const pause = pacer(report);
    const counts = { added: 0, updated: 0, skipped: plan.skipped };
    const slices = chunk(plan.changes, RECORDS_PER_CHANGE);
    try {
      for (const [at, slice] of slices.entries()) {
        await pause(at / slices.length);
        await store.merge(ledger => {
          const { records, added } = stillDue(ledger, slice);
          counts.added += added;
          counts.updated += records.length - added;
          counts.skipped += slice.length - records.length;
          return records;
        });
      }
      await store.merge(ledger => clearMarks(ledger, plan));
    } finally {
      await store.recostAll();
    }
    return counts;
  };
