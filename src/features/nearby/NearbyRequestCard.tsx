import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ProfessionalRequest } from '@/api';
import { Badge, Button, Card, CardButton, ServiceThumbnail, Text } from '@/components';
import { hasStartPassed } from '@/features/offers/offerStatus';
import { useOpenOfferForm } from '@/features/offers/useOpenOfferForm';
import {
  NearbyRequestSummary,
  SUMMARY_THUMBNAIL_SIZE,
} from '@/features/requestDetails/NearbyRequestSummary';
import { useFormatters } from '@/i18n';
import { useNow } from '@/utils/useNow';

import { InvitationBadges } from './InvitationBadges';

/** The schedule fit, the state of the own offer and the number of offers. */
function OfferFacts({ request }: { request: ProfessionalRequest }): ReactElement {
  const { t } = useTranslation(['nearby', 'common']);
  const { formatPrice } = useFormatters();
  const now = useNow();
  const { ownOffer, offerCount } = request;
  return (
    <View className="grow basis-32 flex-row flex-wrap items-center gap-x-2 gap-y-1">
      {request.hasScheduleFit && (
        <Badge tone="success" icon="calendar-check-outline" label={t('scheduleFit')} />
      )}
      {ownOffer?.status === 'pending' &&
        (hasStartPassed(ownOffer, now) ? (
          <Badge tone="error" icon="clock-alert-outline" label={t('startPassed')} />
        ) : (
          <Badge
            tone="info"
            icon="tag-outline"
            label={t('ownOffer', { price: formatPrice(ownOffer.priceCents) })}
          />
        ))}
      {!request.isDirect && (
        <Text variant="caption" color="textSecondary">
          {offerCount > 0 ? t('common:offerCount', { count: offerCount }) : t('noOffers')}
        </Text>
      )}
    </View>
  );
}

type NearbyRequestCardProps = {
  request: ProfessionalRequest;
  /** Gives the card the list's one primary button. */
  isFeatured?: boolean;
};

export const NearbyRequestCard = memo(function NearbyRequestCard({
  request,
  isFeatured = false,
}: NearbyRequestCardProps): ReactElement {
  const { t } = useTranslation('offers');
  const { id, serviceType, ownOffer } = request;
  const openOfferForm = useOpenOfferForm(id);
  const now = useNow();
  const needsNewTime = ownOffer !== null && hasStartPassed(ownOffer, now);
  const hasFacts = !request.isDirect || request.hasScheduleFit || ownOffer?.status === 'pending';
  return (
    <Card accent={request.isDirect ? 'primary' : undefined} testID={`request-${id}`}>
      <CardButton onPress={() => router.push(`/nearby/${id}`)}>
        <InvitationBadges request={request} />
        <NearbyRequestSummary
          {...request}
          thumbnail={
            <ServiceThumbnail
              serviceType={serviceType}
              photo={request.photos[0]}
              size={SUMMARY_THUMBNAIL_SIZE}
            />
          }
        />
      </CardButton>
      <View className="flex-row flex-wrap items-center justify-end gap-2">
        {hasFacts && <OfferFacts request={request} />}
        {(needsNewTime || request.actions.includes('offer')) && (
          <Button
            variant={isFeatured ? 'primary' : 'secondary'}
            size="small"
            label={t(needsNewTime ? 'pickNewTime' : 'make')}
            onPress={openOfferForm}
            className={hasFacts ? '' : 'grow'}
          />
        )}
      </View>
    </Card>
  );
});
