import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppDispatch, useAppSelector } from '@/store';
import { selectToastClearance, toastDismissed, type Toast } from '@/store/toast';
import { selectWrites } from '@/store/writes';
import { motion, SCREEN_GUTTER } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useColumn } from './useColumn';
import { WriteBanner } from './WriteBanner';

const TOAST_DURATION_MS = 4500;
// Exceeds the height by which the tab bar's disc protrudes.
const EDGE_MARGIN = 16;

const TOAST_ICONS: Record<Toast['tone'], IconName> = {
  success: 'check-circle-outline',
  error: 'alert-circle-outline',
  offline: 'wifi-off',
  info: 'information-outline',
};

const styles = StyleSheet.create({
  stack: { position: 'absolute', left: 0, right: 0, gap: 8, pointerEvents: 'box-none' },
});

function ToastRow({ toast }: { toast: Toast }): ReactElement {
  const dispatch = useAppDispatch();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => dispatch(toastDismissed()), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  return (
    <Animated.View
      entering={FadeInDown.duration(motion.transitionDurationMs)}
      style={{ pointerEvents: 'none' }}
    >
      <View
        role="alert"
        className="max-w-full flex-row items-center gap-2.5 self-center rounded-card bg-text px-3.5 py-2.5"
      >
        <Icon name={TOAST_ICONS[toast.tone]} color="surface" />
        <Text color="surface" className="shrink">
          {toast.message}
        </Text>
      </View>
    </Animated.View>
  );
}

/** Shows the toast that `useToast` set, and the write banner. */
export function ToastHost(): ReactElement | null {
  const toast = useAppSelector((state) => state.toast.current);
  const hasWrites = useAppSelector((state) => selectWrites(state).length > 0);
  const clearance = useAppSelector(selectToastClearance);
  const hasOverlay = useAppSelector((state) => state.overlays.length > 0);
  const { inset } = useColumn();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);

  if (!toast && !hasWrites) return null;
  // A sheet or dialog has its fields and buttons at the bottom, and its backdrop at the top.
  const position = hasOverlay
    ? { top: insets.top + EDGE_MARGIN }
    : { bottom: Math.max(insets.bottom, keyboardHeight) + clearance + EDGE_MARGIN };
  return (
    // A new key mounts the portal last, above any open sheet or dialog.
    <Portal key={toast?.message}>
      <View
        testID="toasts"
        style={[styles.stack, position, { marginHorizontal: inset + SCREEN_GUTTER }]}
      >
        {toast && <ToastRow toast={toast} />}
        <WriteBanner />
      </View>
    </Portal>
  );
}
