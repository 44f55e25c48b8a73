import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Skeleton, SkeletonBlock } from '@/components';

import { METRICS } from './offerRanking';

export function ComparisonSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock className="h-36" />
      <Card>
        {METRICS.map((metric) => (
          <View key={metric} className="gap-2">
            <SkeletonBlock className="h-3 w-1/4" />
            <View className="flex-row gap-1.5">
              <SkeletonBlock className="h-6 flex-1" />
              <SkeletonBlock className="h-6 flex-1" />
              <SkeletonBlock className="h-6 flex-1" />
            </View>
          </View>
        ))}
      </Card>
    </Skeleton>
  );
}
