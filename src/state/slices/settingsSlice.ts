import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type ThemePreference = 'system' | 'light' | 'dark';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: { themePreference: 'system' as ThemePreference },
  reducers: {
    themePreferenceChanged(state, { payload }: PayloadAction<ThemePreference>) {
      state.themePreference = payload;
    },
  },
});

export const { themePreferenceChanged } = settingsSlice.actions;
