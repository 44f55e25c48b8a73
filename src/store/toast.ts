import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type Toast = { message: string; tone: 'success' | 'error' | 'offline' | 'info' };

type ToastState = {
  current: Toast | null;
  /** The height that a toast takes at the top of the window while an overlay is open, or 0. */
  topInset: number;
};

const initialState: ToastState = { current: null, topInset: 0 };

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
    toastInsetChanged: (state, { payload }: PayloadAction<number>) => {
      state.topInset = payload;
    },
  },
  selectors: {
    selectToast: (state) => state.current,
    selectToastInset: (state) => state.topInset,
  },
});

export const { toastShown, toastDismissed, toastInsetChanged } = toastSlice.actions;
export const { selectToast, selectToastInset } = toastSlice.selectors;
