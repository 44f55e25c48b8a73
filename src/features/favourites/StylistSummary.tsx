import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Stylist } from '@/api';
import { Avatar, Icon, Rating, Text } from '@/components';

import { useVisitLabel } from './useVisitLabel';

/** The avatar and name, with the last visit or else the rating. */
export function StylistSummary({ stylist }: { stylist: Stylist }): ReactElement {
  const { displayName, avatar, ratingAvg, ratingCount } = stylist.professional;
  const visitLabel = useVisitLabel(stylist.lastVisit);
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={displayName} image={avatar} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-1">
          <Text variant="subheading" numberOfLines={2} className="shrink">
            {displayName}
          </Text>
          {stylist.isFavourite && <Icon name="heart" size={14} color="error" />}
        </View>
        {visitLabel ? (
          <Text variant="caption" color="textSecondary">
            {visitLabel}
          </Text>
        ) : (
          <Rating average={ratingAvg} count={ratingCount} />
        )}
      </View>
    </View>
  );
}
