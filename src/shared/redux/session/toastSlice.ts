import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Change } from '../../ledger/changes/change';
import { takeDamageMessages } from '../../services/keyValue';
import type { Thunk } from '../store';

const TOAST_MS = 5000;

interface Toast {
  message: string;
  /** What its button takes back. */
  change?: Change;
  /** The photos that follow that change, and are taken back with it. Null if they were not stored. */
  photos?: Promise<Change | null>;
  /** That change was itself an Undo. */
  undone?: boolean;
  until: number;
}

interface Toasts {
  /** The latest confirmation, which leaves by itself. */
  toast: Toast | null;
  /** What went wrong out of sight. Each stays until it is dismissed. */
  problems: string[];
}

export const toastSlice = createSlice({
  name: 'toasts',
  initialState: { toast: null, problems: [] } as Toasts,
  reducers: {
    showToast: {
      prepare: (message: string, change?: Change, undone?: boolean) => ({
        payload: { message, change, undone, until: Date.now() + TOAST_MS },
      }),
      reducer: (state, action: PayloadAction<Toast>) => ({ ...state, toast: action.payload }),
    },
    photosFollow(state, { payload }: PayloadAction<Toast['photos']>) {
      if (state.toast) state.toast.photos = payload;
    },
    hideToast(state) {
      state.toast = null;
    },
    showProblem(state, { payload }: PayloadAction<string>) {
      if (!state.problems.includes(payload)) state.problems.push(payload);
    },
    dismissProblem(state, { payload }: PayloadAction<string>) {
      state.problems = state.problems.filter(problem => problem !== payload);
    },
  },
});

export const { showToast, photosFollow, hideToast, showProblem, dismissProblem } =
  toastSlice.actions;

/** Tells the seller of each small stored value that was found damaged and dropped. */
export const reportDamagedValues = (): Thunk<void> => dispatch => {
  for (const message of takeDamageMessages()) dispatch(showProblem(message));
};
