import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Account, Language, SignedIn } from '@/api/generated';

export type SessionState = {
  token: string | null;
  account: Account | null;
  /** Picked on the welcome screen. It replaces the account's language at sign-in. */
  signInLanguage?: Language;
  /** The socket's first connection attempt has ended, which refetches every open query. */
  hasSocketSettled?: boolean;
};

const initialState: SessionState = { token: null, account: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signInLanguageChosen: (state, { payload }: PayloadAction<Language>) => {
      state.signInLanguage = payload;
    },
    sessionStarted: (_state, { payload }: PayloadAction<SignedIn>) => ({
      token: payload.token,
      account: payload.user,
    }),
    accountUpdated: (state, { payload }: PayloadAction<Account>) => {
      // A response for the previous user can arrive after the next one has signed in.
      if (state.account?.id === payload.id) state.account = payload;
    },
    socketSettled: (state) => {
      state.hasSocketSettled = true;
    },
    /** The request drafts of `expiredAccountId` are kept for its next sign-in. */
    sessionEnded: (_state, _action: PayloadAction<{ expiredAccountId?: string } | undefined>) =>
      initialState,
  },
});

export const { signInLanguageChosen, sessionStarted, accountUpdated, socketSettled, sessionEnded } =
  sessionSlice.actions;
