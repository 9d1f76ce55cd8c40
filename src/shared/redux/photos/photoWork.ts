import {
  isAddition,
  joinChanges,
  type Addition,
  type PhotoChange,
} from '../../ledger/photos/photoChanges';
import { fileNameOf } from '../../ledger/photos/photos';
import { photoFiles } from '../../services/photos/files';
import { storedChoosing, storedPhotoChanges } from '../../services/photos/pending';
import { PhotoError, type PhotoFault } from '../../services/photos/types';
import { createQueue } from '../../services/queue';
import { perObject } from '../../utils/memo';
import { commit } from '../ledger/commit';
import { loadHistory } from '../ledger/history';
import { dismissProblem, reportDamagedValues, showProblem } from '../session/toastSlice';
import type { AppState, Thunk } from '../store';
import { photoActions, selectPhotoChanges } from './photoSlice';

type Work = Thunk<Promise<void>>;

const NOT_JOINED =
  'Photo changes are kept, but could not be stored with their record yet. Free some space';

const CUT_SHORT =
  'The app was closed while the camera or library was open, so no photo from it was kept';

/** One for each store. Files and rows have a queue each, so that neither holds up the other. */
export const photoQueuesOf = perObject((_store: object) => ({
  fileQueue: createQueue(),
  rowQueue: createQueue(),
  /** Resolves with the additions of the latest opening of the camera or the library. */
  picking: Promise.resolve<Addition[]>([]),
  restoring: undefined as Promise<PhotoChange[] | null> | undefined,
}));

/** Reads back, once, the changes that the last run left. Null while they cannot be read. */
export const restoreChanges = (): Thunk<Promise<PhotoChange[] | null>> => (dispatch, _, store) => {
  const queues = photoQueuesOf(store);
  queues.restoring ??= Promise.all([storedPhotoChanges.read(), storedChoosing.read()]).then(
    ([found, wasChoosing]) => {
      dispatch(reportDamagedValues());
      if (wasChoosing) {
        dispatch(showProblem(CUT_SHORT));
        storedChoosing.remove().catch(() => undefined);
      }
      return dispatch(photoActions.changesStaged(found ?? [])).payload;
    },
    () => {
      queues.restoring = undefined;
      return null;
    },
  );
  return queues.restoring;
};

/** If this fails, the changes still reach their record from memory. */
export const storeChanges = (): Work => async (dispatch, getState) => {
  if (!(await dispatch(restoreChanges()))) return;
  await storedPhotoChanges.write(selectPhotoChanges(getState())).catch(() => undefined);
};

type Whose = Pick<PhotoChange, 'ownerId' | 'confirmed'>;

/** The seller is told inside the form while it is open, and on the screen in front otherwise. */
const selectFormOpen = (state: AppState, { ownerId, confirmed }: Whose) =>
  !confirmed && !state.session.parked.some(({ target }) => target.id === ownerId);

export const report =
  (whose: Whose, note: string): Thunk<void> =>
  (dispatch, getState) => {
    const { ownerId } = whose;
    dispatch(
      selectFormOpen(getState(), whose)
        ? photoActions.noteAdded({ ownerId, note })
        : showProblem(note),
    );
  };

export const reportFailure =
  (whose: Whose, label: string, fault: PhotoFault): Thunk<void> =>
  (dispatch, getState) => {
    const inForm = selectFormOpen(getState(), whose);
    dispatch(photoActions.photoFailed({ ownerId: whose.ownerId, label, fault, inForm }));
  };

/** Clears temporary storage of whatever no photo is waiting on. */
const sweepSources = (): Work => async (dispatch, getState) => {
  if (!(await dispatch(restoreChanges()))) return;
  const sources = await photoFiles.listSources().catch(() => []);
  const { changes, choosing } = getState().photos;
  if (choosing) return;
  const waiting = changes.filter(isAddition).filter(addition => !addition.ready);
  for (const source of sources.filter(name => !waiting.some(photo => photo.source === name))) {
    await photoFiles.removeSource(source).catch(() => undefined);
  }
};

/** Forgets changes that never reached the ledger, and the files of their photos. */
export const abandon =
  (changes: PhotoChange[]): Work =>
  async (dispatch, _, store) => {
    dispatch(photoActions.changesDropped(changes));
    await dispatch(storeChanges());
    await photoQueuesOf(store).fileQueue(async () => {
      for (const { id } of changes.filter(isAddition)) {
        // Clean-up finds a file that will not go now.
        await photoFiles.remove(fileNameOf(id)).catch(() => undefined);
      }
      await dispatch(sweepSources());
    });
  };

/** Stores the confirmed changes that are ready. Those that fail stay for the next try. */
const joinRecords = (): Work => (dispatch, getState, store) =>
  photoQueuesOf(store).rowQueue(async () => {
    if (!selectPhotoChanges(getState()).some(change => change.confirmed)) return;
    await dispatch(loadHistory());
    let finished: PhotoChange[] = [];
    try {
      await dispatch(
        commit((ledger, moment) => {
          const joined = joinChanges(ledger, selectPhotoChanges(getState()), moment);
          finished = joined.finished;
          return joined.entries;
        }),
      );
    } catch {
      dispatch(showProblem(NOT_JOINED));
      return;
    }
    if (finished.length === 0) return;
    dispatch(dismissProblem(NOT_JOINED));
    dispatch(photoActions.changesDropped(finished));
    await dispatch(storeChanges());
  });

const takeIn =
  (addition: Addition): Work =>
  async (dispatch, getState) => {
    const { id, label } = addition;
    try {
      const size = await photoFiles.takeIn(addition, fileNameOf(id));
      dispatch(photoActions.photoReady({ id, size }));
    } catch (error) {
      const current = selectPhotoChanges(getState()).find(change => change.id === id);
      const fault = error instanceof PhotoError ? error.fault : 'unreadable';
      if (current) dispatch(reportFailure(current, label, fault));
      dispatch(photoActions.changesDropped([addition]));
    }
    await dispatch(storeChanges());
  };

/** Moves every change on as far as it can go: into the photo folder, then onto its record. */
export const advance = (): Work => async (dispatch, getState, store) => {
  await dispatch(storeChanges());
  const joins = [dispatch(joinRecords())];
  const next = () =>
    selectPhotoChanges(getState())
      .filter(isAddition)
      .find(addition => !addition.ready);
  await photoQueuesOf(store).fileQueue(async () => {
    for (let addition = next(); addition; addition = next()) {
      await dispatch(takeIn(addition));
      joins.push(dispatch(joinRecords()));
    }
    await dispatch(sweepSources());
  });
  // An earlier call may have taken in the last photo, and still be storing its row.
  await Promise.all([...joins, photoQueuesOf(store).rowQueue(async () => {})]);
};
