import { Children, type ReactElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Grid } from './Grid';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useHasLargeText } from './useHasLargeText';

type OptionTileProps = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  description?: string;
  role?: 'radio' | 'checkbox';
  isDisabled?: boolean;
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
}: OptionTileProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`min-h-11 flex-1 items-center gap-1 ${icon ? '' : 'justify-center'} rounded-card border px-2 py-2.5 active:opacity-70 ${getSelectionClasses(isSelected)} ${isDisabled ? 'opacity-40' : ''}`}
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

type OptionRowProps = { accessibilityLabel: string; children: ReactNode };

/** A radio group of `OptionTile`s in one row, or in one column with large text. */
export function OptionRow({ accessibilityLabel, children }: OptionRowProps): ReactElement {
  const columnCount = useHasLargeText() ? 1 : Children.count(children);
  return (
    <View role="radiogroup" aria-label={accessibilityLabel}>
      <Grid columnCount={columnCount}>{children}</Grid>
    </View>
  );
}
