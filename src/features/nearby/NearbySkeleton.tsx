import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Skeleton, SkeletonBlock } from '@/components';

export function NearbySkeleton(): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: 3 }, (_, index) => (
        <Card key={index}>
          <View className="flex-row gap-3">
            <SkeletonBlock className="h-[72px] w-[72px]" />
            <View className="flex-1 gap-2.5 py-1">
              <SkeletonBlock className="h-4 w-2/5" />
              <SkeletonBlock className="h-3 w-4/5" />
              <SkeletonBlock className="h-3 w-3/5" />
              <SkeletonBlock className="h-3" />
            </View>
          </View>
          <View className="flex-row items-center justify-between">
            <SkeletonBlock className="h-6 w-24" />
            <SkeletonBlock className="h-11 w-28" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}
