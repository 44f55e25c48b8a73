import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider as StoreProvider } from 'react-redux';

import { AdaptersContext, ApiUrlContext, useApiUrl } from '@/adapters';
import { Layer, ToastHost } from '@/components';
import { useAppDispatch, useAppSelector } from '@/store';
import { subscribeToConnectivity } from '@/store/connectivity';
import { restoreStoredState } from '@/store/sessionPersistence';
import { subscribeToRevocationRetries } from '@/store/signOut';
import { createStore, type StoreDependencies } from '@/store/store';
import { ThemeProvider, useAppFonts } from '@/theme';

import { UpdateScreen } from './UpdateScreen';

void preventAutoHideAsync();

/** Shows the splash screen until the fonts, the session and the cache are read from the device. */
function StartupGate({ children }: { children: ReactNode }): ReactElement | null {
  const dispatch = useAppDispatch();
  const apiUrl = useApiUrl();
  const appearance = useAppSelector((state) => state.preferences.appearance);
  const isUpdateRequired = useAppSelector((state) => state.appVersion.isUpdateRequired);
  const [isRestored, setIsRestored] = useState(false);
  const isReady = useAppFonts() && isRestored;

  useEffect(() => {
    void dispatch(restoreStoredState()).finally(() => setIsRestored(true));
    return subscribeToConnectivity(dispatch, apiUrl);
  }, [apiUrl, dispatch]);

  useEffect(() => subscribeToRevocationRetries(dispatch), [dispatch]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ThemeProvider appearance={appearance}>
      <Layer>{isUpdateRequired ? <UpdateScreen /> : children}</Layer>
      <ToastHost />
    </ThemeProvider>
  );
}

export function AppProviders({
  adapters,
  apiUrl,
  children,
}: StoreDependencies & { children: ReactNode }): ReactElement {
  const [store] = useState(() => createStore({ adapters, apiUrl }));
  return (
    <AdaptersContext value={adapters}>
      <ApiUrlContext value={apiUrl}>
        <StoreProvider store={store}>
          <GestureHandlerRootView style={{ flex: 1 }}>
            <KeyboardProvider>
              <StartupGate>{children}</StartupGate>
            </KeyboardProvider>
          </GestureHandlerRootView>
        </StoreProvider>
      </ApiUrlContext>
    </AdaptersContext>
  );
}
