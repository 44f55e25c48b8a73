import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';

type PermissionDialogProps = { title: string; message: string; onDismiss: () => void };

/** Explains a denied permission and links to the system settings. */
export function PermissionDialog(props: PermissionDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      {...props}
      confirmLabel={t('openSettings')}
      onConfirm={() => {
        props.onDismiss();
        void openSettings();
      }}
    />
  );
}
