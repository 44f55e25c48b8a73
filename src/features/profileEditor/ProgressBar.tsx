import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components';

type ProgressBarProps = { value: number; total: number; label: string };

/** One segment for each of `total` units, the first `value` of them filled. */
export function ProgressBar({ value, total, label }: ProgressBarProps): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={value}
      className="gap-1.5"
    >
      <View className="flex-row gap-1">
        {Array.from({ length: total }, (_, index) => (
          <View
            key={index}
            className={`h-1.5 flex-1 rounded-full ${index < value ? 'bg-primary' : 'bg-outline'}`}
          />
        ))}
      </View>
      <Text variant="captionBold" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}
