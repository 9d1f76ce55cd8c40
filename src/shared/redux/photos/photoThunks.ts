import type { Addition } from '../../ledger/photos/photoChanges';
import { findOwner, MAX_PHOTOS, photosOf, type PhotoOwner } from '../../ledger/photos/photos';
import { newId } from '../../services/ids';
import { storedChoosing } from '../../services/photos/pending';
import type { Choice, Chooser } from '../../services/photos/types';
import { dayKeyAt } from '../../utils/days';
import { counted } from '../../utils/text';
import { failureMessage } from '../ledger/commit';
import { removeRecord } from '../ledger/recordThunks';
import { selectLedger } from '../ledger/selectors';
import { showProblem, showToast } from '../session/toastSlice';
import type { Thunk } from '../store';
import { photoActions, selectAttached, selectFormChanges } from './photoSlice';
import { abandon, advance, faultMessage, report, restoreChanges, storeChanges } from './photoWork';

/** Where photos are being changed. In a form, the changes wait for its Done. */
export interface PhotoPlace extends PhotoOwner {
  /** Stores the form's draft. Absent where there is no form. */
  keepForm?: () => Promise<void>;
}

const FULL = `A record holds up to ${MAX_PHOTOS} photos`;

/**
 * Opens the camera or the library, and resolves as soon as what was chosen is on its way. The form
 * may have been saved or discarded by then, as a phone's picker resizes after it has closed.
 */
export const choosePhotos =
  ({ ownerType, ownerId, keepForm }: PhotoPlace, chooser: Chooser): Thunk<Promise<Choice>> =>
  async (dispatch, getState) => {
    // A second call to the picker would take the first one's answer.
    if (getState().photos.choosing) return {};
    dispatch(photoActions.notesCleared(ownerId));
    const attached = selectAttached(getState(), ownerId);
    const room = MAX_PHOTOS - attached.length;
    if (room <= 0) {
      dispatch(report({ ownerId, confirmed: !keepForm }, `${FULL}. Remove one to add another`));
      return {};
    }

    dispatch(photoActions.choosingChanged({ ownerId, fate: keepForm ? 'undecided' : 'confirmed' }));
    // The last run's mark is read before this one's is made.
    const marked = dispatch(restoreChanges())
      .then(() => storedChoosing.write(true))
      .catch(() => undefined);
    const mayLeave = Promise.all([keepForm?.(), marked]).then(() => undefined);
    const choice = await chooser({ room, mayLeave }).catch((): Choice => ({
      failed: [{ label: 'The photo', fault: 'unreadable' }],
    }));
    const fate = getState().photos.choosing?.fate;
    if (fate !== 'discarded') {
      const { picked = [], failed = [], extra = 0 } = choice;
      const to = { ownerId, confirmed: fate === 'confirmed' };
      // Photos are shown in order of time, so no two share one.
      const first = Math.max(Date.now(), ...attached.map(photo => Date.parse(photo.createdAt) + 1));
      const common = { ...to, ownerType, ready: false, dayKey: dayKeyAt(Date.now()) };
      const additions = picked.map((photo, at): Addition => ({
        ...photo,
        ...common,
        action: 'add',
        id: newId(),
        pickedAt: first + at,
      }));
      dispatch(photoActions.changesStaged(additions));
      for (const { label, fault } of failed) dispatch(report(to, faultMessage(label, fault)));
      if (extra > 0) dispatch(report(to, `${counted(extra, 'photo')} left out. ${FULL}`));
      if (!to.confirmed && additions.length > 0) keepForm?.();
    }
    dispatch(photoActions.choosingChanged(null));
    dispatch(advance());
    Promise.all([marked, dispatch(storeChanges())])
      .then(() => (getState().photos.choosing ? undefined : storedChoosing.remove()))
      .catch(() => undefined);
    return choice;
  };

/** The file stays, so that the removal can be undone. */
export const removePhoto =
  ({ ownerType, ownerId, keepForm }: PhotoPlace, id: string): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const stored = photosOf(selectLedger(getState()), ownerId).find(photo => photo.id === id);
    if (stored && !keepForm) {
      await dispatch(removeRecord(['photos', stored])).then(
        change => dispatch(showToast('Photo removed', change)),
        error => dispatch(showProblem(failureMessage(error))),
      );
      return;
    }
    const owner = { ownerType, ownerId };
    const ownerVersion = findOwner(selectLedger(getState()), owner)?.updatedAt ?? null;
    dispatch(
      photoActions.changesStaged([
        { ...owner, action: 'remove', id, confirmed: !keepForm, ownerVersion },
      ]),
    );
    await Promise.all([keepForm?.(), dispatch(advance())]);
  };

/** Takes back a removal that is still waiting for its form's Done. */
export const undoFormRemoval =
  (id: string): Thunk<Promise<void>> =>
  dispatch => {
    dispatch(photoActions.changesDropped([{ id, action: 'remove' }]));
    return dispatch(storeChanges());
  };

/** Shows a closing form's messages on the screen behind it, as they may not have been read. */
export const carryNotesOver =
  (ownerId: string): Thunk<void> =>
  (dispatch, getState) => {
    for (const note of getState().photos.notes[ownerId] ?? []) dispatch(showProblem(note));
    dispatch(photoActions.notesCleared(ownerId));
  };

/** A form has closed: its photo changes go to its record, or are forgotten. */
export const closePhotoForm =
  (ownerId: string, fate: 'confirmed' | 'discarded'): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    dispatch(photoActions.formClosed({ ownerId, fate }));
    await dispatch(restoreChanges());
    dispatch(fate === 'confirmed' ? carryNotesOver(ownerId) : photoActions.notesCleared(ownerId));
    const changes = selectFormChanges(getState(), ownerId);
    if (changes.length === 0) return;
    if (fate === 'discarded') return dispatch(abandon(changes));
    dispatch(photoActions.changesConfirmed(changes));
    await dispatch(advance());
  };
