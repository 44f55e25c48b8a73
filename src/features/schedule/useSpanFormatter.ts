import { useTranslation } from 'react-i18next';

import type { ScheduleDay } from '@/api';
import { useFormatters } from '@/i18n';
import { addDays, toWallClock } from '@/utils/time';

import { useTimeZone } from './useTimeZone';

type Span = { start: string; end: string };

type SpanFormatter = {
  /** "Thu 14 Jan, 09:30" */
  formatInstant: (instant: string) => string;
  /** "09:30–10:30" */
  formatTimes: (span: Span) => string;
  /** As `formatTimes` for a span within `day`; otherwise "All day", or with its dates. */
  formatPeriod: (span: Span, day: ScheduleDay) => string;
};

export function useSpanFormatter(): SpanFormatter {
  const { t } = useTranslation('schedule');
  const { formatDate, formatTime } = useFormatters();
  const timeZone = useTimeZone();

  function formatInstant(instant: string): string {
    const { date, time } = toWallClock(instant, timeZone);
    return `${formatDate(date)}, ${time}`;
  }

  function formatTimes({ start, end }: Span): string {
    return `${formatTime(start, timeZone)}–${formatTime(end, timeZone)}`;
  }

  function formatPeriod(span: Span, day: ScheduleDay): string {
    const [start, end] = [toWallClock(span.start, timeZone), toWallClock(span.end, timeZone)];
    if (start.time === '00:00' && end.time === '00:00') {
      const lastDate = addDays(end.date, -1);
      if (start.date === lastDate) return t('busyPeriod.allDay');
      return `${formatDate(start.date)} – ${formatDate(lastDate)}`;
    }
    const isWithinDay = start.date === day.date && Date.parse(span.end) <= Date.parse(day.end);
    if (isWithinDay) return formatTimes(span);
    return `${formatInstant(span.start)} – ${formatInstant(span.end)}`;
  }

  return { formatInstant, formatTimes, formatPeriod };
}
