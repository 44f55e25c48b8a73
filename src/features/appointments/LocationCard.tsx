import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { useAdapters } from '@/adapters';
import type { AppointmentDetail } from '@/api';
import { Button, Card, RowBody, Text } from '@/components';

import { formatAddress } from './appointmentText';
import { getMapsUrl, useOpenUrl } from './externalLinks';
import { usePartyRole } from './usePartyRole';

/** The address, with a map and a route while the appointment is still to take place. */
export function LocationCard({ appointment }: { appointment: AppointmentDetail }): ReactElement {
  const { t } = useTranslation(['appointments', 'common']);
  const { Map } = useAdapters();
  const openUrl = useOpenUrl();
  const audience = usePartyRole() === 'client' ? 'forClient' : 'forProfessional';
  const { lat, lng, placeType, addressDetails, status } = appointment;
  const address = formatAddress(appointment);
  const mapsUrl = status === 'scheduled' && getMapsUrl(appointment, Platform.OS);
  const details = [t(`common:places.${audience}.${placeType}`), addressDetails];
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
        <RowBody>
          <Text variant="subheading">{address}</Text>
          <Text color="textSecondary">{details.filter(Boolean).join(' · ')}</Text>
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
