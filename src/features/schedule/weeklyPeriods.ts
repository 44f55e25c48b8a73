/** Edits of the weekly working hours. `weekday` is 1 for Monday. */
import type { WeeklyPeriod } from '@/api';
import { MS_PER_MINUTE } from '@/utils/time';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const MINUTES_PER_DAY = 24 * 60;
const BREAK_DURATION_MIN = 60;
const MIN_SPLIT_DURATION_MIN = 3 * BREAK_DURATION_MIN;

export type TimeRange = Omit<WeeklyPeriod, 'weekday'>;

export const DEFAULT_RANGE: TimeRange = { timeFrom: '09:00', timeTo: '18:00' };
export const DEFAULT_PERIODS = [1, 2, 3, 4, 5].map((weekday) => ({ weekday, ...DEFAULT_RANGE }));

function parseMinutes(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

function formatMinutes(minutes: number): string {
  return new Date(minutes * MS_PER_MINUTE).toISOString().slice(11, 16);
}

export function listRanges(periods: WeeklyPeriod[], weekday: number): TimeRange[] {
  return periods
    .filter((period) => period.weekday === weekday)
    .map(({ timeFrom, timeTo }) => ({ timeFrom, timeTo }));
}

export function replaceRanges(
  periods: WeeklyPeriod[],
  weekdays: number[],
  ranges: TimeRange[],
): WeeklyPeriod[] {
  return WEEKDAYS.flatMap((weekday) =>
    (weekdays.includes(weekday) ? ranges : listRanges(periods, weekday)).map((range) => ({
      weekday,
      ...range,
    })),
  );
}

export function haveEqualRanges(periods: WeeklyPeriod[], weekdays: number[]): boolean {
  return new Set(weekdays.map((weekday) => JSON.stringify(listRanges(periods, weekday)))).size <= 1;
}

export function endsNextDay({ timeFrom, timeTo }: TimeRange): boolean {
  return timeTo <= timeFrom;
}

/** Splits the last range around an hour's break. Returns null if it is too short for one. */
export function insertBreak(ranges: TimeRange[]): TimeRange[] | null {
  const last = ranges.at(-1);
  if (!last) return null;
  const start = parseMinutes(last.timeFrom);
  // The second range belongs to the same weekday, so it has to start before midnight.
  const end = endsNextDay(last) ? MINUTES_PER_DAY : parseMinutes(last.timeTo);
  if (end - start < MIN_SPLIT_DURATION_MIN) return null;
  const breakStart = Math.floor((start + end) / 2 / 60) * 60;
  return [
    ...ranges.slice(0, -1),
    { timeFrom: last.timeFrom, timeTo: formatMinutes(breakStart) },
    { timeFrom: formatMinutes(breakStart + BREAK_DURATION_MIN), timeTo: last.timeTo },
  ];
}

/** Joins the range at `index` with the one before it. */
export function removeBreak(ranges: TimeRange[], index: number): TimeRange[] {
  const [before, after] = [ranges[index - 1], ranges[index]];
  if (!before || !after) return ranges;
  const joinedRange = { timeFrom: before.timeFrom, timeTo: after.timeTo };
  return [...ranges.slice(0, index - 1), joinedRange, ...ranges.slice(index + 1)];
}

/** Returns the start and the exclusive end, in minutes since the midnight that begins the day. */
function toMinuteSpan(range: TimeRange): { start: number; end: number } {
  const endOffset = endsNextDay(range) ? MINUTES_PER_DAY : 0;
  return { start: parseMinutes(range.timeFrom), end: parseMinutes(range.timeTo) + endOffset };
}

/** Returns the day whose ranges a range of `weekday` overlaps, or null if there is none. */
export function findOverlap(
  periods: WeeklyPeriod[],
  weekday: number,
): 'sameDay' | 'nextDay' | null {
  const spans = listRanges(periods, weekday).map(toMinuteSpan);
  const nextDaySpans = listRanges(periods, (weekday % WEEKDAYS.length) + 1).map(toMinuteSpan);
  const overlapsSameDay = spans.some((span) =>
    spans.some((other) => other !== span && other.start < span.end && other.end > span.start),
  );
  if (overlapsSameDay) return 'sameDay';
  const overlapsNextDay = spans.some((span) =>
    nextDaySpans.some((other) => other.start + MINUTES_PER_DAY < span.end),
  );
  return overlapsNextDay ? 'nextDay' : null;
}
