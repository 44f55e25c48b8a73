import { formatTimeRange, MS_PER_MINUTE, toWallClock } from '@/utils/time';

/** Returns the wall-clock start and end in `timeZone`, as in "11:00–12:45". */
export function formatTimeSpan(start: Date, durationMin: number, timeZone: string): string {
  const end = new Date(start.getTime() + durationMin * MS_PER_MINUTE);
  return formatTimeRange(toWallClock(start, timeZone).time, toWallClock(end, timeZone).time);
}
