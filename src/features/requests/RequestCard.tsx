import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ClientRequest } from '@/api';
import {
  Button,
  Card,
  CardButton,
  Divider,
  ServiceThumbnail,
  Text,
  useHasLargeText,
} from '@/components';
import { RepostButton } from '@/features/requestDetails/RepostButton';
import { useServiceLabel } from '@/features/requestDetails/useServiceLabel';
import { useNow } from '@/utils/useNow';

import { BookingRow, InvitationRow, OffersRow } from './RequestCardRows';
import { getDisplayStatus } from './requestStatus';
import { RequestStatusBadge } from './RequestStatusBadge';
import { useOpenDuplicateForm } from './formNavigation';
import { useRequestSchedule } from './useRequestSchedule';

function renderProgressRow(request: ClientRequest): ReactElement | null {
  const { status, offerCount, invitation, booking } = request;
  if (status === 'open' && offerCount > 0) return <OffersRow request={request} />;
  if (invitation) return <InvitationRow invitation={invitation} />;
  return booking?.isCancelled === false ? <BookingRow booking={booking} /> : null;
}

export const RequestCard = memo(function RequestCard({ request }: { request: ClientRequest }) {
  const { t } = useTranslation();
  const openDuplicateForm = useOpenDuplicateForm(request);
  const serviceLabel = useServiceLabel(request);
  const scheduleLabel = useRequestSchedule(request);
  const status = getDisplayStatus(request, useNow());
  const hasLargeText = useHasLargeText();
  const progressRow = renderProgressRow(request);
  const { actions, offerCount } = request;
  const offerLabel = offerCount > 0 ? t('offerCount', { count: offerCount }) : t('noOffersYet');
  // An open request's progress row has the count, and a closed one without offers needs none.
  const showsOfferLabel = status === 'open' ? !progressRow : offerCount > 0;
  return (
    <Card testID="request-card">
      <CardButton onPress={() => router.push(`/requests/${request.id}`)}>
        <View className="flex-row items-center gap-3">
          {!hasLargeText && (
            <ServiceThumbnail
              serviceType={request.serviceType}
              photo={request.photos[0]}
              size={56}
            />
          )}
          <View className="flex-1">
            <View className="flex-row flex-wrap items-center justify-between gap-x-2">
              <Text variant="heading" className="shrink">
                {serviceLabel}
              </Text>
              <RequestStatusBadge request={request} />
            </View>
            <Text color="textSecondary">{scheduleLabel}</Text>
            <Text variant="caption" color="textSecondary">
              {request.locality}
              {showsOfferLabel && ' · '}
              {showsOfferLabel && (
                <Text variant="captionBold" color="textSecondary">
                  {offerLabel}
                </Text>
              )}
            </Text>
          </View>
        </View>
        {progressRow && <Divider />}
        {progressRow}
      </CardButton>
      {actions.includes('repost') && (
        <RepostButton requestId={request.id} variant="tonal" size="small" />
      )}
      {status !== 'booked' && actions.includes('duplicate') && !actions.includes('repost') && (
        <Button
          variant="text"
          size="small"
          icon="refresh"
          label={t('postAgain')}
          onPress={openDuplicateForm}
          className="-my-2 -ml-2 self-start"
        />
      )}
    </Card>
  );
});
