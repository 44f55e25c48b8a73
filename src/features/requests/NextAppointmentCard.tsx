import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AppointmentDetail } from '@/api';
import {
  Avatar,
  Badge,
  CardButton,
  HeroCard,
  Text,
  useHasLargeText,
  useTimeZoneLabel,
} from '@/components';
import { getSchedule } from '@/features/appointments/appointmentText';
import { HeroActions } from '@/features/appointments/HeroActions';
import { formatCountdown, getPhase } from '@/features/appointments/phases';
import { useFormatters } from '@/i18n';
import { capitalize, getFirstName } from '@/utils/text';
import { useNow } from '@/utils/useNow';

export const NextAppointmentCard = memo(function NextAppointmentCard({
  appointment,
}: {
  appointment: AppointmentDetail;
}): ReactElement {
  const { t } = useTranslation(['rebooking', 'common', 'appointments']);
  const formatters = useFormatters();
  const now = useNow();
  const hasLargeText = useHasLargeText();
  const { id, professional, serviceType, placeType, priceCents, country } = appointment;
  const timeZoneLabel = useTimeZoneLabel(country, getSchedule(appointment).date);
  const phase = getPhase(appointment, now);
  const timing =
    phase === 'scheduled'
      ? formatCountdown(appointment, now, formatters)
      : t(`appointments:phases.${phase}`);
  const terms = [
    t('home.serviceWith', {
      service: t(`common:services.${serviceType}`),
      name: getFirstName(professional.displayName),
    }),
    t(`common:places.forClient.${placeType}`),
    formatters.formatPrice(priceCents),
    timeZoneLabel,
  ];
  return (
    <HeroCard testID="next-appointment">
      <CardButton
        className="flex-row items-center gap-3"
        onPress={() => router.push(`/appointments/${id}`)}
      >
        <View className="flex-1 items-start">
          <Text variant="caption" color="onSecondaryMuted">
            {[t('home.nextAppointment'), timing].filter(Boolean).join(' · ')}
          </Text>
          <Text variant="title" color="onSecondary">
            {capitalize(formatters.formatInstant(appointment.start, country))}
          </Text>
          <Text variant="caption" color="onSecondaryMuted">
            {terms.filter(Boolean).join(' · ')}
          </Text>
          {appointment.rescheduleProposal && (
            <View className="mt-1.5">
              <Badge tone="warning" icon="calendar-clock-outline" label={t('home.moveProposed')} />
            </View>
          )}
        </View>
        {!hasLargeText && <Avatar name={professional.displayName} image={professional.avatar} />}
      </CardButton>
      <HeroActions appointment={appointment} isMessagePrimary={false} />
    </HeroCard>
  );
});
