import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactElement } from 'react';

import { SheetHost } from '@/components';
import { useAppSelector } from '@/store';
import { useColors, useIsDark } from '@/theme';

import { LinkAfterSignIn } from './LinkAfterSignIn';
import { PathnameTracker } from './PathnameTracker';
import { ScreenStack } from './ScreenStack';
import { SessionEffects } from './SessionEffects';
import { useUncaughtErrors } from './useUncaughtErrors';

/** Each route group exists only for the role that may use it. */
export function RootLayout(): ReactElement {
  const role = useAppSelector((state) => state.session.account?.role);
  const accountId = useAppSelector((state) => state.session.account?.id);
  useUncaughtErrors();
  const isDark = useIsDark();
  const { background } = useColors();
  // The native stack renders the theme's background, which is visible between screens in a transition.
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background } };
  }, [background, isDark]);

  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <SheetHost>
        <ScreenStack>
          <Stack.Screen name="index" />
          <Stack.Protected guard={role === undefined}>
            <Stack.Screen name="(auth)" />
          </Stack.Protected>
          <Stack.Protected guard={role === 'client'}>
            <Stack.Screen name="(client)" />
          </Stack.Protected>
          <Stack.Protected guard={role === 'professional'}>
            <Stack.Screen name="(professional)" />
          </Stack.Protected>
          <Stack.Protected guard={role === 'moderator'}>
            <Stack.Screen name="(moderator)" />
          </Stack.Protected>
          <Stack.Protected guard={role !== undefined}>
            <Stack.Screen name="(shared)" />
          </Stack.Protected>
        </ScreenStack>
      </SheetHost>
      <PathnameTracker />
      <LinkAfterSignIn role={role} />
      {accountId && <SessionEffects key={accountId} />}
    </ThemeProvider>
  );
}
