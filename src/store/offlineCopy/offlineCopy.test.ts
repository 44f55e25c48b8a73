import AsyncStorage from '@react-native-async-storage/async-storage';

import { api, LIMITS, type AppointmentDetail } from '@/api';
import type { CachedQueries } from '@/api/baseApi';
import { createFakeAdapters } from '@/testing/fakeAdapters';
import { CAPTURE_TIME, loadStorageV1, STORAGE_V1, STORED_IDS } from '@/testing/storageV1';
import { MS_PER_DAY } from '@/utils/time';

import { restoreStoredState, TOKEN_KEY } from '../sessionPersistence';
import { createStore } from '../store';

import { buildStoredCopy, MAX_STORED_LENGTH, parseStoredCopy } from './storedFormat';

const AFTER_CONTACT_PERIOD =
  CAPTURE_TIME + (LIMITS.getAppointment.contactPeriodDays + 7) * MS_PER_DAY;
const CLIENT_CONTACTS =
  /\+306912345678.{0,20}@example\.com"\},"professional"|Filolaou 84|3rd floor/;
const UPCOMING_ARG = { appointmentId: STORED_IDS.upcomingAppointment };

type Role = keyof typeof STORAGE_V1;

function getCacheKey(role: Role) {
  return `account:${STORAGE_V1[role].signedInAccount.id}:apiCache`;
}

async function startUpgradedApp(role: Role) {
  const adapters = createFakeAdapters();
  await adapters.secureStore.setItem(TOKEN_KEY, (await loadStorageV1(role)).token);
  const store = createStore({ adapters, apiUrl: 'http://api' });
  await store.dispatch(restoreStoredState());
  return store;
}

async function readStoredCopy(role: Role) {
  await jest.advanceTimersByTimeAsync(1000);
  return (await AsyncStorage.getItem(getCacheKey(role)))!;
}

function selectUpcoming(store: ReturnType<typeof createStore>) {
  const selectList = api.endpoints.listAppointmentPages.select({ period: 'upcoming' });
  return selectList(store.getState()).data!.pages[0].items[0];
}

function selectDetail(store: ReturnType<typeof createStore>) {
  return api.endpoints.getAppointment.select(UPCOMING_ARG)(store.getState()).data;
}

function respondWith(body: object) {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(JSON.stringify(body)));
}

beforeEach(() => {
  jest.useFakeTimers({ now: CAPTURE_TIME });
  return AsyncStorage.clear();
});
afterEach(() => jest.clearAllTimers());

test('no restored response is newer than a clock that was set back', async () => {
  jest.setSystemTime(CAPTURE_TIME - MS_PER_DAY);

  const { queries } = (await startUpgradedApp('client')).getState().api;

  const timestamps = Object.values(queries).map((entry) => entry!.fulfilledTimeStamp!);
  expect(Math.max(...timestamps)).toBe(Date.now());
});

describe('versions', () => {
  test.each(['client', 'professional'] as const)(
    'every value that version 1 stored for a %s is restored',
    async (role) => {
      const store = await startUpgradedApp(role);

      const stored = (STORAGE_V1[role] as Record<string, object>)[getCacheKey(role)];
      expect(store.getState().api.queries).toMatchObject(stored);
    },
  );

  test('a copy of the current version is restored unchanged', async () => {
    const { queries } = (await startUpgradedApp('client')).getState().api;

    const json = JSON.stringify(buildStoredCopy(queries));

    expect(Object.fromEntries(parseStoredCopy(JSON.parse(json)))).toEqual(queries);
  });

  test('a copy of a newer version is ignored', async () => {
    const copy = buildStoredCopy((await startUpgradedApp('client')).getState().api.queries);

    expect(parseStoredCopy({ ...copy, version: copy.version + 1 })).toEqual([]);
  });
});

