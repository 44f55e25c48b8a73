import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OverflowMenu } from '@/components';
import { BlockDialog } from '@/features/moderation/BlockDialog';
import { useOpenReportSheet } from '@/features/moderation/useOpenReportSheet';
import { goBack } from '@/utils/navigation';

export function RequestMenu({ requestId }: { requestId: string }): ReactElement {
  const { t } = useTranslation('nearby');
  const openReportSheet = useOpenReportSheet();
  const [isBlocking, setIsBlocking] = useState(false);
  return (
    <>
      <OverflowMenu
        items={[
          {
            icon: 'flag-outline',
            label: t('request.report'),
            onPress: () => openReportSheet('request', requestId),
          },
          {
            icon: 'account-cancel-outline',
            label: t('request.block'),
            isDestructive: true,
            onPress: () => setIsBlocking(true),
          },
        ]}
      />
      {isBlocking && (
        <BlockDialog
          targetType="request"
          targetId={requestId}
          onClose={() => setIsBlocking(false)}
          onBlocked={goBack}
        />
      )}
    </>
  );
}
