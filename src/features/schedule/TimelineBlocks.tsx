import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { ScheduledAppointmentEntry, BusyPeriodEntry, GapEntry } from '@/api';
import { Badge, Icon, Text } from '@/components';
import { useFormatters } from '@/i18n';

import { Hatching } from './Hatching';
import { openBusyPeriodForm } from './navigation';
import { useSpanFormatter } from './useSpanFormatter';

type BlockProps = { className: string; onPress: () => void; children: ReactNode };

function Block({ className, onPress, children }: BlockProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`my-px min-h-11 grow flex-row items-start gap-2 rounded-tile border px-3 py-1.5 active:opacity-70 ${className}`}
    >
      {children}
    </Pressable>
  );
}

type AppointmentBlockProps = { appointment: ScheduledAppointmentEntry; hasOverlap: boolean };

export function AppointmentBlock({ appointment, hasOverlap }: AppointmentBlockProps): ReactElement {
  const { t } = useTranslation(['schedule', 'common']);
  const { formatPrice } = useFormatters();
  const { formatTimes } = useSpanFormatter();
  const { placeType, locality, isReturningClient } = appointment;
  return (
    <Block
      className="border-l-4 border-outline border-l-success-accent bg-surface"
      onPress={() => router.push(`/appointments/${appointment.id}`)}
    >
      <View className="flex-1">
        <View className="flex-row items-start gap-2">
          <Text variant="label" className="flex-1">
            {t(`common:services.${appointment.serviceType}`)} · {appointment.clientName}
          </Text>
          <Text variant="label">{formatPrice(appointment.priceCents)}</Text>
        </View>
        <Text variant="caption" color="textSecondary">
          {formatTimes(appointment)} · {placeType === 'premises' ? t('timeline.salon') : locality}
        </Text>
        {(hasOverlap || isReturningClient) && (
          <View className="flex-row flex-wrap gap-1.5 py-1">
            {hasOverlap && (
              <Badge tone="warning" icon="alert-outline" label={t('timeline.overlap')} />
            )}
            {isReturningClient && <Badge tone="info" label={t('timeline.returningClient')} />}
          </View>
        )}
      </View>
    </Block>
  );
}

type BusyPeriodBlockProps = { period: BusyPeriodEntry; date: string };

export function BusyPeriodBlock({ period, date }: BusyPeriodBlockProps): ReactElement {
  const { t } = useTranslation('schedule');
  const { formatPeriod } = useSpanFormatter();
  return (
    <Block
      className="overflow-hidden border-l-4 border-outline border-l-neutral-accent bg-surface"
      onPress={() => openBusyPeriodForm({ busyPeriodId: period.id, date })}
    >
      <Hatching />
      <View className="flex-1">
        <Text variant="label">{period.label ?? t('busyPeriod.defaultLabel')}</Text>
        <Text variant="caption" color="textSecondary">
          {formatPeriod(period, date)} · {period.place?.addressText ?? t('timeline.private')}
        </Text>
      </View>
      <Icon name="lock-outline" />
    </Block>
  );
}

export function GapBlock({ gap, onPress }: { gap: GapEntry; onPress: () => void }): ReactElement {
  const { t } = useTranslation('schedule');
  const { formatTimes } = useSpanFormatter();
  const count = gap.requests.length;
  const color = count > 0 ? 'success' : 'textSecondary';
  return (
    <Block
      className={`border-dashed ${count > 0 ? 'border-success bg-success-container' : 'border-neutral-accent/60 bg-background'}`}
      onPress={onPress}
    >
      <View className="flex-1">
        <Text variant="label" color={color}>
          {t('gap.title', { times: formatTimes(gap) })}
        </Text>
        <Text variant={count > 0 ? 'body' : 'caption'} color={color}>
          {count > 0 ? t('gap.requestCount', { count }) : t('gap.hint')}
        </Text>
      </View>
      <Icon name={count > 0 ? 'chevron-right' : 'plus'} color={color} />
    </Block>
  );
}
