import { createStore } from '@/store/store';
import { createFakeAdapters } from '@/testing/fakeAdapters';

import { api } from './api';
import { listTags } from './cacheRules';
import type { ServiceType } from './generated';
import { BATCH_DELAY_MS, MAX_DELAY_MS, tagsOutdated } from './invalidation';
import { MAX_UPDATE_COUNT } from './nearbyUpdates';

const PAGE_SIZE = 2;
const PAGE_LATENCY_MS = 200;
const NEARBY_PATH = '/v1/requests/nearby';

/** `id` is also the minute of `createdAt`, so a higher id is newer. */
function buildRequest(id: number, overrides = {}) {
  return {
    id: String(id),
    createdAt: new Date(id * 60_000).toISOString(),
    serviceType: 'cut',
    offerCount: 0,
    isDirect: false,
    returningClientName: null,
    actions: ['offer'],
    ...overrides,
  };
}

/** Loads the first page of Nearby, on a server whose open requests are 40, 30, 20 and 10. */
async function setUpStore() {
  const server = { requests: [40, 30, 20, 10].map((id) => buildRequest(id)), isFailing: false };
  const reads: string[] = [];
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (input) => {
    const { method, url } = input as Request;
    const { pathname, search, searchParams } = new URL(url);
    if (method === 'GET') reads.push(decodeURIComponent(pathname + search));
    if (pathname !== NEARBY_PATH) return Response.json({ items: [], nextCursor: null });
    const { ids, cursor = 'Infinity', serviceType = 'cut' } = Object.fromEntries(searchParams);
    if (ids) {
      const items = server.requests.filter(({ id }) => ids.split(',').includes(id));
      return Response.json({ items, nextCursor: null }, { status: server.isFailing ? 500 : 200 });
    }
    const remaining = server.requests.filter(
      (request) => Number(request.id) < Number(cursor) && request.serviceType === serviceType,
    );
    const nextCursor = remaining.length > PAGE_SIZE ? remaining[PAGE_SIZE - 1]!.id : null;
    await new Promise((resolve) => setTimeout(resolve, PAGE_LATENCY_MS));
    return Response.json({ items: remaining.slice(0, PAGE_SIZE), nextCursor });
  });
  const store = createStore({ adapters: createFakeAdapters(), apiUrl: 'http://api' });
  const endpoint = api.endpoints.listNearbyRequestPages;
  const settle = () => jest.advanceTimersByTimeAsync(MAX_DELAY_MS);
  const emit = (name: string, id: number) =>
    store.dispatch(tagsOutdated(listTags('events', name, { requestId: String(id) })));
  const listItems = (serviceType?: ServiceType) =>
    endpoint
      .select({ serviceType })(store.getState())
      .data!.pages.flatMap(({ items }) => items);
  store.dispatch(endpoint.initiate({}));
  await settle();
  reads.length = 0;
  return {
    ...store,
    server,
    reads,
    settle,
    emit,
    listItems,
    listIds: (serviceType?: ServiceType) => listItems(serviceType).map(({ id }) => Number(id)),
    fetchNextPage: () => store.dispatch(endpoint.initiate({}, { direction: 'forward' })),
    open(id: number, overrides = {}) {
      server.requests.unshift(buildRequest(id, overrides));
      emit('request:new', id);
    },
    close(id: number) {
      server.requests = server.requests.filter((request) => request.id !== String(id));
      emit('request:changed', id);
    },
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('calls', () => {
  test('a burst of new and closed requests makes one call for those requests', async () => {
    const { open, close, settle, reads } = await setUpStore();

    open(50);
    close(30);
    open(60);
    await settle();

    expect(reads).toEqual([`${NEARBY_PATH}?ids=50,30,60`]);
  });

  test('a burst above MAX_UPDATE_COUNT refetches the list once', async () => {
    const { open, settle, reads } = await setUpStore();

    for (let index = 0; index <= MAX_UPDATE_COUNT; index++) open(50 + index);
    await settle();

    expect(reads).toEqual([NEARBY_PATH]);
  });

  test('a batch that refetches the list makes no call for its requests', async () => {
    const { emit, settle, reads } = await setUpStore();

    emit('appointment:new', 40);
    await settle();

    expect(reads).toEqual([NEARBY_PATH]);
  });

  test('a failed update refetches the list', async () => {
    const { server, open, settle, listIds } = await setUpStore();
    server.isFailing = true;

    open(50);
    await settle();

    expect(listIds()).toEqual([50, 40]);
  });

  test('an own offer and its event read each affected query once', async () => {
    const { dispatch, emit, settle, reads } = await setUpStore();
    dispatch(api.endpoints.getRequest.initiate({ requestId: '40' }));
    dispatch(api.endpoints.listSentOfferPages.initiate({}));
    await settle();
    reads.length = 0;

    dispatch(api.endpoints.createOffer.initiate({ requestId: '40', offerInput: {} as never }));
    emit('offer:new', 40);
    await settle();

    expect(reads.sort()).toEqual(['/v1/offers', '/v1/requests/40', `${NEARBY_PATH}?ids=40`]);
  });
});

describe('items', () => {
  test('a new request becomes the first item', async () => {
    const { open, settle, listIds } = await setUpStore();

    open(50);
    await settle();

    expect(listIds()).toEqual([50, 40, 30]);
  });

  test('a new request follows the invitations', async () => {
    const { open, settle, listIds } = await setUpStore();

    open(50, { isDirect: true });
    open(60);
    await settle();

    expect(listIds()).toEqual([50, 60, 40, 30]);
  });

  test('a closed request is removed', async () => {
    const { close, settle, listIds } = await setUpStore();

    close(40);
    await settle();

    expect(listIds()).toEqual([30]);
  });

  test('a changed request is replaced', async () => {
    const { server, emit, settle, listItems } = await setUpStore();
    server.requests[1]!.offerCount = 1;

    emit('request:changed', 30);
    await settle();

    expect(listItems().map(({ offerCount }) => offerCount)).toEqual([0, 1]);
  });

  test('a filtered list gains only requests for its service', async () => {
    const { dispatch, open, settle, listIds } = await setUpStore();
    dispatch(api.endpoints.listNearbyRequestPages.initiate({ serviceType: 'colour' }));
    await settle();

    open(50);
    open(60, { serviceType: 'colour' });
    await settle();

    expect(listIds('colour')).toEqual([60]);
  });

  test('a changed request of the next page is listed once', async () => {
    const { emit, fetchNextPage, settle, listIds } = await setUpStore();
    emit('request:changed', 20);
    await settle();

    fetchNextPage();
    await settle();

    expect(listIds()).toEqual([40, 30, 20, 10]);
  });

  test('a request that opens while the next page loads is kept', async () => {
    const { open, fetchNextPage, settle, listIds } = await setUpStore();
    fetchNextPage();
    await jest.advanceTimersByTimeAsync(BATCH_DELAY_MS);

    open(50);
    await settle();

    expect(listIds()).toEqual([50, 40, 30, 20, 10]);
  });

  test('removing every loaded request loads the remaining ones', async () => {
    const { close, settle, listIds } = await setUpStore();

    close(40);
    close(30);
    await settle();

    expect(listIds()).toEqual([20, 10]);
  });
});
