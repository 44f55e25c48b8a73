import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { useColors } from '@/theme';

/** A stack whose screens draw their own headers. */
export function ScreenStack({ children }: { children?: ReactNode }): ReactElement {
  const contentStyle = { backgroundColor: useColors().background };
  return <Stack screenOptions={{ headerShown: false, contentStyle }}>{children}</Stack>;
}
