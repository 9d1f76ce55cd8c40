import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { unsavedRecords } from '../../ledger/exchange/unsaved';
import { keptPhotos } from '../../ledger/photos/photos';
import { backedUpPictures } from '../../services/backup/backedUpPictures';
import { paced } from '../../services/pace';
import { photoFiles } from '../../services/photos/files';
import { createQueue } from '../../services/queue';
import { keepStorage } from '../../services/storage/claim';
import { loadHistory } from '../ledger/history';
import { ledgerChanged } from '../ledger/ledgerSlice';
import { selectLedger } from '../ledger/selectors';
import { entriesParked, entriesUnparked } from '../session/sessionSlice';
import type { AppState, Thunk } from '../store';

const DAY_MS = 86_400_000;

/** What is in no backup. */
interface Unsaved {
  records: number;
  photos: number;
  /** Sales and deals on hold. */
  parked: number;
  /** Some of it has been so for a day. */
  overdue: boolean;
}

interface Backups {
  /** As last counted. A sale does not count again. */
  unsaved: Unsaved | null;
  changedSince: boolean;
  /** The browser may clear the app's storage by itself. */
  storageAtRisk: boolean;
}

export const backupSlice = createSlice({
  name: 'backups',
  initialState: { unsaved: null, changedSince: false, storageAtRisk: false } as Backups,
  reducers: {
    unsavedCounted(state, { payload }: PayloadAction<Pick<Backups, 'unsaved' | 'changedSince'>>) {
      state.unsaved = payload.unsaved;
      state.changedSince = payload.changedSince;
    },
    storageAnswered(state, { payload: kept }: PayloadAction<boolean>) {
      state.storageAtRisk = !kept;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(ledgerChanged, entriesParked, entriesUnparked), state => {
      state.changedSince = true;
    }),
});

const { unsavedCounted, storageAnswered } = backupSlice.actions;

/** Why Sell should mention a backup, if it should. */
export function selectReminder({ backups }: AppState): 'overdue' | 'atRisk' | null {
  const { unsaved, changedSince, storageAtRisk } = backups;
  if (!unsaved) return null;
  if (storageAtRisk && (changedSince || unsaved.records + unsaved.photos > 0)) return 'atRisk';
  return unsaved.overdue ? 'overdue' : null;
}

export const askToKeepStorage = (): Thunk<Promise<void>> => async dispatch => {
  dispatch(storageAnswered(await keepStorage()));
};

/** The photos whose pictures are on this device, one for each picture. */
export const photosHere = () => async (_: unknown, getState: () => AppState) => {
  const here = new Set(await photoFiles.list());
  if (here.size === 0) return [];
  return keptPhotos(selectLedger(getState())).filter(photo => here.delete(photo.fileName));
};

/** So that an earlier count never ends after a later one. */
const inTurn = createQueue();

/** Counts what is in no backup, in short slices, once history is read. */
export const countUnsaved = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  await dispatch(loadHistory());
  await inTurn(async () => {
    const ledger = selectLedger(getState());
    const now = Date.now();
    const counting = unsavedRecords(ledger, getState().settings, new Date(now).toISOString());
    const records = await paced(counting);
    const here = await dispatch(photosHere()).catch(() => []);
    const safe = here.length > 0 ? await backedUpPictures() : undefined;
    const photos = here.filter(photo => !safe?.has(photo.fileName));
    const parked = getState().session.parked.filter(draft => !draft.backedUp).length;
    const isOld = (instant: string) => now - Date.parse(instant) >= DAY_MS;
    const overdue = isOld(records.since) || photos.some(photo => isOld(photo.createdAt));
    dispatch(
      unsavedCounted({
        unsaved: { records: records.count, photos: photos.length, parked, overdue },
        changedSince: ledger !== selectLedger(getState()),
      }),
    );
  });
};
