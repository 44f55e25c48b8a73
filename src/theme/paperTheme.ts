import { configureFonts, type MD3Theme } from 'react-native-paper';

import { applyOpacity } from './colorVariables';
import { darkColors, fontFamilies, lightColors, type Colors } from './tokens';

// Each family has a single weight, and Android ignores a custom font unless its weight is normal.
function createFont(fontFamily: string, fontSize: number, lineHeight: number) {
  return { fontFamily, fontSize, lineHeight, fontWeight: '400', letterSpacing: 0 } as const;
}

const baseFonts = configureFonts({
  config: { fontFamily: fontFamilies.medium, fontWeight: '400', letterSpacing: 0 },
});

const fonts: MD3Theme['fonts'] = {
  ...baseFonts,
  headlineSmall: createFont(fontFamilies.extrabold, 20, 28),
  titleLarge: createFont(fontFamilies.extrabold, 22, 30),
  titleMedium: createFont(fontFamilies.bold, 17, 24),
  titleSmall: createFont(fontFamilies.bold, 15, 22),
  labelLarge: createFont(fontFamilies.bold, 15, 20),
  bodyLarge: createFont(fontFamilies.medium, 15, 22),
};

function createPaperColors(colors: Colors): MD3Theme['colors'] {
  return {
    // Paper uses `primary` for text buttons and focused fields, where yellow lacks contrast.
    primary: colors.text,
    onPrimary: colors.surface,
    primaryContainer: colors.primaryContainer,
    onPrimaryContainer: colors.text,
    secondary: colors.secondary,
    onSecondary: colors.onSecondary,
    secondaryContainer: colors.primaryContainer,
    onSecondaryContainer: colors.text,
    tertiary: colors.info,
    onTertiary: colors.surface,
    tertiaryContainer: colors.infoContainer,
    onTertiaryContainer: colors.info,
    error: colors.error,
    onError: colors.surface,
    errorContainer: colors.errorContainer,
    onErrorContainer: colors.error,
    background: colors.background,
    onBackground: colors.text,
    surface: colors.surface,
    onSurface: colors.text,
    surfaceVariant: colors.surfaceVariant,
    onSurfaceVariant: colors.textSecondary,
    surfaceDisabled: applyOpacity(colors.text, 0.12),
    onSurfaceDisabled: applyOpacity(colors.text, 0.38),
    outline: colors.outline,
    outlineVariant: colors.outline,
    inverseSurface: colors.text,
    inverseOnSurface: colors.surface,
    inversePrimary: colors.primaryContainer,
    shadow: colors.scrim,
    scrim: colors.scrim,
    backdrop: applyOpacity(colors.scrim, 0.5),
    elevation: {
      level0: 'transparent',
      level1: colors.surface,
      level2: colors.surface,
      level3: colors.surface,
      level4: colors.surface,
      level5: colors.surface,
    },
  };
}

// PaperProvider supplies the other fields. Importing MD3LightTheme or MD3DarkTheme for them would
// bundle all of Paper, because its Babel plugin has no path for either.
type PaperTheme = Pick<MD3Theme, 'dark' | 'fonts' | 'colors'>;

export const lightPaperTheme: PaperTheme = {
  dark: false,
  fonts,
  colors: createPaperColors(lightColors),
};

export const darkPaperTheme: PaperTheme = {
  dark: true,
  fonts,
  colors: createPaperColors(darkColors),
};
