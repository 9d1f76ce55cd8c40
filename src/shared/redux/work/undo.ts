import chunk from 'lodash-es/chunk';
import { Change, undoChange } from '../../ledger/changes/change';
import { Refusal } from '../../utils/refusal';
import { commit, LimitReached } from '../ledger/commit';
import { hideToast, showProblem, showToast } from '../session/toastSlice';
import { stockWork } from '../stock/stockWork';
import type { Thunk } from '../store';

/** More than this many records, as of a stock list, are undone in parts. */
const STEPS_PER_UNDO = 1000;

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
    const done: Change[] = [];
    const parts = chunk(change.steps, STEPS_PER_UNDO).map(steps => new Change(steps));
    async function undoParts(pause?: (fraction: number) => Promise<void>) {
      for (const part of parts) {
        await pause?.(done.length / parts.length);
        done.push(await dispatch(commit((ledger, moment) => undoChange(ledger, part, moment))));
      }
    }
    try {
      await (parts.length > 1 ? dispatch(stockWork('undo', undoParts)) : undoParts());
      dispatch(showToast(redoing ? 'Redone' : 'Undone', Change.of(done), !redoing));
    } catch (error) {
      dispatch(showProblem(undoFailure(error)));
    }
  };
