import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RowBody, Text } from '@/components';
import { useFormatters } from '@/i18n';
import { useAccount } from '@/store';

type OverlapRowProps = { title: string; start: string; children: ReactNode };

/** An offer or appointment that a busy period overlaps. */
export function OverlapRow({ title, start, children }: OverlapRowProps): ReactElement {
  const { formatInstant } = useFormatters();
  const { country } = useAccount();
  return (
    <View className="flex-row flex-wrap items-center gap-2 border-t border-outline pt-3">
      <RowBody>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {formatInstant(start, country)}
        </Text>
      </RowBody>
      {children}
    </View>
  );
}
