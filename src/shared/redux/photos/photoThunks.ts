import take from 'lodash-es/take';
import type { Addition } from '../../ledger/photos/photoChanges';
import { findOwner, photosOf, RECORD_FULL, type PhotoOwner } from '../../ledger/photos/photos';
import { newId } from '../../services/ids';
import { storedChoosing } from '../../services/photos/pending';
import type { Choice, Chooser } from '../../services/photos/types';
import { dayKeyAt } from '../../utils/dates/days';
import { counted } from '../../utils/text';
import { failureMessage } from '../ledger/commit';
import { removeRecord } from '../ledger/recordThunks';
import { selectLedger } from '../ledger/selectors';
import { showProblem, showToast } from '../session/toastSlice';
import type { Thunk } from '../store';
import { photoActions, selectAttached, selectRoom } from './photoSlice';
import {
  advance,
  photoQueuesOf,
  report,
  reportFailure,
  restoreChanges,
  storeChanges,
} from './photoWork';

/** Where photos are being changed. In a form, the changes wait for its Done. */
export interface PhotoPlace extends PhotoOwner {
  /** Stores the form's draft. Absent where there is no form. */
  keepForm?: () => Promise<void>;
}

/** Puts what was chosen on its way, unless its form has been discarded meanwhile. */
const stageChoice =
  ({ ownerType, ownerId, keepForm }: PhotoPlace, choice: Choice): Thunk<Addition[]> =>
  (dispatch, getState) => {
    const fate = getState().photos.choosing?.fate;
    if (fate === 'discarded') return [];
    const { picked = [], failed = [], extra = 0 } = choice;
    const to = { ownerId, confirmed: fate === 'confirmed' };
    const attached = selectAttached(getState(), ownerId);
    // Photos are shown in order of time, so no two share one.
    const first = Math.max(Date.now(), ...attached.map(photo => Date.parse(photo.createdAt) + 1));
    const common = { ...to, ownerType, ready: false, dayKey: dayKeyAt(Date.now()) };
    const additions = take(picked, selectRoom(getState(), ownerId)).map((photo, at): Addition => ({
      ...photo,
      ...common,
      action: 'add',
      id: newId(),
      pickedAt: first + at,
    }));
    dispatch(photoActions.changesStaged(additions));
    for (const { label, fault } of failed) dispatch(reportFailure(to, label, fault));
    const leftOut = extra + picked.length - additions.length;
    if (leftOut > 0) dispatch(report(to, `${counted(leftOut, 'photo')} left out. ${RECORD_FULL}`));
    if (!to.confirmed && additions.length > 0) keepForm?.();
    return additions;
  };

/**
 * Opens the camera or the library, and resolves as soon as what was chosen is on its way. The form
 * may have been saved or discarded by then, as a phone's picker resizes after it has closed.
 */
export const choosePhotos =
  (place: PhotoPlace, chooser: Chooser): Thunk<Promise<Choice>> =>
  async (dispatch, getState, store) => {
    const { ownerId, keepForm } = place;
    // A second call to the picker would take the first one's answer.
    if (getState().photos.choosing) return {};
    dispatch(photoActions.notesCleared(ownerId));
    const room = selectRoom(getState(), ownerId);
    if (room <= 0) {
      dispatch(
        report({ ownerId, confirmed: !keepForm }, `${RECORD_FULL}. Remove one to add another`),
      );
      return {};
    }

    dispatch(photoActions.choosingChanged({ ownerId, fate: keepForm ? 'undecided' : 'confirmed' }));
    // The last run's mark is read before this one's is made.
    const marked = dispatch(restoreChanges())
      .then(() => storedChoosing.write(true))
      .catch(() => undefined);
    const mayLeave = Promise.all([keepForm?.(), marked]).then(() => undefined);
    const choosing = chooser({ room, mayLeave }).catch((): Choice => ({
      failed: [{ label: 'The photo', fault: 'unreadable' }],
    }));
    const picking = choosing.then(choice => {
      const additions = dispatch(stageChoice(place, choice));
      dispatch(photoActions.choosingChanged(null));
      return additions;
    });
    photoQueuesOf(store).picking = picking;
    await picking;
    dispatch(advance());
    Promise.all([marked, dispatch(storeChanges())])
      .then(() => (getState().photos.choosing ? undefined : storedChoosing.remove()))
      .catch(() => undefined);
    return choosing;
  };

/** The file stays, so that the removal can be undone. */
export const removePhoto =
  ({ ownerType, ownerId, keepForm }: PhotoPlace, id: string): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const findStored = () =>
      photosOf(selectLedger(getState()), ownerId).find(photo => photo.id === id);
    // Only a photo that has reached its record can be brought back by Undo.
    if (!keepForm && !findStored()) await dispatch(advance());
    const stored = findStored();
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
