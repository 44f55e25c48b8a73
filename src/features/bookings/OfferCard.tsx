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
  IconButton,
  OverflowMenu,
  PLACE_ICONS,
  Rating,
  RowBody,
  Text,
  useHasLargeText,
} from '@/components';
import { useOpenReportSheet } from '@/features/moderation/useOpenReportSheet';
import { useFormatters } from '@/i18n';
import { openConversation } from '@/utils/navigation';
import { TIME_ZONES } from '@/utils/time';

import { AcceptButton } from './AcceptButton';
import { MismatchBadges, OfferStatusBadge } from './OfferBadges';
import { openProfile } from './openProfile';
import { PortfolioStrip } from './PortfolioStrip';
import { ProfessionalFacts } from './ProfessionalFacts';

function OfferHeading({ offer }: { offer: ReceivedOffer }): ReactElement {
  const { t } = useTranslation();
  const { formatPrice, formatDuration } = useFormatters();
  const hasLargeText = useHasLargeText();
  const { displayName, avatar, isVerified, salonName, ratingAvg, ratingCount } = offer.professional;
  return (
    <View className="flex-row flex-wrap items-center gap-2.5">
      <Avatar name={displayName} image={avatar} />
      <RowBody className="items-start gap-0.5">
        <View className="max-w-full flex-row items-center gap-1">
          <Text variant="subheading" numberOfLines={2} className="min-w-0 shrink">
            {displayName}
          </Text>
          {isVerified && (
            <View accessible role="img" aria-label={t('verified')}>
              <Icon name="check-decagram" size={16} color="info" />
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
      <View className={hasLargeText ? '' : 'items-end'}>
        <Text variant="title">{formatPrice(offer.priceCents)}</Text>
        <Text variant="caption" color="textSecondary">
          {formatDuration(offer.durationMin)}
        </Text>
      </View>
    </View>
  );
}

type OfferCardProps = {
  offer: ReceivedOffer;
  country: Country;
  isLowestPrice: boolean;
  /** Gives the Accept button the primary variant, which only one card of a list has. */
  isPrimary: boolean;
  onAccept: (offer: ReceivedOffer) => void;
};

export const OfferCard = memo(function OfferCard({
  offer,
  country,
  isLowestPrice,
  isPrimary,
  onAccept,
}: OfferCardProps) {
  const { t } = useTranslation(['requests', 'common', 'messages']);
  const { formatDistance, formatInstant, formatTime } = useFormatters();
  const openReportSheet = useOpenReportSheet();
  // An accepted offer follows its appointment, which can move to another day than the request's.
  const startLabel =
    offer.status === 'accepted'
      ? formatInstant(offer.proposedStart, country)
      : formatTime(offer.proposedStart, TIME_ZONES[country]);
  const placeLabel =
    offer.premisesDistanceKm === null
      ? t(`common:places.forClient.${offer.placeType}`)
      : t('offer.salonDistance', { distance: formatDistance(offer.premisesDistanceKm) });

  return (
    <Card accent={offer.status === 'accepted' ? 'success' : undefined} testID="offer-card">
      <CardButton onPress={() => openProfile(offer)}>
        <OfferHeading offer={offer} />
        <ProfessionalFacts professional={offer.professional} />
        <View className="flex-row flex-wrap gap-1.5">
          <Badge icon="clock-outline" label={startLabel} />
          <Badge icon={PLACE_ICONS[offer.placeType]} label={placeLabel} />
          {isLowestPrice && <Badge tone="success" label={t('offer.lowestPrice')} />}
          <MismatchBadges offer={offer} />
        </View>
        {offer.message ? <Text color="textSecondary">{offer.message}</Text> : null}
      </CardButton>
      <View className="flex-row flex-wrap items-center gap-y-2">
        <PortfolioStrip photos={offer.portfolioPreview} size={48} />
        <View className="grow flex-row items-center justify-end">
          <OverflowMenu
            variant="plain"
            items={[
              {
                icon: 'account-outline',
                label: t('offer.viewProfile'),
                onPress: () => openProfile(offer),
              },
              {
                icon: 'flag-outline',
                label: t('offer.report'),
                onPress: () => openReportSheet('offer', offer.id),
              },
            ]}
          />
          {offer.status === 'pending' && (
            <IconButton
              variant="plain"
              icon="message-text-outline"
              accessibilityLabel={`${t('messages:actions.message')}: ${offer.professional.displayName}`}
              onPress={() =>
                openConversation({
                  requestId: offer.requestId,
                  professionalId: offer.professionalId,
                })
              }
            />
          )}
          {offer.actions.includes('accept') ? (
            <AcceptButton
              offer={offer}
              variant={isPrimary ? 'primary' : 'tonal'}
              onAccept={onAccept}
              className="ml-1 min-w-24 grow"
            />
          ) : (
            <OfferStatusBadge offer={offer} />
          )}
        </View>
      </View>
    </Card>
  );
});
