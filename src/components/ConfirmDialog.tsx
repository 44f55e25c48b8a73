import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii } from '@/theme';

import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

const MAX_HEIGHT_RATIO = 0.9;

type ConfirmDialogProps = {
  title: string;
  /** Says what will happen. */
  message: string;
  /** Names the action, never "OK". */
  confirmLabel: string;
  dismissLabel?: string;
  /** False for a dialog that only informs. */
  hasDismissButton?: boolean;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onDismiss: () => void;
  children?: ReactNode;
};

/** Mounting it opens it. */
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
  const insets = useSafeAreaInsets();
  // On iOS, Paper resolves a percentage against the dialog's own height, which clips the content.
  const maxHeight = (useWindowDimensions().height - insets.top - insets.bottom) * MAX_HEIGHT_RATIO;
  return (
    <Overlay>
      <Dialog
        visible
        dismissable={!isLoading}
        onDismiss={onDismiss}
        style={{ borderRadius: radii.sheet, maxHeight }}
      >
        <ScrollView>
          <View role="alertdialog" aria-modal aria-label={title} className="gap-3 px-5 pb-3">
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text variant="bodyLarge" color="textSecondary">
              {message}
            </Text>
            {children}
            <View className={`mt-1 gap-1 ${hasDismissButton ? '' : 'mb-2'}`}>
              <Button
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
          </View>
        </ScrollView>
      </Dialog>
    </Overlay>
  );
}
