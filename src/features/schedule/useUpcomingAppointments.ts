import { api, usePagedItems, type AppointmentDetail } from '@/api';

export function useUpcomingAppointments(): AppointmentDetail[] {
  // `useOfflineLists` keeps this list current.
  const query = api.useListAppointmentPagesInfiniteQuery(
    { period: 'upcoming' },
    { refetchOnMountOrArgChange: false },
  );
  return usePagedItems(query);
}
