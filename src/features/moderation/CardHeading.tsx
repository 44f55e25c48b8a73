import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { CardButton, Icon, RowBody, Text, type IconName } from '@/components';
import { useFormatters } from '@/i18n';
import { useNow } from '@/utils/useNow';

import { openAccount } from './navigation';

const ROW_CLASSES = 'min-h-11 flex-row flex-wrap items-center gap-x-3';

export function HeadingIcon({ name }: { name: IconName }): ReactElement {
  return (
    <View className="h-11 w-11 items-center justify-center rounded-xl bg-surface-variant">
      <Icon name={name} size={22} />
    </View>
  );
}

type CardHeadingProps = {
  leading: ReactNode;
  title: string;
  subtitle: string;
  time: string;
  /** The account that a press opens. */
  userId?: string;
};

export function CardHeading({
  leading,
  title,
  subtitle,
  time,
  userId,
}: CardHeadingProps): ReactElement {
  const { formatTimeAgo } = useFormatters();
  const now = useNow();
  const content = (
    <>
      {leading}
      <RowBody>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Text role="heading" variant="subheading" className="min-w-0 shrink">
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatTimeAgo(time, now)}
          </Text>
        </View>
        <View className="flex-row items-center">
          <Text variant="caption" color="textSecondary" className="min-w-0 shrink">
            {subtitle}
          </Text>
          {userId && <Icon name="chevron-right" size={16} color="textSecondary" />}
        </View>
      </RowBody>
    </>
  );
  return userId ? (
    <CardButton className={ROW_CLASSES} onPress={() => openAccount(userId)}>
      {content}
    </CardButton>
  ) : (
    <View className={ROW_CLASSES}>{content}</View>
  );
}
