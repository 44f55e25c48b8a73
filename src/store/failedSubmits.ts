import { createSlice } from '@reduxjs/toolkit';

/** Counts the submits that ended in field errors. Scroll views respond to each increment. */
export const failedSubmitsSlice = createSlice({
  name: 'failedSubmitCount',
  initialState: 0,
  reducers: { submitFailed: (count) => count + 1 },
});

export const { submitFailed } = failedSubmitsSlice.actions;
