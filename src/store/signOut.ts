/** Ends the session on the device at once, and on the server as soon as it is reachable. */
import NetInfo from '@react-native-community/netinfo';

import { api } from '@/api/api';
import { getAuthorizationHeaders } from '@/api/baseQuery';

import { sessionEnded } from './session';
import type { AppDispatch, AppThunk, StoreDependencies } from './store';

const UNREVOKED_TOKENS_KEY = 'unrevokedSessionTokens';
const REVOCATION_INTERVAL_MS = 30_000;

type SecureStore = StoreDependencies['adapters']['secureStore'];

async function readUnrevokedTokens(secureStore: SecureStore): Promise<string[]> {
  return JSON.parse((await secureStore.getItem(UNREVOKED_TOKENS_KEY)) ?? '[]');
}

async function updateUnrevokedTokens(
  secureStore: SecureStore,
  update: (tokens: string[]) => string[],
): Promise<void> {
  const tokens = update(await readUnrevokedTokens(secureStore));
  await secureStore.setItem(UNREVOKED_TOKENS_KEY, JSON.stringify(tokens));
}

/** Resolves to true if `token` is no longer valid. `baseQuery` would send the current token. */
async function revokeToken(apiUrl: string, token: string): Promise<boolean> {
  const request = new Request(`${apiUrl}/v1/auth/sessions/current`, {
    method: 'DELETE',
    headers: getAuthorizationHeaders(token),
  });
  const response = await fetch(request).catch(() => null);
  return response?.status === 204 || response?.status === 401;
}

function revokeStoredTokens(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { adapters: { secureStore }, apiUrl }) => {
    for (const token of await readUnrevokedTokens(secureStore)) {
      if (!(await revokeToken(apiUrl, token))) return;
      await updateUnrevokedTokens(secureStore, (tokens) =>
        tokens.filter((other) => other !== token),
      );
    }
  };
}

/** Cancels the running writes and erases the account's local data. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { adapters: { secureStore } }) => {
    const { token } = getState().session;
    if (!token) return;
    const runningMutations = dispatch(api.util.getRunningMutationsThunk());
    dispatch(sessionEnded());
    for (const mutation of runningMutations) mutation.abort();
    await updateUnrevokedTokens(secureStore, (tokens) => [...tokens, token]);
    await dispatch(revokeStoredTokens());
  };
}

/** Retries on each network change and periodically. Returns the unsubscribe function. */
export function subscribeToRevocationRetries(dispatch: AppDispatch): () => void {
  // The iOS keychain rejects reads while the phone is locked. A later attempt succeeds.
  const retryRevocation = (): void => void dispatch(revokeStoredTokens()).catch(console.warn);
  const timer = setInterval(retryRevocation, REVOCATION_INTERVAL_MS);
  // NetInfo also calls a new listener with the current state.
  const unsubscribeFromNetwork = NetInfo.addEventListener(retryRevocation);
  return () => {
    clearInterval(timer);
    unsubscribeFromNetwork();
  };
}
