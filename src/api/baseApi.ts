import { createAction } from '@reduxjs/toolkit';
import {
  createApi,
  type CombinedState,
  type EndpointDefinitions,
} from '@reduxjs/toolkit/query/react';

import { baseQuery } from './baseQuery';
import { TAGS, type TagType } from './tags';

type CacheState = CombinedState<EndpointDefinitions, TagType, 'api'>;
export type CachedQueries = CacheState['queries'];

export const cacheRestored = createAction<{
  queries: CachedQueries;
  tagsByKey: CacheState['provided']['keys'];
}>('cache/restored');

export const baseApi = createApi({
  baseQuery,
  tagTypes: TAGS,
  // Entries are kept until sign-out, so that a visited screen renders from the cache, also offline.
  keepUnusedDataFor: Infinity,
  // The default would defer every invalidation until no request is running, uploads included.
  invalidationBehavior: 'immediately',
  refetchOnMountOrArgChange: true,
  // A return to the foreground reconnects the socket, which refetches.
  refetchOnFocus: false,
  refetchOnReconnect: true,
  extractRehydrationInfo: (action) => {
    if (!cacheRestored.match(action)) return undefined;
    const { queries, tagsByKey } = action.payload;
    return { queries, mutations: {}, provided: { tags: {}, keys: tagsByKey } } as CacheState;
  },
  endpoints: () => ({}),
});
