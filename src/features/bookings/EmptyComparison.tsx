import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClientRequest } from '@/api';
import { EmptyState } from '@/components';
import { goBack } from '@/utils/navigation';

/** States why `request` has no offers to compare. */
export function EmptyComparison({ request }: { request: ClientRequest }): ReactElement {
  const { t } = useTranslation(['requests', 'common']);
  const { booking, status } = request;
  if (booking && !booking.isCancelled) {
    return (
      <EmptyState
        illustration="calendar"
        title={t('compare.bookedTitle')}
        message={t('compare.bookedMessage', { name: booking.professional.displayName })}
        action={{
          label: t('accept.viewBooking'),
          onPress: () => router.replace(`/appointments/${booking.appointmentId}`),
        }}
      />
    );
  }
  const reason = status === 'open' ? 'empty' : status === 'expired' ? 'expired' : 'cancelled';
  return (
    <EmptyState
      illustration="tag"
      title={t(`compare.${reason}Title`)}
      message={t(status === 'open' ? 'compare.emptyMessage' : 'compare.closedMessage')}
      action={{ label: t('common:goBack'), onPress: goBack }}
    />
  );
}
