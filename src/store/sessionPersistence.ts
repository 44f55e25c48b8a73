/** Stores the session and the preferences, and erases an account's local data when it signs out. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { Image } from 'expo-image';

import { api } from '@/api/api';
import type { Account } from '@/api/generated';
import { i18n } from '@/i18n';

import { migrateAccount } from './offlineCopy/migration';
import { restoreCache } from './offlineCopy/persistence';
import { preferencesChanged, type Preferences } from './preferences';
import { accountUpdated, sessionEnded, sessionStarted } from './session';
import {
  deleteAccountStorage,
  deleteOtherAccountsDrafts,
  readStoredJson,
  writeStoredJson,
} from './storage';
import type { AppThunk, StartListening } from './store';

export const TOKEN_KEY = 'sessionToken';
export const ACCOUNT_KEY = 'signedInAccount';
const PREFERENCES_KEY = 'preferences';

export function restoreStoredState(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { adapters }) => {
    const [preferences, account, token] = await Promise.all([
      readStoredJson<Preferences>(PREFERENCES_KEY),
      readStoredJson<Account>(ACCOUNT_KEY),
      adapters.secureStore.getItem(TOKEN_KEY),
    ]);
    if (preferences) dispatch(preferencesChanged(preferences));
    if (account && token) {
      await dispatch(restoreCache(account.id));
      dispatch(sessionStarted({ token, user: migrateAccount(account) }));
    } else {
      // The iOS keychain survives a reinstall, which must not sign the previous user back in.
      await adapters.secureStore.deleteItem(TOKEN_KEY);
    }
  };
}

export function addSessionListeners(startListening: StartListening): void {
  startListening({
    actionCreator: preferencesChanged,
    effect: async (_action, { getState }) => {
      const { preferences } = getState();
      if (preferences.language !== i18n.language) await i18n.changeLanguage(preferences.language);
      await writeStoredJson(PREFERENCES_KEY, preferences);
    },
  });

  startListening({
    actionCreator: sessionStarted,
    effect: ({ payload }, { extra }) =>
      extra.adapters.secureStore.setItem(TOKEN_KEY, payload.token),
  });

  startListening({
    matcher: isAnyOf(sessionStarted, accountUpdated),
    effect: async (_action, { dispatch, getState }) => {
      const { account } = getState().session;
      if (!account) return;
      dispatch(preferencesChanged({ language: account.language }));
      await writeStoredJson(ACCOUNT_KEY, account);
    },
  });

  startListening({
    matcher: api.endpoints.getAccount.matchFulfilled,
    effect: ({ payload }, { dispatch }) => {
      dispatch(accountUpdated(payload));
    },
  });

  startListening({
    matcher: isAnyOf(
      api.endpoints.updateAccount.matchFulfilled,
      api.endpoints.changeEmail.matchFulfilled,
    ),
    effect: ({ payload }: PayloadAction<Account>, { dispatch }) => {
      // A `getAccount` request that started before the update would overwrite it with stale values.
      dispatch(api.util.getRunningQueryThunk('getAccount', undefined))?.abort();
      dispatch(accountUpdated(payload));
    },
  });

  startListening({
    actionCreator: sessionStarted,
    effect: async ({ payload }, { extra: { adapters } }) => {
      const deletedKeys = await deleteOtherAccountsDrafts(payload.user.id);
      if (deletedKeys.length > 0) await adapters.files.deleteAllDraftFiles();
    },
  });

  startListening({
    actionCreator: sessionEnded,
    effect: async ({ payload }, { dispatch, extra: { adapters } }) => {
      dispatch(api.util.resetApiState());
      await Promise.all([
        adapters.secureStore.deleteItem(TOKEN_KEY),
        AsyncStorage.removeItem(ACCOUNT_KEY),
        deleteAccountStorage(payload?.expiredAccountId),
        !payload?.expiredAccountId && adapters.files.deleteAllDraftFiles(),
        adapters.files.deleteSharedFile(),
        adapters.notifications.deletePushToken(),
        adapters.notifications.dismissAllNotifications(),
        Image.clearMemoryCache(),
        Image.clearDiskCache(),
      ]);
    },
  });
}
