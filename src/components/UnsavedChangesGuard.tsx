import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';

import { DiscardChangesDialog } from './DiscardChangesDialog';

type UnsavedChangesGuardProps = {
  isDirty: boolean;
  /** True while a save is running or done, which allows the navigation that follows it. */
  isSaving: boolean;
};

/** Requires a confirmation before navigation removes a screen with unsaved changes. */
export function UnsavedChangesGuard({
  isDirty,
  isSaving,
}: UnsavedChangesGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty && !isSaving, ({ data }) => setPendingAction(data.action));
  if (!pendingAction) return null;
  return (
    <DiscardChangesDialog
      onConfirm={() => {
        setPendingAction(null);
        navigation.dispatch(pendingAction);
      }}
      onDismiss={() => setPendingAction(null)}
    />
  );
}
