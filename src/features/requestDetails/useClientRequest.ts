import { skipToken } from '@reduxjs/toolkit/query';

import { api, usePagedItems, type ClientRequest } from '@/api';
import type { ScreenQuery } from '@/components';

/** Until the request has loaded, returns its item from the cached list of all requests. */
export function useClientRequest(
  requestId: string | undefined,
  { refetchOnMountOrArgChange = true } = {},
): ScreenQuery<ClientRequest> {
  const query = api.useGetRequestQuery(requestId ? { requestId } : skipToken, {
    refetchOnMountOrArgChange,
  });
  const listQuery = api.endpoints.listRequestPages.useInfiniteQueryState({});
  const listItem = usePagedItems(listQuery).find(({ id }) => id === requestId);
  return query.currentData?.view === 'client'
    ? { ...query, currentData: query.currentData }
    : { ...query, currentData: listItem, fulfilledTimeStamp: listQuery.fulfilledTimeStamp };
}
