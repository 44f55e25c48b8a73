// A `date` is a wall-clock `YYYY-MM-DD`, a `time` is a wall-clock `HH:mm`, and an `instant` is a
// `Date` or an ISO 8601 string with an offset.

import { getNow } from './clock';

export const TIME_ZONES = { GR: 'Europe/Athens', NL: 'Europe/Amsterdam' } as const;

type WallClock = { date: string; time: string };

export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;

const formatsByTimeZone: Record<string, Intl.DateTimeFormat> = {};

function getWallClockFormat(timeZone: string): Intl.DateTimeFormat {
  return (formatsByTimeZone[timeZone] ??= new Intl.DateTimeFormat('en-GB', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  }));
}

export function toWallClock(instant: Date | string, timeZone: string): WallClock {
  // The separators differ between Hermes on iOS and on Android; the order of the numbers does not.
  const text = getWallClockFormat(timeZone).format(new Date(instant));
  const [day, month, year, hour, minute] = text.split(/\D+/);
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

export function parseAsUtc({ date, time }: WallClock): number {
  return Date.parse(`${date}T${time}:00Z`);
}

function getOffsetMs(timestamp: number, timeZone: string): number {
  const startOfMinute = Math.floor(timestamp / MS_PER_MINUTE) * MS_PER_MINUTE;
  return parseAsUtc(toWallClock(new Date(startOfMinute), timeZone)) - startOfMinute;
}

/** Returns null for a time that daylight saving skips, and the first occurrence of a repeated one. */
export function toInstant(date: string, time: string, timeZone: string): Date | null {
  const wallClockMs = parseAsUtc({ date, time });
  // The offset from before a transition comes first, which selects the first occurrence.
  for (const probe of [wallClockMs - MS_PER_DAY, wallClockMs + MS_PER_DAY]) {
    const offsetMs = getOffsetMs(probe, timeZone);
    if (getOffsetMs(wallClockMs - offsetMs, timeZone) === offsetMs) {
      return new Date(wallClockMs - offsetMs);
    }
  }
  return null;
}

/** Returns "10:00–14:00". The word joiner, U+2060, prevents a line break after the dash. */
export function formatTimeRange(timeFrom: string, timeTo: string): string {
  return `${timeFrom}–\u2060${timeTo}`;
}

export function getToday(timeZone: string): string {
  return toWallClock(getNow(), timeZone).date;
}

export function addDays(date: string, dayCount: number): string {
  const timestamp = parseAsUtc({ date, time: '00:00' }) + dayCount * MS_PER_DAY;
  return new Date(timestamp).toISOString().slice(0, 10);
}

/** Whether the device's clock shows the same time as `timeZone` at `instant`. */
export function isDeviceInZone(timeZone: string, instant: Date | string): boolean {
  const deviceDate = new Date(instant);
  const deviceOffsetMs = -deviceDate.getTimezoneOffset() * MS_PER_MINUTE;
  return deviceOffsetMs === getOffsetMs(deviceDate.getTime(), timeZone);
}
