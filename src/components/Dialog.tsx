import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Modal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppSelector } from '@/store';
import { selectToastInset } from '@/store/toast';
import { radii, SCREEN_GUTTER, useColors } from '@/theme';

import { Overlay } from './Overlay';
import { OverlayTitle } from './OverlayTitle';
import { CompactText } from './Text';
import { useColumn } from './useColumn';

const MIN_VERTICAL_MARGIN = 32;

type DialogProps = {
  title: string;
  isDismissable?: boolean;
  onDismiss: () => void;
  /** Fixed below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
};

/** Open while mounted. Uses Paper's `Modal`, since its `Dialog` labels the backdrop in English. */
export function Dialog({
  title,
  isDismissable = true,
  onDismiss,
  footer,
  children,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  // The dialog is centred, so the toast's space stays free below it too.
  const verticalMargin = Math.max(MIN_VERTICAL_MARGIN, useAppSelector(selectToastInset));
  // On iOS, Paper resolves a percentage against the dialog's own height, which clips the content.
  const maxHeight = useWindowDimensions().height - insets.top - insets.bottom - 2 * verticalMargin;
  const { inset } = useColumn();

  return (
    <Overlay>
      <Modal
        visible
        dismissable={isDismissable}
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('closeDialog')}
        contentContainerStyle={{
          maxHeight,
          marginHorizontal: inset + SCREEN_GUTTER,
          borderRadius: radii.sheet,
          borderWidth: 1,
          borderColor: colors.outline,
          backgroundColor: colors.surface,
        }}
      >
        <View role="alertdialog" aria-modal aria-label={title} className="shrink gap-4 pb-3 pt-6">
          <ScrollView tabIndex={0}>
            <View className="gap-3 px-5">
              <OverlayTitle variant="title">{title}</OverlayTitle>
              {children}
            </View>
          </ScrollView>
          {footer && (
            <View className="px-5">
              <CompactText>{footer}</CompactText>
            </View>
          )}
        </View>
      </Modal>
    </Overlay>
  );
}
