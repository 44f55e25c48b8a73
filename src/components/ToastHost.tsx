import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppDispatch, useAppSelector } from '@/store';
import { selectToast, toastDismissed, toastInsetChanged, type Toast } from '@/store/toast';
import { SCREEN_GUTTER } from '@/theme';

import { ToastRow } from './ToastRow';
import { useAnnouncement } from './useAnnouncement';
import { useColumn } from './useColumn';
import { useWriteFailure } from './writeGroups';

const MIN_DURATION_MS = 4500;
const READING_MS_PER_CHARACTER = 70;

/** Reports its height as the toast inset, which sheets and dialogs leave free. */
function OverlayToast({ toast }: { toast: Toast }): ReactElement {
  const dispatch = useAppDispatch();
  const { inset } = useColumn();
  const insets = useSafeAreaInsets();
  useEffect(() => () => void dispatch(toastInsetChanged(0)), [dispatch]);
  return (
    <View
      testID="overlay-toast"
      className="absolute inset-x-0 py-2"
      style={{ top: insets.top, paddingHorizontal: inset + SCREEN_GUTTER, pointerEvents: 'none' }}
      onLayout={(event) => dispatch(toastInsetChanged(event.nativeEvent.layout.height))}
    >
      <ToastRow toast={toast} />
    </View>
  );
}

/**
 * Announces toasts and failed writes once, whichever screens show them, and dismisses toasts.
 * Shows the toast while an overlay or the keyboard covers the screen's `ToastBar`.
 */
export function ToastHost(): ReactElement | null {
  const dispatch = useAppDispatch();
  const toast = useAppSelector(selectToast);
  const overlayId = useAppSelector((state) => state.overlays.at(-1));
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const failure = useWriteFailure();
  useAnnouncement(failure && `${failure.title}. ${failure.message}`);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = Math.max(MIN_DURATION_MS, toast.message.length * READING_MS_PER_CHARACTER);
    const timer = setTimeout(() => dispatch(toastDismissed()), durationMs);
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  if (!toast || !(overlayId || isKeyboardVisible)) return null;
  return (
    // A new key mounts the portal last, above the top overlay.
    <Portal key={overlayId}>
      <OverlayToast toast={toast} />
    </Portal>
  );
}
