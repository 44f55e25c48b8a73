/** Lays a day out as consecutive rows, so that a row can grow with its text and keep the order. */
import type { ScheduledAppointmentEntry, BusyPeriodEntry, GapEntry, ScheduleDay } from '@/api';
import { MS_PER_HOUR } from '@/utils/time';

/** The drawn length of a busy period that continues from or into another day. */
const OPEN_ENDED_DURATION_MS = 2 * MS_PER_HOUR;

export type Entry = ScheduledAppointmentEntry | BusyPeriodEntry | GapEntry;
type Span = { start: number; end: number };

export type TimelineRow = Span & {
  /** Null for the time between two entries. */
  entry: Entry | null;
  /** The row's hour marks start here, which is after `start` if an earlier row overlaps it. */
  marksStart: number;
};

function parseSpan({ start, end }: { start: string; end: string }): Span {
  return { start: Date.parse(start), end: Date.parse(end) };
}

export function isAllDay(entry: Entry, day: ScheduleDay): boolean {
  const [entrySpan, daySpan] = [parseSpan(entry), parseSpan(day)];
  return (
    entry.kind === 'busy_period' && entrySpan.start <= daySpan.start && entrySpan.end >= daySpan.end
  );
}

export function overlapsBusyPeriod(
  appointment: ScheduledAppointmentEntry,
  day: ScheduleDay,
): boolean {
  const { start, end } = parseSpan(appointment);
  return day.entries
    .filter(({ kind }) => kind === 'busy_period')
    .map(parseSpan)
    .some((period) => period.start < end && period.end > start);
}

function getDrawnSpan(entry: Entry, day: Span): Span {
  const span = parseSpan(entry);
  const start = Math.max(span.start, day.start);
  const end = Math.min(span.end, day.end);
  if (entry.kind !== 'busy_period') return { start, end };
  if (start === day.start) return { start: Math.max(start, end - OPEN_ENDED_DURATION_MS), end };
  if (end === day.end) return { start, end: Math.min(end, start + OPEN_ENDED_DURATION_MS) };
  return { start, end };
}

/** Omits all-day entries. The rows start on the full hour before the first entry, or before `now`. */
export function buildTimelineRows(day: ScheduleDay, now: Date): TimelineRow[] {
  const daySpan = parseSpan(day);
  const entryRows = day.entries
    .filter((entry) => !isAllDay(entry, day))
    .map((entry) => ({ entry, ...getDrawnSpan(entry, daySpan) }))
    .sort((first, second) => first.start - second.start);
  if (!entryRows[0]) return [];
  const timestamp = now.getTime();
  const isNowShortlyBefore = timestamp >= Math.max(daySpan.start, entryRows[0].start - MS_PER_HOUR);
  const firstInstant = Math.min(entryRows[0].start, isNowShortlyBefore ? timestamp : Infinity);
  let cursor = Math.floor(firstInstant / MS_PER_HOUR) * MS_PER_HOUR;
  const rows: TimelineRow[] = [];
  for (const row of entryRows) {
    if (row.start > cursor) {
      rows.push({ entry: null, start: cursor, end: row.start, marksStart: cursor });
    }
    rows.push({ ...row, marksStart: Math.max(cursor, row.start) });
    cursor = Math.max(cursor, row.end);
  }
  return rows;
}

/** Both countries' offsets are whole hours, so a full hour in UTC is one on their clocks. */
export function listHourMarks({ marksStart, end }: TimelineRow): number[] {
  const firstMark = Math.ceil(marksStart / MS_PER_HOUR) * MS_PER_HOUR;
  const markCount = Math.max(0, Math.ceil((end - firstMark) / MS_PER_HOUR));
  return Array.from({ length: markCount }, (_, index) => firstMark + index * MS_PER_HOUR);
}
