import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Country, PlaceType, ServiceType } from '@/api';
import { Divider, Icon, PLACE_ICONS, RowBody, Text, useTimeZoneLabel } from '@/components';
import { useFormatters } from '@/i18n';
import { capitalize } from '@/utils/text';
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
  message: string | null;
};

/** The time, place, price and message of an offer that is being accepted, or of its appointment. */
export function BookingTerms(terms: BookingTermsProps): ReactElement {
  const { t } = useTranslation(['common', 'requests', 'appointments']);
  const { formatInstant, formatPrice, formatTime } = useFormatters();
  const timeZone = TIME_ZONES[terms.country];
  const timeZoneLabel = useTimeZoneLabel(terms.country, toWallClock(terms.start, timeZone).date);
  const scheduleDetails = [
    t(`services.${terms.serviceType}`),
    t('appointments:until', { time: formatTime(terms.end, timeZone) }),
    timeZoneLabel,
  ];
  const placeDetails = [t(`places.forClient.${terms.placeType}`), terms.addressDetails];
  return (
    <View className="gap-3">
      <View>
        <Text variant="title">{capitalize(formatInstant(terms.start, terms.country))}</Text>
        <Text color="textSecondary">{scheduleDetails.filter(Boolean).join(' · ')}</Text>
      </View>
      <View className="flex-row items-center gap-3">
        <Icon name={PLACE_ICONS[terms.placeType]} />
        <View className="flex-1">
          <Text variant="label">{terms.address}</Text>
          <Text color="textSecondary">{placeDetails.filter(Boolean).join(' · ')}</Text>
        </View>
      </View>
      <Divider />
      <View className="flex-row flex-wrap items-center gap-x-3">
        <RowBody>
          <Text color="textSecondary">{t('requests:accept.payment')}</Text>
        </RowBody>
        <Text variant="title">{formatPrice(terms.priceCents)}</Text>
      </View>
      {terms.message && (
        <Text variant="bodyLarge">{t('appointments:quote', { text: terms.message })}</Text>
      )}
    </View>
  );
}
