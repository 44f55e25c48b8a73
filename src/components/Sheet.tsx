import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetFooterProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  use,
  useCallback,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppSelector } from '@/store';
import { selectToastInset } from '@/store/toast';
import { radii, SCREEN_GUTTER, useColors } from '@/theme';

import { DiscardChangesDialog } from './DiscardChangesDialog';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { OverlayTitle } from './OverlayTitle';
import { ScrollContent } from './ScrollContent';
import { CompactText } from './Text';
import { useColumn } from './useColumn';

const FooterContext = createContext<ReactNode>(null);

// Reads a context, because a new `footerComponent` would remount and restart its press guard.
function SheetFooter(props: BottomSheetFooterProps): ReactElement {
  return <BottomSheetFooter {...props}>{use(FooterContext)}</BottomSheetFooter>;
}

type SheetProps = {
  title: string;
  onClose: () => void;
  /**
   * While true, only the close and back buttons close the sheet, after a confirmation. Pass false
   * while the input is being sent, because closing does not discard a running write.
   */
  hasUnsavedChanges?: boolean;
  /** Fixed below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
};

/** A bottom sheet for a short task. Open while mounted, and rendered outside the navigator. */
export function Sheet({
  title,
  onClose,
  hasUnsavedChanges = false,
  footer,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { inset } = useColumn();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const topInset = insets.top + useAppSelector(selectToastInset);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  // Dynamic sizing measures only the scroll view, so its content reserves the footer's height.
  const [footerHeight, setFooterHeight] = useState(0);
  const sheetRef = useRef<BottomSheet>(null);
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  // When the keyboard resizes its container, the library skips a move to position 0. The gutter
  // keeps a full-height sheet below that position.
  const maxHeight = useWindowDimensions().height - topInset - keyboardHeight - SCREEN_GUTTER;
  const paddingBottom = (keyboardHeight > 0 ? 0 : insets.bottom) + SCREEN_GUTTER;

  function requestClose(): void {
    Keyboard.dismiss();
    if (hasUnsavedChanges) setIsConfirmingDiscard(true);
    else sheetRef.current?.close();
  }

  // A sheet's text field and buttons come last, and iOS does not scroll to the focused field.
  function revealFocusedField(): void {
    if (keyboardHeight > 0) scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  // The library renders this as a component, so a new function would remount the backdrop.
  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel=""
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={hasUnsavedChanges ? 0 : 'close'}
      />
    ),
    [hasUnsavedChanges],
  );

  const footerContent = (
    <View
      className="border-t border-outline bg-surface px-4 pt-3"
      style={{ paddingBottom }}
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      <CompactText>{footer}</CompactText>
    </View>
  );

  return (
    <Overlay onEscape={requestClose}>
      <View role="dialog" aria-modal aria-label={title} className="flex-1">
        <FooterContext value={footerContent}>
          <BottomSheet
            ref={sheetRef}
            onClose={onClose}
            enablePanDownToClose={!hasUnsavedChanges}
            topInset={insets.top}
            maxDynamicContentSize={maxHeight}
            bottomInset={keyboardHeight}
            backdropComponent={renderBackdrop}
            footerComponent={footer ? SheetFooter : undefined}
            backgroundComponent={null}
            handleComponent={null}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            style={{
              marginHorizontal: inset,
              backgroundColor: colors.surface,
              borderTopLeftRadius: radii.sheet,
              borderTopRightRadius: radii.sheet,
              boxShadow: `0 0 0 1px ${colors.outline}`,
            }}
          >
            <BottomSheetScrollView
              ref={scrollViewRef}
              keyboardShouldPersistTaps="handled"
              onLayout={revealFocusedField}
            >
              <ScrollContent
                scrollViewRef={scrollViewRef}
                className="gap-3 px-4 pt-2"
                style={{ paddingBottom: footer ? footerHeight + SCREEN_GUTTER : paddingBottom }}
              >
                <View className="h-1 w-10 self-center rounded-full bg-outline" />
                <View className="-mt-1 flex-row items-center gap-3">
                  <OverlayTitle variant="heading" className="flex-1">
                    {title}
                  </OverlayTitle>
                  <IconButton icon="close" accessibilityLabel={t('close')} onPress={requestClose} />
                </View>
                {children}
              </ScrollContent>
            </BottomSheetScrollView>
          </BottomSheet>
        </FooterContext>
      </View>
      {isConfirmingDiscard && (
        <DiscardChangesDialog onConfirm={onClose} onDismiss={() => setIsConfirmingDiscard(false)} />
      )}
    </Overlay>
  );
}
