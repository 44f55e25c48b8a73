import { skipToken } from '@reduxjs/toolkit/query';

import { api, usePagedItems, type ClientRequest } from '@/api';
import { selectNewestSnapshot } from '@/api/snapshots';
import type { ScreenQuery } from '@/components';

/** Returns the request's item in the cached list of all requests when that is newer. */
export function useClientRequest(
  requestId: string | undefined,
  { refetchOnMountOrArgChange = true } = {},
): ScreenQuery<ClientRequest> {
  const query = api.useGetRequestQuery(requestId ? { requestId } : skipToken, {
    refetchOnMountOrArgChange,
  });
  const listQuery = api.endpoints.listRequestPages.useInfiniteQueryState({});
  const listItem = usePagedItems(listQuery).find(({ id }) => id === requestId);
  const request = query.currentData?.view === 'client' ? query.currentData : undefined;
  return {
    ...query,
    ...selectNewestSnapshot([
      { ...query, currentData: request },
      { ...listQuery, currentData: listItem },
    ]),
  };
}
