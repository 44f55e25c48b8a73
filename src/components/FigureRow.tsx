import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useHasLargeText } from './useHasLargeText';

export type Figure = { value: string; label: string; icon?: IconName };

type FigureRowProps = { figures: Figure[]; isOnHero?: boolean };

/** Up to three figures in equal columns, each above its label. Large text stacks them. */
export function FigureRow({ figures, isOnHero = false }: FigureRowProps): ReactElement {
  const isStacked = useHasLargeText();
  return (
    <View className={isStacked ? 'gap-3' : 'flex-row gap-2'}>
      {figures.map(({ value, label, icon }) => (
        <View key={label} accessible className={`items-center ${isStacked ? '' : 'flex-1'}`}>
          <View className="flex-row items-center gap-1">
            {icon && <Icon isInline name={icon} size={16} color="star" />}
            <Text
              variant={isOnHero ? 'title' : 'heading'}
              color={isOnHero ? 'onSecondary' : 'text'}
              className="shrink text-center"
            >
              {value}
            </Text>
          </View>
          <Text
            variant="caption"
            color={isOnHero ? 'onSecondaryMuted' : 'textSecondary'}
            className="text-center"
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
