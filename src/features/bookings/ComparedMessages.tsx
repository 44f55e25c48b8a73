import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ReceivedOffer } from '@/api';
import { Avatar, Card, Text } from '@/components';
import { useFormatters } from '@/i18n';

/** The offers' messages, at full width because they can qualify the price and run to several lines. */
export function ComparedMessages({ offers }: { offers: ReceivedOffer[] }): ReactElement | null {
  const { t } = useTranslation('appointments');
  const { formatPrice } = useFormatters();
  const offersWithMessage = offers.filter((offer) => offer.message);
  if (offersWithMessage.length === 0) return null;
  return (
    <Card className="gap-3 p-3">
      {offersWithMessage.map(({ id, professional, priceCents, message }) => (
        <View key={id} className="flex-row gap-2.5">
          <Avatar name={professional.displayName} image={professional.avatar} size={32} />
          <View className="flex-1">
            <Text variant="captionBold" color="textSecondary">
              {professional.displayName} · {formatPrice(priceCents)}
            </Text>
            <Text>{t('quote', { text: message })}</Text>
          </View>
        </View>
      ))}
    </Card>
  );
}
