import { Slot } from 'expo-router';
import type { ReactElement } from 'react';

import { ThemeProvider, useAppFonts } from '@/theme';

export default function RootLayout(): ReactElement | null {
  const areFontsReady = useAppFonts();
  return areFontsReady ? (
    <ThemeProvider appearance="system">
      <Slot />
    </ThemeProvider>
  ) : null;
}
