import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsDark } from '@/theme';

import { Text } from './Text';

/** A horizontal bar whose filled share is `fraction`, from 0 to 1. */
export function Meter({ fraction }: { fraction: number }): ReactElement {
  const isDark = useIsDark();
  return (
    <View className="h-2 overflow-hidden rounded-full bg-outline/60">
      <View
        className={`h-full rounded-full ${isDark ? 'bg-info' : 'bg-secondary'}`}
        style={{ width: `${100 * fraction}%` }}
      />
    </View>
  );
}

type MeterRowProps = {
  label: string;
  value: string;
  /** The filled share of the bar, from 0 to 1. */
  fraction: number;
};

/** A label and its value above a horizontal bar. */
export function MeterRow({ label, value, fraction }: MeterRowProps): ReactElement {
  return (
    <View accessible className="gap-1.5">
      <View className="flex-row items-end gap-3">
        <Text className="flex-1">{label}</Text>
        <Text variant="label" className="max-w-[60%] text-right">
          {value}
        </Text>
      </View>
      <Meter fraction={fraction} />
    </View>
  );
}
