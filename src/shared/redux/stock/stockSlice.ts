import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type StockTask = 'import' | 'undo' | 'reprice' | 'share';

/** The last list imported, while it can be undone. */
interface LastImport {
  at: string;
  finished: boolean;
  added: number;
  repriced: number;
  recounted: number;
  costed: number;
}

interface StockState {
  /** Work on many cards. It goes on when the seller leaves the screen that started it. */
  work: { task: StockTask; fraction: number } | null;
  lastImport: LastImport | null;
  /** A card just saved, which Inventory has yet to bring into view. */
  savedId: string | null;
}

export const stockSlice = createSlice({
  name: 'stock',
  initialState: { work: null, lastImport: null, savedId: null } as StockState,
  reducers: {
    stockChanged: (state, { payload }: PayloadAction<Partial<StockState>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { stockChanged } = stockSlice.actions;
