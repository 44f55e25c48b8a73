import type { CacheRules } from './types';

export const deskRules: CacheRules = {
  queries: {
    // Not `Moderation`, because no decision is worth computing the figures again.
    getOverview: ['Overview'],
    listAccountHistoryPages: ['Moderation'],
    viewAccount: ['Moderation'],
  },
  mutations: {
    withdrawVerification: ['Moderation'],
  },
};
