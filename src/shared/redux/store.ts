import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { openFolder } from '../services/storage/folder';
import { LedgerStore } from '../services/storage/ledgerStore';
import { backupSlice } from './backup/backupSlice';
import { catalogSlice } from './catalog/catalogSlice';
import { ledgerChanged, ledgerSlice } from './ledger/ledgerSlice';
import { photoSlice } from './photos/photoSlice';
import { sessionSlice } from './session/sessionSlice';
import { settingsSlice } from './session/settingsSlice';
import { toastSlice } from './session/toastSlice';
import { stockSlice } from './stock/stockSlice';
import { workSlice } from './work/workSlice';

const reducer = combineSlices(
  ledgerSlice,
  sessionSlice,
  settingsSlice,
  toastSlice,
  photoSlice,
  catalogSlice,
  backupSlice,
  stockSlice,
  workSlice,
);

export type AppState = ReturnType<typeof reducer>;
export type Thunk<Result> = ThunkAction<Result, AppState, LedgerStore, UnknownAction>;

export function createAppStore() {
  const ledgerStore: LedgerStore = new LedgerStore(openFolder('ledger'), snapshot => {
    store.dispatch(ledgerChanged(snapshot));
  });
  const store = configureStore({
    reducer,
    devTools: false,
    // The two development checks walk the whole state on every action.
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: ledgerStore },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  return store;
}

export type AppStore = ReturnType<typeof createAppStore>;
export type AppDispatch = AppStore['dispatch'];
