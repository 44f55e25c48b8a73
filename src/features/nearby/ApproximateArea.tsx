import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '@/adapters';
import type { ProfessionalRequest } from '@/api';
import { Card, Icon, Text } from '@/components';
import { useRequestLabels } from '@/features/requestDetails/useRequestLabels';

// The server snaps the position to a 500 m grid, so the exact pin lies inside this circle.
const AREA_RADIUS_KM = 0.5;

export function ApproximateArea({ request }: { request: ProfessionalRequest }): ReactElement {
  const { t } = useTranslation('nearby');
  const { Map } = useAdapters();
  const { locationLabel } = useRequestLabels(request);
  const { lat, lng, locality } = request;
  return (
    <Card className="overflow-hidden">
      {lat !== null && lng !== null && (
        <View className="h-40">
          <Map
            position={{ lat, lng }}
            radiusKm={AREA_RADIUS_KM}
            showsPin={false}
            accessibilityLabel={t('request.map', { locality })}
          />
        </View>
      )}
      <View className="flex-row items-center gap-2 p-3">
        <Icon name="map-marker-radius-outline" />
        <View className="flex-1">
          <Text variant="label">{locationLabel}</Text>
          <Text variant="caption" color="textSecondary">
            {t('request.approximateArea')}
          </Text>
        </View>
      </View>
    </Card>
  );
}
