import { useMemo } from 'react';

import { useApiUrl } from '@/adapters';
import { useAppSelector } from '@/store/hooks';

import { getAuthorizationHeaders } from './baseQuery';

/** Returns what a download outside RTK Query needs: the server's origin and the bearer header. */
export function useFileAccess(): { apiUrl: string; headers: Record<string, string> } {
  const apiUrl = useApiUrl();
  const token = useAppSelector((state) => state.session.token);
  return useMemo(() => ({ apiUrl, headers: getAuthorizationHeaders(token) }), [apiUrl, token]);
}
