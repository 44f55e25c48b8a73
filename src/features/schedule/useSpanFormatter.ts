import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/i18n';
import { useAccount } from '@/store';
import { addDays, formatTimeRange, TIME_ZONES, toWallClock } from '@/utils/time';

type Span = { start: string; end: string };

type SpanFormatter = {
  /** "09:30–10:30" */
  formatTimes: (span: Span) => string;
  /** The times or "All day" for a span within `shownDate`. Any other span includes its dates. */
  formatPeriod: (span: Span, shownDate: string) => string;
};

export function useSpanFormatter(): SpanFormatter {
  const { t } = useTranslation('schedule');
  const { formatDate, formatInstant, formatTime } = useFormatters();
  const { country } = useAccount();
  const timeZone = TIME_ZONES[country];

  function formatTimes({ start, end }: Span): string {
    return formatTimeRange(formatTime(start, timeZone), formatTime(end, timeZone));
  }

  function formatPeriod(span: Span, shownDate: string): string {
    const [start, end] = [toWallClock(span.start, timeZone), toWallClock(span.end, timeZone)];
    const lastDate = end.time === '00:00' ? addDays(end.date, -1) : end.date;
    const isAllDay = start.time === '00:00' && end.time === '00:00';
    if (start.date === lastDate) {
      const times = isAllDay ? t('busyPeriod.allDay') : formatTimes(span);
      return start.date === shownDate ? times : `${formatDate(start.date)}, ${times}`;
    }
    return isAllDay
      ? `${formatDate(start.date)} – ${formatDate(lastDate)}`
      : `${formatInstant(span.start, country)} – ${formatInstant(span.end, country)}`;
  }

  return { formatTimes, formatPeriod };
}
