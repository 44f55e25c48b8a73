import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { api, type Account, type SignedIn } from '@/api';
import '@/testing/asyncTimeout';
import { createFakeAdapters } from '@/testing/fakeAdapters';

import { accountUpdated, sessionEnded, sessionStarted } from './session';
import { restoreStoredState } from './sessionPersistence';
import { createStore } from './store';

const SESSION = { token: 'token', user: { id: 'first', language: 'en' } } as SignedIn;
const UNREAD_COUNT = { unreadCount: 3 };

let adapters: ReturnType<typeof createFakeAdapters>;
const stores: ReturnType<typeof createStore>[] = [];

async function startApp() {
  const store = createStore({ adapters, apiUrl: 'http://127.0.0.1' });
  stores.push(store);
  await store.dispatch(restoreStoredState());
  return store;
}

async function startAppWithStoredCache() {
  const store = await startApp();
  store.dispatch(sessionStarted(SESSION));
  await store.dispatch(api.util.upsertQueryData('getUnreadCount', undefined, UNREAD_COUNT));
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('account:first:apiCache')).toContain('unreadCount'),
  );
  return store;
}

function selectCachedData(store: ReturnType<typeof createStore>) {
  return api.endpoints.getUnreadCount.select()(store.getState()).data;
}

beforeEach(async () => {
  adapters = createFakeAdapters();
  await AsyncStorage.clear();
});

afterEach(() => {
  for (const store of stores.splice(0)) store.dispatch(sessionEnded());
});

test('a restart restores the cache without the network', async () => {
  await startAppWithStoredCache();

  expect(selectCachedData(await startApp())).toEqual(UNREAD_COUNT);
});

test('an invalidated entry stays readable', async () => {
  const store = await startAppWithStoredCache();

  store.dispatch(api.util.invalidateTags(['Inbox']));

  expect(selectCachedData(store)).toEqual(UNREAD_COUNT);
});

test('the token is never written to AsyncStorage', async () => {
  await startAppWithStoredCache();

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(JSON.stringify(entries)).not.toContain(SESSION.token);
});

test('signing out leaves only the device preferences', async () => {
  const store = await startAppWithStoredCache();

  store.dispatch(sessionEnded());

  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual(['preferences']));
});

test('a token that survived a reinstall does not sign in', async () => {
  await startAppWithStoredCache();
  await AsyncStorage.clear();

  expect((await startApp()).getState().session.token).toBeNull();
});

test('a late response for another account does not replace the signed-in one', async () => {
  const store = await startApp();
  store.dispatch(sessionStarted(SESSION));

  store.dispatch(accountUpdated({ id: 'previous', language: 'el' } as Account));

  expect(store.getState().session.account).toEqual(SESSION.user);
});
