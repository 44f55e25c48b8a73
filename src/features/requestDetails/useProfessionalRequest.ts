import { api, type ProfessionalRequest } from '@/api';
import type { ScreenQuery } from '@/components';
import { useAppSelector, type RootState } from '@/store';

const selectNearbyPages = api.endpoints.listNearbyRequestPages.select({});

function findListedRequest(state: RootState, requestId: string): ProfessionalRequest | undefined {
  const pages = selectNearbyPages(state).data?.pages;
  return pages?.flatMap((page) => page.items).find(({ id }) => id === requestId);
}

/** Until the request has loaded, returns its item from the cached Nearby list. */
export function useProfessionalRequest(requestId: string): ScreenQuery<ProfessionalRequest> {
  const query = api.useGetRequestQuery({ requestId });
  const listedRequest = useAppSelector((state) => findListedRequest(state, requestId));
  const request = query.currentData;
  return { ...query, currentData: request?.view === 'professional' ? request : listedRequest };
}
