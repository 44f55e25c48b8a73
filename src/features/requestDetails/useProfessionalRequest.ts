import { api, usePagedItems, type ProfessionalRequest } from '@/api';
import { selectNewestSnapshot } from '@/api/snapshots';
import type { ScreenQuery } from '@/components';

/** Returns the request's item in the cached Nearby list when that is newer. */
export function useProfessionalRequest(requestId: string): ScreenQuery<ProfessionalRequest> {
  const query = api.useGetRequestQuery({ requestId });
  const listQuery = api.endpoints.listNearbyRequestPages.useInfiniteQueryState({});
  const listItem = usePagedItems(listQuery).find(({ id }) => id === requestId);
  const request = query.currentData?.view === 'professional' ? query.currentData : undefined;
  return {
    ...query,
    ...selectNewestSnapshot([
      { ...query, currentData: request },
      { ...listQuery, currentData: listItem },
    ]),
  };
}
