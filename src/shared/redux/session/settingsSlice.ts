import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { applyAppearance } from '../../services/appearance';
import { defaultSettings, saveSettings, type Settings } from '../../services/settings';
import type { AppState, Thunk } from '../store';
import { showProblem } from './toastSlice';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: defaultSettings,
  reducers: {
    settingsChanged(state, action: PayloadAction<Partial<Settings>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const applySettings =
  (settings: Partial<Settings>): Thunk<void> =>
  dispatch => {
    dispatch(settingsSlice.actions.settingsChanged(settings));
    if (settings.appearance) applyAppearance(settings.appearance);
  };

export const changeSettings =
  (settings: Partial<Settings>): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    dispatch(applySettings(settings));
    await saveSettings(getState().settings).catch(() =>
      dispatch(showProblem('The setting could not be stored. Free some space and set it again')),
    );
  };

/** For what the app notes for itself. If it cannot be stored now, the next change stores it. */
export const noteSettings =
  (settings: Partial<Settings>): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    dispatch(applySettings(settings));
    await saveSettings(getState().settings).catch(() => undefined);
  };

export const selectPremium = (state: AppState) => state.settings.premiumActive;
