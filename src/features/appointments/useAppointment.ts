import { api, type AppointmentDetail, type AppointmentPeriod } from '@/api';
import type { ScreenQuery } from '@/components';
import { useAppSelector } from '@/store';

type Snapshot = { currentData?: AppointmentDetail; fulfilledTimeStamp?: number };

function useListedAppointment(period: AppointmentPeriod, appointmentId: string): Snapshot {
  const selectList = api.endpoints.listAppointmentPages.select({ period });
  const pages = useAppSelector((state) => selectList(state).data?.pages);
  const fulfilledTimeStamp = useAppSelector((state) => selectList(state).fulfilledTimeStamp);
  const currentData = pages?.flatMap((page) => page.items).find(({ id }) => id === appointmentId);
  return { currentData, fulfilledTimeStamp };
}

/** Uses the calendar's cached copy when that is newer, so that the screen opens at once, offline too. */
export function useAppointment(appointmentId: string): ScreenQuery<AppointmentDetail> {
  const query = api.useGetAppointmentQuery({ appointmentId });
  const upcoming = useListedAppointment('upcoming', appointmentId);
  const past = useListedAppointment('past', appointmentId);
  const newest = [query, upcoming, past]
    .filter(({ currentData }) => currentData !== undefined)
    .sort((a, b) => (b.fulfilledTimeStamp ?? 0) - (a.fulfilledTimeStamp ?? 0))
    .at(0);
  return {
    ...query,
    currentData: newest?.currentData,
    fulfilledTimeStamp: newest?.fulfilledTimeStamp,
  };
}
