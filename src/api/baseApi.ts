import { createAction } from '@reduxjs/toolkit';
import {
  createApi,
  type CombinedState,
  type EndpointDefinitions,
} from '@reduxjs/toolkit/query/react';

import { baseQuery } from './baseQuery';

export const TAGS = [
  'Account',
  'Appointment',
  'Block',
  'Moderation',
  'Notification',
  'Offer',
  'Profile',
  'Request',
] as const;

export type Tag = (typeof TAGS)[number];

type CacheState = CombinedState<EndpointDefinitions, Tag, 'api'>;
export type CachedQueries = CacheState['queries'];

export const cacheRestored = createAction<CachedQueries>('cache/restored');

export const baseApi = createApi({
  baseQuery,
  tagTypes: TAGS,
  // Responses stay for the session, so that a screen seen before opens at once, offline too.
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  extractRehydrationInfo: (action) =>
    cacheRestored.match(action)
      ? ({ queries: action.payload, mutations: {}, provided: { tags: {}, keys: {} } } as CacheState)
      : undefined,
  endpoints: () => ({}),
});
