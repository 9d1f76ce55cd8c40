import uniqBy from 'lodash-es/uniqBy';
import type { ExportHead } from '../../ledger/exchange/exportFile';
import { stampsAfter, type Coverage } from '../../ledger/exchange/unsaved';
import { allRecords } from '../../ledger/model/lookup';
import { keptPhotos } from '../../ledger/photos/photos';
import { markBackedUp } from '../../services/backup/backedUpPictures';
import { asHeld, picturesOf, type ParkedEntry } from '../../services/backup/parkedEntries';
import { planParts, writeBackup, type Picture } from '../../services/backup/writeBackup';
import type { Draft } from '../../services/drafts';
import type { OnProgress } from '../../services/pace';
import { transfer } from '../../services/sync/transfer';
import type { Append, Destination, Offer, Sent } from '../../services/sync/transfer.types';
import { writeExport } from '../../services/sync/writeExport';
import { clockAt, dayKeyAt } from '../../utils/dates/days';
import { Refusal } from '../../utils/refusal';
import { selectLedger, selectPartial } from '../ledger/selectors';
import { restoreChanges } from '../photos/photoWork';
import { storeParked } from '../session/keptForms';
import { parkedBackedUp } from '../session/sessionSlice';
import { changeSettings } from '../session/settingsSlice';
import type { AppState, Thunk } from '../store';
import { runWork } from '../work/runner';
import { countUnsaved, photosHere } from './backupSlice';
import { selectParkedEntries } from './parked';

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
  /** Whether it has left the device. Until that is known, nothing counts as backed up. */
  sent: Sent;
  /** Why it did not leave, unless the seller backed out. */
  failure?: string;
  backup?: BackupPart & { written: string[]; parked: Draft[] };
  offer: Offer;
  /** What its leaving changes. Nothing, if it lacks records that may yet be read. */
  covers?: Omit<Coverage, 'importedUpTo'>;
}

function stemAt(now: Date): string {
  const clock = clockAt(now.getTime()).replace(':', '') + now.toISOString().slice(17, 19);
  return `card-shop-point-${dayKeyAt(now.getTime())}-${clock}`;
}

/** The ledger as it is now, whatever is rung up while it is written. */
function snapshot(state: AppState, parked: readonly ParkedEntry[] = []) {
  const { ledger, currency, unreadable } = state.records;
  const now = new Date();
  const partial = selectPartial(state);
  const head: ExportHead = {
    exportedAt: now.toISOString(),
    deviceId: state.settings.deviceId,
    currency: currency.code,
    currencyDigits: currency.digits,
    ...(partial && { partial }),
  };
  const records = allRecords(ledger);
  const exportedAhead = stampsAfter(head.exportedAt, records);
  const covers =
    unreadable.length > 0 ? undefined : { lastExportAt: head.exportedAt, exportedAhead };
  const held = parked.length > 0 ? parked.map(asHeld) : undefined;
  const mark = partial ? '-partial' : '';
  return {
    mark,
    exportName: `${stemAt(now)}${mark}.json`,
    about: { records: records.length, partial, covers, sent: false },
    write: (append: Append, onProgress: OnProgress) =>
      writeExport(ledger, { ...head, held }, append, onProgress),
  };
}

/** Counts what a file holds as backed up, once it is known to have left. */
export const markSent =
  (file: Outgoing): Thunk<Promise<Outgoing>> =>
  async dispatch => {
    if (file.covers) await dispatch(changeSettings(file.covers));
    if (file.backup) {
      await markBackedUp(file.backup.written);
      dispatch(parkedBackedUp(file.backup.parked));
      await dispatch(storeParked()).catch(() => undefined);
    }
    await dispatch(countUnsaved());
    return { ...file, sent: true, failure: undefined };
  };

export const offerFile =
  (file: Outgoing, to: Destination): Thunk<Promise<Outgoing>> =>
  async dispatch => {
    let sent: Sent;
    try {
      sent = await file.offer(to);
    } catch (error) {
      if (error instanceof Refusal) return { ...file, sent: false, failure: error.message };
      throw error;
    }
    return sent ? dispatch(markSent(file)) : { ...file, sent, failure: undefined };
  };

export const exportLedger =
  (to: Destination = 'share'): Thunk<Promise<Outgoing>> =>
  async (dispatch, getState) => {
    async function make(onProgress: OnProgress): Promise<Outgoing> {
      const { exportName: name, about, write } = snapshot(getState());
      const offer = await transfer.make(name, async append => {
        await write(append, onProgress);
        onProgress(1);
      });
      return { ...about, name, offer };
    }
    return dispatch(offerFile(await dispatch(runWork('export', make)), to));
  };

async function writePart(
  state: AppState,
  part: BackupPart,
  onProgress: OnProgress,
): Promise<Outgoing> {
  const { stem, parts, index } = part;
  const { exportName, mark, about, write } = snapshot(state, selectParkedEntries(state));
  const place = parts.length > 1 ? `-${index + 1}-of-${parts.length}` : '';
  const name = `${stem}-with-photos${place}${mark}.zip`;
  const contents = { exportName, writeExport: write, pictures: parts[index] ?? [] };
  let written: string[] = [];
  const offer = await transfer.make(name, async (_, appendBytes) => {
    written = await writeBackup(contents, appendBytes, onProgress);
    onProgress(1);
  });
  return { ...about, name, offer, backup: { ...part, written, parked: state.session.parked } };
}

const planBackup =
  (onProgress: OnProgress): Thunk<Promise<BackupPart>> =>
  async (dispatch, getState) => {
    await dispatch(restoreChanges());
    const wanted = uniqBy(keptPhotos(selectLedger(getState())), 'fileName').length;
    const names = (await dispatch(photosHere())).map(photo => photo.fileName);
    const waiting = picturesOf(selectParkedEntries(getState()));
    const parts = await planParts([...waiting, ...names], () => onProgress(0));
    return { stem: stemAt(new Date()), parts, index: 0, elsewhere: wanted - names.length };
  };

/** Writes and offers a backup. If the pictures need several parts, that is the first, or the one after `last`. */
export const backUp =
  (to: Destination, last?: BackupPart): Thunk<Promise<Outgoing>> =>
  async (dispatch, getState) => {
    async function make(onProgress: OnProgress) {
      const part = last
        ? { ...last, index: last.index + 1 }
        : await dispatch(planBackup(onProgress));
      return writePart(getState(), part, onProgress);
    }
    return dispatch(offerFile(await dispatch(runWork('backup', make)), to));
  };
