/** The values of the busy period form: their defaults, and the edits that keep them consistent. */
import type { BusyPeriodDetail, BusyPeriodPlace } from '@/api';
import {
  EMPTY_LOCATION,
  fromSavedLocation,
  type PickedLocation,
} from '@/features/places/pickedLocation';
import { getNow } from '@/utils/clock';
import { addDays, MS_PER_HOUR, parseAsUtc, toInstant, toWallClock } from '@/utils/time';

import type { BusyPeriodParams } from './navigation';

const MIDNIGHT = '00:00';
const LAST_MINUTE = '23:59';
const DEFAULT_TIME = '09:00';
/** Up to this length, a period that crosses midnight belongs to the day of its start. */
const MAX_OVERNIGHT_DURATION_MS = 12 * MS_PER_HOUR;

export type WallClock = { date: string; time: string };

/** With `isAllDay`, the times are ignored and `end.date` is the last blocked day. */
export type BusyPeriodValues = {
  label: string;
  isAllDay: boolean;
  start: WallClock;
  end: WallClock;
  placeKind: 'none' | 'premises' | 'address';
  location: PickedLocation;
};

export type FormSettings = { timeZone: string; premises: BusyPeriodPlace | null };

/** Returns the start and the exclusive end. Each is null if daylight saving skips its time. */
export function getInstants(
  { isAllDay, start, end }: Pick<BusyPeriodValues, 'isAllDay' | 'start' | 'end'>,
  timeZone: string,
): [start: Date | null, end: Date | null] {
  return isAllDay
    ? [
        toInstant(start.date, MIDNIGHT, timeZone),
        toInstant(addDays(end.date, 1), MIDNIGHT, timeZone),
      ]
    : [toInstant(start.date, start.time, timeZone), toInstant(end.date, end.time, timeZone)];
}

/** Adds wall-clock time, which is independent of daylight saving. */
function addTime(wallClock: WallClock, durationMs: number): WallClock {
  return toWallClock(new Date(parseAsUtc(wallClock) + durationMs), 'UTC');
}

function getDurationMs(start: WallClock, end: WallClock): number {
  return parseAsUtc(end) - parseAsUtc(start);
}

function isOvernight(start: WallClock, end: WallClock): boolean {
  return end.date > start.date && getDurationMs(start, end) <= MAX_OVERNIGHT_DURATION_MS;
}

/** Returns the end that keeps the period's length when its start becomes `newStart`. */
export function shiftEnd({ start, end }: BusyPeriodValues, newStart: WallClock): WallClock {
  return addTime(end, getDurationMs(start, newStart));
}

/** Returns the end at `time`, which crosses midnight as needed. A multi-day period keeps its date. */
export function getEndAtTime({ start, end }: BusyPeriodValues, time: string): WallClock {
  if (end.date !== start.date && !isOvernight(start, end)) return { ...end, time };
  const nextDayEnd = { date: addDays(start.date, 1), time };
  const endsNextDay = time === MIDNIGHT || isOvernight(start, nextDayEnd);
  return endsNextDay ? nextDayEnd : { date: start.date, time };
}

/** Returns the end for switching to whole days, so that an overnight period blocks only one. */
export function getAllDayEnd({ start, end }: BusyPeriodValues): WallClock {
  return isOvernight(start, end) ? { date: start.date, time: LAST_MINUTE } : end;
}

function getDefaultStart({ date, gapStart }: BusyPeriodParams, timeZone: string): WallClock {
  if (gapStart) return toWallClock(gapStart, timeZone);
  const nextHourMs = Math.ceil(getNow().getTime() / MS_PER_HOUR) * MS_PER_HOUR;
  const nextHour = toWallClock(new Date(nextHourMs), timeZone);
  return !date || date === nextHour.date ? nextHour : { date, time: DEFAULT_TIME };
}

/** A new period lasts an hour, or a shorter gap's length. */
export function getNewValues(params: BusyPeriodParams, timeZone: string): BusyPeriodValues {
  const { gapStart, gapEnd } = params;
  const gapMs = gapStart && gapEnd ? Date.parse(gapEnd) - Date.parse(gapStart) : MS_PER_HOUR;
  const start = getDefaultStart(params, timeZone);
  const end = addTime(start, Math.min(gapMs, MS_PER_HOUR));
  return { label: '', isAllDay: false, start, end, placeKind: 'none', location: EMPTY_LOCATION };
}

export function getSavedValues(
  { start, end, label, place }: BusyPeriodDetail,
  { timeZone, premises }: FormSettings,
): BusyPeriodValues {
  const [first, last] = [toWallClock(start, timeZone), toWallClock(end, timeZone)];
  const isAllDay = first.time === MIDNIGHT && last.time === MIDNIGHT;
  const isAtPremises = place?.lat === premises?.lat && place?.lng === premises?.lng;
  const placeKind = isAtPremises ? 'premises' : 'address';
  return {
    label: label ?? '',
    isAllDay,
    start: isAllDay ? { date: first.date, time: DEFAULT_TIME } : first,
    end: isAllDay
      ? addTime({ date: addDays(last.date, -1), time: DEFAULT_TIME }, MS_PER_HOUR)
      : last,
    placeKind: place ? placeKind : 'none',
    location: place && !isAtPremises ? fromSavedLocation(place) : EMPTY_LOCATION,
  };
}
