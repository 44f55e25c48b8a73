import type { CacheRules } from './types';

export const profileRules: CacheRules = {
  queries: {
    // The default place type and the distances depend on the premises.
    getOfferOptions: ['Profile'],
    getOwnProfile: (_arg, profile) => [{ type: 'Profile', id: profile?.id }],
    getProfessional: ({ professionalId }) => [{ type: 'Profile', id: professionalId }],
    listPortfolio: ['Portfolio'],
    listReviewPages: ({ professionalId }) => [{ type: 'Profile', id: professionalId }],
  },
  mutations: {
    updateProfile: ['Profile', 'NearbyList', 'Request'],
    addPortfolioImage: ['Profile', 'Portfolio'],
    updatePortfolioCaption: ['Profile', 'Portfolio'],
    deletePortfolioImage: ['Profile', 'Portfolio'],
    saveDocument: ['Profile'],
    deleteDocument: ['Profile'],
    submitVerification: ['Profile', 'Account'],
    completeAppointment: (_arg, appointment) => [
      { type: 'Profile', id: appointment?.professionalId },
    ],
    createReview: (_arg, review) => [{ type: 'Profile', id: review?.professionalId }],
    createReply: (_arg, review) => [{ type: 'Profile', id: review?.professionalId }],
  },
  events: {
    // The verification status decides `isNameLocked` and what Nearby lists. A past appointment
    // shows its review's reply.
    'profile:changed': ({ professionalId }) => [
      { type: 'Profile', id: professionalId },
      { type: 'AppointmentList', id: 'past' },
      'Account',
      'Appointment',
      'NearbyList',
      'Portfolio',
    ],
    // These change a profile's rating and counts, and carry no `professionalId`.
    'appointment:changed': ['Profile'],
    'appointment:cancelled': ['Profile'],
  },
};
