import { Change } from '../../ledger/changes/change';
import { changeOfPhotos, isAddition } from '../../ledger/photos/photoChanges';
import { NO_ROOM_TO_RETURN } from '../../ledger/photos/photos';
import { selectLedger } from '../ledger/selectors';
import { photosFollow, showProblem, showToast } from '../session/toastSlice';
import type { AppState, Thunk } from '../store';
import {
  isAmong,
  photoActions,
  selectFormChanges,
  selectPhotoChanges,
  selectRoom,
} from './photoSlice';
import { abandon, advance, photoQueuesOf, report, restoreChanges, storeChanges } from './photoWork';

// The photos of a form, from its Undo to its Done, Hold or Discard.

/** The photo that a form's Undo would bring back. */
export const selectLastRemoved = (state: AppState, ownerId: string) =>
  selectFormChanges(state, ownerId).findLast(change => !isAddition(change))?.id;

/** Takes back the last removal that is still waiting for its form's Done. */
export const undoFormRemoval =
  (ownerId: string): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const id = selectLastRemoved(getState(), ownerId);
    if (id === undefined) return;
    if (selectRoom(getState(), ownerId) <= 0) {
      return dispatch(report({ ownerId, confirmed: false }, NO_ROOM_TO_RETURN));
    }
    dispatch(photoActions.changesDropped([{ id, action: 'remove' }]));
    await dispatch(storeChanges());
  };

/** Shows a closing form's messages on the screen behind it, as they may not have been read. */
export const carryNotesOver =
  (ownerId: string): Thunk<void> =>
  (dispatch, getState) => {
    for (const note of getState().photos.notes[ownerId] ?? []) dispatch(showProblem(note));
    dispatch(photoActions.failuresLeftForm(ownerId));
    dispatch(photoActions.notesCleared(ownerId));
  };

/** The camera or the library is still handing photos to this form. */
function selectAwaited({ photos: { choosing } }: AppState, ownerId: string) {
  return choosing?.ownerId === ownerId && choosing.fate === 'undecided';
}

/** Whether a form has changed its record's photos, or is about to. */
export function selectFormHasPhotos(state: AppState, ownerId: string): boolean {
  return selectAwaited(state, ownerId) || selectFormChanges(state, ownerId).length > 0;
}

/** A form has been thrown away, and its photo changes with it. */
export const discardFormPhotos =
  (ownerId: string): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    dispatch(photoActions.formClosed({ ownerId, fate: 'discarded' }));
    await dispatch(restoreChanges());
    dispatch(photoActions.notesCleared(ownerId));
    const changes = selectFormChanges(getState(), ownerId);
    if (changes.length > 0) await dispatch(abandon(changes));
  };

/**
 * A form has been saved, and its photo changes follow. Once the last has reached the record, this
 * resolves with what they stored, or with null if one could not be stored.
 */
const saveFormPhotos =
  (ownerId: string): Thunk<Promise<Change | null>> =>
  async (dispatch, getState, store) => {
    const late = selectAwaited(getState(), ownerId) ? photoQueuesOf(store).picking : [];
    dispatch(photoActions.formClosed({ ownerId, fate: 'confirmed' }));
    await dispatch(restoreChanges());
    dispatch(carryNotesOver(ownerId));
    const before = selectLedger(getState());
    const ready = selectFormChanges(getState(), ownerId);
    if (ready.length > 0) {
      dispatch(photoActions.changesConfirmed(ready));
      dispatch(advance());
    }
    const changes = [...ready, ...(await late)];
    if (changes.length === 0) return new Change([]);
    await dispatch(advance());
    if (selectPhotoChanges(getState()).some(change => isAmong(changes, change))) return null;
    return changeOfPhotos(before, selectLedger(getState()), ownerId, changes);
  };

/** What a form stored, and the words that say so. */
export interface Saved {
  message: string;
  change: Change;
}

/** Sends a saved form's photos after it, and confirms the save with an Undo that covers both. */
export const formSaved =
  (ownerId: string | undefined, saved?: Saved): Thunk<void> =>
  (dispatch, getState) => {
    if (saved) dispatch(showToast(saved.message, saved.change));
    if (ownerId === undefined) return;
    const changed = selectFormHasPhotos(getState(), ownerId);
    const photos = dispatch(saveFormPhotos(ownerId));
    // A record that Undo deletes keeps its photos, as any deleted record does.
    const isNew = saved?.change.steps.some(({ now, was }) => now[1].id === ownerId && !was);
    if (saved && changed && !isNew) dispatch(photosFollow(photos));
  };
