import { useTranslation } from 'react-i18next';

import type { Country } from '@/api';
import { isDeviceInZone, TIME_ZONES } from '@/utils/time';

/** Returns "Athens time" when the device's clock differs from the country's on `date`. */
export function useTimeZoneLabel(country: Country, date: string): string | undefined {
  const { t } = useTranslation();
  const isLocal = isDeviceInZone(TIME_ZONES[country], `${date}T12:00:00Z`);
  return isLocal ? undefined : t(`timeZones.${country}`);
}
