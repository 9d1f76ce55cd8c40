import { changeEach } from '../../ledger/changes/bulk';
import { Change, undoChange, undoStep } from '../../ledger/changes/change';
import { photosGainedByUndo } from '../../ledger/photos/photoChanges';
import { NO_ROOM_TO_RETURN } from '../../ledger/photos/photos';
import { Refusal } from '../../utils/refusal';
import { commit, LimitReached } from '../ledger/commit';
import { selectRoom } from '../photos/photoSlice';
import { hideToast, showProblem, showToast } from '../session/toastSlice';
import type { AppState, Thunk } from '../store';
import { runBulkChange } from './runner';

/** A change of more records than this is undone as long work. */
const MOST_AT_ONCE = 500;

function undoFailure(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  return error instanceof LimitReached
    ? 'The free plan has no room to bring it back'
    : 'Undo could not be stored, so the change stands';
}

function refuseTooManyPhotos(state: AppState, change: Change): void {
  for (const [ownerId, gain] of photosGainedByUndo(change)) {
    const tooMany = gain > 0 && gain > selectRoom(state, ownerId);
    if (tooMany) throw new Refusal(NO_ROOM_TO_RETURN);
  }
}

/** A change together with the photos that follow it, once they have. */
async function withPhotos(change: Change, following: Promise<Change | null>): Promise<Change> {
  const photos = await following;
  if (!photos) throw new Error('The photos have not been stored');
  return new Change([...change.steps, ...photos.steps]);
}

/** Takes a change back, and offers to take that back in turn. */
export const undo =
  (saved: Change, redoing = false, photos?: Promise<Change | null>): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    dispatch(hideToast());
    try {
      const change = photos ? await withPhotos(saved, photos) : saved;
      refuseTooManyPhotos(getState(), change);
      const undoing =
        change.steps.length > MOST_AT_ONCE
          ? runBulkChange('undo', () => changeEach(change.steps, undoStep))
          : commit((ledger, moment) => undoChange(ledger, change, moment));
      dispatch(showToast(redoing ? 'Redone' : 'Undone', await dispatch(undoing), !redoing));
    } catch (error) {
      dispatch(showProblem(undoFailure(error)));
    }
  };
