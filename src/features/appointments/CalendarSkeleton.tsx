import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Skeleton, SkeletonBlock } from '@/components';

const DAY_COUNT = 3;

export function CalendarSkeleton(): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: DAY_COUNT }, (_, index) => (
        <View key={index} className="gap-2.5 pb-1">
          <SkeletonBlock className="my-0.5 h-5 w-2/5" />
          <Card className="flex-row items-center gap-4 p-4">
            <SkeletonBlock className="h-9 w-12" />
            <View className="flex-1 gap-2">
              <SkeletonBlock className="h-4 w-3/5" />
              <SkeletonBlock className="h-3 w-4/5" />
            </View>
            <SkeletonBlock className="h-5 w-9" />
          </Card>
        </View>
      ))}
    </Skeleton>
  );
}
