import type { CacheRules } from './types';

export const moderationRules: CacheRules = {
  queries: {
    getQueueCounts: ['Moderation'],
    listHiddenItemPages: ['Moderation'],
    listOpenReportPages: ['Moderation'],
    listPendingVerificationPages: ['Moderation'],
    listSuspendedAccountPages: ['Moderation'],
  },
  mutations: {
    approveVerification: ['Moderation'],
    rejectVerification: ['Moderation'],
    hideVerification: ['Moderation'],
    approveReportedItem: ['Moderation'],
    rejectReport: ['Moderation'],
    hideReportedItem: ['Moderation'],
    restoreHiddenItem: ['Moderation'],
    suspendAccount: ['Moderation'],
    liftSuspension: ['Moderation'],
  },
  events: {
    'moderation:changed': ['Moderation'],
  },
};
