import { skipToken } from '@reduxjs/toolkit/query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type BusyPeriodPlace, type OwnProfile } from '@/api';
import { Header, QueryContent, Screen, Skeleton, SkeletonBlock } from '@/components';

import { BusyPeriodForm } from './BusyPeriodForm';
import { getNewValues, getSavedValues } from './busyPeriodSchema';
import type { BusyPeriodParams } from './navigation';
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

export function BusyPeriodScreen(): ReactElement {
  const { t } = useTranslation('schedule');
  const params = useLocalSearchParams<BusyPeriodParams>();
  const { busyPeriodId } = params;
  const timeZone = useTimeZone();
  const profileQuery = api.useGetOwnProfileQuery();
  const periodQuery = api.useGetBusyPeriodQuery(busyPeriodId ? { busyPeriodId } : skipToken);

  function renderForm(profile: OwnProfile): ReactElement {
    const settings = { timeZone, premises: getPremises(profile) };
    if (!busyPeriodId) {
      return <BusyPeriodForm initialValues={getNewValues(params, timeZone)} settings={settings} />;
    }
    return (
      <QueryContent query={periodQuery} skeleton={SKELETON}>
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

  const title = t(busyPeriodId ? 'busyPeriod.edit' : 'busyPeriod.add');
  return (
    <Screen header={<Header navigation="close" title={title} subtitle={t('busyPeriod.privacy')} />}>
      <QueryContent query={profileQuery} skeleton={SKELETON}>
        {renderForm}
      </QueryContent>
    </Screen>
  );
}
