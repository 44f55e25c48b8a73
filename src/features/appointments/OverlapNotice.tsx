import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, usePagedItems, useRemainingPages } from '@/api';
import { Notice } from '@/components';
import { useFormatters } from '@/i18n';
import { TIME_ZONES } from '@/utils/time';

type OverlapNoticeProps = { start: Date; end: Date; ignoredId?: string };

/** Warns of the client's first appointment that overlaps the interval from `start` to `end`. */
export function OverlapNotice({ start, end, ignoredId }: OverlapNoticeProps): ReactElement | null {
  const { t } = useTranslation('requests');
  const { formatTime } = useFormatters();
  const query = api.useListAppointmentPagesInfiniteQuery({ period: 'upcoming' });
  useRemainingPages(query);
  const appointment = usePagedItems(query).find(
    (item) =>
      item.id !== ignoredId &&
      item.status === 'scheduled' &&
      new Date(item.start) < end &&
      start < new Date(item.end),
  );
  if (!appointment) return null;
  const timeZone = TIME_ZONES[appointment.country];
  return (
    <Notice
      isAlert
      tone="warning"
      icon="calendar-alert"
      title={t('accept.overlapTitle')}
      message={t('accept.overlapMessage', {
        name: appointment.professional.displayName,
        timeFrom: formatTime(appointment.start, timeZone),
        timeTo: formatTime(appointment.end, timeZone),
      })}
    />
  );
}
