import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RowBody, Text } from '@/components';
import { useFormatters } from '@/i18n';
import { useNow } from '@/utils/useNow';

type CardHeadingProps = { leading: ReactNode; title: string; subtitle: string; time: string };

export function CardHeading({ leading, title, subtitle, time }: CardHeadingProps): ReactElement {
  const { formatTimeAgo } = useFormatters();
  const now = useNow();
  return (
    <View className="flex-row flex-wrap items-center gap-3">
      {leading}
      <RowBody>
        <Text role="heading" variant="subheading">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      </RowBody>
      <Text variant="caption" color="textSecondary" className="self-start pt-0.5">
        {formatTimeAgo(time, now)}
      </Text>
    </View>
  );
}
