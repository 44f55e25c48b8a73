import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SentOffer } from '@/api';
import { Card, Icon, ServiceThumbnail, Text, TONE_STYLES, useHasLargeText } from '@/components';
import { useFormatters } from '@/i18n';

import { OFFER_STATUS_STYLES } from './offerStatus';
import { useOfferLabels } from './useOfferLabels';

export const SentOfferCard = memo(function SentOfferCard({
  offer,
}: {
  offer: SentOffer;
}): ReactElement {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const hasLargeText = useHasLargeText();
  const { request, appointmentId } = offer;
  const { scheduleLabel, status, statusMessage } = useOfferLabels(offer, request);
  const { tone, icon } = OFFER_STATUS_STYLES[status];
  const { color } = TONE_STYLES[tone];
  const isVoid = offer.closeReason !== null || status === 'appointmentCancelled';
  const path = appointmentId ? `/appointments/${appointmentId}` : `/nearby/${request.id}`;
  return (
    <Card onPress={() => router.push(path)} className="flex-row gap-3 p-3">
      {!hasLargeText && (
        <ServiceThumbnail serviceType={request.serviceType} photo={request.photos[0]} />
      )}
      <View className="flex-1">
        <View className="flex-row items-start gap-2">
          <Text variant="subheading" className="flex-1">
            {t(`services.${request.serviceType}`)} · {request.locality}
          </Text>
          <Text variant="heading" color={isVoid ? 'textSecondary' : 'text'}>
            {formatPrice(offer.priceCents)}
          </Text>
        </View>
        <Text variant="caption" color="textSecondary">
          {scheduleLabel}
        </Text>
        <View className="mt-1 flex-row items-center gap-1.5">
          <Icon isInline name={icon} size={16} color={color} />
          <Text variant="captionBold" color={color} className="flex-1">
            {statusMessage}
          </Text>
        </View>
      </View>
    </Card>
  );
});
