import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type BusyPeriodPlace, type OwnProfile } from '@/api';
import { Header, QueryContent, Screen, Skeleton, SkeletonBlock } from '@/components';

import { BusyPeriodForm } from './BusyPeriodForm';
import { getNewValues, getSavedValues, type FormSettings } from './busyPeriodValues';
import type { BusyPeriodParams } from './navigation';
import { useBusyPeriod } from './useBusyPeriod';
import { useTimeZone } from './useTimeZone';

const SKELETON = (
  <Skeleton>
    <SkeletonBlock className="h-44" />
    <SkeletonBlock className="h-14" />
    <SkeletonBlock className="h-9 w-3/4" />
  </Skeleton>
);

function getPremises(profile: OwnProfile): BusyPeriodPlace | null {
  const { premisesAddress: addressText, premisesLat: lat, premisesLng: lng } = profile;
  return addressText && lat !== null && lng !== null ? { addressText, lat, lng } : null;
}

type SavedPeriodFormProps = { busyPeriodId: string; date?: string; settings: FormSettings };

function SavedPeriodForm({ busyPeriodId, date, settings }: SavedPeriodFormProps): ReactElement {
  const query = useBusyPeriod(busyPeriodId, date);
  return (
    <QueryContent query={query} skeleton={SKELETON}>
      {(period) => (
        <BusyPeriodForm
          busyPeriodId={busyPeriodId}
          initialValues={getSavedValues(period, settings)}
          settings={settings}
        />
      )}
    </QueryContent>
  );
}

export function BusyPeriodScreen(): ReactElement {
  const { t } = useTranslation('schedule');
  const params = useLocalSearchParams<BusyPeriodParams>();
  const { busyPeriodId, date } = params;
  const timeZone = useTimeZone();
  // The form does not wait for the profile, which only adds the premises to its places.
  const { data: profile } = api.useGetOwnProfileQuery();
  const settings = { timeZone, premises: profile ? getPremises(profile) : null };
  const title = t(busyPeriodId ? 'busyPeriod.edit' : 'busyPeriod.add');
  return (
    <Screen header={<Header navigation="close" title={title} subtitle={t('busyPeriod.privacy')} />}>
      {busyPeriodId ? (
        <SavedPeriodForm busyPeriodId={busyPeriodId} date={date} settings={settings} />
      ) : (
        <BusyPeriodForm initialValues={getNewValues(params, timeZone)} settings={settings} />
      )}
    </Screen>
  );
}
