import { createSlice } from '@reduxjs/toolkit';

export const appVersionSlice = createSlice({
  name: 'appVersion',
  initialState: { isUpdateRequired: false },
  reducers: { updateRequired: () => ({ isUpdateRequired: true }) },
});

export const { updateRequired } = appVersionSlice.actions;
