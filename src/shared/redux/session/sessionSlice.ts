import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Draft } from '../../services/drafts';
import type { DayKey } from '../../utils/days';

interface Session {
  phase: 'opening' | 'otherTab' | 'failed' | 'open';
  failure: string;
  today: DayKey;
  /** The unsaved form found at launch. */
  draft: Draft | null;
  /** The seller chose to go on without the files that cannot be read. */
  gapsAccepted: boolean;
}

const initialState: Session = {
  phase: 'opening',
  failure: '',
  today: '',
  draft: null,
  gapsAccepted: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionChanged(state, action: PayloadAction<Partial<Session>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { sessionChanged } = sessionSlice.actions;
