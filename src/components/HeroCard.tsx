import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { radii, useColors } from '@/theme';

type HeroCardProps = { children: ReactNode; className?: string; testID?: string };

/** The navy card for a screen's main fact. Its text uses `onSecondary` or `onSecondaryMuted`. */
export function HeroCard({
  children,
  className = 'gap-3 p-4',
  testID,
}: HeroCardProps): ReactElement {
  const { secondary, secondaryDark } = useColors();
  return (
    <LinearGradient
      colors={[secondary, secondaryDark]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ borderRadius: radii.card }}
    >
      <View className={className} testID={testID}>
        {children}
      </View>
    </LinearGradient>
  );
}
