import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';

type DiscardChangesDialogProps = { onConfirm: () => void; onDismiss: () => void };

export function DiscardChangesDialog(props: DiscardChangesDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      {...props}
      isDestructive
      title={t('unsavedChanges.title')}
      message={t('unsavedChanges.message')}
      confirmLabel={t('unsavedChanges.discard')}
      dismissLabel={t('unsavedChanges.keepEditing')}
    />
  );
}
