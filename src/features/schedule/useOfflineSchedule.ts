import { api } from '@/api';
import { addDays, getToday } from '@/utils/time';

import { useTimeZone } from './useTimeZone';
import { DAYS_PER_WEEK, getWeekArgument } from './weeks';

/** Keeps this week and the next in the offline copy. */
export function useOfflineSchedule({ skip }: { skip: boolean }): void {
  const today = getToday(useTimeZone());
  api.useGetScheduleQuery(getWeekArgument(today), { skip });
  api.useGetScheduleQuery(getWeekArgument(addDays(today, DAYS_PER_WEEK)), { skip });
}
