import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, usePagedItems } from '@/api';
import { EmptyState, PagedList } from '@/components';
import { useFormatters } from '@/i18n';

import { DisputeList } from './DisputeList';
import { ModerationScreen } from './ModerationScreen';
import { OpenReportCard } from './OpenReportCard';
import { PendingVerificationCard } from './PendingVerificationCard';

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
  const [listName, setListName] = useState<'verifications' | 'reports' | 'disputes'>(
    'verifications',
  );
  const { currentData: counts, fulfilledTimeStamp, refetch } = api.useGetQueueCountsQuery();

  function createOption(value: typeof listName, count?: number) {
    const label = t(`lists.${value}.label`);
    return { value, label: count === undefined ? label : `${label} (${formatNumber(count)})` };
  }

  return (
    <ModerationScreen
      title={t('queueTitle')}
      options={[
        createOption('verifications', counts?.verificationCount),
        createOption('reports', counts?.reportCount),
        createOption('disputes', counts?.disputeCount),
      ]}
      listName={listName}
      onListChange={setListName}
      updatedAt={fulfilledTimeStamp}
    >
      {listName === 'verifications' && <VerificationList onRefresh={refetch} />}
      {listName === 'reports' && <ReportList onRefresh={refetch} />}
      {listName === 'disputes' && <DisputeList onRefresh={refetch} />}
    </ModerationScreen>
  );
}
