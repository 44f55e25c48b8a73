import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '@/api';
import { useFormatters } from '@/i18n';

import { ModerationScreen } from './ModerationScreen';
import {
  DisputeList,
  QUEUE_NAMES,
  ReportList,
  VerificationList,
  type QueueName,
} from './QueueLists';

const COUNT_FIELDS = {
  verifications: 'verificationCount',
  reports: 'reportCount',
  disputes: 'disputeCount',
} as const;

export function QueueScreen(): ReactElement {
  const { t } = useTranslation('moderation');
  const { formatNumber } = useFormatters();
  const [listName, setListName] = useState<QueueName>();
  const { currentData: counts, fulfilledTimeStamp, refetch } = api.useGetQueueCountsQuery();
  // Only once, so that the list does not change after its last item is decided.
  if (counts && !listName) {
    setListName(QUEUE_NAMES.find((name) => counts[COUNT_FIELDS[name]] > 0) ?? QUEUE_NAMES[0]);
  }
  const shownListName = listName ?? QUEUE_NAMES[0];

  function createOption(value: QueueName): { value: QueueName; label: string } {
    const label = t(`lists.${value}.label`);
    const count = counts?.[COUNT_FIELDS[value]];
    return { value, label: count ? `${label} (${formatNumber(count)})` : label };
  }

  return (
    <ModerationScreen
      title={t('queueTitle')}
      options={QUEUE_NAMES.map(createOption)}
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
