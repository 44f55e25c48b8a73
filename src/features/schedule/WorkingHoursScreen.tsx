import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '@/api';
import { Header, QueryContent, Screen, Skeleton, SkeletonBlock } from '@/components';

import { WorkingHoursForm } from './WorkingHoursForm';

export function WorkingHoursScreen(): ReactElement {
  const { t } = useTranslation('schedule');
  const query = api.useGetWorkingHoursQuery();
  return (
    <Screen header={<Header navigation="close" title={t('hours.title')} />}>
      <QueryContent
        query={query}
        skeleton={
          <Skeleton>
            <SkeletonBlock className="h-20" />
            <SkeletonBlock className="h-96" />
          </Skeleton>
        }
      >
        {(hours) => <WorkingHoursForm hours={hours} />}
      </QueryContent>
    </Screen>
  );
}
