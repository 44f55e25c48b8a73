import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { useHasLargeText } from './useHasLargeText';

type SectionHeaderProps = {
  title: string;
  size?: 'large' | 'small';
  /** Secondary text at the end of the row, such as a count. */
  detail?: string;
  action?: ReactNode;
};

export function SectionHeader({
  title,
  size = 'large',
  detail,
  action,
}: SectionHeaderProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <View className="flex-row flex-wrap items-center gap-x-3">
      <Text
        role="heading"
        variant={size === 'large' ? 'heading' : 'subheading'}
        className={hasLargeText ? 'shrink grow' : 'min-w-[40%] flex-1'}
      >
        {title}
      </Text>
      {detail && (
        <Text variant="caption" color="textSecondary" className="shrink">
          {detail}
        </Text>
      )}
      {action}
    </View>
  );
}
