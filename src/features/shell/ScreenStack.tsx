import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

/** A stack whose screens render their own headers. */
export function ScreenStack({ children }: { children?: ReactNode }): ReactElement {
  return <Stack screenOptions={{ headerShown: false }}>{children}</Stack>;
}
