import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { useAdapters } from '@/adapters';
import type { AppointmentDetail } from '@/api';
import { Button, Card, Icon, PLACE_ICONS, RowBody, Text } from '@/components';

import { formatAddress } from './appointmentText';
import { getMapsUrl, useOpenUrl } from './externalLinks';
import { usePlaceLabel } from './usePlaceLabel';

type LocationCardProps = { appointment: AppointmentDetail; showsMap?: boolean };

export function LocationCard({ appointment, showsMap = true }: LocationCardProps): ReactElement {
  const { t } = useTranslation('appointments');
  const { Map } = useAdapters();
  const openUrl = useOpenUrl();
  const { lat, lng, placeType, addressDetails, professional } = appointment;
  const placeLabel = usePlaceLabel(placeType);
  const placeName = (placeType === 'premises' && professional.salonName) || placeLabel;
  const address = formatAddress(appointment);
  const mapsUrl = showsMap && getMapsUrl(appointment, Platform.OS);
  return (
    <Card className="overflow-hidden">
      {mapsUrl && lat !== null && lng !== null && (
        <View className="h-28">
          <Map
            showsPin
            isApproximate={appointment.isPinExact === false}
            position={{ lat, lng }}
            accessibilityLabel={t('map', { address })}
          />
        </View>
      )}
      <View className="flex-row flex-wrap items-center gap-3 px-4 py-3">
        {!mapsUrl && <Icon name={PLACE_ICONS[placeType]} size={24} color="textSecondary" />}
        <RowBody>
          <Text variant="subheading">{address}</Text>
          <Text color="textSecondary">{placeName}</Text>
          {addressDetails && <Text>{addressDetails}</Text>}
        </RowBody>
        {mapsUrl && (
          <Button
            variant="tonal"
            size="small"
            icon="directions"
            label={t('route')}
            onPress={() => openUrl(mapsUrl)}
          />
        )}
      </View>
    </Card>
  );
}
