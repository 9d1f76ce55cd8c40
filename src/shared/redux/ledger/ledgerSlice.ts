import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { unopened, type LedgerSnapshot } from '../../services/storage/snapshot';

export const ledgerSlice = createSlice({
  name: 'records',
  initialState: unopened,
  reducers: {
    ledgerChanged: (_, action: PayloadAction<LedgerSnapshot>) => action.payload,
  },
});

export const { ledgerChanged } = ledgerSlice.actions;
