import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { getSelectionClasses } from './OptionTile';
import { Text } from './Text';

type ChipProps = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  role?: 'radio' | 'checkbox';
};

export function Chip({
  label,
  isSelected,
  onPress,
  icon,
  role = 'radio',
}: ChipProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 justify-center py-1 active:opacity-70"
    >
      <View
        className={`min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 ${getSelectionClasses(isSelected)}`}
      >
        {icon && <Icon isInline name={icon} size={16} />}
        <Text variant="label" className="shrink">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
