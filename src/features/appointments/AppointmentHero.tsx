import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AppointmentDetail } from '@/api';
import { Avatar, Badge, CardButton, HeroCard, Icon, Text, useTimeZoneLabel } from '@/components';
import { useFormatters } from '@/i18n';
import { capitalize } from '@/utils/text';

import { getSchedule } from './appointmentText';
import { formatCountdown, getPhase, PHASE_STYLES } from './phases';
import { usePartyRole } from './usePartyRole';

type AppointmentProps = { appointment: AppointmentDetail };

function ClientRow({ appointment }: AppointmentProps): ReactElement {
  const { t } = useTranslation('appointments');
  const { displayName } = appointment.client;
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={displayName} size={48} />
      <View className="flex-1">
        <Text variant="heading" color="onSecondary">
          {displayName}
        </Text>
        <Text color="onSecondaryMuted">{t('parties.client')}</Text>
      </View>
    </View>
  );
}

function ProfessionalRow({ appointment }: AppointmentProps): ReactElement {
  const { t } = useTranslation(['appointments', 'common']);
  const { formatRating } = useFormatters();
  const { id, displayName, avatar, isActive, ratingAvg, ratingCount } = appointment.professional;
  const identity = (
    <View className="flex-1 flex-row items-center gap-3">
      <Avatar name={displayName} image={avatar} size={48} />
      <View className="flex-1">
        <Text variant="heading" color="onSecondary">
          {displayName}
        </Text>
        {isActive && ratingAvg !== null ? (
          <View className="flex-row items-center gap-1">
            <Icon name="star" size={16} color="star" />
            <Text color="onSecondaryMuted" className="shrink">
              {formatRating(ratingAvg)} · {t('common:reviewCount', { count: ratingCount })}
            </Text>
          </View>
        ) : (
          <Text color="onSecondaryMuted">{t('parties.professional')}</Text>
        )}
      </View>
    </View>
  );
  if (!isActive) return <View className="flex-row">{identity}</View>;
  return (
    <CardButton
      className="flex-row items-center"
      onPress={() => router.push(`/professionals/${id}`)}
    >
      {identity}
      <Icon name="chevron-right" color="onSecondary" />
    </CardButton>
  );
}

type AppointmentHeroProps = AppointmentProps & { now: Date; children?: ReactNode };

/** The status, the time and the other party, above the actions in `children`. */
export function AppointmentHero({
  appointment,
  now,
  children,
}: AppointmentHeroProps): ReactElement {
  const { t } = useTranslation(['appointments', 'common']);
  const formatters = useFormatters();
  const isClient = usePartyRole() === 'client';
  const { date, timeTo } = getSchedule(appointment);
  const timeZoneLabel = useTimeZoneLabel(appointment.country, date);
  const phase = getPhase(appointment, now);
  const { tone, icon } = PHASE_STYLES[phase];
  const countdown = phase === 'scheduled' && formatCountdown(appointment, now, formatters);
  const details = [
    t(`common:services.${appointment.serviceType}`),
    t('until', { time: timeTo }),
    timeZoneLabel,
  ];
  return (
    <HeroCard>
      <View className="items-start">
        <Badge
          tone={tone}
          icon={icon}
          label={[t(`phases.${phase}`), countdown].filter(Boolean).join(' · ')}
        />
        <Text
          role="heading"
          variant="display"
          color={phase === 'cancelled' ? 'onSecondaryMuted' : 'onSecondary'}
          className={`mt-1.5 ${phase === 'cancelled' ? 'line-through' : ''}`}
        >
          {capitalize(formatters.formatInstant(appointment.start, appointment.country))}
        </Text>
        <Text color="onSecondaryMuted">{details.filter(Boolean).join(' · ')}</Text>
      </View>
      {isClient ? (
        <ProfessionalRow appointment={appointment} />
      ) : (
        <ClientRow appointment={appointment} />
      )}
      {children}
    </HeroCard>
  );
}
