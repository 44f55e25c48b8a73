import { skipToken } from '@reduxjs/toolkit/query';

import { api, type BusyPeriodDetail } from '@/api';
import { selectNewestSnapshot } from '@/api/snapshots';
import type { ScreenQuery } from '@/components';

import { getWeekArgument } from './weeks';

/** Returns the period's entry in the cached week of `date` when that is newer, as it is offline. */
export function useBusyPeriod(
  busyPeriodId: string,
  date: string | undefined,
): ScreenQuery<BusyPeriodDetail> {
  const query = api.useGetBusyPeriodQuery({ busyPeriodId });
  const weekQuery = api.endpoints.getSchedule.useQueryState(
    date ? getWeekArgument(date) : skipToken,
  );
  const entry = weekQuery.currentData?.days
    .flatMap(({ entries }) => entries)
    .filter((candidate) => candidate.kind === 'busy_period')
    .find(({ id }) => id === busyPeriodId);
  return {
    ...query,
    ...selectNewestSnapshot<BusyPeriodDetail>([query, { ...weekQuery, currentData: entry }]),
  };
}
