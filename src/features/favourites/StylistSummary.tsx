import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Stylist } from '@/api';
import { Avatar, Icon, Rating, Text } from '@/components';

import { useVisitLabel } from './useVisitLabel';

type StylistSummaryProps = { stylist: Stylist; name: string };

/** The avatar and `name`, with the last visit or else the rating. */
export function StylistSummary({ stylist, name }: StylistSummaryProps): ReactElement {
  const { displayName, avatar, ratingAvg, ratingCount } = stylist.professional;
  const visitLabel = useVisitLabel(stylist.lastVisit);
  return (
    <View className="flex-row items-center gap-2.5">
      <View>
        <Avatar name={displayName} image={avatar} />
        {stylist.isFavourite && (
          <View className="absolute -bottom-1 -right-1 rounded-full bg-surface p-[3px]">
            <Icon name="heart" size={12} color="error" />
          </View>
        )}
      </View>
      <View className="flex-1">
        <Text variant="subheading" numberOfLines={2}>
          {name}
        </Text>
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
