import type { ColorName } from '@/theme';

export type Tone = 'neutral' | 'success' | 'warning' | 'error' | 'info';

export const TONE_STYLES: Record<Tone, { background: string; color: ColorName }> = {
  neutral: { background: 'bg-surface-variant', color: 'textSecondary' },
  success: { background: 'bg-success-container', color: 'success' },
  warning: { background: 'bg-warning-container', color: 'warning' },
  error: { background: 'bg-error-container', color: 'error' },
  info: { background: 'bg-info-container', color: 'info' },
};
