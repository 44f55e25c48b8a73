import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type Statistics } from '@/api';
import {
  EmptyState,
  Header,
  IconButton,
  QueryContent,
  Screen,
  ScreenScrollView,
  Skeleton,
  SkeletonBlock,
} from '@/components';
import { useShareRemoteFile } from '@/features/uploads/useShareRemoteFile';
import { HOME_PATHS } from '@/utils/navigation';

import { EarningsCard } from './EarningsCard';
import { FactorsCard } from './FactorsCard';
import { FiguresCard } from './FiguresCard';

function ExportButton(): ReactElement {
  const { t } = useTranslation('results');
  const [shareFile, isDownloading] = useShareRemoteFile({
    path: '/v1/me/statistics/export',
    fileName: 'koupe-earnings.csv',
    mimeType: 'text/csv',
  });
  return (
    <IconButton
      icon="tray-arrow-down"
      accessibilityLabel={t('export')}
      isDisabled={isDownloading}
      onPress={shareFile}
    />
  );
}

function ResultsSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock className="h-56" />
      <SkeletonBlock className="h-[72px]" />
      <SkeletonBlock className="h-52" />
    </Skeleton>
  );
}

function Results({ statistics }: { statistics: Statistics }): ReactElement {
  const { t } = useTranslation('results');
  const { wonOfferCount, decidedOfferCount, lostOfferFactors } = statistics;
  if (wonOfferCount === 0) {
    return (
      <>
        <EmptyState
          illustration="tag"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{
            label: t('empty.action'),
            onPress: () => router.dismissTo(HOME_PATHS.professional),
          }}
        />
        {lostOfferFactors.length > 0 && <FactorsCard factors={lostOfferFactors} />}
      </>
    );
  }
  return (
    <>
      <EarningsCard statistics={statistics} />
      <FiguresCard statistics={statistics} />
      {decidedOfferCount > wonOfferCount && <FactorsCard factors={lostOfferFactors} />}
    </>
  );
}

export function ResultsScreen(): ReactElement {
  const { t } = useTranslation('results');
  const query = api.useGetStatisticsQuery();
  // The rate is null exactly when no appointment has been completed.
  const canExport = Boolean(query.currentData?.hourlyRateCents);
  return (
    <Screen
      header={<Header title={t('title')} action={canExport && <ExportButton />} />}
      updatedAt={query.fulfilledTimeStamp}
    >
      <QueryContent query={query} skeleton={<ResultsSkeleton />}>
        {(statistics) => (
          <ScreenScrollView onRefresh={query.refetch}>
            <Results statistics={statistics} />
          </ScreenScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}
