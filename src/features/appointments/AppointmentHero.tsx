import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AppointmentDetail } from '@/api';
import { Badge, CompactText, HeroCard, Text, useTimeZoneLabel } from '@/components';
import { useFormatters } from '@/i18n';
import { capitalize } from '@/utils/text';

import { getSchedule } from './appointmentText';
import { OtherPartyRow } from './OtherPartyRow';
import { formatCountdown, getPhase, PHASE_STYLES } from './phases';

type AppointmentHeroProps = { appointment: AppointmentDetail; now: Date; children?: ReactNode };

/** The status, the time and the other party, above the actions in `children`. */
export function AppointmentHero({
  appointment,
  now,
  children,
}: AppointmentHeroProps): ReactElement {
  const { t } = useTranslation(['appointments', 'common']);
  const formatters = useFormatters();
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
        <CompactText>
          <Badge
            tone={tone}
            icon={icon}
            label={[t(`phases.${phase}`), countdown].filter(Boolean).join(' · ')}
          />
        </CompactText>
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
      <OtherPartyRow appointment={appointment} />
      {children}
    </HeroCard>
  );
}
