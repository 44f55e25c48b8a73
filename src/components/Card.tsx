import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type ViewStyle } from 'react-native';

import { applyOpacity, useColors, type ColorName } from '@/theme';

const ACCENT_COLORS = {
  primary: 'primary',
  success: 'successAccent',
  neutral: 'neutralAccent',
  error: 'error',
} satisfies Record<string, ColorName>;

export type CardAccent = keyof typeof ACCENT_COLORS;

type CardProps = {
  children: ReactNode;
  /** Colours the leading edge. */
  accent?: CardAccent;
  /** Makes the whole card one button. A card with buttons of its own uses `CardButton` instead. */
  onPress?: () => void;
  className?: string;
  testID?: string;
};

export function Card({
  children,
  accent,
  onPress,
  className = 'gap-2.5 p-3',
  testID,
}: CardProps): ReactElement {
  const colors = useColors();
  const classes = `rounded-card border border-outline bg-surface ${className}`;
  const style: ViewStyle = {
    boxShadow: `0 1px 4px ${applyOpacity(colors.scrim, 0.06)}`,
    ...(accent && { borderLeftWidth: 3, borderLeftColor: colors[ACCENT_COLORS[accent]] }),
  };
  return onPress ? (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`active:opacity-80 ${classes}`}
      style={style}
      testID={testID}
    >
      {children}
    </Pressable>
  ) : (
    <View className={classes} style={style} testID={testID}>
      {children}
    </View>
  );
}

type CardButtonProps = { children: ReactNode; onPress: () => void; className?: string };

/** A tappable region of a card. Screen readers cannot focus a button inside another button. */
export function CardButton({
  children,
  onPress,
  className = 'gap-2.5',
}: CardButtonProps): ReactElement {
  return (
    <Pressable role="button" onPress={() => onPress()} className={`active:opacity-70 ${className}`}>
      {children}
    </Pressable>
  );
}
