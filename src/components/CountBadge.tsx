import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

const MAX_COUNT = 99;

type CountBadgeProps = { count: number; variant?: 'alert' | 'primary'; className?: string };

/** Renders nothing for 0. Its parent's accessible name states the count. */
export function CountBadge({
  count,
  variant = 'alert',
  className = '',
}: CountBadgeProps): ReactElement | null {
  if (count === 0) return null;
  const isAlert = variant === 'alert';
  const shape = isAlert ? 'min-w-[18px] bg-badge px-1' : 'min-w-[23px] bg-primary px-1.5 py-[3px]';
  return (
    <View className={`items-center rounded-full ${shape} ${className}`}>
      <Text
        variant="captionBold"
        color={isAlert ? 'onBadge' : 'onPrimary'}
        maxFontSizeMultiplier={1.3}
      >
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}
