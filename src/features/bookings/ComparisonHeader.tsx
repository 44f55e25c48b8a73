import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReceivedOffer } from '@/api';
import { Avatar, Badge, CardButton, HeroCard, Text } from '@/components';
import { useFormatters } from '@/i18n';

import { findBestOffers } from './offerRanking';
import { openProfile } from './openProfile';
import { getPriceVariant } from './priceVariant';

/** The professional and the price of each column. */
export function ComparisonHeader({ offers }: { offers: ReceivedOffer[] }): ReactElement {
  const { t } = useTranslation('requests');
  const { formatPrice } = useFormatters();
  const cheapestOffers = findBestOffers(offers, 'price');
  const priceVariant = getPriceVariant(offers.map(({ priceCents }) => formatPrice(priceCents)));
  return (
    <HeroCard className="flex-row gap-1.5 px-[7px] py-3">
      {offers.map((offer) => (
        <CardButton
          key={offer.id}
          onPress={() => openProfile(offer)}
          className="flex-1 items-center gap-0.5"
        >
          <Avatar
            name={offer.professional.displayName}
            image={offer.professional.avatar}
            size={40}
          />
          <Text variant="caption" color="onSecondaryMuted" numberOfLines={1} className="max-w-full">
            {offer.professional.displayName}
          </Text>
          <Text variant={priceVariant} color="onSecondary">
            {formatPrice(offer.priceCents)}
          </Text>
          {cheapestOffers.includes(offer) && (
            <Badge tone="success" label={t('compare.best.price')} />
          )}
        </CardButton>
      ))}
    </HeroCard>
  );
}
