import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { ColorName } from '@/theme';

import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';

const VARIANT_CLASSES = {
  primary: 'bg-primary',
  tonal: 'bg-surface-variant',
  overlay: 'bg-surface/90',
  plain: '',
};

type IconButtonProps = {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorName;
  badgeCount?: number;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'tonal',
  color = variant === 'primary' ? 'onPrimary' : 'text',
  badgeCount = 0,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${VARIANT_CLASSES[variant]} ${isDisabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} size={22} color={color} />
      <CountBadge count={badgeCount} className="absolute -right-0.5 -top-0.5" />
    </Pressable>
  );
}