describe('contact details', () => {
  test("the client's remain during the contact period", async () => {
    await startUpgradedApp('professional');

    expect(await readStoredCopy('professional')).toMatch(CLIENT_CONTACTS);
  });

  test("the client's are erased at a start after the contact period", async () => {
    jest.setSystemTime(AFTER_CONTACT_PERIOD);

    await startUpgradedApp('professional');

    expect(await readStoredCopy('professional')).not.toMatch(CLIENT_CONTACTS);
  });

  test("the professional's are erased on a return to the foreground after the period", async () => {
    const store = await startUpgradedApp('client');
    jest.setSystemTime(AFTER_CONTACT_PERIOD);

    store.dispatch(api.internalActions.onFocus());

    expect(await readStoredCopy('client')).not.toContain('+306987654321');
  });

  test('a client keeps their own address after the contact period', async () => {
    jest.setSystemTime(AFTER_CONTACT_PERIOD);

    const store = await startUpgradedApp('client');

    expect(selectUpcoming(store).addressText).toBe('Filolaou 84');
  });

  test('a phone number that the detail response omits is removed from the list', async () => {
    const store = await startUpgradedApp('client');
    respondWith({ ...selectUpcoming(store), professionalPhone: null } satisfies AppointmentDetail);

    store.dispatch(api.endpoints.getAppointment.initiate(UPCOMING_ARG));
    await jest.advanceTimersByTimeAsync(0);

    expect(selectUpcoming(store).professionalPhone).toBeNull();
  });

  test('a phone number that a list response omits is removed from the detail', async () => {
    const store = await startUpgradedApp('client');
    respondWith({ items: [{ ...selectUpcoming(store), professionalPhone: null }] });

    store.dispatch(api.endpoints.listAppointmentPages.initiate({ period: 'past' }));
    await jest.advanceTimersByTimeAsync(0);

    expect(selectDetail(store)?.professionalPhone).toBeNull();
  });

  test('an invalidated appointment without a subscriber is evicted', async () => {
    const store = await startUpgradedApp('professional');

    store.dispatch(
      api.util.invalidateTags([{ type: 'Appointment', id: UPCOMING_ARG.appointmentId }]),
    );

    expect(selectDetail(store)).toBeUndefined();
  });
});

describe('writing the copy', () => {
  async function startWithoutStoredCopy() {
    const store = await startUpgradedApp('client');
    await readStoredCopy('client');
    await AsyncStorage.removeItem(getCacheKey('client'));
    return store;
  }

  test('a response that is not stored causes no write', async () => {
    const store = await startWithoutStoredCopy();
    respondWith({ items: [] });

    store.dispatch(api.endpoints.getAppSupport.initiate());

    expect(await readStoredCopy('client')).toBeNull();
  });

  test('a stored response causes a write', async () => {
    const store = await startWithoutStoredCopy();
    respondWith({ unreadCount: 73 });

    store.dispatch(api.endpoints.getUnreadCount.initiate());

    expect(await readStoredCopy('client')).toContain('"unreadCount":73');
  });
});

describe('a cache over MAX_STORED_LENGTH', () => {
  function createListEntry(period: string, pageCount: number, fulfilledTimeStamp: number) {
    const pages = Array(pageCount).fill({ items: ['x'.repeat(0.3 * MAX_STORED_LENGTH)] });
    const data = { pages, pageParams: pages.map(String) };
    return {
      endpointName: 'listAppointmentPages',
      originalArgs: { period },
      data,
      fulfilledTimeStamp,
    };
  }

  function storeLists(entries: Record<string, object>) {
    return buildStoredCopy(entries as CachedQueries).queries;
  }

  test('stores the upcoming appointments before newer entries', () => {
    const past = createListEntry('past', 1, 2);

    const queries = storeLists({ past, upcoming: createListEntry('upcoming', 3, 1) });

    expect(Object.keys(queries)).toEqual(['upcoming']);
  });

  test('stores the first pages of a list that does not fit', () => {
    const { upcoming } = storeLists({ upcoming: createListEntry('upcoming', 5, 1) });

    expect(upcoming.data).toHaveProperty('pages.length', 3);
  });
});
