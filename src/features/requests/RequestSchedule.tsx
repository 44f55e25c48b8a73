import type { ReactElement } from 'react';

import type { ClientRequest } from '@/api';
import { ScheduleTiles } from '@/components';
import { TIME_ZONES, toWallClock } from '@/utils/time';

/** The booked times if there is a booking, and otherwise the requested window. */
export function RequestSchedule({ request }: { request: ClientRequest }): ReactElement {
  const { booking, country } = request;
  const timeZone = TIME_ZONES[country];
  return (
    <ScheduleTiles
      country={country}
      date={request.date}
      timeFrom={booking ? toWallClock(booking.start, timeZone).time : request.timeFrom}
      timeTo={booking ? toWallClock(booking.end, timeZone).time : request.timeTo}
    />
  );
}
