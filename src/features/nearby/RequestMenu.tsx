import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OverflowMenu } from '@/components';
import { BlockDialog } from '@/features/moderation/BlockDialog';
import { ReportSheet } from '@/features/moderation/ReportSheet';
import { goBack } from '@/utils/navigation';

export function RequestMenu({ requestId }: { requestId: string }): ReactElement {
  const { t } = useTranslation('nearby');
  const [openAction, setOpenAction] = useState<'report' | 'block' | null>(null);
  const closeOverlay = (): void => setOpenAction(null);
  return (
    <>
      <OverflowMenu
        items={[
          {
            icon: 'flag-outline',
            label: t('request.report'),
            onPress: () => setOpenAction('report'),
          },
          {
            icon: 'account-cancel-outline',
            label: t('request.block'),
            isDestructive: true,
            onPress: () => setOpenAction('block'),
          },
        ]}
      />
      {openAction === 'report' && (
        <ReportSheet targetType="request" targetId={requestId} onClose={closeOverlay} />
      )}
      {openAction === 'block' && (
        <BlockDialog
          targetType="request"
          targetId={requestId}
          onClose={closeOverlay}
          onBlocked={goBack}
        />
      )}
    </>
  );
}
