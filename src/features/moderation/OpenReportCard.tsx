import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { api, type OpenReport } from '@/api';
import { Card, Notice } from '@/components';

import { ConfirmedDecisionButton, ReasonedDecisionButton } from './DecisionButtons';
import { EarlierMessages } from './EarlierMessages';
import { ModeratedItem } from './ModeratedItem';
import { SuspendButton } from './SuspendButton';
import { VIOLATIONS } from './reasonCodes';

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
  const reasonLines = [report.reasonCode && t(`reasons.${report.reasonCode}`), report.reason];
  return (
    <Card accent="primary" testID={`report-${report.targetId}`}>
      <ModeratedItem item={report} time={report.createdAt} />
      <EarlierMessages messages={report.earlierMessages} />
      {report.originalText && (
        <Notice
          tone="neutral"
          icon="history"
          title={t('originalText')}
          message={report.originalText}
        />
      )}
      <Notice
        tone="warning"
        icon="flag-outline"
        title={t('reportCount', { count: report.reportCount })}
        message={reasonLines.filter(Boolean).join('\n') || t('erasedReason')}
      />
      <View className="flex-row flex-wrap gap-x-2 gap-y-1">
        {actions.includes('approve') && (
          <ConfirmedDecisionButton
            decision="keep"
            variant="secondary"
            name={author.displayName}
            onDecide={() => approveItem({ reportId }).unwrap()}
          />
        )}
        {actions.includes('hide') && (
          <ReasonedDecisionButton
            decision="hide"
            variant="danger"
            recipient={author}
            presets={VIOLATIONS[report.targetType]}
            onDecide={(decisionInput) => hideItem({ reportId, decisionInput }).unwrap()}
          />
        )}
        {actions.includes('reject') && (
          <ConfirmedDecisionButton
            decision="dismiss"
            variant="text"
            name={author.displayName}
            onDecide={() => dismissReport({ reportId }).unwrap()}
          />
        )}
        {actions.includes('suspend') && <SuspendButton user={author} />}
      </View>
    </Card>
  );
});
