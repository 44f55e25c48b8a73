import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, type ReactElement, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_GUTTER } from '@/theme';

import { OfflineBanner } from './OfflineBanner';
import { CompactText } from './Text';
import { useRefreshControl } from './useRefreshControl';

// The offset between the focused field and the keyboard, for its counter, its error and the footer.
const KEYBOARD_CLEARANCE = 120;

type ScreenProps = { header?: ReactNode; updatedAt?: number; children: ReactNode };

export function Screen({ header, updatedAt, children }: ScreenProps): ReactElement {
  return (
    <View className="flex-1 bg-background">
      {header}
      <OfflineBanner updatedAt={updatedAt} />
      {children}
    </View>
  );
}

/** Returns the padding that keeps scrolled content above the tab bar's disc or the home indicator. */
export function useBottomPadding(): number {
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  const insets = useSafeAreaInsets();
  return isInTab ? 32 : insets.bottom + SCREEN_GUTTER;
}

type ScreenScrollViewProps = {
  children: ReactNode;
  onRefresh?: () => unknown;
  ref?: Ref<KeyboardAwareScrollViewRef>;
};

export function ScreenScrollView({
  children,
  onRefresh,
  ref,
}: ScreenScrollViewProps): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = useBottomPadding();
  return (
    <KeyboardAwareScrollView
      ref={ref}
      tabIndex={0}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      style={{ flex: 1 }}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View className="grow gap-3 px-4 pt-3.5" style={{ paddingBottom }}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}

/** Positions a screen's main action above the keyboard and the home indicator. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View
        className="flex-row items-center gap-4 border-t border-outline bg-surface px-4 pt-3"
        style={{ paddingBottom: insets.bottom + 12 }}
      >
        <CompactText>{children}</CompactText>
      </View>
    </KeyboardStickyView>
  );
}
