import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, Notice } from '@/components';
import { useAppDispatch, useAppSelector } from '@/store';
import { signOut } from '@/store/signOut';
import { selectWrites } from '@/store/writes';

export function SignOutDialog({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const writes = useAppSelector(selectWrites);
  const labels = [...new Set(writes.map(({ label }) => label))];
  const hasWrites = writes.length > 0;
  return (
    <ConfirmDialog
      isDestructive={hasWrites}
      title={t('signOut.title')}
      message={t('signOut.message')}
      confirmLabel={t(hasWrites ? 'signOut.confirmWithWrites' : 'signOut.action')}
      dismissLabel={t('signOut.dismiss')}
      onConfirm={() => void dispatch(signOut())}
      onDismiss={onDismiss}
    >
      {hasWrites && (
        <Notice
          isAlert
          tone="warning"
          icon="cloud-upload-outline"
          title={t('signOut.unfinishedWrites')}
          message={labels.join('\n')}
        />
      )}
    </ConfirmDialog>
  );
}
