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
    catalogChanged(state, action: PayloadAction<Partial<CatalogState>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { catalogChanged } = catalogSlice.actions;
