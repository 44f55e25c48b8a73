import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme, vars } from 'nativewind';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { createColorVariables } from './colorVariables';
import { IsDarkContext } from './context';
import { darkPaperTheme, lightPaperTheme } from './paperTheme';
import { darkColors, lightColors } from './tokens';

export type Appearance = 'system' | 'light' | 'dark';

type ThemeProviderProps = { appearance: Appearance; children: ReactNode };

const lightVariables = vars(createColorVariables(lightColors));
const darkVariables = vars(createColorVariables(darkColors));

/** Paper's portals render here, so they receive only the contexts provided above this one. */
export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactElement {
  const systemColorScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemColorScheme : appearance) === 'dark';

  // Applies the choice to system UI too: the keyboard, pickers and share sheets.
  useEffect(() => {
    colorScheme.set(appearance);
  }, [appearance]);

  useEffect(() => {
    void setBackgroundColorAsync((isDark ? darkColors : lightColors).background);
  }, [isDark]);

  return (
    <IsDarkContext value={isDark}>
      <View className="flex-1 bg-background" style={isDark ? darkVariables : lightVariables}>
        <PaperProvider theme={isDark ? darkPaperTheme : lightPaperTheme}>{children}</PaperProvider>
      </View>
    </IsDarkContext>
  );
}
