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
    // A `Request` tag with an id updates that item alone: see `nearbyUpdates.ts`.
    listNearbyRequestPages: ['NearbyList', 'Schedule', 'Request'],
    listRequestPages: ['RequestList'],
    listSentOfferPages: (_arg, data) =>
      listItemTags(data?.pages.flatMap(({ items }) => items.map(({ requestId }) => requestId))),
  },
  mutations: {
    createRequest: ['RequestList'],
    declineRequest: ({ requestId }) => listItemTags([requestId]),
    publishRequest: ({ requestId }) => listRequestTags(requestId),
    repostRequest: ({ requestId }) => listRequestTags(requestId),
    updateRequest: ({ requestId }) => listRequestTags(requestId),
    cancelRequest: ({ requestId }) => listRequestTags(requestId),
  },
  events: {
    'request:new': ({ requestId }) => listItemTags([requestId]),
    'request:changed': ({ requestId }) => listRequestTags(requestId),
  },
};
