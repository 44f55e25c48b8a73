import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Divider, Skeleton, SkeletonBlock } from '@/components';

const CARD_KEYS = [1, 2];

function SummaryLines(): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <SkeletonBlock className="h-14 w-14" />
      <View className="flex-1 gap-2">
        <SkeletonBlock className="h-4 w-1/2" />
        <SkeletonBlock className="h-3 w-3/4" />
      </View>
      <SkeletonBlock className="h-6 w-12" />
    </View>
  );
}

/** The shape of a section of `RequestCard`s. */
export function HomeSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock className="my-0.5 h-5 w-2/5" />
      {CARD_KEYS.map((key) => (
        <Card key={key}>
          <SummaryLines />
          <Divider />
          <SkeletonBlock className="my-1.5 h-4 w-3/5" />
        </Card>
      ))}
    </Skeleton>
  );
}

/** The shape of the offers of a request. With `hasSummary`, the request's summary precedes them. */
export function OffersSkeleton({ hasSummary = false }: { hasSummary?: boolean }): ReactElement {
  return (
    <Skeleton>
      {hasSummary && (
        <Card>
          <SkeletonBlock className="h-5 w-3/5" />
          <SkeletonBlock className="h-5 w-4/5" />
        </Card>
      )}
      <SkeletonBlock className="my-1 h-5 w-1/4" />
      {CARD_KEYS.map((key) => (
        <Card key={key}>
          <SummaryLines />
          <SkeletonBlock className="h-5 w-2/3" />
          <View className="flex-row gap-1.5">
            <SkeletonBlock className="h-11 w-11" />
            <SkeletonBlock className="h-11 w-11" />
            <SkeletonBlock className="ml-auto h-11 w-24" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}
