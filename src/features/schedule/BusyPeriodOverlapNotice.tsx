import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { api } from '@/api';
import { Notice } from '@/components';

import type { BusyPeriodFormApi } from './busyPeriodSchema';
import { getInstants } from './busyPeriodValues';
import { useSpanFormatter } from './useSpanFormatter';
import { useTimeZone } from './useTimeZone';

const MAX_LISTED_COUNT = 3;

type BusyPeriodOverlapNoticeProps = {
  control: BusyPeriodFormApi['control'];
  /** The period that the form edits. */
  excludedId: string | undefined;
};

/** Lists the other busy periods that the form's times overlap. They do not prevent saving. */
export function BusyPeriodOverlapNotice({
  control,
  excludedId,
}: BusyPeriodOverlapNoticeProps): ReactElement | null {
  const { t } = useTranslation('schedule');
  const { formatPeriod } = useSpanFormatter();
  const [isAllDay, start, end] = useWatch({ control, name: ['isAllDay', 'start', 'end'] });
  const [startInstant, endInstant] = getInstants({ isAllDay, start, end }, useTimeZone());
  const { currentData } = api.useGetOverlapsQuery(
    startInstant && endInstant && startInstant < endInstant
      ? { start: startInstant.toISOString(), end: endInstant.toISOString() }
      : skipToken,
  );
  const periods = currentData?.busyPeriods.filter(({ id }) => id !== excludedId) ?? [];
  if (periods.length === 0) return null;

  const lines = periods
    .slice(0, MAX_LISTED_COUNT)
    .map(
      (period) =>
        `${period.label ?? t('busyPeriod.defaultLabel')} · ${formatPeriod(period, start.date)}`,
    );
  if (periods.length > MAX_LISTED_COUNT) {
    lines.push(t('busyPeriod.moreOverlaps', { total: periods.length - MAX_LISTED_COUNT }));
  }
  return (
    <Notice
      isAlert
      tone="warning"
      icon="lock-outline"
      title={t('busyPeriod.overlapTitle')}
      message={lines.join('\n')}
    />
  );
}
