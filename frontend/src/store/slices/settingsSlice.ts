/** Preferences of this phone. They outlive the session. */

import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncThunk, createSlice } from '@reduxjs/toolkit';

import type { ThemeMode } from '../../styles/theme';

interface SettingsState {
  themeMode: ThemeMode;
}

const THEME_MODE_STORAGE_KEY = 'settings.themeMode';
const THEME_MODES: ThemeMode[] = ['dark', 'light', 'system'];
const INITIAL_STATE: SettingsState = { themeMode: 'dark' };

export const restoreSettings = createAsyncThunk(
  'settings/restore',
  async (): Promise<SettingsState> => {
    const storedMode = await AsyncStorage.getItem(THEME_MODE_STORAGE_KEY);
    const themeMode = THEME_MODES.find((mode) => mode === storedMode);
    return themeMode ? { themeMode } : INITIAL_STATE;
  },
);

export const saveThemeMode = createAsyncThunk('settings/saveThemeMode', (themeMode: ThemeMode) =>
  AsyncStorage.setItem(THEME_MODE_STORAGE_KEY, themeMode),
);

const settingsSlice = createSlice({
  name: 'settings',
  initialState: INITIAL_STATE,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(restoreSettings.fulfilled, (_state, action) => action.payload)
      .addCase(saveThemeMode.pending, (state, action) => {
        state.themeMode = action.meta.arg;
      });
  },
  selectors: { selectThemeMode: (state) => state.themeMode },
});

export const { selectThemeMode } = settingsSlice.selectors;
export const settingsReducer = settingsSlice.reducer;
