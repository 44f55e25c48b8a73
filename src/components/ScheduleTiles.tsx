import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Country } from '@/api';
import { useFormatters } from '@/i18n';
import { getToday, isDeviceInZone, TIME_ZONES } from '@/utils/time';

import { Grid } from './Grid';
import { InfoTile } from './InfoTile';
import { useHasLargeText } from './useHasLargeText';

type ScheduleTilesProps = { country: Country; date: string; timeFrom: string; timeTo: string };

/** Returns "Athens time" when the device's clock differs from the country's on `date`. */
export function useTimeZoneLabel(country: Country, date: string): string | undefined {
  const { t } = useTranslation();
  const isLocal = isDeviceInZone(TIME_ZONES[country], `${date}T12:00:00Z`);
  return isLocal ? undefined : t(`timeZones.${country}`);
}

/** The date and time tiles of a request or an appointment, from wall-clock values. */
export function ScheduleTiles({
  country,
  date,
  timeFrom,
  timeTo,
}: ScheduleTilesProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const timeZoneLabel = useTimeZoneLabel(country, date);
  const hasLargeText = useHasLargeText();
  return (
    <Grid columnCount={hasLargeText ? 1 : 2}>
      <InfoTile
        icon="calendar"
        label={t('date')}
        value={formatRelativeDate(date, getToday(TIME_ZONES[country]))}
        className="flex-1"
      />
      <InfoTile
        icon="clock-outline"
        label={timeZoneLabel ?? t('time')}
        value={`${timeFrom}–${timeTo}`}
        className="flex-1"
      />
    </Grid>
  );
}
