import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PortfolioImage } from '@/api';
import { Icon, RemoteImage, type IconName } from '@/components';
import { applyOpacity, useColors } from '@/theme';

const HERO_HEIGHT = 176;
const HERO_PHOTO_COUNT = 3;
const PATTERN_ICONS: IconName[] = [
  'hair-dryer-outline',
  'content-cut',
  'palette-outline',
  'lotion-outline',
  'mirror',
];

function IconPattern(): ReactElement {
  return (
    <View className="flex-1 flex-row items-end justify-around pb-8 opacity-30">
      {PATTERN_ICONS.map((name, index) => (
        <View key={name} className={index % 2 === 0 ? '-rotate-12' : 'mb-12 rotate-12'}>
          <Icon name={name} size={52} color="onSecondary" />
        </View>
      ))}
    </View>
  );
}

export function ProfileHero({ portfolio }: { portfolio: PortfolioImage[] }): ReactElement {
  const { header } = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View
      aria-hidden
      className="flex-row bg-secondary"
      style={{ height: HERO_HEIGHT + insets.top }}
    >
      {portfolio.length === 0 && <IconPattern />}
      {portfolio.slice(0, HERO_PHOTO_COUNT).map(({ id, image }) => (
        <RemoteImage key={id} file={image} resolution="full" style={{ flex: 1 }} />
      ))}
      {/* Keeps the status bar legible over any photo. */}
      <LinearGradient
        colors={[applyOpacity(header, 0.85), applyOpacity(header, 0)]}
        style={{ position: 'absolute', top: 0, left: 0, right: 0, height: insets.top * 1.5 }}
      />
    </View>
  );
}
