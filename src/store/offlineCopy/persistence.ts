/** Keeps API responses in AsyncStorage, so that screens render at once and open offline. */
import type { UnknownAction } from '@reduxjs/toolkit';

import { baseApi, cacheRestored } from '@/api/baseApi';
import { listTags } from '@/api/cacheRules';

import { getAccountStorageKey, readStoredJson, writeStoredJson } from '../storage';
import type { AppThunk, RootState, StartListening } from '../store';

import { addContactListeners } from './contactDetails';
import {
  buildStoredCopy,
  isPersistedEntry,
  listPersistedEntries,
  parseStoredCopy,
  type Entry,
  type KeyedEntry,
  type StoredCopy,
} from './storedFormat';

const STORAGE_NAME = 'apiCache';
const WRITE_DELAY_MS = 300;

/** Restores each entry with its tags, so that events invalidate it before any screen has used it. */
function restoreEntries(entries: KeyedEntry[]): UnknownAction {
  const tagEntries = entries.map(([key, { endpointName, originalArgs, data }]) => {
    const tags = listTags('queries', endpointName, originalArgs, data);
    return [key, tags.map((tag) => (typeof tag === 'string' ? { type: tag } : tag))];
  });
  return cacheRestored({
    queries: Object.fromEntries(entries),
    tagsByKey: Object.fromEntries(tagEntries),
  });
}

function hasCacheChanged(_action: unknown, state: RootState, previousState: RootState): boolean {
  return state.session.account !== null && state.api.queries !== previousState.api.queries;
}

/** False for a call that has only started, and for the responses that are not stored. */
function hasCopyChanged(action: unknown, state: RootState, previousState: RootState): boolean {
  if (!hasCacheChanged(action, state, previousState)) return false;
  const { queries } = state.api;
  const previousQueries = previousState.api.queries;
  return Object.keys({ ...previousQueries, ...queries }).some((key) => {
    const [entry, previous] = [queries[key], previousQueries[key]];
    if (!isPersistedEntry(entry)) return isPersistedEntry(previous);
    return (
      entry.data !== previous?.data || entry.fulfilledTimeStamp !== previous?.fulfilledTimeStamp
    );
  });
}

export function restoreCache(accountId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const copy = await readStoredJson<StoredCopy>(getAccountStorageKey(accountId, STORAGE_NAME));
    if (copy) dispatch(restoreEntries(parseStoredCopy(copy).map(clampTimestamp)));
  };
}

/** After the device's clock is set back, a stored response would count as newer than a fresh one. */
function clampTimestamp([key, entry]: KeyedEntry): KeyedEntry {
  const fulfilledTimeStamp = Math.min(entry.fulfilledTimeStamp ?? 0, Date.now());
  return [key, { ...entry, fulfilledTimeStamp } as Entry];
}

export function addCacheListeners(startListening: StartListening): void {
  addContactListeners(startListening);

  // RTK Query evicts an invalidated entry that has no subscriber. Restoring it keeps it readable
  // offline. An appointment stays evicted, because its contact details may have been withdrawn and
  // the calendar's lists, which are always refetched, have its current state.
  startListening({
    predicate: hasCacheChanged,
    effect: (action, { dispatch, getState, getOriginalState }) => {
      if (baseApi.util.resetApiState.match(action)) return;
      const { queries, config } = getState().api;
      const evicted = Object.entries(getOriginalState().api.queries).filter(
        ([key, entry]) =>
          !queries[key] && !(config.online && entry?.endpointName === 'getAppointment'),
      );
      const entries = listPersistedEntries(Object.fromEntries(evicted));
      if (entries.length > 0) dispatch(restoreEntries(entries));
    },
  });

  startListening({
    predicate: hasCopyChanged,
    effect: async (_action, { cancelActiveListeners, delay, getState }) => {
      cancelActiveListeners();
      await delay(WRITE_DELAY_MS);
      const { api: cache, session } = getState();
      if (!session.account) return;
      const key = getAccountStorageKey(session.account.id, STORAGE_NAME);
      await writeStoredJson(key, buildStoredCopy(cache.queries));
    },
  });
}
