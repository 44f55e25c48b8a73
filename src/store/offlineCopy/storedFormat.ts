/** Converts between RTK Query's entries and the value in AsyncStorage. */
import { QueryStatus, type InfiniteData } from '@reduxjs/toolkit/query';

import type { CachedQueries } from '@/api/baseApi';
import type { EndpointName } from '@/api/cacheRules/types';
import { getErrorCode } from '@/api/errors';
import { MESSAGE_PAGE_SIZE, type MessageHistory } from '@/api/messageHistory';

import { migrateVersion1Data } from './migration';

/** Increase it, and add a migration, when a stored response changes its shape after a release. */
const VERSION = 2;
// Android's AsyncStorage cannot read a value over about 2 MB, and Greek takes 2 bytes a letter.
export const MAX_STORED_LENGTH = 900_000;

const PERSISTED_ENDPOINTS = new Set<string>([
  'getAccount',
  'getAppointment',
  'getMessageHistory',
  'getOwnProfile',
  'getProfessional',
  'getRequest',
  'getStatistics',
  'getSchedule',
  'getUnreadCount',
  'getWorkingHours',
  'listAppointmentPages',
  'listBlockPages',
  'listConversationPages',
  'listNearbyRequestPages',
  'listNotificationPages',
  'listPortfolio',
  'listReceivedOfferPages',
  'listRequestPages',
  'listReviewPages',
  'listSentOfferPages',
  'listStylistPages',
] satisfies EndpointName[]);

export type Entry = NonNullable<CachedQueries[string]> & { endpointName: string };
export type KeyedEntry = [cacheKey: string, entry: Entry];

type VersionedCopy = { version: number; queries: Record<string, Entry> };
/** Version 1 stored the entries alone. */
export type StoredCopy = VersionedCopy | VersionedCopy['queries'];

export function isPersistedEntry(entry: CachedQueries[string]): entry is Entry {
  return (
    entry?.data !== undefined &&
    PERSISTED_ENDPOINTS.has(entry.endpointName ?? '') &&
    getErrorCode(entry.error) !== 'not_found'
  );
}

/** Rehydration skips entries that are loading or failed, so each is marked as fulfilled. */
export function listPersistedEntries(queries: CachedQueries): KeyedEntry[] {
  return Object.entries(queries).flatMap(([key, entry]): KeyedEntry[] =>
    isPersistedEntry(entry)
      ? [[key, { ...entry, status: QueryStatus.fulfilled, error: undefined } as Entry]]
      : [],
  );
}

/** The upcoming appointments come first, then the most recently fetched entries. */
function getPriority({ endpointName, originalArgs, fulfilledTimeStamp = 0 }: Entry): number {
  const isUpcomingList =
    endpointName === 'listAppointmentPages' &&
    (originalArgs as { period?: string }).period === 'upcoming';
  return isUpcomingList ? Number.MAX_SAFE_INTEGER : fulfilledTimeStamp;
}

// Cached responses are immutable, so each is serialised once to measure it, not at every write.
const jsonLengths = new WeakMap<object, number>();

function getJsonLength(response: object): number {
  const length = jsonLengths.get(response) ?? JSON.stringify(response).length;
  jsonLengths.set(response, length);
  return length;
}

function getEntryLength({ data, ...metadata }: Entry): number {
  const { pages = [data as object], pageParams } = data as Partial<InfiniteData<object, unknown>>;
  const metadataLength = JSON.stringify({ ...metadata, pageParams }).length;
  return pages.reduce((total, page) => total + getJsonLength(page), metadataLength);
}

/** Drops a list's last pages until the entry fits. Its `nextCursor` then shows that it is partial. */
function truncateEntry(entry: Entry, maxLength: number): Entry | null {
  if (getEntryLength(entry) <= maxLength) return entry;
  const { pages = [], pageParams = [] } = entry.data as Partial<InfiniteData<unknown, unknown>>;
  if (pages.length <= 1) return null;
  const data = { pages: pages.slice(0, -1), pageParams: pageParams.slice(0, -1) };
  return truncateEntry({ ...entry, data } as Entry, maxLength);
}

/** Keeps a conversation's newest page, so that a long one does not displace other entries. */
function dropOlderMessages(entry: Entry): Entry {
  if (entry.endpointName !== 'getMessageHistory') return entry;
  const { conversation, messages } = entry.data as MessageHistory;
  return {
    ...entry,
    data: { conversation, messages: messages.slice(0, MESSAGE_PAGE_SIZE) },
  } as Entry;
}

export function buildStoredCopy(cachedQueries: CachedQueries): VersionedCopy {
  const entries = listPersistedEntries(cachedQueries);
  entries.sort(([, a], [, b]) => getPriority(b) - getPriority(a));
  const queries: VersionedCopy['queries'] = {};
  let remainingLength = MAX_STORED_LENGTH;
  for (const [key, fullEntry] of entries) {
    const entry = truncateEntry(dropOlderMessages(fullEntry), remainingLength);
    if (!entry) continue;
    queries[key] = entry;
    remainingLength -= getEntryLength(entry);
  }
  return { version: VERSION, queries };
}

function isVersioned(copy: StoredCopy): copy is VersionedCopy {
  return 'version' in copy;
}

/** Returns no entries for a copy that a newer app stored, because their shapes are unknown. */
export function parseStoredCopy(copy: StoredCopy): KeyedEntry[] {
  if (isVersioned(copy)) return copy.version === VERSION ? Object.entries(copy.queries) : [];
  return Object.entries(copy).map(([key, entry]) => [
    key,
    { ...entry, data: migrateVersion1Data(entry.endpointName, entry.data) } as Entry,
  ]);
}
