import { getForegroundPermissionsAsync, getLastKnownPositionAsync } from 'expo-location';
import { useEffect, useState } from 'react';

import type { Coordinates } from '@/adapters';

// About 1 km, which ranks streets without disclosing a door.
const DECIMAL_COUNT = 2;

/** Never asks for the permission. */
async function readDevicePosition(): Promise<Coordinates | null> {
  const { granted } = await getForegroundPermissionsAsync();
  const fix = granted ? await getLastKnownPositionAsync() : null;
  return fix && { lat: fix.coords.latitude, lng: fix.coords.longitude };
}

/** Returns the position near which search ranks streets: the pin's, or else the device's. */
export function useSearchOrigin(pin: Coordinates | null): Coordinates | null {
  const [devicePosition, setDevicePosition] = useState<Coordinates | null>(null);
  const hasPin = pin !== null;

  useEffect(() => {
    // Without a position, the server ranks by the size of the town.
    if (!hasPin) readDevicePosition().then(setDevicePosition, () => undefined);
  }, [hasPin]);

  const origin = pin ?? devicePosition;
  return (
    origin && {
      lat: Number(origin.lat.toFixed(DECIMAL_COUNT)),
      lng: Number(origin.lng.toFixed(DECIMAL_COUNT)),
    }
  );
}
