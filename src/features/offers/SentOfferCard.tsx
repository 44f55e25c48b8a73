import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { SentOffer } from '@/api';
import { Card, Icon, Text, TONE_STYLES } from '@/components';
import { useFormatters } from '@/i18n';

import { OFFER_STATUS_STYLES } from './offerStatus';
import { RequestRow } from './RequestRow';
import { useOfferLabels } from './useOfferLabels';

export const SentOfferCard = memo(function SentOfferCard({
  offer,
}: {
  offer: SentOffer;
}): ReactElement {
  const { formatPrice } = useFormatters();
  const { request, appointmentId } = offer;
  const { scheduleLabel, status, statusMessage } = useOfferLabels(offer, request);
  const { accent, tone, icon } = OFFER_STATUS_STYLES[status];
  const { background, color } = TONE_STYLES[tone];
  const path = appointmentId ? `/appointments/${appointmentId}` : `/nearby/${request.id}`;
  return (
    <Card accent={accent} onPress={() => router.push(path)}>
      <RequestRow
        request={request}
        caption={scheduleLabel}
        trailing={
          <Text variant="title" color={offer.closeReason ? 'textSecondary' : 'text'}>
            {formatPrice(offer.priceCents)}
          </Text>
        }
      />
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
