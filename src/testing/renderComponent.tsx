import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { configureStore, type Store } from '@reduxjs/toolkit';
import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { AdaptersContext, ApiUrlContext, type Adapters } from '@/adapters';
import type { Role } from '@/api';
import { createStore } from '@/store/store';
import { ThemeProvider } from '@/theme';

import './asyncTimeout';
import { createFakeAdapters } from './fakeAdapters';

const API_URL = 'http://127.0.0.1';
const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

// An icon that loads its own font updates its state after the test has ended.
beforeAll(() => MaterialCommunityIcons.loadFont());

function renderInProviders(element: ReactElement, store: Store, adapters: Adapters) {
  function Providers({ children }: { children: ReactNode }) {
    return (
      <AdaptersContext value={adapters}>
        <ApiUrlContext value={API_URL}>
          <StoreProvider store={store}>
            <SafeAreaInsetsContext value={INSETS}>
              <ThemeProvider appearance="light">{children}</ThemeProvider>
            </SafeAreaInsetsContext>
          </StoreProvider>
        </ApiUrlContext>
      </AdaptersContext>
    );
  }
  render(element, { wrapper: Providers });
}

/** Renders `element` without routes or a server, over the app's real store, signed out. */
export function renderWithStore(element: ReactElement) {
  const adapters = createFakeAdapters();
  const store = createStore({ adapters, apiUrl: API_URL });
  renderInProviders(element, store, adapters);
  return { store };
}

/** Renders `element` without routes or a server. The store is read-only, and signed in as `role`. */
export function renderComponent(element: ReactElement, role: Role = 'client') {
  const adapters = createFakeAdapters();
  const state = {
    ...createStore({ adapters, apiUrl: API_URL }).getState(),
    session: { token: 'token', account: { id: role, role, country: 'GR' } },
  };
  renderInProviders(element, configureStore({ reducer: () => state }), adapters);
  return { adapters };
}

/** Freezes `Date.now`, and so `getNow`, for each test of the calling file or `describe` block. */
export function freezeClock(instant: string) {
  let spy: jest.SpyInstance;
  beforeEach(() => {
    spy = jest.spyOn(Date, 'now').mockReturnValue(Date.parse(instant));
  });
  afterEach(() => spy.mockRestore());
}
