import NetInfo from '@react-native-community/netinfo';
import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';

import type { AppDispatch } from './store';

/** Reports the network and foreground state to RTK Query. Returns the unsubscribe function. */
export function subscribeToConnectivity(dispatch: AppDispatch, apiUrl: string): () => void {
  // By default NetInfo polls a Google host. Any response from the API proves it reachable.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async () => true,
    useNativeReachability: false,
  });
  return setupListeners(dispatch, (_dispatch, { onFocus, onFocusLost, onOffline, onOnline }) => {
    let wasOnline = true;
    const unsubscribeFromNetwork = NetInfo.addEventListener((state) => {
      const isKnown = state.isConnected === false || state.isInternetReachable !== null;
      const isOnline = state.isInternetReachable === true;
      if (!isKnown || isOnline === wasOnline) return;
      wasOnline = isOnline;
      dispatch(isOnline ? onOnline() : onOffline());
    });
    const appStateSubscription = AppState.addEventListener('change', (status) => {
      dispatch(status === 'active' ? onFocus() : onFocusLost());
    });
    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  });
}
