import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '@/adapters';
import type { ProfessionalRequest } from '@/api';
import { Card, Hint } from '@/components';

// The server snaps the position to a 500 m grid, so the exact pin lies inside this circle.
const AREA_RADIUS_KM = 0.5;

export function ApproximateArea({
  request,
}: {
  request: ProfessionalRequest;
}): ReactElement | null {
  const { t } = useTranslation('nearby');
  const { Map } = useAdapters();
  const { lat, lng, locality } = request;
  if (lat === null || lng === null) return null;
  return (
    <Card className="overflow-hidden">
      <View className="h-40">
        <Map
          position={{ lat, lng }}
          radiusKm={AREA_RADIUS_KM}
          showsPin={false}
          accessibilityLabel={t('request.map', { locality })}
        />
      </View>
      <View className="px-2 py-3">
        <Hint icon="map-marker-radius-outline" message={t('request.approximateArea')} />
      </View>
    </Card>
  );
}
