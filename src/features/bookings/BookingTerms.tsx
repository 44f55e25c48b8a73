import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Country, PlaceType, ServiceType } from '@/api';
import { InfoTile, PLACE_ICONS, RowBody, Text, useTimeZoneLabel } from '@/components';
import { useFormatters } from '@/i18n';
import { TIME_ZONES, toWallClock } from '@/utils/time';

type BookingTermsProps = {
  serviceType: ServiceType;
  priceCents: number;
  country: Country;
  start: string;
  end: Date | string;
  placeType: PlaceType;
  address: string;
  addressDetails?: string | null;
};

/** The time, place and price of an offer that is being accepted, or of its appointment. */
export function BookingTerms(terms: BookingTermsProps): ReactElement {
  const { t } = useTranslation(['common', 'requests']);
  const { formatLongDate, formatPrice, formatTime } = useFormatters();
  const timeZone = TIME_ZONES[terms.country];
  const start = toWallClock(terms.start, timeZone);
  const timeZoneLabel = useTimeZoneLabel(terms.country, start.date);
  return (
    <View className="gap-2">
      <InfoTile
        icon="calendar"
        label={formatLongDate(start.date)}
        value={`${start.time}–${formatTime(terms.end, timeZone)}`}
        detail={timeZoneLabel}
      />
      <InfoTile
        icon={PLACE_ICONS[terms.placeType]}
        label={t(`places.forClient.${terms.placeType}`)}
        value={terms.address}
        detail={terms.addressDetails}
      />
      <View className="flex-row flex-wrap items-center gap-3 rounded-tile bg-primary-container px-3 py-2">
        <RowBody>
          <Text variant="label">{t(`services.${terms.serviceType}`)}</Text>
          <Text variant="caption" color="textSecondary">
            {t('requests:accept.payment')}
          </Text>
        </RowBody>
        <Text variant="title">{formatPrice(terms.priceCents)}</Text>
      </View>
    </View>
  );
}
