import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppDispatch, useAppSelector } from '@/store';
import { toastDismissed, type Toast } from '@/store/toast';
import { motion, SCREEN_GUTTER } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TOAST_DURATION_MS = 4500;
// Clears the tab bar with its disc, or a footer.
const BOTTOM_CLEARANCE = 92;

const TOAST_ICONS: Record<Toast['tone'], IconName> = {
  success: 'check-circle-outline',
  error: 'alert-circle-outline',
  offline: 'wifi-off',
  info: 'information-outline',
};

/** Shows the toast that `useToast` set. Its portal mounts last, above any open sheet or dialog. */
export function ToastHost(): ReactElement | null {
  const dispatch = useAppDispatch();
  const toast = useAppSelector((state) => state.toast.current);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => dispatch(toastDismissed()), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  if (!toast) return null;
  return (
    <Portal key={toast.message}>
      <Animated.View
        entering={FadeInDown.duration(motion.transitionDurationMs)}
        style={{
          position: 'absolute',
          left: SCREEN_GUTTER,
          right: SCREEN_GUTTER,
          bottom: Math.max(insets.bottom, keyboardHeight) + BOTTOM_CLEARANCE,
          pointerEvents: 'none',
        }}
      >
        <View
          role="alert"
          className="min-h-14 flex-row items-center gap-2.5 rounded-tile bg-text p-3.5"
        >
          <Icon name={TOAST_ICONS[toast.tone]} color="surface" />
          <Text color="surface" className="flex-1">
            {toast.message}
          </Text>
        </View>
      </Animated.View>
    </Portal>
  );
}
