import type { ClientRequest } from '@/api';
import { useScheduleLabel } from '@/features/requestDetails/useRequestLabels';
import { capitalize } from '@/utils/text';
import { formatTimeRange, TIME_ZONES, toWallClock } from '@/utils/time';

/** Returns the booked date and times if there is a booking, and otherwise the requested window. */
export function useRequestSchedule(request: ClientRequest): string {
  const { booking, country } = request;
  const start = booking && toWallClock(booking.start, TIME_ZONES[country]);
  const end = booking && toWallClock(booking.end, TIME_ZONES[country]);
  const label = useScheduleLabel(
    country,
    start?.date ?? request.date,
    formatTimeRange(start?.time ?? request.timeFrom, end?.time ?? request.timeTo),
  );
  return capitalize(label);
}
