import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, usePagedItems } from '@/api';
import { CardsSkeleton, EmptyState, PagedList } from '@/components';
import { useFormatters } from '@/i18n';

import { DisputeList } from './DisputeList';
import { ModerationScreen } from './ModerationScreen';
import { OpenReportCard } from './OpenReportCard';
import { PendingVerificationCard } from './PendingVerificationCard';

const LIST_NAMES = ['verifications', 'reports', 'disputes'] as const;
const COUNT_FIELDS = {
  verifications: 'verificationCount',
  reports: 'reportCount',
  disputes: 'disputeCount',
} as const;

type ListName = (typeof LIST_NAMES)[number];
type ListProps = { onRefresh: () => unknown };

function VerificationList({ onRefresh }: ListProps): ReactElement {
  const { t } = useTranslation('moderation');
  const query = api.useListPendingVerificationPagesInfiniteQuery();
  const verifications = usePagedItems(query);
  return (
    <PagedList
      query={query}
      items={verifications.map((verification) => ({
        id: verification.professionalId,
        verification,
      }))}
      renderItem={({ verification }) => <PendingVerificationCard verification={verification} />}
      onRefresh={() => Promise.all([query.refetch(), onRefresh()])}
      skeleton={<CardsSkeleton hasBody />}
      emptyState={
        <EmptyState
          illustration="check"
          title={t('lists.verifications.emptyTitle')}
          message={t('lists.verifications.emptyMessage')}
        />
      }
    />
  );
}

function ReportList({ onRefresh }: ListProps): ReactElement {
  const { t } = useTranslation('moderation');
  const query = api.useListOpenReportPagesInfiniteQuery();
  return (
    <PagedList
      query={query}
      items={usePagedItems(query)}
      renderItem={(report) => <OpenReportCard report={report} />}
      onRefresh={() => Promise.all([query.refetch(), onRefresh()])}
      skeleton={<CardsSkeleton hasBody />}
      emptyState={
        <EmptyState
          illustration="shield"
          title={t('lists.reports.emptyTitle')}
          message={t('lists.reports.emptyMessage')}
        />
      }
    />
  );
}

export function QueueScreen(): ReactElement {
  const { t } = useTranslation('moderation');
  const { formatNumber } = useFormatters();
  const [listName, setListName] = useState<ListName>();
  const { currentData: counts, fulfilledTimeStamp, refetch } = api.useGetQueueCountsQuery();
  // Only once, so that the list does not change after its last item is decided.
  if (counts && !listName) {
    setListName(LIST_NAMES.find((name) => counts[COUNT_FIELDS[name]] > 0) ?? LIST_NAMES[0]);
  }
  const shownListName = listName ?? LIST_NAMES[0];

  function createOption(value: ListName) {
    const label = t(`lists.${value}.label`);
    const count = counts?.[COUNT_FIELDS[value]];
    return { value, label: count ? `${label} (${formatNumber(count)})` : label };
  }

  return (
    <ModerationScreen
      title={t('queueTitle')}
      options={LIST_NAMES.map(createOption)}
      listName={shownListName}
      onListChange={setListName}
      updatedAt={fulfilledTimeStamp}
    >
      {shownListName === 'verifications' && <VerificationList onRefresh={refetch} />}
      {shownListName === 'reports' && <ReportList onRefresh={refetch} />}
      {shownListName === 'disputes' && <DisputeList onRefresh={refetch} />}
    </ModerationScreen>
  );
}
