import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { AppointmentDetail } from '@/api';
import { Icon, Text } from '@/components';

import { AppointmentRow } from './AppointmentRow';

type CancelledAheadSectionProps = { appointments: AppointmentDetail[]; startsExpanded: boolean };

/** Cancelled appointments on future dates, as one collapsible row above the past days. */
export function CancelledAheadSection({
  appointments,
  startsExpanded,
}: CancelledAheadSectionProps): ReactElement {
  const { t } = useTranslation('appointments');
  const [isExpanded, setIsExpanded] = useState(startsExpanded);
  return (
    <View className="gap-2.5">
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-11 flex-row items-center gap-2.5 rounded-tile border border-outline px-3 py-2 active:opacity-60"
      >
        <Icon name="calendar-remove-outline" color="textSecondary" />
        <Text variant="label" color="textSecondary" className="flex-1">
          {t('calendar.cancelledAheadCount', { count: appointments.length })}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />
      </Pressable>
      {isExpanded &&
        appointments.map((appointment) => (
          <AppointmentRow key={appointment.id} appointment={appointment} showsDate />
        ))}
    </View>
  );
}
