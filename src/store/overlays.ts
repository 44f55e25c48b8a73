import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The ids of the open sheets, dialogs and photo viewers, from the bottom one to the top one. */
const initialState: string[] = [];

export const overlaysSlice = createSlice({
  name: 'overlays',
  initialState,
  reducers: {
    overlayOpened: (ids, { payload }: PayloadAction<string>) => [...ids, payload],
    overlayClosed: (ids, { payload }: PayloadAction<string>) => ids.filter((id) => id !== payload),
  },
});

export const { overlayOpened, overlayClosed } = overlaysSlice.actions;
