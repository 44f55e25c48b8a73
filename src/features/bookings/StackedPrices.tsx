import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ReceivedOffer } from '@/api';
import { Avatar, Badge, CardButton, HeroCard, Text } from '@/components';
import { useFormatters } from '@/i18n';

import { AcceptButton } from './AcceptButton';
import { findBestOffers } from './offerRanking';
import { openProfile } from './openProfile';

type StackedPricesProps = { offers: ReceivedOffer[]; onAccept: (offer: ReceivedOffer) => void };

/** Replaces the header and the footer of a comparison whose columns would not fit. */
export function StackedPrices({ offers, onAccept }: StackedPricesProps): ReactElement {
  const { t } = useTranslation('requests');
  const { formatPrice } = useFormatters();
  const cheapestOffers = findBestOffers(offers, 'price');
  return (
    <HeroCard>
      {offers.map((offer, index) => (
        <Fragment key={offer.id}>
          {index > 0 && <View className="h-px bg-on-secondary/15" />}
          <CardButton onPress={() => openProfile(offer)} className="flex-row items-center gap-3">
            <View className="flex-1">
              <Text variant="caption" color="onSecondaryMuted" numberOfLines={2}>
                {offer.professional.displayName}
              </Text>
              <View className="flex-row flex-wrap items-center gap-x-2">
                <Text variant="title" color="onSecondary">
                  {formatPrice(offer.priceCents)}
                </Text>
                {cheapestOffers.includes(offer) && (
                  <Badge tone="success" label={t('compare.best.price')} />
                )}
              </View>
            </View>
            <Avatar
              name={offer.professional.displayName}
              image={offer.professional.avatar}
              size={40}
            />
          </CardButton>
          <AcceptButton offer={offer} variant="onHero" onAccept={onAccept} />
        </Fragment>
      ))}
    </HeroCard>
  );
}
