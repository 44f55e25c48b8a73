import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { QueueCounts } from '@/api';
import { Badge, Card, Icon, Text } from '@/components';
import { useFormatters } from '@/i18n';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@/utils/time';
import { useNow } from '@/utils/useNow';

type Age = { unit: 'minutes' | 'hours' | 'days'; count: number };

function toLargestUnit(ageMs: number): Age {
  if (ageMs >= MS_PER_DAY) return { unit: 'days', count: Math.floor(ageMs / MS_PER_DAY) };
  if (ageMs >= MS_PER_HOUR) return { unit: 'hours', count: Math.floor(ageMs / MS_PER_HOUR) };
  return { unit: 'minutes', count: Math.max(1, Math.floor(ageMs / MS_PER_MINUTE)) };
}

type WaitingCardProps = { counts: Pick<QueueCounts, 'totalCount' | 'oldestQueuedAt'> };

/** The size and age of the queue, which it opens. */
export function WaitingCard({ counts }: WaitingCardProps): ReactElement {
  const { t } = useTranslation('desk');
  const { formatNumber } = useFormatters();
  const now = useNow();
  const { totalCount, oldestQueuedAt } = counts;
  const age = oldestQueuedAt ? toLargestUnit(now.getTime() - Date.parse(oldestQueuedAt)) : null;
  return (
    <Card
      onPress={() => router.navigate('/moderator/queue')}
      className="min-h-[50px] flex-row items-center gap-2 px-3.5 py-2.5"
    >
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2.5 gap-y-1">
        {age ? (
          <Badge tone="warning" label={t('queue.waiting', { value: formatNumber(totalCount) })} />
        ) : (
          <Icon name="check-circle-outline" color="success" />
        )}
        <Text className="shrink">
          {age ? t(`queue.oldest.${age.unit}`, { count: age.count }) : t('queue.empty')}
        </Text>
      </View>
      <Icon name="chevron-right" />
    </Card>
  );
}
