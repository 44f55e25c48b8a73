import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { api, type OpenReport, type ReportTargetType } from '@/api';
import { Card } from '@/components';

import { CardNote } from './CardNote';
import { ConfirmedDecisionButton, ReasonedDecisionButton } from './DecisionButtons';
import { EarlierMessages } from './EarlierMessages';
import { ModeratedItem } from './ModeratedItem';
import { SuspendButton } from './SuspensionButtons';
import { VIOLATIONS } from './reasonCodes';
import { useReportReason } from './useReportReason';

/** These have no content to keep visible, so approving is worded differently. */
const CONDUCT_APPROVALS: Partial<Record<ReportTargetType, 'close' | 'handle'>> = {
  person: 'close',
  appointment: 'handle',
};

export const OpenReportCard = memo(function OpenReportCard({
  report,
}: {
  report: OpenReport;
}): ReactElement {
  const { t } = useTranslation('moderation');
  const { id: reportId, author, actions } = report;
  const [approveItem] = api.useApproveReportedItemMutation();
  const [dismissReport] = api.useRejectReportMutation();
  const [hideItem] = api.useHideReportedItemMutation();
  const reason = useReportReason(report);
  return (
    <Card testID={`report-${report.targetId}`}>
      <ModeratedItem item={report} time={report.createdAt} />
      <EarlierMessages messages={report.earlierMessages} />
      {report.originalText && (
        <CardNote icon="history" title={t('originalText')} text={report.originalText} />
      )}
      <CardNote
        color="warning"
        icon="flag-outline"
        title={
          report.isAutomatic ? t('wordListMatch') : t('reportCount', { count: report.reportCount })
        }
        text={reason}
      />
      <View className="flex-row flex-wrap gap-x-2 gap-y-1">
        {actions.includes('approve') && (
          <ConfirmedDecisionButton
            decision={CONDUCT_APPROVALS[report.targetType] ?? 'keep'}
            appearance="tonal"
            name={author.displayName}
            onDecide={(idempotencyKey) =>
              approveItem({ reportId, 'Idempotency-Key': idempotencyKey }).unwrap()
            }
          />
        )}
        {actions.includes('hide') && (
          <ReasonedDecisionButton
            decision="hide"
            subjectId={reportId}
            appearance="danger"
            recipient={author}
            presets={VIOLATIONS[report.targetType]}
            onDecide={(decisionInput, idempotencyKey) =>
              hideItem({ reportId, decisionInput, 'Idempotency-Key': idempotencyKey }).unwrap()
            }
          />
        )}
        {actions.includes('reject') && (
          <ConfirmedDecisionButton
            decision="dismiss"
            appearance="text"
            name={author.displayName}
            onDecide={(idempotencyKey) =>
              dismissReport({ reportId, 'Idempotency-Key': idempotencyKey }).unwrap()
            }
          />
        )}
        {actions.includes('suspend') && <SuspendButton user={author} appearance="text" />}
      </View>
    </Card>
  );
});
