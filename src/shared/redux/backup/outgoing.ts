import uniqBy from 'lodash-es/uniqBy';
import type { ExportHead } from '../../ledger/exchange/exportFile';
import { stampsAfter, type Coverage } from '../../ledger/exchange/unsaved';
import { allRecords } from '../../ledger/model/lookup';
import { keptPhotos } from '../../ledger/photos/photos';
import { markBackedUp } from '../../services/backup/backedUpPictures';
import { planParts, writeBackup, type Picture } from '../../services/backup/writeBackup';
import type { OnProgress } from '../../services/pace';
import { transfer } from '../../services/sync/transfer';
import type { Append, Destination, Offer } from '../../services/sync/transfer.types';
import { writeExport } from '../../services/sync/writeExport';
import { clockAt, dayKeyAt } from '../../utils/days';
import { Refusal } from '../../utils/refusal';
import { needEverything } from '../ledger/commit';
import { selectLedger, selectPartial } from '../ledger/selectors';
import { changeSettings } from '../session/settingsSlice';
import type { Thunk } from '../store';
import { countUnsaved, photosHere } from './backupSlice';

/** One part of a backup. Each holds every record and its share of the pictures. */
export interface BackupPart {
  /** What every part's name starts with. */
  stem: string;
  parts: Picture[][];
  index: number;
  /** How many photos have no picture on this device. */
  elsewhere: number;
}

/** An export or a backup that has been written. */
export interface Outgoing {
  name: string;
  records: number;
  partial: boolean;
  /** Whether it has left the device. Until then nothing counts as backed up. */
  sent: boolean;
  /** Why it did not leave, unless the seller backed out. */
  failure?: string;
  backup?: BackupPart & { written: string[] };
  offer: Offer;
  /** What its leaving changes. Nothing, if it lacks records that may yet be read. */
  covers?: Omit<Coverage, 'importedUpTo'>;
}

function stemAt(now: Date): string {
  const clock = clockAt(now.getTime()).replace(':', '') + now.toISOString().slice(17, 19);
  return `card-shop-point-${dayKeyAt(now.getTime())}-${clock}`;
}

/** The ledger as it is now, whatever is rung up while it is written. */
const snapshot = () => async (dispatch: Dispatch, getState: GetState) => {
  await dispatch(needEverything());
  const { ledger, currency, unreadable } = getState().records;
  const now = new Date();
  const partial = selectPartial(getState());
  const head: ExportHead = {
    exportedAt: now.toISOString(),
    deviceId: getState().settings.deviceId,
    currency: currency.code,
    currencyDigits: currency.digits,
    ...(partial && { partial }),
  };
  const records = allRecords(ledger);
  const exportedAhead = stampsAfter(head.exportedAt, records);
  const covers =
    unreadable.length > 0 ? undefined : { lastExportAt: head.exportedAt, exportedAhead };
  const mark = partial ? '-partial' : '';
  return {
    mark,
    exportName: `${stemAt(now)}${mark}.json`,
    about: { records: records.length, partial, covers, sent: false },
    write: (append: Append, onProgress: OnProgress) =>
      writeExport(ledger, head, append, onProgress),
  };
};

type Dispatch = Parameters<Thunk<void>>[0];
type GetState = Parameters<Thunk<void>>[1];

/** Offers a written file. Only if it leaves does what it holds count as backed up. */
export const offerFile =
  (file: Outgoing, to: Destination): Thunk<Promise<Outgoing>> =>
  async dispatch => {
    try {
      if (!(await file.offer(to))) return { ...file, failure: undefined };
    } catch (error) {
      if (error instanceof Refusal) return { ...file, failure: error.message };
      throw error;
    }
    if (file.covers) await dispatch(changeSettings(file.covers));
    if (file.backup) await markBackedUp(file.backup.written);
    await dispatch(countUnsaved());
    return { ...file, sent: true, failure: undefined };
  };

export const exportLedger =
  (onProgress: OnProgress, to: Destination = 'share'): Thunk<Promise<Outgoing>> =>
  async dispatch => {
    const { exportName: name, about, write } = await dispatch(snapshot());
    const offer = await transfer.make(name, async append => {
      await write(append, onProgress);
      onProgress(1);
    });
    return dispatch(offerFile({ ...about, name, offer }, to));
  };

export const backUpPart =
  (part: BackupPart, onProgress: OnProgress, to: Destination): Thunk<Promise<Outgoing>> =>
  async dispatch => {
    const { stem, parts, index } = part;
    const { exportName, mark, about, write } = await dispatch(snapshot());
    const place = parts.length > 1 ? `-${index + 1}-of-${parts.length}` : '';
    const name = `${stem}-with-photos${place}${mark}.zip`;
    const contents = { exportName, writeExport: write, pictures: parts[index] ?? [] };
    let written: string[] = [];
    const offer = await transfer.make(name, async (_, appendBytes) => {
      written = await writeBackup(contents, appendBytes, onProgress);
      onProgress(1);
    });
    return dispatch(offerFile({ ...about, name, offer, backup: { ...part, written } }, to));
  };

/** Writes and offers a backup, or its first part if the pictures need several. */
export const backUp =
  (onProgress: OnProgress, to: Destination): Thunk<Promise<Outgoing>> =>
  async (dispatch, getState) => {
    await dispatch(needEverything());
    const wanted = uniqBy(keptPhotos(selectLedger(getState())), 'fileName').length;
    const names = (await dispatch(photosHere())).map(photo => photo.fileName);
    const parts = await planParts(names, () => onProgress(0));
    const first = { stem: stemAt(new Date()), parts, index: 0, elsewhere: wanted - names.length };
    return dispatch(backUpPart(first, onProgress, to));
  };
