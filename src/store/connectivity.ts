import NetInfo from '@react-native-community/netinfo';
import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';

import type { AppDispatch } from './store';

/** Reports the network and foreground state to RTK Query. Returns the unsubscribe function. */
export function subscribeToConnectivity(dispatch: AppDispatch, apiUrl: string): () => void {
  return setupListeners(dispatch, (_dispatch, { onFocus, onFocusLost, onOffline, onOnline }) => {
    let wasOnline = true;

    function reportConnectivity(isOnline: boolean): void {
      if (isOnline === wasOnline) return;
      wasOnline = isOnline;
      dispatch(isOnline ? onOnline() : onOffline());
    }

    // By default NetInfo polls a Google host. Only a response from the API proves it reachable:
    // on Android, listeners get the system's `isInternetReachable` despite `useNativeReachability`.
    NetInfo.configure({
      reachabilityUrl: `${apiUrl}/health`,
      reachabilityMethod: 'GET',
      reachabilityTest: async () => {
        reportConnectivity(true);
        return true;
      },
      useNativeReachability: false,
    });
    const unsubscribeFromNetwork = NetInfo.addEventListener((state) => {
      if (state.isConnected === false || state.isInternetReachable === false) {
        reportConnectivity(false);
      }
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
