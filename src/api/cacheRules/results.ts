import type { CacheRules } from './types';

export const resultRules: CacheRules = {
  queries: {
    getStatistics: ['Schedule', 'SentOfferList'],
    getDecidingFactor: ({ appointmentId }) => [{ type: 'DecidingFactor', id: appointmentId }],
    getCalendarFeed: ['CalendarFeed'],
  },
  mutations: {
    saveDecidingFactor: ({ appointmentId }) => [{ type: 'DecidingFactor', id: appointmentId }],
    createCalendarFeed: ['CalendarFeed'],
    deleteCalendarFeed: ['CalendarFeed'],
  },
};
