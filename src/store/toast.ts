import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type Toast = { message: string; tone: 'success' | 'error' | 'offline' | 'info' };

type ToastState = {
  current: Toast | null;
  /** The heights of the controls that are stacked at the bottom of the focused screen, by id. */
  clearances: Record<string, number>;
};

const initialState: ToastState = { current: null, clearances: {} };

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    toastShown: (state, { payload }: PayloadAction<Toast>) => {
      state.current = payload;
    },
    toastDismissed: (state) => {
      state.current = null;
    },
    clearanceSet: (state, { payload }: PayloadAction<{ id: string; height: number }>) => {
      state.clearances[payload.id] = payload.height;
    },
    clearanceRemoved: (state, { payload }: PayloadAction<string>) => {
      delete state.clearances[payload];
    },
  },
  selectors: {
    selectToastClearance: (state) =>
      Object.values(state.clearances).reduce((total, height) => total + height, 0),
  },
});

export const { toastShown, toastDismissed, clearanceSet, clearanceRemoved } = toastSlice.actions;
export const { selectToastClearance } = toastSlice.selectors;
