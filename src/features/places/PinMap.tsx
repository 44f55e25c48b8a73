import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters, type Coordinates } from '@/adapters';
import { getFieldErrorMessage } from '@/api';
import { FieldError, Icon, Text } from '@/components';

import { usePinLocation } from './usePinLocation';

type PinCaptionProps = { title: string; isPlaced: boolean; isApproximate: boolean };

/** Rendered below the map, so that a change of its height does not shift the map during a drag. */
function PinCaption({ title, isPlaced, isApproximate }: PinCaptionProps): ReactElement {
  const { t } = useTranslation('places');
  return (
    <View
      aria-live="polite"
      className={`flex-row items-center gap-2 px-3 py-2 ${isApproximate ? 'bg-info-container' : 'bg-surface'}`}
    >
      <Icon name={isApproximate ? 'gesture-tap' : 'map-marker-outline'} />
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        {isApproximate ? (
          <Text color="info">{t('map.movePin')}</Text>
        ) : (
          <Text variant="caption" color="textSecondary">
            {t(isPlaced ? 'map.instructions' : 'map.firstInstructions')}
          </Text>
        )}
      </View>
    </View>
  );
}

type PinMapProps = Coordinates & {
  /** False while `lat` and `lng` only centre the map. */
  isPlaced: boolean;
  isApproximate: boolean;
  radiusKm?: number;
  error?: string;
  onMove: (position: Coordinates) => void;
};

/** Memoised, so that a keystroke in an address field does not re-render the native map. */
export const PinMap = memo(function PinMap({
  lat,
  lng,
  isPlaced,
  isApproximate,
  radiusKm,
  error,
  onMove,
}: PinMapProps) {
  const { t } = useTranslation('places');
  const { Map } = useAdapters();
  const pinLocation = usePinLocation(isPlaced ? { lat, lng } : null);
  const errorMessage =
    pinLocation?.country === null ? getFieldErrorMessage('outside_service_countries') : error;
  return (
    <>
      <FieldError message={errorMessage} />
      <View
        className={`overflow-hidden rounded-card border bg-surface ${errorMessage ? 'border-error' : 'border-outline'}`}
      >
        <View className="h-52">
          <Map
            showsPin={isPlaced}
            isApproximate={isApproximate}
            position={{ lat, lng }}
            radiusKm={isPlaced ? radiusKm : undefined}
            onPositionChange={onMove}
            accessibilityLabel={t('map.label')}
          />
        </View>
        <PinCaption
          title={isPlaced ? (pinLocation?.locality ?? t('map.pinPlaced')) : t('map.noPin')}
          isPlaced={isPlaced}
          isApproximate={isApproximate}
        />
      </View>
    </>
  );
});
