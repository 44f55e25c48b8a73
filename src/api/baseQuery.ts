import NetInfo from '@react-native-community/netinfo';
import {
  fetchBaseQuery,
  type BaseQueryApi,
  type BaseQueryFn,
  type FetchArgs,
  type FetchBaseQueryError,
} from '@reduxjs/toolkit/query';

import { APP_VERSION } from '@/config';
import { updateRequired } from '@/store/appVersion';
import { sessionEnded, type SessionState } from '@/store/session';
import { toastShown } from '@/store/toast';
import { synchronizeClock } from '@/utils/clock';

import type { EndpointName } from './cacheRules/types';
import { getErrorMessage, isApiError, isTransientError, type ApiError } from './errors';

export const REQUEST_TIMEOUT_MS = 15_000;
const MAX_ATTEMPT_COUNT = 3;
// A longer Retry-After is shown as an error instead of a wait.
const MAX_RETRY_AFTER_MS = 10_000;

// These change nothing that the user sees unless a later call uses their response.
const PREPARATORY_MUTATIONS = new Set<string>([
  'createUpload',
  'lookUpAccounts',
  'openConversation',
  'sendCode',
  'sendEmailChangeCodes',
  'signIn',
] satisfies EndpointName[]);

type State = { session: SessionState; api: { config: { online: boolean } } };

type Result = { data: unknown; error?: undefined } | { error: ApiError };

export function getAuthorizationHeaders(token: string | null): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

function getDeviceHeaders(): Record<string, string> {
  return {
    'Koupe-App-Version': APP_VERSION,
    // The inbox names a time's zone only if the phone is in another one.
    'Koupe-Utc-Offset': String(-new Date().getTimezoneOffset()),
  };
}

function toApiError(error: FetchBaseQueryError, hasTimedOut: boolean): ApiError {
  if (isApiError(error.data)) return error.data;
  return { code: hasTimedOut ? 'timeout' : 'unreachable', fields: {} };
}

async function sendRequest(
  args: FetchArgs,
  api: BaseQueryApi,
  headers: Record<string, string>,
): Promise<{ result: Result; retryAfterMs?: number }> {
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
  if (!result.error) return { result: { data: result.data } };
  const response = result.meta?.response;
  return {
    result: { error: toApiError(result.error, signal?.aborted === true) },
    retryAfterMs: response?.status === 503 ? Number(response.headers.get('Retry-After')) * 1000 : 0,
  };
}

function hasIdempotencyKey({ headers }: FetchArgs): boolean {
  return Boolean((headers as Record<string, string | undefined> | undefined)?.['Idempotency-Key']);
}

/** Repeats a request after a 503's Retry-After, and one with an idempotency key once if it is lost. */
async function sendWithRetries(
  args: FetchArgs,
  api: BaseQueryApi,
  headers: Record<string, string>,
): Promise<{ result: Result; hasLostAttempt: boolean }> {
  let hasLostAttempt = false;
  for (let attemptCount = 1; ; attemptCount++) {
    const { result, retryAfterMs } = await sendRequest(args, api, headers);
    const code = result.error?.code;
    hasLostAttempt ||= code === 'unreachable' || code === 'timeout';
    const shouldResend = code === 'unreachable' && hasIdempotencyKey(args) && attemptCount === 1;
    if (retryAfterMs && retryAfterMs <= MAX_RETRY_AFTER_MS && attemptCount < MAX_ATTEMPT_COUNT) {
      // The jitter keeps the clients of an overloaded server from returning together.
      await new Promise((resolve) => setTimeout(resolve, retryAfterMs * (1 + Math.random() / 2)));
    } else if (!shouldResend) {
      return { result, hasLostAttempt };
    }
    if (api.signal.aborted) return { result, hasLostAttempt };
  }
}

function isWrite({ type, endpoint }: BaseQueryApi): boolean {
  return type === 'mutation' && !PREPARATORY_MUTATIONS.has(endpoint);
}

export const baseQuery: BaseQueryFn<FetchArgs, unknown, ApiError> = async (args, api) => {
  const getState = api.getState as () => State;
  const { token } = getState().session;
  // Signing in always tries the server, because the welcome screen has no offline state.
  if (api.type === 'mutation' && token && !getState().api.config.online) {
    return { error: { code: 'offline', fields: {} } };
  }
  const { result, hasLostAttempt } = await sendWithRetries(args, api, {
    ...getDeviceHeaders(),
    ...getAuthorizationHeaders(token),
  });
  if (result.error?.code === 'update_required') api.dispatch(updateRequired());
  if (hasLostAttempt && result.error && isTransientError(result.error)) {
    void NetInfo.refresh();
    if (isWrite(api)) return { error: { code: 'outcome_unknown', fields: {} } };
  }
  if (result.error?.code === 'unauthenticated' && token && token === getState().session.token) {
    const isAccountDeleted = result.error.fields.token === 'account_deleted';
    const expiredAccountId = isAccountDeleted ? undefined : getState().session.account?.id;
    api.dispatch(sessionEnded({ expiredAccountId }));
    api.dispatch(toastShown({ message: getErrorMessage(result.error), tone: 'info' }));
  }
  return result;
};
