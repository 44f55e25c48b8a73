import { i18n } from '@/i18n';

import type { ErrorResponse } from './generated';

export type FieldErrorCode = ErrorResponse['fields'][string];
type NetworkErrorCode = 'offline' | 'outcome_unknown' | 'timeout' | 'unreachable';
export type ErrorCode = ErrorResponse['code'] | NetworkErrorCode;

/** What every endpoint rejects with: the server's error response, or a network failure. */
export type ApiError = { code: ErrorCode } & Pick<ErrorResponse, 'fields' | 'reason'>;

export function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'code' in error && 'fields' in error;
}

export function getErrorCode(error: unknown): ErrorCode | undefined {
  return isApiError(error) ? error.code : undefined;
}

export function hasFieldErrors(error: unknown): boolean {
  return isApiError(error) && Object.keys(error.fields).length > 0;
}

/** True for a write that got no response, and that the server may therefore have applied. */
export function hasUnknownOutcome(error: unknown): boolean {
  return getErrorCode(error) === 'outcome_unknown';
}

const TRANSIENT_ERROR_CODES: ErrorCode[] = [
  'offline',
  'outcome_unknown',
  'timeout',
  'unreachable',
  'internal_error',
  'overloaded',
  'email_unavailable',
  'storage_unavailable',
];

/** True if the same request can succeed when it is sent again. */
export function isTransientError(error: unknown): boolean {
  return !isApiError(error) || TRANSIENT_ERROR_CODES.includes(error.code);
}

// A newer server can send a code that this app has no text for, so each has a default.
export function getFieldErrorMessage(code: FieldErrorCode): string {
  return i18n.t([`errors:fields.${code}`, 'errors:codes.invalid_input']);
}

export function getErrorMessage(error: unknown): string {
  if (!isApiError(error)) return i18n.t('writes:deviceError');
  if (error.reason) return i18n.t([`errors:reasons.${error.reason}`, `errors:codes.${error.code}`]);
  const [fieldErrorCode] = Object.values(error.fields);
  return fieldErrorCode
    ? getFieldErrorMessage(fieldErrorCode)
    : i18n.t([`errors:codes.${error.code}`, 'errors:codes.internal_error']);
}
