import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Text, type IconName } from '@/components';

type FactRowProps = { icon: IconName; value: string; detail?: string | null };

export function FactRow({ icon, value, detail }: FactRowProps): ReactElement {
  return (
    <View className="flex-row items-start gap-2.5">
      <Icon name={icon} size={20} color="textSecondary" />
      <View className="flex-1">
        <Text variant="label">{value}</Text>
        {detail ? (
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
