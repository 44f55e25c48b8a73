import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components';

export function ProfileSkeleton(): ReactElement {
  return (
    <Skeleton>
      {/* The negative margins extend the cover to the edges of the screen. */}
      <View className="-mx-4 -mt-3.5 h-56 bg-outline/70" />
      <View className="flex-row items-center justify-between">
        <SkeletonBlock className="h-7 w-1/2" />
        <SkeletonBlock className="h-12 w-12" />
      </View>
      <SkeletonBlock className="h-14" />
      <SkeletonBlock className="h-4" />
      <SkeletonBlock className="h-4 w-2/3" />
      <View className="flex-row gap-1.5">
        <SkeletonBlock className="aspect-square flex-1" />
        <SkeletonBlock className="aspect-square flex-1" />
        <SkeletonBlock className="aspect-square flex-1" />
      </View>
    </Skeleton>
  );
}
