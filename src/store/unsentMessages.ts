/** The messages that the server has not confirmed. They are stored, so a restart loses none. */
import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { QuickReply } from '@/api/generated';

import { sessionEnded, sessionStarted } from './session';
import { getAccountStorageKey, readStoredJson, writeStoredJson } from './storage';
import type { StartListening } from './store';

const STORAGE_NAME = 'unsentMessages';

export type MessageContent = {
  text?: string;
  /** A name that `files.saveDraftFile` returned. */
  photoFileName?: string;
  quickReply?: QuickReply;
};

export type UnsentMessage = MessageContent & {
  /** Also the id of its write. The stored message has the same key. */
  idempotencyKey: string;
  conversationId: string;
  /** Set after the upload, so that every retry sends the same body. */
  photoId?: string;
};

const initialState: UnsentMessage[] = [];

export const unsentMessagesSlice = createSlice({
  name: 'unsentMessages',
  initialState,
  reducers: {
    unsentMessagesRestored: (state, { payload }: PayloadAction<UnsentMessage[]>) => [
      ...payload,
      ...state,
    ],
    unsentMessageSaved: (state, { payload }: PayloadAction<UnsentMessage>) => {
      const index = state.findIndex((other) => other.idempotencyKey === payload.idempotencyKey);
      state[index === -1 ? state.length : index] = payload;
    },
    unsentMessageRemoved: (state, { payload }: PayloadAction<string>) =>
      state.filter(({ idempotencyKey }) => idempotencyKey !== payload),
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(sessionStarted, sessionEnded), () => initialState),
});

const { unsentMessagesRestored } = unsentMessagesSlice.actions;
export const { unsentMessageSaved, unsentMessageRemoved } = unsentMessagesSlice.actions;

export function addUnsentMessageListeners(startListening: StartListening): void {
  startListening({
    actionCreator: sessionStarted,
    effect: async ({ payload }, { dispatch }) => {
      const key = getAccountStorageKey(payload.user.id, STORAGE_NAME);
      const messages = await readStoredJson<UnsentMessage[]>(key);
      if (messages) dispatch(unsentMessagesRestored(messages));
    },
  });

  startListening({
    matcher: isAnyOf(unsentMessageSaved, unsentMessageRemoved),
    effect: async (_action, { getState }) => {
      const { session, unsentMessages } = getState();
      if (!session.account) return;
      await writeStoredJson(getAccountStorageKey(session.account.id, STORAGE_NAME), unsentMessages);
    },
  });
}
