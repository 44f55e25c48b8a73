/** Keeps API responses in AsyncStorage, so that screens draw at once and open offline. */
import { QueryStatus } from '@reduxjs/toolkit/query';

import type { api } from '@/api/api';
import { cacheRestored, type CachedQueries } from '@/api/baseApi';
import { getErrorCode } from '@/api/errors';

import { getAccountStorageKey, readStoredJson, writeStoredJson } from './storage';
import type { AppThunk, RootState, StartListening } from './store';

const STORAGE_NAME = 'apiCache';
const WRITE_DELAY_MS = 300;
// Android's AsyncStorage cannot read a value over about 2 MB, and Greek takes 2 bytes a letter.
const MAX_STORED_LENGTH = 900_000;

const PERSISTED_ENDPOINTS = new Set<string>([
  'getAccount',
  'getAppointment',
  'getOwnProfile',
  'getProfessional',
  'getRequest',
  'getUnreadCount',
  'listAppointmentPages',
  'listBlockPages',
  'listNearbyRequestPages',
  'listNotificationPages',
  'listPortfolio',
  'listReceivedOfferPages',
  'listRequestPages',
  'listReviewPages',
  'listSentOfferPages',
] satisfies (keyof typeof api.endpoints)[]);

type Entry = NonNullable<CachedQueries[string]>;

/** Rehydration skips entries that are loading or failed, so each is marked as fulfilled. */
function listPersistedEntries(queries: CachedQueries): [string, Entry][] {
  return Object.entries(queries).flatMap(([key, entry]): [string, Entry][] => {
    const isPersisted =
      entry?.data !== undefined &&
      PERSISTED_ENDPOINTS.has(entry.endpointName ?? '') &&
      getErrorCode(entry.error) !== 'not_found';
    return isPersisted
      ? [[key, { ...entry, status: QueryStatus.fulfilled, error: undefined } as Entry]]
      : [];
  });
}

function selectNewestEntries(entries: [string, Entry][]): CachedQueries {
  const selected: CachedQueries = {};
  let storedLength = 0;
  entries.sort(([, a], [, b]) => (b.fulfilledTimeStamp ?? 0) - (a.fulfilledTimeStamp ?? 0));
  for (const [key, entry] of entries) {
    const length = JSON.stringify(entry).length;
    if (storedLength + length > MAX_STORED_LENGTH) continue;
    selected[key] = entry;
    storedLength += length;
  }
  return selected;
}

function hasCacheChanged(_action: unknown, state: RootState, previousState: RootState): boolean {
  return state.session.account !== null && state.api.queries !== previousState.api.queries;
}

export function restoreCache(accountId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const key = getAccountStorageKey(accountId, STORAGE_NAME);
    const queries = await readStoredJson<CachedQueries>(key);
    if (queries) dispatch(cacheRestored(queries));
  };
}

export function addCacheListeners(startListening: StartListening): void {
  // RTK Query evicts an entry that no screen uses when it is invalidated. Putting it back
  // keeps it readable offline; the next screen that uses it refetches it.
  startListening({
    predicate: hasCacheChanged,
    effect: (_action, { dispatch, getState, getOriginalState }) => {
      const { queries } = getState().api;
      const evicted = Object.entries(getOriginalState().api.queries).filter(
        ([key]) => !queries[key],
      );
      const entries = listPersistedEntries(Object.fromEntries(evicted));
      if (entries.length > 0) dispatch(cacheRestored(Object.fromEntries(entries)));
    },
  });

  startListening({
    predicate: hasCacheChanged,
    effect: async (_action, { cancelActiveListeners, delay, getState }) => {
      cancelActiveListeners();
      await delay(WRITE_DELAY_MS);
      const { api: cache, session } = getState();
      if (!session.account) return;
      const queries = selectNewestEntries(listPersistedEntries(cache.queries));
      await writeStoredJson(getAccountStorageKey(session.account.id, STORAGE_NAME), queries);
    },
  });
}
