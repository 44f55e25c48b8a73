import { api, type AppointmentDetail, type AppointmentPeriod } from '@/api';
import { selectNewestSnapshot, type Snapshot } from '@/api/snapshots';
import type { ScreenQuery } from '@/components';
import { useAppSelector } from '@/store';

function useListedAppointment(
  period: AppointmentPeriod,
  appointmentId: string,
): Snapshot<AppointmentDetail> {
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
  return { ...query, ...selectNewestSnapshot([query, upcoming, past]) };
}
