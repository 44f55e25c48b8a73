import NetInfo from '@react-native-community/netinfo';
import {
  fetchBaseQuery,
  type BaseQueryApi,
  type BaseQueryFn,
  type FetchArgs,
  type FetchBaseQueryError,
} from '@reduxjs/toolkit/query';
import { randomUUID } from 'expo-crypto';

import { i18n } from '@/i18n';
import { sessionEnded, type SessionState } from '@/store/session';
import { toastShown } from '@/store/toast';
import { synchronizeClock } from '@/utils/clock';

import { isApiError, type ApiError } from './errors';

export const REQUEST_TIMEOUT_MS = 15_000;

type State = { session: SessionState; api: { config: { online: boolean } } };

/** The key of each POST whose outcome is unknown, by URL and body, so that a retry reuses it. */
const unresolvedIdempotencyKeys = new Map<string, string>();

export function getAuthorizationHeaders(token: string | null): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

function toApiError(error: FetchBaseQueryError, hasTimedOut: boolean): ApiError {
  if (isApiError(error.data)) return error.data;
  return { code: hasTimedOut ? 'timeout' : 'unreachable', fields: {} };
}

async function sendRequest(
  args: FetchArgs,
  api: BaseQueryApi,
  headers: Record<string, string>,
): Promise<{ data: unknown; error?: undefined } | { error: ApiError }> {
  // expo/fetch drops the abort reason, so a timeout is recognised by the request's signal.
  let signal: AbortSignal | undefined;
  const result = await fetchBaseQuery({
    baseUrl: (api.extra as { apiUrl: string }).apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    fetchFn: (request, init) => {
      signal = (request as Request).signal;
      return fetch(request, init);
    },
    prepareHeaders: (requestHeaders) => {
      for (const [name, value] of Object.entries(headers)) {
        if (!requestHeaders.has(name)) requestHeaders.set(name, value);
      }
    },
  })(args, api, {});
  synchronizeClock(result.meta?.response?.headers.get('Date'));
  return result.error
    ? { error: toApiError(result.error, signal?.aborted === true) }
    : { data: result.data };
}

async function sendPost(
  args: FetchArgs,
  api: BaseQueryApi,
  headers: Record<string, string>,
): ReturnType<typeof sendRequest> {
  const identity = `${args.url} ${JSON.stringify(args.body)}`;
  const key = unresolvedIdempotencyKeys.get(identity) ?? randomUUID();
  unresolvedIdempotencyKeys.set(identity, key);
  const result = await sendRequest(args, api, { ...headers, 'Idempotency-Key': key });
  if (!hasUnknownOutcome(result.error)) unresolvedIdempotencyKeys.delete(identity);
  return result;
}

function hasUnknownOutcome(error: ApiError | undefined): boolean {
  return error?.code === 'timeout' || error?.code === 'unreachable';
}

export const baseQuery: BaseQueryFn<FetchArgs, unknown, ApiError> = async (args, api) => {
  const getState = api.getState as () => State;
  const { token } = getState().session;
  // Signing in always tries the server, because the welcome screen has no offline state.
  if (api.type === 'mutation' && token && !getState().api.config.online) {
    return { error: { code: 'offline', fields: {} } };
  }
  const isJsonPost = args.method === 'POST' && !(args.body instanceof FormData);
  const send = isJsonPost ? sendPost : sendRequest;
  const result = await send(args, api, getAuthorizationHeaders(token));
  if (hasUnknownOutcome(result.error)) void NetInfo.refresh();
  if (result.error?.code === 'unauthenticated' && token && token === getState().session.token) {
    api.dispatch(sessionEnded());
    api.dispatch(toastShown({ message: i18n.t('errors:codes.unauthenticated'), tone: 'info' }));
  }
  return result;
};
