import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { api, type MarketFigures, type TownOverview } from '@/api';
import {
  Button,
  EmptyState,
  FigureRow,
  HeroCard,
  ListGroup,
  QueryContent,
  Screen,
  ScreenScrollView,
  SectionHeader,
  Skeleton,
  SkeletonBlock,
  TabHeader,
} from '@/components';
import { FindAccountButton } from '@/features/moderation/FindAccountButton';
import { useFormatters } from '@/i18n';

import { TownRow } from './TownRow';
import { useMarketLabels } from './useMarketLabels';
import { WaitingCard } from './WaitingCard';

const TOWN_PAGE_SIZE = 15;

function TotalCard({ figures }: { figures: MarketFigures }): ReactElement {
  const { t } = useTranslation('desk');
  const { formatNumber } = useFormatters();
  const { answeredPercentage, firstOfferDelay } = useMarketLabels(figures);
  const { requestCount: count } = figures;
  return (
    <HeroCard>
      <FigureRow
        isOnHero
        figures={[
          { value: formatNumber(count), label: t('overview.requests', { count }) },
          { value: answeredPercentage, label: t('overview.answered') },
          ...(firstOfferDelay ? [{ value: firstOfferDelay, label: t('overview.firstOffer') }] : []),
        ]}
      />
    </HeroCard>
  );
}

function TownList({ towns }: { towns: TownOverview[] }): ReactElement {
  const { t } = useTranslation('desk');
  const [visibleCount, setVisibleCount] = useState(TOWN_PAGE_SIZE);
  if (towns.length === 0) {
    return (
      <EmptyState
        illustration="map"
        title={t('overview.emptyTitle')}
        message={t('overview.emptyMessage')}
      />
    );
  }
  return (
    <>
      <SectionHeader size="small" title={t('overview.byTown')} />
      <ListGroup>
        {towns.slice(0, visibleCount).map((town) => (
          <TownRow key={`${town.country}:${town.name}`} town={town} />
        ))}
      </ListGroup>
      {towns.length > visibleCount && (
        <Button
          variant="text"
          label={t('overview.moreTowns')}
          onPress={() => setVisibleCount(visibleCount + TOWN_PAGE_SIZE)}
        />
      )}
    </>
  );
}

function OverviewSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock className="h-20" />
      <SkeletonBlock className="h-[50px]" />
      <SkeletonBlock className="h-5 w-1/4" />
      <ListGroup>
        {Array.from({ length: 3 }, (_, index) => (
          <View key={index} className="gap-2 py-3.5">
            <SkeletonBlock className="h-4 w-1/3" />
            <SkeletonBlock className="h-2" />
            <SkeletonBlock className="h-3 w-2/3" />
          </View>
        ))}
      </ListGroup>
    </Skeleton>
  );
}

export function OverviewScreen(): ReactElement {
  const { t } = useTranslation('desk');
  const query = api.useGetOverviewQuery();
  const { currentData: counts, refetch: refetchCounts } = api.useGetQueueCountsQuery();
  const header = (
    <TabHeader
      subtitle={t('overview.period')}
      title={t('overview.title')}
      action={<FindAccountButton />}
    />
  );
  return (
    <Screen header={header} updatedAt={query.fulfilledTimeStamp}>
      <QueryContent query={query} skeleton={<OverviewSkeleton />}>
        {({ total, towns }) => (
          <ScreenScrollView onRefresh={() => Promise.all([query.refetch(), refetchCounts()])}>
            {total.requestCount > 0 && <TotalCard figures={total} />}
            {counts && <WaitingCard counts={counts} />}
            <TownList towns={towns} />
          </ScreenScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}
