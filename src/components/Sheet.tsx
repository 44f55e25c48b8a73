import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, SCREEN_GUTTER, useColors } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { useBackHandler } from './useBackHandler';

type SheetProps = {
  title: string;
  onClose: () => void;
  /** While true, only the close and back buttons close the sheet, so a slip loses no typed text. */
  hasUnsavedChanges?: boolean;
  children: ReactNode;
};

/** A bottom sheet for a short task. Mounting it opens it. It renders outside the navigator. */
export function Sheet({
  title,
  onClose,
  hasUnsavedChanges = false,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const sheetRef = useRef<BottomSheet>(null);

  function close(): void {
    Keyboard.dismiss();
    sheetRef.current?.close();
  }

  function renderBackdrop(props: BottomSheetBackdropProps): ReactElement {
    return (
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel=""
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={hasUnsavedChanges ? 0 : 'close'}
      />
    );
  }

  useBackHandler(close);

  return (
    <Portal>
      <View role="dialog" aria-modal aria-label={title} className="flex-1">
        <BottomSheet
          ref={sheetRef}
          onClose={onClose}
          enablePanDownToClose={!hasUnsavedChanges}
          topInset={insets.top + SCREEN_GUTTER}
          bottomInset={keyboardHeight}
          backdropComponent={renderBackdrop}
          backgroundComponent={null}
          handleComponent={null}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          style={{
            backgroundColor: colors.surface,
            borderTopLeftRadius: radii.sheet,
            borderTopRightRadius: radii.sheet,
          }}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View
              className="gap-3 px-4 pt-2"
              style={{ paddingBottom: (keyboardHeight > 0 ? 0 : insets.bottom) + SCREEN_GUTTER }}
            >
              <View className="h-1 w-10 self-center rounded-full bg-outline" />
              <View className="-mt-1 flex-row items-center gap-3">
                <Text role="heading" variant="heading" className="flex-1">
                  {title}
                </Text>
                <IconButton icon="close" accessibilityLabel={t('close')} onPress={close} />
              </View>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Portal>
  );
}
