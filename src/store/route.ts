import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/**
 * The router's pathname. `usePathname` renders its caller again on every navigation, also on a
 * covered screen, whereas a selector or a thunk can read this one without doing so.
 */
export const routeSlice = createSlice({
  name: 'route',
  initialState: { pathname: '/' },
  reducers: {
    pathnameChanged: (state, { payload }: PayloadAction<string>) => {
      state.pathname = payload;
    },
  },
  selectors: { selectPathname: (state) => state.pathname },
});

export const { pathnameChanged } = routeSlice.actions;
export const { selectPathname } = routeSlice.selectors;
