import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, usePagedItems } from '@/api';
import { CardsSkeleton, EmptyState, PagedList } from '@/components';

import { DisputeCard } from './DisputeCard';
import { OpenReportCard } from './OpenReportCard';
import { PendingVerificationCard } from './PendingVerificationCard';

export const QUEUE_NAMES = ['verifications', 'reports', 'disputes'] as const;

export type QueueName = (typeof QUEUE_NAMES)[number];

/** `onRefresh` refetches the counts together with the list. */
type QueueListProps = { onRefresh: () => unknown };

function EmptyQueue({ name }: { name: QueueName }): ReactElement {
  const { t } = useTranslation('moderation');
  return (
    <EmptyState
      illustration={name === 'reports' ? 'shield' : 'check'}
      title={t(`lists.${name}.emptyTitle`)}
      message={t(`lists.${name}.emptyMessage`)}
    />
  );
}

export function VerificationList({ onRefresh }: QueueListProps): ReactElement {
  const query = api.useListPendingVerificationPagesInfiniteQuery();
  const items = usePagedItems(query).map((verification) => ({
    id: verification.professionalId,
    verification,
  }));
  return (
    <PagedList
      query={query}
      items={items}
      renderItem={({ verification }) => <PendingVerificationCard verification={verification} />}
      onRefresh={() => Promise.all([query.refetch(), onRefresh()])}
      skeleton={<CardsSkeleton hasBody />}
      emptyState={<EmptyQueue name="verifications" />}
    />
  );
}

export function ReportList({ onRefresh }: QueueListProps): ReactElement {
  const query = api.useListOpenReportPagesInfiniteQuery();
  return (
    <PagedList
      query={query}
      items={usePagedItems(query)}
      renderItem={(report) => <OpenReportCard report={report} />}
      onRefresh={() => Promise.all([query.refetch(), onRefresh()])}
      skeleton={<CardsSkeleton hasBody />}
      emptyState={<EmptyQueue name="reports" />}
    />
  );
}

export function DisputeList({ onRefresh }: QueueListProps): ReactElement {
  const query = api.useListOpenDisputePagesInfiniteQuery();
  return (
    <PagedList
      query={query}
      items={usePagedItems(query)}
      renderItem={(dispute) => <DisputeCard dispute={dispute} />}
      onRefresh={() => Promise.all([query.refetch(), onRefresh()])}
      skeleton={<CardsSkeleton hasBody />}
      emptyState={<EmptyQueue name="disputes" />}
    />
  );
}
