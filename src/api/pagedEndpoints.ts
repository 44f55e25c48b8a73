/** The paged lists as infinite queries, which the code generator does not produce. */
import type { FetchArgs } from '@reduxjs/toolkit/query';

import { generatedApi } from './generated';

export type Page<Item> = { items: Item[]; nextCursor: string | null };

export const MAX_PAGE_SIZE = 100;

type Endpoints = typeof generatedApi.endpoints;
type ListName = Extract<keyof Endpoints, `list${string}`>;
type ListResponse<Name extends ListName> = Endpoints[Name]['Types']['ResultType'];
type ListArg<Name extends ListName> = Endpoints[Name]['Types']['QueryArg'];
/** `void` for a list that has only the paging parameters. */
type PagedArg<Name extends ListName> = keyof ListArg<Name> extends 'cursor' | 'limit'
  ? void
  : Omit<ListArg<Name>, 'cursor'>;

/** Returns the generated endpoint's `query` function, which RTK Query exposes only to an enhancer. */
function getRequestBuilder(name: ListName): (arg: object) => FetchArgs {
  let buildRequest!: (arg: object) => FetchArgs;
  generatedApi.enhanceEndpoints({
    endpoints: { [name]: ({ query }: { query: typeof buildRequest }) => (buildRequest = query) },
  });
  return buildRequest;
}

export const pagedApi = generatedApi.injectEndpoints({
  endpoints: (build) => {
    function definePagedQuery<Name extends ListName>(
      name: Name,
      getLimit?: (arg: PagedArg<Name>) => number | undefined,
    ) {
      const buildRequest = getRequestBuilder(name);
      return build.infiniteQuery<ListResponse<Name>, PagedArg<Name>, string | null>({
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: (lastPage) => lastPage.nextCursor,
        },
        query: ({ queryArg, pageParam }) =>
          buildRequest({
            limit: getLimit?.(queryArg as PagedArg<Name>),
            ...queryArg,
            cursor: pageParam ?? undefined,
          }),
      });
    }

    return {
      listAccountHistoryPages: definePagedQuery('listAccountHistory'),
      // Every upcoming appointment is loaded, so the largest page needs the fewest requests.
      listAppointmentPages: definePagedQuery('listAppointments', ({ period }) =>
        period === 'upcoming' ? MAX_PAGE_SIZE : undefined,
      ),
      listBlockPages: definePagedQuery('listBlocks'),
      listConversationPages: definePagedQuery('listConversations'),
      listDisputeMessagePages: definePagedQuery('listDisputeMessages'),
      listHiddenItemPages: definePagedQuery('listHiddenItems'),
      listNearbyRequestPages: definePagedQuery('listNearbyRequests'),
      listNotificationPages: definePagedQuery('listNotifications'),
      listOpenDisputePages: definePagedQuery('listOpenDisputes'),
      listOpenReportPages: definePagedQuery('listOpenReports'),
      listPendingVerificationPages: definePagedQuery('listPendingVerifications'),
      listReceivedOfferPages: definePagedQuery('listReceivedOffers'),
      listRequestPages: definePagedQuery('listRequests'),
      listReviewPages: definePagedQuery('listReviews'),
      listSentOfferPages: definePagedQuery('listSentOffers'),
      listStylistPages: definePagedQuery('listStylists', () => MAX_PAGE_SIZE),
      listSuspendedAccountPages: definePagedQuery('listSuspendedAccounts'),
    };
  },
});
