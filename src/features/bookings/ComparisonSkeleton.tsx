import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Skeleton, SkeletonBlock } from '@/components';

import { METRICS } from './offerRanking';

export function ComparisonSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Card>
        {METRICS.map((metric) => (
          <View key={metric} className="gap-2">
            <SkeletonBlock className="h-3 w-1/4" />
            <View className="flex-row gap-1.5">
              <SkeletonBlock className="h-12 flex-1" />
              <SkeletonBlock className="h-12 flex-1" />
              <SkeletonBlock className="h-12 flex-1" />
            </View>
          </View>
        ))}
      </Card>
    </Skeleton>
  );
}
