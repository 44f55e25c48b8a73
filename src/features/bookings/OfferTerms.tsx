import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ClientRequest, ReceivedOffer } from '@/api';
import { Divider, PLACE_ICONS, Text, useTimeZoneLabel } from '@/components';
import { FactRow } from '@/features/requestDetails/FactRow';
import { useFormatters } from '@/i18n';
import { capitalize } from '@/utils/text';
import { MS_PER_MINUTE, TIME_ZONES } from '@/utils/time';

import { hasMismatch, MismatchBadges } from './OfferBadges';

type OfferTermsProps = { offer: ReceivedOffer; request: ClientRequest };

export function getOfferEnd({ proposedStart, durationMin }: ReceivedOffer): Date {
  return new Date(Date.parse(proposedStart) + durationMin * MS_PER_MINUTE);
}

/** What accepting `offer` books, and what it shares with the professional. */
export function OfferTerms({ offer, request }: OfferTermsProps): ReactElement {
  const { t } = useTranslation(['requests', 'common', 'appointments']);
  const { formatDistance, formatInstant, formatPrice, formatTime } = useFormatters();
  const { country } = request;
  const { placeType, premisesDistanceKm, professional } = offer;
  const timeZoneLabel = useTimeZoneLabel(country, request.date);
  const address = placeType === 'client' ? request.addressText : offer.premisesLocality;
  const scheduleDetails = [
    professional.displayName,
    t('appointments:until', { time: formatTime(getOfferEnd(offer), TIME_ZONES[country]) }),
    timeZoneLabel,
  ];
  const placeDetails = [
    t(`common:places.forClient.${placeType}`),
    premisesDistanceKm !== null &&
      t('accept.salonDistance', { distance: formatDistance(premisesDistanceKm) }),
  ];
  return (
    <View className="gap-2.5">
      <View>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="heading" className="shrink">
            {capitalize(formatInstant(offer.proposedStart, country))}
          </Text>
          <Text variant="title">{formatPrice(offer.priceCents)}</Text>
        </View>
        <Text color="textSecondary">{scheduleDetails.filter(Boolean).join(' · ')}</Text>
      </View>
      <FactRow
        icon={PLACE_ICONS[placeType]}
        value={address ?? request.locality}
        detail={placeDetails.filter(Boolean).join(' · ')}
      />
      {hasMismatch(offer) && (
        <View className="flex-row flex-wrap gap-1.5">
          <MismatchBadges offer={offer} />
        </View>
      )}
      {offer.message ? <Text>{t('appointments:quote', { text: offer.message })}</Text> : null}
      <Divider />
      <Text variant="caption" color="textSecondary">
        {t(`accept.sharing.${placeType}`)} {t('accept.payment')}
      </Text>
    </View>
  );
}
