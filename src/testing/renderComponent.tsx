import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { configureStore } from '@reduxjs/toolkit';
import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { AdaptersContext, ApiUrlContext } from '@/adapters';
import type { Role } from '@/api';
import { createStore } from '@/store/store';
import { ThemeProvider } from '@/theme';

import './asyncTimeout';
import { createFakeAdapters } from './fakeAdapters';

const API_URL = 'http://127.0.0.1';
const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

// An icon that loads its own font updates its state after the test has ended.
beforeAll(() => MaterialCommunityIcons.loadFont());

/** Renders `element` without routes or a server. The store is read-only, and signed in as `role`. */
export function renderComponent(element: ReactElement, role: Role = 'client') {
  const adapters = createFakeAdapters();
  const state = {
    ...createStore({ adapters, apiUrl: API_URL }).getState(),
    session: { token: 'token', account: { id: role, role, country: 'GR' } },
  };
  render(
    <AdaptersContext value={adapters}>
      <ApiUrlContext value={API_URL}>
        <StoreProvider store={configureStore({ reducer: () => state })}>
          <SafeAreaInsetsContext value={INSETS}>
            <ThemeProvider appearance="light">{element}</ThemeProvider>
          </SafeAreaInsetsContext>
        </StoreProvider>
      </ApiUrlContext>
    </AdaptersContext>,
  );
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
