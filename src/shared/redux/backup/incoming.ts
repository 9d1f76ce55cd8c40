import { bringBack } from '../../ledger/changes/change';
import type { ExportHead } from '../../ledger/exchange/exportFile';
import { currencyToAdopt } from '../../ledger/exchange/importCurrency';
import { planMerge, type MergeCounts, type MergePlan } from '../../ledger/exchange/merge';
import { withImported } from '../../ledger/exchange/unsaved';
import { emptyLedger, startedAfresh, type Ledger } from '../../ledger/model/ledger';
import type { StoredRecord } from '../../ledger/model/records';
import { keptPhotos } from '../../ledger/photos/photos';
import { hasRecords } from '../../ledger/reports/hasRecords';
import { markBackedUp } from '../../services/backup/backedUpPictures';
import { openImport } from '../../services/backup/openImport';
import { picturesOf, readHeld, type ParkedEntry } from '../../services/backup/parkedEntries';
import {
  matchPictures,
  restorePictures,
  type BackupPictures,
} from '../../services/backup/readBackup';
import { deviceLocale } from '../../services/locale';
import { paced, within, type OnProgress } from '../../services/pace';
import { readExport } from '../../services/sync/readExport';
import { transfer } from '../../services/sync/transfer';
import type { Currency } from '../../utils/money';
import { moneyText } from '../../utils/moneyText';
import { momentOf } from '../ledger/commit';
import { keepSpareCurrency, leaveCurrency } from '../currency/currency';
import { selectLedger } from '../ledger/selectors';
import { photoActions } from '../photos/photoSlice';
import { noteSettings } from '../session/settingsSlice';
import type { Thunk } from '../store';
import { runWork } from '../work/runner';
import { countUnsaved } from './backupSlice';
import { parkImported, selectParkedEntries, stillToPark } from './parked';

/** The part of a check's time that goes on the file, before it is compared with the ledger. */
const READING = 0.8;
export interface ImportPreview {
  head: ExportHead;
  plan: MergePlan;
  /** What the file has on hold, and this device does not. */
  parked: ParkedEntry[];
  /** The currency that this empty ledger will take. */
  adopting?: Currency;
  /** For a backup, whose file stays open until it is applied or `close` is called. */
  backup?: { pictures: BackupPictures; toAdd: number; close: () => Promise<void> };
}

export interface Imported extends MergeCounts {
  broughtBack: number;
  pictures?: {
    added: number;
    /** In the file, but not whole. */
    damaged: number;
    /** Photos whose pictures are neither here nor in the file. */
    absent: number;
  };
}

const picturesNamed = (ledger: Ledger, parked: readonly ParkedEntry[]) => [
  ...keptPhotos(ledger).map(photo => photo.fileName),
  ...picturesOf(parked),
];

/** Asks for a file, checks its records and says what it would do. Null when none is chosen. */
export const previewImport =
  (): Thunk<Promise<ImportPreview | null>> => async (dispatch, getState) => {
    // A browser opens its picker only straight after a tap, so nothing is awaited before it.
    const file = await transfer.pick();
    if (!file) return null;
    let preview: ImportPreview | undefined;
    const check = async (onProgress: OnProgress): Promise<ImportPreview> => {
      const ledger = selectLedger(getState());
      const { records, pictures } = await openImport(file);
      // Books that may yet take the file's currency must not lend it their own amounts.
      const { head, entries, held } = await readExport(
        records,
        hasRecords(ledger) ? ledger : emptyLedger,
        within(onProgress, 0, READING),
      );
      const adopting = currencyToAdopt(getState().records, head);
      const plan = await paced(
        planMerge(adopting ? startedAfresh(ledger) : ledger, entries, Date.now()),
        within(onProgress, READING, 1),
      );
      const money = moneyText(deviceLocale(), adopting ?? getState().records.currency);
      const parked = stillToPark(getState(), plan.after, readHeld(held, money));
      const backup = pictures && {
        pictures,
        toAdd: (await matchPictures(pictures, picturesNamed(plan.after, parked))).wanted.length,
        close: file.close,
      };
      onProgress(1);
      return { head, plan, parked, adopting, backup };
    };
    try {
      preview = await dispatch(runWork('check', check));
      return preview;
    } finally {
      if (!preview?.backup) await file.close();
    }
  };

/** Stores a file's records, whole or not at all. The free limits do not apply to them. */
const mergeRecords =
  ({ head, plan }: ImportPreview, broughtBack: readonly StoredRecord[]): Thunk<Promise<void>> =>
  (dispatch, getState, store) =>
    dispatch(
      runWork('import', async (onProgress, id) => {
        const [ledger, moment] = [selectLedger(getState()), momentOf(getState())];
        const currency = currencyToAdopt(getState().records, head);
        const adopting = currency && { currency, prepare: () => dispatch(leaveCurrency(id)) };
        const records = plan.changes.concat(
          broughtBack.flatMap(stored => bringBack(ledger, stored, moment)),
        );
        if (records.length === 0 && !adopting) return;
        await store.commitBatch({ id, records }, onProgress, adopting);
        await dispatch(keepSpareCurrency());
        const importedUpTo = withImported(getState().settings.importedUpTo, plan.changes);
        await dispatch(noteSettings({ importedUpTo }));
      }),
    );

/** Stores the pictures that this device lacks, whether or not their records were new to it. */
const fillInPictures =
  (pictures: BackupPictures, parked: ParkedEntry[]): Thunk<Promise<Imported['pictures']>> =>
  (dispatch, getState) =>
    dispatch(
      runWork('pictures', async onProgress => {
        const names = picturesNamed(selectLedger(getState()), parked);
        const { wanted, present, absent } = await matchPictures(pictures, names);
        const added: string[] = [];
        try {
          await restorePictures(pictures, wanted, onProgress, fileName => added.push(fileName));
        } finally {
          await markBackedUp([...present, ...added]);
          if (added.length > 0) dispatch(photoActions.picturesArrived());
        }
        return { added: added.length, damaged: wanted.length - added.length, absent };
      }),
    );

/** Stores a previewed import, with the deleted records that the seller chose to bring back. */
export const applyImport =
  (preview: ImportPreview, broughtBack: readonly StoredRecord[] = []): Thunk<Promise<Imported>> =>
  async (dispatch, getState) => {
    const { plan, parked, backup } = preview;
    const { added, updated, skipped } = plan;
    try {
      await dispatch(mergeRecords(preview, broughtBack));
      await dispatch(parkImported(parked));
      const waiting = selectParkedEntries(getState());
      const pictures = backup && (await dispatch(fillInPictures(backup.pictures, waiting)));
      return { added, updated, skipped, broughtBack: broughtBack.length, pictures };
    } finally {
      await backup?.close();
      await dispatch(countUnsaved());
    }
  };
