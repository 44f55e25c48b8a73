import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';

type ConfirmDialogProps = {
  title: string;
  /** States the consequence of confirming. Omitted only if `children` state it. */
  message?: string;
  /** Names the action, never "OK". */
  confirmLabel: string;
  dismissLabel?: string;
  /** False for an informational dialog, which has no cancel button. */
  hasDismissButton?: boolean;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onDismiss: () => void;
  children?: ReactNode;
};

/** Open while mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  dismissLabel,
  hasDismissButton = true,
  isDestructive = false,
  isLoading = false,
  onConfirm,
  onDismiss,
  children,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const buttons = (
    <View className={`gap-1 ${hasDismissButton ? '' : 'mb-2'}`}>
      {/* The key restarts the press guard when the question changes under the same label. */}
      <Button
        key={`${title} ${message}`}
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      {hasDismissButton && (
        <Button
          variant="text"
          label={dismissLabel ?? t('notNow')}
          isDisabled={isLoading}
          onPress={onDismiss}
        />
      )}
    </View>
  );
  return (
    <Dialog title={title} footer={buttons} isDismissable={!isLoading} onDismiss={onDismiss}>
      {message && (
        <Text variant="bodyLarge" color="textSecondary">
          {message}
        </Text>
      )}
      {children}
    </Dialog>
  );
}
