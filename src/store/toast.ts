import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type Toast = { message: string; tone: 'success' | 'error' | 'offline' | 'info' };

type ToastState = { current: Toast | null };

const initialState: ToastState = { current: null };

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    toastShown: (_state, { payload }: PayloadAction<Toast>) => ({ current: payload }),
    toastDismissed: () => initialState,
  },
});

export const { toastShown, toastDismissed } = toastSlice.actions;
