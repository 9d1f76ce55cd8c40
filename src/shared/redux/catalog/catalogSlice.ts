import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CatalogSearch } from '../../utils/search/catalogSearch';

interface CatalogState {
  /** Whether the installed catalog has been looked for. Launch does not wait for that. */
  stored: 'unread' | 'reading' | 'read' | 'unreadable';
  search: CatalogSearch | null;
  /** The latest download since launch. */
  download:
    | { phase: 'none' | 'installed' | 'unchanged' }
    | { phase: 'fetching' | 'preparing'; percent: number }
    | { phase: 'failed'; cause: string };
}

const initialState: CatalogState = { stored: 'unread', search: null, download: { phase: 'none' } };

export const catalogSlice = createSlice({
  name: 'catalog',
  initialState,
  reducers: {
    catalogReading(state) {
      state.stored = 'reading';
    },
    catalogRead(state, { payload: search }: PayloadAction<CatalogSearch | null>) {
      state.stored = 'read';
      state.search = search;
    },
    catalogUnreadable(state) {
      state.stored = 'unreadable';
    },
    downloadReached(state, { payload }: PayloadAction<CatalogState['download']>) {
      state.download = payload;
    },
  },
});

export const { catalogReading, catalogRead, catalogUnreadable, downloadReached } =
  catalogSlice.actions;
