/** The paged lists as infinite queries, which the code generator does not produce. */
import type { FetchArgs } from '@reduxjs/toolkit/query';

import type { Tag } from './baseApi';
import type * as Api from './generated';
import { generatedApi } from './generated';

export type Page<Item> = { items: Item[]; nextCursor: string | null };

export const pagedApi = generatedApi.injectEndpoints({
  endpoints: (build) => {
    function definePagedQuery<Response extends Page<unknown>, Arg>(
      tags: Tag[],
      getRequest: (arg: Arg) => FetchArgs,
    ) {
      return build.infiniteQuery<Response, Arg, string | null>({
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: (lastPage) => lastPage.nextCursor,
        },
        query: ({ queryArg, pageParam }) => {
          const { url, params } = getRequest(queryArg as Arg);
          return { url, params: { ...params, cursor: pageParam ?? undefined } };
        },
        providesTags: tags,
      });
    }

    return {
      listRequestPages: definePagedQuery<Api.PageClientRequest, Api.ListRequestsApiArg>(
        ['Request'],
        (params) => ({ url: '/v1/requests', params }),
      ),
      listNearbyRequestPages: definePagedQuery<
        Api.PageProfessionalRequest,
        Api.ListNearbyRequestsApiArg
      >(['Request'], (params) => ({ url: '/v1/requests/nearby', params })),
      listReceivedOfferPages: definePagedQuery<Api.PageReceivedOffer, Api.ListReceivedOffersApiArg>(
        ['Offer'],
        ({ requestId, ...params }) => ({
          url: `/v1/requests/${encodeURIComponent(requestId)}/offers`,
          params,
        }),
      ),
      listSentOfferPages: definePagedQuery<Api.PageSentOffer, Api.ListSentOffersApiArg>(
        ['Offer'],
        (params) => ({ url: '/v1/offers', params }),
      ),
      listAppointmentPages: definePagedQuery<Api.PageAppointmentDetail, Api.ListAppointmentsApiArg>(
        ['Appointment'],
        (params) => ({ url: '/v1/appointments', params }),
      ),
      listReviewPages: definePagedQuery<Api.PagePublicReview, Api.ListReviewsApiArg>(
        ['Profile'],
        ({ professionalId, ...params }) => ({
          url: `/v1/professionals/${encodeURIComponent(professionalId)}/reviews`,
          params,
        }),
      ),
      listNotificationPages: definePagedQuery<Api.PageInboxItem, void>(['Notification'], () => ({
        url: '/v1/notifications',
      })),
      listBlockPages: definePagedQuery<Api.PageBlockedPerson, void>(['Block'], () => ({
        url: '/v1/me/blocks',
      })),
      listPendingVerificationPages: definePagedQuery<Api.PagePendingVerification, void>(
        ['Moderation'],
        () => ({ url: '/v1/moderation/verifications' }),
      ),
      listOpenReportPages: definePagedQuery<Api.PageOpenReport, void>(['Moderation'], () => ({
        url: '/v1/moderation/reports',
      })),
      listHiddenItemPages: definePagedQuery<Api.PageHiddenItem, void>(['Moderation'], () => ({
        url: '/v1/moderation/hidden-items',
      })),
      listSuspendedAccountPages: definePagedQuery<Api.PageSuspendedAccount, void>(
        ['Moderation'],
        () => ({ url: '/v1/moderation/suspended-accounts' }),
      ),
    };
  },
});
