import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactElement } from 'react';

import { useColors, type ColorName } from '@/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** Hidden from screen readers: the adjacent control or text provides the accessible name. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  color = 'text',
}: IconProps): ReactElement {
  return <MaterialCommunityIcons name={name} size={size} color={useColors()[color]} aria-hidden />;
});
