import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';

type UnsavedChangesGuardProps = {
  isDirty: boolean;
  /** True while a save is running or done, so that the screen can leave after it. */
  isSaving: boolean;
};

/** Asks before any way of leaving the screen discards what was typed. */
export function UnsavedChangesGuard({
  isDirty,
  isSaving,
}: UnsavedChangesGuardProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty && !isSaving, ({ data }) => setPendingAction(data.action));
  if (!pendingAction) return null;
  return (
    <ConfirmDialog
      isDestructive
      title={t('unsavedChanges.title')}
      message={t('unsavedChanges.message')}
      confirmLabel={t('unsavedChanges.discard')}
      dismissLabel={t('unsavedChanges.keepEditing')}
      onConfirm={() => {
        setPendingAction(null);
        navigation.dispatch(pendingAction);
      }}
      onDismiss={() => setPendingAction(null)}
    />
  );
}
