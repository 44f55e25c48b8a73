import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import {
  createContext,
  use,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_GUTTER } from '@/theme';

import { DeferredContent } from './DeferredContent';
import { OfflineBanner } from './OfflineBanner';
import { ScrollContent } from './ScrollContent';
import { TAB_DISC_OVERHANG } from './TabBar';
import { CompactText } from './Text';
import { ToastBar } from './ToastBar';
import { useColumn } from './useColumn';
import { useRefreshControl } from './useRefreshControl';

// The offset between the focused field and the keyboard, for its counter, its error and the footer.
const KEYBOARD_CLEARANCE = 120;

const SetHasFooterContext = createContext<((hasFooter: boolean) => void) | null>(null);

/** Returns the height at the bottom of a screen that the tab bar's disc or the home indicator covers. */
function useBottomInset(): number {
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  const insets = useSafeAreaInsets();
  return isInTab ? TAB_DISC_OVERHANG : insets.bottom;
}

/** Returns the padding below the end of a screen's scrolling content. */
export function useBottomPadding(): number {
  return useBottomInset() + SCREEN_GUTTER;
}

type ScreenProps = {
  header?: ReactNode;
  updatedAt?: number;
  /** Shown for the first frame, in place of `children` that are slow to render. */
  skeleton?: ReactNode;
  children: ReactNode;
};

export function Screen({ header, updatedAt, skeleton, children }: ScreenProps): ReactElement {
  const { inset } = useColumn();
  const bottomInset = useBottomInset();
  const [hasFooter, setHasFooter] = useState(false);
  return (
    <View className="flex-1 bg-background">
      {header}
      <OfflineBanner updatedAt={updatedAt} />
      <View className="flex-1" style={{ marginHorizontal: inset }}>
        <SetHasFooterContext value={setHasFooter}>
          {skeleton ? <DeferredContent skeleton={skeleton}>{children}</DeferredContent> : children}
        </SetHasFooterContext>
      </View>
      {!hasFooter && <ToastBar bottomInset={bottomInset} />}
    </View>
  );
}

type ScreenScrollViewProps = {
  children: ReactNode;
  onRefresh?: () => unknown;
  ref?: RefObject<KeyboardAwareScrollViewRef | null>;
};

export function ScreenScrollView({
  children,
  onRefresh,
  ref,
}: ScreenScrollViewProps): ReactElement {
  const ownRef = useRef<KeyboardAwareScrollViewRef>(null);
  const scrollViewRef = ref ?? ownRef;
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = useBottomPadding();
  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      tabIndex={0}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      style={{ flex: 1 }}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <ScrollContent
        scrollViewRef={scrollViewRef}
        className="grow gap-3 px-4 pt-3.5"
        style={{ paddingBottom }}
      >
        {children}
      </ScrollContent>
    </KeyboardAwareScrollView>
  );
}

/** Positions a screen's main action above the keyboard and the home indicator. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const { inset } = useColumn();
  const setHasFooter = use(SetHasFooterContext);

  // The screen's toast bar moves into the footer, above its buttons.
  useLayoutEffect(() => {
    setHasFooter?.(true);
    return () => setHasFooter?.(false);
  }, [setHasFooter]);

  return (
    // The negative margin extends the bar from the screen's column to the window's edges.
    <KeyboardStickyView offset={{ opened: insets.bottom }} style={{ marginHorizontal: -inset }}>
      <ToastBar />
      <View
        className="flex-row items-center gap-4 border-t border-outline bg-surface pt-3"
        style={{ paddingHorizontal: inset + SCREEN_GUTTER, paddingBottom: insets.bottom + 12 }}
      >
        <CompactText>{children}</CompactText>
      </View>
    </KeyboardStickyView>
  );
}
