import { createContext, use } from 'react';

import type { DeviceAdapters } from './types';

export const AdaptersContext = createContext<DeviceAdapters | null>(null);
export const ApiUrlContext = createContext<string | null>(null);

export function useAdapters(): DeviceAdapters {
  const adapters = use(AdaptersContext);
  if (adapters === null) {
    throw new Error('useAdapters requires an AdaptersContext provider');
  }
  return adapters;
}

/** Returns the API server's base URL, without `/v1` or a trailing slash. */
export function useApiUrl(): string {
  const apiUrl = use(ApiUrlContext);
  if (apiUrl === null) {
    throw new Error('useApiUrl requires an ApiUrlContext provider');
  }
  return apiUrl;
}
