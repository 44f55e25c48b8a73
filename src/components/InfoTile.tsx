import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type InfoTileProps = {
  icon: IconName;
  label: string;
  value: string;
  detail?: string | null;
  trailing?: ReactNode;
  className?: string;
};

export function InfoTile({
  icon,
  label,
  value,
  detail,
  trailing,
  className = '',
}: InfoTileProps): ReactElement {
  return (
    <View
      className={`flex-row items-center gap-2 rounded-tile bg-surface-variant p-2 ${className}`}
    >
      <View className="h-7 w-7 items-center justify-center rounded-lg bg-primary">
        <Icon name={icon} size={16} color="onPrimary" />
      </View>
      <View className="flex-1">
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text variant="label">{value}</Text>
        {detail ? (
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}
