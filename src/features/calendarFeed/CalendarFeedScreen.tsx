import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiUrl } from '@/adapters';
import { api, useWrite } from '@/api';
import {
  EmptyState,
  Header,
  QueryContent,
  Screen,
  ScreenScrollView,
  Skeleton,
  SkeletonBlock,
} from '@/components';

import { ActiveFeed } from './ActiveFeed';

function InactiveFeed(): ReactElement {
  const { t } = useTranslation('calendarFeed');
  const [createFeed] = api.useCreateCalendarFeedMutation();
  const creation = useWrite({
    id: 'calendarFeed',
    label: t('create'),
    send: () => createFeed().unwrap(),
  });
  return (
    <EmptyState
      illustration="calendar"
      title={t('off.title')}
      message={t('off.message')}
      action={{ label: t('create'), isLoading: creation.isRunning, onPress: creation.run }}
    />
  );
}

/** The URL is a credential, so the offline copy does not store it. */
export function CalendarFeedScreen(): ReactElement {
  const { t } = useTranslation('calendarFeed');
  const apiUrl = useApiUrl();
  const query = api.useGetCalendarFeedQuery();
  const skeleton = (
    <Skeleton>
      <SkeletonBlock className="h-56" />
      <SkeletonBlock className="h-52" />
    </Skeleton>
  );
  return (
    <Screen header={<Header title={t('title')} />} updatedAt={query.fulfilledTimeStamp}>
      <QueryContent query={query} skeleton={skeleton}>
        {({ url }) => (
          <ScreenScrollView onRefresh={query.refetch}>
            {url ? <ActiveFeed url={apiUrl + url} /> : <InactiveFeed />}
          </ScreenScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}
