import type { RequestSummary } from '@/api';
import { useTimeZoneLabel } from '@/components';
import { useFormatters } from '@/i18n';
import { formatTimeRange, getToday, TIME_ZONES } from '@/utils/time';

type LabelSource = Pick<RequestSummary, 'date' | 'timeFrom' | 'timeTo' | 'country' | 'locality'> & {
  distanceKm?: number | null;
};

/** Returns "Sat 16 Jan, 10:00–14:00" and "Pangrati · 1 km". */
export function useRequestLabels(request: LabelSource): {
  scheduleLabel: string;
  locationLabel: string;
} {
  const { date, timeFrom, timeTo, country, locality, distanceKm } = request;
  const { formatDistance } = useFormatters();
  return {
    scheduleLabel: useScheduleLabel(country, date, formatTimeRange(timeFrom, timeTo)),
    locationLabel:
      typeof distanceKm === 'number' ? `${locality} · ${formatDistance(distanceKm)}` : locality,
  };
}

/** Returns the day and `timeSpan`, with the time zone's name if it differs from the device's. */
export function useScheduleLabel(
  country: RequestSummary['country'],
  date: string,
  timeSpan: string,
): string {
  const { formatRelativeDate } = useFormatters();
  const timeZoneLabel = useTimeZoneLabel(country, date);
  const label = `${formatRelativeDate(date, getToday(TIME_ZONES[country]))}, ${timeSpan}`;
  return timeZoneLabel ? `${label} (${timeZoneLabel})` : label;
}
