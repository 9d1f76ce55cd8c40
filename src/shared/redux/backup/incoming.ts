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
import { withImported } from '../../ledger/exchange/unsaved';
import { markBackedUp } from '../../services/backup/backedUpPictures';
import { openImport } from '../../services/backup/openImport';
import {
  matchPictures,
  restorePictures,
  type BackupPictures,
} from '../../services/backup/readBackup';
import { paced, pacer, within, type OnProgress } from '../../services/pace';
import { readExport } from '../../services/sync/readExport';
import { transfer } from '../../services/sync/transfer';
import type { Currency } from '../../utils/money';
import { needEverything } from '../ledger/commit';
import { keepSpareCurrency } from '../ledger/currency';
import { selectLedger } from '../ledger/selectors';
import { photoActions } from '../photos/photoSlice';
import { noteSettings } from '../session/settingsSlice';
import type { Thunk } from '../store';
import { countUnsaved } from './backupSlice';

const RECORDS_PER_CHANGE = 500;
/** The part of a check's time that goes on the file, before it is compared with the ledger. */
const READING = 0.8;
/** A picture takes about as long to store as this many records. */
const RECORDS_PER_PICTURE = 50;

export interface ImportPreview {
  head: ExportHead;
  plan: MergePlan;
  /** The currency that this empty ledger will take. */
  adopting?: Currency;
  /** For a backup, whose file stays open until it is applied or `close` is called. */
  backup?: { pictures: BackupPictures; toAdd: number; close: () => Promise<void> };
}

export interface Imported extends MergeCounts {
  pictures?: {
    added: number;
    /** In the file, but not whole. */
    damaged: number;
    /** Photos whose pictures are neither here nor in the file. */
    absent: number;
  };
}

/** Asks for a file, checks its records and says what it would do. Null when none is chosen. */
export const previewImport =
  (onProgress: OnProgress): Thunk<Promise<ImportPreview | null>> =>
  async (dispatch, getState) => {
    // A browser opens its picker only straight after a tap, so nothing is awaited before it.
    const file = await transfer.pick();
    if (!file) return null;
    let backup: ImportPreview['backup'];
    try {
      const { records, pictures } = await openImport(file);
      await dispatch(needEverything());
      const ledger = () => selectLedger(getState());
      const { head, entries } = await readExport(records, ledger(), within(onProgress, 0, READING));
      const adopting = currencyToAdopt(getState().records, head);
      const plan = await paced(
        planMerge(ledger(), entries, Date.now()),
        within(onProgress, READING, 1),
      );
      if (pictures) {
        const { wanted } = await matchPictures(pictures, plan.after);
        backup = { pictures, toAdd: wanted.length, close: file.close };
      }
      return { head, plan, adopting, backup };
    } finally {
      if (!backup) await file.close();
    }
  };

/** Stores the records in many small changes. The free limits do not apply to them. */
const mergeRecords =
  ({ head, plan }: ImportPreview, onProgress: OnProgress): Thunk<Promise<MergeCounts>> =>
  async (dispatch, getState, store) => {
    await dispatch(needEverything());
    const adopting = currencyToAdopt(getState().records, head);
    if (adopting) {
      await store.adoptCurrency(adopting);
      await dispatch(keepSpareCurrency());
    }
    if (plan.changes.length > 0) {
      const importedUpTo = withImported(getState().settings.importedUpTo, plan.changes);
      await dispatch(noteSettings({ importedUpTo }));
    }
    const pause = pacer(onProgress);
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

/** Stores the pictures that this device lacks, whether or not their records were new to it. */
const fillInPictures =
  (pictures: BackupPictures, onProgress: OnProgress): Thunk<Promise<Imported['pictures']>> =>
  async (dispatch, getState) => {
    const { wanted, held, absent } = await matchPictures(pictures, selectLedger(getState()));
    const added: string[] = [];
    try {
      await restorePictures(pictures, wanted, onProgress, fileName => added.push(fileName));
    } finally {
      await markBackedUp([...held, ...added]);
      if (added.length > 0) dispatch(photoActions.picturesArrived());
    }
    return { added: added.length, damaged: wanted.length - added.length, absent };
  };

/** Stores a previewed import: records, then pictures. If it stops, repeating it finishes it. */
export const applyImport =
  (preview: ImportPreview, onProgress: OnProgress): Thunk<Promise<Imported>> =>
  async dispatch => {
    const { plan, backup } = preview;
    const records = plan.changes.length + 1;
    const share = records / (records + (backup?.toAdd ?? 0) * RECORDS_PER_PICTURE);
    try {
      const counts = await dispatch(mergeRecords(preview, within(onProgress, 0, share)));
      if (!backup) return counts;
      const pictures = await dispatch(
        fillInPictures(backup.pictures, within(onProgress, share, 1)),
      );
      return { ...counts, pictures };
    } finally {
      await backup?.close();
      await dispatch(countUnsaved());
    }
  };
