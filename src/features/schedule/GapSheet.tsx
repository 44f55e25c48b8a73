import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { GapEntry } from '@/api';
import { Button, ListRow, SERVICE_ICONS, Sheet, Text } from '@/components';
import { useFormatters } from '@/i18n';

import { useSpanFormatter } from './useSpanFormatter';
import { useTimeZone } from './useTimeZone';

type GapSheetProps = { gap: GapEntry; onBlock: () => void; onClose: () => void };

/** The open requests that fit a gap. */
export function GapSheet({ gap, onBlock, onClose }: GapSheetProps): ReactElement {
  const { t } = useTranslation(['schedule', 'common']);
  const { formatTime } = useFormatters();
  const { formatTimes } = useSpanFormatter();
  const timeZone = useTimeZone();

  function openRequest(requestId: string): void {
    onClose();
    router.push(`/nearby/${requestId}`);
  }

  return (
    <Sheet
      title={t('gap.title', { times: formatTimes(gap) })}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          icon="lock-outline"
          label={t('busyPeriod.add')}
          onPress={onBlock}
        />
      }
    >
      <View>
        <Text color="textSecondary">{t('gap.requestCount', { count: gap.requests.length })}</Text>
        {gap.requests.map(({ id, serviceType, locality, start }) => (
          <ListRow
            key={id}
            icon={SERVICE_ICONS[serviceType]}
            label={`${t(`common:services.${serviceType}`)} · ${locality}`}
            description={t('gap.firstStart', { time: formatTime(start, timeZone) })}
            onPress={() => openRequest(id)}
          />
        ))}
      </View>
    </Sheet>
  );
}
