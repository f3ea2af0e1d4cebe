import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StockMovementType } from '../api/generated/endpoints';

type ThemePreference = 'system' | 'light' | 'dark';

interface SettingsState {
  themePreference: ThemePreference;
  scanMovementType: StockMovementType;
}

const initialState: SettingsState = { themePreference: 'system', scanMovementType: 'receive' };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    themePreferenceChanged(state, { payload }: PayloadAction<ThemePreference>) {
      state.themePreference = payload;
    },
    scanMovementTypeChanged(state, { payload }: PayloadAction<StockMovementType>) {
      state.scanMovementType = payload;
    },
  },
});

export const { themePreferenceChanged, scanMovementTypeChanged } = settingsSlice.actions;
