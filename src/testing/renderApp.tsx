import { getMockContext } from 'expo-router/testing-library';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';

import type { DeviceAdapters } from '@/adapters';
import { api, type SignedIn } from '@/api';
import { AppProviders } from '@/features/shell/AppProviders';
import { i18n } from '@/i18n';
import { sessionEnded, useAppDispatch, type AppDispatch } from '@/store';
import { ACCOUNT_KEY, TOKEN_KEY } from '@/store/sessionPersistence';
import { synchronizeClock } from '@/utils/clock';

import './asyncTimeout';
import { createFakeAdapters } from './fakeAdapters';
import { START_TIME, TestApi } from './TestApi';

const { url, moderator } = JSON.parse(process.env.TEST_API!);
export const testApi = Object.assign(new TestApi(url), { moderator });

// `getNow` follows the server from its first response on, but tests compute dates before that.
synchronizeClock(START_TIME);
beforeEach(() => synchronizeClock(START_TIME));

const routeContext = getMockContext('src/app');
const dispatchers = new Set<AppDispatch>();

function StoreProbe() {
  dispatchers.add(useAppDispatch());
  return null;
}

type RenderOptions = {
  path?: string;
  actor?: SignedIn;
  adapters?: DeviceAdapters;
  apiUrl?: string;
};

/** Renders the whole app at `path` against the real server, signed in as `actor` if given. */
export async function renderApp({
  path = '/',
  actor,
  adapters = createFakeAdapters(),
  apiUrl = testApi.url,
}: RenderOptions = {}) {
  if (actor) {
    await adapters.secureStore.setItem(TOKEN_KEY, actor.token);
    await AsyncStorage.setItem(ACCOUNT_KEY, JSON.stringify(actor.user));
  }
  render(
    <AppProviders adapters={adapters} apiUrl={apiUrl}>
      <ExpoRoot context={routeContext} location={path} />
      <StoreProbe />
    </AppProviders>,
  );
  await screen.findAllByRole('heading');
  return { adapters };
}

export async function waitForQueries() {
  await act(async () => {
    for (const dispatch of dispatchers) {
      await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
    }
  });
}

// Responses and socket events from the real server arrive at times that no act() call can cover.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

afterEach(async () => {
  await waitForQueries();
  // While a session lasts, the cache restores each evicted entry, whose timer keeps Jest running.
  await act(async () => dispatchers.forEach((dispatch) => dispatch(sessionEnded())));
  dispatchers.clear();
  await AsyncStorage.clear();
  await i18n.changeLanguage('en');
});
