import type { Tag } from '../tags';

import type { CacheRules } from './types';

const BLOCK_TAGS: Tag[] = [
  'Appointment',
  'AppointmentList',
  'BlockList',
  'Inbox',
  'NearbyList',
  'Profile',
  'ReceivedOfferList',
  'Request',
  'RequestList',
  'SentOfferList',
];

export const accountRules: CacheRules = {
  queries: {
    getAccount: ['Account'],
    getUnreadCount: ['Inbox'],
    listBlockPages: ['BlockList'],
    listNotificationPages: ['Inbox'],
  },
  mutations: {
    createBlock: BLOCK_TAGS,
    deleteBlock: BLOCK_TAGS,
  },
  events: {
    'notification:new': ['Inbox'],
  },
};
