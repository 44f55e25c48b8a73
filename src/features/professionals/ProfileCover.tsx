import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PortfolioImage } from '@/api';
import { CompactText, Icon, RemoteImage, Text, type IconName } from '@/components';
import { applyOpacity, useColors } from '@/theme';

const PHOTO_COVER_HEIGHT = 300;
const PATTERN_COVER_HEIGHT = 176;
const PATTERN_ICONS: IconName[] = [
  'hair-dryer-outline',
  'content-cut',
  'palette-outline',
  'lotion-outline',
  'mirror',
];

type ProfileCoverProps = { portfolio: PortfolioImage[]; onOpenPhoto: (index: number) => void };

/** Returns the height below the status bar. */
export function getCoverHeight(portfolio: PortfolioImage[]): number {
  return portfolio.length > 0 ? PHOTO_COVER_HEIGHT : PATTERN_COVER_HEIGHT;
}

function IconPattern(): ReactElement {
  return (
    <View className="flex-1 flex-row items-end justify-around pb-8 opacity-30">
      {PATTERN_ICONS.map((name, index) => (
        <View key={name} className={index % 2 === 0 ? '-rotate-12' : 'mb-7 rotate-12'}>
          <Icon name={name} size={44} color="onSecondary" />
        </View>
      ))}
    </View>
  );
}

function PhotoPager({ portfolio, onOpenPhoto }: ProfileCoverProps): ReactElement {
  const { t } = useTranslation('professionals');
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [pageIndex, setPageIndex] = useState(0);
  const total = portfolio.length;
  return (
    <View
      className="flex-1"
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      {size.width > 0 && (
        <FlatList
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          data={portfolio}
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_items, index) => ({
            index,
            length: size.width,
            offset: index * size.width,
          })}
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) =>
            setPageIndex(Math.max(0, Math.round(nativeEvent.contentOffset.x / size.width)))
          }
          renderItem={({ item, index }) => (
            <Pressable
              role="button"
              aria-label={t('coverPosition', { position: index + 1, total })}
              onPress={() => onOpenPhoto(index)}
              className="active:opacity-90"
            >
              <RemoteImage file={item.image} resolution="full" style={size} />
            </Pressable>
          )}
        />
      )}
      {total > 1 && (
        <View aria-hidden className="absolute bottom-8 right-4 rounded-lg bg-scrim/70 px-2 py-0.5">
          <CompactText>
            <Text variant="captionBold" color="onScrim">
              {Math.min(pageIndex + 1, total)} / {total}
            </Text>
          </CompactText>
        </View>
      )}
    </View>
  );
}

export function ProfileCover(props: ProfileCoverProps): ReactElement {
  const { header } = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View className="bg-secondary" style={{ height: getCoverHeight(props.portfolio) + insets.top }}>
      {props.portfolio.length > 0 ? <PhotoPager {...props} /> : <IconPattern />}
      {/* Keeps the status bar legible over any photo. */}
      <LinearGradient
        colors={[applyOpacity(header, 0.85), applyOpacity(header, 0)]}
        style={{ position: 'absolute', top: 0, left: 0, right: 0, height: insets.top * 1.5 }}
      />
    </View>
  );
}
