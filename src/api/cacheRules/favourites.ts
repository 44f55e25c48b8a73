import type { CacheRules } from './types';

export const favouriteRules: CacheRules = {
  queries: {
    // A block removes a stylist, and an appointment that becomes a visit adds one.
    listStylistPages: ['BlockList', { type: 'AppointmentList', id: 'past' }],
  },
};
