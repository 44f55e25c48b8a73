/** The generated client, plus which queries each mutation makes stale. */
import type { Tag } from './baseApi';
import { pagedApi } from './pagedEndpoints';

// A 10 MB document needs this long at 1 Mbit/s.
const UPLOAD_TIMEOUT_MS = 90_000;

const BOOKING_TAGS: Tag[] = ['Request', 'Offer', 'Appointment'];

export const api = pagedApi.enhanceEndpoints({
  endpoints: {
    getAccount: { providesTags: ['Account'] },
    getAppointment: { providesTags: ['Appointment'] },
    // The offer form takes its initial values from the first response, which must not be stale.
    getOfferOptions: { providesTags: ['Appointment', 'Profile'], keepUnusedDataFor: 0 },
    getOwnProfile: { providesTags: ['Profile'] },
    getProfessional: { providesTags: ['Profile'] },
    getQueueCounts: { providesTags: ['Moderation'] },
    getRequest: { providesTags: ['Request'] },
    getUnreadCount: { providesTags: ['Notification'] },
    listPortfolio: { providesTags: ['Profile'] },

    createRequest: { invalidatesTags: ['Request'] },
    cancelRequest: { invalidatesTags: ['Request', 'Offer'] },
    createOffer: { invalidatesTags: ['Request', 'Offer'] },
    updateOffer: { invalidatesTags: ['Request', 'Offer'] },
    withdrawOffer: { invalidatesTags: ['Request', 'Offer'] },
    acceptOffer: { invalidatesTags: BOOKING_TAGS },
    cancelAppointment: { invalidatesTags: BOOKING_TAGS },
    completeAppointment: { invalidatesTags: ['Appointment', 'Profile'] },
    createReview: { invalidatesTags: ['Appointment', 'Profile'] },
    createReply: { invalidatesTags: ['Profile'] },

    updateProfile: { invalidatesTags: ['Profile', 'Request'] },
    addPortfolioImage: { invalidatesTags: ['Profile'] },
    updatePortfolioCaption: { invalidatesTags: ['Profile'] },
    deletePortfolioImage: { invalidatesTags: ['Profile'] },
    saveDocument: { invalidatesTags: ['Profile'] },
    deleteDocument: { invalidatesTags: ['Profile'] },
    submitVerification: { invalidatesTags: ['Profile', 'Account'] },

    createBlock: { invalidatesTags: ['Block', 'Request', 'Offer'] },
    deleteBlock: { invalidatesTags: ['Block', 'Request', 'Offer'] },

    approveVerification: { invalidatesTags: ['Moderation'] },
    rejectVerification: { invalidatesTags: ['Moderation'] },
    hideVerification: { invalidatesTags: ['Moderation'] },
    approveReportedItem: { invalidatesTags: ['Moderation'] },
    rejectReport: { invalidatesTags: ['Moderation'] },
    hideReportedItem: { invalidatesTags: ['Moderation'] },
    restoreHiddenItem: { invalidatesTags: ['Moderation'] },
    suspendAccount: { invalidatesTags: ['Moderation'] },
    liftSuspension: { invalidatesTags: ['Moderation'] },

    // The generated endpoint would send its multipart body as JSON.
    createUpload: {
      query: ({ bodyCreateUpload: { file, purpose } }) => {
        const body = new FormData();
        body.append('purpose', purpose);
        body.append('file', file);
        return { url: '/v1/uploads', method: 'POST', body, timeout: UPLOAD_TIMEOUT_MS };
      },
    },
  },
});
