import { createSlice, prepareAutoBatched, type PayloadAction } from '@reduxjs/toolkit';
import { unopened, type LedgerSnapshot } from '../../services/storage/snapshot';

export const ledgerSlice = createSlice({
  name: 'records',
  initialState: unopened,
  reducers: {
    // The screens hear of it with the next action, or else the next frame, so a save and its toast are drawn together.
    ledgerChanged: {
      prepare: prepareAutoBatched<LedgerSnapshot>(),
      reducer: (_, action: PayloadAction<LedgerSnapshot>) => action.payload,
    },
  },
});

export const { ledgerChanged } = ledgerSlice.actions;
