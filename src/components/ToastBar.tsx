import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useAppSelector } from '@/store';
import { selectToast } from '@/store/toast';
import { selectWrites } from '@/store/writes';
import { SCREEN_GUTTER } from '@/theme';

import { CompactText } from './Text';
import { ToastRow } from './ToastRow';
import { useColumn } from './useColumn';
import { FailedWriteBanner, RunningWriteBanner } from './WriteBanner';
import { useWriteFailure, useWriteGroup } from './writeGroups';

type ToastBarProps = {
  /** The space below the messages, such as that of the home indicator. */
  bottomInset?: number;
};

function ToastBarContent({ bottomInset = 0 }: ToastBarProps): ReactElement | null {
  const isFocused = useIsFocused();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { inset } = useColumn();
  const toast = useAppSelector((state) => (state.overlays.length > 0 ? null : selectToast(state)));
  const failure = useWriteFailure();
  const runningGroup = useWriteGroup('running');
  if (!isFocused || isKeyboardVisible || !(toast || failure || runningGroup)) return null;
  return (
    <View
      testID="toast-bar"
      className="gap-2 border-t border-outline bg-background pt-2.5"
      style={{ paddingHorizontal: inset + SCREEN_GUTTER, paddingBottom: bottomInset + 10 }}
    >
      {toast && <ToastRow toast={toast} />}
      <CompactText>
        {failure && <FailedWriteBanner {...failure} />}
        {runningGroup && <RunningWriteBanner title={runningGroup.title} />}
      </CompactText>
    </View>
  );
}

/**
 * Shows the toast and the write banners below a screen's content. It takes space from the scroll view
 * above it, so it covers nothing. `Screen` and `ScreenFooter` include it. It is hidden while the
 * keyboard is open, because above the keyboard it would cover the focused field.
 */
export function ToastBar(props: ToastBarProps): ReactElement | null {
  const hasMessages = useAppSelector(
    (state) => selectToast(state) !== null || selectWrites(state).length > 0,
  );
  return hasMessages ? <ToastBarContent {...props} /> : null;
}
