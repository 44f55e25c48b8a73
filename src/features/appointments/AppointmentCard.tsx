import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import type { AppointmentDetail } from '@/api';
import {
  Card,
  IconButton,
  InfoTile,
  PhotoStrip,
  RowBody,
  ScheduleTiles,
  Text,
  useHasLargeText,
} from '@/components';
import { HairBadges } from '@/features/requestDetails/HairBadges';
import { useFormatters } from '@/i18n';
import { useNow } from '@/utils/useNow';

import { formatAddress, getSchedule } from './appointmentText';
import { getMapsUrl, useOpenUrl } from './externalLinks';
import { PartyTile } from './PartyTile';
import { PHASE_STYLES } from './phases';
import { StatusBanner } from './StatusBanner';
import { usePartyRole } from './usePartyRole';
import { usePhase } from './usePhase';

type AppointmentProps = { appointment: AppointmentDetail };

function LocationTile({ appointment }: AppointmentProps): ReactElement {
  const { t } = useTranslation(['appointments', 'common']);
  const openUrl = useOpenUrl();
  const audience = usePartyRole() === 'client' ? 'forClient' : 'forProfessional';
  const mapsUrl = getMapsUrl(appointment, Platform.OS);
  return (
    <InfoTile
      icon="map-marker"
      label={t(`common:places.${audience}.${appointment.placeType}`)}
      value={formatAddress(appointment)}
      detail={appointment.addressDetails}
      trailing={
        mapsUrl && (
          <IconButton
            variant="plain"
            icon="map-outline"
            accessibilityLabel={t('openInMaps')}
            onPress={() => openUrl(mapsUrl)}
          />
        )
      }
    />
  );
}

function PriceTile({ appointment }: AppointmentProps): ReactElement {
  const { t } = useTranslation(['appointments', 'common']);
  const { formatPrice } = useFormatters();
  const role = usePartyRole();
  const isCancelled = appointment.status === 'cancelled';
  return (
    <View
      className={`flex-row flex-wrap items-center gap-x-3 rounded-tile px-2.5 py-2 ${isCancelled ? 'bg-surface-variant' : 'bg-primary-container'}`}
    >
      <RowBody>
        <Text>
          <Text variant="label">{t(`common:services.${appointment.serviceType}`)}</Text>
          {!isCancelled && ` · ${t(`payment.${role}`)}`}
        </Text>
      </RowBody>
      <Text
        variant="title"
        color={isCancelled ? 'textSecondary' : 'text'}
        className={isCancelled ? 'line-through' : ''}
      >
        {formatPrice(appointment.priceCents)}
      </Text>
    </View>
  );
}

export function AppointmentCard({ appointment }: AppointmentProps): ReactElement {
  const now = useNow();
  const phase = usePhase(appointment, now);
  const hasLargeText = useHasLargeText();
  const { request } = appointment;
  return (
    <Card accent={PHASE_STYLES[phase].accent}>
      <StatusBanner appointment={appointment} phase={phase} now={now} />
      <ScheduleTiles country={appointment.country} {...getSchedule(appointment)} />
      <PartyTile appointment={appointment} />
      <LocationTile appointment={appointment} />
      {request && (request.photos.length > 0 || request.description !== '') && (
        <View className="flex-row flex-wrap items-center gap-2">
          <PhotoStrip photos={request.photos} />
          {request.description !== '' && (
            <Text color="textSecondary" className={hasLargeText ? 'w-full' : 'grow basis-40'}>
              {request.description}
            </Text>
          )}
        </View>
      )}
      {request && <HairBadges request={request} />}
      <PriceTile appointment={appointment} />
    </Card>
  );
}
