import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SentOffer } from '@/api';
import { Card, Icon, ServiceThumbnail, Text, TONE_STYLES } from '@/components';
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
  const { request, appointmentId } = offer;
  const { scheduleLabel, statusMessage } = useOfferLabels(offer, request);
  const { accent, tone, icon } = OFFER_STATUS_STYLES[offer.status];
  const { background, color } = TONE_STYLES[tone];
  const path = appointmentId ? `/appointments/${appointmentId}` : `/nearby/${request.id}`;
  return (
    <Card accent={accent} onPress={() => router.push(path)}>
      <View className="flex-row items-center gap-2.5">
        <ServiceThumbnail serviceType={request.serviceType} photo={request.photos[0]} />
        <View className="flex-1">
          <Text variant="subheading">
            {t(`services.${request.serviceType}`)} · {request.locality}
          </Text>
          <Text variant="caption" color="textSecondary">
            {scheduleLabel}
          </Text>
        </View>
        <Text variant="title" color={offer.closeReason ? 'textSecondary' : 'text'}>
          {formatPrice(offer.priceCents)}
        </Text>
      </View>
      <View className={`flex-row items-center gap-1.5 rounded-tile px-2.5 py-1.5 ${background}`}>
        <Icon name={icon} size={16} color={color} />
        <Text variant="captionBold" color={color} className="flex-1">
          {statusMessage}
        </Text>
        <Icon name="chevron-right" size={16} color={color} />
      </View>
    </Card>
  );
});
