import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { Divider } from './Divider';
import { PagedList } from './PagedList';
import { Skeleton, SkeletonBlock } from './Skeleton';
import { useColumn } from './useColumn';

const SKELETON_ROW_COUNT = 6;

function RowsSkeleton({ count }: { count: number }): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} className="flex-row gap-3 py-2.5">
          <SkeletonBlock className="h-12 w-12" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-4 w-2/5" />
            <SkeletonBlock className="h-3 w-3/5" />
            <SkeletonBlock className="h-3.5 w-4/5" />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

/** A `PagedList` of rows between hairlines. Unless it is empty, its surface fills the window. */
export function RowList<Item extends { id: string }>({
  renderItem,
  ...props
}: Omit<ComponentProps<typeof PagedList<Item>>, 'skeleton' | 'rowSkeleton'>): ReactElement {
  const { inset } = useColumn();
  const { query, items } = props;
  const isEmpty = items.length === 0 && (query.currentData !== undefined || Boolean(query.error));
  return (
    <View
      className={`flex-1 ${isEmpty ? 'bg-background' : 'bg-surface'}`}
      style={{ marginHorizontal: -inset, paddingHorizontal: inset }}
    >
      <PagedList
        {...props}
        skeleton={<RowsSkeleton count={SKELETON_ROW_COUNT} />}
        rowSkeleton={<RowsSkeleton count={1} />}
        renderItem={(item) => (
          <View className="gap-2.5">
            {item !== items[0] && <Divider />}
            {renderItem(item)}
          </View>
        )}
      />
    </View>
  );
}
