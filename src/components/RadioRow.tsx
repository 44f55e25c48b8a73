import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { getSelectionClasses } from './OptionTile';
import { Text } from './Text';

type RadioRowProps = {
  label: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
};

/** A full-width radio button, for a choice that is a sentence. */
export function RadioRow({ label, description, isSelected, onPress }: RadioRowProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={`min-h-12 flex-row items-center gap-3 rounded-card border px-3 py-2 active:opacity-70 ${getSelectionClasses(isSelected)}`}
    >
      <Icon name={isSelected ? 'radiobox-marked' : 'radiobox-blank'} />
      <View className="flex-1">
        <Text variant="label">{label}</Text>
        {description && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
