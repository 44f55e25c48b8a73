import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { useColors, type ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useHasLargeText } from './useHasLargeText';
import { usePressGuard } from './usePressGuard';

const VARIANT_STYLES = {
  primary: { container: 'bg-primary', color: 'onPrimary' },
  secondary: { container: 'border border-outline bg-surface', color: 'text' },
  tonal: { container: 'bg-surface-variant', color: 'text' },
  onHero: { container: 'bg-on-secondary/15', color: 'onSecondary' },
  danger: { container: 'bg-error-container', color: 'error' },
  text: { container: '', color: 'text' },
} satisfies Record<string, { container: string; color: ColorName }>;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_STYLES;
  size?: 'large' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers where several buttons share one. */
  accessibilityLabel?: string;
  className?: string;
};

/** A primary or danger button ignores presses just after it appears or its label changes. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  className = '',
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { container, color } = VARIANT_STYLES[variant];
  const isConfirming = variant === 'primary' || variant === 'danger';
  const isGuarded = usePressGuard(isConfirming ? `${label} ${accessibilityLabel}` : null);
  const isLarge = size === 'large';
  // With large text, the label needs the icon's width.
  const showsIcon = !useHasLargeText() && !isLoading;
  const padding = variant === 'text' ? 'px-2' : 'px-4';
  const shape = isLarge ? 'min-h-[50px] rounded-card' : 'min-h-11 rounded-xl';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading || isGuarded}
      onPress={() => onPress()}
      className={`max-w-full flex-row items-center justify-center gap-2 py-1.5 active:opacity-70 ${shape} ${padding} ${container} ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      {isLoading && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && showsIcon && <Icon name={icon} color={color} size={isLarge ? 20 : 18} />}
      <Text variant={isLarge ? 'button' : 'label'} color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
