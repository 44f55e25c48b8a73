import { openSettings } from 'expo-linking';
import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Coordinates } from '@/adapters';
import { Button, Notice } from '@/components';

// With the system's approximate location permission, a fix is kilometres off.
const MAX_EXACT_ACCURACY_M = 100;

type Status = 'idle' | 'locating' | 'denied' | 'unavailable';

type DeviceLocationButtonProps = { onLocate: (position: Coordinates, isExact: boolean) => void };

export function DeviceLocationButton({ onLocate }: DeviceLocationButtonProps): ReactElement {
  const { t } = useTranslation(['places', 'common']);
  const [status, setStatus] = useState<Status>('idle');

  async function locateDevice(): Promise<Status> {
    const { granted } = await requestForegroundPermissionsAsync();
    if (!granted) return 'denied';
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.High });
    const isExact = (coords.accuracy ?? 0) <= MAX_EXACT_ACCURACY_M;
    onLocate({ lat: coords.latitude, lng: coords.longitude }, isExact);
    return 'idle';
  }

  async function startLocating(): Promise<void> {
    setStatus('locating');
    setStatus(await locateDevice().catch((): Status => 'unavailable'));
  }

  return (
    <>
      <Button
        variant="text"
        size="small"
        icon="crosshairs-gps"
        label={t('device.locate')}
        isLoading={status === 'locating'}
        onPress={startLocating}
        className="-my-1.5 self-start"
      />
      {(status === 'denied' || status === 'unavailable') && (
        <Notice isAlert tone="warning" icon="crosshairs-off" message={t(`device.${status}`)}>
          {status === 'denied' && (
            <Button
              variant="secondary"
              size="small"
              label={t('common:openSettings')}
              onPress={openSettings}
            />
          )}
        </Notice>
      )}
    </>
  );
}
