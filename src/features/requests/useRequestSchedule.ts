import type { ClientRequest } from '@/api';
import { useDateSeparator } from '@/features/requestDetails/useDateSeparator';
import { useScheduleLabel } from '@/features/requestDetails/useRequestLabels';
import { capitalize } from '@/utils/text';
import { TIME_ZONES, toWallClock } from '@/utils/time';

/** Returns the booked date and times if there is a booking, and otherwise the requested window. */
export function useRequestSchedule(request: ClientRequest): string {
  const { booking, country } = request;
  const start = booking && toWallClock(booking.start, TIME_ZONES[country]);
  const end = booking && toWallClock(booking.end, TIME_ZONES[country]);
  const separator = useDateSeparator();
  const label = useScheduleLabel(
    country,
    start?.date ?? request.date,
    `${start?.time ?? request.timeFrom}–${end?.time ?? request.timeTo}`,
    separator,
  );
  return capitalize(label);
}
