import { changeEach } from '../../ledger/changes/bulk';
import { Change, undoChange, undoStep } from '../../ledger/changes/change';
import { Refusal } from '../../utils/refusal';
import { commit, LimitReached } from '../ledger/commit';
import { hideToast, showProblem, showToast } from '../session/toastSlice';
import type { Thunk } from '../store';
import { runBulkChange } from './runner';

/** A change of more records than this is undone as long work. */
const MOST_AT_ONCE = 500;

function undoFailure(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  return error instanceof LimitReached
    ? 'The free plan has no room to bring it back'
    : 'Undo could not be stored, so the change stands';
}

/** Takes a change back, and offers to take that back in turn. */
export const undo =
  (change: Change, redoing = false): Thunk<Promise<void>> =>
  async dispatch => {
    dispatch(hideToast());
    const undoing =
      change.steps.length > MOST_AT_ONCE
        ? runBulkChange('undo', () => changeEach(change.steps, undoStep))
        : commit((ledger, moment) => undoChange(ledger, change, moment));
    try {
      dispatch(showToast(redoing ? 'Redone' : 'Undone', await dispatch(undoing), !redoing));
    } catch (error) {
      dispatch(showProblem(undoFailure(error)));
    }
  };
