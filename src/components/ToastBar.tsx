import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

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
  /** False inside a view that already follows the keyboard. */
  followsKeyboard?: boolean;
};

function ToastBarContent({
  bottomInset = 0,
  followsKeyboard = true,
}: ToastBarProps): ReactElement | null {
  const isFocused = useIsFocused();
  const { inset } = useColumn();
  const toast = useAppSelector((state) => (state.overlays.length > 0 ? null : selectToast(state)));
  const failure = useWriteFailure();
  const runningGroup = useWriteGroup('running');
  if (!isFocused || !(toast || failure || runningGroup)) return null;
  return (
    <KeyboardStickyView enabled={followsKeyboard} offset={{ opened: bottomInset }}>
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
    </KeyboardStickyView>
  );
}

/**
 * Shows the toast and the write banners below a screen's content. It takes space from the scroll view
 * above it, so it covers nothing. `Screen` and `ScreenFooter` include it.
 */
export function ToastBar(props: ToastBarProps): ReactElement | null {
  const hasMessages = useAppSelector(
    (state) => selectToast(state) !== null || selectWrites(state).length > 0,
  );
  return hasMessages ? <ToastBarContent {...props} /> : null;
}
