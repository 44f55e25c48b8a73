export { applyOpacity } from './colorVariables';
export { useColors, useIsDark } from './context';
export { ThemeProvider, type Appearance } from './ThemeProvider';
export * from './tokens';
export { useAppFonts } from './useAppFonts';
