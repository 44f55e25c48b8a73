import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type ActionRowProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDestructive?: boolean;
};

/** A row without a background, for a rare or destructive action. */
export function ActionRow({ icon, label, onPress, isDestructive }: ActionRowProps): ReactElement {
  const color = isDestructive ? 'error' : 'text';
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-11 flex-row items-center gap-3 px-3 py-1.5 active:opacity-60"
    >
      <Icon isInline name={icon} color={color} />
      <Text variant="label" color={color} className="min-w-0 flex-1">
        {label}
      </Text>
    </Pressable>
  );
}
