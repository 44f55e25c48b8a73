/** Applies changed requests to the cached Nearby lists, without refetching their pages. */
import type { AppThunk, RootState } from '@/store/store';

import { api } from './api';
import type { ProfessionalRequest, ServiceType } from './generated';
import type { Page } from './pagedEndpoints';
import type { Tag } from './tags';

const LIST_NAME = 'listNearbyRequestPages';
/** With more changes than a page has items, a refetch of the list costs no more. */
export const MAX_UPDATE_COUNT = 20;

type NearbyPage = Page<ProfessionalRequest>;

function isInvitation({ isDirect, actions, returningClientName }: ProfessionalRequest): boolean {
  return isDirect || actions.includes('decline') || returningClientName !== null;
}

/** The server's order: invitations first, then the newest. */
function isListedBefore(first: ProfessionalRequest, second: ProfessionalRequest): boolean {
  if (isInvitation(first) !== isInvitation(second)) return isInvitation(first);
  return Date.parse(first.createdAt) > Date.parse(second.createdAt);
}

/** A request that sorts after every loaded item is left to the next page, if there is one. */
function insertRequest(pages: NearbyPage[], request: ProfessionalRequest): void {
  for (const { items, nextCursor } of pages) {
    const index = items.findIndex((item) => isListedBefore(request, item));
    if (index >= 0 || nextCursor === null) {
      items.splice(index >= 0 ? index : items.length, 0, request);
      return;
    }
  }
}

/** `listed` has the current state of those of `requestIds` that belong in `pages`. */
function updatePages(
  pages: NearbyPage[],
  requestIds: string[],
  listed: ProfessionalRequest[],
): void {
  const loadedIds = new Set(pages.flatMap(({ items }) => items.map(({ id }) => id)));
  for (const page of pages) {
    page.items = page.items.flatMap((item) =>
      requestIds.includes(item.id) ? listed.filter(({ id }) => id === item.id) : [item],
    );
  }
  for (const request of listed) {
    if (!loadedIds.has(request.id)) insertRequest(pages, request);
  }
}

function selectListArgs(state: RootState): { serviceType?: ServiceType | null }[] {
  return api.util.selectCachedArgsForQuery(state, LIST_NAME);
}

/** Whether the loaded items have all been removed, although the server has more. */
function isListExhausted(state: RootState): boolean {
  return selectListArgs(state).some((arg) => {
    const { data, hasNextPage } = api.endpoints[LIST_NAME].select(arg)(state);
    return hasNextPage && data?.pages.every(({ items }) => items.length === 0);
  });
}

/** Fetches `requestIds` in one call, then adds, replaces or removes each in every filter's list. */
export function updateNearbyLists(requestIds: string[]): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (requestIds.length === 0 || selectListArgs(getState()).length === 0) return;
    const refetchLists = (): void => void dispatch(api.util.invalidateTags(['NearbyList']));
    if (requestIds.length > MAX_UPDATE_COUNT) return refetchLists();

    const { data, isError } = await dispatch(
      api.endpoints.listNearbyRequests.initiate(
        { ids: requestIds.join(',') },
        { subscribe: false, forceRefetch: true },
      ),
    );
    // A running fetch of a list would overwrite the update with the pages that it started from.
    await Promise.all(
      selectListArgs(getState()).map((arg) =>
        dispatch(api.util.getRunningQueryThunk(LIST_NAME, arg)),
      ),
    );
    if (isError || !data) return refetchLists();

    for (const arg of selectListArgs(getState())) {
      const listed = data.items.filter(
        ({ serviceType }) => !arg.serviceType || serviceType === arg.serviceType,
      );
      dispatch(
        api.util.updateQueryData(LIST_NAME, arg, ({ pages }) =>
          updatePages(pages, requestIds, listed),
        ),
      );
    }
    if (isListExhausted(getState())) refetchLists();
  };
}

/** Returns the requests that `tags` name, or none if `tags` refetch the lists anyway. */
export function selectOutdatedRequestIds(state: RootState, tags: Tag[]): string[] {
  const queries = api.util.selectInvalidatedBy(state, tags);
  if (queries.some(({ endpointName }) => endpointName === LIST_NAME)) return [];
  const ids = tags.flatMap((tag) =>
    typeof tag !== 'string' && tag.type === 'Request' && tag.id ? [tag.id] : [],
  );
  return [...new Set(ids)];
}
