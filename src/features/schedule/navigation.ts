import { router } from 'expo-router';

/**
 * `busyPeriodId` edits a period, and `date` is a day that shows it. A new period is prefilled from
 * `date`, or from a gap's instants.
 */
export type BusyPeriodParams = {
  busyPeriodId?: string;
  date?: string;
  gapStart?: string;
  gapEnd?: string;
};

export function openBusyPeriodForm(params: BusyPeriodParams): void {
  router.navigate({ pathname: '/busy-period', params });
}
