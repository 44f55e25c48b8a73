import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getDeviceLanguage, type Language } from '@/i18n';
import type { Appearance } from '@/theme';

/** Per-device preferences, which sign-out does not erase. */
export type Preferences = { appearance: Appearance; language: Language };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: (): Preferences => ({ appearance: 'system', language: getDeviceLanguage() }),
  reducers: {
    preferencesChanged: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
