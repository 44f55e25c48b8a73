import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Modal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, useColors } from '@/theme';

import { Overlay } from './Overlay';
import { Text } from './Text';

const MAX_HEIGHT_RATIO = 0.9;

type DialogProps = {
  title: string;
  isDismissable?: boolean;
  onDismiss: () => void;
  children: ReactNode;
};

/** Mounting it opens it. Uses Paper's `Modal`, since its `Dialog` labels the backdrop in English. */
export function Dialog({
  title,
  isDismissable = true,
  onDismiss,
  children,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  // On iOS, Paper resolves a percentage against the dialog's own height, which clips the content.
  const maxHeight = (useWindowDimensions().height - insets.top - insets.bottom) * MAX_HEIGHT_RATIO;
  return (
    <Overlay>
      <Modal
        visible
        dismissable={isDismissable}
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('closeDialog')}
        contentContainerStyle={{
          maxHeight,
          marginHorizontal: 26,
          borderRadius: radii.sheet,
          backgroundColor: colors.surface,
        }}
      >
        <ScrollView className="mt-6">
          <View role="alertdialog" aria-modal aria-label={title} className="gap-3 px-5 pb-3">
            <Text role="heading" variant="title">
              {title}
            </Text>
            {children}
          </View>
        </ScrollView>
      </Modal>
    </Overlay>
  );
}
