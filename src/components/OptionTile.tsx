import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type OptionTileProps = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  description?: string;
  role?: 'radio' | 'checkbox';
  isDisabled?: boolean;
  className?: string;
};

export function getSelectionClasses(isSelected: boolean): string {
  return isSelected ? 'border-primary bg-primary-container' : 'border-outline bg-surface';
}

export function OptionTile({
  label,
  isSelected,
  onPress,
  icon,
  description,
  role = 'radio',
  isDisabled = false,
  className = 'flex-1',
}: OptionTileProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`min-h-11 items-center justify-center gap-1 rounded-card border px-2 py-2.5 active:opacity-70 ${getSelectionClasses(isSelected)} ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      {icon && <Icon name={icon} size={24} />}
      <Text variant="label" className="text-center">
        {label}
      </Text>
      {description && (
        <Text variant="caption" color="textSecondary" className="text-center">
          {description}
        </Text>
      )}
    </Pressable>
  );
}
