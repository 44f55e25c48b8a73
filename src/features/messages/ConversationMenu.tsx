import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MessageHistory } from '@/api/messageHistory';
import { OverflowMenu } from '@/components';
import { BlockDialog } from '@/features/moderation/BlockDialog';
import { useOpenReportSheet } from '@/features/moderation/useOpenReportSheet';
import { useAccount } from '@/store';
import { goBack } from '@/utils/navigation';

import { ReportedMessagePicker } from './ReportedMessagePicker';

export function ConversationMenu({ history }: { history: MessageHistory }): ReactElement {
  const { t } = useTranslation(['messages', 'moderation']);
  const { role } = useAccount();
  const isClient = role === 'client';
  const openReportSheet = useOpenReportSheet();
  const [overlay, setOverlay] = useState<'report' | 'block' | null>(null);
  const { id, requestId, professionalId, partyName, appointment, closedReason, country } =
    history.conversation;
  const reportableMessages = history.messages.filter(
    ({ senderRole, text, photo }) => senderRole !== role && (text || photo),
  );
  return (
    <>
      <OverflowMenu
        items={[
          isClient && {
            icon: 'account-outline',
            label: t('menu.profile'),
            onPress: () => router.push(`/professionals/${professionalId}?requestId=${requestId}`),
          },
          (isClient || !closedReason) && {
            icon: 'clipboard-text-outline',
            label: t('menu.request'),
            onPress: () => router.navigate(`/${isClient ? 'requests' : 'nearby'}/${requestId}`),
          },
          reportableMessages.length > 0 && {
            icon: 'flag-outline',
            label: t('menu.report'),
            onPress: () => setOverlay('report'),
          },
          {
            icon: 'shield-alert-outline',
            label: t('moderation:report.person'),
            onPress: () => openReportSheet('person', id),
          },
          {
            icon: 'account-cancel-outline',
            label: t('menu.block'),
            isDestructive: true,
            onPress: () => setOverlay('block'),
          },
        ]}
      />
      {overlay === 'report' && (
        <ReportedMessagePicker
          messages={reportableMessages}
          country={country}
          onClose={() => setOverlay(null)}
        />
      )}
      {overlay === 'block' && (
        <BlockDialog
          targetType="conversation"
          targetId={id}
          name={partyName ?? undefined}
          onClose={() => setOverlay(null)}
          onBlocked={appointment ? undefined : goBack}
        />
      )}
    </>
  );
}
