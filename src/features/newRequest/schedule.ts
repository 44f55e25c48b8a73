import { LIMITS, type Country, type FieldErrorCode } from '@/api';
import { addDays, TIME_ZONES, toInstant, toWallClock } from '@/utils/time';

export const MAX_LEAD_DAYS = LIMITS.createRequest.maxLeadDays;

export const WINDOW_PRESETS = {
  anyTime: { timeFrom: '09:00', timeTo: '21:00' },
  morning: { timeFrom: '09:00', timeTo: '12:00' },
  afternoon: { timeFrom: '12:00', timeTo: '17:00' },
  evening: { timeFrom: '17:00', timeTo: '21:00' },
};

/** Midnight as a window's end is the end of the same day, which the server also stores as 23:59. */
export function normalizeWindowEnd(time: string): string {
  return time === '00:00' ? '23:59' : time;
}

type Schedule = { country: Country; date: string | null; timeFrom: string; timeTo: string };
type ScheduleError = { field: 'date' | 'timeFrom' | 'timeTo'; code: FieldErrorCode };

/** Repeats the server's rules, so that an error appears on its own step and also offline. */
export function findScheduleError(
  { country, date, timeFrom, timeTo }: Schedule,
  now: Date,
): ScheduleError | null {
  if (timeFrom >= timeTo) return { field: 'timeTo', code: 'window_reversed' };
  if (date === null) return null;
  const timeZone = TIME_ZONES[country];
  const today = toWallClock(now, timeZone).date;
  if (date < today || date > addDays(today, MAX_LEAD_DAYS)) {
    return { field: 'date', code: 'date_out_of_range' };
  }
  if (!toInstant(date, timeFrom, timeZone)) return { field: 'timeFrom', code: 'time_skipped' };
  const end = toInstant(date, timeTo, timeZone);
  if (!end) return { field: 'timeTo', code: 'time_skipped' };
  return end <= now ? { field: 'timeTo', code: 'time_passed' } : null;
}
