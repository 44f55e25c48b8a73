import { LIMITS } from '@/api';

export const DURATION_LIMITS = LIMITS.OfferInput.durationMin;

/** Returns the whole minutes that `text` denotes, valid or not, or null. */
export function parseDuration(text: string): number | null {
  return /^\s*\d{1,4}\s*$/.test(text) ? Number(text) : null;
}

export function isValidDuration(minutes: number | null): minutes is number {
  const { minimum, maximum, multipleOf } = DURATION_LIMITS;
  return minutes !== null && minutes >= minimum && minutes <= maximum && minutes % multipleOf === 0;
}

/** Returns the next valid duration from `minutes` in `direction`, or the nearest limit. */
export function stepDuration(minutes: number, direction: 1 | -1): number {
  const { minimum, maximum, multipleOf } = DURATION_LIMITS;
  const round = direction === 1 ? Math.floor : Math.ceil;
  const nextMinutes = (round(minutes / multipleOf) + direction) * multipleOf;
  return Math.min(maximum, Math.max(minimum, nextMinutes));
}
