import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { DeviceAdapters } from '@/adapters';
import { api } from '@/api/api';
import { addInvalidationListeners } from '@/api/invalidation';

import { appVersionSlice } from './appVersion';
import { failedSubmitsSlice } from './failedSubmits';
import { addCacheListeners } from './offlineCopy/persistence';
import { overlaysSlice } from './overlays';
import { preferencesSlice } from './preferences';
import { routeSlice } from './route';
import { sessionSlice } from './session';
import { addSessionListeners } from './sessionPersistence';
import { toastSlice } from './toast';
import { addUnsentMessageListeners, unsentMessagesSlice } from './unsentMessages';
import { writesSlice } from './writes';

const rootReducer = combineSlices(
  api,
  appVersionSlice,
  failedSubmitsSlice,
  sessionSlice,
  preferencesSlice,
  routeSlice,
  toastSlice,
  overlaysSlice,
  unsentMessagesSlice,
  writesSlice,
);

export type StoreDependencies = { adapters: DeviceAdapters; apiUrl: string };
export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, StoreDependencies, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
export type AppThunk<Result> = ThunkAction<Result, RootState, StoreDependencies, UnknownAction>;
export type StartListening = TypedStartListening<RootState, AppDispatch, StoreDependencies>;

export function createStore(dependencies: StoreDependencies): AppStore {
  const listeners = createListenerMiddleware<RootState, AppDispatch, StoreDependencies>({
    extra: dependencies,
  });
  addSessionListeners(listeners.startListening);
  addCacheListeners(listeners.startListening);
  addInvalidationListeners(listeners.startListening);
  addUnsentMessageListeners(listeners.startListening);
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks traverse the whole API cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });
}
