import { skipToken } from '@reduxjs/toolkit/query';

import type { Coordinates } from '@/adapters';
import { api, type PinLocation } from '@/api';

/** Returns the country and locality at `position`, or undefined while they are unknown. */
export function usePinLocation(position: Coordinates | null): PinLocation | undefined {
  return api.useGetPinLocationQuery(
    position ? { lat: position.lat, lng: position.lng } : skipToken,
    { refetchOnMountOrArgChange: false },
  ).currentData;
}
