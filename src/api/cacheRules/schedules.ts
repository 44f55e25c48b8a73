import type { Tag } from '../tags';

import type { CacheRules } from './types';

/** Nearby shows which requests fit the day. The withdrawn offers have events of their own. */
const SCHEDULE_TAGS: Tag[] = ['Schedule', 'NearbyList'];

export const scheduleRules: CacheRules = {
  queries: {
    getSchedule: ['Schedule'],
    getWorkingHours: ['Schedule'],
  },
  mutations: {
    createBusyPeriod: [...SCHEDULE_TAGS, 'SentOfferList'],
    updateBusyPeriod: [...SCHEDULE_TAGS, 'SentOfferList'],
    deleteBusyPeriod: SCHEDULE_TAGS,
    saveWorkingHours: SCHEDULE_TAGS,
  },
  events: { 'schedule:changed': SCHEDULE_TAGS },
};
