import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';

import { api } from '@/api';
import { createFakeAdapters } from '@/testing/fakeAdapters';
import { delayRoute, dropRequests, recordRequests, restoreNetwork } from '@/testing/faults';
import { testApi } from '@/testing/renderApp';

import { sessionStarted } from './session';
import { signOut, subscribeToRevocationRetries } from './signOut';
import { getAccountStorageKey } from './storage';
import { createStore } from './store';
import { startWrite } from './writes';

const REVOKE_SESSION = 'DELETE /v1/auth/sessions/current';

async function createSession() {
  const actor = await testApi.createClient();
  const dependencies = { adapters: createFakeAdapters(), apiUrl: testApi.url };
  const store = createStore(dependencies);
  store.dispatch(sessionStarted(actor));
  return { actor, dependencies, store, getAccount: () => testApi.send(actor, 'GET', '/v1/me') };
}

/** Starts the app again over the same keychain, and reports a network change. */
function restartApp(dependencies: Parameters<typeof createStore>[0]) {
  const unsubscribe = subscribeToRevocationRetries(createStore(dependencies).dispatch);
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  listener({ isConnected: true } as NetInfoState);
  unsubscribe();
}

test('signing out revokes the token', async () => {
  const { store, getAccount } = await createSession();

  await store.dispatch(signOut());

  await expect(getAccount()).rejects.toThrow('401');
});

test('local data is erased before the server responds', async () => {
  const { actor, store } = await createSession();
  const storageKey = getAccountStorageKey(actor.user.id, 'apiCache');
  await AsyncStorage.setItem(storageKey, '{}');
  delayRoute(REVOKE_SESSION);

  void store.dispatch(signOut());

  await waitFor(async () => expect(await AsyncStorage.getItem(storageKey)).toBeNull());
});

test('a downloaded export is deleted', async () => {
  const { store } = await createSession();
  const file = new File(Paths.cache, 'shared', 'koupe-data.zip');
  file.create({ intermediates: true });

  await store.dispatch(signOut());

  expect(file.exists).toBe(false);
});

test.each([
  { failure: 'a network failure', failRequests: () => dropRequests(REVOKE_SESSION) },
  {
    failure: 'a 502',
    failRequests: () => (globalThis.fetch = async () => ({ status: 502 }) as Response),
  },
])('after $failure the token is revoked at the next start', async ({ failRequests }) => {
  const { dependencies, store, getAccount } = await createSession();
  failRequests();
  await store.dispatch(signOut());
  restoreNetwork();

  restartApp(dependencies);

  await waitFor(() => expect(getAccount()).rejects.toThrow('401'));
});

test('a revoked token is not sent again', async () => {
  const { store } = await createSession();
  await store.dispatch(signOut());
  store.dispatch(sessionStarted(await testApi.createClient()));
  const requests = recordRequests(REVOKE_SESSION);

  await store.dispatch(signOut());

  expect(requests).toHaveLength(1);
});

test('a running request is aborted', async () => {
  const { store } = await createSession();
  const { requests } = delayRoute('PATCH /v1/me', 'request');
  void store.dispatch(api.endpoints.updateAccount.initiate({ accountUpdate: {} }));
  await waitFor(() => expect(requests).toHaveLength(1));

  await store.dispatch(signOut());

  expect(requests[0].signal.aborted).toBe(true);
});

test('a queued write is never sent', async () => {
  const { store } = await createSession();
  const send = jest.fn(async () => {});
  const request = { id: 'photo', label: 'Add photos', pathname: null, queueName: 'photos', send };
  const completion = store.dispatch(startWrite(request));

  await store.dispatch(signOut());

  await completion;
  expect(send).not.toHaveBeenCalled();
});
