import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Country, ReceivedOffer } from '@/api';
import {
  Avatar,
  Badge,
  Card,
  CardButton,
  Icon,
  PLACE_ICONS,
  Rating,
  RowBody,
  Text,
  useHasLargeText,
} from '@/components';
import { useFormatters } from '@/i18n';
import { capitalize } from '@/utils/text';
import { TIME_ZONES } from '@/utils/time';

import { OfferActions, type OfferActionsProps } from './OfferActions';
import { MismatchBadges } from './OfferBadges';
import { openProfile } from './openProfile';
import { getPriceVariant } from './priceVariant';
import { ProfessionalFacts } from './ProfessionalFacts';

function OfferHeading({ offer }: { offer: ReceivedOffer }): ReactElement {
  const { t } = useTranslation();
  const { formatPrice, formatDuration } = useFormatters();
  const hasLargeText = useHasLargeText();
  const { displayName, avatar, isVerified, salonName, ratingAvg, ratingCount } = offer.professional;
  const price = formatPrice(offer.priceCents);
  return (
    <View className="flex-row flex-wrap items-center gap-2.5">
      {!hasLargeText && <Avatar name={displayName} image={avatar} />}
      <RowBody className="items-start gap-0.5">
        <View className="max-w-full flex-row items-center gap-1">
          <Text variant="subheading" numberOfLines={2} className="min-w-0 shrink">
            {displayName}
          </Text>
          {isVerified && (
            <View accessible role="img" aria-label={t('verified')}>
              <Icon name="check-decagram" size={16} isInline color="info" />
            </View>
          )}
        </View>
        {salonName && (
          <Text variant="caption" color="textSecondary" numberOfLines={1} className="max-w-full">
            {salonName}
          </Text>
        )}
        <Rating average={ratingAvg} count={ratingCount} />
      </RowBody>
      <View
        className={hasLargeText ? 'shrink flex-row flex-wrap items-baseline gap-x-2' : 'items-end'}
      >
        <Text variant={getPriceVariant([price])}>{price}</Text>
        <Text variant="caption" color="textSecondary">
          {formatDuration(offer.durationMin)}
        </Text>
      </View>
    </View>
  );
}

type OfferCardProps = OfferActionsProps & { country: Country; isLowestPrice: boolean };

export const OfferCard = memo(function OfferCard({
  country,
  isLowestPrice,
  ...actionProps
}: OfferCardProps) {
  const { offer, isBookingCancelled } = actionProps;
  const { t } = useTranslation(['requests', 'common', 'appointments']);
  const { formatDistance, formatInstant, formatTime } = useFormatters();
  // An accepted offer follows its appointment, which can move to another day than the request's.
  const startLabel =
    offer.status === 'accepted'
      ? capitalize(formatInstant(offer.proposedStart, country))
      : formatTime(offer.proposedStart, TIME_ZONES[country]);
  const placeLabel =
    offer.premisesDistanceKm === null
      ? t(`common:places.forClient.${offer.placeType}`)
      : t('offer.salonDistance', { distance: formatDistance(offer.premisesDistanceKm) });
  const isBooked = offer.status === 'accepted' && !isBookingCancelled;

  return (
    <Card accent={isBooked ? 'success' : undefined} testID="offer-card">
      <CardButton onPress={() => openProfile(offer)}>
        <OfferHeading offer={offer} />
        <View className="flex-row flex-wrap gap-1.5">
          <Badge icon="clock-outline" label={startLabel} />
          <Badge icon={PLACE_ICONS[offer.placeType]} label={placeLabel} />
          {isLowestPrice && <Badge tone="success" label={t('offer.lowestPrice')} />}
          <MismatchBadges offer={offer} />
        </View>
        {offer.message ? <Text>{t('appointments:quote', { text: offer.message })}</Text> : null}
        <ProfessionalFacts professional={offer.professional} />
      </CardButton>
      <OfferActions {...actionProps} />
    </Card>
  );
});
