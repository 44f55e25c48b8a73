import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AppointmentDetail } from '@/api';
import { Card, Text } from '@/components';
import { useFormatters } from '@/i18n';

import { AddToCalendarButton } from '../AddToCalendarButton';

type RescheduledCardProps = { appointment: AppointmentDetail; previousStart: string };

/** The app has no permission to read the device calendar, so it cannot remove the earlier event. */
export function RescheduledCard({
  appointment,
  previousStart,
}: RescheduledCardProps): ReactElement {
  const { t } = useTranslation('reschedules');
  const { formatInstant } = useFormatters();
  return (
    <Card className="gap-2.5 px-4 py-3">
      <View className="gap-0.5">
        <Text role="heading" variant="subheading">
          {t('moved.title', { start: formatInstant(previousStart, appointment.country) })}
        </Text>
        <Text color="textSecondary">{t('moved.message')}</Text>
      </View>
      <AddToCalendarButton appointment={appointment} variant="tonal" />
    </Card>
  );
}
