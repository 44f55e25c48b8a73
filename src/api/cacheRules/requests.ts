import type { Tag } from '../tags';

import type { CacheRules } from './types';

/** The queries that show a request's status or its offers. Without `id`, those of every request. */
export function listRequestTags(id: string | undefined): Tag[] {
  return [{ type: 'Request', id }, { type: 'ReceivedOfferList', id }, 'RequestList'];
}

function listItemTags(requestIds: string[] = []): Tag[] {
  return requestIds.map((id) => ({ type: 'Request', id }));
}

export const requestRules: CacheRules = {
  queries: {
    getRequest: ({ requestId }, request) => [
      { type: 'Request', id: requestId },
      ...(request?.view === 'client' ? [] : (['Schedule'] as const)),
    ],
    listNearbyRequestPages: (_arg, data) => [
      'NearbyList',
      'Schedule',
      ...listItemTags(data?.pages.flatMap(({ items }) => items.map(({ id }) => id))),
    ],
    listRequestPages: ['RequestList'],
    listSentOfferPages: (_arg, data) =>
      listItemTags(data?.pages.flatMap(({ items }) => items.map(({ requestId }) => requestId))),
  },
  mutations: {
    createRequest: ['RequestList'],
    declineRequest: ['NearbyList'],
    publishRequest: ({ requestId }) => listRequestTags(requestId),
    repostRequest: ({ requestId }) => listRequestTags(requestId),
    updateRequest: ({ requestId }) => listRequestTags(requestId),
    cancelRequest: ({ requestId }) => listRequestTags(requestId),
  },
  events: {
    'request:new': ['NearbyList'],
    // A request that a moderator restored is not among the items of Nearby yet.
    'request:changed': ({ requestId }) => [...listRequestTags(requestId), 'NearbyList'],
  },
};
