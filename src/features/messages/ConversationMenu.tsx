import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MessageHistory } from '@/api/messageHistory';
import { OverflowMenu } from '@/components';
import { BlockDialog } from '@/features/moderation/BlockDialog';
import { useAccount } from '@/store';
import { goBack } from '@/utils/navigation';

export function ConversationMenu({ history }: { history: MessageHistory }): ReactElement {
  const { t } = useTranslation('messages');
  const isClient = useAccount().role === 'client';
  const [overlay, setOverlay] = useState<'block' | null>(null);
  const { id, requestId, professionalId, partyName, appointment, closedReason } =
    history.conversation;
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
          {
            icon: 'account-cancel-outline',
            label: t('menu.block'),
            isDestructive: true,
            onPress: () => setOverlay('block'),
          },
        ]}
      />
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
