import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AppointmentDetail } from '@/api';
import {
  Avatar,
  Badge,
  Card,
  Icon,
  PLACE_ICONS,
  Text,
  useHasLargeText,
  useTimeZoneLabel,
} from '@/components';
import { useFormatters } from '@/i18n';
import { useAccount } from '@/store';
import { useNow } from '@/utils/useNow';

import { formatAddress, formatTitle, getSchedule } from './appointmentText';
import { isAwaitingAction } from './calendarSections';
import { PHASE_STYLES } from './phases';
import { usePhase } from './usePhase';

type AppointmentRowProps = {
  appointment: AppointmentDetail;
  /** Replaces the address with the date, for a section that spans several days. */
  showsDate?: boolean;
};

export const AppointmentRow = memo(function AppointmentRow({
  appointment,
  showsDate = false,
}: AppointmentRowProps): ReactElement {
  const { t } = useTranslation(['appointments', 'reschedules']);
  const { formatDate, formatPrice } = useFormatters();
  const { role } = useAccount();
  const { date, timeFrom, timeTo } = getSchedule(appointment);
  const timeZoneLabel = useTimeZoneLabel(appointment.country, date);
  const hasLargeText = useHasLargeText();
  const phase = usePhase(appointment, useNow());
  const { tone, icon, accent } = PHASE_STYLES[phase];
  const isPending = isAwaitingAction(appointment);
  const isCancelled = phase === 'cancelled';
  const { displayName, avatar } = appointment.professional;
  const showsAvatar = role === 'client' && !hasLargeText;
  const color = isCancelled ? 'textSecondary' : 'text';

  const badges = [
    phase !== 'scheduled' && !isPending && (
      <Badge key="phase" tone={tone} icon={icon} label={t(`phases.${phase}`)} />
    ),
    appointment.rescheduleProposal && (
      <Badge
        key="proposal"
        tone="warning"
        icon="calendar-clock-outline"
        label={t('reschedules:badge')}
      />
    ),
    timeZoneLabel && <Badge key="zone" icon="earth" label={timeZoneLabel} />,
  ].filter(Boolean);

  return (
    <Card
      accent={isPending ? 'primary' : accent}
      onPress={() => router.push(`/appointments/${appointment.id}`)}
      className={hasLargeText ? 'gap-2 p-3' : 'flex-row items-center gap-3 p-3'}
    >
      <View
        className={hasLargeText ? 'flex-row items-baseline gap-2' : 'min-w-[54px] items-center'}
      >
        <Text variant="heading" color={color} className={isCancelled ? 'line-through' : ''}>
          {timeFrom}
        </Text>
        <Text variant="caption" color="textSecondary">
          {timeTo}
        </Text>
      </View>
      {!hasLargeText && <View className="w-px self-stretch bg-outline" />}
      <View className={hasLargeText ? 'gap-1' : 'flex-1 gap-1'}>
        <Text variant="subheading" color={color} numberOfLines={3}>
          {formatTitle(appointment, role)}
        </Text>
        <View className="flex-row items-center gap-1">
          <Icon
            name={showsDate ? 'calendar-outline' : PLACE_ICONS[appointment.placeType]}
            size={15}
            color="textSecondary"
          />
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={hasLargeText ? 2 : 1}
            className="flex-1"
          >
            {showsDate ? formatDate(date) : formatAddress(appointment)}
          </Text>
        </View>
        {badges.length > 0 && <View className="flex-row flex-wrap gap-1.5">{badges}</View>}
      </View>
      <View className={hasLargeText ? '' : 'items-center gap-1'}>
        {showsAvatar && <Avatar name={displayName} image={avatar} size={40} />}
        <Text variant={showsAvatar ? 'label' : 'heading'} color={color}>
          {formatPrice(appointment.priceCents)}
        </Text>
      </View>
    </Card>
  );
});
