/** Design tokens. The Tailwind configuration and the Paper theme are both derived from this file. */

const brandColors = {
  primary: '#FACC15',
  onPrimary: '#000000',
  secondary: '#173D62',
  secondaryDark: '#0F2942',
  onSecondary: '#FFFFFF',
  onSecondaryMuted: '#C9D6E4',
  star: '#F59E0B',
  successAccent: '#22C55E',
  neutralAccent: '#9CA3AF',
  badge: '#B91C1C',
  onBadge: '#FFFFFF',
  scrim: '#000000',
  onScrim: '#FFFFFF',
};

export const lightColors = {
  ...brandColors,
  background: '#F5F7FA',
  header: '#FFFFFF',
  surface: '#FFFFFF',
  surfaceVariant: '#F1F5F9',
  outline: '#E2E8F0',
  text: '#111827',
  textSecondary: '#555F6D',
  primaryContainer: '#FEF9C3',
  success: '#15803D',
  successContainer: '#DCFCE7',
  warning: '#92400E',
  warningContainer: '#FEF3C7',
  error: '#B91C1C',
  errorContainer: '#FEE2E2',
  info: '#1D4ED8',
  infoContainer: '#DBEAFE',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...brandColors,
  background: '#151618',
  header: '#0D0D12',
  surface: '#1A1B25',
  surfaceVariant: '#1E293B',
  outline: '#334155',
  text: '#FFFFFF',
  textSecondary: '#AAB2C0',
  primaryContainer: '#3A3415',
  success: '#86EFAC',
  successContainer: '#14321F',
  warning: '#FCD34D',
  warningContainer: '#3A2E10',
  error: '#FCA5A5',
  errorContainer: '#3B1717',
  info: '#93C5FD',
  infoContainer: '#172A4A',
};

export const fontFamilies = {
  medium: 'Manrope_500Medium',
  bold: 'Manrope_700Bold',
  extrabold: 'Manrope_800ExtraBold',
  wordmark: 'DancingScript_700Bold',
};

export const radii = { tile: 10, card: 14, sheet: 24 };

export const SCREEN_GUTTER = 16;
export const MAX_COLUMN_WIDTH = 560;
export const MIN_TOUCH_TARGET_SIZE = 44;

export const motion = {
  tabSpring: { damping: 18, stiffness: 260, mass: 0.65 },
  transitionDurationMs: 260,
};
