import type { Tag } from '../tags';

import { listRequestTags } from './requests';
import type { CacheRules } from './types';

function listOfferTags(requestId: string | undefined): Tag[] {
  return [...listRequestTags(requestId), 'SentOfferList'];
}

export const offerRules: CacheRules = {
  queries: {
    getOfferOptions: ({ requestId }) => ['Schedule', { type: 'Request', id: requestId }],
    listReceivedOfferPages: ({ requestId }) => [{ type: 'ReceivedOfferList', id: requestId }],
    listSentOfferPages: ['SentOfferList'],
  },
  mutations: {
    createOffer: ({ requestId }) => listOfferTags(requestId),
    updateOffer: (_arg, offer) => listOfferTags(offer?.requestId),
    withdrawOffer: (_arg, offer) => listOfferTags(offer?.requestId),
  },
  events: {
    'offer:new': ({ requestId }) => listOfferTags(requestId),
    'offer:changed': ({ requestId }) => listOfferTags(requestId),
  },
};
