import { memo, useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Card } from './Card';

const SHIMMER_DURATION_MS = 800;

/** Wraps placeholder shapes in one shimmer. Reanimated stops it under the reduced-motion setting. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: SHIMMER_DURATION_MS }), -1, true));
  }, [opacity]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[{ gap: 12 }, style]}
    >
      {children}
    </Animated.View>
  );
}

export const SkeletonBlock = memo(function SkeletonBlock({
  className,
}: {
  className: string;
}): ReactElement {
  return <View className={`rounded-tile bg-outline/70 ${className}`} />;
});

type CardsSkeletonProps = { count?: number; hasBody?: boolean };

/** The shape of a list of cards: a thumbnail and two lines; with `hasBody`, text and a button too. */
export const CardsSkeleton = memo(function CardsSkeleton({
  count = 3,
  hasBody = false,
}: CardsSkeletonProps): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <View className="flex-row items-center gap-3">
            <SkeletonBlock className="h-12 w-12" />
            <View className="flex-1 gap-2">
              <SkeletonBlock className="h-4 w-1/2" />
              <SkeletonBlock className="h-3 w-3/4" />
            </View>
          </View>
          {hasBody && (
            <>
              <SkeletonBlock className="h-3" />
              <SkeletonBlock className="h-3 w-2/3" />
              <SkeletonBlock className="h-11" />
            </>
          )}
        </Card>
      ))}
    </Skeleton>
  );
});

/** The shape of a screen that starts with a `HeroCard`. */
export const HeroSkeleton = memo(function HeroSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock className="h-[236px]" />
      <Card className="gap-2 p-4">
        <SkeletonBlock className="h-24" />
        <SkeletonBlock className="h-4 w-2/3" />
        <SkeletonBlock className="h-3 w-1/3" />
      </Card>
      <Card className="gap-2 p-4">
        <SkeletonBlock className="h-5 w-1/2" />
        <SkeletonBlock className="h-3 w-3/4" />
      </Card>
    </Skeleton>
  );
});
