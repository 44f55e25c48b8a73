import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactElement } from 'react';

import { useColors, type ColorName } from '@/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

const INLINE_MAX_FONT_SCALE = 1.6;

type IconProps = {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Grows with the system's text size, like the text beside it. */
  isInline?: boolean;
};

/** Hidden from screen readers: the adjacent control or text provides the accessible name. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  color = 'text',
  isInline = false,
}: IconProps): ReactElement {
  return (
    <MaterialCommunityIcons
      name={name}
      size={size}
      color={useColors()[color]}
      allowFontScaling={isInline}
      maxFontSizeMultiplier={INLINE_MAX_FONT_SCALE}
      aria-hidden
    />
  );
});
