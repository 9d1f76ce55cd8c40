import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The last list imported, while it can be undone. */
export interface LastImport {
  at: string;
  finished: boolean;
  added: number;
  repriced: number;
  recounted: number;
  costed: number;
  edited: number;
}

interface StockState {
  lastImport: LastImport | null;
  /** A card just saved, which Inventory has yet to bring into view. */
  savedId: string | null;
  /** The cards have been sorted and counted since launch, so Inventory is quick to build. */
  prepared: boolean;
}

export const stockSlice = createSlice({
  name: 'stock',
  initialState: { lastImport: null, savedId: null, prepared: false } as StockState,
  reducers: {
    lastImportRead(state, { payload }: PayloadAction<LastImport | null>) {
      state.lastImport = payload;
    },
    cardSaved(state, { payload: id }: PayloadAction<string>) {
      state.savedId = id;
    },
    savedCardShown(state) {
      state.savedId = null;
    },
    stockPrepared(state) {
      state.prepared = true;
    },
  },
});

export const { lastImportRead, cardSaved, savedCardShown, stockPrepared } = stockSlice.actions;
