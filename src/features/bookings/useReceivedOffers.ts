import { api, usePagedItems, useRemainingPages, type ReceivedOffer } from '@/api';

const PAGE_SIZE = 100;

function useOfferPages(requestId: string, refetchOnMountOrArgChange: boolean) {
  return api.useListReceivedOfferPagesInfiniteQuery(
    { requestId, limit: PAGE_SIZE },
    { refetchOnMountOrArgChange },
  );
}

/** Loads every page, because offers are sorted and compared on the device. */
export function useReceivedOffers(
  requestId: string,
  { refetchOnMountOrArgChange = true } = {},
): { query: ReturnType<typeof useOfferPages>; offers: ReceivedOffer[] } {
  const query = useOfferPages(requestId, refetchOnMountOrArgChange);
  useRemainingPages(query);
  return { query, offers: usePagedItems(query) };
}
