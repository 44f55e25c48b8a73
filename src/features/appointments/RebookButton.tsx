import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOnlineGuard, type AppointmentDetail } from '@/api';
import { Button, Text } from '@/components';
import { BookAgainButton } from '@/features/favourites/BookAgainButton';
import { RepostButton } from '@/features/requestDetails/RepostButton';
import { useClientRequest } from '@/features/requestDetails/useClientRequest';

/** The client's next step after a visit or a cancellation, for a hero card. */
export function RebookButton({ appointment }: { appointment: AppointmentDetail }): ReactElement {
  const { t } = useTranslation(['common', 'errors', 'rebooking']);
  const guardOnline = useOnlineGuard();
  const { requestId, status, cancelledBy, professional } = appointment;
  const request = useClientRequest(cancelledBy === 'professional' ? requestId : undefined);
  if (request.currentData?.actions.includes('repost')) {
    return (
      <>
        <Text color="onSecondaryMuted">{t('rebooking:repost.message')}</Text>
        <RepostButton requestId={requestId} />
      </>
    );
  }
  if (status !== 'cancelled' && professional.isActive) {
    return <BookAgainButton professional={professional} />;
  }
  return (
    <Button
      icon="refresh"
      label={t('postAgain')}
      onPress={() =>
        guardOnline(t('errors:codes.offline'), () =>
          router.push(`/new-request?duplicateOf=${requestId}`),
        )
      }
    />
  );
}
