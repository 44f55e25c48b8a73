import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Country, ReceivedOffer } from '@/api';
import { Text } from '@/components';
import { useFormatters } from '@/i18n';
import { TIME_ZONES } from '@/utils/time';

type OfferChangesProps = { oldOffer: ReceivedOffer; newOffer: ReceivedOffer; country: Country };

/** The old and the new value of each term that differs between two versions of an offer. */
export function OfferChanges({ oldOffer, newOffer, country }: OfferChangesProps): ReactElement {
  const { t } = useTranslation(['requests', 'common']);
  const { formatDistance, formatDuration, formatPrice, formatTime } = useFormatters();

  function formatPlace(offer: ReceivedOffer): string {
    const distanceKm = offer.premisesDistanceKm;
    return [
      t(`common:places.forClient.${offer.placeType}`),
      offer.premisesLocality,
      distanceKm !== null && formatDistance(distanceKm),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  const terms: [label: string, formatValue: (offer: ReceivedOffer) => string][] = [
    [t('metrics.price'), (offer) => formatPrice(offer.priceCents)],
    [t('metrics.time'), (offer) => formatTime(offer.proposedStart, TIME_ZONES[country])],
    [t('metrics.duration'), (offer) => formatDuration(offer.durationMin)],
    [t('metrics.place'), formatPlace],
    [t('accept.message'), (offer) => offer.message || t('accept.noMessage')],
  ];
  const changes = terms
    .map(([label, format]) => ({ label, oldValue: format(oldOffer), newValue: format(newOffer) }))
    .filter(({ oldValue, newValue }) => oldValue !== newValue);

  return (
    <View>
      {changes.map((change) => (
        <View
          key={change.label}
          accessible
          role="group"
          aria-label={t('accept.change', change)}
          className="gap-0.5 border-t border-outline py-2.5"
        >
          <Text variant="caption" color="textSecondary">
            {change.label}
          </Text>
          <View className="flex-row flex-wrap items-baseline gap-x-2.5">
            <Text variant="bodyLarge" color="textSecondary" className="shrink line-through">
              {change.oldValue}
            </Text>
            <Text variant="subheading" className="shrink">
              {change.newValue}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}
