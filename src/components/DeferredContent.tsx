import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_GUTTER } from '@/theme';

import { useIsFirstFrame } from './useIsFirstFrame';

function SkeletonFrame({ children }: { children: ReactNode }): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + SCREEN_GUTTER;
  return (
    <View className="flex-1 gap-3 overflow-hidden px-4 pt-3.5" style={{ paddingBottom }}>
      {children}
    </View>
  );
}

type DeferredContentProps = {
  skeleton: ReactNode;
  /** Keeps the skeleton after the first frame. */
  isLoading?: boolean;
  children: ReactNode;
};

/**
 * The body of a screen. It mounts as `skeleton` and renders `children` a frame later, so that
 * the tap that opened the screen does not wait for them.
 */
export function DeferredContent({
  skeleton,
  isLoading = false,
  children,
}: DeferredContentProps): ReactNode {
  const isFirstFrame = useIsFirstFrame();
  return isFirstFrame || isLoading ? <SkeletonFrame>{skeleton}</SkeletonFrame> : children;
}
